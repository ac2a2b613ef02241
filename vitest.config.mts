import { defineConfig } from 'vitest/config';

import { getAdminEnvironment } from './dev/addresses.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,functions}/**/*.test.ts', 'dev/stack/*.test.ts'],
          isolate: false,
        },
      },
      {
        test: {
          name: 'emulator',
          include: ['test/{rules,functions}/**/*.test.ts'],
          globalSetup: 'test/support/startEmulators.ts',
          env: getAdminEnvironment('emulatorTests'),
          fileParallelism: false,
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
      { test: { name: 'build', include: ['test/build/*.test.ts'], testTimeout: 60_000 } },
    ],
  },
});
