import { readFileSync } from 'node:fs';

import {
  buildRecording,
  MODEL_TAG,
  PHONE_MODEL,
  POSITION,
  POSITION_TAG,
} from '@ruisetu/domain/testing/mp4';

import { runMutation, uploadClip, VERIFY_VERDICT } from '../../dev/demo/builders';
import { createOpenLot, createUser, generateMedia } from '../support/market';
import {
  chooseOption,
  chooseVideo,
  DEMO_CLIP,
  getButton,
  getField,
  getLotCard,
  getText,
  openLot,
  openSampleStep,
  openTab,
  playSample,
  readVideoProperty,
  tapButton,
  toggleCheckbox,
} from './actions';
import { expect, PORTS, test } from './fixtures';

const UPLOAD_URL = '**/media';
/** A browser may not know the type of a `.MOV` file, so the content alone must decide. */
const buildFile = (buffer) => ({
  name: 'sample.MOV',
  mimeType: 'application/octet-stream',
  buffer,
});

async function createLotWithClip() {
  const seller = await createUser();
  return { seller, lot: await createOpenLot(seller, { media: await uploadClip(PORTS, 'lint') }) };
}

async function openReview(openApp, seller) {
  const page = await openApp(await createUser({ isAdmin: true }));
  await tapButton(page, 'Admin console');
  await tapButton(page, /^Samples to verify/);
  await tapButton(page, new RegExp(seller.tradingId));
  return page;
}

/** Fails the first `failureCount` uploads, and returns the list of attempts. */
async function failUploads(page, failureCount) {
  const attempts = [];
  await page.route(UPLOAD_URL, (route) =>
    attempts.push(route.request()) <= failureCount ? route.abort() : route.continue(),
  );
  return attempts;
}

async function publishWithVideo(page, file = DEMO_CLIP) {
  await openSampleStep(page);
  await chooseVideo(page, file);
  await tapButton(page, 'Publish');
}

test('a seller uploads, an admin verifies, and the buyer sees it live and plays it', async ({
  openApp,
}) => {
  const seller = await createUser();
  await publishWithVideo(await openApp(seller));
  const buyerPage = await openApp(await createUser());
  await getLotCard(buyerPage, seller.tradingId).click();
  await getButton(buyerPage, 'Unverified').waitFor();

  const adminPage = await openReview(openApp, seller);
  await playSample(adminPage);
  for (const check of ['Lot code', 'close, sharp', 'stated product'])
    await toggleCheckbox(adminPage, check);
  await expect(getButton(adminPage, 'Verify sample')).toBeDisabled();
  await toggleCheckbox(adminPage, 'No name');
  await tapButton(adminPage, 'Verify sample');

  await tapButton(buyerPage, /^Verified \d+ \w+ · filmed for this lot$/);
  await expect(buyerPage.getByRole('dialog')).toContainText('The quality figures are the seller’s');
  await tapButton(buyerPage, 'Close');
  await playSample(buyerPage);
});

test('a rejected sample shows its reason and can be replaced', async ({ openApp }) => {
  const { seller, lot } = await createLotWithClip();
  const adminPage = await openReview(openApp, seller);
  await tapButton(adminPage, 'Reject');
  await chooseOption(adminPage, 'Too dark, far or blurred');
  await getField(adminPage, 'Note to the seller').fill('Film it outside');
  await tapButton(adminPage, 'Reject');
  await expect(adminPage.getByRole('dialog')).toHaveCount(0);

  const page = await openApp(seller);
  await openLot(page, lot);
  await expect(getText(page, 'Too dark, far or blurred')).toBeVisible();
  await expect(getText(page, 'Film it outside')).toBeVisible();
  await tapButton(page, 'Replace video');
  await chooseVideo(page, DEMO_CLIP);
  await tapButton(page, 'Save');
  await expect(getText(page, 'Your video is waiting for review')).toBeVisible();
});

test('editing a quality value resets the verification', async ({ openApp }) => {
  const { seller, lot } = await createLotWithClip();
  const admin = await createUser({ isAdmin: true });
  await runMutation(admin.id, 'reviewSample', {
    lotId: lot.id,
    sampleRevision: lot.sampleRevision,
    verdict: VERIFY_VERDICT,
  });
  const page = await openApp(seller);
  await openLot(page, lot);
  await tapButton(page, 'Edit');
  await tapButton(page, 'Next');
  await getField(page, 'Trash').fill('2');
  await tapButton(page, 'Next');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Unverified')).toBeVisible();
});

