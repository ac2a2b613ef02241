import { convertToPaise } from '../money';
import { isPlausiblePrice } from '../product';
import { parseAmount } from '../typedInput';
import type { DigitGroup } from './digitGroups';

/** The largest ratio between two prices that are quoted together. */
const MAX_PRICE_RATIO = 1.15;
const MAX_QUANTITY_COUNT = 3;

function isRoundPrice(rupees: number): boolean {
  const price = convertToPaise(rupees);
  if (isPlausiblePrice('kapas', price, 'quintal')) return rupees % 10 === 0 || rupees % 25 === 0;
  const isPlausible =
    isPlausiblePrice('bale', price, 'candy') || isPlausiblePrice('kapas', price, 'ton');
  return isPlausible && rupees % 50 === 0;
}

function isRoundQuantity(value: number): boolean {
  return value < 1000 ? value % 5 === 0 : value <= 3000 && value % 100 === 0;
}

/** Accepts a few round quantities, of which one may instead be any value under 100. */
function areQuantities(values: number[]): boolean {
  const irregularValues = values.filter((value) => !isRoundQuantity(value));
  return (
    values.length <= MAX_QUANTITY_COUNT &&
    irregularValues.length <= 1 &&
    irregularValues.every((value) => value < 100)
  );
}

/** For example `61000-61500` or `7450 100 170`. */
function isQuote(values: number[]): boolean {
  const prices = values.filter(isRoundPrice);
  return (
    prices.length > 0 &&
    Math.max(...prices) <= Math.min(...prices) * MAX_PRICE_RATIO &&
    areQuantities(values.filter((value) => !isRoundPrice(value)))
  );
}

/** For example `8.5 2.8 29.5 4.1`. */
function isQualityList(values: number[]): boolean {
  const decimalCount = values.filter((value) => !Number.isInteger(value)).length;
  return decimalCount >= 2 && values.every((value) => /^\d{1,2}(\.\d)?$/.test(String(value)));
}

/** For example `76,53,262 100`. */
function isTotalWithQuantity(groups: DigitGroup[], values: number[]): boolean {
  const totalIndex = groups.findIndex((group) => /^\d{1,2},\d{2},\d{3}$/.test(group.text));
  return totalIndex !== -1 && areQuantities(values.filter((_, index) => index !== totalIndex));
}

/** Whether adjacent `groups` are separate trade figures rather than parts of one number. */
export function areTradeFigures(groups: DigitGroup[]): boolean {
  const values = groups
    .map((group) => (/^0(?!\.)/.test(group.text) ? null : parseAmount(group.text)))
    .filter((value) => value !== null);
  if (groups.length < 2 || values.length < groups.length) return false;
  return isQuote(values) || isQualityList(values) || isTotalWithQuantity(groups, values);
}
