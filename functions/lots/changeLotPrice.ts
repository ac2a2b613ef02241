import { replaceLotPrice } from '@ruisetu/domain/lot';

import type { ActionContext, ActionResult } from '../action';
import { collections } from '../database';
import { readOwnLot } from './readOwnLot';

export async function changeLotPrice(
  context: ActionContext<'changeLotPrice'>,
): ActionResult<'changeLotPrice'> {
  const { transaction, input, now } = context;
  const lot = await readOwnLot(context, 'changePrice');
  transaction.set(collections.lots.doc(lot.id), replaceLotPrice(lot, input.askingPrice, now));
  return {};
}
