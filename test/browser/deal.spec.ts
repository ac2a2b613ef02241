import { DAY_MS } from '@ruisetu/domain/time';

import { runMutation } from '../../dev/demo/builders';
import { wipeDeletedAccounts } from '../../functions/accounts/wipeDeletedAccounts';
import {
  counterOffer,
  createNegotiation,
  createOpenLot,
  createUser,
  sendMessage,
  submitOffer,
} from '../support/market';
import {
  acceptOffer,
  chooseOption,
  fillNewLot,
  getButton,
  getByTestId,
  getField,
  getLotCard,
  getText,
  openLot,
  openTab,
  openThread,
  pickFromList,
  sendOffer,
  tapAndConfirm,
  tapButton,
  toggleCheckbox,
} from './actions';
import { expect, test } from './fixtures';

test('two traders close a deal through the screens', async ({ openApp }) => {
  const [seller, buyer] = await Promise.all([createUser(), createUser()]);
  const [sellerPage, buyerPage] = await Promise.all([openApp(seller), openApp(buyer)]);
  await fillNewLot(sellerPage);
  await tapButton(sellerPage, 'Next');
  await tapButton(sellerPage, 'Publish without video');

  await getLotCard(buyerPage, seller.tradingId).click();
  await tapButton(buyerPage, 'Make offer');
  await chooseOption(buyerPage, 'FOR destination');
  await pickFromList(buyerPage, 'Destination', 'Coimbatore');
  await sendOffer(buyerPage, { 'Price per ton': '73000', Quantity: '12' });

  await getByTestId(sellerPage, 'live-offer').click();
  await tapButton(sellerPage, 'Counter');
  await tapButton(sellerPage, 'Raise by ₹100');
  await sendOffer(sellerPage);
  await acceptOffer(buyerPage);

  await expect(getByTestId(buyerPage, 'deal-note')).toContainText(
    /₹73,100.*FOR Coimbatore.*₹8,77,200/,
  );
  await expect(getByTestId(buyerPage, 'contact-card')).toContainText(seller.firmName);
  await expect(getByTestId(sellerPage, 'contact-card')).toContainText(buyer.firmName);
  await tapButton(buyerPage, 'Back');
  await expect(getText(buyerPage, '8 tons left')).toBeVisible();
});

test('the standing offer shows the old value of each changed term', async ({ openApp }) => {
  const { seller, buyer, lot, target } = await createNegotiation({
    offer: { price: 7_400_000, paymentDays: 15 },
  });
  await counterOffer(seller, lot, target);
  const page = await openThread(await openApp(buyer), 'Offers sent');
  await expect(getByTestId(page, 'standing-offer').getByRole('note')).toHaveText([
    '₹74,000',
    '15 days',
  ]);
});

test('100 bales take all of a lot of 47.8 candy, and the value follows', async ({ openApp }) => {
  const lot = await createOpenLot(await createUser(), {
    product: 'bale',
    unit: 'candy',
    quantity: 47_800,
    askingPrice: 5_500_000,
  });
  const page = await openApp(await createUser());
  await openLot(page, lot);
  await tapButton(page, 'Make offer');
  await toggleCheckbox(page, 'In bales');
  await getField(page, 'Quantity').fill('50');
  await expect(getText(page, '₹13,14,665')).toBeVisible();
  await sendOffer(page, { Quantity: '100' });
  await expect(getByTestId(page, 'standing-offer')).toContainText(
    /47.8 candy ≈ 100 bales.*₹26,29,000/,
  );
});

test('a broker shows a commission at once and a client only after the deal', async ({
  openApp,
}) => {
  const seller = await createUser();
  const lot = await createOpenLot(seller);
  const brokerPage = await openApp(await createUser({ firmType: 'broker' }));
  await openLot(brokerPage, lot);
  await tapButton(brokerPage, 'Make offer');
  await toggleCheckbox(brokerPage, 'I am acting for a client');
  await sendOffer(brokerPage, { 'Client’s firm': 'Example Client Mills' });

  const sellerPage = await openThread(await openApp(seller), 'Offers received');
  await expect(getByTestId(sellerPage, 'standing-offer')).toContainText(
    'Buyer’s broker0.5% · Buyer pays',
  );
  await expect(sellerPage.locator('body')).not.toContainText('Example Client Mills');
  await acceptOffer(sellerPage);
  await expect(getByTestId(sellerPage, 'contact-card')).toContainText('Example Client Mills');
});

