import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { parseSettings } from './settings';

const example = parseEnv(readFileSync('functions/.env.example', 'utf8'));
const secrets = { GATEWAY_TOKEN: 'token', SMTP_URL: 'smtps://user:password@smtp.example.com' };

test('the example file and the secrets are a complete set of settings', () => {
  expect(parseSettings({ ...example, ...secrets })).toMatchObject({ DAILY_CODE_LIMIT: 5000 });
});

test('the error names each missing setting', () => {
  expect(() => parseSettings(example)).toThrow(
    'Missing or invalid settings: GATEWAY_TOKEN, SMTP_URL.',
  );
});

test('the error names an invalid setting', () => {
  expect(() => parseSettings({ ...example, ...secrets, SMS_GATEWAY_URL: 'gateway' })).toThrow(
    'settings: SMS_GATEWAY_URL.',
  );
});
