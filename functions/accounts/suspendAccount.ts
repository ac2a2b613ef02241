import { getSide } from '@ruisetu/domain/negotiation';
import type { Transaction } from 'firebase-admin/firestore';

import { collections, readAll } from '../database';
import { markLotWithdrawn, queryOpenLots } from '../lots/openLots';
import { readActiveByParty } from '../negotiations/activeNegotiations';
import { endNegotiation } from '../negotiations/writeNegotiation';

/** Suspends the user, withdraws their lots and cancels their negotiations. No read may follow it. */
export async function suspendAccount(
  transaction: Transaction,
  userId: string,
  now: number,
): Promise<void> {
  const [lots, negotiations] = await Promise.all([
    readAll(transaction, queryOpenLots(userId)),
    readActiveByParty(transaction, userId),
  ]);
  for (const lot of lots) markLotWithdrawn(transaction, lot.id, now);
  for (const negotiation of negotiations) {
    endNegotiation(transaction, negotiation, 'partyUnavailable', getSide(negotiation, userId), now);
  }
  transaction.update(collections.profiles.doc(userId), { status: 'suspended' });
}
