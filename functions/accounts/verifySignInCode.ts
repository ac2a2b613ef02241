import { timingSafeEqual } from 'node:crypto';

import { DomainError } from '@ruisetu/domain/errors';
import { LIMITS } from '@ruisetu/domain/limits';
import { getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import type { PublicContext, PublicResult } from '../action';
import { collections, readOptional, runTransaction } from '../database';
import { hashSignInCode } from './hashSignInCode';

type Context = PublicContext<'verifySignInCode'>;

/** Uses up the code and returns the number's user id, creating a random one on first sign-in. */
async function redeemCode(
  transaction: Transaction,
  { input, now }: Context,
): Promise<string | DomainError> {
  const codeReference = collections.signInCodes.doc(input.phone);
  const phoneReference = collections.phoneIndex.doc(input.phone);
  const [stored, phoneEntry] = await Promise.all([
    readOptional(transaction, codeReference),
    readOptional(transaction, phoneReference),
  ]);
  if (!stored?.codeHash || now >= stored.expiresAt) throw new DomainError('codeExpired');
  if (stored.failedAttemptCount >= LIMITS.maxCodeAttempts) throw new DomainError('tooManyAttempts');

  const actualHash = hashSignInCode(input.code, stored.salt);
  if (!timingSafeEqual(Buffer.from(actualHash), Buffer.from(stored.codeHash))) {
    transaction.update(codeReference, { failedAttemptCount: stored.failedAttemptCount + 1 });
    return new DomainError('wrongCode');
  }

  const userId = phoneEntry?.userId ?? collections.profiles.doc().id;
  const profile = await readOptional(transaction, collections.profiles.doc(userId));
  if (profile?.status === 'suspended') {
    throw new DomainError(profile.deletionRequestedAt === null ? 'suspended' : 'deletionPending');
  }

  transaction.update(codeReference, { codeHash: null });
  if (!phoneEntry) transaction.create(phoneReference, { userId });
  return userId;
}

export async function verifySignInCode(context: Context): PublicResult<'verifySignInCode'> {
  const userId = await runTransaction((transaction) => redeemCode(transaction, context));
  return { token: await getAuth().createCustomToken(userId) };
}
