import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to going back one screen. */
  onBack?: () => void;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function Header({ title, subtitle, onBack, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <Column fill>
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
    paddingBottom: spacing.xs + 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
});
