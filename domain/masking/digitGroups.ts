import { createWordPattern, getMatchSpan, type Span } from './spans';

export interface DigitGroup extends Span {
  /** The group as written, such as `61,500`, `47.8` or `nine`. */
  text: string;
  digits: string;
}

/** English, Hindi and Marathi words for each digit, in Latin and Devanagari. Model-labelled. */
const DIGIT_WORDS = [
  'zero oh shunya shoonya sunya शून्य शुन्य जीरो ज़ीरो झिरो',
  'one ek एक वन',
  'two do don दो दोन टू',
  'three teen tin तीन थ्री',
  'four char chaar चार फोर',
  'five panch paanch pach paach पांच पाँच पाच फाइव',
  'six chhe che chhah chah saha छह छः छे छ सहा सिक्स',
  'seven saat sat सात सेवन',
  'eight aath ath aat आठ एट',
  'nine nau nao nav नौ नऊ नाइन',
].map((words) => words.normalize('NFKC').split(' '));

const REPEAT_COUNTS: Record<string, number> = { double: 2, डबल: 2, triple: 3, ट्रिपल: 3 };
const REPEAT_PREFIX = `(?:(${Object.keys(REPEAT_COUNTS).join('|')})[ -]?)?`;

const WORD_PATTERN = createWordPattern(`${REPEAT_PREFIX}(${DIGIT_WORDS.flat().join('|')})`);

// An amount with grouping commas or one decimal point is a single group. `900.001.2345` is three.
const AMOUNT = String.raw`(?<!\d[.,])(?:\d{1,2}(?:,\d{2})*,\d{3}(?:\.\d{1,2})?|\d{1,6}\.\d{1,3})(?![.,]?\d)`;
// The letter o between digits stands for zero.
const DIGIT_RUN = String.raw`\d(?:[\do]*\d)?`;
const NUMERAL_PATTERN = new RegExp(`${REPEAT_PREFIX}(${AMOUNT}|${DIGIT_RUN})`, 'g');

function readDigits(text: string): string {
  const digit = DIGIT_WORDS.findIndex((words) => words.includes(text));
  return digit === -1 ? text.replaceAll('o', '0').replace(/\D/g, '') : String(digit);
}

/** Finds the numerals and spelled digits of normalised text, in order. */
export function findDigitGroups(text: string): DigitGroup[] {
  return [...text.matchAll(NUMERAL_PATTERN), ...text.matchAll(WORD_PATTERN)]
    .map((match) => {
      const [matchedText, repeatWord = '', figure = ''] = match;
      const digits = readDigits(figure);
      const firstDigits = digits.charAt(0).repeat(REPEAT_COUNTS[repeatWord] ?? 1);
      return { ...getMatchSpan(match), text: matchedText, digits: firstDigits + digits.slice(1) };
    })
    .sort((left, right) => left.start - right.start);
}
