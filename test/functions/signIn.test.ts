import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ruisetu/domain/time';
import { beforeEach, expect, test } from 'vitest';

import { readDocument } from '../../dev/demo/builders';
import { fetchOutbox, fetchSignInCode } from '../../dev/stack/client';
import { collections } from '../../functions/database';
import { executePublicAction } from '../../functions/executeAction';
import { createUser, generatePhone, readQuery } from '../support/market';
import { expectRefusal, PORTS, SENDERS } from './helpers';

const START = Date.now();
const DEPENDENCIES = { ...SENDERS, dailyCodeLimit: 1000 };
let phone;

beforeEach(() => {
  phone = generatePhone();
});

function requestCode({ elapsedMs = 0, language = 'en', ...overrides } = {}) {
  return executePublicAction(
    'requestSignInCode',
    { phone, language },
    { ...DEPENDENCIES, ...overrides },
    () => START + elapsedMs,
  );
}

async function receiveCode() {
  await requestCode();
  return fetchSignInCode(PORTS, phone);
}

/** Returns the user id in the custom token. */
async function verifyCode(code, elapsedMs = 0) {
  const { token } = await executePublicAction(
    'verifySignInCode',
    { phone, code },
    DEPENDENCIES,
    () => START + elapsedMs,
  );
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

test('the code signs a known number into its account', async () => {
  const user = await createUser();
  phone = user.phone;
  expect(await verifyCode(await receiveCode())).toBe(user.id);
});

test('a new number gets a random user id', async () => {
  expect(await verifyCode(await receiveCode())).toMatch(/^(?!.*\d{10})[A-Za-z0-9]{20}$/);
});

test('known and unknown numbers get the same reply', async () => {
  const unknownReply = await requestCode();
  ({ phone } = await createUser());
  expect(await requestCode()).toEqual(unknownReply);
});

test('the code is stored nowhere', async () => {
  const code = await receiveCode();
  const stored = [
    await readDocument(collections.signInCodes.doc(phone)),
    await readQuery(collections.sendLog.where('to', '==', phone)),
  ];
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('the SMS is in the requested language', async () => {
  await requestCode({ language: 'mr' });
  expect((await fetchOutbox(PORTS, 'sms', phone))[0].text).toContain('हा तुमचा RuiSetu कोड आहे');
});

test('a code works once', async () => {
  const code = await receiveCode();
  await verifyCode(code);
  await expectRefusal(verifyCode(code), 'codeExpired');
});

test('a code expires after five minutes', async () => {
  await expectRefusal(verifyCode(await receiveCode(), 5 * MINUTE_MS), 'codeExpired');
});

test('five wrong tries block the right code', async () => {
  const code = await receiveCode();
  for (let attempt = 0; attempt < 5; attempt += 1)
    await expectRefusal(verifyCode(getWrongCode(code)), 'wrongCode');
  await expectRefusal(verifyCode(code), 'tooManyAttempts');
});

test('a resend within 30 seconds is refused', async () => {
  await requestCode();
  await expectRefusal(requestCode({ elapsedMs: 29 * SECOND_MS }), 'resendTooSoon');
});

test('a number gets five codes in any hour', async () => {
  for (let index = 0; index < 5; index += 1)
    await requestCode({ elapsedMs: index * 30 * SECOND_MS });
  await expectRefusal(requestCode({ elapsedMs: HOUR_MS - 1 }), 'tooManyCodes');
  await expect(requestCode({ elapsedMs: HOUR_MS })).resolves.toEqual({});
});

test('the daily total applies across numbers', async () => {
  await requestCode();
  phone = generatePhone();
  await expectRefusal(requestCode({ dailyCodeLimit: 1 }), 'dailyCodeLimit');
});

test('a failed SMS is reported', async () => {
  await expectRefusal(
    requestCode({ sendSms: () => Promise.reject(new Error('Gateway down')) }),
    'smsFailed',
  );
});

test('a suspended user cannot sign in', async () => {
  ({ phone } = await createUser({ status: 'suspended' }));
  await expectRefusal(verifyCode(await receiveCode()), 'suspended');
});
