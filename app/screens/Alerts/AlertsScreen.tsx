import { formatAge } from '@ruisetu/domain/text/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AlertSummary } from '../../components/AlertSummary';
import { BrandBar } from '../../components/BrandBar';
import { LiveList } from '../../components/LiveList';
import { Button, Card, ErrorBanner, Row, Screen, Text, Touchable } from '../../components/ui';
import { UnreadDot } from '../../components/UnreadDot';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useNow } from '../../hooks/useNow';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useProfile } from '../../hooks/useProfile';
import { useSavedQuery } from '../../hooks/useSavedQuery';
import { useTask } from '../../hooks/useTask';
import { queryNotifications, queryUnreadNotifications } from '../../services/queries';
import { markNotificationsRead } from '../../services/writes';
import { useIsOnline } from '../../stores/networkStore';
import { colors, CONTROL_HEIGHT, spacing } from '../../theme';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const userId = useProfile().id;
  const task = useTask();
  const openNotification = useOpenNotification();
  // MainTabs saves this list.
  const query = useSavedQuery('notifications', queryNotifications(userId), false);
  const unreadIds = useLiveQuery(queryUnreadNotifications(userId)).items?.map(({ id }) => id) ?? [];

  return (
    <Screen header={<BrandBar />}>
      <Row spread style={styles.toolbar}>
        <Text variant="heading" role="heading">
          {t('tabs.alerts')}
        </Text>
        {unreadIds.length > 0 && (
          <Button
            variant="link"
            label={t('alerts.markAllRead')}
            disabled={!isOnline}
            onPress={() => task.run(() => markNotificationsRead(unreadIds))}
          />
        )}
      </Row>
      <ErrorBanner error={task.error} />
      <LiveList
        query={query}
        emptyState={{
          icon: 'notifications-outline',
          title: t('alerts.empty'),
          message: t('alerts.emptyHint'),
        }}
        renderItem={(notification) => (
          <Touchable testID="alert-row" onPress={() => openNotification(notification)}>
            <Card style={styles.card}>
              <AlertSummary notification={notification}>
                <Row>
                  <Text variant="caption" color="textSecondary">
                    {formatAge(t, notification.createdAt, now)}
                  </Text>
                  {!notification.read && <UnreadDot />}
                </Row>
              </AlertSummary>
            </Card>
          </Touchable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
  },
  card: { padding: spacing.gutter },
});
