import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProfile } from '../hooks/useProfile';
import { colors, spacing } from '../theme';
import { Column, IconButton, Row } from './ui';
import { Wordmark } from './Wordmark';

/** The header of the three tabs. */
export function BrandBar(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isAdmin } = useProfile();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <Row gap="none" style={[styles.bar, { paddingTop: insets.top + spacing.xs + 2 }]}>
      {isFocused && <StatusBar style="light" />}
      <Column fill>
        <Wordmark isOnPrimary />
      </Column>
      {isAdmin && (
        <IconButton
          icon="shield-checkmark-outline"
          color="onDark"
          label={t('admin.title')}
          onPress={() => navigate('AdminConsole')}
        />
      )}
      <IconButton
        icon="bookmark-outline"
        color="onDark"
        label={t('matches.title')}
        onPress={() => navigate('SavedMatches')}
      />
      <IconButton
        icon="person-circle-outline"
        color="onDark"
        label={t('settings.title')}
        onPress={() => navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs + 2,
    backgroundColor: colors.primary,
  },
});
