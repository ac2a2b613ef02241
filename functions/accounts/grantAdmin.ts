import { parseMobile } from '@ruisetu/domain/typedInput';

import { collections, readOptional, runTransaction } from '../database';

/** Approves a registered user and makes them an admin. Returns their trading ID. */
export async function grantAdmin(mobile: string): Promise<string> {
  const phone = parseMobile(mobile);
  if (phone === null) throw new Error(`"${mobile}" is not an Indian mobile number`);

  return runTransaction(async (transaction) => {
    const phoneEntry = await readOptional(transaction, collections.phoneIndex.doc(phone));
    const profile =
      phoneEntry && (await readOptional(transaction, collections.profiles.doc(phoneEntry.userId)));
    if (!profile) throw new Error(`${phone} has no profile. Register in the app first.`);
    if (profile.status === 'suspended') throw new Error(`The account of ${phone} is suspended`);

    transaction.update(collections.profiles.doc(profile.id), {
      status: 'approved',
      rejectReason: null,
      isAdmin: true,
    });
    return profile.tradingId;
  });
}
