import { DomainError } from '@ruisetu/domain/errors';
import type { Lot } from '@ruisetu/domain/lot';
import { applyAcceptance } from '@ruisetu/domain/moves';
import type { Negotiation } from '@ruisetu/domain/negotiation';
import type { Transaction } from 'firebase-admin/firestore';

import type { ActionContext, ActionResult } from '../action';
import { collections } from '../database';
import { generateUnusedCode, getUniqueKey } from '../uniqueKeys';
import { readActiveByLot } from './activeNegotiations';
import { authorizeMove } from './readNegotiation';
import { endNegotiation, writeMove } from './writeNegotiation';

/**
 * Agrees the standing offer, deducts its stock and, on a sell-out, cancels the other negotiations
 * on the lot. Returns the deal code.
 */
export async function closeDeal(
  transaction: Transaction,
  negotiation: Negotiation,
  lot: Lot,
  now: number,
): Promise<string> {
  const dealCode = await generateUnusedCode(transaction, 'dealCode');
  const acceptance = applyAcceptance(negotiation, lot, dealCode, now);
  const soldOutNegotiations =
    acceptance.lot.status === 'closed' ? await readActiveByLot(transaction, lot.id) : [];

  transaction.set(getUniqueKey('dealCode', dealCode), { ownerId: negotiation.id });
  transaction.set(collections.lots.doc(lot.id), acceptance.lot);
  writeMove(transaction, acceptance);
  for (const other of soldOutNegotiations) {
    if (other.id !== negotiation.id) endNegotiation(transaction, other, 'soldOut', 'seller', now);
  }
  return dealCode;
}

export async function acceptOffer(
  context: ActionContext<'acceptOffer'>,
): ActionResult<'acceptOffer'> {
  const authorized = await authorizeMove(context, 'accept');
  if (authorized instanceof DomainError) return authorized;
  const { negotiation, lot } = authorized;
  return { dealCode: await closeDeal(context.transaction, negotiation, lot, context.now) };
}
