import { convertToPaise, formatNumber, PAISE_PER_RUPEE } from '../money';
import { parseAmount } from '../typedInput';

// A form holds text as typed. These functions convert between that text and a schema's input.

/** Returns null for a blank field and NaN for unreadable text, which `numberSchema` tells apart. */
export function parseNumberField(
  text: string,
  convert: (amount: number) => number = Number,
): number | null {
  if (text.trim() === '') return null;
  const amount = parseAmount(text);
  return amount === null ? NaN : convert(amount);
}

export function parsePriceField(text: string): number | null {
  return parseNumberField(text, convertToPaise);
}

export function isPositive(value: number | null): value is number {
  return value !== null && value > 0 && Number.isFinite(value);
}

export function formatNumberField(value: number | null | undefined): string {
  return value === null || value === undefined ? '' : formatNumber(value).replaceAll(',', '');
}

/** Without grouping commas: a number pad has none, and editing around one makes the text ambiguous. */
export function formatPriceField(paise: number | null): string {
  return paise === null ? '' : formatNumberField(paise / PAISE_PER_RUPEE);
}
