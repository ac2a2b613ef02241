import type { Notification, NotificationKind } from '@ruisetu/domain/notification';
import { formatNotification } from '@ruisetu/domain/text/notifications';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../theme';
import { Column, type IconName, RoundIcon, Row, Text } from './ui';

const KIND_ICONS: Record<NotificationKind, { name: IconName; tone: Tone }> = {
  offer_received: { name: 'pricetag-outline', tone: 'warning' },
  offer_response: { name: 'swap-horizontal-outline', tone: 'warning' },
  lot_match: { name: 'bookmark-outline', tone: 'success' },
  market_update: { name: 'megaphone-outline', tone: 'neutral' },
  account: { name: 'shield-checkmark-outline', tone: 'success' },
};

/** A notification's icon, title and body. `children` follows the title. */
export function AlertSummary({
  notification,
  children,
}: {
  notification: Notification;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { title, body } = formatNotification(t, notification);
  return (
    <Row gap="gutter" align="flex-start">
      <RoundIcon {...KIND_ICONS[notification.kind]} />
      <Column fill>
        <Row spread>
          <Text variant="strong">{title}</Text>
          {children}
        </Row>
        <Text color="textSecondary" numberOfLines={4}>
          {body}
        </Text>
      </Column>
    </Row>
  );
}
