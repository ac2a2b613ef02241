import type { ActionContext, ActionResult } from '../action';
import { cancelLotNegotiations, markLotWithdrawn } from './openLots';
import { readOwnLot } from './readOwnLot';

export async function withdrawLot(
  context: ActionContext<'withdrawLot'>,
): ActionResult<'withdrawLot'> {
  const { transaction, now } = context;
  const lot = await readOwnLot(context, 'withdraw');
  await cancelLotNegotiations(transaction, lot.id, now);
  markLotWithdrawn(transaction, lot.id, now);
  return {};
}
