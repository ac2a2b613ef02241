import { DomainError } from '@ruisetu/domain/errors';
import { type Lot, replaceLotSample } from '@ruisetu/domain/lot';
import type { NotificationContent } from '@ruisetu/domain/notification';

import type { ActionContext, ActionResult } from '../action';
import { logAdminAction } from '../adminLog';
import { writeNotifications } from '../alerts/writeNotifications';
import { collections, readRequired } from '../database';

type Context = ActionContext<'reviewSample'>;

/** Writes the verdict and returns the seller's notification. */
function writeVerdict(
  { transaction, input: { verdict }, now }: Context,
  lot: Lot,
): NotificationContent {
  const reference = collections.lots.doc(lot.id);
  if (verdict.decision === 'verify') {
    transaction.update(reference, {
      sampleStatus: 'verified',
      sampleVerifiedAt: now,
      sampleShowsLotCode: verdict.showsLotCode,
      updatedAt: now,
    });
    return { key: 'sampleVerified', values: { lotCode: lot.code } };
  }

  // The video may identify the seller, so its keys move off the public lot.
  const { id, sellerId, videoKey, posterKey } = lot;
  const { reason, note } = verdict;
  transaction.set(reference, { ...replaceLotSample(lot, null, now), sampleStatus: 'rejected' });
  transaction.set(collections.rejectedSamples.doc(id), {
    id,
    sellerId,
    videoKey,
    posterKey,
    reason,
    note,
    rejectedAt: now,
  });
  return { key: 'sampleRejected', values: { lotCode: lot.code, reason } };
}

export async function reviewSample(context: Context): ActionResult<'reviewSample'> {
  const { transaction, userId, input, now } = context;
  const lot = await readRequired(transaction, collections.lots.doc(input.lotId), 'lotNotFound');
  if (lot.sellerId === userId) throw new DomainError('ownSample');
  if (lot.status !== 'open') throw new DomainError('lotNotOpen');
  if (lot.sampleRevision !== input.sampleRevision || lot.sampleStatus !== 'unverified') {
    throw new DomainError('staleSample');
  }

  writeNotifications(
    transaction,
    [{ userId: lot.sellerId }],
    lot.id,
    writeVerdict(context, lot),
    now,
  );
  logAdminAction(context, `${input.verdict.decision}Sample`, lot.id);
  return {};
}
