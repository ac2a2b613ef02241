import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useFontStyle } from '../../hooks/useFontStyle';
import { type ColorName, colors, mapToStyles, type TextVariant, textVariants } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Sets text that a user typed in Poppins, whatever its script. */
  isUserText?: boolean;
}

function containsDevanagari(children: ReactNode): boolean {
  if (Array.isArray(children)) return children.some(containsDevanagari);
  return typeof children === 'string' && /[\u0900-\u097f]/.test(children);
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isUserText = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { typeface, weight } = textVariants[variant];
  // Inter has no Devanagari.
  const needsPoppins = isUserText || containsDevanagari(props.children);
  const fontStyle = useFontStyle(needsPoppins ? 'Poppins' : typeface, weight);
  return (
    <NativeText
      {...props}
      style={[
        fontStyle,
        VARIANT_STYLES[variant],
        COLOR_STYLES[color],
        align && styles[align],
        style,
      ]}
    />
  );
}

const VARIANT_STYLES = mapToStyles(textVariants, ({ fontSize, lineHeight }) => ({
  fontSize,
  lineHeight,
  flexShrink: 1,
  minWidth: 0,
  maxWidth: '100%' as const,
}));
const COLOR_STYLES = mapToStyles(colors, (color) => ({ color }));

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
