import {
  type AccessLevel,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  CONTRACT,
} from '@ruisetu/domain/contract';
import { DomainError, isErrorCode } from '@ruisetu/domain/errors';
import type { Profile } from '@ruisetu/domain/profile';
import { DAY_MS } from '@ruisetu/domain/time';

import type { ActionContext, Dependencies } from './action';
import {
  AUTHENTICATED_ACTIONS,
  type AuthenticatedName,
  PUBLIC_ACTIONS,
  type PublicName,
} from './actions';
import { collections, readOptional, runTransaction } from './database';

const RECEIPT_LIFETIME_MS = 7 * DAY_MS;

function parseInput<Name extends CallableName>(name: Name, data: unknown): CallableInput<Name> {
  const result = CONTRACT[name].input.safeParse(data);
  if (result.success) return result.data as CallableInput<Name>;

  const [issue] = result.error.issues;
  const code = isErrorCode(issue?.message) ? issue.message : 'invalidInput';
  throw new DomainError(code, { field: issue?.path.join('.') ?? '' });
}

function assertAccess(access: AccessLevel, caller: Profile | null): void {
  if (caller?.status === 'suspended') throw new DomainError('suspended');
  if (access === 'signedIn') return;
  if (caller?.status !== 'approved') throw new DomainError('notApproved');
  if (access === 'admin' && !caller.isAdmin) throw new DomainError('adminOnly');
}

export async function executePublicAction<Name extends PublicName>(
  name: Name,
  data: unknown,
  dependencies: Dependencies,
  getNow: () => number = Date.now,
): Promise<CallableOutput<Name>> {
  return PUBLIC_ACTIONS[name]({ input: parseInput(name, data), now: getNow(), dependencies });
}

/**
 * Validates `data`, then checks access and runs the action in one transaction. A repeated
 * `requestId` returns the stored result without running the action again.
 */
export async function executeAction<Name extends AuthenticatedName>(
  name: Name,
  data: unknown,
  userId: string | undefined,
  getNow: () => number = Date.now,
): Promise<CallableOutput<Name>> {
  if (userId === undefined) throw new DomainError('signedOut');
  const input = parseInput(name, data);
  const receiptReference =
    'requestId' in input
      ? collections.requestReceipts.doc(`${userId}_${name}_${input.requestId}`)
      : null;

  return runTransaction<CallableOutput<Name>>(async (transaction) => {
    const [caller, receipt] = await Promise.all([
      readOptional(transaction, collections.profiles.doc(userId)),
      receiptReference && readOptional(transaction, receiptReference),
    ]);
    assertAccess(CONTRACT[name].access, caller);
    if (receipt) return receipt.result as CallableOutput<Name>;

    // Read per attempt, so that a transaction delayed by contention still sees a passed deadline.
    const now = getNow();
    const context = { input, now, transaction, userId, caller } as ActionContext<Name>;
    const result = await AUTHENTICATED_ACTIONS[name](context);
    if (receiptReference && !(result instanceof DomainError)) {
      transaction.set(receiptReference, {
        userId,
        result,
        deleteAt: new Date(now + RECEIPT_LIFETIME_MS),
      });
    }
    return result;
  });
}
