import {
  createCounteredBuyer,
  createNegotiation,
  createOpenLot,
  createUser,
  generatePhone,
  readLot,
  readSendLog,
} from '../support/market';
import {
  acceptOffer,
  chooseOption,
  fillFields,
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
  signIn,
  tapButton,
  toggleCheckbox,
  typeMessage,
} from './actions';
import { expect, PORTS, test } from './fixtures';

test('check 1: a newly registered user sees Pending and cannot reach the board', async ({
  openApp,
}) => {
  const page = await openApp();
  await tapButton(page, /^English/);
  await signIn(page, generatePhone());
  await fillFields(page, {
    'Firm name': 'Example Ginning',
    'GST number': '27abcde1234f1z0',
    District: 'Akola',
    'Contact person': 'A. Example',
    'WhatsApp number': '90000 12345',
  });
  await chooseOption(page, 'Ginner');
  await pickFromList(page, 'State', 'Maharashtra');
  await expect(page.getByRole('checkbox', { name: 'WhatsApp' })).not.toBeChecked();
  await tapButton(page, 'Submit for approval');
  await getText(page, 'Waiting for approval').waitFor();

  await page.reload();

  await expect(getText(page, 'Waiting for approval')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('check 2: after an admin approves, Refresh opens the board', async ({ openApp }) => {
  const applicant = await createUser({ status: 'pending', createdAt: 0 });
  const page = await openApp(applicant);
  await getButton(page, 'Refresh').waitFor();
  // The live listener would open the board by itself, so Firestore is held back until the tap.
  let releaseFirestore;
  const firestoreReleased = new Promise((resolve) => (releaseFirestore = resolve));
  await page.route(`*://*:${PORTS.firestore}/**`, (route) =>
    firestoreReleased.then(() => route.continue()),
  );
  await page.reload();

  const adminPage = await openApp(await createUser({ isAdmin: true }));
  await tapButton(adminPage, 'Admin console');
  await tapButton(adminPage, /^Pending users/);
  const card = getByTestId(adminPage, 'pending-user').filter({ hasText: applicant.firmName });
  await tapButton(card, 'Approve');
  await tapButton(adminPage.getByRole('dialog'), 'Approve');
  await expect(card).toHaveCount(0);
  await tapButton(page, 'Refresh');
  releaseFirestore();

  await expect(page.getByRole('tab', { name: 'Board' })).toBeVisible();
});

test('check 3: a published lot appears on another board within 5 s, unverified', async ({
  openApp,
}) => {
  const seller = await createUser();
  const [sellerPage, buyerPage] = await Promise.all([openApp(seller), openApp(await createUser())]);
  await fillNewLot(sellerPage);
  await tapButton(sellerPage, 'Next');
  await tapButton(sellerPage, 'Publish without video');
  await getButton(sellerPage, 'Withdraw').waitFor();

  await expect(getLotCard(buyerPage, seller.tradingId)).toContainText(
    /Unverified.*Kapas.*20 tons.*Moisture8%/,
    { timeout: 5000 },
  );
  await expect(getLotCard(buyerPage, seller.tradingId)).toBeInViewport();
});

test('check 4: 35% moisture blocks publishing with a range error', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await fillNewLot(page, '35');
  await tapButton(page, 'Next');

  await expect(page.getByRole('alert')).toHaveText('Enter a value from 0 to 30.');
  await expect(getButton(page, /^Publish/)).toHaveCount(0);
});

test('check 5: an offer of 25 tons on a lot of 20 is refused', async ({ openApp }) => {
  const lot = await createOpenLot(await createUser());
  const page = await openApp(await createUser());
  await openLot(page, lot);
  await tapButton(page, 'Make offer');
  await getField(page, 'Quantity').fill('25');
  await tapButton(page, 'Review and send');

  await expect(page.getByRole('alert')).toHaveText('This quantity is more than the lot has left.');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('check 6: a counter reaches the buyer with an alert, and disables Counter for the seller', async ({
  openApp,
}) => {
  const { seller, buyer } = await createNegotiation();
  const buyerPage = await openApp(buyer);
  const sellerPage = await openThread(await openApp(seller), 'Offers received');
  await tapButton(sellerPage, 'Counter');
  await sendOffer(sellerPage, { 'Price per ton': '75,200' });

  await expect(getButton(sellerPage, 'Counter')).toBeDisabled();
  await openTab(buyerPage, '1 Alerts');
  await expect(getByTestId(buyerPage, 'alert-row')).toContainText('Counter-offer');
  await tapButton(buyerPage, /^Counter-offer/);
  await expect(getByTestId(buyerPage, 'standing-offer')).toContainText('₹75,200');
});

test('check 7: an active thread shows only trading IDs and hides a phone number', async ({
  openApp,
}) => {
  const { seller, buyer } = await createNegotiation();
  const buyerPage = await openThread(await openApp(buyer), 'Offers sent');
  const sellerPage = await openThread(await openApp(seller), 'Offers received');
  await typeMessage(buyerPage, 'Call me on 90000 12345');

  for (const [page, otherParty] of [
    [buyerPage, seller],
    [sellerPage, buyer],
  ]) {
    await expect(getText(page, 'Call me on [hidden]')).toBeVisible();
    await expect(page.getByRole('heading', { name: otherParty.tradingId })).toBeVisible();
    await expect(page.locator('body')).not.toContainText(
      new RegExp(`${otherParty.firmName}|90000 12345`),
    );
  }
  await expect(getText(buyerPage, 'We hid contact details')).toBeVisible();
});

test('check 8: accepting shows both parties the Contact card and lowers the remaining quantity', async ({
  openApp,
}) => {
  const { seller, buyer } = await createNegotiation({ offer: { quantity: 5000 } });
  const buyerPage = await openThread(await openApp(buyer), 'Offers sent');
  const sellerPage = await openThread(await openApp(seller), 'Offers received');
  await acceptOffer(sellerPage);

  for (const [page, { firmName, contactPerson, phone, gst }] of [
    [buyerPage, seller],
    [sellerPage, buyer],
  ]) {
    await expect(getByTestId(page, 'contact-card')).toContainText(
      new RegExp([firmName, contactPerson, phone.slice(-5), gst].join('.*')),
    );
    await expect(getByTestId(page, 'pinned-lot')).toContainText('15 tons left');
  }
});

test('check 9: of two simultaneous accepts, one succeeds and one gets the quantity error', async ({
  openApp,
}) => {
  const seller = await createUser();
  const lot = await createOpenLot(seller);
  const pages = [];
  for (let index = 0; index < 2; index += 1) {
    const { buyer } = await createCounteredBuyer(seller, lot);
    pages.push(await openThread(await openApp(buyer), 'Offers sent'));
    await tapButton(pages[index], 'Accept');
  }

  await Promise.all(pages.map((page) => tapButton(page, 'Agree deal')));

  async function readOutcome(page) {
    if (await getByTestId(page, 'deal-note').isVisible()) return 'deal';
    return (await page.getByRole('dialog').getByRole('alert').allTextContents()).join();
  }
  await expect
    .poll(async () => (await Promise.all(pages.map(readOutcome))).sort(), { timeout: 45_000 })
    .toEqual(['The quantity is no longer available.', 'deal']);
  expect((await readLot(lot.id)).remaining).toBe(0);
});

test('check 10: a matching lot gives an in-app alert and a logged WhatsApp send', async ({
  openApp,
}) => {
  const buyer = await createUser();
  const page = await openApp(buyer);
  await tapButton(page, 'Saved matches');
  await tapButton(page, 'Add match');
  await pickFromList(page, 'Variety', 'Shankar-6');
  await getField(page, 'Maximum moisture').fill('10');
  await toggleCheckbox(page, 'WhatsApp alert for this match');
  await toggleCheckbox(page, 'Send me alerts on WhatsApp');
  await tapButton(page, 'Save');
  await getText(page, 'moisture up to 10% · WhatsApp on').waitFor();
  await tapButton(page, 'Back');
  await openTab(page, 'Alerts');

  await createOpenLot(await createUser(), { variety: 'Shankar-6', moisturePct: 8 });

  await expect(getByTestId(page, 'alert-row')).toContainText(/A lot matches.*Shankar-6/);
  await expect
    .poll(() => readSendLog(buyer, 'whatsapp'))
    .toMatchObject([{ template: 'lot_match', status: 'sent' }]);
});

test('check 11: offline, the board shows cached lots with a banner, and Offer is disabled', async ({
  openApp,
}) => {
  const lot = await createOpenLot(await createUser());
  const page = await openApp(await createUser());
  await openLot(page, lot);
  await tapButton(page, 'Back');
  await openTab(page, 'Alerts');

  await page.context().setOffline(true);
  await openTab(page, 'Board');

  await expect(page.getByRole('alert')).toContainText('You are offline');
  await openLot(page, lot);
  await expect(getButton(page, 'Make offer')).toBeDisabled();
});

test('check 12: switching to Marathi re-renders the tabs and forms at once', async ({
  openApp,
}) => {
  const page = await openApp(await createUser());
  await tapButton(page, 'Profile & Settings');
  await chooseOption(page, 'मराठी');
  await tapButton(page, 'मागे');

  await expect(page.getByRole('tab')).toContainText(['बोर्ड', 'माझे व्यवहार', 'सूचना']);
  await tapButton(page, 'नवीन लॉट');
  await expect(getField(page, 'अपेक्षित दर प्रति खंडी')).toBeVisible();
});
