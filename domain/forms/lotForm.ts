import { z } from 'zod';

import { getCropYear, type LotDetails } from '../lot';
import { convertPrice, convertToPaise } from '../money';
import type { Commission } from '../offer';
import { type Product, PRODUCT_CONVENTIONS } from '../product';
import { listQualityKeys, mapQualityKeys, type QualityKey, type QualitySource } from '../quality';
import {
  convertToQuantity,
  type EntryUnit,
  type LotUnit,
  type PriceUnit,
  QUANTITY_SCALE,
} from '../quantity';
import { priceSchema, reportIssues } from '../schemas/fields';
import { findLotIssues, type LotInput, lotSchema } from '../schemas/lot';
import { type CalendarDate, getIndiaDate } from '../time';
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
  parseNumberField,
  parsePriceField,
} from './fieldText';

export interface LotFormValues extends Record<QualityKey, string> {
  product: Product;
  variety: string | null;
  market: string | null;
  quantity: string;
  quantityUnit: EntryUnit;
  askingPrice: string;
  priceUnit: PriceUnit;
  brokerage: BrokerageFormValues;
  cropYear: string;
  qualitySource: QualitySource;
  labTestDate: CalendarDate;
}

/** Returns the values of `lot`, or a blank form for null. */
export function createLotValues(lot: LotDetails | null, now: number): LotFormValues {
  const product = lot?.product ?? 'bale';
  const unit = lot?.unit ?? PRODUCT_CONVENTIONS[product].priceUnits[0];
  return {
    ...mapQualityKeys((key) => formatNumberField(lot?.[key])),
    product,
    variety: lot?.variety ?? null,
    market: lot?.market ?? null,
    quantity: formatNumberField(lot && lot.quantity / QUANTITY_SCALE),
    quantityUnit: unit,
    askingPrice: formatPriceField(lot?.askingPrice ?? null),
    priceUnit: unit,
    brokerage: createBrokerageValues(lot?.sellerCommission ?? null, 'seller'),
    cropYear: lot?.cropYear ?? getCropYear(now),
    qualitySource: lot?.qualitySource ?? 'estimate',
    labTestDate: lot?.labTestDate ?? getIndiaDate(now),
  };
}

/** A lot is stored in the unit of its price, so the price is never rounded. Ten quintals are a ton. */
export function getLotUnit({ priceUnit }: LotFormValues): LotUnit {
  return priceUnit === 'candy' ? 'candy' : 'ton';
}

export function parseLotQuantity(values: LotFormValues): number | null {
  return parseNumberField(values.quantity, (count) =>
    convertToQuantity(count, values.quantityUnit, getLotUnit(values)),
  );
}

function parseAskingPrice(values: LotFormValues): number | null {
  return parseNumberField(values.askingPrice, (rupees) =>
    convertPrice(convertToPaise(rupees), values.priceUnit, getLotUnit(values)),
  );
}

function convertLotValues(values: LotFormValues): Record<keyof LotInput, unknown> {
  const { product, variety, market, cropYear, qualitySource } = values;
  const applicableKeys = listQualityKeys(product);
  return {
    ...mapQualityKeys((key) =>
      applicableKeys.includes(key) ? parseNumberField(values[key]) : null,
    ),
    product,
    variety,
    market,
    unit: getLotUnit(values),
    quantity: parseLotQuantity(values),
    askingPrice: parseAskingPrice(values),
    brokerage: convertBrokerageValues(values.brokerage),
    cropYear,
    qualitySource,
    labTestDate: qualitySource === 'lab' ? values.labTestDate : null,
  };
}

export function createLotFormSchema(
  storedCommission: Commission | null,
  now: number,
): z.ZodType<LotInput, LotFormValues> {
  const schema = lotSchema
    .superRefine((lot, context) => reportIssues(context, findLotIssues(lot, now)))
    // The client is on the form's first step, so it is checked while later steps are still blank.
    .superRefine(
      (lot, context) => reportIssues(context, findBrokerageIssues(lot.brokerage, storedCommission)),
      {
        when: () => true,
      },
    );
  return createFormSchema(convertLotValues, schema);
}

/** The form that changes only the asking price. */
export const priceFormSchema = z.object({
  askingPrice: createFormSchema(parsePriceField, priceSchema),
});
