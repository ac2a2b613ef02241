import type { PendingUser, Profile } from '@ruisetu/domain/profile';
import { hasValidGstinChecksum } from '@ruisetu/domain/typedInput';

import type { ActionResult } from '../action';
import { collections } from '../database';

const PAGE_SIZE = 20;

async function describeUser(profile: Profile): Promise<PendingUser> {
  const identity = (await collections.identities.doc(profile.id).get()).data();
  if (!identity) throw new Error(`Pending profile ${profile.id} has no identity document`);
  const accountsWithGst = await collections.identities
    .where('gst', '==', identity.gst)
    .limit(2)
    .get();
  return {
    profile,
    identity,
    hasGstChecksumError: !hasValidGstinChecksum(identity.gst),
    hasDuplicateGst: accountsWithGst.size > 1,
  };
}

/** Returns the oldest pending users. It reads outside the transaction, so it locks none of them. */
export async function listPendingUsers(): ActionResult<'listPendingUsers'> {
  const pendingProfiles = collections.profiles.where('status', '==', 'pending');
  const [page, total] = await Promise.all([
    pendingProfiles.orderBy('createdAt').limit(PAGE_SIZE).get(),
    pendingProfiles.count().get(),
  ]);
  const users = await Promise.all(page.docs.map((snapshot) => describeUser(snapshot.data())));
  return { users, totalCount: total.data().count };
}
