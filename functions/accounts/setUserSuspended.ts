import { DomainError } from '@ruisetu/domain/errors';

import type { ActionContext, ActionResult } from '../action';
import { logAdminAction } from '../adminLog';
import { writeNotifications } from '../alerts/writeNotifications';
import { collections, readRequired } from '../database';
import { suspendAccount } from './suspendAccount';

/** Only an approved user can be suspended, so reinstating never skips the approval. */
export async function setUserSuspended(
  context: ActionContext<'setUserSuspended'>,
): ActionResult<'setUserSuspended'> {
  const { transaction, caller, now } = context;
  const { userId, isSuspended } = context.input;
  if (userId === caller.id) throw new DomainError('ownAccount');

  const reference = collections.profiles.doc(userId);
  const { status, tradingId, deletionRequestedAt } = await readRequired(
    transaction,
    reference,
    'userNotFound',
  );
  if (deletionRequestedAt !== null) throw new DomainError('deletionPending');
  if (status !== (isSuspended ? 'approved' : 'suspended')) throw new DomainError('staleUser');

  if (isSuspended) {
    await suspendAccount(transaction, userId, now);
  } else {
    transaction.update(reference, { status: 'approved' });
    writeNotifications(
      transaction,
      [{ userId }],
      userId,
      { key: 'accountReinstated', values: { tradingId } },
      now,
    );
  }
  logAdminAction(context, isSuspended ? 'suspendUser' : 'reinstateUser', userId);
  return {};
}
