import { isOverdue } from '@ruisetu/domain/negotiation';
import pMap from 'p-map';

import { collections, readOptional, runTransaction } from '../database';
import { endNegotiation } from './writeNegotiation';

const CONCURRENCY = 10;

/** Records and announces every expiry up to `now`. Moves check the deadline without this sweep. */
export async function expireOffers(now: number): Promise<void> {
  const overdue = await collections.negotiations.where('expiresAt', '<=', now).get();
  await pMap(
    overdue.docs,
    ({ ref }) =>
      runTransaction(async (transaction) => {
        const negotiation = await readOptional(transaction, ref);
        if (negotiation && isOverdue(negotiation, now)) {
          endNegotiation(transaction, negotiation, 'expired', null, now);
        }
      }),
    { concurrency: CONCURRENCY, stopOnError: false },
  );
}
