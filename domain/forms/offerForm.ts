import type { z } from 'zod';

import type { Lot } from '../lot';
import {
  type Commission,
  type DeliveryTerms,
  findTermIssues,
  getInitialCommissions,
  type OfferTerms,
  type Packaging,
  type Side,
} from '../offer';
import {
  type EntryUnit,
  QUANTITY_SCALE,
  resolveOfferQuantity,
  STANDARD_BALE_KG,
} from '../quantity';
import { reportIssues } from '../schemas/fields';
import { type OfferInput, offerSchema } from '../schemas/offer';
import { addDays, type CalendarDate, getIndiaDate } from '../time';
import {
  type BrokerageFormValues,
  convertBrokerageValues,
  createBrokerageValues,
  findBrokerageIssues,
} from './brokerageForm';
import { createFormSchema } from './createFormSchema';
import {
  formatNumberField,
  formatPriceField,
  isPositive,
  parseNumberField,
  parsePriceField,
} from './fieldText';

const DEFAULT_WINDOW_DAYS = 7;
const DEFAULT_PAYMENT_DAYS = 7;

export interface OfferFormValues {
  price: string;
  quantity: string;
  quantityUnit: EntryUnit;
  deliveryTerms: DeliveryTerms;
  destination: string | null;
  deliveryFrom: CalendarDate;
  deliveryTo: CalendarDate;
  packaging: Packaging;
  baleKg: string;
  paymentDays: string;
  brokerage: BrokerageFormValues;
  note: string;
}

/** The terms that a first offer starts from: the whole lot at the asking price. */
export function createDefaultTerms(lot: Lot, now: number): OfferTerms {
  const today = getIndiaDate(now);
  const isBaled = lot.product === 'bale';
  return {
    price: lot.askingPrice,
    quantity: lot.remaining,
    deliveryTerms: 'ex_gin',
    destination: null,
    deliveryFrom: addDays(today, 1),
    deliveryTo: addDays(today, DEFAULT_WINDOW_DAYS),
    packaging: isBaled ? 'bales' : 'loose',
    baleKg: isBaled ? STANDARD_BALE_KG : null,
    paymentDays: DEFAULT_PAYMENT_DAYS,
    commissions: getInitialCommissions(lot),
  };
}

export function createOfferValues(terms: OfferTerms, lot: Lot, side: Side): OfferFormValues {
  const { deliveryTerms, destination, deliveryFrom, deliveryTo, packaging } = terms;
  return {
    price: formatPriceField(terms.price),
    quantity: formatNumberField(Math.min(terms.quantity, lot.remaining) / QUANTITY_SCALE),
    quantityUnit: lot.unit,
    deliveryTerms,
    destination,
    deliveryFrom,
    deliveryTo,
    packaging,
    baleKg: formatNumberField(terms.baleKg ?? STANDARD_BALE_KG),
    paymentDays: formatNumberField(terms.paymentDays),
    brokerage: createBrokerageValues(terms.commissions[side], side),
    note: '',
  };
}

/** The weight used to convert a bale count: the offer's if it is readable, else the standard one. */
export function getConversionBaleKg(values: OfferFormValues): number {
  const baleKg = parseNumberField(values.baleKg);
  return isPositive(baleKg) ? baleKg : STANDARD_BALE_KG;
}

export function parseOfferQuantity(values: OfferFormValues, lot: Lot): number | null {
  return parseNumberField(values.quantity, (count) =>
    resolveOfferQuantity(count, values.quantityUnit, lot, getConversionBaleKg(values)),
  );
}

function convertOfferValues(values: OfferFormValues, lot: Lot): Record<keyof OfferInput, unknown> {
  const { deliveryTerms, deliveryFrom, deliveryTo, packaging, note } = values;
  // Null means "not applicable" to the schema, so a blank required field becomes undefined.
  return {
    price: parsePriceField(values.price),
    quantity: parseOfferQuantity(values, lot),
    deliveryTerms,
    destination: deliveryTerms === 'ex_gin' ? null : (values.destination ?? undefined),
    deliveryFrom,
    deliveryTo,
    packaging,
    baleKg: packaging === 'loose' ? null : (parseNumberField(values.baleKg) ?? undefined),
    paymentDays: parseNumberField(values.paymentDays),
    brokerage: convertBrokerageValues(values.brokerage),
    note,
  };
}

export function createOfferFormSchema(
  lot: Lot,
  storedCommission: Commission | null,
  now: number,
): z.ZodType<OfferInput, OfferFormValues> {
  const schema = offerSchema.superRefine((offer, context) =>
    reportIssues(context, [
      ...findTermIssues(offer, lot, now),
      ...findBrokerageIssues(offer.brokerage, storedCommission),
    ]),
  );
  return createFormSchema((values: OfferFormValues) => convertOfferValues(values, lot), schema);
}
