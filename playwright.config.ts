import { defineConfig } from '@playwright/test';

import { APP_PORTS, getAdminEnvironment, LOOPBACK } from './dev/addresses';
import { getLaunchOptions, PHONE_VIEWPORT } from './dev/stack/chromium';

Object.assign(process.env, getAdminEnvironment('browserTests'));

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/startApp.ts',
  // Each test has the database to itself.
  workers: 1,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://${LOOPBACK}:${APP_PORTS.browserTests}`,
    viewport: PHONE_VIEWPORT,
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
