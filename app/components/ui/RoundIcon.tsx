import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';

interface RoundIconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function RoundIcon({ name, tone = 'success', size = 40 }: RoundIconProps): ReactElement {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
