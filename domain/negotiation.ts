import type { LotSummary } from './lot';
import { getOppositeSide, type Offer, type Side } from './offer';

export type NegotiationStatus = 'active' | 'agreed' | 'declined' | 'expired' | 'cancelled';

export type EndReason =
  | 'accepted'
  | 'declined'
  | 'offerWithdrawn'
  | 'expired'
  | 'soldOut'
  | 'lotWithdrawn'
  | 'partyUnavailable';

export interface Deal {
  /** The number of the deal note, such as `D-3M8P2`. */
  code: string;
  agreedAt: number;
}

export interface Negotiation {
  id: string;
  lotId: string;
  buyerId: string;
  sellerId: string;
  /** `[buyerId, sellerId]`, for security rules and `array-contains` queries. */
  partyIds: string[];
  tradingIds: Record<Side, string>;
  status: NegotiationStatus;
  turn: Side;
  endReason: EndReason | null;
  /** The lot at the latest offer, or as agreed. It outlives the lot. */
  lot: LotSummary;
  /** The standing offer; after the end, the last one. */
  offer: Offer;
  /** The standing offer's deadline while active, else null. The expiry sweep queries it. */
  expiresAt: number | null;
  agreedOfferId: string | null;
  deal: Deal | null;
  /** The sequence number of the newest timeline entry. */
  lastSequence: number;
  /** The sequence number up to which each side has read. */
  readSequence: Record<Side, number>;
  createdAt: number;
  updatedAt: number;
}

export type TimelineContent =
  | { kind: 'offer'; offer: Offer }
  | { kind: 'message'; body: string; wasMasked: boolean; requestId: string }
  | { kind: 'event'; endReason: EndReason };

export type TimelineEntry = TimelineContent & {
  id: string;
  sequence: number;
  /** The author; null for an event that no party's move caused. */
  side: Side | null;
  createdAt: number;
};

/** A negotiation's next state and the timeline entry to store with it. */
export interface NegotiationUpdate {
  negotiation: Negotiation;
  entry: TimelineEntry;
}

/** `userId` must be in `negotiation.partyIds`. */
export function getSide(negotiation: Negotiation, userId: string): Side {
  return negotiation.buyerId === userId ? 'buyer' : 'seller';
}

export function getPartyId(negotiation: Negotiation, side: Side): string {
  return side === 'buyer' ? negotiation.buyerId : negotiation.sellerId;
}

export function getCounterpartyTradingId(negotiation: Negotiation, userId: string): string {
  return negotiation.tradingIds[getOppositeSide(getSide(negotiation, userId))];
}

/** Whether the deadline has passed without the expiry being recorded yet. */
export function isOverdue(negotiation: Negotiation, now: number): boolean {
  return negotiation.expiresAt !== null && now >= negotiation.expiresAt;
}

export function getEffectiveStatus(negotiation: Negotiation, now: number): NegotiationStatus {
  return isOverdue(negotiation, now) ? 'expired' : negotiation.status;
}

export function isUsersTurn(negotiation: Negotiation, userId: string, now: number): boolean {
  const isActive = getEffectiveStatus(negotiation, now) === 'active';
  return isActive && getPartyId(negotiation, negotiation.turn) === userId;
}

export function canSendMessage(negotiation: Negotiation, now: number): boolean {
  const status = getEffectiveStatus(negotiation, now);
  return status === 'active' || status === 'agreed';
}

export function hasUnreadEntries(negotiation: Negotiation, side: Side): boolean {
  return negotiation.readSequence[side] < negotiation.lastSequence;
}

export function appendEntry(
  negotiation: Negotiation,
  content: TimelineContent,
  side: Side | null,
  now: number,
): NegotiationUpdate {
  const sequence = negotiation.lastSequence + 1;
  const readSequence = { ...negotiation.readSequence };
  if (side) readSequence[side] = sequence;
  return {
    negotiation: { ...negotiation, lastSequence: sequence, readSequence, updatedAt: now },
    entry: { ...content, id: String(sequence), sequence, side, createdAt: now },
  };
}
