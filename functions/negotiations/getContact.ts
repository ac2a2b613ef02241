import { DomainError } from '@ruisetu/domain/errors';
import { getPartyId } from '@ruisetu/domain/negotiation';
import { getOppositeSide } from '@ruisetu/domain/offer';

import type { ActionContext, ActionResult } from '../action';
import { readContact } from '../contacts';
import { readOwnNegotiation } from './readNegotiation';

export async function getContact({
  transaction,
  userId,
  input,
}: ActionContext<'getContact'>): ActionResult<'getContact'> {
  const { negotiation, side } = await readOwnNegotiation(transaction, input.negotiationId, userId);
  if (negotiation.status !== 'agreed') throw new DomainError('notAgreed');

  const otherSide = getOppositeSide(side);
  // A broker's client is released only if the agreed terms still include that broker.
  const hasClient = negotiation.offer.terms.commissions[otherSide] !== null;
  const scopeIds = hasClient ? [negotiation.id, negotiation.lotId] : [];
  return { contact: await readContact(transaction, getPartyId(negotiation, otherSide), scopeIds) };
}
