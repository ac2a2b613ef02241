import { expect, vi } from 'vitest';

import { APP_PORTS, getPorts } from '../../dev/addresses';
import { createOutboxSenders } from '../../dev/functions/outboxSenders';
import { collections } from '../../functions/database';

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

export function waitForJobs() {
  return vi.waitUntil(async () => (await collections.jobs.get()).empty, { timeout: 60_000 });
}
