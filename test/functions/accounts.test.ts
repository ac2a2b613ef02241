import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, test } from 'vitest';

import { PROJECT_ID } from '../../dev/addresses';
import { registerFirm, runMutation } from '../../dev/demo/builders';
import { collections } from '../../functions/database';
import { executeAction } from '../../functions/executeAction';
import {
  buildFirm,
  createNegotiation,
  createUser,
  generatePhone,
  readLot,
  readNegotiation,
  readNotifications,
  readProfile,
  readSendLog,
} from '../support/market';
import { expectRefusal } from './helpers';

let admin;
beforeAll(async () => {
  admin = await createUser({ isAdmin: true });
});

const saveFirm = (userId, firm) => runMutation(userId, 'saveFirm', { firm, language: 'en' });
const reviewUser = (userId, verdict) =>
  runMutation(admin.id, 'reviewUser', { userId, revision: 1, verdict });
const setSuspended = (user, isSuspended) =>
  runMutation(admin.id, 'setUserSuspended', { userId: user.id, isSuspended });

describe('registration', () => {
  test('creates a pending profile with a trading ID', async () => {
    expect(await readProfile(await registerFirm(generatePhone(), buildFirm()))).toMatchObject({
      status: 'pending',
      isAdmin: false,
      tradingId: expect.stringMatching(/^TR-\d{5}$/),
    });
  });

  test('gives two firms of one name different trading IDs', async () => {
    const firm = buildFirm();
    const first = await readProfile(await registerFirm(generatePhone(), firm));
    const second = await readProfile(await registerFirm(generatePhone(), firm));
    expect(second.tradingId).not.toBe(first.tradingId);
  });

  test('keeps identity fields out of the profile', async () => {
    const profile = await readProfile(await registerFirm(generatePhone(), buildFirm()));
    expect(
      ['firmName', 'contactPerson', 'phone', 'whatsapp', 'gst'].filter((field) => field in profile),
    ).toEqual([]);
  });

  test('normalises typed input', async () => {
    const userId = await registerFirm(
      generatePhone(),
      buildFirm({ gst: ' 27 abcde 1234 f1z0', whatsapp: '090000 12345' }),
    );
    expect(await executeAction('getOwnFirm', {}, userId)).toMatchObject({
      gst: '27ABCDE1234F1Z0',
      whatsapp: '+919000012345',
    });
  });

  test.each([
    [{ gst: '123456789012345' }, 'invalidGstin'],
    [{ state: 'Atlantis' }, 'required'],
    [{ status: 'approved' }, 'invalidInput'],
    [{ isAdmin: true }, 'invalidInput'],
  ])('refuses %j', (overrides, code) =>
    expectRefusal(registerFirm(generatePhone(), buildFirm(overrides)), code),
  );

  test('mails the operator', async () => {
    const id = await registerFirm(generatePhone(), buildFirm());
    await expect.poll(() => readSendLog({ id }, 'mail')).toMatchObject([{ status: 'sent' }]);
  });
});

describe('review', () => {
  test('the queue flags a wrong and a duplicated GST number', async () => {
    const firm = buildFirm({ gst: '24AAAAA0000A1Z9' });
    await registerFirm(generatePhone(), firm);
    const userId = await registerFirm(generatePhone(), firm);
    await collections.profiles.doc(userId).update({ createdAt: 0 });

    const { users } = await executeAction('listPendingUsers', {}, admin.id);
    expect(users[0]).toMatchObject({
      profile: { id: userId },
      hasGstChecksumError: true,
      hasDuplicateGst: true,
    });
  });

  test('an approval alerts the user', async () => {
    const user = await createUser({ status: 'pending' });
    await reviewUser(user.id, { decision: 'approve' });
    expect(await readNotifications(user, 'accountApproved')).toMatchObject([{ kind: 'account' }]);
  });

  test('a rejection needs a reason', async () => {
    const user = await createUser({ status: 'pending' });
    await expectRefusal(reviewUser(user.id, { decision: 'reject', reason: ' ' }), 'required');
  });

  test('details that changed after the admin read them cannot be approved', async () => {
    const user = await createUser({ status: 'pending' });
    await saveFirm(user.id, buildFirm());
    await expectRefusal(reviewUser(user.id, { decision: 'approve' }), 'staleUser');
  });
});

describe('an approved firm', () => {
  test.each([{ firmName: 'Another Firm' }, { gst: '24AAAAA0000A1Z8' }])(
    'cannot change to %j',
    async (change) => {
      const user = await createUser();
      await expectRefusal(
        saveFirm(user.id, buildFirm({ firmName: user.firmName, gst: user.gst, ...change })),
        'firmLocked',
      );
    },
  );

  test('stays approved after changing its other details', async () => {
    const { id, firmName, gst } = await createUser();
    await saveFirm(id, buildFirm({ firmName, gst, district: 'Wardha' }));
    expect(await readProfile(id)).toMatchObject({ status: 'approved', district: 'Wardha' });
  });
});

describe('suspension', () => {
  test('withdraws the open lots of the user', async () => {
    const { seller, lot } = await createNegotiation();
    await setSuspended(seller, true);
    expect((await readLot(lot.id)).status).toBe('withdrawn');
  });

  test.each(['buyer', 'seller'])('of the %s cancels an active negotiation', async (side) => {
    const scenario = await createNegotiation();
    await setSuspended(scenario[side], true);
    expect(await readNegotiation(scenario.target)).toMatchObject({
      status: 'cancelled',
      endReason: 'partyUnavailable',
    });
  });

  test('can be lifted', async () => {
    const user = await createUser({ status: 'suspended' });
    await setSuspended(user, false);
    expect((await readProfile(user.id)).status).toBe('approved');
  });

  test('cannot be lifted after a deletion request', async () => {
    const user = await createUser();
    await runMutation(user.id, 'requestAccountDeletion', {});
    await expectRefusal(setSuspended(user, false), 'deletionPending');
  });

  test('cannot be used to approve a pending user', async () => {
    await expectRefusal(setSuspended(await createUser({ status: 'pending' }), false), 'staleUser');
  });

  test('of the calling admin is refused', () =>
    expectRefusal(setSuspended(admin, true), 'ownAccount'));
});

test('the operator script makes a registered user an admin', async () => {
  const user = await createUser({ status: 'pending' });
  const env = { ...process.env, GOOGLE_CLOUD_PROJECT: PROJECT_ID };
  await promisify(execFile)('npm', ['run', 'make-admin', '--', user.phone], { env });
  expect(await readProfile(user.id)).toMatchObject({ status: 'approved', isAdmin: true });
});
