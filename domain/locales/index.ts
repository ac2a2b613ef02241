import type { Catalogue } from '../catalogues/catalogue';
import { MARKETS } from '../catalogues/markets';
import { STATES } from '../catalogues/states';
import { VARIETIES } from '../catalogues/varieties';
import type { Language } from '../language';
import { en, type Translations } from './en';
import { hi } from './hi';
import { mr } from './mr';

type Locale = Translations & { names: Record<string, string> };

const CATALOGUES: Catalogue[] = [VARIETIES, MARKETS, STATES];

/** Adds the name of every catalogue entry under `names.<id>`. */
function createLocale(translations: Translations, language: Language): Locale {
  const entries = CATALOGUES.flatMap((catalogue) => catalogue.entries);
  const names = Object.fromEntries(entries.map((entry) => [entry.id, entry[language]]));
  return { ...translations, names };
}

export const locales: Record<Language, Locale> = {
  en: createLocale(en, 'en'),
  mr: createLocale(mr, 'mr'),
  hi: createLocale(hi, 'hi'),
};
