import { applyEnding } from '@ruisetu/domain/moves';
import {
  type EndReason,
  getPartyId,
  type Negotiation,
  type NegotiationUpdate,
} from '@ruisetu/domain/negotiation';
import { getOppositeSide, type Side, SIDES } from '@ruisetu/domain/offer';
import type { Transaction } from 'firebase-admin/firestore';

import { writeNotifications } from '../alerts/writeNotifications';
import { collections, getTimeline } from '../database';

export function writeUpdate(
  transaction: Transaction,
  { negotiation, entry }: NegotiationUpdate,
): void {
  transaction.set(collections.negotiations.doc(negotiation.id), negotiation);
  transaction.create(getTimeline(negotiation.id).doc(entry.id), entry);
}

/** Writes a move and notifies each party that did not make it. */
export function writeMove(transaction: Transaction, update: NegotiationUpdate): void {
  writeUpdate(transaction, update);

  const { negotiation, entry } = update;
  const { product, variety, market, unit } = negotiation.lot;
  const { price, quantity } = negotiation.offer.terms;
  const key =
    negotiation.endReason ?? (negotiation.offer.previousTerms ? 'countered' : 'offerReceived');
  for (const side of SIDES.filter((candidate) => candidate !== entry.side)) {
    const tradingId = negotiation.tradingIds[getOppositeSide(side)];
    const values = { tradingId, product, variety, market, unit, price, quantity };
    const recipient = { userId: getPartyId(negotiation, side) };
    writeNotifications(transaction, [recipient], negotiation.id, { key, values }, entry.createdAt);
  }
}

/** `side` is the party whose action ends the negotiation, or null. */
export function endNegotiation(
  transaction: Transaction,
  negotiation: Negotiation,
  endReason: Exclude<EndReason, 'accepted'>,
  side: Side | null,
  now: number,
): void {
  writeMove(transaction, applyEnding(negotiation, endReason, side, now));
}
