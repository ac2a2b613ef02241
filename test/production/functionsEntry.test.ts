import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { exchangeCustomToken, postCallable } from '../../dev/stack/client';
import { Stack } from '../../dev/stack/Stack';
import { startGateway, startSmtpServer } from '../../functions/testing/localServers';
import {
  buildFirm,
  createOpenLot,
  createUser,
  generatePhone,
  readNotifications,
  readSendLog,
  submitOffer,
} from '../support/market';

const stack = new Stack('productionTest');
let gateway;
let smtp;

beforeAll(async () => {
  [gateway, smtp] = await Promise.all([startGateway(), startSmtpServer()]);
  const settings = {
    SMS_GATEWAY_URL: `${gateway.url}/sms`,
    WHATSAPP_GATEWAY_URL: `${gateway.url}/whatsapp`,
    GATEWAY_TOKEN: 'gateway-token',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'app@example.com',
    OPERATOR_EMAIL: 'operator@example.com',
    DAILY_CODE_LIMIT: '100',
  };
  return stack.startForTests(() =>
    stack.startBackend({ functionsEntry: 'functions/index.ts', settings }),
  );
});

afterAll(() => {
  gateway.close();
  smtp.close();
});

/** Returns an ID token. */
async function signIn(phone) {
  await postCallable(stack.ports, 'requestSignInCode', { phone, language: 'en' });
  const [code] = gateway.requests.find(({ path, body }) => path === '/sms' && body.to === phone)
    .body.params;
  const { result } = await postCallable(stack.ports, 'verifySignInCode', { phone, code });
  return exchangeCustomToken(stack.ports, result.token);
}

test('a user signs in with the code that the SMS gateway received', async () => {
  const user = await createUser();
  const { result } = await postCallable(stack.ports, 'getOwnFirm', {}, await signIn(user.phone));
  expect(result.firmName).toBe(user.firmName);
});

test('a registration is mailed to the operator by SMTP', async () => {
  const input = { requestId: randomUUID(), firm: buildFirm(), language: 'en' };
  await postCallable(stack.ports, 'saveFirm', input, await signIn(generatePhone()));
  await expect
    .poll(() => smtp.messages)
    .toEqual([expect.stringMatching(/To: operator@example.com[^]*registration TR-\d+/)]);
});

test('a hanging WhatsApp gateway is logged as a failure, and the in-app alert remains', async () => {
  gateway.status = null;
  onTestFinished(() => Object.assign(gateway, { status: 200 }));
  const seller = await createUser({ whatsappOptIn: true });
  await submitOffer(await createUser(), await createOpenLot(seller));

  await expect
    .poll(() => readSendLog(seller, 'whatsapp'))
    .toMatchObject([{ status: 'failed', error: expect.stringContaining('TimeoutError') }]);
  expect(await readNotifications(seller, 'offerReceived')).toHaveLength(1);
});
