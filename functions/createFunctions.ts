import { DomainError, type ErrorCode } from '@ruisetu/domain/errors';
import { FUNCTIONS_REGION } from '@ruisetu/domain/region';
import { onDocumentCreated } from 'firebase-functions/firestore';
import {
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  type HttpsFunction,
  onCall,
} from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { wipeDeletedAccounts } from './accounts/wipeDeletedAccounts';
import type { Dependencies } from './action';
import {
  AUTHENTICATED_ACTIONS,
  type AuthenticatedName,
  PUBLIC_ACTIONS,
  type PublicName,
} from './actions';
import { runJob } from './alerts/runJob';
import { executeAction, executePublicAction } from './executeAction';
import { expireOffers } from './negotiations/expireOffers';

const BACKGROUND_OPTIONS = { region: FUNCTIONS_REGION, timeoutSeconds: 540 };

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  signedOut: 'unauthenticated',
  suspended: 'permission-denied',
  notApproved: 'permission-denied',
  adminOnly: 'permission-denied',
};

function createCallable(
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
  secrets: CallableOptions['secrets'] = [],
): HttpsFunction {
  return onCall(
    { region: FUNCTIONS_REGION, secrets },
    async (request: CallableRequest<unknown>) => {
      try {
        return await handleRequest(request);
      } catch (error) {
        if (!(error instanceof DomainError)) throw error;
        const { code, values } = error;
        const defaultStatus = 'field' in values ? 'invalid-argument' : 'failed-precondition';
        throw new HttpsError(STATUS_BY_ERROR_CODE[code] ?? defaultStatus, code, { code, values });
      }
    },
  );
}

/**
 * Returns every Cloud Function by name. `getDependencies` is called per invocation, because
 * `secrets` have no value while the functions are being discovered.
 */
export function createFunctions(
  getDependencies: () => Dependencies,
  secrets: CallableOptions['secrets'] = [],
): Record<string, unknown> {
  const callables: Record<string, HttpsFunction> = {};
  for (const name of Object.keys(PUBLIC_ACTIONS) as PublicName[]) {
    callables[name] = createCallable(
      ({ data }) => executePublicAction(name, data, getDependencies()),
      secrets,
    );
  }
  for (const name of Object.keys(AUTHENTICATED_ACTIONS) as AuthenticatedName[]) {
    callables[name] = createCallable(({ data, auth }) => executeAction(name, data, auth?.uid));
  }

  return {
    ...callables,
    runJob: onDocumentCreated(
      { ...BACKGROUND_OPTIONS, document: 'jobs/{jobId}', retry: true, secrets },
      (event) => runJob(event.params.jobId, getDependencies),
    ),
    expireOffers: onSchedule({ ...BACKGROUND_OPTIONS, schedule: 'every 5 minutes' }, () =>
      expireOffers(Date.now()),
    ),
    wipeDeletedAccounts: onSchedule(
      { ...BACKGROUND_OPTIONS, schedule: 'every day 03:00', timeZone: 'Asia/Kolkata' },
      () => wipeDeletedAccounts(Date.now()),
    ),
  };
}
