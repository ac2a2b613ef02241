import { DomainError } from '@ruisetu/domain/errors';
import { LIMITS } from '@ruisetu/domain/limits';
import { openLot } from '@ruisetu/domain/lot';

import type { ActionContext, ActionResult } from '../action';
import { enqueueJob } from '../alerts/enqueueJob';
import { collections } from '../database';
import { queryOpenLots } from './openLots';
import { readOwnLot } from './readOwnLot';
import { requestSampleReview } from './requestSampleReview';

export async function publishLot(context: ActionContext<'publishLot'>): ActionResult<'publishLot'> {
  const { transaction, userId, now } = context;
  const lot = openLot(await readOwnLot(context, 'publish'), now);
  const openLots = await transaction.get(queryOpenLots(userId).count());
  if (openLots.data().count >= LIMITS.maxOpenLots) throw new DomainError('tooManyLots');

  transaction.set(collections.lots.doc(lot.id), lot);
  requestSampleReview(transaction, lot);

  const {
    sellerTradingId: tradingId,
    askingPrice: price,
    product,
    variety,
    market,
    unit,
    quantity,
  } = lot;
  enqueueJob(transaction, {
    kind: 'lotMatch',
    targetId: lot.id,
    content: {
      key: 'lotMatch',
      values: { tradingId, product, variety, market, unit, price, quantity },
    },
    cursor: null,
  });
  return {};
}
