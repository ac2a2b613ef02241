/** Code point of the digit zero in the Arabic, Urdu and Indic scripts. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
];
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f|\u20e3/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

const CURRENCY_PREFIX = /^(?:₹|rs\.?|inr|रु\.?|रू\.?)\s*/i;
const AMOUNT_SUFFIX = /\s*(?:\/[-=]|%|₹|rs\.?|rupees|रुपये|रुपए|रु\.?)$/i;
const UNGROUPED_INTEGER = /^\d*$/;
const INDIAN_GROUPED_INTEGER = /^[1-9]\d?(?:[, ]\d{2})*[, ]\d{3}$/;
const WESTERN_GROUPED_INTEGER = /^[1-9]\d{0,2}(?:[, ]\d{3})+$/;

const MOBILE_PATTERN = /^(?:\+91|0091|091|91)?0?([6-9]\d{9})$/;
const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;

function convertDigitToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Applies NFKC, converts digits and dashes to ASCII, and removes invisible characters. */
export function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(/[\u0660-\u0d6f]/g, convertDigitToAscii);
}

/** Returns null for text that is not a number or is ambiguous, such as `8,5`. */
export function parseAmount(text: string): number | null {
  const figure = normalizeCharacters(text)
    .trim()
    .replace(CURRENCY_PREFIX, '')
    .replace(AMOUNT_SUFFIX, '');
  const match = /^([\d, ]*)(?:\.(\d*))?$/.exec(figure);
  if (!match || !/\d/.test(figure)) return null;

  const [, integerPart = '', fractionPart = ''] = match;
  const isWellGrouped = [UNGROUPED_INTEGER, INDIAN_GROUPED_INTEGER, WESTERN_GROUPED_INTEGER].some(
    (pattern) => pattern.test(integerPart),
  );
  const amount = Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0`);
  return isWellGrouped && Number.isFinite(amount) ? amount : null;
}

/** Returns an Indian mobile number in E.164 format. */
export function parseMobile(text: string): string | null {
  const match = MOBILE_PATTERN.exec(normalizeCharacters(text).replace(/[\s().-]/g, ''));
  return match ? `+91${match[1]}` : null;
}

export function formatMobile(e164Number: string): string {
  return e164Number.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3');
}

export function formatNationalMobile(e164Number: string): string {
  return e164Number.replace(/^\+91/, '');
}

export function parseGstin(text: string): string | null {
  const gstin = normalizeCharacters(text).replace(/[\s-]/g, '').toUpperCase();
  return GSTIN_PATTERN.test(gstin) ? gstin : null;
}

/** Verifies the Luhn mod 36 check character of a parsed GSTIN. */
export function hasValidGstinChecksum(gstin: string): boolean {
  const sum = [...gstin].reduce((total, character, index) => {
    const product = parseInt(character, 36) * (index % 2 === 0 ? 1 : 2);
    return total + Math.floor(product / 36) + (product % 36);
  }, 0);
  return sum % 36 === 0;
}
