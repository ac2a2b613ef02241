import type { ActionContext, ActionResult } from '../action';
import { collections, readRequired } from '../database';

export function getOwnFirm({
  transaction,
  userId,
}: ActionContext<'getOwnFirm'>): ActionResult<'getOwnFirm'> {
  return readRequired(transaction, collections.identities.doc(userId), 'userNotFound');
}
