import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import { Column, Text } from '../ui';

/** Covers the player's frame. `children` is an indicator or an action. */
export function PlayerMessage({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Text color="onDark" align="center" aria-live="polite">
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.overlay,
  },
});
