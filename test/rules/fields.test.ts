import { collection, collectionGroup, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  buildMatch,
  buildProfile,
  createEnvironment,
  getVerdict,
  writeFixtures,
} from './environment';

let environment;
let firestore;

beforeAll(async () => {
  environment = await createEnvironment();
  firestore = environment.authenticatedContext('user').firestore();
  await writeFixtures(environment, {
    'profiles/user': buildProfile(),
    'profiles/applicant': buildProfile({ status: 'pending' }),
    'notifications/own': { userId: 'user', read: false },
    'savedMatches/user_7': buildMatch('user', { id: 'user_7' }),
  });
});
afterAll(() => environment.cleanup());

function saveMatch(overrides) {
  const match = buildMatch('user', overrides);
  return getVerdict(setDoc(doc(firestore, 'savedMatches', match.id), match));
}

test('a pending user cannot approve their own profile', async () => {
  const reference = doc(
    environment.authenticatedContext('applicant').firestore(),
    'profiles/applicant',
  );
  expect(await getVerdict(updateDoc(reference, { status: 'approved' }))).toBe('permission-denied');
});

test.each([
  ['profiles/user', { isAdmin: true }],
  ['profiles/user', { language: 'mr', isAdmin: true }],
  ['profiles/user', { tradingId: 'TR-00001' }],
  ['profiles/user', { firmType: 'broker' }],
  ['profiles/user', { language: 'fr' }],
  ['profiles/user', { whatsappOptIn: 'yes' }],
  ['notifications/own', { userId: 'other' }],
  ['notifications/own', { read: 'yes' }],
])('the owner cannot update %s with %j', async (path, change) => {
  expect(await getVerdict(updateDoc(doc(firestore, path), change))).toBe('permission-denied');
});

test.each([{ id: 'user_49' }, { variety: 'श'.repeat(120) }, { maxMoisture: 0 }])(
  'valid saved match %# is allowed',
  async (overrides) => {
    expect(await saveMatch(overrides)).toBe('allowed');
  },
);

test.each([
  { id: 'user_50' },
  { id: 'user_007' },
  { id: 'other_0' },
  { userId: 'other' },
  { product: 'yarn' },
  { variety: 'x'.repeat(121) },
  { maxPrice: -1 },
  { maxPrice: '56000' },
  { priceUnit: 'kg' },
  { maxMoisture: 31 },
  { whatsapp: 1 },
  { isAdmin: true },
  { id: 'user_7', createdAt: 2 },
])('a saved match with %j is denied', async (overrides) => {
  expect(await saveMatch(overrides)).toBe('permission-denied');
});

test.each(['lots', 'negotiations', 'savedMatches', 'notifications'])(
  'an unfiltered list of %s is denied',
  async (name) => {
    expect(await getVerdict(getDocs(collection(firestore, name)))).toBe('permission-denied');
  },
);

test('a query across all timelines is denied', async () => {
  expect(await getVerdict(getDocs(collectionGroup(firestore, 'timeline')))).toBe(
    'permission-denied',
  );
});
