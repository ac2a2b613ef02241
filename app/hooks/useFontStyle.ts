import type { TextStyle } from 'react-native';

import { useAreFontsLoaded } from '../stores/fontStore';
import type { FontWeight, Typeface } from '../theme';

export function useFontStyle(typeface: Typeface, weight: FontWeight): TextStyle {
  if (useAreFontsLoaded()) return { fontFamily: `${typeface}-${weight}` };
  return { fontWeight: weight === 'SemiBold' ? '600' : '400' };
}
