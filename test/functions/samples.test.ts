import { buildLotInput } from '@ruisetu/domain/testing/fixtures';
import { beforeEach, describe, expect, test } from 'vitest';

import { readDocument, runMutation, VERIFY_VERDICT } from '../../dev/demo/builders';
import { collections } from '../../functions/database';
import {
  createOpenLot,
  createUser,
  generateMedia,
  readLot,
  readNotifications,
  readQuery,
  readSendLog,
  submitOffer,
} from '../support/market';
import { expectRefusal } from './helpers';

const REJECT_VERDICT = { decision: 'reject', reason: 'identifies', note: 'A signboard at 0:05' };
let admin;
let seller;
let lot;

beforeEach(async () => {
  [admin, seller] = await Promise.all([createUser({ isAdmin: true }), createUser()]);
  lot = await createOpenLot(seller, { media: generateMedia() });
});

function reviewSample(verdict, reviewer = admin) {
  return runMutation(reviewer.id, 'reviewSample', {
    lotId: lot.id,
    sampleRevision: lot.sampleRevision,
    verdict,
  });
}
const setSample = (media) => runMutation(seller.id, 'setLotSample', { lotId: lot.id, media });
const editLot = (overrides) =>
  runMutation(seller.id, 'saveLot', { lotId: lot.id, lot: buildLotInput(overrides) });
const readSampleStatus = async () => (await readLot(lot.id)).sampleStatus;

const REVIEWED_CHANGES = [
  ['video', () => setSample(generateMedia())],
  ['product', () => editLot({ product: 'bale' })],
  ['variety', () => editLot({ variety: 'h-4' })],
  ['quality', () => editLot({ trashPct: 2 })],
];

test('a new sample is unverified', () => {
  expect(lot.sampleStatus).toBe('unverified');
});

test('a new sample is mailed to the operator', async () => {
  await expect.poll(() => readSendLog(seller, 'mail')).toMatchObject([{ status: 'sent' }]);
});

describe('verifying', () => {
  test('records the date and the lot code check', async () => {
    await reviewSample({ ...VERIFY_VERDICT, showsLotCode: true });
    expect(await readLot(lot.id)).toMatchObject({
      sampleStatus: 'verified',
      sampleVerifiedAt: expect.any(Number),
      sampleShowsLotCode: true,
    });
  });

  test('logs who decided and when', async () => {
    await reviewSample(VERIFY_VERDICT);
    expect(await readQuery(collections.adminLog.where('targetId', '==', lot.id))).toMatchObject([
      { adminId: admin.id, action: 'verifySample', createdAt: expect.any(Number) },
    ]);
  });

  test.each(['isClear', 'matchesGrade', 'isAnonymous'])('needs the check %s', (check) =>
    expectRefusal(reviewSample({ ...VERIFY_VERDICT, [check]: false }), 'invalidInput'),
  );

  test('is refused to a non-admin', () =>
    expectRefusal(reviewSample(VERIFY_VERDICT, seller), 'adminOnly'));

  test('is refused to an admin who owns the lot', async () => {
    lot = await createOpenLot(admin, { media: generateMedia() });
    await expectRefusal(reviewSample(VERIFY_VERDICT), 'ownSample');
  });

  test.each(REVIEWED_CHANGES)('is refused after a change of %s', async (_name, changeLot) => {
    await changeLot();
    await expectRefusal(reviewSample(VERIFY_VERDICT), 'staleSample');
  });
});

describe('a verified sample', () => {
  beforeEach(() => reviewSample(VERIFY_VERDICT));

  test('is announced to the seller', async () => {
    expect(await readNotifications(seller, 'sampleVerified')).toMatchObject([{ targetId: lot.id }]);
  });

  test.each(REVIEWED_CHANGES)('is unverified after a change of %s', async (_name, changeLot) => {
    await changeLot();
    expect(await readLot(lot.id)).toMatchObject({
      sampleStatus: 'unverified',
      sampleVerifiedAt: null,
    });
  });

  test('stays verified after a change of price and quantity', async () => {
    await editLot({ askingPrice: 7_600_000, quantity: 10_000 });
    expect(await readSampleStatus()).toBe('verified');
  });

  test('cannot be replaced after the first offer', async () => {
    await submitOffer(await createUser(), lot);
    await expectRefusal(setSample(generateMedia()), 'lotLocked');
  });
});

describe('a rejected sample', () => {
  beforeEach(() => reviewSample(REJECT_VERDICT));

  test('leaves no key on the public lot', async () => {
    expect(await readLot(lot.id)).toMatchObject({
      sampleStatus: 'rejected',
      videoKey: null,
      posterKey: null,
    });
  });

  test('keeps its keys and note in a private document', async () => {
    expect(await readDocument(collections.rejectedSamples.doc(lot.id))).toMatchObject({
      videoKey: lot.videoKey,
      note: REJECT_VERDICT.note,
    });
  });

  test('is announced to the seller with the reason', async () => {
    expect(await readNotifications(seller, 'sampleRejected')).toMatchObject([
      { values: { reason: 'identifies' } },
    ]);
  });

  test('can be replaced after the first offer', async () => {
    await submitOffer(await createUser(), await readLot(lot.id));
    await setSample(generateMedia());
    expect(await readSampleStatus()).toBe('unverified');
  });
});

test.each(['videoKey', 'posterKey'])('the %s of another lot cannot be attached', async (field) => {
  const media = { ...generateMedia(), [field]: lot[field] };
  await expectRefusal(createOpenLot(await createUser(), { media }), 'mediaKeyInUse');
});

test.each([{ videoKey: 'https://example.com/gin.mp4' }, { videoSeconds: 91 }])(
  'media with %j is refused',
  (overrides) => expectRefusal(setSample({ ...generateMedia(), ...overrides }), 'invalidInput'),
);
