import { z } from 'zod';

import { STATES } from '../catalogues/states';
import { LANGUAGES } from '../language';
import { LIMITS } from '../limits';
import { FIRM_TYPES } from '../profile';
import { normalizeCharacters } from '../typedInput';
import { createParsedSchema, gstinSchema, mobileSchema, textSchema } from './fields';

function parseSignInCode(text: string): string | null {
  const code = normalizeCharacters(text).replace(/[\s-]/g, '');
  return /^\d+$/.test(code) && code.length === LIMITS.codeLength ? code : null;
}

function parseTradingId(text: string): string | null {
  const match = /^(?:TR)?(\d{5,})$/i.exec(normalizeCharacters(text).replace(/[\s-]/g, ''));
  return match ? `TR-${match[1]}` : null;
}

export const codeRequestSchema = z.strictObject({
  phone: mobileSchema,
  language: z.enum(LANGUAGES),
});

export const codeVerificationSchema = z.strictObject({
  phone: mobileSchema,
  code: createParsedSchema(parseSignInCode, 'invalidCode'),
});

export const firmSchema = z.strictObject({
  firmName: textSchema,
  firmType: z.enum(FIRM_TYPES, 'required'),
  gst: gstinSchema,
  state: createParsedSchema((text) => STATES.findEntry(text)?.id ?? null, 'required'),
  district: textSchema,
  contactPerson: textSchema,
  whatsapp: mobileSchema,
  whatsappOptIn: z.boolean(),
});
export type FirmInput = z.output<typeof firmSchema>;

export const userSearchSchema = z.strictObject({
  tradingId: createParsedSchema(parseTradingId, 'invalidTradingId'),
});

export const userRejectionSchema = z.strictObject({
  decision: z.literal('reject'),
  reason: textSchema,
});

export const userVerdictSchema = z.discriminatedUnion('decision', [
  z.strictObject({ decision: z.literal('approve') }),
  userRejectionSchema,
]);
export type UserVerdict = z.output<typeof userVerdictSchema>;
