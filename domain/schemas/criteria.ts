import { z } from 'zod';

import { MARKETS } from '../catalogues/markets';
import { VARIETIES } from '../catalogues/varieties';
import { PRODUCTS } from '../product';
import { PRICE_UNITS } from '../quantity';
import { createCatalogueSchema, priceSchema } from './fields';
import { createQualitySchema } from './lot';

/** Validates the board's filter form and the saved match form. */
export const criteriaSchema = z
  .strictObject({
    product: z.enum(PRODUCTS).nullable(),
    variety: createCatalogueSchema(VARIETIES).nullable(),
    market: createCatalogueSchema(MARKETS).nullable(),
    minPrice: priceSchema.nullable(),
    maxPrice: priceSchema.nullable(),
    priceUnit: z.enum(PRICE_UNITS),
    maxMoisture: createQualitySchema('moisturePct').nullable(),
  })
  .refine(({ minPrice, maxPrice }) => (minPrice ?? 0) <= (maxPrice ?? Infinity), {
    path: ['maxPrice'],
    error: 'priceRangeReversed',
  });
export type CriteriaInput = z.output<typeof criteriaSchema>;
