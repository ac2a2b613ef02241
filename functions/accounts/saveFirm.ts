import { DomainError } from '@ruisetu/domain/errors';
import type { Profile } from '@ruisetu/domain/profile';

import type { ActionContext, ActionResult } from '../action';
import { enqueueJob } from '../alerts/enqueueJob';
import { collections, readOptional } from '../database';
import { generateUnusedCode, getUniqueKey } from '../uniqueKeys';

/** Registers a firm, resubmits one that is pending or rejected, or edits an approved one. */
export async function saveFirm({
  transaction,
  userId,
  caller,
  input,
  now,
}: ActionContext<'saveFirm'>): ActionResult<'saveFirm'> {
  const { firmName, gst, contactPerson, whatsapp, ...profileFields } = input.firm;
  const identityReference = collections.identities.doc(userId);
  const [phoneEntries, identity] = await Promise.all([
    transaction.get(collections.phoneIndex.where('userId', '==', userId)),
    readOptional(transaction, identityReference),
  ]);
  // A token can outlive the wipe of its account.
  const phone = phoneEntries.docs[0]?.id;
  if (phone === undefined) throw new DomainError('signedOut');

  const isApproved = caller?.status === 'approved';
  if (isApproved && (identity?.firmName !== firmName || identity.gst !== gst)) {
    throw new DomainError('firmLocked');
  }

  const tradingId = caller?.tradingId ?? (await generateUnusedCode(transaction, 'tradingId'));
  const profile: Profile = {
    ...profileFields,
    id: userId,
    tradingId,
    language: input.language,
    status: isApproved ? 'approved' : 'pending',
    rejectReason: null,
    isAdmin: caller?.isAdmin ?? false,
    revision: (caller?.revision ?? 0) + 1,
    deletionRequestedAt: null,
    createdAt: caller?.createdAt ?? now,
  };
  transaction.set(collections.profiles.doc(userId), profile);
  transaction.set(identityReference, { firmName, gst, contactPerson, whatsapp, phone });
  if (!caller) transaction.create(getUniqueKey('tradingId', tradingId), { ownerId: userId });

  if (profile.status !== caller?.status) {
    const subject = `RuiSetu: registration ${tradingId} to review`;
    const text = `${tradingId} is waiting for approval. Review the firm in the admin console.`;
    enqueueJob(transaction, { kind: 'mail', userId, mail: { subject, text } });
  }
  return {};
}
