import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '../../components/ui';
import { colors, radii, spacing } from '../../theme';
import { STEPS } from './steps';

export function StepIndicator({ stepIndex }: { stepIndex: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.bar}>
      {STEPS.map((step, index) => {
        const isReached = index <= stepIndex;
        return (
          <Fragment key={step}>
            {index > 0 && <View style={[styles.line, isReached && styles.reached]} />}
            <View style={[styles.circle, isReached && styles.reached]}>
              {index < stepIndex ? (
                <Icon name="checkmark" size={16} color={colors.onDark} />
              ) : (
                <Text variant="chip" color={isReached ? 'onDark' : 'textSecondary'}>
                  {index + 1}
                </Text>
              )}
            </View>
            <Text variant="label" color={index === stepIndex ? 'primaryDark' : 'textSecondary'}>
              {t(`lotForm.steps.${step}`)}
            </Text>
          </Fragment>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, backgroundColor: colors.card },
  line: { flex: 1, height: 2, marginHorizontal: spacing.xs, backgroundColor: colors.muted },
  circle: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  reached: { backgroundColor: colors.primary },
});
