import { NO_FILTERS } from '@ruisetu/domain/matching';
import { getDocs } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import * as queries from '../../app/services/queries';
import { buildQuery } from '../../app/services/watchQuery';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { buildProfile, createEnvironment, getVerdict, writeFixtures } from './environment';

const EQUALITY_FILTERS = {
  ...NO_FILTERS,
  product: 'bale',
  variety: 'h-4',
  market: 'akot',
  isVerifiedOnly: true,
  maxMoisture: 8,
};

const CASES = [
  ['queryBoard', [NO_FILTERS]],
  ['queryBoard', [EQUALITY_FILTERS]],
  ['queryBoard', [{ ...NO_FILTERS, maxPrice: 2 }]],
  ['queryBoard', [{ ...EQUALITY_FILTERS, minPrice: 1, maxPrice: 2 }]],
  ['queryOwnLots', ['reader']],
  ['querySampleQueue', []],
  ['queryActiveNegotiations', ['reader']],
  ['queryNegotiationsBySide', ['reader', 'buyer']],
  ['queryNegotiationsBySide', ['reader', 'seller']],
  ['queryDeals', ['reader']],
  ['queryTimeline', ['own']],
  ['queryNotifications', ['reader']],
  ['queryUnreadNotifications', ['reader']],
  ['querySavedMatches', ['reader']],
];

const describeIndexField = ({ fieldPath, order, arrayConfig }) =>
  `${fieldPath} ${order ?? arrayConfig}`;

/**
 * The emulator enforces no index, so this applies Firestore's rule: indexes that end in the sort
 * field are merged, and together their other fields must be exactly the equality filters.
 */
function listUnindexedFields({ path, filters, order }) {
  const collectionName = path.split('/').at(-1);
  const equalityFilters = filters.filter(([field]) => field !== order?.[0]);
  if (!order || equalityFilters.length === 0) {
    const fields = [...filters, ...(order ? [order] : [])].map(([field]) => field);
    return fields.filter((field) =>
      fieldOverrides.some(
        (override) => override.collectionGroup === collectionName && override.fieldPath === field,
      ),
    );
  }

  const MODES = {
    '==': 'ASCENDING',
    'array-contains': 'CONTAINS',
    asc: 'ASCENDING',
    desc: 'DESCENDING',
  };
  const [sortField, ...requiredFields] = [order, ...equalityFilters].map(
    ([field, operator]) => `${field} ${MODES[operator]}`,
  );
  const coveredFields = indexes
    .filter(({ collectionGroup }) => collectionGroup === collectionName)
    .map(({ fields }) => fields.map(describeIndexField))
    .filter(
      (fields) =>
        fields.at(-1) === sortField &&
        fields.slice(0, -1).every((field) => requiredFields.includes(field)),
    )
    .flat();
  return requiredFields.filter((field) => !coveredFields.includes(field));
}

let environment;
beforeAll(async () => {
  environment = await createEnvironment();
  await writeFixtures(environment, {
    'profiles/reader': buildProfile(),
    'negotiations/own': { partyIds: ['reader'] },
  });
});
afterAll(() => environment.cleanup());

test('every query of the app has a case', () => {
  expect(new Set(CASES.map(([name]) => name))).toEqual(
    new Set(Object.keys(queries).filter((name) => name.startsWith('query'))),
  );
});

test('the index check detects a missing index', () => {
  expect(
    listUnindexedFields({
      path: 'lots',
      filters: [['unit', '==', 'ton']],
      order: ['openedAt', 'desc'],
    }),
  ).toEqual(['unit ASCENDING']);
});

describe.each(CASES)('%s, case %#,', (name, args) => {
  const spec = Reflect.get(queries, name)(...args);

  test('passes the rules', async () => {
    const firestore = environment.authenticatedContext('reader').firestore();
    expect(await getVerdict(getDocs(buildQuery(firestore, spec)))).toBe('allowed');
  });

  test('has its indexes', () => {
    expect(listUnindexedFields(spec)).toEqual([]);
  });
});
