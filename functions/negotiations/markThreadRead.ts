import type { ActionContext, ActionResult } from '../action';
import { collections } from '../database';
import { readOwnNegotiation } from './readNegotiation';

export async function markThreadRead({
  transaction,
  userId,
  input,
}: ActionContext<'markThreadRead'>): ActionResult<'markThreadRead'> {
  const { negotiation, side } = await readOwnNegotiation(transaction, input.negotiationId, userId);
  const sequence = Math.min(input.sequence, negotiation.lastSequence);
  if (sequence > negotiation.readSequence[side]) {
    transaction.update(
      collections.negotiations.doc(negotiation.id),
      `readSequence.${side}`,
      sequence,
    );
  }
  return {};
}
