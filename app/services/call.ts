import type { CallableInput, CallableName, CallableOutput } from '@ruisetu/domain/contract';
import { DomainError, type ErrorValues, isErrorCode } from '@ruisetu/domain/errors';
import { type FunctionsError, httpsCallable } from 'firebase/functions';

import { getFirebase } from './dependencies';
import { endSession } from './session';

const CALL_TIMEOUT_MS = 40_000;

/** A failure without a refusal code means that the outcome of the call is unknown. */
function convertCallError(error: FunctionsError): DomainError {
  const details = error.details as { code?: unknown; values?: ErrorValues } | undefined;
  if (details?.code === undefined) return new DomainError('unreachable', {}, { cause: error });
  return new DomainError(isErrorCode(details.code) ? details.code : 'unexpected', details.values);
}

/** Calls a function of the contract. Rejects with a `DomainError`, and signs out a suspended user. */
export async function call<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  const { functions, auth } = getFirebase();
  const callable = httpsCallable<CallableInput<Name>, CallableOutput<Name>>(functions, name, {
    timeout: CALL_TIMEOUT_MS,
  });
  try {
    return (await callable(input)).data;
  } catch (cause) {
    const error = convertCallError(cause as FunctionsError);
    if (auth.currentUser && (error.code === 'suspended' || error.code === 'signedOut')) {
      await endSession(error.code);
    }
    throw error;
  }
}
