import { createTranslator } from '@ruisetu/domain/text/translator';

/** Shared by concurrent requests, so use `getFixedT` and never `changeLanguage`. */
export const translator = createTranslator();
