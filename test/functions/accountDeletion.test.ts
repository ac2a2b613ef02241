import { DAY_MS } from '@ruisetu/domain/time';
import { getAuth } from 'firebase-admin/auth';
import { beforeAll, describe, expect, test } from 'vitest';

import { runMutation } from '../../dev/demo/builders';
import { waitForJobs } from '../../dev/stack/waitForJobs';
import { wipeDeletedAccounts } from '../../functions/accounts/wipeDeletedAccounts';
import { collections, database } from '../../functions/database';
import { executeAction, executePublicAction } from '../../functions/executeAction';
import {
  createOpenLot,
  createUser,
  generateWord,
  readNegotiation,
  readProfile,
  readQuery,
  readTimeline,
  sendMessage,
  submitOffer,
} from '../support/market';
import { SENDERS } from './helpers';

test.each(['pending', 'rejected', 'approved'])(
  'a deletion request suspends a user who is %s at once',
  async (status) => {
    const user = await createUser({ status });
    await runMutation(user.id, 'requestAccountDeletion', {});
    expect(await readProfile(user.id)).toMatchObject({
      status: 'suspended',
      deletionRequestedAt: expect.any(Number),
    });
  },
);

test('a suspension without a deletion request is never wiped', async () => {
  const user = await createUser({ status: 'suspended' });
  await wipeDeletedAccounts(Date.now() + 100 * DAY_MS);
  expect((await collections.identities.doc(user.id).get()).exists).toBe(true);
});

describe('29 days after a broker with a deal asks for deletion', () => {
  const [clientName, note, message] = [generateWord(), generateWord(), generateWord()];
  let broker;
  let seller;
  let target;

  beforeAll(async () => {
    broker = await createUser({ firmType: 'broker', whatsappOptIn: true });
    seller = await createUser();
    await getAuth().createUser({ uid: broker.id });
    await executePublicAction(
      'requestSignInCode',
      { phone: broker.phone, language: 'en' },
      { ...SENDERS, dailyCodeLimit: 1000 },
    );
    await collections.savedMatches.doc(`${broker.id}_0`).set({ userId: broker.id });
    target = await submitOffer(broker, await createOpenLot(seller), {
      note,
      brokerage: { clientName, pct: 0.5, payer: 'buyer' },
    });
    await runMutation(seller.id, 'acceptOffer', target);
    await sendMessage(broker, target, message);
    await sendMessage(seller, target, 'Thank you');
    await waitForJobs();
    await runMutation(broker.id, 'requestAccountDeletion', {});
    await wipeDeletedAccounts(Date.now() + 29 * DAY_MS);
  });

  test('no document holds their identity, client, note or message', async () => {
    const snapshots = await Promise.all(
      [...Object.values(collections), database.collectionGroup('timeline')].map((query) =>
        query.get(),
      ),
    );
    const dump = JSON.stringify(
      snapshots.flatMap(({ docs }) => docs.map((document) => [document.id, document.data()])),
    );
    const { firmName, contactPerson, phone, whatsapp, gst } = broker;
    expect(
      [firmName, contactPerson, phone, whatsapp, gst, clientName, note, message].filter((value) =>
        dump.includes(value),
      ),
    ).toEqual([]);
  });

  test.each(['savedMatches', 'notifications', 'requestReceipts', 'sendLog'])(
    'they have no %s',
    async (name) => {
      expect(await readQuery(collections[name].where('userId', '==', broker.id))).toEqual([]);
    },
  );

  test('their Auth user is gone', async () => {
    await expect(getAuth().getUser(broker.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('the deal keeps their trading ID', async () => {
    expect(await readNegotiation(target)).toMatchObject({
      status: 'agreed',
      tradingIds: { buyer: broker.tradingId },
    });
  });

  test('the other party keeps their own message', async () => {
    expect((await readTimeline(target)).at(-1).body).toBe('Thank you');
  });

  test('getContact returns no contact', async () => {
    expect(
      await executeAction('getContact', { negotiationId: target.negotiationId }, seller.id),
    ).toEqual({ contact: null });
  });
});
