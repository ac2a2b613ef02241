import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { API_KEY, PROJECT_ID } from '../../dev/addresses';
import { DEMO_ACCOUNTS } from '../../dev/demo/accounts';

// Reads the output of `npm run build`.

const DEV_MARKERS = [
  PROJECT_ID,
  API_KEY,
  'Demo logins',
  'STAND_IN',
  'createOutboxSenders',
  'createSharedMediaStore',
  'createDocumentMediaStore',
  'createLocalPushGateway',
  ...Object.values(DEMO_ACCOUNTS).flatMap(({ phone, firmName }) => [phone, firmName]),
];

describe.each([
  'app/dist/_expo/static/js/android',
  'app/dist/_expo/static/js/ios',
  'app/dist/_expo/static/js/web',
  'functions/lib',
])('%s', (directory) => {
  const content = Buffer.concat(
    readdirSync(directory).map((name) => readFileSync(join(directory, name))),
  );

  test('contains the product', () => {
    expect(content.includes('No open lots match')).toBe(true);
  });

  test('contains no stand-in, test login or demo project id', () => {
    expect(DEV_MARKERS.filter((marker) => content.includes(marker))).toEqual([]);
  });
});
