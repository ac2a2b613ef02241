import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useFontStyle } from '../../hooks/useFontStyle';
import { colors, spacing, textVariants, TOUCH_TARGET } from '../../theme';

export interface InputProps extends TextInputProps {
  variant?: 'input' | 'price';
  ref?: Ref<TextInput>;
}

/** An unframed text input. Its container draws the border and the focus. */
export function Input({ variant = 'input', style, ...props }: InputProps): ReactElement {
  const { typeface, weight, fontSize } = textVariants[variant];
  const fontStyle = useFontStyle(typeface, weight);
  return (
    <TextInput
      placeholderTextColor={colors.placeholder}
      {...props}
      style={[styles.input, fontStyle, { fontSize }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.none,
    paddingVertical: spacing.sm + 2,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
