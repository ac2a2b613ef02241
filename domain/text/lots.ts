import type { TFunction } from 'i18next';

import type { Catalogue } from '../catalogues/catalogue';
import { MARKETS } from '../catalogues/markets';
import { STATES } from '../catalogues/states';
import { VARIETIES } from '../catalogues/varieties';
import type { LotDetails } from '../lot';
import { calculateValue, convertPrice, formatNumber, formatRupees, roundToRupee } from '../money';
import { PRODUCT_CONVENTIONS } from '../product';
import { QUALITY_KEYS, QUALITY_PARAMETERS, type QualityKey } from '../quality';
import {
  convertFromQuantity,
  type EntryUnit,
  type LotUnit,
  type PriceUnit,
  QUANTITY_SCALE,
} from '../quantity';
import { formatDate } from './dates';

type LotUnits = Pick<LotDetails, 'product' | 'unit'>;

/** Returns the translated name of a catalogue id, and free text unchanged. */
export function formatName(t: TFunction, catalogue: Catalogue, value: string): string {
  const entry = catalogue.findEntry(value);
  return entry ? t(`names.${entry.id}`) : value;
}

export function formatVariety(t: TFunction, variety: string): string {
  return formatName(t, VARIETIES, variety);
}

export function formatMarket(t: TFunction, market: string): string {
  return formatName(t, MARKETS, market);
}

export function formatState(t: TFunction, state: string): string {
  return formatName(t, STATES, state);
}

/** `Rajkot, Gujarat` */
export function formatMarketWithState(t: TFunction, market: string): string {
  const entry = MARKETS.findEntry(market);
  return entry ? `${formatMarket(t, market)}, ${formatState(t, entry.state)}` : market;
}

/** `Shankar-6 bales` */
export function formatLotTitle(t: TFunction, lot: Pick<LotDetails, 'product' | 'variety'>): string {
  return t(`lot.titles.${lot.product}`, { variety: formatVariety(t, lot.variety) });
}

/** `Shankar-6 bales · Rajkot` */
export function formatLotHeading(
  t: TFunction,
  lot: Pick<LotDetails, 'product' | 'variety' | 'market'>,
): string {
  return `${formatLotTitle(t, lot)} · ${formatMarket(t, lot.market)}`;
}

function formatCount(t: TFunction, count: number, unit: EntryUnit): string {
  return `${formatNumber(count)} ${t(`units.${unit}`, { count })}`;
}

/** `47.8 candy` */
export function formatQuantity(t: TFunction, quantity: number, unit: LotUnit): string {
  return formatCount(t, quantity / QUANTITY_SCALE, unit);
}

/** `100 bales`: the quantity in `targetUnit`, to one decimal. */
export function formatConvertedQuantity(
  t: TFunction,
  quantity: number,
  unit: LotUnit,
  targetUnit: EntryUnit,
  baleKg?: number,
): string {
  const count = convertFromQuantity(quantity, unit, targetUnit, baleKg);
  return formatCount(t, Number(count.toFixed(1)), targetUnit);
}

/** `≈ 17 tons · 100 bales` */
export function formatQuantityEquivalents(t: TFunction, quantity: number, lot: LotUnits): string {
  const otherLotUnit = lot.unit === 'ton' ? 'candy' : 'ton';
  const targetUnits: EntryUnit[] = [otherLotUnit, PRODUCT_CONVENTIONS[lot.product].countUnit];
  const equivalents = targetUnits.map((unit) =>
    formatConvertedQuantity(t, quantity, lot.unit, unit),
  );
  return `≈ ${equivalents.join(' · ')}`;
}

/** The singular name of `unit`. */
export function formatUnit(t: TFunction, unit: EntryUnit): string {
  return t(`units.${unit}`, { count: 1 });
}

/** The plural name of `unit`. */
export function formatPluralUnit(t: TFunction, unit: EntryUnit): string {
  return t(`units.${unit}`, { count: 2 });
}

/** `₹55,500 /candy` */
export function formatPrice(t: TFunction, price: number, unit: PriceUnit): string {
  return `${formatRupees(price)} /${formatUnit(t, unit)}`;
}

/** `≈ ₹15,607 /quintal` */
export function formatConvertedPrice(
  t: TFunction,
  price: number,
  unit: PriceUnit,
  targetUnit: PriceUnit,
): string {
  return `≈ ${formatPrice(t, roundToRupee(convertPrice(price, unit, targetUnit)), targetUnit)}`;
}

/** Price times quantity, to the rupee. */
export function formatValue(price: number, quantity: number): string {
  return formatRupees(roundToRupee(calculateValue(price, quantity)));
}

/** `29 mm`, `8%`, or a dash for an undeclared value. */
export function formatQualityValue(t: TFunction, key: QualityKey, value: number | null): string {
  const { unit } = QUALITY_PARAMETERS[key];
  if (value === null) return '–';
  if (unit === null) return formatNumber(value);
  return `${formatNumber(value)}${unit === 'percent' ? '' : ' '}${t(`units.${unit}`)}`;
}

/** `Staple 29 mm · Mic 4.1 · Moisture 8%`, for every declared value. */
export function formatQualitySummary(t: TFunction, lot: LotDetails): string {
  return QUALITY_KEYS.filter((key) => lot[key] !== null)
    .map((key) => `${t(`quality.shortNames.${key}`)} ${formatQualityValue(t, key, lot[key])}`)
    .join(' · ');
}

export function formatQualitySource(t: TFunction, { labTestDate }: LotDetails): string {
  if (labTestDate === null) return t('quality.sellerEstimate');
  return t('quality.sellerLabTest', { date: formatDate(t, labTestDate) });
}
