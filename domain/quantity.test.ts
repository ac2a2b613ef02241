import { expect, test } from 'vitest';

import { convertToQuantity, resolveOfferQuantity } from './quantity';

test.each([
  [100, 'bale', 'candy', 47_807],
  [100, 'bale', 'ton', 17_000],
  [200, 'quintal', 'ton', 20_000],
  [10, 'candy', 'ton', 3556],
  [47.8, 'candy', 'candy', 47_800],
])('%d %s in %s is %d thousandths', (count, entryUnit, lotUnit, expected) => {
  expect(convertToQuantity(count, entryUnit, lotUnit)).toBe(expected);
});

test('a bale count within half a bale of the remainder takes all of it', () => {
  expect(resolveOfferQuantity(100, 'bale', { unit: 'candy', remaining: 47_800 })).toBe(47_800);
});

test('a bale count further from the remainder is converted by weight', () => {
  expect(resolveOfferQuantity(101, 'bale', { unit: 'candy', remaining: 47_800 })).toBe(48_285);
});

test('a bale count uses the offered bale weight', () => {
  expect(resolveOfferQuantity(10, 'bale', { unit: 'ton', remaining: 20_000 }, 160)).toBe(1600);
});
