import { call } from '@ruisetu/app/services/call';
import { signInWithToken } from '@ruisetu/app/services/session';

import { PROJECT_ID } from '../addresses';
import type { OutboxEntry } from '../standIns/outboxRoutes';
import { HOST, PORTS, STAND_IN_URL } from './serverAddress';

/** Newest first. */
export async function fetchSmsOutbox(): Promise<OutboxEntry[]> {
  return (await (await fetch(`${STAND_IN_URL}/outbox/sms`)).json()) as OutboxEntry[];
}

/** Clears the number's send history, so that switching accounts never meets the hourly limit. */
async function resetSendLimit(phone: string): Promise<void> {
  const documents = `http://${HOST}:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  await fetch(`${documents}/signInCodes/${encodeURIComponent(phone)}`, {
    method: 'DELETE',
    headers: { Authorization: 'Bearer owner' },
  });
}

/** Runs the real code flow, reading the code from the SMS outbox. */
export async function signInAsDemoAccount(phone: string): Promise<void> {
  await resetSendLimit(phone);
  await call('requestSignInCode', { phone, language: 'en' });
  const sms = (await fetchSmsOutbox()).find(({ to }) => to === phone);
  const code = sms?.params?.[0] ?? '';
  await signInWithToken((await call('verifySignInCode', { phone, code })).token);
}
