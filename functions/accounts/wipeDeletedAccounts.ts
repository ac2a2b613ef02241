import { findLotActionError } from '@ruisetu/domain/lot';
import { getSide, type Negotiation } from '@ruisetu/domain/negotiation';
import { createSampleState } from '@ruisetu/domain/sample';
import { DAY_MS } from '@ruisetu/domain/time';
import { getAuth } from 'firebase-admin/auth';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { collections, getTimeline } from '../database';

/** Leaves the daily schedule five attempts inside the 30 days that users are promised. */
const WIPE_DELAY_MS = 25 * DAY_MS;
const CONCURRENCY = 10;

async function forEachDocument<Document>(
  query: Query<Document>,
  process: (snapshot: QueryDocumentSnapshot<Document>) => Promise<unknown>,
): Promise<void> {
  await pMap((await query.get()).docs, process, { concurrency: CONCURRENCY, stopOnError: false });
}

function deleteDocuments(query: Query<unknown>): Promise<void> {
  return forEachDocument(query, ({ ref }) => ref.delete());
}

/** Deletes the user's messages and notes, and keeps the terms. */
async function wipeThread(negotiation: Negotiation, userId: string): Promise<void> {
  const side = getSide(negotiation, userId);
  await forEachDocument(getTimeline(negotiation.id).where('side', '==', side), async (snapshot) => {
    const { kind } = snapshot.data();
    if (kind === 'message') await snapshot.ref.delete();
    if (kind === 'offer') await snapshot.ref.update('offer.note', '');
  });
  if (negotiation.offer.side === side) {
    await collections.negotiations.doc(negotiation.id).update('offer.note', '');
  }
}

/** Deletes the user's lots. A lot with a deal is kept, without its video. */
function wipeLots(userId: string, now: number): Promise<void> {
  return forEachDocument(collections.lots.where('sellerId', '==', userId), (snapshot) => {
    const lot = snapshot.data();
    if (findLotActionError(lot, 'delete') === null) return snapshot.ref.delete();
    return snapshot.ref.set({ ...lot, ...createSampleState(null, lot.sampleRevision, now) });
  });
}

/** Every step is idempotent and the profile goes last, so an interrupted wipe resumes next run. */
async function wipeAccount(userId: string, now: number): Promise<void> {
  const { brokerClients, savedMatches, notifications, requestReceipts, sendLog } = collections;
  await forEachDocument(
    collections.negotiations.where('partyIds', 'array-contains', userId),
    (snapshot) => wipeThread(snapshot.data(), userId),
  );
  await wipeLots(userId, now);
  await deleteDocuments(collections.rejectedSamples.where('sellerId', '==', userId));
  for (const collection of [brokerClients, savedMatches, notifications, requestReceipts, sendLog]) {
    await deleteDocuments(collection.where('userId', '==', userId));
  }
  await forEachDocument(
    collections.phoneIndex.where('userId', '==', userId),
    async ({ id: phone, ref }) => {
      await deleteDocuments(sendLog.where('channel', '==', 'sms').where('to', '==', phone));
      await collections.signInCodes.doc(phone).delete();
      await ref.delete();
    },
  );
  // Unlike deleteUser, deleteUsers succeeds when the user no longer exists.
  const { errors } = await getAuth().deleteUsers([userId]);
  if (errors[0]) throw new Error(`Deleting Auth user ${userId} failed: ${errors[0].error.message}`);
  await collections.messageRates.doc(userId).delete();
  await collections.identities.doc(userId).delete();
  await collections.profiles.doc(userId).delete();
}

export async function wipeDeletedAccounts(now: number): Promise<void> {
  const dueProfiles = await collections.profiles
    .where('deletionRequestedAt', '<=', now - WIPE_DELAY_MS)
    .get();
  await pMap(dueProfiles.docs, ({ id }) => wipeAccount(id, now), {
    concurrency: 1,
    stopOnError: false,
  });
}
