import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';

import glyphs from '../../assets/fonts/Ionicons.json';
import font from '../../assets/fonts/Ionicons.ttf';
import { colors } from '../../theme';

// A subset of Ionicons. To add an icon, list it in dev/assets/buildFonts.ts and run `npm run fonts`.
const Ionicons = createIconSet(glyphs, 'RuiSetuIonicons', font);

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
