import { DomainError } from '@ruisetu/domain/errors';

import type { ActionContext, ActionResult } from '../action';
import { logAdminAction } from '../adminLog';
import { writeNotifications } from '../alerts/writeNotifications';
import { collections, readRequired } from '../database';

export async function reviewUser(context: ActionContext<'reviewUser'>): ActionResult<'reviewUser'> {
  const { transaction, now } = context;
  const { userId, revision, verdict } = context.input;
  const reference = collections.profiles.doc(userId);
  const profile = await readRequired(transaction, reference, 'userNotFound');
  if (profile.status !== 'pending' || profile.revision !== revision)
    throw new DomainError('staleUser');

  const isApproved = verdict.decision === 'approve';
  transaction.update(reference, {
    status: isApproved ? 'approved' : 'rejected',
    rejectReason: isApproved ? null : verdict.reason,
  });
  const key = isApproved ? 'accountApproved' : 'accountRejected';
  writeNotifications(
    transaction,
    [{ userId }],
    userId,
    { key, values: { tradingId: profile.tradingId } },
    now,
  );
  logAdminAction(context, `${verdict.decision}User`, userId);
  return {};
}
