import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/** Creates a style sheet with one style for each token, so that no render builds a style object. */
export function mapToStyles<Name extends string, Token, Style extends TextStyle | ViewStyle>(
  tokens: Record<Name, Token>,
  createStyle: (token: Token, name: string) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [
    name,
    createStyle(token, name),
  ]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, Style>);
}
