import { MARKETS } from './catalogues/markets';
import { VARIETIES } from './catalogues/varieties';
import { DomainError } from './errors';
import { LIMITS } from './limits';
import type { Lot } from './lot';
import { calculatePricePerKg } from './money';
import type { Product } from './product';
import type { PriceUnit } from './quantity';

/** A null field matches every lot. */
export interface MatchCriteria {
  product: Product | null;
  variety: string | null;
  market: string | null;
  /** Paise per `priceUnit`. */
  maxPrice: number | null;
  priceUnit: PriceUnit;
  maxMoisture: number | null;
}

export interface BoardFilters extends MatchCriteria {
  minPrice: number | null;
  isVerifiedOnly: boolean;
}

export interface SavedMatch extends MatchCriteria {
  /** `<userId>_<index>`. The rules accept indexes 0 to 49, which enforces the limit per account. */
  id: string;
  userId: string;
  /** The variety and market keys, so that a new lot reads only the matches that could fit it. */
  scope: string;
  whatsapp: boolean;
  createdAt: number;
}

export const NO_FILTERS: BoardFilters = {
  product: null,
  variety: null,
  market: null,
  minPrice: null,
  maxPrice: null,
  priceUnit: 'candy',
  maxMoisture: null,
  isVerifiedOnly: false,
};

export type LotCondition =
  | ['product' | 'varietyKey' | 'marketKey' | 'sampleStatus', '==', string]
  | ['pricePerKg' | 'moisturePct', '<=' | '>=', number];

const WILDCARD = '*';

/** The conditions that `criteria` sets. The board's query and `doesLotFit` are built from them. */
export function listLotConditions(criteria: MatchCriteria | BoardFilters): LotCondition[] {
  const filters = { ...NO_FILTERS, ...criteria };
  const { product, variety, market, minPrice, maxPrice, priceUnit, maxMoisture } = filters;
  const conditions: LotCondition[] = [];
  if (product !== null) conditions.push(['product', '==', product]);
  if (variety !== null) conditions.push(['varietyKey', '==', VARIETIES.getKey(variety)]);
  if (market !== null) conditions.push(['marketKey', '==', MARKETS.getKey(market)]);
  if (filters.isVerifiedOnly) conditions.push(['sampleStatus', '==', 'verified']);
  if (minPrice !== null) {
    conditions.push(['pricePerKg', '>=', calculatePricePerKg(minPrice, priceUnit)]);
  }
  if (maxPrice !== null) {
    conditions.push(['pricePerKg', '<=', calculatePricePerKg(maxPrice, priceUnit)]);
  }
  if (maxMoisture !== null) conditions.push(['moisturePct', '<=', maxMoisture]);
  return conditions;
}

function meetsCondition(lot: Lot, [field, operator, expected]: LotCondition): boolean {
  if (operator === '==') return lot[field] === expected;
  const actual = lot[field];
  return actual !== null && (operator === '<=' ? actual <= expected : actual >= expected);
}

export function doesLotFit(lot: Lot, criteria: MatchCriteria | BoardFilters): boolean {
  return listLotConditions(criteria).every((condition) => meetsCondition(lot, condition));
}

export function getMatchScope({ variety, market }: MatchCriteria): string {
  const varietyKey = variety === null ? WILDCARD : VARIETIES.getKey(variety);
  const marketKey = market === null ? WILDCARD : MARKETS.getKey(market);
  return `${varietyKey}|${marketKey}`;
}

/** The scopes of all the saved matches that could fit `lot`. */
export function listLotScopes(lot: Lot): string[] {
  return [lot.variety, null].flatMap((variety) =>
    [lot.market, null].map((market) => getMatchScope({ ...NO_FILTERS, variety, market })),
  );
}

export function allocateMatchId(userId: string, matches: Pick<SavedMatch, 'id'>[]): string {
  for (let index = 0; index < LIMITS.maxSavedMatches; index += 1) {
    const id = `${userId}_${index}`;
    if (!matches.some((match) => match.id === id)) return id;
  }
  throw new DomainError('tooManyMatches');
}
