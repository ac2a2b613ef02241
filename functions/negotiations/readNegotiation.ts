import { assertNoError, DomainError } from '@ruisetu/domain/errors';
import type { Lot } from '@ruisetu/domain/lot';
import { findMoveError, type Move } from '@ruisetu/domain/moves';
import { getSide, isOverdue, type Negotiation } from '@ruisetu/domain/negotiation';
import type { Side } from '@ruisetu/domain/offer';
import type { Transaction } from 'firebase-admin/firestore';

import type { CallContext } from '../action';
import { collections, readOptional } from '../database';
import { endNegotiation } from './writeNegotiation';

interface PartyView {
  negotiation: Negotiation;
  side: Side;
}

/** Gives a user who is not a party the same refusal as a missing negotiation. */
export async function readOwnNegotiation(
  transaction: Transaction,
  negotiationId: string,
  userId: string,
): Promise<PartyView> {
  const negotiation = await readOptional(transaction, collections.negotiations.doc(negotiationId));
  if (!negotiation?.partyIds.includes(userId)) throw new DomainError('negotiationNotFound');
  return { negotiation, side: getSide(negotiation, userId) };
}

/**
 * Reads the negotiation and its lot, and throws unless the caller may make `move`. Past the
 * deadline it records the expiry and returns the error, which the action must return in turn.
 */
export async function authorizeMove(
  { transaction, userId, input, now }: CallContext<{ negotiationId: string; offerId: string }>,
  move: Move,
): Promise<(PartyView & { lot: Lot }) | DomainError> {
  const { negotiation, side } = await readOwnNegotiation(transaction, input.negotiationId, userId);
  if (isOverdue(negotiation, now)) {
    endNegotiation(transaction, negotiation, 'expired', null, now);
    return new DomainError('offerExpired');
  }

  const lot = await readOptional(transaction, collections.lots.doc(negotiation.lotId));
  const remaining = lot?.remaining ?? 0;
  assertNoError(findMoveError(negotiation, { move, side, offerId: input.offerId, remaining, now }));
  if (!lot) throw new DomainError('lotNotFound');
  return { negotiation, side, lot };
}
