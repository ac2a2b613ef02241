import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { collections } from '../../functions/database';
import {
  buildMatch,
  buildProfile,
  createEnvironment,
  getVerdict,
  writeFixtures,
} from './environment';

const OWNER_ID = 'owner';

/** An unapproved actor is the owner, so that the status alone decides. */
const ACTORS = {
  signedOut: { userId: null },
  unregistered: { userId: OWNER_ID, profile: null },
  pending: { userId: OWNER_ID, profile: buildProfile({ status: 'pending' }) },
  rejected: { userId: OWNER_ID, profile: buildProfile({ status: 'rejected' }) },
  suspended: { userId: OWNER_ID, profile: buildProfile({ status: 'suspended', isAdmin: true }) },
  owner: { userId: OWNER_ID, profile: buildProfile() },
  counterparty: { userId: 'counterparty', profile: buildProfile() },
  stranger: { userId: 'stranger', profile: buildProfile() },
  admin: { userId: 'admin', profile: buildProfile({ isAdmin: true }) },
};
const APPROVED = ['owner', 'counterparty', 'stranger', 'admin'];
const PARTIES = ['owner', 'counterparty'];
const OWNER = ['owner'];

const NEGOTIATION = {
  sellerId: OWNER_ID,
  buyerId: 'counterparty',
  partyIds: ['counterparty', OWNER_ID],
};
const OWNED_DOCUMENT = { data: { userId: OWNER_ID }, filter: ['userId', '==', OWNER_ID] };

/** `allowed` lists who may perform each operation. Everything else must be denied. */
const CLIENT_DOCUMENTS = [
  {
    path: `profiles/${OWNER_ID}`,
    data: buildProfile(),
    change: { language: 'mr' },
    allowed: {
      get: ['unregistered', 'pending', 'rejected', 'suspended', 'owner'],
      update: ['pending', 'rejected', 'owner'],
    },
  },
  {
    path: 'lots/open',
    data: { sellerId: OWNER_ID, status: 'open' },
    filter: ['status', '==', 'open'],
    change: { sampleStatus: 'verified' },
    allowed: { get: APPROVED, list: APPROVED },
  },
  {
    path: 'lots/draft',
    data: { sellerId: OWNER_ID, status: 'draft' },
    filter: ['sellerId', '==', OWNER_ID],
    change: { status: 'open' },
    allowed: { get: OWNER, list: OWNER },
  },
  {
    path: 'rejectedSamples/open',
    data: { sellerId: OWNER_ID },
    allowed: { get: ['owner', 'admin'] },
  },
  {
    path: 'negotiations/thread',
    data: NEGOTIATION,
    filter: ['partyIds', 'array-contains', OWNER_ID],
    change: { status: 'agreed' },
    allowed: { get: PARTIES, list: OWNER },
  },
  {
    path: 'negotiations/thread/timeline/1',
    data: { body: 'Hello' },
    allowed: { get: PARTIES, list: PARTIES },
  },
  {
    ...OWNED_DOCUMENT,
    path: `savedMatches/${OWNER_ID}_0`,
    data: buildMatch(OWNER_ID),
    change: { whatsapp: true },
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  },
  {
    ...OWNED_DOCUMENT,
    path: 'notifications/alert',
    change: { read: true },
    allowed: { get: OWNER, list: OWNER, update: OWNER },
  },
  {
    path: 'marketUpdates/update',
    data: { authorId: 'admin' },
    allowed: { get: APPROVED, list: APPROVED },
  },
];

const SERVER_DOCUMENTS = Object.keys(collections)
  .filter((name) => !CLIENT_DOCUMENTS.some(({ path }) => path.startsWith(`${name}/`)))
  .map((name) => ({ ...OWNED_DOCUMENT, path: `${name}/${OWNER_ID}`, allowed: {} }));

let environment;
beforeAll(async () => {
  environment = await createEnvironment();
});
afterAll(() => environment.cleanup());

describe.each(Object.entries(ACTORS))('%s', (actorName, { userId, profile }) => {
  let firestore;
  beforeAll(() => {
    firestore = (
      userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext()
    ).firestore();
  });

  test.each([...CLIENT_DOCUMENTS, ...SERVER_DOCUMENTS])(
    'has the listed access to $path',
    async ({ path, data, filter, change = { isEdited: true }, allowed }) => {
      const ownProfile = userId ? { [`profiles/${userId}`]: profile } : {};
      await writeFixtures(environment, {
        'negotiations/thread': NEGOTIATION,
        [path]: data,
        ...ownProfile,
      });
      const reference = doc(firestore, path);
      const listQuery = query(
        collection(firestore, reference.parent.path),
        ...(filter ? [where(...filter)] : []),
      );

      const verdicts = {
        get: await getVerdict(getDoc(reference)),
        list: await getVerdict(getDocs(listQuery)),
        update: await getVerdict(updateDoc(reference, change)),
        delete: await getVerdict(deleteDoc(reference)),
      };
      await writeFixtures(environment, { [path]: null });
      verdicts.create = await getVerdict(setDoc(reference, data));

      const expected = Object.keys(verdicts).map((operation) => [
        operation,
        allowed[operation]?.includes(actorName) ? 'allowed' : 'permission-denied',
      ]);
      expect(verdicts).toEqual(Object.fromEntries(expected));
    },
  );
});
