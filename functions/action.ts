import type {
  CallableInput,
  CallableName,
  CallableOutput,
  CallableWithAccess,
} from '@ruisetu/domain/contract';
import type { DomainError } from '@ruisetu/domain/errors';
import type { Profile } from '@ruisetu/domain/profile';
import type { Transaction } from 'firebase-admin/firestore';

import type { Senders } from './senders/types';

/** What an entry point hands to `createFunctions`. */
export interface Dependencies extends Senders {
  /** The most sign-in codes sent in one Indian calendar day, over all numbers. */
  dailyCodeLimit: number;
}

export interface PublicContext<Name extends CallableName> {
  input: CallableInput<Name>;
  now: number;
  dependencies: Dependencies;
}

/**
 * The context of an authenticated action. It has no sender, because `transaction` may run more
 * than once. To send something, the action enqueues a job.
 */
export interface CallContext<Input = unknown> {
  input: Input;
  now: number;
  transaction: Transaction;
  userId: string;
}

export interface ActionContext<Name extends CallableName> extends CallContext<CallableInput<Name>> {
  /** Null before registration. */
  caller: Name extends CallableWithAccess<'signedIn'> ? Profile | null : Profile;
}

/** Returning a `DomainError` commits the action's writes and then refuses the call. */
export type ActionResult<Name extends CallableName> = Promise<CallableOutput<Name> | DomainError>;

export type PublicResult<Name extends CallableName> = Promise<CallableOutput<Name>>;
