import { z } from 'zod';

import { MARKETS } from '../catalogues/markets';
import { VARIETIES } from '../catalogues/varieties';
import type { FieldIssue } from '../errors';
import { LIMITS } from '../limits';
import { getCropYear } from '../lot';
import { PRODUCTS } from '../product';
import {
  isInRange,
  mapQualityKeys,
  QUALITY_KEYS,
  QUALITY_PARAMETERS,
  QUALITY_SOURCES,
  type QualityKey,
  UNIFORMITY_RATIO_RANGE,
} from '../quality';
import { LOT_UNITS } from '../quantity';
import { POSTER_KEY_PATTERN, SAMPLE_REJECTION_REASONS, VIDEO_KEY_PATTERN } from '../sample';
import { getIndiaDate } from '../time';
import {
  brokerageSchema,
  createCatalogueSchema,
  dateSchema,
  noteSchema,
  numberSchema,
  priceSchema,
  quantitySchema,
} from './fields';

export function createQualitySchema(key: QualityKey): z.ZodType<number | null, number | null> {
  const { accepted, isRequired } = QUALITY_PARAMETERS[key];
  const schema = numberSchema
    .refine(
      (value) => key !== 'uniformityPct' || !isInRange(value, UNIFORMITY_RATIO_RANGE),
      'uniformityIsRatio',
    )
    .refine((value) => isInRange(value, accepted), 'outOfRange');
  return isRequired ? schema : schema.nullable();
}

function isCropYear(text: string): boolean {
  const match = /^20(\d{2})-(\d{2})$/.exec(text);
  return match !== null && Number(match[1]) + 1 === Number(match[2]);
}

export const lotSchema = z.strictObject({
  product: z.enum(PRODUCTS),
  variety: createCatalogueSchema(VARIETIES),
  market: createCatalogueSchema(MARKETS),
  quantity: quantitySchema,
  unit: z.enum(LOT_UNITS),
  askingPrice: priceSchema,
  brokerage: brokerageSchema.nullable(),
  ...mapQualityKeys(createQualitySchema),
  cropYear: z.string().refine(isCropYear, 'invalidDate'),
  qualitySource: z.enum(QUALITY_SOURCES),
  labTestDate: dateSchema.nullable(),
});
export type LotInput = z.output<typeof lotSchema>;

/** The checks that span fields or depend on the date. The form and the server both run them. */
export function findLotIssues(lot: LotInput, now: number): FieldIssue[] {
  const issues: FieldIssue[] = QUALITY_KEYS.filter(
    (key) => lot[key] !== null && !QUALITY_PARAMETERS[key].products.includes(lot.product),
  ).map((field) => ({ field, code: 'notForProduct' }));

  if ((lot.qualitySource === 'lab') !== (lot.labTestDate !== null)) {
    issues.push({ field: 'labTestDate', code: 'invalidDate' });
  }
  if (lot.labTestDate !== null && lot.labTestDate > getIndiaDate(now)) {
    issues.push({ field: 'labTestDate', code: 'dateInFuture' });
  }
  if (lot.cropYear > getCropYear(now)) issues.push({ field: 'cropYear', code: 'dateInFuture' });
  return issues;
}

export const sampleMediaSchema = z.strictObject({
  videoKey: z.string().regex(VIDEO_KEY_PATTERN),
  posterKey: z.string().regex(POSTER_KEY_PATTERN).nullable(),
  videoSeconds: z.int().positive().max(LIMITS.maxVideoSeconds),
});

export const sampleRejectionSchema = z.strictObject({
  decision: z.literal('reject'),
  reason: z.enum(SAMPLE_REJECTION_REASONS, 'required'),
  note: noteSchema,
});

export const sampleVerdictSchema = z.discriminatedUnion('decision', [
  z.strictObject({
    decision: z.literal('verify'),
    isClear: z.literal(true),
    matchesGrade: z.literal(true),
    isAnonymous: z.literal(true),
    showsLotCode: z.boolean(),
  }),
  sampleRejectionSchema,
]);
export type SampleVerdict = z.output<typeof sampleVerdictSchema>;
