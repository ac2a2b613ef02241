import { defineConfig } from 'vitest/config';

// A contended lock in the Firestore emulator can take 30 s to resolve.
const EMULATOR_OPTIONS = {
  setupFiles: 'test/support/setAdminEnvironment.ts',
  fileParallelism: false,
  isolate: false,
  testTimeout: 180_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 45_000 } },
};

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
          ...EMULATOR_OPTIONS,
          name: 'emulator',
          include: ['test/{rules,functions}/*.test.ts'],
          globalSetup: 'test/support/startEmulators.ts',
          env: { STACK_NAME: 'emulatorTests' },
        },
      },
      {
        test: {
          ...EMULATOR_OPTIONS,
          name: 'production',
          include: ['test/production/*.test.ts'],
          env: { STACK_NAME: 'productionTest' },
        },
      },
      { test: { name: 'build', include: ['test/build/*.test.ts'] } },
    ],
  },
});
