import { MARKETS } from '@ruisetu/domain/catalogues/markets';
import { VARIETIES } from '@ruisetu/domain/catalogues/varieties';
import { assertNoIssues, DomainError } from '@ruisetu/domain/errors';
import { createDraftLot, type Lot, type LotDetails, replaceLotDetails } from '@ruisetu/domain/lot';
import { maskFreeTextName } from '@ruisetu/domain/masking/maskContacts';
import { extractCommission } from '@ruisetu/domain/schemas/fields';
import { findLotIssues } from '@ruisetu/domain/schemas/lot';

import type { ActionContext, ActionResult } from '../action';
import { readSender, writeBrokerClient } from '../contacts';
import { collections, readOptional } from '../database';
import { generateUnusedCode, getUniqueKey } from '../uniqueKeys';
import { assertOwnerAction } from './readOwnLot';
import { requestSampleReview } from './requestSampleReview';

type Context = ActionContext<'saveLot'>;

/** Masks the free text. It stores a broker's client, so no read may follow it. */
async function prepareDetails({ transaction, caller, input }: Context): Promise<LotDetails> {
  const { brokerage, ...details } = input.lot;
  const sender = await readSender(transaction, caller, [input.lotId], brokerage);
  writeBrokerClient(transaction, caller.id, input.lotId, brokerage);
  return {
    ...details,
    variety: maskFreeTextName(VARIETIES, details.variety, sender),
    market: maskFreeTextName(MARKETS, details.market, sender),
    sellerCommission: extractCommission(brokerage),
  };
}

async function createDraft(context: Context): Promise<Lot> {
  const { transaction, caller, now } = context;
  const id = context.input.lotId;
  // Threads and alerts still refer to a deleted lot's id, so an id is never reused.
  const idKey = getUniqueKey('lotId', id);
  const [idClaim, code] = await Promise.all([
    readOptional(transaction, idKey),
    generateUnusedCode(transaction, 'lotCode'),
  ]);
  if (idClaim) throw new DomainError('lotNotFound');

  const details = await prepareDetails(context);
  transaction.set(idKey, { ownerId: id });
  transaction.set(getUniqueKey('lotCode', code), { ownerId: id });
  return createDraftLot(
    { id, code, sellerId: caller.id, sellerTradingId: caller.tradingId },
    details,
    now,
  );
}

async function editLot(context: Context, storedLot: Lot): Promise<Lot> {
  assertOwnerAction(storedLot, context.userId, 'edit');
  const lot = replaceLotDetails(storedLot, await prepareDetails(context), context.now);
  if (storedLot.sampleStatus === 'verified') requestSampleReview(context.transaction, lot);
  return lot;
}

/** Creates a draft under the client's random `lotId`, or edits the lot that has that id. */
export async function saveLot(context: Context): ActionResult<'saveLot'> {
  const { transaction, input, now } = context;
  assertNoIssues(findLotIssues(input.lot, now));

  const reference = collections.lots.doc(input.lotId);
  const storedLot = await readOptional(transaction, reference);
  const lot = storedLot ? await editLot(context, storedLot) : await createDraft(context);
  transaction.set(reference, lot);
  return { wasMasked: lot.variety !== input.lot.variety || lot.market !== input.lot.market };
}
