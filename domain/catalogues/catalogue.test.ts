import { expect, test } from 'vitest';

import { findMarket, findVariety } from '..';
import { listEntryNames } from './catalogue';
import { MARKETS } from './markets';
import { STATES } from './states';
import { VARIETIES } from './varieties';

test.each([
  ['Shankar-6', 'shankar-6'],
  ['shankar 6', 'shankar-6'],
  ['Sankar-6', 'shankar-6'],
  ['S-6', 'shankar-6'],
  ['शंकर-६', 'shankar-6'],
  ['Shanker 6 (B) 30mm FIne', 'shankar-6'],
  ['H-4', 'h-4'],
  ['H4', 'h-4'],
  ['एच-४', 'h-4'],
  ['MCU-5', 'mcu-5'],
  ['mcu5', 'mcu-5'],
  ['H-4(A) 27mm FIne', 'h-4'],
  ['Shanker 4', 'h-4'],
  ['Shankar', null],
  ['', null],
])('findVariety(%j) is %j', (text, expected) => {
  expect(findVariety(text)).toBe(expected);
});

test.each([
  ['Yavatmal', 'yavatmal'],
  ['YAVATMAL  ', 'yavatmal'],
  ['Yeotmal', 'yavatmal'],
  ['यवतमाळ', 'yavatmal'],
  ['यवतमाल', 'yavatmal'],
  ['Chhatrapati Sambhajinagar', 'chhatrapati-sambhajinagar'],
  ['Aurangabad', 'chhatrapati-sambhajinagar'],
  ['Saoner', 'saoner'],
  ['Savner', 'saoner'],
  ['Rajkot APMC', 'rajkot'],
  ['Akot', 'akot'],
  ['Ako', null],
])('findMarket(%j) is %j', (text, expected) => {
  expect(findMarket(text)).toBe(expected);
});

test.each(Object.entries({ VARIETIES, MARKETS, STATES }))(
  'no two entries of %s share a name',
  (_name, catalogue) => {
    const ambiguousNames = catalogue.entries.flatMap((entry) =>
      listEntryNames(entry).filter((name) => catalogue.findEntry(name) !== entry),
    );
    expect(ambiguousNames).toEqual([]);
  },
);

test('a search finds part of a name in another language', () => {
  expect(MARKETS.searchEntries('अको').map(({ id }) => id)).toEqual(['akola', 'akot']);
});

test('two spellings of a name outside the catalogue have one key', () => {
  expect(VARIETIES.getKey('Ajeet 155')).toBe(VARIETIES.getKey('ajeet-१५५'));
});