test('a buyer is shown what changed on the lot while composing', async ({ openApp }) => {
  const seller = await createUser();
  const lot = await createOpenLot(seller);
  const page = await openApp(await createUser());
  await openLot(page, lot);
  await tapButton(page, 'Make offer');
  await getField(page, 'Price per ton').fill('74000');
  await runMutation(seller.id, 'changeLotPrice', { lotId: lot.id, askingPrice: 7_300_000 });

  await expect(page.getByRole('dialog')).toContainText('₹74,500 /ton₹73,000 /ton');
  await tapButton(page, 'Check my offer');
  await expect(getText(page, '₹1,000 above asking')).toBeVisible();
});

test('going back from an edited offer asks first', async ({ openApp }) => {
  const { seller } = await createNegotiation();
  const page = await openThread(await openApp(seller), 'Offers received');
  await tapButton(page, 'Counter');
  await getField(page, 'Note').fill('Final rate');
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await expect(getField(page, 'Note')).toHaveValue('Final rate');
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');
  await expect(getByTestId(page, 'standing-offer')).toBeVisible();
});

test('after a part sale, a larger offer can only be countered for what is left', async ({
  openApp,
}) => {
  const { seller, lot } = await createNegotiation();
  await runMutation(
    seller.id,
    'acceptOffer',
    await submitOffer(await createUser(), lot, { quantity: 5000 }),
  );
  const page = await openThread(await openApp(seller), 'Offers received');
  await expect(getButton(page, 'Accept')).toBeDisabled();
  await tapButton(page, 'Counter for what is left');
  await expect(getField(page, 'Quantity')).toHaveValue('15');
});

test('a withdrawn offer says why it ended and invites a new one', async ({ openApp }) => {
  const { buyer } = await createNegotiation();
  const page = await openThread(await openApp(buyer), 'Offers sent');
  await tapAndConfirm(page, 'Withdraw offer');
  await expect(getText(page, 'ended because the offer was withdrawn')).toBeVisible();
  await expect(getButton(page, 'Make a new offer')).toBeEnabled();
});

test('an overdue offer reads as expired before the sweep has run', async ({ openApp }) => {
  const { seller } = await createNegotiation({ now: Date.now() - DAY_MS });
  const page = await openThread(await openApp(seller), 'Offers received');
  await expect(getText(page, 'had no answer in 24 hours')).toBeVisible();
  await expect(getButton(page, 'Accept')).toHaveCount(0);
});

test('a seller sees live offers on a lot, best price first, and no Make offer', async ({
  openApp,
}) => {
  const { seller, lot } = await createNegotiation({ offer: { price: 7_400_000 } });
  await submitOffer(await createUser(), lot, { price: 7_200_000, quantity: 5000 });
  const page = await openApp(seller);
  await openLot(page, lot);
  await expect(getByTestId(page, 'live-offer')).toContainText([
    /₹74,000/,
    /₹72,000.*5 tons · Ex-gin Rajkot · 7 days/,
  ]);
  await expect(getButton(page, 'Make offer')).toHaveCount(0);
});

test('a thread is counted as the user’s turn, and is unread until opened', async ({ openApp }) => {
  const { seller } = await createNegotiation();
  const page = await openApp(seller);
  await openTab(page, '1 My trades');
  await openTab(page, 'Offers received');
  const unreadMark = page.getByTestId('negotiation-card').getByLabel('Unread');
  await unreadMark.click();
  await expect(unreadMark).toHaveCount(0);
});

test('a long thread pages back to its first offer', async ({ openApp }) => {
  const { seller, buyer, target } = await createNegotiation();
  for (let index = 0; index < 36; index += 1)
    await sendMessage(index % 2 ? buyer : seller, target, `Message ${index}`);
  const page = await openThread(await openApp(buyer), 'Offers sent');
  await expect(async () => {
    await getByTestId(page, 'timeline').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getByTestId(page, 'standing-offer')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a deal note is shared as text', async ({ openApp }) => {
  const { seller, buyer, target } = await createNegotiation();
  const { dealCode } = await runMutation(seller.id, 'acceptOffer', target);
  const page = await openThread(
    await openApp(buyer, { permissions: ['clipboard-read', 'clipboard-write'] }),
    'Deals',
  );
  await tapButton(page, 'Share');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`Deal ${dealCode}\nPrice: ₹74,500 /ton`);
});

test('the Contact card says when the other party has been wiped', async ({ openApp }) => {
  const { seller, buyer, target } = await createNegotiation();
  await runMutation(seller.id, 'acceptOffer', target);
  await runMutation(seller.id, 'requestAccountDeletion', {});
  await wipeDeletedAccounts(Date.now() + 30 * DAY_MS);
  const page = await openThread(await openApp(buyer), 'Deals');
  await expect(getByTestId(page, 'contact-card')).toContainText('Only the trading ID is kept');
});
