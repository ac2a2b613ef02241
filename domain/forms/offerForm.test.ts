import { expect, test } from 'vitest';

import { buildLot, NOW } from '../testing/fixtures';
import { listIssues } from '../testing/listIssues';
import { createDefaultTerms, createOfferFormSchema, createOfferValues } from './offerForm';

const lot = buildLot({ product: 'bale', unit: 'candy', quantity: 47_800 });
const schema = createOfferFormSchema(lot, null, NOW);
const terms = createDefaultTerms(lot, NOW);
const values = createOfferValues(terms, lot, 'buyer');

test('an unedited form gives back the standing terms', () => {
  const { commissions, ...expected } = terms;
  expect(schema.parse(values)).toMatchObject(expected);
});

test('a counter after a part sale opens with what is left', () => {
  expect(createOfferValues(terms, { ...lot, remaining: 10_500 }, 'seller').quantity).toBe('10.5');
});

test('a destination is dropped for ex-gin', () => {
  expect(schema.parse({ ...values, destination: 'coimbatore' }).destination).toBeNull();
});

test.each([
  [{ quantity: '47.801' }, 'quantity: quantityExceedsRemaining'],
  [{ price: '0' }, 'price: priceOutOfRange'],
  [{ deliveryTerms: 'delivered' }, 'destination: required'],
  [{ deliveryFrom: '2027-01-07' }, 'deliveryFrom: deliveryInPast'],
  [{ deliveryFrom: '2027-01-20' }, 'deliveryTo: deliveryEndsBeforeStart'],
  [{ deliveryTo: '2028-01-09' }, 'deliveryTo: deliveryTooLate'],
  [{ deliveryTo: '2027-02-30' }, 'deliveryTo: invalidDate'],
  [{ packaging: 'loose' }, 'packaging: balesOnly'],
  [{ baleKg: '' }, 'baleKg: required'],
  [{ baleKg: '251' }, 'baleKg: baleKgOutOfRange'],
  [{ paymentDays: '181' }, 'paymentDays: paymentDaysOutOfRange'],
  [{ paymentDays: '7.5' }, 'paymentDays: paymentDaysOutOfRange'],
  [{ note: 'x'.repeat(1001) }, 'note: messageTooLong'],
])('case %# is refused', (typed, expected) => {
  expect(listIssues(schema, { ...values, ...typed })).toEqual([expected]);
});

test('today is the date in India, not in UTC', () => {
  const afterMidnightInIndia = Date.parse('2027-01-08T18:31:00Z');
  const lateSchema = createOfferFormSchema(lot, null, afterMidnightInIndia);
  expect(listIssues(lateSchema, { ...values, deliveryFrom: '2027-01-08' })).toEqual([
    'deliveryFrom: deliveryInPast',
  ]);
});
