import type { LotSummary } from './lot';
import type { EndReason } from './negotiation';
import type { SampleRejectionReason } from './sample';

export type NotificationKind =
  'offer_received' | 'offer_response' | 'lot_match' | 'market_update' | 'account';

export type NotificationTarget = 'negotiation' | 'lot' | 'marketUpdate' | 'profile';

export type TradeValues = Pick<LotSummary, 'product' | 'variety' | 'market' | 'unit'> & {
  /** The other party. */
  tradingId: string;
  price: number;
  quantity: number;
};

/** A translation key with raw values, so that the text follows the reader's language. */
export type NotificationContent =
  | { key: 'offerReceived' | 'countered' | 'lotMatch' | EndReason; values: TradeValues }
  | { key: 'marketUpdate'; values: { title: string } }
  | { key: 'sampleVerified'; values: { lotCode: string } }
  | { key: 'sampleRejected'; values: { lotCode: string; reason: SampleRejectionReason } }
  | {
      key: 'accountApproved' | 'accountRejected' | 'accountReinstated';
      values: { tradingId: string };
    };

export type NotificationKey = NotificationContent['key'];

export type Notification = NotificationContent & {
  id: string;
  userId: string;
  kind: NotificationKind;
  targetId: string;
  read: boolean;
  createdAt: number;
};

export interface MarketUpdate {
  id: string;
  authorId: string;
  title: string;
  body: string;
  createdAt: number;
}

interface NotificationType {
  kind: NotificationKind;
  /** What `targetId` refers to. */
  target: NotificationTarget;
}

const OFFER_RESPONSE: NotificationType = { kind: 'offer_response', target: 'negotiation' };
const SAMPLE_VERDICT: NotificationType = { kind: 'account', target: 'lot' };
const ACCOUNT_CHANGE: NotificationType = { kind: 'account', target: 'profile' };

export const NOTIFICATION_TYPES: Record<NotificationKey, NotificationType> = {
  offerReceived: { kind: 'offer_received', target: 'negotiation' },
  countered: OFFER_RESPONSE,
  accepted: OFFER_RESPONSE,
  declined: OFFER_RESPONSE,
  offerWithdrawn: OFFER_RESPONSE,
  expired: OFFER_RESPONSE,
  soldOut: OFFER_RESPONSE,
  lotWithdrawn: OFFER_RESPONSE,
  partyUnavailable: OFFER_RESPONSE,
  lotMatch: { kind: 'lot_match', target: 'lot' },
  marketUpdate: { kind: 'market_update', target: 'marketUpdate' },
  sampleVerified: SAMPLE_VERDICT,
  sampleRejected: SAMPLE_VERDICT,
  accountApproved: ACCOUNT_CHANGE,
  accountRejected: ACCOUNT_CHANGE,
  accountReinstated: ACCOUNT_CHANGE,
};
