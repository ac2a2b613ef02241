import { convertPrice, PAISE_PER_RUPEE } from './money';
import type { EntryUnit, LotUnit, PriceUnit } from './quantity';

export const PRODUCTS = ['kapas', 'bale'] as const;
export type Product = (typeof PRODUCTS)[number];

interface ProductConventions {
  /** The units that the lot form offers, the default first. */
  quantityUnits: [LotUnit, ...EntryUnit[]];
  priceUnits: [LotUnit, ...PriceUnit[]];
  /** The unit in which the trade counts this product. */
  countUnit: EntryUnit;
  /** The unit in which the trade quotes this product. */
  quoteUnit: PriceUnit;
  /** Rupees per `quoteUnit`. */
  plausiblePrice: { min: number; max: number };
}

export const PRODUCT_CONVENTIONS: Record<Product, ProductConventions> = {
  kapas: {
    quantityUnits: ['ton', 'quintal', 'candy'],
    priceUnits: ['ton', 'quintal', 'candy'],
    countUnit: 'quintal',
    quoteUnit: 'quintal',
    plausiblePrice: { min: 4000, max: 14_000 },
  },
  bale: {
    quantityUnits: ['candy', 'bale', 'ton'],
    priceUnits: ['candy', 'ton'],
    countUnit: 'bale',
    quoteUnit: 'candy',
    plausiblePrice: { min: 30_000, max: 120_000 },
  },
};

/** An implausible price is probably in the wrong unit. It is queried, never refused. */
export function isPlausiblePrice(product: Product, price: number, unit: PriceUnit): boolean {
  const { quoteUnit, plausiblePrice } = PRODUCT_CONVENTIONS[product];
  const rupees = convertPrice(price, unit, quoteUnit) / PAISE_PER_RUPEE;
  return rupees >= plausiblePrice.min && rupees <= plausiblePrice.max;
}
