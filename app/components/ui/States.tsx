import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { reconnectListeners } from '../../services/network';
import { useIsOnline } from '../../stores/networkStore';
import { colors, spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { RoundIcon } from './RoundIcon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="gutter" style={styles.centered}>
      <RoundIcon name={icon} tone={tone} size={64} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="outline" {...action} />}
    </Column>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={styles.centered}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
    </Column>
  );
}

export function ErrorState({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.loadFailed')}
      message={t('common.loadFailedHint')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Stands in for data that has not arrived: a spinner, or an error once it has failed or cannot load. */
export function PendingState({
  hasError,
  onRetry = reconnectListeners,
}: {
  hasError: boolean;
  onRetry?: () => unknown;
}): ReactElement {
  const isOnline = useIsOnline();
  return hasError || !isOnline ? <ErrorState onRetry={onRetry} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
