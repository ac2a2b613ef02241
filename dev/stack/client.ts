import { FUNCTIONS_REGION } from '@ruisetu/domain/region';

import { API_KEY, LOOPBACK, type Ports, PROJECT_ID } from '../addresses';
import type { OutboxEntry } from '../standIns/outboxRoutes';

// Talks to a running stack over HTTP, as a device would.

export interface CallableResponse {
  result?: unknown;
  error?: { status: string; message: string };
}

async function postJson<Result>(url: string, body: unknown, idToken?: string): Promise<Result> {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (idToken !== undefined) headers.set('Authorization', `Bearer ${idToken}`);
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  return (await response.json()) as Result;
}

export function postCallable(
  ports: Ports,
  name: string,
  data: unknown,
  idToken?: string,
): Promise<CallableResponse> {
  return postJson(
    `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`,
    { data },
    idToken,
  );
}

export async function exchangeCustomToken(ports: Ports, token: string): Promise<string> {
  const url = `http://${LOOPBACK}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${API_KEY}`;
  return (await postJson<{ idToken: string }>(url, { token, returnSecureToken: true })).idToken;
}

/** Newest first. */
export async function fetchOutbox(
  ports: Ports,
  channel: OutboxEntry['channel'],
  to: string,
): Promise<OutboxEntry[]> {
  const response = await fetch(
    `http://${LOOPBACK}:${ports.standIns}/outbox/${channel}?to=${encodeURIComponent(to)}`,
  );
  return (await response.json()) as OutboxEntry[];
}

export async function fetchSignInCode(ports: Ports, phone: string): Promise<string> {
  const code = (await fetchOutbox(ports, 'sms', phone))[0]?.params?.[0];
  if (code === undefined) throw new Error(`The outbox has no SMS to ${phone}`);
  return code;
}
