import { z } from 'zod';

import type { Catalogue } from '../catalogues/catalogue';
import type { ErrorCode, FieldIssue } from '../errors';
import { LIMITS } from '../limits';
import { PAISE_PER_RUPEE } from '../money';
import { type Commission, SIDES } from '../offer';
import { QUANTITY_SCALE } from '../quantity';
import { normalizeCharacters, parseGstin, parseMobile } from '../typedInput';

// Every issue message in these schemas is an `ErrorCode`, which the app translates.

type TextSchema = z.ZodType<string, string>;

/** Forms pass null for a blank field and NaN for text that `parseAmount` rejects. */
export const numberSchema = z.number({
  error: (issue) => (issue.input === null || issue.input === undefined ? 'required' : 'notANumber'),
});

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const revisionSchema = z.int().positive();
export const dateSchema = z.iso.date('invalidDate');

function hasVisibleText(text: string): boolean {
  return normalizeCharacters(text).trim() !== '';
}

const optionalTextSchema = z.string('required').trim().max(LIMITS.maxTextLength, 'textTooLong');
export const textSchema = optionalTextSchema.refine(hasVisibleText, 'required');
export const noteSchema = z.string().trim().max(LIMITS.maxMessageLength, 'messageTooLong');
export const messageSchema = noteSchema.refine(hasVisibleText, 'required');

export const priceSchema = numberSchema
  .positive('priceOutOfRange')
  .max(LIMITS.maxPriceRupees * PAISE_PER_RUPEE, 'priceOutOfRange')
  .int('priceOutOfRange');

export const quantitySchema = numberSchema
  .positive('quantityOutOfRange')
  .max(LIMITS.maxQuantityUnits * QUANTITY_SCALE, 'quantityOutOfRange')
  .int('quantityOutOfRange');

/** Builds a schema that outputs `parse(text)` and reports `code` when that is null. */
export function createParsedSchema(
  parse: (text: string) => string | null,
  code: ErrorCode,
): TextSchema {
  return textSchema.transform(parse).pipe(z.string(code));
}

/** Outputs the catalogue id of a known name, and any other text unchanged. */
export function createCatalogueSchema(catalogue: Catalogue): TextSchema {
  return textSchema.transform((text) => catalogue.findEntry(text)?.id ?? text);
}

export const mobileSchema = createParsedSchema(parseMobile, 'invalidMobile');
export const gstinSchema = createParsedSchema(parseGstin, 'invalidGstin');

export const brokerageSchema = z.strictObject({
  /** Empty keeps the stored name, which a client cannot read back. */
  clientName: optionalTextSchema,
  pct: numberSchema
    .min(0, 'commissionOutOfRange')
    .max(LIMITS.maxCommissionPct, 'commissionOutOfRange'),
  payer: z.enum(SIDES),
});
export type Brokerage = z.output<typeof brokerageSchema>;

/** Returns the part of `brokerage` that both parties see. */
export function extractCommission(brokerage: Brokerage | null): Commission | null {
  return brokerage && { pct: brokerage.pct, payer: brokerage.payer };
}

export function reportIssues(context: z.RefinementCtx, issues: FieldIssue[]): void {
  for (const { field, code } of issues) {
    context.addIssue({ code: 'custom', path: field.split('.'), message: code });
  }
}
