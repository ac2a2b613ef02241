import { expect, test } from 'vitest';

import { formatRupees } from '.';
import { calculatePricePerKg, calculateValue, convertPrice } from './money';

test.each([
  [745000, '₹7,450'],
  [745050, '₹7,450.50'],
  [265326200, '₹26,53,262'],
  [12345678900, '₹12,34,56,789'],
])('formatRupees(%d) is %s', (paise, expected) => {
  expect(formatRupees(paise)).toBe(expected);
});

test('a value is exact when price times quantity exceeds 2^53', () => {
  expect(calculateValue(999_999_999, 9_999_501)).toBe(9_999_500_990_000);
});

test('a price per candy converts to a price per quintal by weight', () => {
  expect(convertPrice(5_550_000, 'candy', 'quintal')).toBe(1_560_742);
});

test('equal prices in different units have the same price per kg', () => {
  expect(calculatePricePerKg(3_556_000, 'candy')).toBe(calculatePricePerKg(1_000_000, 'quintal'));
});
