import { type MessageSender, SEND_TIMEOUT_MS } from './types';

interface GatewayOptions {
  url: string;
  token: string;
  timeoutMs?: number;
}

/** Creates a sender that posts each message as JSON and rejects on any status but 2xx. */
export function createGatewaySender({
  url,
  token,
  timeoutMs = SEND_TIMEOUT_MS,
}: GatewayOptions): MessageSender {
  return async (message) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
      body: JSON.stringify(message),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`Gateway responded with HTTP ${response.status}`);
  };
}
