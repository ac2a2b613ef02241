import type { Negotiation } from '@ruisetu/domain/negotiation';
import type { Transaction } from 'firebase-admin/firestore';

import { collections, readAll } from '../database';

const activeNegotiations = collections.negotiations.where('status', '==', 'active');

export function readActiveByLot(transaction: Transaction, lotId: string): Promise<Negotiation[]> {
  return readAll(transaction, activeNegotiations.where('lotId', '==', lotId));
}

export function readActiveByParty(
  transaction: Transaction,
  userId: string,
): Promise<Negotiation[]> {
  return readAll(transaction, activeNegotiations.where('partyIds', 'array-contains', userId));
}
