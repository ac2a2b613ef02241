import { randomUUID } from 'node:crypto';

import { CONTRACT } from '@ruisetu/domain';
import { buildLotInput } from '@ruisetu/domain/testing/fixtures';
import { getAuth } from 'firebase-admin/auth';
import { beforeAll, describe, expect, test } from 'vitest';

import { createOfferInput, VERIFY_VERDICT } from '../../dev/demo/builders';
import { exchangeCustomToken, postCallable } from '../../dev/stack/client';
import { collections } from '../../functions/database';
import { executeAction } from '../../functions/executeAction';
import {
  buildFirm,
  createDraft,
  createNegotiation,
  createUser,
  generateMedia,
  readLot,
  readTimeline,
} from '../support/market';
import { expectRefusal, PORTS } from './helpers';

/** Returns a valid `[caller, input]` for every authenticated callable, and the documents involved. */
async function createScenario() {
  const { seller, buyer, lot, target } = await createNegotiation({
    lot: { media: generateMedia() },
    offer: { quantity: 5000 },
  });
  const [admin, applicant, draft] = await Promise.all([
    createUser({ isAdmin: true }),
    createUser({ status: 'pending' }),
    createDraft(seller),
  ]);
  const { negotiationId } = target;
  const lotId = lot.id;
  const calls = {
    saveFirm: [applicant, { firm: buildFirm(), language: 'en' }],
    getOwnFirm: [seller, {}],
    requestAccountDeletion: [seller, {}],
    saveLot: [seller, { lotId: draft.id, lot: buildLotInput() }],
    setLotSample: [seller, { lotId: draft.id, media: generateMedia() }],
    publishLot: [seller, { lotId: draft.id }],
    changeLotPrice: [seller, { lotId, askingPrice: 7_500_000 }],
    withdrawLot: [seller, { lotId }],
    deleteLot: [seller, { lotId }],
    submitOffer: [admin, { lotId, lotRevision: lot.revision, offer: createOfferInput(lot) }],
    respondOffer: [
      seller,
      { ...target, response: { move: 'counter', offer: createOfferInput(lot) } },
    ],
    acceptOffer: [seller, target],
    sendMessage: [buyer, { negotiationId, body: 'Hello' }],
    markThreadRead: [seller, { negotiationId, sequence: 1 }],
    getContact: [buyer, { negotiationId }],
    listPendingUsers: [admin, {}],
    reviewUser: [admin, { userId: applicant.id, revision: 1, verdict: { decision: 'approve' } }],
    findUser: [admin, { tradingId: buyer.tradingId }],
    setUserSuspended: [admin, { userId: buyer.id, isSuspended: true }],
    reviewSample: [admin, { lotId, sampleRevision: lot.sampleRevision, verdict: VERIFY_VERDICT }],
    postMarketUpdate: [admin, { title: 'Title', body: 'Body' }],
  };
  const references = [
    collections.lots.doc(lotId),
    collections.lots.doc(draft.id),
    collections.negotiations.doc(negotiationId),
    collections.profiles.doc(applicant.id),
    collections.profiles.doc(buyer.id),
  ];
  return { calls, references };
}

const isMutation = (name) => 'requestId' in CONTRACT[name].input.shape;
const listNames = (...levels) =>
  Object.keys(CONTRACT).filter((name) => levels.includes(CONTRACT[name].access));

function addRequestId(name, input) {
  return isMutation(name) ? { ...input, requestId: randomUUID() } : input;
}

describe.each([
  ['signed out', null, listNames('signedIn', 'approved', 'admin'), 'signedOut'],
  [
    'suspended',
    { status: 'suspended', isAdmin: true },
    listNames('signedIn', 'approved', 'admin'),
    'suspended',
  ],
  ['pending', { status: 'pending' }, listNames('approved', 'admin'), 'notApproved'],
  ['rejected', { status: 'rejected' }, listNames('approved', 'admin'), 'notApproved'],
  [
    'not an admin',
    {},
    [
      'listPendingUsers',
      'reviewUser',
      'findUser',
      'setUserSuspended',
      'reviewSample',
      'postMarketUpdate',
    ],
    'adminOnly',
  ],
])('a caller who is %s', (_description, profile, names, code) => {
  let calls;
  let caller;
  beforeAll(async () => {
    ({ calls } = await createScenario());
    caller = profile && (await createUser(profile));
  });

  test.each(names)('cannot call %s', (name) =>
    expectRefusal(executeAction(name, addRequestId(name, calls[name][1]), caller?.id), code),
  );
});

describe('a request id', () => {
  // A deletion suspends its caller, who is then refused before the receipt is read.
  const repeatableNames = Object.keys(CONTRACT).filter(
    (name) => isMutation(name) && name !== 'requestAccountDeletion',
  );

  test.each(repeatableNames)('makes a repeated %s act once', async (name) => {
    const { calls, references } = await createScenario();
    const [caller, input] = calls[name];
    const data = addRequestId(name, input);
    const callAndObserve = async () => ({
      result: await executeAction(name, data, caller.id),
      updateTimes: await Promise.all(
        references.map(async (reference) => (await reference.get()).updateTime),
      ),
    });

    const first = await callAndObserve();
    expect(await callAndObserve()).toEqual(first);
  });

  test('makes two simultaneous accepts act once', async () => {
    const { seller, lot, target } = await createNegotiation({ offer: { quantity: 5000 } });
    const data = addRequestId('acceptOffer', target);
    await Promise.all([
      executeAction('acceptOffer', data, seller.id),
      executeAction('acceptOffer', data, seller.id),
    ]);
    expect((await readLot(lot.id)).remaining).toBe(15_000);
  });

  test('is scoped to its user', async () => {
    const { seller, buyer, target } = await createNegotiation();
    const data = addRequestId('sendMessage', {
      negotiationId: target.negotiationId,
      body: 'Hello',
    });
    await executeAction('sendMessage', data, seller.id);
    await executeAction('sendMessage', data, buyer.id);
    expect((await readTimeline(target)).map(({ kind }) => kind)).toEqual([
      'offer',
      'message',
      'message',
    ]);
  });
});

describe('over HTTP', () => {
  async function postSaveLot(user, lot) {
    const idToken =
      user && (await exchangeCustomToken(PORTS, await getAuth().createCustomToken(user.id)));
    return postCallable(
      PORTS,
      'saveLot',
      addRequestId('saveLot', { lotId: randomUUID(), lot }),
      idToken,
    );
  }

  test('a valid call returns its output', async () => {
    expect(await postSaveLot(await createUser(), buildLotInput())).toEqual({
      result: { wasMasked: false },
    });
  });

  test('a call without a token is unauthenticated', async () => {
    expect((await postSaveLot(undefined, buildLotInput())).error.status).toBe('UNAUTHENTICATED');
  });

  test('invalid input names its code and field', async () => {
    expect(
      (await postSaveLot(await createUser(), buildLotInput({ moisturePct: 35 }))).error,
    ).toMatchObject({
      status: 'INVALID_ARGUMENT',
      details: { code: 'outOfRange', values: { field: 'lot.moisturePct' } },
    });
  });
});
