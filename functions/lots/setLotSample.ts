import { DomainError } from '@ruisetu/domain/errors';
import { replaceLotSample } from '@ruisetu/domain/lot';

import type { ActionContext, ActionResult } from '../action';
import { collections, readOptional } from '../database';
import { getUniqueKey } from '../uniqueKeys';
import { readOwnLot } from './readOwnLot';
import { requestSampleReview } from './requestSampleReview';

/** Attaches, replaces or removes a lot's video. A media key can be claimed only once. */
export async function setLotSample(
  context: ActionContext<'setLotSample'>,
): ActionResult<'setLotSample'> {
  const { transaction, now } = context;
  const { media } = context.input;
  const lot = replaceLotSample(await readOwnLot(context, 'setSample'), media, now);

  const mediaKeys = [media?.videoKey, media?.posterKey]
    .filter((key) => typeof key === 'string')
    .map((key) => getUniqueKey('mediaKey', key));
  const claims = await Promise.all(mediaKeys.map((key) => readOptional(transaction, key)));
  if (claims.some((claim) => claim !== null)) throw new DomainError('mediaKeyInUse');

  for (const key of mediaKeys) transaction.set(key, { ownerId: lot.id });
  transaction.set(collections.lots.doc(lot.id), lot);
  transaction.delete(collections.rejectedSamples.doc(lot.id));
  requestSampleReview(transaction, lot);
  return {};
}
