import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => unknown;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
}

export function Pill({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
}: PillProps): ReactElement {
  const color = isSelected ? 'onDark' : 'primaryDark';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.pill, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={colors[color]} />}
      <Text variant={isSelected ? 'strong' : 'body'} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary },
});
