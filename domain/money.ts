import { getUnitKg, type PriceUnit, QUANTITY_SCALE } from './quantity';

export const PAISE_PER_RUPEE = 100;

// `mr-IN` prints Devanagari digits without lakh grouping, so every language uses `en-IN`.
const NUMBER_FORMAT = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 3 });
const PAISE_FORMAT = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatRupees(paise: number): string {
  const format = paise % PAISE_PER_RUPEE === 0 ? NUMBER_FORMAT : PAISE_FORMAT;
  const sign = paise < 0 ? '-' : '';
  return `${sign}₹${format.format(Math.abs(paise) / PAISE_PER_RUPEE)}`;
}

export function convertToPaise(rupees: number): number {
  return Math.round(rupees * PAISE_PER_RUPEE);
}

export function roundToRupee(paise: number): number {
  return Math.round(paise / PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
}

/** Returns paise. The intermediate product can exceed 2^53, so it is a BigInt. */
export function calculateValue(price: number, quantity: number): number {
  const scale = BigInt(QUANTITY_SCALE);
  return Number((BigInt(price) * BigInt(quantity) + scale / 2n) / scale);
}

export function convertPrice(price: number, fromUnit: PriceUnit, toUnit: PriceUnit): number {
  return Math.round((price * getUnitKg(toUnit)) / getUnitKg(fromUnit));
}

/** Paise per kg, rounded so that equal prices in different units compare equal. */
export function calculatePricePerKg(price: number, unit: PriceUnit): number {
  return Number((price / getUnitKg(unit)).toFixed(4));
}
