import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  /** Marks the row as changed, and shows this struck through beside `value`. */
  previousValue?: string;
}

export function PreviousValue({ value }: { value: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="note" aria-label={t('terms.was', { value })} style={styles.previous}>
      <Text variant="caption" color="textSecondary" align="right" style={styles.struck}>
        {value}
      </Text>
    </Row>
  );
}

export function DetailRow({ label, value, previousValue }: DetailRowProps): ReactElement {
  return (
    <Row align="baseline" style={[styles.row, previousValue !== undefined && styles.changed]}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Row fill wrap gap="none" align="baseline" style={styles.values}>
        {previousValue !== undefined && <PreviousValue value={previousValue} />}
        <Text variant="strong" align="right" selectable>
          {value}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 2, paddingHorizontal: spacing.xs, borderRadius: radii.sm },
  changed: { marginVertical: 1, backgroundColor: colors.goldTint },
  label: { maxWidth: '55%' },
  values: { justifyContent: 'flex-end' },
  previous: { flexShrink: 1, marginRight: spacing.xs },
  struck: { textDecorationLine: 'line-through' },
});
