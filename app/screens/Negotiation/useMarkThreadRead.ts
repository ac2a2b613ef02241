import { useIsFocused } from '@react-navigation/native';
import { hasUnreadEntries, type Negotiation } from '@ruisetu/domain/negotiation';
import type { Side } from '@ruisetu/domain/offer';
import { useEffect } from 'react';

import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMutation } from '../../hooks/useMutation';
import { useProfile } from '../../hooks/useProfile';
import { logFailure } from '../../services/logFailure';
import { queryUnreadNotifications } from '../../services/queries';
import { markNotificationsRead } from '../../services/writes';
import { useIsOnline } from '../../stores/networkStore';

/** A burst of messages is marked read in one call. */
const DEBOUNCE_MS = 700;

/** Marks the visible thread, and the alerts that point to it, as read. */
export function useMarkThreadRead(negotiation: Negotiation, side: Side): void {
  const { id: negotiationId, lastSequence: sequence } = negotiation;
  const markThreadRead = useMutation('markThreadRead');
  const isOnline = useIsOnline();
  const isReading = useIsFocused() && isOnline;
  const hasUnread = hasUnreadEntries(negotiation, side);
  const { items: unreadAlerts } = useLiveQuery(queryUnreadNotifications(useProfile().id));

  useEffect(() => {
    if (!isReading || !hasUnread) return undefined;
    const timer = setTimeout(() => {
      markThreadRead({ negotiationId, sequence }).catch(logFailure('Marking a thread read'));
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isReading, hasUnread, negotiationId, sequence, markThreadRead]);

  useEffect(() => {
    const ids =
      unreadAlerts?.filter(({ targetId }) => targetId === negotiationId).map(({ id }) => id) ?? [];
    if (isReading && ids.length > 0)
      markNotificationsRead(ids).catch(logFailure('Marking alerts read'));
  }, [isReading, unreadAlerts, negotiationId]);
}
