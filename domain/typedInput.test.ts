import { expect, test } from 'vitest';

import { parseAmount, parseGstin, parseMobile } from '.';
import { hasValidGstinChecksum } from './typedInput';

test.each([
  ['7450', 7450],
  ['22,000', 22000],
  ['1,23,456.50', 123456.5],
  ['123,456', 123456],
  ['₹ 55,500', 55500],
  ['Rs. 7,450/-', 7450],
  ['७४५०', 7450],
  [' 47.8 ', 47.8],
  ['.5', 0.5],
  ['8 %', 8],
  ['8,5', null],
  ['1.2.3', null],
  ['1e5', null],
  ['abc', null],
  ['', null],
  ['55 500', 55500],
  ['\u00a07450\u200b', 7450],
  ['７４５０', 7450],
  ['૭૪૫૦', 7450],
  ['7450 रुपये', 7450],
  ['47.', 47],
  ['-5', null],
  ['55,50', null],
  ['0,500', null],
  ['.', null],
])('parseAmount(%j) is %j', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  ['9000012345', '+919000012345'],
  ['090000 12345', '+919000012345'],
  ['+91 90000-12345', '+919000012345'],
  ['919000012345', '+919000012345'],
  ['9100012345', '+919100012345'],
  ['6200012345', '+916200012345'],
  ['९००००१२३४५', '+919000012345'],
  ['900001234', null],
  ['1234567890', null],
  ['+44 7700 900123', null],
  ['+91 (0) 90000 12345', '+919000012345'],
  ['\u202a+91 90000‑12345\u202c', '+919000012345'],
  ['0091 9000012345', '+919000012345'],
])('parseMobile(%j) is %j', (text, expected) => {
  expect(parseMobile(text)).toBe(expected);
});

test.each([
  ['27ABCDE1234F1Z0', '27ABCDE1234F1Z0'],
  ['27abcde1234f1z0', '27ABCDE1234F1Z0'],
  [' 27 ABCDE 1234 F1Z0 ', '27ABCDE1234F1Z0'],
  ['33ABCDE1234F1Z5', '33ABCDE1234F1Z5'],
  ['27ABCDE1234F1Z', null],
  ['123456789012345', null],
])('parseGstin(%j) is %j', (text, expected) => {
  expect(parseGstin(text)).toBe(expected);
});

test.each([
  ['24AAAAA0000A1Z8', true],
  ['24AAAAA0000A1Z9', false],
])('hasValidGstinChecksum(%j) is %j', (gstin, expected) => {
  expect(hasValidGstinChecksum(gstin)).toBe(expected);
});
