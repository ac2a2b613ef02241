import type { Lot } from '@ruisetu/domain/lot';
import type { Transaction } from 'firebase-admin/firestore';

import { enqueueJob } from '../alerts/enqueueJob';

/** Mails the operator if `lot` is now in the review queue. */
export function requestSampleReview(transaction: Transaction, lot: Lot): void {
  if (lot.status !== 'open' || lot.sampleStatus !== 'unverified') return;
  enqueueJob(transaction, {
    kind: 'mail',
    userId: lot.sellerId,
    mail: {
      subject: `RuiSetu: sample to review on lot ${lot.code}`,
      text: `${lot.sellerTradingId} has a sample waiting on lot ${lot.code}. Review it in the admin console.`,
    },
  });
}
