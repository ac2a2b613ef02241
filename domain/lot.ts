import { MARKETS } from './catalogues/markets';
import { VARIETIES } from './catalogues/varieties';
import { DomainError, type ErrorCode } from './errors';
import { calculatePricePerKg } from './money';
import type { Commission } from './offer';
import type { Product } from './product';
import { mapQualityKeys, type QualitySource, type QualityValues } from './quality';
import type { LotUnit } from './quantity';
import {
  createSampleState,
  getSampleMedia,
  hasReviewedFieldChanged,
  type SampleMedia,
  type SampleState,
} from './sample';
import { type CalendarDate, getIndiaDate, splitDate } from './time';

export type LotStatus = 'draft' | 'open' | 'closed' | 'withdrawn';

/** What the seller declares. */
export interface LotDetails extends QualityValues {
  product: Product;
  /** A catalogue id, or free text. */
  variety: string;
  /** A catalogue id, or free text. */
  market: string;
  quantity: number;
  unit: LotUnit;
  askingPrice: number;
  cropYear: string;
  qualitySource: QualitySource;
  labTestDate: CalendarDate | null;
  sellerCommission: Commission | null;
}

interface LotIdentifiers {
  id: string;
  /** The short reference that users see, such as `L-7K4Q`. */
  code: string;
  sellerId: string;
  sellerTradingId: string;
}

/** Derived from `LotDetails` for queries. */
export interface LotIndexFields {
  varietyKey: string;
  marketKey: string;
  pricePerKg: number;
}

export interface Lot extends LotIdentifiers, LotDetails, LotIndexFields, SampleState {
  status: LotStatus;
  remaining: number;
  /** Incremented when the details or the video change. A first offer names the one it saw. */
  revision: number;
  hasOffers: boolean;
  openedAt: number | null;
  createdAt: number;
  updatedAt: number;
}

/** The copy that a negotiation keeps. It has no media key, because a rejection revokes those. */
export type LotSummary = LotDetails & Pick<Lot, 'code' | 'sampleStatus'>;

export type LotAction = 'edit' | 'changePrice' | 'setSample' | 'publish' | 'withdraw' | 'delete';

const CROP_YEAR_START_MONTH = 10;

function deriveIndexFields(details: LotDetails): LotIndexFields {
  return {
    varietyKey: VARIETIES.getKey(details.variety),
    marketKey: MARKETS.getKey(details.market),
    pricePerKg: calculatePricePerKg(details.askingPrice, details.unit),
  };
}

/** Returns why the owner cannot take `action`, or null. The owner's buttons use it too. */
export function findLotActionError(lot: Lot, action: LotAction): ErrorCode | null {
  if (action === 'delete') return lot.remaining < lot.quantity ? 'lotHasDeal' : null;
  if (lot.status === 'closed' || lot.status === 'withdrawn') return 'lotNotOpen';

  switch (action) {
    case 'edit':
      return lot.hasOffers ? 'lotLocked' : null;
    case 'setSample':
      return lot.hasOffers && lot.videoKey !== null ? 'lotLocked' : null;
    case 'publish':
      return lot.status === 'draft' ? null : 'lotAlreadyPublished';
    case 'changePrice':
    case 'withdraw':
      return lot.status === 'open' ? null : 'lotNotOpen';
  }
}

export function createDraftLot(identifiers: LotIdentifiers, details: LotDetails, now: number): Lot {
  return {
    ...identifiers,
    ...details,
    ...deriveIndexFields(details),
    ...createSampleState(null, 0, now),
    status: 'draft',
    remaining: details.quantity,
    revision: 1,
    hasOffers: false,
    openedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

export function openLot(lot: Lot, now: number): Lot {
  const sampleSubmittedAt = lot.videoKey === null ? null : now;
  return { ...lot, status: 'open', sampleSubmittedAt, openedAt: now, updatedAt: now };
}

function reviseLot(lot: Lot, changes: Partial<Lot>, now: number): Lot {
  const revised = { ...lot, ...changes, revision: lot.revision + 1, updatedAt: now };
  return { ...revised, ...deriveIndexFields(revised) };
}

export function replaceLotDetails(lot: Lot, details: LotDetails, now: number): Lot {
  const media = getSampleMedia(lot);
  const needsReview = media !== null && hasReviewedFieldChanged(lot, details);
  const sampleState = needsReview ? createSampleState(media, lot.sampleRevision, now) : {};
  return reviseLot(lot, { ...details, ...sampleState, remaining: details.quantity }, now);
}

export function replaceLotPrice(lot: Lot, askingPrice: number, now: number): Lot {
  return reviseLot(lot, { askingPrice }, now);
}

export function replaceLotSample(lot: Lot, media: SampleMedia | null, now: number): Lot {
  return reviseLot(lot, createSampleState(media, lot.sampleRevision, now), now);
}

/** Subtracts a sold `quantity`, and closes the lot at zero. */
export function deductStock(lot: Lot, quantity: number, now: number): Lot {
  if (lot.status !== 'open' || quantity > lot.remaining) {
    throw new DomainError('quantityUnavailable');
  }
  const remaining = lot.remaining - quantity;
  return { ...lot, remaining, status: remaining === 0 ? 'closed' : 'open', updatedAt: now };
}

export function summarizeLot(lot: Lot): LotSummary {
  return {
    ...mapQualityKeys((key) => lot[key]),
    code: lot.code,
    product: lot.product,
    variety: lot.variety,
    market: lot.market,
    quantity: lot.quantity,
    unit: lot.unit,
    askingPrice: lot.askingPrice,
    cropYear: lot.cropYear,
    qualitySource: lot.qualitySource,
    labTestDate: lot.labTestDate,
    sellerCommission: lot.sellerCommission,
    sampleStatus: lot.sampleStatus,
  };
}

/** A crop year runs from October to September and is written `2026-27`. */
export function getCropYear(now: number, yearsAgo: number = 0): string {
  const { year, month } = splitDate(getIndiaDate(now));
  const startYear = (month >= CROP_YEAR_START_MONTH ? year : year - 1) - yearsAgo;
  return `${startYear}-${String(startYear + 1).slice(2)}`;
}
