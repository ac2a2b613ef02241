import type { FieldIssue } from './errors';
import { LIMITS } from './limits';
import type { Product } from './product';
import { addDays, type CalendarDate, getIndiaDate } from './time';

export const SIDES = ['buyer', 'seller'] as const;
export type Side = (typeof SIDES)[number];

export const DELIVERY_TERMS = ['ex_gin', 'delivered', 'for_destination'] as const;
export type DeliveryTerms = (typeof DELIVERY_TERMS)[number];

export const PACKAGINGS = ['loose', 'bales'] as const;
export type Packaging = (typeof PACKAGINGS)[number];

export const FREIGHT_PAYER: Record<DeliveryTerms, Side> = {
  ex_gin: 'buyer',
  delivered: 'seller',
  for_destination: 'seller',
};

export interface Commission {
  pct: number;
  payer: Side;
}

export interface OfferTerms {
  /** Paise per unit of the lot. */
  price: number;
  quantity: number;
  deliveryTerms: DeliveryTerms;
  destination: string | null;
  deliveryFrom: CalendarDate;
  deliveryTo: CalendarDate;
  packaging: Packaging;
  baleKg: number | null;
  paymentDays: number;
  /** The commission of each side's broker. Only that side can change it. */
  commissions: Record<Side, Commission | null>;
}

export interface Offer {
  id: string;
  side: Side;
  terms: OfferTerms;
  /** The terms that this offer counters; null for a first offer. */
  previousTerms: OfferTerms | null;
  note: string;
  /** Whether masking changed the note or the destination. */
  wasMasked: boolean;
  expiresAt: number;
  createdAt: number;
}

export function getOppositeSide(side: Side): Side {
  return side === 'buyer' ? 'seller' : 'buyer';
}

/** The commissions that a first offer starts from: only a selling broker's, set on the lot. */
export function getInitialCommissions(lot: {
  sellerCommission: Commission | null;
}): OfferTerms['commissions'] {
  return { buyer: null, seller: lot.sellerCommission };
}

/** The checks on terms that depend on the lot and the date. The form and the server both run them. */
export function findTermIssues(
  terms: Pick<OfferTerms, 'quantity' | 'packaging' | 'deliveryFrom' | 'deliveryTo'>,
  lot: { product: Product; remaining: number },
  now: number,
): FieldIssue[] {
  const today = getIndiaDate(now);
  const issues: FieldIssue[] = [];
  if (terms.quantity > lot.remaining) {
    issues.push({ field: 'quantity', code: 'quantityExceedsRemaining' });
  }
  if (lot.product === 'bale' && terms.packaging !== 'bales') {
    issues.push({ field: 'packaging', code: 'balesOnly' });
  }
  if (terms.deliveryFrom < today) {
    issues.push({ field: 'deliveryFrom', code: 'deliveryInPast' });
  }
  if (terms.deliveryTo < terms.deliveryFrom) {
    issues.push({ field: 'deliveryTo', code: 'deliveryEndsBeforeStart' });
  }
  if (terms.deliveryTo > addDays(today, LIMITS.maxDeliveryDays)) {
    issues.push({ field: 'deliveryTo', code: 'deliveryTooLate' });
  }
  return issues;
}
