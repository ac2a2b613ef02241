import { buildLot } from '@ruisetu/domain/testing/fixtures';

import { runMutation } from '../../dev/demo/builders';
import { collections, database } from '../../functions/database';
import { createNegotiation, createOpenLot, createUser, generateWord } from '../support/market';
import {
  chooseOption,
  fillFields,
  fillNewLot,
  getByTestId,
  getField,
  getLotCard,
  getText,
  openLot,
  openThread,
  pickFromList,
  tapAndConfirm,
  tapButton,
  toggleCheckbox,
} from './actions';
import { expect, test } from './fixtures';

test.describe('filters over 100 lots of one market, whose exceptions are the oldest', () => {
  const market = generateWord();
  const EXCEPTIONS = [
    { sellerTradingId: 'TR-dry', moisturePct: 5 },
    { sellerTradingId: 'TR-h4', variety: 'h-4' },
    { sellerTradingId: 'TR-bales', product: 'bale', unit: 'candy', askingPrice: 5_500_000 },
    { sellerTradingId: 'TR-verified', sampleStatus: 'verified' },
  ];
  let page;

  test.beforeEach(async () => {
    const batch = database.batch();
    for (let index = 0; index < 100; index += 1) {
      const reference = collections.lots.doc();
      batch.create(
        reference,
        buildLot({ id: reference.id, market, openedAt: index, ...EXCEPTIONS[index] }),
      );
    }
    await batch.commit();
  });

  test.beforeEach(async ({ openApp }) => {
    page = await openApp(await createUser());
    await tapButton(page, 'Filters');
    await pickFromList(page, 'Market', market, `Other: ${market}`);
  });

  const expectOnlyLot = (tradingId) => expect(getLotCard(page)).toHaveText([new RegExp(tradingId)]);

  test('by maximum moisture', async () => {
    await getField(page, 'Maximum moisture').fill('6');
    await tapButton(page, 'Show lots');
    await expectOnlyLot('TR-dry');
  });

  test('by variety', async () => {
    await pickFromList(page, 'Variety', 'H-4');
    await tapButton(page, 'Show lots');
    await expectOnlyLot('TR-h4');
  });

  test('by a price range in another unit', async () => {
    await chooseOption(page, 'quintal');
    await fillFields(page, { 'Lowest price': '15,000', 'Highest price': '16,000' });
    await tapButton(page, 'Show lots');
    await expectOnlyLot('TR-bales');
  });

  test('by product and verification', async () => {
    await tapButton(page, 'Show lots');
    await toggleCheckbox(page, 'Verified');
    await expectOnlyLot('TR-verified');
    await toggleCheckbox(page, 'Bales');
    await expect(getText(page, 'No open lots match')).toBeVisible();
  });

  test('and pages to the oldest lot by scrolling', async () => {
    await tapButton(page, 'Show lots');
    await getLotCard(page, market).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(getLotCard(page, 'TR-dry')).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [50] });
  });
});

test('a lot shows its converted figures and quality bands', async ({ openApp }) => {
  const lot = await createOpenLot(await createUser());
  const page = await openApp(await createUser());
  await openLot(page, lot);
  for (const text of ['≈ ₹7,450 /quintal', '≈ 56.2 candy · 200 quintals', 'Premium range'])
    await expect(getText(page, text)).toBeVisible();
});

test('a price that looks like the wrong unit is queried, and can be kept', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await fillNewLot(page);
  await tapButton(page, 'Previous');
  await chooseOption(page, 'ton');
  await tapButton(page, 'Next');
  await expect(page.getByRole('dialog')).toContainText('Is ₹7,450 /ton right?');
  await tapButton(page, 'It is right');
  await expect(getField(page, 'Moisture')).toHaveValue('8');
});

test('after an offer the seller changes only the price', async ({ openApp }) => {
  const { seller, lot } = await createNegotiation();
  const page = await openApp(seller);
  await openLot(page, lot);
  await tapButton(page, 'Change price');
  await getField(page, 'Asking price per ton').fill('76000');
  await tapButton(page, 'Save');
  await expect(getText(page, '₹76,000')).toBeVisible();
});

test('a link to a deleted lot says that it is gone', async ({ openApp }) => {
  const { seller, lot } = await createNegotiation();
  const page = await openApp(seller);
  await openLot(page, lot);
  await tapAndConfirm(page, 'Delete');
  await openThread(page, 'Offers received');
  await getByTestId(page, 'pinned-lot').click();
  await expect(getText(page, 'This lot is gone')).toBeVisible();
});

test('a withdrawn lot leaves the board live', async ({ openApp }) => {
  const seller = await createUser();
  const lot = await createOpenLot(seller);
  const page = await openApp(await createUser());
  await getLotCard(page, seller.tradingId).waitFor();
  await runMutation(seller.id, 'withdrawLot', { lotId: lot.id });
  await expect(getLotCard(page, seller.tradingId)).toHaveCount(0);
});

test('a match is saved from a lot, edited and deleted', async ({ openApp }) => {
  const lot = await createOpenLot(await createUser());
  const page = await openApp(await createUser());
  await openLot(page, lot);
  await tapButton(page, 'Save match');
  await tapButton(page, 'Save');
  await tapButton(page, /^Shankar-6 · Kapas/);
  await getField(page, 'Highest price').fill('7500');
  await tapButton(page, 'Save');
  await tapButton(page, /Rajkot · up to ₹7,500 \/quintal/);
  await tapAndConfirm(page, 'Delete');
  await expect(getText(page, 'No saved matches')).toBeVisible();
});
