import type { Senders } from '../../functions/senders/types';
import { LOOPBACK } from '../addresses';
import type { OutboxEntry } from '../standIns/outboxRoutes';

/** Creates senders that deliver to the outbox of the stand-in server on `port`. */
export function createOutboxSenders(port: number): Senders {
  async function postEntry(entry: OutboxEntry): Promise<void> {
    const response = await fetch(`http://${LOOPBACK}:${port}/outbox`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(entry),
    });
    if (!response.ok) throw new Error(`Outbox responded with HTTP ${response.status}`);
  }

  return {
    sendSms: (message) => postEntry({ ...message, channel: 'sms' }),
    sendWhatsApp: (message) => postEntry({ ...message, channel: 'whatsapp' }),
    sendMail: (mail) => postEntry({ ...mail, channel: 'mail', to: 'operator' }),
  };
}
