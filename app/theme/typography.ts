import interRegular from '../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../assets/fonts/Inter-SemiBold.ttf';
import poppinsRegular from '../assets/fonts/Poppins-Regular.ttf';
import poppinsSemiBold from '../assets/fonts/Poppins-SemiBold.ttf';

export type Typeface = 'Inter' | 'Poppins';
export type FontWeight = 'Regular' | 'SemiBold';

export const FONT_ASSETS: Record<`${Typeface}-${FontWeight}`, number> = {
  'Inter-Regular': interRegular,
  'Inter-SemiBold': interSemiBold,
  'Poppins-Regular': poppinsRegular,
  'Poppins-SemiBold': poppinsSemiBold,
};

interface TextVariantStyle {
  typeface: Typeface;
  weight: FontWeight;
  fontSize: number;
  lineHeight: number;
}

// Line heights leave room for Devanagari vowel signs above and below the line.
export const textVariants = {
  brand: { typeface: 'Poppins', weight: 'SemiBold', fontSize: 24, lineHeight: 34 },
  title: { typeface: 'Poppins', weight: 'SemiBold', fontSize: 18, lineHeight: 27 },
  heading: { typeface: 'Poppins', weight: 'SemiBold', fontSize: 16, lineHeight: 24 },
  button: { typeface: 'Poppins', weight: 'SemiBold', fontSize: 15, lineHeight: 23 },
  tab: { typeface: 'Poppins', weight: 'SemiBold', fontSize: 12, lineHeight: 18 },
  priceLarge: { typeface: 'Inter', weight: 'SemiBold', fontSize: 24, lineHeight: 32 },
  price: { typeface: 'Inter', weight: 'SemiBold', fontSize: 18, lineHeight: 26 },
  input: { typeface: 'Poppins', weight: 'Regular', fontSize: 15, lineHeight: 23 },
  body: { typeface: 'Inter', weight: 'Regular', fontSize: 14, lineHeight: 21 },
  strong: { typeface: 'Inter', weight: 'SemiBold', fontSize: 14, lineHeight: 21 },
  label: { typeface: 'Inter', weight: 'SemiBold', fontSize: 13, lineHeight: 20 },
  caption: { typeface: 'Inter', weight: 'Regular', fontSize: 12, lineHeight: 18 },
  chip: { typeface: 'Inter', weight: 'SemiBold', fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextVariantStyle>;
export type TextVariant = keyof typeof textVariants;
