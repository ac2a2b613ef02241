import type { Language } from '../language';
import { normalizeCharacters } from '../typedInput';

export interface CatalogueEntry extends Record<Language, string> {
  id: string;
  aliases?: string[];
}

export interface Catalogue<Entry extends CatalogueEntry = CatalogueEntry> {
  entries: Entry[];
  /** Matches `text` against ids, names in every language, and aliases. */
  findEntry(text: string): Entry | null;
  /** Returns the entries with a name or alias that contains `text`, an exact match first. */
  searchEntries(text: string): Entry[];
  /** The comparison key of `text`: its entry's id, or the normalised free text. */
  getKey(text: string): string;
}

/** Ignores case, spacing, punctuation, the digits' script and the Devanagari nukta. */
function normalizeName(text: string): string {
  return normalizeCharacters(text)
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~।]|\u093c/g, '');
}

export function listEntryNames(entry: CatalogueEntry): string[] {
  return [entry.id, entry.en, entry.mr, entry.hi, ...(entry.aliases ?? [])];
}

/** `qualifierPattern` matches words that may accompany a name without changing its meaning. */
export function createCatalogue<Entry extends CatalogueEntry>(
  entries: Entry[],
  qualifierPattern: RegExp,
): Catalogue<Entry> {
  const entriesByName = new Map(
    entries.flatMap((entry) => listEntryNames(entry).map((name) => [normalizeName(name), entry])),
  );

  function findEntry(text: string): Entry | null {
    return (
      entriesByName.get(normalizeName(text)) ??
      entriesByName.get(normalizeName(normalizeCharacters(text).replace(qualifierPattern, ''))) ??
      null
    );
  }

  function searchEntries(text: string): Entry[] {
    const query = normalizeName(text);
    const exactMatch = findEntry(text);
    const partialMatches = [...entriesByName]
      .filter(([name]) => name.includes(query))
      .map(([, entry]) => entry);
    return [...new Set(exactMatch ? [exactMatch, ...partialMatches] : partialMatches)];
  }

  function getKey(text: string): string {
    return findEntry(text)?.id ?? normalizeName(text);
  }

  return { entries, findEntry, searchEntries, getKey };
}
