import type { LotFormValues } from '@ruisetu/domain/forms/lotForm';

export const STEPS = ['lot', 'quality', 'sample'] as const;
export const SAMPLE_STEP_INDEX = STEPS.indexOf('sample');

export const LOT_STEP_FIELDS: (keyof LotFormValues)[] = [
  'variety',
  'market',
  'quantity',
  'askingPrice',
  'brokerage',
];