test('an admin is told when the sample changes during the review', async ({ openApp }) => {
  const { seller, lot } = await createLotWithClip();
  const page = await openReview(openApp, seller);
  await toggleCheckbox(page, 'close, sharp');
  await runMutation(seller.id, 'setLotSample', {
    lotId: lot.id,
    media: await uploadClip(PORTS, 'kapas'),
  });
  await tapButton(page, 'Review the new version');
  await expect(page.getByRole('checkbox', { name: 'close, sharp' })).not.toBeChecked();
});

test('the stored video has no position or phone model', async ({ openApp }) => {
  const page = await openApp(await createUser());
  const taggedClip = Buffer.concat([readFileSync(DEMO_CLIP), POSITION_TAG, MODEL_TAG]);
  await publishWithVideo(page, buildFile(taggedClip));
  await getButton(page, 'Withdraw').waitFor();
  await playSample(page);

  const stored = await (await page.request.get(await readVideoProperty(page, 'src'))).body();
  expect([stored.length, stored.includes(POSITION), stored.includes(PHONE_MODEL)]).toEqual([
    taggedClip.length,
    false,
    false,
  ]);
});

test('an unusable file is refused with its reason, before any upload', async ({ openApp }) => {
  const page = await openApp(await createUser());
  const attempts = await failUploads(page, 0);
  await openSampleStep(page);
  for (const [buffer, message] of [
    [Buffer.alloc(0), 'This file is empty'],
    [Buffer.from('A price list, not a video'), 'not a complete MP4 or MOV video'],
    [buildRecording({ seconds: 120 }), 'This video is 120 seconds long. The limit is 90 seconds.'],
  ]) {
    await chooseVideo(page, buildFile(buffer));
    await expect(getText(page, message)).toBeVisible();
  }
  expect(attempts).toEqual([]);
});

test('an upload that fails twice is retried and published', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await failUploads(page, 2);
  await publishWithVideo(page);
  await expect(getText(page, 'Your video is waiting for review')).toBeVisible();
});

test('an upload that keeps failing leaves a draft that resumes from My lots', async ({
  openApp,
}) => {
  const page = await openApp(await createUser());
  const attempts = await failUploads(page, 4);
  await publishWithVideo(page);
  await expect(getText(page, 'Your lot is kept as a draft')).toBeVisible();
  expect(attempts).toHaveLength(4);

  await tapButton(page, 'Back');
  await openTab(page, 'My trades');
  await getLotCard(page, 'Draft').click();
  await tapButton(page, 'Finish and publish');
  await tapButton(page, 'Publish');
  await expect(getText(page, 'Your video is waiting for review')).toBeVisible();
});

test('an upload can be cancelled', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.route(UPLOAD_URL, () => {});
  await publishWithVideo(page);
  await page.getByRole('progressbar', { name: 'Uploading video' }).waitFor();
  await tapButton(page, 'Cancel');
  await expect(getText(page, 'The upload was cancelled')).toBeVisible();
});

test('the board loads posters and no video', async ({ openApp }) => {
  const { lot } = await createLotWithClip();
  const page = await openApp(await createUser());
  const listRequests = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  await expect.poll(listRequests).toContain(lot.posterKey);
  expect(await listRequests()).not.toContain('.mp4');
});

test('the player seeks, mutes and goes full screen', async ({ openApp }) => {
  const { lot } = await createLotWithClip();
  const page = await openApp(await createUser());
  await openLot(page, lot);
  await playSample(page);

  await page.getByRole('slider').click();
  await expect
    .poll(() => readVideoProperty(page, 'currentTime'), { timeout: 5000 })
    .toBeGreaterThan(12);
  await tapButton(page, 'Mute');
  expect(await readVideoProperty(page, 'muted')).toBe(true);
  await tapButton(page, 'Full screen');
  await expect.poll(() => page.evaluate(() => document.fullscreenElement?.tagName)).toBe('VIDEO');
});

test('the player pauses when the buyer leaves', async ({ openApp }) => {
  const { lot } = await createLotWithClip();
  const page = await openApp(await createUser());
  await openLot(page, lot);
  await playSample(page);
  await tapButton(page, 'Make offer');
  await expect.poll(() => readVideoProperty(page, 'paused')).toBe(true);
});

test('the player says when the video cannot load', async ({ openApp }) => {
  const lot = await createOpenLot(await createUser(), {
    media: { ...generateMedia(), posterKey: null },
  });
  const page = await openApp(await createUser());
  await page.route('**/*.mp4', (route) => route.abort());
  await openLot(page, lot);
  await tapButton(page, /^Play the sample/);
  await expect(getText(page, 'The video could not be played.')).toBeVisible();
});
