import { findMarket } from '../catalogues/markets';
import { findSpans, getMatchSpan, type Span } from './spans';

// All patterns run on lower-case text. Repetition is bounded to keep matching linear.
const USER = String.raw`[a-z0-9][\w.+%-]{0,63}`;
const LABEL = String.raw`[a-z0-9][a-z0-9-]{0,62}`;
// "firm.in 7 days" is a sentence with a missing space, so `in` before a short number is no domain.
const TOP_LEVEL_DOMAIN = String.raw`(?:com|net|org|biz|info|co|in(?! \d{1,3}\b)|me|io|ly|gl|app|xyz|online|site|shop|store|link)\b`;
const AT = String.raw`(?:\s{0,3}(?:@|[([{]\s?(?:at|@)\s?[)\]}])\s{0,3}|\s(?:at(?: the rate(?: of)?)?|एट|ऍट)\s)`;
const DOT = String.raw`(?:\.|\s\.\s?|\s{0,3}[([{]\s?(?:dot|\.)\s?[)\]}]\s{0,3}|\s(?:dot|डॉट)\s)`;
const URL_TAIL = String.raw`\S*[^\s.,;:!?)।]`;

const ADDRESS_PATTERNS = [
  // gin@example.com
  String.raw`${USER}@(?![\d,]+\.(?!com\b))(?:${LABEL}\.){1,4}[a-z]{2,}`,
  // gin at gmail
  String.raw`${USER}${AT}(?:gmail|yahoo|rediffmail|hotmail|outlook)\b(?:[.,]?\s?com\b)?`,
  // example.com/gin, gin (at) example (dot) com
  String.raw`(?:${USER}${AT})?\b(?=[\d-]*[a-z])(?:${LABEL}${DOT}){1,4}${TOP_LEVEL_DOMAIN}(?:/${URL_TAIL})?`,
  // https://example.com/gin
  String.raw`\b(?:[a-z]{2,10}://|www\.)${URL_TAIL}`,
  // A GSTIN, with or without separators
  String.raw`(?:\d[\s.-]?){2}(?:[a-z][\s.-]?){5}(?:\d[\s.-]?){4}[a-z][\s.-]?[a-z\d][\s.-]?z[\s.-]?[a-z\d]`,
  // A PAN, which is the identifying part of a GSTIN
  String.raw`\b[a-z]{3}[abcfghjlpt][a-z]\d{4}[a-z]\b`,
].map((source) => new RegExp(source, 'g'));

const UPI_PATTERN = new RegExp(String.raw`${USER}@([a-z]{2,})[a-z0-9]*`, 'g');
const TRADE_WORDS_AFTER_AT = ['rs', 'inr', 'ex', 'gin', 'mill', 'rate', 'spot', 'site', 'factory'];

/** Traders also write "bales@Rs55500" and "delivery@Akot". */
function isTradeTerm(handle: string): boolean {
  return TRADE_WORDS_AFTER_AT.includes(handle) || findMarket(handle) !== null;
}

/** Finds e-mail addresses, UPI ids, links, and GST and PAN numbers in normalised text. */
export function findAddresses(text: string): Span[] {
  const upiSpans = [...text.matchAll(UPI_PATTERN)]
    .filter(([, handle = '']) => !isTradeTerm(handle))
    .map(getMatchSpan);
  return [...upiSpans, ...ADDRESS_PATTERNS.flatMap((pattern) => findSpans(text, pattern))];
}
