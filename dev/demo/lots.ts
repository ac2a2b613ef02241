import { getCropYear } from '@ruisetu/domain/lot';
import { convertToPaise } from '@ruisetu/domain/money';
import type { Product } from '@ruisetu/domain/product';
import { QUANTITY_SCALE } from '@ruisetu/domain/quantity';
import type { SampleStatus } from '@ruisetu/domain/sample';
import type { LotInput } from '@ruisetu/domain/schemas/lot';
import { addDays, getIndiaDate } from '@ruisetu/domain/time';

import type { DemoAccountName } from './accounts';

/** Bales are in candy and kapas is in tons. */
type DemoLot = [
  seller: DemoAccountName,
  sample: SampleStatus,
  product: Product,
  variety: string,
  market: string,
  units: number,
  rupees: number,
  stapleMm: number,
  micronaire: number,
  moisturePct: number,
  trashPct: number,
];

/** Newest first. */
// prettier-ignore
export const DEMO_LOTS: DemoLot[] = [
  ['ginner', 'verified', 'bale', 'shankar-6', 'rajkot', 47.8, 55_500, 29, 4.1, 8, 2.8],
  ['trader', 'unverified', 'kapas', 'h-4', 'akot', 20, 74_500, 28, 4, 8, 3.5],
  ['thirdGinner', 'verified', 'bale', 'mcu-5', 'guntur', 95.6, 56_000, 31, 3.9, 7.5, 2.4],
  ['trader', 'verified', 'kapas', 'bunny-brahma', 'yavatmal', 35, 78_200, 30, 4, 8.5, 3],
  ['secondGinner', 'verified', 'bale', 'mech-1', 'hinganghat', 143.4, 54_800, 29.5, 3.8, 8.2, 3.1],
  ['ginner', 'verified', 'bale', 'shankar-6', 'gondal', 95.6, 55_200, 28.5, 4.2, 8.4, 3],
  ['broker', 'verified', 'bale', 'dch-32', 'raichur', 23.9, 74_000, 34, 3.2, 7.8, 2.6],
  ['secondTrader', 'none', 'kapas', 'j-34', 'sirsa', 18, 71_000, 27, 4.6, 10, 4.2],
  ['secondGinner', 'unverified', 'bale', 'bunny-brahma', 'wardha', 47.8, 55_700, 30, 3.9, 8, 2.9],
  ['ginner', 'verified', 'kapas', 'shankar-6', 'amreli', 42, 77_500, 29, 4.1, 7.5, 2.5],
  ['thirdGinner', 'verified', 'bale', 'mech-1', 'adilabad', 71.7, 54_300, 29, 4, 8.8, 3.4],
  ['ginner', 'verified', 'bale', 'shankar-6', 'kadi', 143.4, 55_900, 29.5, 4, 7.6, 2.5],
  ['trader', 'verified', 'kapas', 'nhh-44', 'parbhani', 12, 68_500, 25, 4.4, 11, 4],
  ['secondTrader', 'verified', 'bale', 'j-34', 'bathinda', 47.8, 53_200, 27.5, 4.7, 9, 4.3],
  ['thirdGinner', 'unverified', 'kapas', 'rch-2', 'warangal', 28, 75_800, 29, 4.2, 9.5, 3.2],
  ['secondGinner', 'verified', 'bale', 'h-4', 'khamgaon', 47.8, 53_800, 28, 3.7, 8.5, 3.6],
  ['ginner', 'rejected', 'bale', 'v-797', 'morbi', 47.8, 41_500, 22, 5.4, 8, 9],
  ['trader', 'verified', 'kapas', 'h-4', 'amravati', 50, 73_900, 28, 4.1, 9, 3.8],
  ['broker', 'verified', 'bale', 'mech-1', 'jalgaon', 95.6, 54_500, 29, 3.6, 8.1, 3.3],
  ['thirdGinner', 'none', 'bale', 'mcu-5', 'adoni', 47.8, 55_800, 30.5, 3.8, 7.9, 2.7],
  ['secondTrader', 'verified', 'kapas', 'bengal-deshi', 'sri-ganganagar', 9, 66_000, 19, 6.8, 9, 4.5],
  ['secondGinner', 'verified', 'kapas', 'lra-5166', 'wani', 24, 70_500, 26.5, 4.2, 12, 4],
  ['ginner', 'verified', 'bale', 'shankar-6', 'botad', 47.8, 54_900, 28.5, 4.3, 8.6, 3.2],
  ['trader', 'none', 'kapas', 'local', 'jalna', 15, 67_500, 27, 4.5, 13, 5],
  ['thirdGinner', 'verified', 'bale', 'bunny-brahma', 'bhainsa', 119.5, 55_400, 30, 4.1, 8, 2.8],
  ['secondGinner', 'unverified', 'bale', 'mech-1', 'akola', 47.8, 54_100, 28.5, 3.9, 8.9, 3.7],
  ['trader', 'verified', 'kapas', 'mech-1', 'khargone', 30, 76_400, 29, 4, 8, 3],
  ['secondTrader', 'verified', 'bale', 'j-34', 'abohar', 71.7, 53_500, 28, 4.5, 8.7, 4],
  ['ginner', 'verified', 'kapas', 'shankar-6', 'halvad', 22, 80_500, 29.5, 4.1, 7, 2.2],
  ['thirdGinner', 'verified', 'kapas', 'mcu-5', 'khammam', 40, 79_600, 31, 3.9, 8.5, 2.8],
];

export function createLotInput(demoLot: DemoLot, index: number, now: number): LotInput {
  const [
    seller,
    ,
    product,
    variety,
    market,
    units,
    rupees,
    stapleMm,
    micronaire,
    moisturePct,
    trashPct,
  ] = demoLot;
  const isBale = product === 'bale';
  return {
    product,
    variety,
    market,
    stapleMm,
    micronaire,
    moisturePct,
    trashPct,
    quantity: Math.round(units * QUANTITY_SCALE),
    unit: isBale ? 'candy' : 'ton',
    askingPrice: convertToPaise(rupees),
    brokerage:
      seller === 'broker' ? { clientName: 'Demo Client Ginners', pct: 0.5, payer: 'seller' } : null,
    strengthGtex: isBale ? stapleMm + 0.5 : null,
    uniformityPct: isBale ? 82 - (index % 3) : null,
    colourRd: isBale ? 76 + (index % 4) : null,
    colourPlusB: isBale ? 8.5 : null,
    outturnPct: isBale ? null : 36 - (index % 4),
    cropYear: getCropYear(now),
    qualitySource: isBale ? 'lab' : 'estimate',
    labTestDate: isBale ? addDays(getIndiaDate(now), -4) : null,
  };
}
