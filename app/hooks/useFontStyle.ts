import type { TextStyle } from 'react-native';

import { useAreFontsLoaded } from '../stores/fontStore';
import { FONT_ASSETS, type FontWeight, mapToStyles, type Typeface } from '../theme';

const FONT_STYLES = mapToStyles(FONT_ASSETS, (_asset, fontFamily) => ({ fontFamily }));
const SYSTEM_FONT_STYLES = mapToStyles(
  { Regular: '400', SemiBold: '600' } as const,
  (fontWeight) => ({ fontWeight }),
);

export function useFontStyle(typeface: Typeface, weight: FontWeight): TextStyle {
  return useAreFontsLoaded() ? FONT_STYLES[`${typeface}-${weight}`] : SYSTEM_FONT_STYLES[weight];
}
