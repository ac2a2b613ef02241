import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, CONTROL_HEIGHT, radii, spacing } from '../../theme';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown like an error, but does not block the form. */
  warning?: string;
  error?: string;
  /** Draws the control in gold, for a price or a changed term. */
  isHighlighted?: boolean;
  /** Shares a wrapping row with another field. */
  fill?: boolean;
}

/** The label above a control and the messages below it. */
export function Field({
  label,
  hint,
  warning,
  error,
  fill,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs" style={fill && styles.fill}>
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      )}
      {warning !== undefined && error === undefined && (
        <Text variant="caption" color="warning">
          {warning}
        </Text>
      )}
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function getControlStyle({ error, isHighlighted }: FieldProps): StyleProp<ViewStyle> {
  return [
    styles.control,
    isHighlighted && styles.highlighted,
    error !== undefined && styles.invalid,
  ];
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexBasis: 136 },
  control: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  highlighted: { borderColor: colors.gold, backgroundColor: colors.goldTint },
  invalid: { borderColor: colors.danger },
});
