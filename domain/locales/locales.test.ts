import { describe, expect, test } from 'vitest';

import { locales } from '..';
import { createTranslator } from '../text/translator';

function listStrings(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) =>
    listStrings(child, path ? `${path}.${key}` : key),
  );
}

function mapPlaceholders(locale) {
  return Object.fromEntries(
    listStrings(locale).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

describe.each(['mr', 'hi'])('%s', (language) => {
  test('has the keys and placeholders of English', () => {
    expect(mapPlaceholders(locales[language])).toEqual(mapPlaceholders(locales.en));
  });

  test('has no English word left in it', () => {
    const untranslated = listStrings(locales[language]).filter(([, text]) =>
      /[a-z]{3}/.test(text.replace(/{{\w+}}|RuiSetu|WhatsApp/g, '')),
    );
    expect(untranslated).toEqual([]);
  });
});

test('a missing string falls back to English', () => {
  const translator = createTranslator();
  translator.removeResourceBundle('mr', 'translation');
  expect(translator.getFixedT('mr')('board.empty')).toBe('No open lots match');
});
