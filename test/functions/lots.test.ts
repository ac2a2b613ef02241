import { buildLotInput } from '@ruisetu/domain/testing/fixtures';
import { describe, expect, test } from 'vitest';

import { runMutation } from '../../dev/demo/builders';
import { collections, database } from '../../functions/database';
import {
  createDraft,
  createNegotiation,
  createOpenLot,
  createUser,
  readLot,
  readNegotiation,
  readNotifications,
} from '../support/market';
import { expectRefusal } from './helpers';

const editLot = (user, lot, overrides) =>
  runMutation(user.id, 'saveLot', { lotId: lot.id, lot: buildLotInput(overrides) });

test('publishing opens the lot with its whole quantity', async () => {
  const seller = await createUser();
  expect(await createOpenLot(seller)).toMatchObject({
    status: 'open',
    remaining: 20_000,
    sellerTradingId: seller.tradingId,
  });
});

test.each([
  [{ moisturePct: 35 }, 'outOfRange'],
  [{ trashPct: null }, 'required'],
  [{ quantity: 10_000_001 }, 'quantityOutOfRange'],
  [{ askingPrice: 0 }, 'priceOutOfRange'],
  [{ strengthGtex: 29 }, 'notForProduct'],
  [{ qualitySource: 'lab' }, 'invalidDate'],
  [{ sampleStatus: 'verified' }, 'invalidInput'],
  [{ brokerage: { clientName: 'Client', pct: 1, payer: 'seller' } }, 'brokersOnly'],
])('a lot with %j is refused', async (overrides, code) => {
  await expectRefusal(createDraft(await createUser(), overrides), code);
});

test('free text in the variety and the market is masked', async () => {
  const seller = await createUser();
  const lot = await createDraft(seller, {
    variety: `${seller.firmName} special`,
    market: 'call 9000012345',
  });
  expect(lot).toMatchObject({ variety: '[hidden] special', market: 'call [hidden]' });
});

test('before the first offer any detail can change', async () => {
  const seller = await createUser();
  const lot = await createOpenLot(seller);
  await editLot(seller, lot, { quantity: 30_000, market: 'Yeotmal' });
  expect(await readLot(lot.id)).toMatchObject({
    remaining: 30_000,
    marketKey: 'yavatmal',
    status: 'open',
  });
});

describe('after the first offer', () => {
  test('the details cannot change', async () => {
    const { seller, lot } = await createNegotiation();
    await expectRefusal(editLot(seller, lot, { moisturePct: 7 }), 'lotLocked');
  });

  test('the price can change', async () => {
    const { seller, lot } = await createNegotiation();
    await runMutation(seller.id, 'changeLotPrice', { lotId: lot.id, askingPrice: 7_500_000 });
    expect(await readLot(lot.id)).toMatchObject({ askingPrice: 7_500_000, pricePerKg: 7500 });
  });
});

test.each([
  ['saveLot', { lot: buildLotInput() }],
  ['setLotSample', { media: null }],
  ['changeLotPrice', { askingPrice: 1 }],
  ['publishLot', {}],
  ['withdrawLot', {}],
  ['deleteLot', {}],
])('not even an admin can call %s on the lot of another user', async (name, input) => {
  const lot = await createOpenLot(await createUser());
  const admin = await createUser({ isAdmin: true });
  await expectRefusal(runMutation(admin.id, name, { lotId: lot.id, ...input }), 'notLotOwner');
});

describe.each(['withdrawLot', 'deleteLot'])('%s', (name) => {
  test('cancels an active negotiation, which keeps a summary of the lot', async () => {
    const { seller, lot, target } = await createNegotiation();
    await runMutation(seller.id, name, { lotId: lot.id });
    expect(await readNegotiation(target)).toMatchObject({
      status: 'cancelled',
      endReason: 'lotWithdrawn',
      lot: { code: lot.code },
    });
  });

  test('alerts the buyer', async () => {
    const { seller, buyer, lot } = await createNegotiation();
    await runMutation(seller.id, name, { lotId: lot.id });
    expect(await readNotifications(buyer, 'lotWithdrawn')).toHaveLength(1);
  });
});

describe('a lot with a deal', () => {
  async function createPartSale() {
    const scenario = await createNegotiation({ offer: { quantity: 5000 } });
    await runMutation(scenario.seller.id, 'acceptOffer', scenario.target);
    return scenario;
  }

  test('cannot be deleted', async () => {
    const { seller, lot } = await createPartSale();
    await expectRefusal(runMutation(seller.id, 'deleteLot', { lotId: lot.id }), 'lotHasDeal');
  });

  test('can be withdrawn, and the deal stands', async () => {
    const { seller, lot, target } = await createPartSale();
    await runMutation(seller.id, 'withdrawLot', { lotId: lot.id });
    expect((await readNegotiation(target)).status).toBe('agreed');
  });
});

test('the id of a deleted lot cannot be reused', async () => {
  const seller = await createUser();
  const lot = await createDraft(seller);
  await runMutation(seller.id, 'deleteLot', { lotId: lot.id });
  await expectRefusal(editLot(await createUser(), lot), 'lotNotFound');
});

test('the 201st open lot is refused', async () => {
  const seller = await createUser();
  const batch = database.batch();
  for (let index = 0; index < 200; index += 1)
    batch.create(collections.lots.doc(), { sellerId: seller.id, status: 'open' });
  await batch.commit();
  await expectRefusal(createOpenLot(seller), 'tooManyLots');
});
