import type { TFunction } from 'i18next';

import { isPositive } from '../forms/fieldText';
import { convertToPaise, formatRupees } from '../money';
import { isPlausiblePrice, type Product, PRODUCT_CONVENTIONS } from '../product';
import { PRICE_UNITS, type PriceUnit } from '../quantity';
import { formatConvertedPrice, formatPrice } from './lots';

/** Returns a question about a price that is probably in the wrong unit or has a wrong digit count. */
export function formatPriceWarning(
  t: TFunction,
  product: Product,
  price: number,
  unit: PriceUnit,
): string | undefined {
  if (isPlausiblePrice(product, price, unit)) return undefined;
  const { plausiblePrice, quoteUnit } = PRODUCT_CONVENTIONS[product];
  return t('lot.priceWarning', {
    price: formatPrice(t, price, unit),
    min: formatRupees(convertToPaise(plausiblePrice.min)),
    max: formatPrice(t, convertToPaise(plausiblePrice.max), quoteUnit),
  });
}

/** The equivalents and the warning to show under a price as it is typed. */
export function describePrice(
  t: TFunction,
  product: Product,
  price: number | null,
  unit: PriceUnit,
): { hint?: string; warning?: string } {
  if (!isPositive(price)) return {};
  const equivalents = PRICE_UNITS.filter((other) => other !== unit).map((other) =>
    formatConvertedPrice(t, price, unit, other),
  );
  return { hint: equivalents.join(' · '), warning: formatPriceWarning(t, product, price, unit) };
}

/** `₹500 below asking` */
export function formatPriceDistance(
  t: TFunction,
  price: number,
  referencePrice: number,
  reference: 'asking' | 'theirOffer',
): string {
  if (price === referencePrice) return t(`offer.distance.${reference}.equal`);
  const direction = price < referencePrice ? 'below' : 'above';
  return t(`offer.distance.${reference}.${direction}`, {
    amount: formatRupees(Math.abs(price - referencePrice)),
  });
}
