import { isOverdue, type Negotiation } from '@ruisetu/domain/negotiation';

import { queryActiveNegotiations } from '../services/queries';
import { useLiveQuery } from './useLiveQuery';
import { useNow } from './useNow';
import { useProfile } from './useProfile';

/** The user's active negotiations, without those whose expiry the server has yet to record. */
export function useActiveNegotiations(): Negotiation[] {
  const now = useNow();
  const { items = [] } = useLiveQuery(queryActiveNegotiations(useProfile().id));
  return items.filter((negotiation) => !isOverdue(negotiation, now));
}
