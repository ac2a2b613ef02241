import { z } from 'zod';

import { MARKETS } from '../catalogues/markets';
import { LIMITS } from '../limits';
import { DELIVERY_TERMS, type OfferTerms, PACKAGINGS, type Side } from '../offer';
import {
  brokerageSchema,
  createCatalogueSchema,
  dateSchema,
  extractCommission,
  noteSchema,
  numberSchema,
  priceSchema,
  quantitySchema,
} from './fields';

export const offerSchema = z
  .strictObject({
    price: priceSchema,
    quantity: quantitySchema,
    deliveryTerms: z.enum(DELIVERY_TERMS),
    destination: createCatalogueSchema(MARKETS).nullable(),
    deliveryFrom: dateSchema,
    deliveryTo: dateSchema,
    packaging: z.enum(PACKAGINGS),
    baleKg: numberSchema
      .min(LIMITS.minBaleKg, 'baleKgOutOfRange')
      .max(LIMITS.maxBaleKg, 'baleKgOutOfRange')
      .nullable(),
    paymentDays: numberSchema
      .min(0, 'paymentDaysOutOfRange')
      .max(LIMITS.maxPaymentDays, 'paymentDaysOutOfRange')
      .int('paymentDaysOutOfRange'),
    brokerage: brokerageSchema.nullable(),
    note: noteSchema,
  })
  .refine((offer) => (offer.deliveryTerms === 'ex_gin') === (offer.destination === null), {
    path: ['destination'],
    error: 'invalidInput',
  })
  .refine((offer) => (offer.packaging === 'loose') === (offer.baleKg === null), {
    path: ['baleKg'],
    error: 'invalidInput',
  });
export type OfferInput = z.output<typeof offerSchema>;

/** Returns the terms that `side` proposes. The other side's commission is carried over unchanged. */
export function createTerms(
  offer: OfferInput,
  side: Side,
  commissions: OfferTerms['commissions'],
): OfferTerms {
  const { brokerage, note: _note, ...terms } = offer;
  return { ...terms, commissions: { ...commissions, [side]: extractCommission(brokerage) } };
}
