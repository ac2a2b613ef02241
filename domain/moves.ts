import type { ErrorCode } from './errors';
import { LIMITS } from './limits';
import { deductStock, type Lot, summarizeLot } from './lot';
import {
  appendEntry,
  type EndReason,
  getEffectiveStatus,
  type Negotiation,
  type NegotiationStatus,
  type NegotiationUpdate,
} from './negotiation';
import { getOppositeSide, type Offer, type OfferTerms, type Side } from './offer';
import { HOUR_MS } from './time';

interface MoveRule {
  actor: 'turnHolder' | 'waitingParty';
  /** Whether the lot must still cover the standing offer's quantity. */
  needsStock: boolean;
  /** Null for a move that keeps the negotiation active. */
  endReason: EndReason | null;
}

/** Who may do what to an active negotiation. The server and the thread's buttons both apply it. */
export const MOVES = {
  accept: { actor: 'turnHolder', needsStock: true, endReason: 'accepted' },
  counter: { actor: 'turnHolder', needsStock: false, endReason: null },
  decline: { actor: 'turnHolder', needsStock: false, endReason: 'declined' },
  withdraw: { actor: 'waitingParty', needsStock: false, endReason: 'offerWithdrawn' },
} as const satisfies Record<string, MoveRule>;
export type Move = keyof typeof MOVES;

const STATUS_BY_END_REASON: Record<EndReason, NegotiationStatus> = {
  accepted: 'agreed',
  declined: 'declined',
  expired: 'expired',
  offerWithdrawn: 'cancelled',
  soldOut: 'cancelled',
  lotWithdrawn: 'cancelled',
  partyUnavailable: 'cancelled',
};

export interface MoveAttempt {
  move: Move;
  side: Side;
  /** The offer that the party is answering. */
  offerId: string;
  /** The lot's remaining quantity. */
  remaining: number;
  now: number;
}

export type OfferDraft = Pick<Offer, 'id' | 'terms' | 'note' | 'wasMasked'>;

/** Returns why `attempt` is not allowed, or null. */
export function findMoveError(negotiation: Negotiation, attempt: MoveAttempt): ErrorCode | null {
  const rule = MOVES[attempt.move];
  const status = getEffectiveStatus(negotiation, attempt.now);
  if (negotiation.endReason === 'soldOut') return 'quantityUnavailable';
  if (status === 'expired') return 'offerExpired';
  if (status !== 'active') return 'negotiationEnded';
  if (attempt.offerId !== negotiation.offer.id) return 'staleOffer';

  const actor = attempt.side === negotiation.turn ? 'turnHolder' : 'waitingParty';
  if (actor !== rule.actor) return 'notYourTurn';
  if (rule.needsStock && negotiation.offer.terms.quantity > attempt.remaining) {
    return 'quantityUnavailable';
  }
  return null;
}

function createOffer(
  draft: OfferDraft,
  side: Side,
  previousTerms: OfferTerms | null,
  now: number,
): Offer {
  const expiresAt = now + LIMITS.offerLifetimeHours * HOUR_MS;
  return { ...draft, side, previousTerms, expiresAt, createdAt: now };
}

export function startNegotiation(
  id: string,
  lot: Lot,
  buyer: { id: string; tradingId: string },
  draft: OfferDraft,
  now: number,
): NegotiationUpdate {
  const offer = createOffer(draft, 'buyer', null, now);
  const negotiation: Negotiation = {
    id,
    lotId: lot.id,
    buyerId: buyer.id,
    sellerId: lot.sellerId,
    partyIds: [buyer.id, lot.sellerId],
    tradingIds: { buyer: buyer.tradingId, seller: lot.sellerTradingId },
    status: 'active',
    turn: 'seller',
    endReason: null,
    lot: summarizeLot(lot),
    offer,
    expiresAt: offer.expiresAt,
    agreedOfferId: null,
    deal: null,
    lastSequence: 0,
    readSequence: { buyer: 0, seller: 0 },
    createdAt: now,
    updatedAt: now,
  };
  return appendEntry(negotiation, { kind: 'offer', offer }, 'buyer', now);
}

export function applyCounter(
  negotiation: Negotiation,
  lot: Lot,
  draft: OfferDraft,
  now: number,
): NegotiationUpdate {
  const side = negotiation.turn;
  const offer = createOffer(draft, side, negotiation.offer.terms, now);
  const countered: Negotiation = {
    ...negotiation,
    turn: getOppositeSide(side),
    lot: summarizeLot(lot),
    offer,
    expiresAt: offer.expiresAt,
  };
  return appendEntry(countered, { kind: 'offer', offer }, side, now);
}

/** `side` is the party whose action ended the negotiation, or null. */
export function applyEnding(
  negotiation: Negotiation,
  endReason: EndReason,
  side: Side | null,
  now: number,
): NegotiationUpdate {
  const status = STATUS_BY_END_REASON[endReason];
  const ended: Negotiation = { ...negotiation, status, endReason, expiresAt: null };
  return appendEntry(ended, { kind: 'event', endReason }, side, now);
}

export function applyAcceptance(
  negotiation: Negotiation,
  lot: Lot,
  dealCode: string,
  now: number,
): NegotiationUpdate & { lot: Lot } {
  const agreed: Negotiation = {
    ...negotiation,
    lot: summarizeLot(lot),
    agreedOfferId: negotiation.offer.id,
    deal: { code: dealCode, agreedAt: now },
  };
  return {
    ...applyEnding(agreed, MOVES.accept.endReason, negotiation.turn, now),
    lot: deductStock(lot, negotiation.offer.terms.quantity, now),
  };
}
