import { expect, test } from 'vitest';

import { findQualityBand } from './quality';
import { buildLot } from './testing/fixtures';

test.each([
  ['stapleMm', 20.2, 'short'],
  ['stapleMm', 20.3, 'medium'],
  ['stapleMm', 27.2, 'mediumLong'],
  ['stapleMm', 27.3, 'long'],
  ['stapleMm', 32.5, 'extraLong'],
  ['micronaire', 3.4, 'discount'],
  ['micronaire', 3.6, 'base'],
  ['micronaire', 3.7, 'premium'],
  ['micronaire', 4.2, 'premium'],
  ['micronaire', 4.9, 'base'],
  ['micronaire', 5, 'discount'],
  ['strengthGtex', 23.4, 'weak'],
  ['strengthGtex', 28.6, 'strong'],
  ['strengthGtex', 31, 'veryStrong'],
  ['uniformityPct', 76, 'veryLow'],
  ['uniformityPct', 82, 'average'],
  ['uniformityPct', 86, 'veryHigh'],
  ['moisturePct', 8, 'fullPrice'],
  ['moisturePct', 8.1, 'deduction'],
  ['moisturePct', 12.1, 'overNorm'],
  ['trashPct', 3, null],
])('%s of %d is in the band %s', (key, value, expected) => {
  expect(findQualityBand(key, buildLot({ [key]: value }))).toBe(expected);
});

test.each([{ variety: 'dch-32' }, { variety: 'bengal-deshi' }, { stapleMm: 34 }])(
  'micronaire has no band for %j',
  (overrides) => {
    expect(findQualityBand('micronaire', buildLot(overrides))).toBeNull();
  },
);

test('moisture has no band for bales', () => {
  expect(findQualityBand('moisturePct', buildLot({ product: 'bale' }))).toBeNull();
});
