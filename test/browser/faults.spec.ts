import { runMutation } from '../../dev/demo/builders';
import { collections } from '../../functions/database';
import {
  createNegotiation,
  createOpenLot,
  createUser,
  generatePhone,
  readQuery,
  readTimeline,
  sendMessage,
} from '../support/market';
import {
  acceptOffer,
  chooseVideo,
  DEMO_CLIP,
  getButton,
  getByTestId,
  getField,
  getLotCard,
  getText,
  openLot,
  openSampleStep,
  openTab,
  openThread,
  requestCode,
  sendOffer,
  signIn,
  tapAndConfirm,
  tapButton,
  typeMessage,
} from './actions';
import { expect, PORTS, test } from './fixtures';

const UNREACHABLE_MESSAGE = 'We could not reach RuiSetu';
const isBackendUrl = (url) => url.protocol === 'http:' && Number(url.port) !== PORTS.app;

/** Lets the next call to `name` reach the server, and drops its reply. */
function dropNextReply(page, name) {
  return page.route(`**/${name}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test('an offer whose reply is lost is made once when sent again', async ({ openApp }) => {
  const lot = await createOpenLot(await createUser());
  const page = await openApp(await createUser());
  await dropNextReply(page, 'submitOffer');
  await openLot(page, lot);
  await tapButton(page, 'Make offer');
  await sendOffer(page);
  await getText(page, UNREACHABLE_MESSAGE).waitFor();
  await tapButton(page, 'Send offer');

  await expect(getByTestId(page, 'standing-offer')).toBeVisible();
  expect(await readQuery(collections.negotiations.where('lotId', '==', lot.id))).toHaveLength(1);
});

test('an accept whose reply is lost sells once when tapped again', async ({ openApp }) => {
  const { seller } = await createNegotiation({ offer: { quantity: 5000 } });
  const page = await openThread(await openApp(seller), 'Offers received');
  await dropNextReply(page, 'acceptOffer');
  await acceptOffer(page);
  await getText(page, UNREACHABLE_MESSAGE).waitFor();
  await tapButton(page, 'Agree deal');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getByTestId(page, 'pinned-lot')).toContainText('15 tons left');
});

test('a thread recovers after the network drops, and a failed message is sent once', async ({
  openApp,
}) => {
  const { seller, buyer, target } = await createNegotiation();
  const page = await openThread(await openApp(seller), 'Offers received');
  await expect(getButton(page, 'Accept')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Accept')).toBeDisabled();
  await typeMessage(page, 'Rate is firm');
  await getText(page, 'Not sent').waitFor();
  await sendMessage(buyer, target, 'Any news?');

  await page.context().setOffline(false);
  await tapButton(page, 'Send again');

  await expect(getText(page, 'Any news?')).toBeVisible();
  await expect(getButton(page, 'Accept')).toBeEnabled();
  await expect
    .poll(async () => (await readTimeline(target)).map(({ body }) => body))
    .toEqual([undefined, 'Any news?', 'Rate is firm']);
  await expect(page.getByText('Rate is firm')).toHaveCount(1);
});

test('an unsent message survives a restart', async ({ openApp }) => {
  const { buyer } = await createNegotiation();
  const page = await openThread(await openApp(buyer), 'Offers sent');
  await page.route('**/sendMessage', () => {});
  await typeMessage(page, 'Can you lift sooner?');
  await getText(page, 'Sending…').waitFor();
  await page.reload();
  await openThread(page, 'Offers sent');
  await expect(getByTestId(page, 'timeline')).toContainText('Can you lift sooner?Not sent');
});

test('sign-in offers a retry when the functions are unreachable', async ({ openApp }) => {
  const page = await openApp();
  await page.route('**/requestSignInCode', (route) => route.abort(), { times: 1 });
  await tapButton(page, /^English/);
  await requestCode(page, generatePhone());
  await getText(page, UNREACHABLE_MESSAGE).waitFor();
  await tapButton(page, 'Try again');
  await expect(getField(page, '6-digit code')).toBeVisible();
});

test('a reload in mid-upload keeps the lot, which is then published once', async ({ openApp }) => {
  const seller = await createUser();
  const page = await openApp(seller);
  await page.route('**/media', () => {}, { times: 1 });
  await openSampleStep(page);
  await chooseVideo(page, DEMO_CLIP);
  await Promise.all([page.waitForRequest('**/media'), tapButton(page, 'Publish')]);

  await page.reload();
  await tapButton(page, 'New lot');
  await getText(page, 'Your video was not sent').waitFor();
  await chooseVideo(page, DEMO_CLIP);
  await tapButton(page, 'Publish');

  await getButton(page, 'Withdraw').waitFor();
  expect(await readQuery(collections.lots.where('sellerId', '==', seller.id))).toMatchObject([
    { status: 'open', sampleStatus: 'unverified' },
  ]);
});

test('a half-typed lot survives a restart', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await tapButton(page, 'New lot');
  await getField(page, 'Quantity').fill('47.');
  await page.reload();
  await tapButton(page, 'New lot');
  await expect(getField(page, 'Quantity')).toHaveValue('47.');
});

test('a cold start without the server shows the saved board and alerts, then recovers', async ({
  openApp,
}) => {
  const { seller, lot } = await createNegotiation();
  const page = await openApp(seller);
  await getLotCard(page, lot.sellerTradingId).waitFor();
  await page.waitForFunction(() => localStorage.getItem('ruisetu.account.notifications'));

  await page.route(isBackendUrl, (route) => route.abort());
  await page.reload();
  await expect(getLotCard(page, lot.sellerTradingId)).toBeVisible();
  await expect(getText(page, 'You are offline')).toBeVisible();
  await openTab(page, 'Alerts');
  await expect(getByTestId(page, 'alert-row')).toContainText('New offer');

  await page.unroute(isBackendUrl);
  await expect(getText(page, 'You are offline')).toHaveCount(0, { timeout: 45_000 });
});

test('a corrupt saved board reads as a load failure, never as an empty board', async ({
  openApp,
}) => {
  const lot = await createOpenLot(await createUser());
  const page = await openApp(await createUser());
  await getLotCard(page, lot.sellerTradingId).waitFor();
  await page.addInitScript(() =>
    localStorage.setItem('ruisetu.account.board', '{"version":1,"value":[{"id":'),
  );

  await page.route(isBackendUrl, (route) => route.abort());
  await page.reload();
  await expect(getText(page, 'This could not be loaded')).toBeVisible();

  await page.unroute(isBackendUrl);
  await page.reload();
  await expect(getLotCard(page, lot.sellerTradingId)).toBeVisible();
});

test('a user suspended with a thread open is signed out and told why', async ({ openApp }) => {
  const { buyer } = await createNegotiation();
  const page = await openThread(await openApp(buyer), 'Offers sent');
  const admin = await createUser({ isAdmin: true });
  await runMutation(admin.id, 'setUserSuspended', { userId: buyer.id, isSuspended: true });

  await expect(getText(page, 'This account is suspended')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toEqual(['ruisetu.language']);
});

test('a second user on the same phone sees nothing of the first', async ({ openApp }) => {
  const { seller } = await createNegotiation();
  const page = await openApp(seller);
  await openTab(page, 'My trades');
  await tapButton(page, 'New lot');
  await getField(page, 'Quantity').fill('77');
  await tapButton(page, 'Back');
  await tapButton(page, 'Profile & Settings');
  await tapAndConfirm(page, 'Sign out');

  await signIn(page, (await createUser()).phone);

  await openTab(page, 'Alerts');
  await expect(getText(page, 'No alerts yet')).toBeVisible();
  await openTab(page, 'My trades');
  await expect(getText(page, 'You have no lots yet')).toBeVisible();
  await tapButton(page, 'New lot');
  await expect(getField(page, 'Quantity')).toHaveValue('');
});
