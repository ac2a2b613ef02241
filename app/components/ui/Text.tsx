import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useFontStyle } from '../../hooks/useFontStyle';
import { type ColorName, colors, type TextVariant, textVariants } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Sets text that a user typed in Poppins, whatever its script. */
  isUserText?: boolean;
}

function containsDevanagari(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && /[\u0900-\u097f]/.test(child),
  );
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isUserText = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { typeface, weight, fontSize, lineHeight } = textVariants[variant];
  // Inter has no Devanagari.
  const needsPoppins = isUserText || containsDevanagari(props.children);
  const fontStyle = useFontStyle(needsPoppins ? 'Poppins' : typeface, weight);
  const textStyle = { fontSize, lineHeight, color: colors[color], textAlign: align, flexShrink: 1 };
  return <NativeText {...props} style={[fontStyle, textStyle, style]} />;
}
