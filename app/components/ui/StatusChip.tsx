import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactElement {
  const { color, backgroundColor } = tones[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="chip" style={{ color }}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
});
