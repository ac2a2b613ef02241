import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../stores/networkStore';
import { colors, spacing } from '../../theme';
import { Banner } from './Banner';
import { Column } from './Layout';

/** A screen's frame: its header, the offline banner, and content clear of the keyboard and home bar. */
export function Screen({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {!isOnline && (
        <Banner
          isFullWidth
          tone="warning"
          icon="cloud-offline-outline"
          message={t('common.offline')}
        />
      )}
      {children}
      {!isAboveTabBar && <View style={[styles.homeBar, { height: insets.bottom }]} />}
    </KeyboardAvoidingView>
  );
}

export function ScreenBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

/** Actions pinned below the body. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.footer}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  homeBar: { backgroundColor: colors.card },
  body: { flexGrow: 1, gap: spacing.gutter, padding: spacing.md },
  footer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
