import { describe, expect, test } from 'vitest';

import { applyAcceptance } from '../moves';
import { buildLot, buildNegotiation, NOW } from '../testing/fixtures';
import { formatDateRange, formatTime } from './dates';
import { formatDealNote } from './dealNote';
import { formatLotTitle } from './lots';
import { formatNotification } from './notifications';
import { formatPriceWarning } from './prices';
import { listTermRows } from './terms';
import { createTranslator } from './translator';

const translator = createTranslator();
const t = translator.getFixedT('en');
const lot = buildLot();
const { terms } = buildNegotiation(lot).offer;

describe('listTermRows', () => {
  function listChangedLabels(changes, previousTerms = terms) {
    const rows = listTermRows(t, lot, { ...terms, ...changes }, previousTerms);
    return rows.filter((row) => row.previousValue !== undefined).map((row) => row.label);
  }

  test.each([
    [{}, []],
    [{ quantity: 19_999 }, ['Quantity']],
    [{ deliveryTerms: 'delivered', destination: 'rajkot' }, ['Delivery', 'Freight']],
    [{ deliveryFrom: '2027-01-10' }, ['Window']],
    [{ deliveryTo: '2027-02-15' }, ['Window']],
    [{ packaging: 'bales', baleKg: 170 }, ['Packaging']],
    [{ paymentDays: 0 }, ['Payment']],
    [{ commissions: { buyer: { pct: 0.5, payer: 'seller' }, seller: null } }, ['Buyer’s broker']],
  ])('marks %j as a change of %j', (changes, expected) => {
    expect(listChangedLabels(changes)).toEqual(expected);
  });

  test('marks a commission that was dropped', () => {
    const commissions = { buyer: null, seller: { pct: 1, payer: 'buyer' } };
    expect(listChangedLabels({}, { ...terms, commissions })).toEqual(['Seller’s broker']);
  });
});

test('a deal note has the lot, the terms and the value', () => {
  const { negotiation } = applyAcceptance(buildNegotiation(lot), lot, 'D-3M8P2', NOW);
  expect(formatDealNote(t, negotiation, negotiation.deal).split('\n')).toEqual([
    'RuiSetu · Deal D-3M8P2',
    'Price: ₹74,500 /ton',
    'Lot: L-7K4Q · Shankar-6 kapas · 2024-25',
    'Quality: Staple 29 mm · Mic 4.1 · Moisture 8% · Trash 3%',
    'Quantity: 20 tons ≈ 200 quintals',
    'Delivery: Ex-gin Rajkot',
    'Freight: Buyer pays',
    'Window: 9–15 Jan 2027',
    'Packaging: Loose kapas',
    'Payment: 7 days',
    'Seller: TR-11111',
    'Buyer: TR-22222',
    'Agreed on: 8 Jan 2027, 11:30 am',
    'Approx. value, GST extra: ₹14,90,000',
  ]);
});

test('a notification in Marathi has translated names and Indian numbers', () => {
  const values = { ...lot, tradingId: 'TR-22222', price: 10_500_000 };
  expect(
    formatNotification(translator.getFixedT('mr'), { key: 'offerReceived', values }).params,
  ).toEqual(['TR-22222', 'शंकर-6 कापूस · राजकोट', '₹1,05,000 /टन', '20 टन']);
});

test('text that a user typed is not interpolated or escaped', () => {
  const variety = '<b>$t(board.empty) {{maxTextLength}} $&';
  expect(formatLotTitle(t, { product: 'bale', variety })).toBe(`${variety} bales`);
});

test.each([
  ['2027-01-12', '2027-01-12', '12 Jan 2027'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb 2027'],
  ['2027-12-28', '2028-01-03', '28 Dec 2027 – 3 Jan 2028'],
])('the window %s to %s reads %s', (from, to, expected) => {
  expect(formatDateRange(t, from, to)).toBe(expected);
});

test('midnight in India reads 12:00 am', () => {
  expect(formatTime(t, Date.parse('2027-01-08T18:30:00Z'))).toBe('12:00 am');
});

test('a rate per quintal typed as a rate per ton is queried', () => {
  expect(formatPriceWarning(t, 'kapas', 745_000, 'ton')).toContain('Is ₹7,450 /ton right?');
});

test('a usual price is not queried', () => {
  expect(formatPriceWarning(t, 'kapas', 745_000, 'quintal')).toBeUndefined();
});
