import { type DigitGroup, findDigitGroups } from './digitGroups';
import type { Span } from './spans';
import { areTradeFigures } from './tradeFigures';

const NATIONAL_NUMBER_LENGTH = 10;
const MAX_PHONE_LENGTH = 15;
const MOBILE_DIGITS = /^(?:0{0,2}91|0)?([6-9]\d{9})$/;
const LANDLINE_DIGITS = /^(?:91|0)[1-9]\d{9}$/;
const SEPARATOR = /^[^\p{L}\p{N}₹%]{0,6}$/u;
const DATE_PATTERN =
  /(?<!\d[./-]?)(?:(?:0?[1-9]|[12]\d|3[01])([./-])(?:0?[1-9]|1[0-2])\1(?:20)?[23]\d|20[23]\d-[01]\d-[0-3]\d)(?![./-]?\d)/g;

/** Consecutive digit groups. */
interface Sequence extends Span {
  groups: DigitGroup[];
  digits: string;
  /** Whether only punctuation and spaces separate the groups. */
  isContiguous: boolean;
}

/** Lists every sequence of groups that is long enough to be a phone number. */
function listSequences(text: string): Sequence[] {
  const groups = findDigitGroups(text);
  const sequences: Sequence[] = [];
  for (const [index, first] of groups.entries()) {
    let sequence: Sequence = { ...first, groups: [first], isContiguous: true };
    sequences.push(sequence);
    for (const next of groups.slice(index + 1, index + MAX_PHONE_LENGTH)) {
      const gap = text.slice(sequence.end, next.start).replace(/\s+/g, ' ');
      sequence = {
        start: sequence.start,
        end: next.end,
        groups: [...sequence.groups, next],
        digits: sequence.digits + next.digits,
        isContiguous: sequence.isContiguous && SEPARATOR.test(gap),
      };
      if (sequence.digits.length > MAX_PHONE_LENGTH) break;
      sequences.push(sequence);
    }
  }
  return sequences.filter(({ digits }) => digits.length >= NATIONAL_NUMBER_LENGTH);
}

function isForeignNumber(text: string, { start, digits }: Sequence): boolean {
  const hasPlusPrefix = /(?:^|\D)\+$/.test(text.slice(Math.max(0, start - 2), start));
  return hasPlusPrefix && !digits.startsWith('91');
}

function isPhoneNumber(text: string, sequence: Sequence): boolean {
  const { groups, digits, isContiguous } = sequence;
  if (groups.length === 1) return true;
  const hasPhoneDigits =
    MOBILE_DIGITS.test(digits) || LANDLINE_DIGITS.test(digits) || isForeignNumber(text, sequence);
  return isContiguous && hasPhoneDigits && !areTradeFigures(groups);
}

/** Extends `span` over a leading `+`, and over a `(` that closes inside it. */
function includePrefix(text: string, span: Span): Span {
  let { start } = span;
  if (text[start - 1] === '+') start -= 1;
  if (text[start - 1] === '(' && text.slice(start, span.end).includes(')')) start -= 1;
  return { start, end: span.end };
}

/**
 * Finds phone numbers in normalised text. One of `ownNumbers` is found even when its groups
 * look like trade figures or have words between them.
 */
export function findPhoneNumbers(text: string, ownNumbers: string[]): Span[] {
  const ownDigits = ownNumbers.map((phone) =>
    phone.replace(/\D/g, '').slice(-NATIONAL_NUMBER_LENGTH),
  );
  const ownSpans = listSequences(text)
    .filter(({ digits }) => ownDigits.some((own) => own === MOBILE_DIGITS.exec(digits)?.[1]))
    .flatMap((sequence): Span[] => (sequence.isContiguous ? [sequence] : sequence.groups));

  const textWithoutDates = text.replace(DATE_PATTERN, (date) => 'x'.repeat(date.length));
  const otherSpans = listSequences(textWithoutDates).filter((sequence) =>
    isPhoneNumber(text, sequence),
  );

  return [...ownSpans, ...otherSpans].map((span) => includePrefix(text, span));
}
