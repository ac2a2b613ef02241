import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { Text } from './ui';

export function TradingIdTag({ tradingId }: { tradingId: string }): ReactElement {
  return (
    <Text variant="chip" style={styles.tag}>
      {tradingId}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.sm,
    borderColor: colors.gold,
    backgroundColor: colors.goldTint,
  },
});
