import { DomainError } from '@ruisetu/domain/errors';
import { applyCounter, MOVES } from '@ruisetu/domain/moves';

import type { ActionContext, ActionResult } from '../action';
import { closeDeal } from './acceptOffer';
import { prepareOffer } from './prepareOffer';
import { authorizeMove } from './readNegotiation';
import { endNegotiation, writeMove } from './writeNegotiation';

/** Returns the id of the negotiation's latest offer. */
export async function respondOffer(
  context: ActionContext<'respondOffer'>,
): ActionResult<'respondOffer'> {
  const { transaction, now } = context;
  const { response, offerId } = context.input;
  const authorized = await authorizeMove(context, response.move);
  if (authorized instanceof DomainError) return authorized;
  const { negotiation, side, lot } = authorized;

  switch (response.move) {
    case 'counter': {
      const draft = await prepareOffer(context, {
        offer: response.offer,
        negotiationId: negotiation.id,
        lot,
        side,
        standingTerms: negotiation.offer.terms,
      });
      writeMove(transaction, applyCounter(negotiation, lot, draft, now));
      return { offerId: draft.id };
    }
    case 'accept':
      await closeDeal(transaction, negotiation, lot, now);
      return { offerId };
    case 'decline':
    case 'withdraw':
      endNegotiation(transaction, negotiation, MOVES[response.move].endReason, side, now);
      return { offerId };
  }
}
