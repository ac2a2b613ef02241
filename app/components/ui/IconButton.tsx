import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, TOUCH_TARGET } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'disabled' | 'style'> {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  disabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={23} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
