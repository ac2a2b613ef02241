import type { MatchCriteria } from '../matching';
import { type CriteriaInput, criteriaSchema } from '../schemas/criteria';
import { createFormSchema } from './createFormSchema';
import {
  formatNumberField,
  formatPriceField,
  parseNumberField,
  parsePriceField,
} from './fieldText';

export interface CriteriaFormValues extends Pick<
  MatchCriteria,
  'product' | 'variety' | 'market' | 'priceUnit'
> {
  minPrice: string;
  maxPrice: string;
  maxMoisture: string;
}

export function createCriteriaValues(criteria: CriteriaInput): CriteriaFormValues {
  const { product, variety, market, priceUnit } = criteria;
  return {
    product,
    variety,
    market,
    priceUnit,
    minPrice: formatPriceField(criteria.minPrice),
    maxPrice: formatPriceField(criteria.maxPrice),
    maxMoisture: formatNumberField(criteria.maxMoisture),
  };
}

export const criteriaFormSchema = createFormSchema(
  (values: CriteriaFormValues) => ({
    ...values,
    minPrice: parsePriceField(values.minPrice),
    maxPrice: parsePriceField(values.maxPrice),
    maxMoisture: parseNumberField(values.maxMoisture),
  }),
  criteriaSchema,
);
