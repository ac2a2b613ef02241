import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors, CONTROL_HEIGHT, radii, spacing, TOUCH_TARGET } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onDark',
  outline: 'primary',
  danger: 'danger',
  link: 'primaryDark',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps extends Pick<TouchableProps, 'disabled' | 'style'> {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isPending?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending,
  disabled,
  fill,
  style,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isPending}
      aria-busy={isPending}
      style={[styles.base, styles[variant], fill && styles.fill, style]}
    >
      {isPending && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isPending && <Icon name={icon} size={18} color={colors[color]} />}
      <Text variant="button" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.card },
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.card },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.xs },
});
