import pMap from 'p-map';

import { collections } from '../database';
import { sendOnce } from '../senders/sendOnce';
import type { Senders } from '../senders/types';
import { fanOutPage } from './fanOutPage';
import { sendWhatsAppAlert } from './sendWhatsAppAlert';

const SEND_CONCURRENCY = 20;

/**
 * Runs a job to completion. Safe to call more than once, because triggers arrive at least once.
 * `getSenders` is called only for a send, so a missing setting does not block in-app alerts.
 */
export async function runJob(jobId: string, getSenders: () => Senders): Promise<void> {
  const reference = collections.jobs.doc(jobId);
  const job = (await reference.get()).data();
  if (!job) return;

  switch (job.kind) {
    case 'lotMatch':
    case 'marketUpdate':
      await fanOutPage(jobId, job);
      return runJob(jobId, getSenders);
    case 'whatsapp':
      await pMap(
        job.notifications,
        (notification) =>
          sendWhatsAppAlert(notification, (message) => getSenders().sendWhatsApp(message)),
        { concurrency: SEND_CONCURRENCY },
      );
      break;
    case 'mail':
      await sendOnce(
        jobId,
        { channel: 'mail', userId: job.userId, to: 'operator', template: job.mail.subject },
        () => getSenders().sendMail(job.mail),
      );
      break;
  }
  await reference.delete();
}
