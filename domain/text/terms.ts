import type { TFunction } from 'i18next';

import type { LotDetails } from '../lot';
import { formatNumber } from '../money';
import { type Commission, FREIGHT_PAYER, type OfferTerms } from '../offer';
import { formatDateRange } from './dates';
import { formatConvertedQuantity, formatMarket, formatQuantity } from './lots';

const TERM_KEYS = [
  'quantity',
  'delivery',
  'freight',
  'window',
  'packaging',
  'payment',
  'buyerCommission',
  'sellerCommission',
] as const;
type TermKey = (typeof TERM_KEYS)[number];

export interface TermRow {
  label: string;
  value: string;
  /** Present only when the term differs from the previous offer. */
  previousValue?: string;
}

export function formatCommission(t: TFunction, commission: Commission | null): string | null {
  if (!commission) return null;
  return `${formatNumber(commission.pct)}% · ${t(`terms.paidBy.${commission.payer}`)}`;
}

/** `47.8 candy ≈ 100 bales` */
export function formatOfferQuantity(
  t: TFunction,
  { quantity, baleKg }: Pick<OfferTerms, 'quantity' | 'baleKg'>,
  { unit }: Pick<LotDetails, 'unit'>,
): string {
  const equivalent =
    baleKg === null
      ? formatConvertedQuantity(t, quantity, unit, 'quintal')
      : formatConvertedQuantity(t, quantity, unit, 'bale', baleKg);
  return `${formatQuantity(t, quantity, unit)} ≈ ${equivalent}`;
}

/** `Ex-gin Rajkot`, `FOR Coimbatore` */
export function formatDelivery(t: TFunction, terms: OfferTerms, lot: LotDetails): string {
  const town = formatMarket(t, terms.destination ?? lot.market);
  return t(`terms.deliveryAt.${terms.deliveryTerms}`, { town });
}

export function formatPayment(t: TFunction, paymentDays: number): string {
  return paymentDays === 0 ? t('terms.immediate') : t('terms.days', { count: paymentDays });
}

function formatTerms(
  t: TFunction,
  terms: OfferTerms,
  lot: LotDetails,
): Record<TermKey, string | null> {
  return {
    quantity: formatOfferQuantity(t, terms, lot),
    delivery: formatDelivery(t, terms, lot),
    freight: t(`terms.paidBy.${FREIGHT_PAYER[terms.deliveryTerms]}`),
    window: formatDateRange(t, terms.deliveryFrom, terms.deliveryTo),
    packaging:
      terms.baleKg === null
        ? t('terms.packagings.loose')
        : t('terms.balesOf', { kg: formatNumber(terms.baleKg) }),
    payment: formatPayment(t, terms.paymentDays),
    buyerCommission: formatCommission(t, terms.commissions.buyer),
    sellerCommission: formatCommission(t, terms.commissions.seller),
  };
}

/** Lists every term but the price. A term that `previousTerms` had and `terms` drops reads "None". */
export function listTermRows(
  t: TFunction,
  lot: LotDetails,
  terms: OfferTerms,
  previousTerms: OfferTerms | null,
): TermRow[] {
  const current = formatTerms(t, terms, lot);
  const previous = previousTerms ? formatTerms(t, previousTerms, lot) : current;
  // A new bale weight changes the quantity's equivalent in bales, but not the quantity.
  if (previousTerms?.quantity === terms.quantity) previous.quantity = current.quantity;
  return TERM_KEYS.filter((key) => current[key] !== null || previous[key] !== null).map((key) => ({
    label: t(`terms.labels.${key}`),
    value: current[key] ?? t('terms.none'),
    previousValue: previous[key] === current[key] ? undefined : (previous[key] ?? t('terms.none')),
  }));
}
