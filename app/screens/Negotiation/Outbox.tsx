import type { TimelineEntry } from '@ruisetu/domain/negotiation';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, Text } from '../../components/ui';
import { queueDelivery, removeFromOutbox } from '../../services/messages';
import { useDeliveryStore } from '../../stores/deliveryStore';
import { type OutgoingMessage, useSavedDataStore } from '../../stores/savedDataStore';
import { spacing } from '../../theme';
import { Bubble } from './Bubble';

function OutgoingBubble({ message }: { message: OutgoingMessage }): ReactElement {
  const { t } = useTranslation();
  const delivery = useDeliveryStore((deliveries) => deliveries[message.requestId]);
  return (
    <Column style={styles.message}>
      <Bubble isOwn caption={t(delivery === 'sending' ? 'thread.sending' : 'thread.notSent')}>
        <Text isUserText selectable color="onDark">
          {message.body}
        </Text>
      </Bubble>
      {delivery !== 'sending' && (
        <>
          {delivery && (
            <Text variant="caption" color="danger" align="right" role="alert">
              {t(`errors.${delivery.code}`)}
            </Text>
          )}
          <Row gap="md" style={styles.actions}>
            <Button
              variant="link"
              label={t('common.discard')}
              onPress={() => removeFromOutbox([message.requestId])}
            />
            <Button
              variant="link"
              icon="refresh"
              label={t('thread.resend')}
              onPress={() => queueDelivery(message)}
            />
          </Row>
        </>
      )}
    </Column>
  );
}

/** The user's messages to this thread that `entries` does not contain yet. */
export function Outbox({
  negotiationId,
  entries,
}: {
  negotiationId: string;
  entries: TimelineEntry[];
}): ReactElement {
  const outbox = useSavedDataStore((state) => state.outbox) ?? [];
  const deliveredIds = useMemo(
    () => entries.flatMap((entry) => (entry.kind === 'message' ? entry.requestId : [])),
    [entries],
  );
  useEffect(() => removeFromOutbox(deliveredIds), [deliveredIds]);

  return (
    <Column>
      {outbox
        .filter(
          (message) =>
            message.negotiationId === negotiationId && !deliveredIds.includes(message.requestId),
        )
        .map((message) => (
          <OutgoingBubble key={message.requestId} message={message} />
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.xs },
  actions: { justifyContent: 'flex-end' },
});
