import { setTimeout as delay } from 'node:timers/promises';

import { collections } from '../../functions/database';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 120_000;

export async function waitForJobs(): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await collections.jobs.limit(1).select().get()).empty) {
    if (Date.now() > deadline) throw new Error(`Jobs are still queued after ${TIMEOUT_MS} ms`);
    await delay(POLL_INTERVAL_MS);
  }
}
