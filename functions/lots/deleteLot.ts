import type { ActionContext, ActionResult } from '../action';
import { getBrokerClient } from '../contacts';
import { collections } from '../database';
import { cancelLotNegotiations } from './openLots';
import { readOwnLot } from './readOwnLot';

export async function deleteLot(context: ActionContext<'deleteLot'>): ActionResult<'deleteLot'> {
  const { transaction, userId, now } = context;
  const lot = await readOwnLot(context, 'delete');
  await cancelLotNegotiations(transaction, lot.id, now);
  transaction.delete(collections.lots.doc(lot.id));
  transaction.delete(collections.rejectedSamples.doc(lot.id));
  transaction.delete(getBrokerClient(lot.id, userId));
  return {};
}
