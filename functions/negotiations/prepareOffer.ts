import { randomUUID } from 'node:crypto';

import { MARKETS } from '@ruisetu/domain/catalogues/markets';
import { assertNoIssues } from '@ruisetu/domain/errors';
import type { Lot } from '@ruisetu/domain/lot';
import { maskContacts, maskFreeTextName } from '@ruisetu/domain/masking/maskContacts';
import type { OfferDraft } from '@ruisetu/domain/moves';
import {
  findTermIssues,
  getInitialCommissions,
  type OfferTerms,
  type Side,
} from '@ruisetu/domain/offer';
import type { Profile } from '@ruisetu/domain/profile';
import { createTerms, type OfferInput } from '@ruisetu/domain/schemas/offer';
import type { Transaction } from 'firebase-admin/firestore';

import { readSender, writeBrokerClient } from '../contacts';

interface OfferRequest {
  offer: OfferInput;
  negotiationId: string;
  lot: Lot;
  side: Side;
  /** Null for a first offer. */
  standingTerms: OfferTerms | null;
}

/** Validates and masks an offer. It stores a broker's client, so no read may follow it. */
export async function prepareOffer(
  { transaction, caller, now }: { transaction: Transaction; caller: Profile; now: number },
  { offer, negotiationId, lot, side, standingTerms }: OfferRequest,
): Promise<OfferDraft> {
  assertNoIssues(findTermIssues(offer, lot, now));
  const { brokerage, note: typedNote, destination: typedDestination } = offer;
  const sender = await readSender(transaction, caller, [negotiationId, lot.id], brokerage);

  // A destination kept from the standing offer is not masked again: hiding a word that the other
  // party wrote would tell that party that the word is the sender's name.
  const isNewDestination =
    typedDestination !== null && typedDestination !== standingTerms?.destination;
  const destination = isNewDestination
    ? maskFreeTextName(MARKETS, typedDestination, sender)
    : typedDestination;
  const note = maskContacts(typedNote, sender);

  writeBrokerClient(transaction, caller.id, negotiationId, brokerage);
  const commissions = standingTerms?.commissions ?? getInitialCommissions(lot);
  return {
    id: randomUUID(),
    terms: createTerms({ ...offer, destination }, side, commissions),
    note,
    wasMasked: note !== typedNote || destination !== typedDestination,
  };
}
