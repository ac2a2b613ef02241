import { expect, test as baseTest } from '@playwright/test';

import { APP_PORTS, getPorts } from '../../dev/addresses';
import { clearDatabase } from '../../dev/stack/clearDatabase';
import { createSignedInState } from '../../dev/stack/storageState';

export const PORTS = getPorts(APP_PORTS.browserTests);

/** Chromium logs every failed request, which includes a refused call and a deliberate outage. */
const NETWORK_LOG_PATTERN =
  /^Failed to load resource: (net::|.* status of 40[03])|Could not reach Cloud Firestore backend/;

export const test = baseTest.extend({
  /** Opens the app on a new device, signed in as `user` if given. A console error fails the test. */
  openApp: async ({ browser }, provideFixture) => {
    const contexts = [];
    const errors = [];
    await provideFixture(async (user, options = {}) => {
      const storageState = user && (await createSignedInState(PORTS, user.id, user.language));
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          errors.push(message.text());
      });
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    await clearDatabase(PORTS);
    expect(errors).toEqual([]);
  },
});

export { expect };
