import { DomainError } from '@ruisetu/domain/errors';

import type { ActionContext, ActionResult } from '../action';
import { collections } from '../database';
import { suspendAccount } from './suspendAccount';

export async function requestAccountDeletion({
  transaction,
  caller,
  now,
}: ActionContext<'requestAccountDeletion'>): ActionResult<'requestAccountDeletion'> {
  if (!caller) throw new DomainError('userNotFound');
  await suspendAccount(transaction, caller.id, now);
  transaction.update(collections.profiles.doc(caller.id), { deletionRequestedAt: now });
  return {};
}
