import type { Transaction } from 'firebase-admin/firestore';

import { collections } from '../database';
import type { Job } from '../documents';

/** Creating the document triggers `runJob` once `transaction` has committed. */
export function enqueueJob(transaction: Transaction, job: Job): void {
  transaction.create(collections.jobs.doc(), job);
}
