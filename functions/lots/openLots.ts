import type { Lot } from '@ruisetu/domain/lot';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { collections } from '../database';
import { readActiveByLot } from '../negotiations/activeNegotiations';
import { endNegotiation } from '../negotiations/writeNegotiation';

export function queryOpenLots(sellerId: string): Query<Lot> {
  return collections.lots.where('sellerId', '==', sellerId).where('status', '==', 'open');
}

export function markLotWithdrawn(transaction: Transaction, lotId: string, now: number): void {
  transaction.update(collections.lots.doc(lotId), { status: 'withdrawn', updatedAt: now });
}

/** Cancels the lot's active negotiations and notifies their buyers. No read may follow it. */
export async function cancelLotNegotiations(
  transaction: Transaction,
  lotId: string,
  now: number,
): Promise<void> {
  for (const negotiation of await readActiveByLot(transaction, lotId)) {
    endNegotiation(transaction, negotiation, 'lotWithdrawn', 'seller', now);
  }
}
