import { DomainError } from '@ruisetu/domain/errors';
import { startNegotiation } from '@ruisetu/domain/moves';
import { getEffectiveStatus, isOverdue } from '@ruisetu/domain/negotiation';

import type { ActionContext, ActionResult } from '../action';
import { collections, readOptional, readRequired } from '../database';
import { getUniqueKey } from '../uniqueKeys';
import { prepareOffer } from './prepareOffer';
import { endNegotiation, writeMove } from './writeNegotiation';

export async function submitOffer(
  context: ActionContext<'submitOffer'>,
): ActionResult<'submitOffer'> {
  const { transaction, caller, input, now } = context;
  const lotReference = collections.lots.doc(input.lotId);
  // Two simultaneous first offers by one buyer both write this key, so one of them is retried.
  const latestKey = getUniqueKey('buyerAndLot', `${caller.id}_${input.lotId}`);
  const [lot, latestClaim] = await Promise.all([
    readRequired(transaction, lotReference, 'lotNotFound'),
    readOptional(transaction, latestKey),
  ]);
  if (lot.sellerId === caller.id) throw new DomainError('ownLot');
  if (lot.status === 'closed') throw new DomainError('quantityUnavailable');
  if (lot.status !== 'open') throw new DomainError('lotNotOpen');

  const latest =
    latestClaim &&
    (await readOptional(transaction, collections.negotiations.doc(latestClaim.ownerId)));
  if (latest && getEffectiveStatus(latest, now) === 'active')
    throw new DomainError('alreadyNegotiating');
  if (lot.revision !== input.lotRevision) throw new DomainError('staleLot');

  const negotiationId = collections.negotiations.doc().id;
  const draft = await prepareOffer(context, {
    offer: input.offer,
    negotiationId,
    lot,
    side: 'buyer',
    standingTerms: null,
  });

  if (latest && isOverdue(latest, now)) endNegotiation(transaction, latest, 'expired', null, now);
  if (!lot.hasOffers) transaction.update(lotReference, { hasOffers: true });
  transaction.set(latestKey, { ownerId: negotiationId });
  writeMove(transaction, startNegotiation(negotiationId, lot, caller, draft, now));
  return { negotiationId, offerId: draft.id };
}
