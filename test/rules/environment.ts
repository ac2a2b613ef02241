import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

import { APP_PORTS, getPorts, LOOPBACK } from '../../dev/addresses';

/** Loads the real rules into a project of their own, so that fixtures trigger no function. */
export function createEnvironment() {
  setLogLevel('silent');
  return initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: {
      rules: readFileSync('firestore.rules', 'utf8'),
      host: LOOPBACK,
      port: getPorts(APP_PORTS.emulatorTests).firestore,
    },
  });
}

/** Writes `documents`, keyed by path, with the rules off. A null value deletes the document. */
export function writeFixtures(environment, documents) {
  return environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries(documents)) {
      if (data) batch.set(doc(firestore, path), data);
      else batch.delete(doc(firestore, path));
    }
    return batch.commit();
  });
}

/** Resolves to `allowed` or the error's code. */
export function getVerdict(operation) {
  return operation.then(
    () => 'allowed',
    (error) => error.code,
  );
}

export function buildProfile(overrides = {}) {
  return {
    status: 'approved',
    isAdmin: false,
    tradingId: 'TR-11111',
    firmType: 'ginner',
    language: 'en',
    whatsappOptIn: false,
    ...overrides,
  };
}

export function buildMatch(userId, overrides = {}) {
  return {
    id: `${userId}_0`,
    userId,
    product: 'bale',
    variety: 'shankar-6',
    market: null,
    maxPrice: 5_600_000,
    priceUnit: 'candy',
    maxMoisture: 8.5,
    scope: 'shankar-6|*',
    whatsapp: false,
    createdAt: 1,
    ...overrides,
  };
}
