import { assertNoError, DomainError } from '@ruisetu/domain/errors';
import { findLotActionError, type Lot, type LotAction } from '@ruisetu/domain/lot';

import type { CallContext } from '../action';
import { collections, readRequired } from '../database';

export function assertOwnerAction(lot: Lot, userId: string, action: LotAction): void {
  if (lot.sellerId !== userId) throw new DomainError('notLotOwner');
  assertNoError(findLotActionError(lot, action));
}

/** Reads `input.lotId`, and throws unless the caller owns it and may take `action`. */
export async function readOwnLot(
  { transaction, userId, input }: CallContext<{ lotId: string }>,
  action: LotAction,
): Promise<Lot> {
  const lot = await readRequired(transaction, collections.lots.doc(input.lotId), 'lotNotFound');
  assertOwnerAction(lot, userId, action);
  return lot;
}
