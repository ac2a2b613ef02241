import { DomainError } from '@ruisetu/domain/errors';
import { LIMITS } from '@ruisetu/domain/limits';
import { maskContacts } from '@ruisetu/domain/masking/maskContacts';
import { appendEntry, canSendMessage } from '@ruisetu/domain/negotiation';
import { MINUTE_MS } from '@ruisetu/domain/time';

import type { ActionContext, ActionResult } from '../action';
import { readSender } from '../contacts';
import { collections, readOptional } from '../database';
import { readOwnNegotiation } from './readNegotiation';
import { writeUpdate } from './writeNegotiation';

export async function sendMessage({
  transaction,
  caller,
  input,
  now,
}: ActionContext<'sendMessage'>): ActionResult<'sendMessage'> {
  const rateReference = collections.messageRates.doc(caller.id);
  const [{ negotiation, side }, rate] = await Promise.all([
    readOwnNegotiation(transaction, input.negotiationId, caller.id),
    readOptional(transaction, rateReference),
  ]);
  if (!canSendMessage(negotiation, now)) throw new DomainError('negotiationEnded');

  const sentAt = rate?.sentAt.filter((instant) => instant > now - MINUTE_MS) ?? [];
  if (sentAt.length >= LIMITS.maxMessagesPerMinute) throw new DomainError('tooManyMessages');

  let { body } = input;
  if (negotiation.status !== 'agreed') {
    body = maskContacts(
      body,
      await readSender(transaction, caller, [negotiation.id, negotiation.lotId]),
    );
  }
  const wasMasked = body !== input.body;

  transaction.set(rateReference, { sentAt: [...sentAt, now] });
  const message = { kind: 'message', body, wasMasked, requestId: input.requestId } as const;
  writeUpdate(transaction, appendEntry(negotiation, message, side, now));
  return { wasMasked };
}
