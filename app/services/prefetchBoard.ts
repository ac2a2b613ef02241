import { NO_FILTERS } from '@ruisetu/domain/matching';
import { onSnapshot } from 'firebase/firestore';

import { getFirebase } from './dependencies';
import { queryBoard } from './queries';
import { buildQuery } from './watchQuery';

const PREFETCH_LIFETIME_MS = 10_000;

/**
 * Requests the board together with the profile, which saves a round trip after signing in. The
 * board's own listener shares the result. A user who is not approved is denied, which is harmless.
 */
export function prefetchBoard(): void {
  const boardQuery = buildQuery(getFirebase().firestore, queryBoard(NO_FILTERS));
  const unsubscribe = onSnapshot(boardQuery, { error: () => {} });
  setTimeout(unsubscribe, PREFETCH_LIFETIME_MS);
}
