import { createInstance, type i18n } from 'i18next';

import { LIMITS } from '../limits';
import { locales } from '../locales';
import { formatNumber } from '../money';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof locales.en };
  }
}

/** Creates an initialised i18next instance. The app and the server share its translations. */
export function createTranslator(): i18n {
  const translator = createInstance();
  const formattedLimits = Object.entries(LIMITS).map(
    ([name, limit]) => [name, formatNumber(limit)] as const,
  );
  void translator.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: locales.en },
      mr: { translation: locales.mr },
      hi: { translation: locales.hi },
    },
    // The output is never rendered as HTML.
    interpolation: { escapeValue: false, defaultVariables: Object.fromEntries(formattedLimits) },
  });
  return translator;
}
