import type { ActionContext, ActionResult } from '../action';
import { logAdminAction } from '../adminLog';
import { collections } from '../database';
import { enqueueJob } from './enqueueJob';

export async function postMarketUpdate(
  context: ActionContext<'postMarketUpdate'>,
): ActionResult<'postMarketUpdate'> {
  const { transaction, userId, now } = context;
  const { title, body } = context.input;
  const reference = collections.marketUpdates.doc();

  transaction.create(reference, {
    id: reference.id,
    authorId: userId,
    title,
    body,
    createdAt: now,
  });
  enqueueJob(transaction, {
    kind: 'marketUpdate',
    targetId: reference.id,
    content: { key: 'marketUpdate', values: { title } },
    cursor: null,
  });
  logAdminAction(context, 'postMarketUpdate', reference.id);
  return { updateId: reference.id };
}
