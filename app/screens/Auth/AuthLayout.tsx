import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import mark from '../../assets/mark.png';
import { Column, Screen, ScreenBody, Text } from '../../components/ui';
import { Wordmark } from '../../components/Wordmark';
import { spacing } from '../../theme';

/** The mark, name and tagline above the card of each screen before the board. */
export function AuthLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen header={<View style={{ height: insets.top }} />}>
      <ScreenBody>
        <Column gap="md" style={styles.content}>
          <Column gap="xs" style={styles.brand}>
            <Image source={mark} style={styles.mark} aria-hidden />
            <Wordmark />
            <Text color="textSecondary" align="center">
              {t('common.tagline')}
            </Text>
          </Column>
          {children}
        </Column>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md },
  brand: { alignItems: 'center', marginBottom: spacing.sm },
  mark: { width: 80, height: 80, marginBottom: spacing.xs },
});
