import { LANGUAGE_NAMES } from '@ruisetu/domain/language';

import { runMutation, uploadClip, VERIFY_VERDICT } from '../../dev/demo/builders';
import { fetchSignInCode } from '../../dev/stack/client';
import {
  counterOffer,
  createOpenLot,
  createUser,
  generatePhone,
  sendMessage,
  submitOffer,
} from '../support/market';
import {
  chooseVideo,
  DEMO_CLIP,
  fillFields,
  getByTestId,
  getField,
  getLotCard,
  openLot,
  openTab,
  tapButton,
} from './actions';
import { PORTS, test } from './fixtures';
import { checkScreen, DEVICE, LANGUAGE, t } from './screenWalk';

const LONG_TEXT =
  'Extra long hand-picked first picking irrigated super fine contamination-controlled export grade Wwwwwwwwwwwwwwwwwwwwwwww';
const LARGEST_LOT = {
  variety: LONG_TEXT,
  market: LONG_TEXT,
  quantity: 9_999_999,
  askingPrice: 999_999_950,
};
const BALE_LOT = {
  product: 'bale',
  unit: 'candy',
  quantity: 47_800,
  askingPrice: 5_550_000,
  strengthGtex: 29.4,
  uniformityPct: 82,
};

const tapKey = (page, key) => tapButton(page, t(key));
const tapByPrefix = (page, key) => tapButton(page, new RegExp(`^${t(key)}`));

async function checkAndGoBack(page, name, readyKey) {
  await checkScreen(page, name, t(readyKey));
  await tapKey(page, 'common.back');
}

test('the screens of a new user fit and are accessible', async ({ openApp }) => {
  const phone = generatePhone();
  const page = await openApp(undefined, DEVICE);
  await checkScreen(page, 'language', 'Continue in English');
  await tapButton(page, new RegExp(`^${LANGUAGE_NAMES[LANGUAGE]}`));
  await checkScreen(page, 'sign-in', t('signIn.title'));
  await getField(page, t('signIn.mobile')).fill(phone);
  await tapKey(page, 'signIn.sendCode');
  await checkScreen(page, 'code', t('signIn.codeTitle'));
  await getField(page, t('signIn.code')).fill(await fetchSignInCode(PORTS, phone));
  await tapKey(page, 'signIn.verify');
  await tapKey(page, 'firm.submit');
  await checkScreen(page, 'register', t('errors.required'));

  const rejectedUser = await createUser({
    language: LANGUAGE,
    status: 'rejected',
    rejectReason: LONG_TEXT,
  });
  await checkScreen(await openApp(rejectedUser, DEVICE), 'rejected', t('pending.rejected.title'));
});

test('the screens of a buying broker fit and are accessible', async ({ openApp }) => {
  const [seller, admin, broker] = await Promise.all([
    createUser(),
    createUser({ isAdmin: true }),
    createUser({ language: LANGUAGE, firmType: 'broker' }),
  ]);
  await createOpenLot(admin, LARGEST_LOT);
  const lot = await createOpenLot(seller, { ...BALE_LOT, media: await uploadClip(PORTS, 'lint') });
  await runMutation(admin.id, 'reviewSample', {
    lotId: lot.id,
    sampleRevision: lot.sampleRevision,
    verdict: { ...VERIFY_VERDICT, showsLotCode: true },
  });
  const brokerage = { clientName: 'Example Client Mills', pct: 0.5, payer: 'buyer' };
  const target = await submitOffer(broker, lot, {
    price: 5_480_000,
    deliveryTerms: 'for_destination',
    destination: 'coimbatore',
    brokerage,
  });
  await counterOffer(seller, lot, target);

  const page = await openApp(broker, DEVICE);
  await checkScreen(page, 'board', seller.tradingId);
  await tapKey(page, 'board.filters');
  await checkAndGoBack(page, 'filters', 'board.showLots');
  await openLot(page, lot);
  await checkScreen(page, 'lot', t('quality.sheet'));
  await tapByPrefix(page, 'player.play');
  await checkAndGoBack(page, 'player', 'quality.sheet');
  await tapKey(page, 'matches.title');
  await tapKey(page, 'matches.add');
  await checkAndGoBack(page, 'match-form', 'common.save');
  await checkAndGoBack(page, 'matches', 'matches.empty');
  await tapKey(page, 'settings.title');
  await checkAndGoBack(page, 'settings', 'settings.editFirm');
  await openTab(page, t('tabs.alerts'));
  await checkScreen(page, 'alerts', t('notifications.countered.title'));
  await getByTestId(page, 'alert-row').click();
  await checkScreen(page, 'thread', t('terms.labels.value'));
  await tapKey(page, 'thread.moves.counter');
  await checkAndGoBack(page, 'composer', 'offer.reviewAndSend');
  await tapKey(page, 'thread.moves.accept');
  await checkScreen(page, 'review', t('offer.review.accept.title'));
  await tapKey(page, 'offer.review.accept.confirm');
  await checkScreen(page, 'deal', seller.firmName);
});

