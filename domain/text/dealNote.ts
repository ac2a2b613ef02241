import type { TFunction } from 'i18next';

import type { Deal, Negotiation } from '../negotiation';
import { formatDateTime } from './dates';
import { formatLotTitle, formatPrice, formatQualitySummary, formatValue } from './lots';
import { listTermRows, type TermRow } from './terms';

/** The lot, its quality, the terms and the parties of a deal, by trading ID only. */
export function listDealRows(t: TFunction, negotiation: Negotiation, deal: Deal): TermRow[] {
  const { lot, offer, tradingIds } = negotiation;
  return [
    { label: t('deal.lot'), value: `${lot.code} · ${formatLotTitle(t, lot)} · ${lot.cropYear}` },
    { label: t('deal.quality'), value: formatQualitySummary(t, lot) },
    ...listTermRows(t, lot, offer.terms, null),
    { label: t('sides.seller'), value: tradingIds.seller },
    { label: t('sides.buyer'), value: tradingIds.buyer },
    { label: t('deal.agreedAt'), value: formatDateTime(t, deal.agreedAt) },
  ];
}

/** The deal note as plain text, for sharing. */
export function formatDealNote(t: TFunction, negotiation: Negotiation, deal: Deal): string {
  const { price, quantity } = negotiation.offer.terms;
  const rows = [
    { label: t('terms.labels.price'), value: formatPrice(t, price, negotiation.lot.unit) },
    ...listDealRows(t, negotiation, deal),
    { label: t('terms.labels.value'), value: formatValue(price, quantity) },
  ];
  const { note } = negotiation.offer;
  if (note !== '') rows.push({ label: t('offer.note'), value: note });

  const title = `RuiSetu · ${t('deal.title', { code: deal.code })}`;
  return [title, ...rows.map(({ label, value }) => `${label}: ${value}`)].join('\n');
}
