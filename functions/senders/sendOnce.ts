import { DAY_MS } from '@ruisetu/domain/time';
import { warn } from 'firebase-functions/logger';

import { collections, readOptional, runTransaction } from '../database';
import type { SendLogEntry } from '../documents';

const LOG_LIFETIME_MS = 90 * DAY_MS;

type SendDescription = Pick<SendLogEntry, 'channel' | 'userId' | 'to' | 'template'>;

/**
 * Calls `send` at most once for `logId` and records the outcome. A failure is logged and
 * returned, not thrown. The log holds no message text, because an SMS contains a sign-in code.
 */
export async function sendOnce(
  logId: string,
  description: SendDescription,
  send: () => Promise<void>,
): Promise<SendLogEntry['status']> {
  const reference = collections.sendLog.doc(logId);
  const existingEntry = await runTransaction(async (transaction) => {
    const entry = await readOptional(transaction, reference);
    if (entry) return entry;
    const createdAt = Date.now();
    const deleteAt = new Date(createdAt + LOG_LIFETIME_MS);
    transaction.set(reference, {
      ...description,
      status: 'sending',
      error: null,
      createdAt,
      deleteAt,
    });
    return null;
  });
  if (existingEntry) return existingEntry.status;

  try {
    await send();
  } catch (error) {
    warn('Send failed', { logId, channel: description.channel, error: String(error) });
    await reference.update({ status: 'failed', error: String(error) });
    return 'failed';
  }
  await reference.update({ status: 'sent' });
  return 'sent';
}
