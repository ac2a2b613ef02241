import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_CONTENT_WIDTH } from '../../theme';

/** Keeps the app to one centred column on a wide screen. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.background}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, alignItems: 'center', backgroundColor: colors.muted },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, backgroundColor: colors.page },
});
