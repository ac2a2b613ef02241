import { collections, readOptional, runTransaction } from '../database';
import type { FanOutJob } from '../documents';
import { RECIPIENT_READERS } from './recipientPages';
import { writeNotifications } from './writeNotifications';

/**
 * Notifies the recipients after `job.cursor`. The notifications and the new cursor commit
 * together, so a retried or concurrent run notifies nobody twice.
 */
export async function fanOutPage(jobId: string, job: FanOutJob): Promise<void> {
  const { recipients, nextCursor } = await RECIPIENT_READERS[job.kind](job);
  const reference = collections.jobs.doc(jobId);

  await runTransaction(async (transaction) => {
    const storedJob = await readOptional(transaction, reference);
    const isPagePending = storedJob?.kind === job.kind && storedJob.cursor === job.cursor;
    if (!isPagePending) return;

    writeNotifications(transaction, recipients, job.targetId, job.content, Date.now());
    if (nextCursor === null) transaction.delete(reference);
    else transaction.set(reference, { ...job, cursor: nextCursor });
  });
}
