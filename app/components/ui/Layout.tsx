import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing, type SpacingName } from '../../theme';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the free space of the parent. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
  align?: 'center' | 'flex-start' | 'flex-end' | 'baseline' | 'stretch';
}

export function Column({ gap = 'none', fill, style, ...props }: ColumnProps): ReactElement {
  return <View {...props} style={[{ gap: spacing[gap] }, fill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  spread,
  wrap,
  style,
  ...props
}: RowProps): ReactElement {
  const rowStyle = [
    styles.row,
    { alignItems: align },
    spread && styles.spread,
    wrap && styles.wrap,
  ];
  return <Column {...props} gap={gap} style={[rowStyle, style]} />;
}

export function Card({ gap = 'gutter', style, ...props }: ColumnProps): ReactElement {
  return <Column {...props} gap={gap} style={[styles.card, style]} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  card: {
    ...shadows.card,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    padding: spacing.md,
  },
  divider: { height: 1, backgroundColor: colors.muted },
});
