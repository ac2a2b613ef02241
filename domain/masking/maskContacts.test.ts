import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { maskContacts } from '..';

test.each([
  ['call 9000012345', 'call [hidden]'],
  ['call +91 90000-12345 today', 'call [hidden] today'],
  ['90000 12345', '[hidden]'],
  ['62000 12345', '[hidden]'],
  ['call9000012345now', 'call[hidden]now'],
  ['9 0 0 0 0 1 2 3 4 5', '[hidden]'],
  ['900.001.2345', '[hidden]'],
  ['फोन ९००००१२३४५ वर करा', 'फोन [hidden] वर करा'],
  ['office 0724-2400000', 'office [hidden]'],
  ['nine zero zero zero zero one two three four five', '[hidden]'],
  ['नौ शून्य शून्य शून्य शून्य एक दो तीन चार पांच', '[hidden]'],
  ['mail gin@example.com please', 'mail [hidden] please'],
  ['gin (at) example (dot) com', '[hidden]'],
  ['pay to examplegin@okbank', 'pay to [hidden]'],
  ['see https://example.com/gin', 'see [hidden]'],
  ['our GST is 27abcde1234f1z0', 'our GST is [hidden]'],
  ['(0724) 2400000', '[hidden]'],
  ['+91 (900) 001-2345', '[hidden]'],
  ['98 76 54 32 10', '[hidden]'],
  ['90000\n12345', '[hidden]'],
  ['90000,12345', '[hidden]'],
  ['9850 123 456', '[hidden]'],
  ['90000 10000', '[hidden]'],
  ['9oooo12345', '[hidden]'],
  ['９００００１２３４５', '[hidden]'],
  ['90000\u200b12345', '[hidden]'],
  ['nine double zero double zero 12345', '[hidden]'],
  ['नऊ शून्य शून्य शून्य शून्य एक दोन तीन चार पाच', '[hidden]'],
  ['+44 7700 900123', '[hidden]'],
  ['rate 7450 9000012345', 'rate 7450 [hidden]'],
  ['9000012345 / 9000054321', '[hidden] / [hidden]'],
  ['Gin@Example.CO.IN.', '[hidden].'],
  ['gin @ example.com', '[hidden]'],
  ['gin at example dot com', '[hidden]'],
  ['examplegin at gmail', '[hidden]'],
  ['9000012345@ybl', '[hidden]'],
  ['wa.me/919000012345', '[hidden]'],
  ['www.example.trade', '[hidden]'],
  ['GST 27 ABCDE 1234 F1Z0', 'GST [hidden]'],
  ['🙏 ½ lot, call 9000012345 🙏', '🙏 ½ lot, call [hidden] 🙏'],
])('masks %j', (text, expected) => {
  expect(maskContacts(text)).toBe(expected);
});

test.each([
  '55500 55600',
  '61000-61500 is the range',
  '61500 62000',
  '7450 100 170',
  '7450 7500 20',
  '₹26,53,262 for 100 bales',
  '100 bales @55500',
  'lifting 12-01-2027 to 18-01-2027',
  '29.5 mm 4.1 mic 28.6 gtex 76 rd',
  'भाव ७४५० आहे, २० टन',
  'do ton bhej do, ek din mein',
  'delivery at Akot. In 7 days',
  '74,500 - 75,000',
  '7425/7450 18 tons',
  '61500 47.807 candy',
  '61000 61500 62000',
  '8.5 2.8 29.5 4.1 7',
  '₹76,53,262 100 bales',
  '08-01-2027 09-01-2027',
  '7450 8.1.27 20 ton',
  '100 bales@Rs55500',
  'delivery@Akot',
  '100 bales@55500.Final',
  'rate is firm.in 7 days we lift',
  '₹61,000 ₹74,100',
  '<b>55500</b> {{price}} $t(errors.required)',
])('leaves %j unchanged', (text) => {
  expect(maskContacts(text)).toBe(text);
});

test('leaves any two close, round prices unchanged', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1000, max: 1700 }),
      fc.nat(40),
      fc.constantFrom(' ', '-', '/', ', '),
      (steps, gap, separator) => {
        const text = [steps * 50, (steps + gap) * 50].join(separator);
        expect(maskContacts(text)).toBe(text);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

describe('with a sender', () => {
  const sender = {
    firmName: 'M/s Mahalaxmi Ginning & Pressing Pvt. Ltd.',
    contactPerson: 'Shankar Deshmukh',
    phone: '+916100061500',
    whatsapp: '+919000012345',
    clientName: 'श्री गणेश सूतगिरणी',
  };

  test.each([
    ['61000-61500 is the range', '[hidden] is the range'],
    ['first 90000 and then 12345', 'first [hidden] and then [hidden]'],
    ['we are MAHALAXMI GINNING AND PRESSING', 'we are [hidden]'],
    ['ask for mahalaxmi ginning', 'ask for [hidden]'],
    ['ask for Mahalaxmi', 'ask for [hidden]'],
    ['Shankar Deshmukh here', '[hidden] here'],
    ['Deshmukh here', '[hidden] here'],
    ['श्री गणेश सूतगिरणी साठी', '[hidden] साठी'],
  ])('masks %j', (text, expected) => {
    expect(maskContacts(text, sender)).toBe(expected);
  });

  test.each(['Shankar-6 only', 'ginning and pressing is done'])('leaves %j unchanged', (text) => {
    expect(maskContacts(text, sender)).toBe(text);
  });

  test('treats regular expression characters in a name as text', () => {
    expect(maskContacts('from A.B. (Cotton) + Sons', { firmName: 'A.B. (Cotton) + Sons' })).toBe(
      'from [hidden]',
    );
  });
});
