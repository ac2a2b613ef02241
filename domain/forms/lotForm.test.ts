import { expect, test } from 'vitest';

import { buildLot, buildLotInput, NOW } from '../testing/fixtures';
import { listIssues } from '../testing/listIssues';
import { createLotFormSchema, createLotValues } from './lotForm';

const schema = createLotFormSchema(null, NOW);
const values = createLotValues(buildLot(), NOW);
const brokerage = { isEnabled: true, clientName: 'Client Gin', pct: '0.5', payer: 'seller' };

test('an unedited form gives back the lot', () => {
  expect(schema.parse(values)).toEqual(buildLotInput());
});

test.each([
  [
    { quantity: '२००', quantityUnit: 'quintal' },
    { quantity: 20_000, unit: 'ton' },
  ],
  [
    { askingPrice: 'Rs. 7,450/-', priceUnit: 'quintal' },
    { askingPrice: 7_450_000, unit: 'ton' },
  ],
  [
    { product: 'bale', quantity: '100', quantityUnit: 'bale', priceUnit: 'candy' },
    { quantity: 47_807, unit: 'candy' },
  ],
  [{ product: 'kapas', strengthGtex: '29' }, { strengthGtex: null }],
  [
    { moisturePct: '0', trashPct: '20 %' },
    { moisturePct: 0, trashPct: 20 },
  ],
  [{ variety: 'S-6' }, { variety: 'shankar-6' }],
])('%j is stored as %j', (typed, expected) => {
  expect(schema.parse({ ...values, ...typed })).toMatchObject(expected);
});

test.each([
  [{ moisturePct: '35' }, 'moisturePct: outOfRange'],
  [{ moisturePct: '8,5' }, 'moisturePct: notANumber'],
  [{ moisturePct: ' ' }, 'moisturePct: required'],
  [{ trashPct: '20.1' }, 'trashPct: outOfRange'],
  [{ product: 'bale', uniformityPct: '45' }, 'uniformityPct: uniformityIsRatio'],
  [{ quantity: '0' }, 'quantity: quantityOutOfRange'],
  [{ quantity: '10,001' }, 'quantity: quantityOutOfRange'],
  [{ askingPrice: '1,00,00,001' }, 'askingPrice: priceOutOfRange'],
  [{ variety: null }, 'variety: required'],
  [{ market: 'x'.repeat(121) }, 'market: textTooLong'],
  [{ qualitySource: 'lab', labTestDate: '2027-01-09' }, 'labTestDate: dateInFuture'],
  [{ brokerage: { ...brokerage, pct: '11' } }, 'brokerage.pct: commissionOutOfRange'],
])('%j is refused with %s', (typed, expected) => {
  expect(listIssues(schema, { ...values, ...typed })[0]).toBe(expected);
});

test('a missing client is reported while the quality step is still blank', () => {
  const typed = { ...values, moisturePct: '', brokerage: { ...brokerage, clientName: '' } };
  expect(listIssues(schema, typed)).toContain('brokerage.clientName: clientRequired');
});
