import { NavigationContainerRefContext } from '@react-navigation/native';
import type { Notification } from '@ruisetu/domain/notification';
import { type ReactElement, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertSummary } from '../components/AlertSummary';
import { Card, IconButton, Touchable } from '../components/ui';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { getDependencies } from '../services/dependencies';
import { logFailure } from '../services/logFailure';
import { shadows, spacing } from '../theme';

const VISIBLE_MS = 5000;
const HEADER_HEIGHT = 56;

/** Shows each message of the `PushGateway` for a few seconds, unless its thread is already open. */
export function PushBanner(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const container = use(NavigationContainerRefContext);
  const openNotification = useOpenNotification();
  const [notification, setNotification] = useState<Notification | null>(null);

  useEffect(() => {
    const { pushGateway } = getDependencies();
    pushGateway?.register().catch(logFailure('Registering for push'));
    return pushGateway?.onMessage((received) => {
      const params = container?.getCurrentRoute()?.params ?? {};
      const isThreadOpen = 'negotiationId' in params && params.negotiationId === received.targetId;
      if (!isThreadOpen) setNotification(received);
    });
  }, [container]);

  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <Card
      testID="push-banner"
      aria-live="polite"
      style={[styles.banner, { top: insets.top + HEADER_HEIGHT }]}
    >
      <Touchable
        style={styles.summary}
        onPress={() => {
          setNotification(null);
          openNotification(notification);
        }}
      >
        <AlertSummary notification={notification} />
      </Touchable>
      <IconButton icon="close" label={t('common.dismiss')} onPress={() => setNotification(null)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...shadows.floating,
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    gap: spacing.none,
    padding: spacing.gutter,
  },
  summary: { flex: 1 },
});