test('the screens of a seller fit and are accessible', async ({ openApp }) => {
  const [seller, buyer] = await Promise.all([createUser({ language: LANGUAGE }), createUser()]);
  const lot = await createOpenLot(seller, LARGEST_LOT);
  const target = await submitOffer(buyer, lot, {
    deliveryTerms: 'delivered',
    destination: LONG_TEXT,
    note: LONG_TEXT,
  });
  await sendMessage(buyer, target, 'W'.repeat(60));

  const page = await openApp(seller, DEVICE);
  await openTab(page, t('tabs.trades'));
  await checkScreen(page, 'my-lots', t('statuses.open'));
  await getLotCard(page).click();
  await checkAndGoBack(page, 'own-lot', 'lot.liveOffers');
  await openTab(page, t('trades.received.label'));
  await checkScreen(page, 'offers-received', buyer.tradingId);
  await getByTestId(page, 'negotiation-card').click();
  await checkAndGoBack(page, 'long-thread', 'terms.labels.value');

  await openTab(page, t('tabs.board'));
  await tapKey(page, 'lotForm.newTitle');
  await tapByPrefix(page, 'lot.variety');
  await checkScreen(page, 'picker', t('picker.otherHint'));
  await tapKey(page, 'names.shankar-6');
  await tapByPrefix(page, 'lot.market');
  await tapKey(page, 'names.akola');
  await fillFields(page, {
    [t('terms.labels.quantity')]: '47.8',
    [t('lot.askingPricePer', { unit: t('units.candy_one') })]: '5550',
  });
  await checkScreen(page, 'lot-step', '₹30,000');
  await tapKey(page, 'common.next');
  await tapKey(page, 'lotForm.keepPrice');
  await fillFields(page, {
    [t('quality.names.moisturePct')]: '8',
    [t('quality.names.trashPct')]: '3',
  });
  await checkScreen(page, 'quality-step', t('lot.cropYear'));
  await tapKey(page, 'common.next');
  await checkScreen(page, 'sample-step', t('sample.guide.title'));
  await chooseVideo(page, DEMO_CLIP, t('sample.pick'));
  await checkScreen(page, 'sample-preview', t('sample.remove'));
});

test('the screens of an admin fit and are accessible', async ({ openApp }) => {
  const applicant = await createUser({ status: 'pending' });
  const lot = await createOpenLot(await createUser(), { media: await uploadClip(PORTS, 'kapas') });
  const page = await openApp(await createUser({ language: LANGUAGE, isAdmin: true }), DEVICE);
  await tapKey(page, 'admin.title');
  await checkScreen(page, 'console', t('admin.users.title'));
  await tapByPrefix(page, 'admin.users.title');
  await checkAndGoBack(page, 'pending-users', 'firm.contactPerson');
  await tapByPrefix(page, 'admin.update.title');
  await checkAndGoBack(page, 'update-composer', 'admin.update.headline');
  await tapByPrefix(page, 'admin.search.title');
  await getField(page, t('settings.tradingId')).fill(applicant.tradingId);
  await tapKey(page, 'picker.search');
  await checkAndGoBack(page, 'user-search', 'firm.type');
  await tapByPrefix(page, 'admin.samples.title');
  await checkScreen(page, 'sample-queue', lot.code);
  await tapButton(page, new RegExp(lot.code));
  await checkScreen(page, 'sample-review', t('sample.checks.isClear'));
  await tapKey(page, 'admin.reject');
  await checkScreen(page, 'sample-rejection', t('admin.samples.rejectTitle'));
});
