import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { startGateway, startSmtpServer } from '../testing/localServers';
import { createGatewaySender } from './gatewaySender';
import { createMailSender } from './mailSender';

describe('gateway sender', () => {
  const message = {
    to: '+919000012345',
    template: 'lot_match',
    language: 'mr',
    params: ['शंकर-6'],
    text: 'शंकर-6',
    idempotencyKey: 'key',
  };
  let gateway;
  beforeEach(async () => {
    gateway = await startGateway();
  });
  afterEach(() => gateway.close());

  function sendMessage(options = {}) {
    return createGatewaySender({ url: gateway.url, token: 'secret', ...options })(message);
  }

  test('posts the message as JSON with the bearer token', async () => {
    await sendMessage();
    expect(gateway.requests).toMatchObject([
      { body: message, headers: { authorization: 'Bearer secret' } },
    ]);
  });

  test('rejects an error status', async () => {
    gateway.status = 503;
    await expect(sendMessage()).rejects.toThrow('HTTP 503');
  });

  test('times out when the gateway hangs', async () => {
    gateway.status = null;
    await expect(sendMessage({ timeoutMs: 50 })).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});

describe('mail sender', () => {
  const addresses = { from: 'app@example.com', to: 'operator@example.com' };
  const mail = { subject: 'New registration', text: 'TR-12345 is waiting.' };

  test('delivers to the operator', async () => {
    const smtp = await startSmtpServer();
    onTestFinished(smtp.close);
    await createMailSender({ url: smtp.url, ...addresses })(mail);
    expect(smtp.messages).toEqual([
      expect.stringMatching(/To: operator@example.com[^]*TR-12345 is waiting/),
    ]);
  });

  test('times out when the server never greets', async () => {
    const smtp = await startSmtpServer({ onConnect: () => {} });
    onTestFinished(smtp.close);
    await expect(
      createMailSender({ url: smtp.url, ...addresses, timeoutMs: 200 })(mail),
    ).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});
