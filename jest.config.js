const { watchPlugins, ...preset } = require('jest-expo/android/jest-preset');

const TRANSFORMED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|firebase|@firebase|p-timeout';

const caller = { name: 'metro', bundler: 'metro', platform: 'android' };
const babel = ['babel-jest', { presets: ['babel-preset-expo'], caller }];

module.exports = {
  ...preset,
  roots: ['<rootDir>/app', '<rootDir>/dev/app'],
  testMatch: ['**/*.test.ts?(x)'],
  transform: { ...preset.transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES})`,
    ...preset.transformIgnorePatterns.slice(1),
  ],
  setupFilesAfterEnv: ['<rootDir>/app/testing/setup.ts'],
  clearMocks: true,
  testTimeout: 60_000,
};
