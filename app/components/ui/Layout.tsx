import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, mapToStyles, radii, shadows, spacing, type SpacingName } from '../../theme';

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
  return <View {...props} style={[GAP_STYLES[gap], fill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  spread,
  wrap,
  style,
  ...props
}: RowProps): ReactElement {
  const rowStyle = [styles.row, styles[align], spread && styles.spread, wrap && styles.wrap];
  return <Column {...props} gap={gap} style={[rowStyle, style]} />;
}

export function Card({ gap = 'gutter', style, ...props }: ColumnProps): ReactElement {
  return <Column {...props} gap={gap} style={[styles.card, style]} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const GAP_STYLES = mapToStyles(spacing, (gap) => ({ gap }));

const styles = StyleSheet.create({
  center: { alignItems: 'center' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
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
