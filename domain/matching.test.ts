import { expect, test } from 'vitest';

import { allocateMatchId, doesLotFit, getMatchScope, listLotScopes, NO_FILTERS } from './matching';
import { buildLot } from './testing/fixtures';

const lot = buildLot();

test.each([
  [{}, true],
  [{ product: 'kapas' }, true],
  [{ product: 'bale' }, false],
  [{ variety: 'S-6' }, true],
  [{ variety: 'H-4' }, false],
  [{ market: 'राजकोट' }, true],
  [{ market: 'Akot' }, false],
  [{ maxMoisture: 8 }, true],
  [{ maxMoisture: 7.9 }, false],
  [{ maxMoisture: 0 }, false],
  [{ maxPrice: 745_000, priceUnit: 'quintal' }, true],
  [{ maxPrice: 744_900, priceUnit: 'quintal' }, false],
  [{ minPrice: 2_649_000, priceUnit: 'candy' }, true],
  [{ minPrice: 2_650_000, priceUnit: 'candy' }, false],
  [{ isVerifiedOnly: true }, false],
  [{ variety: 'S-6', maxMoisture: 7 }, false],
])('criteria %j fit the lot: %s', (criteria, expected) => {
  expect(doesLotFit(lot, { ...NO_FILTERS, ...criteria })).toBe(expected);
});

test.each([{}, { variety: 'S-6' }, { market: 'Rajkot' }, { variety: 'S6', market: 'rajkot' }])(
  'the scope of %j is among the scopes of the lot',
  (criteria) => {
    expect(listLotScopes(lot)).toContain(getMatchScope({ ...NO_FILTERS, ...criteria }));
  },
);

test('a new match takes the first unused index', () => {
  expect(allocateMatchId('user', [{ id: 'user_0' }, { id: 'user_2' }])).toBe('user_1');
});

test('the 51st match is refused', () => {
  const matches = Array.from({ length: 50 }, (_, index) => ({ id: `user_${index}` }));
  expect(() => allocateMatchId('user', matches)).toThrow('tooManyMatches');
});
