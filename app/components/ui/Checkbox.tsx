import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CheckboxProps {
  label: string;
  hint?: string;
  disabled?: boolean;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function Checkbox({ label, hint, disabled, value, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={24}
        color={value ? colors.primary : colors.textSecondary}
      />
      <Column fill>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
