import { expect } from 'vitest';

import { APP_PORTS, getPorts } from '../../dev/addresses';
import { createOutboxSenders } from '../../dev/functions/outboxSenders';

export const PORTS = getPorts(APP_PORTS.emulatorTests);
export const SENDERS = createOutboxSenders(PORTS.standIns);

export function expectRefusal(promise, code) {
  return expect(promise).rejects.toMatchObject({ code });
}

/** Resolves to `ok` or the refusal's code. */
export function getOutcome(promise) {
  return promise.then(
    () => 'ok',
    (error) => error.code,
  );
}
