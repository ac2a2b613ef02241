import { listEntryNames } from '../catalogues/catalogue';
import { MARKETS } from '../catalogues/markets';
import { STATES } from '../catalogues/states';
import { VARIETIES } from '../catalogues/varieties';
import { normalizeCharacters } from '../typedInput';
import { createWordPattern, findSpans, type Span } from './spans';

const MIN_DISTINCTIVE_LENGTH = 3;
const CONJUNCTIONS = ['and', 'अँड', 'एंड', 'आणि', 'और'];
const WORD_SEPARATOR = `[^\\p{L}\\p{N}]{0,5}(?:(?:${CONJUNCTIONS.join('|')})\\s)?`;

/** Words that occur both in names and in ordinary trade talk. Model-labelled. */
const COMMON_WORDS = `
  mrs shri shree sri smt bhai seth the new jai pvt private ltd limited llp company corporation sons
  brothers bros group india indian agro agri cotton kapas bale bales lint fibre fibres fiber fibers
  gin ginning ginner ginners pressing press factory industries industry mill mills spinning spinner
  spinners textile textiles yarn oil trade trader traders trading broker brokers brokerage agency
  agencies commission canvassing enterprise enterprises export exports centre center market
  best good fine fair super premium prime quality standard white gold golden star royal
  श्री जय कॉटन कापूस कपास जिनिंग प्रेसिंग मिल मिल्स ट्रेडर्स ट्रेडिंग इंडस्ट्रीज कंपनी सूतगिरणी उद्योग भाई शेठ सेठ`;

function splitWords(name: string): string[] {
  const withoutTitle = normalizeCharacters(name)
    .toLowerCase()
    .replace(/^\s*m\/s\b/, '');
  const words = withoutTitle.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.filter((word) => !CONJUNCTIONS.includes(word));
}

const TRADE_VOCABULARY = new Set([
  ...splitWords(COMMON_WORDS),
  ...[...VARIETIES.entries, ...MARKETS.entries, ...STATES.entries]
    .flatMap(listEntryNames)
    .flatMap(splitWords),
]);

function isDistinctive(word: string): boolean {
  return (
    word.length >= MIN_DISTINCTIVE_LENGTH && !/^\d+$/.test(word) && !TRADE_VOCABULARY.has(word)
  );
}

/** Finds each of `phrases`, with any spacing or punctuation between its words. */
function findPhrases(text: string, phrases: string[][]): Span[] {
  return phrases
    .filter((words) => words.length > 0 && words.every((word) => text.includes(word)))
    .flatMap((words) => findSpans(text, createWordPattern(words.join(WORD_SEPARATOR))));
}

/** Finds the whole name, its shortened forms ("Example Ginning"), and its distinctive words. */
export function findFirmName(text: string, firmName: string): Span[] {
  const words = splitWords(firmName);
  const prefixes = words
    .map((_, index) => words.slice(0, index + 1))
    .filter((prefix) => prefix.length >= (prefix.some(isDistinctive) ? 2 : 3));
  const withoutLegalForm = words.filter(
    (word) => !/^(?:pvt|private|ltd|limited|llp|co)$/.test(word),
  );
  return findPhrases(text, [words, withoutLegalForm, words.filter(isDistinctive), ...prefixes]);
}

/** Finds the whole name and each distinctive part. A person named Shankar can write "Shankar-6". */
export function findPersonName(text: string, personName: string): Span[] {
  const words = splitWords(personName);
  const parts = words.filter(isDistinctive).map((word) => [word]);
  return findPhrases(text, [words, ...parts]).filter(
    ({ start, end }) => VARIETIES.findEntry(text.slice(start, end + 2)) === null,
  );
}
