const TRANSFORMED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|firebase|@firebase|p-timeout';

/** Runs the phone's side of the app once as Android and once as iOS. */
module.exports = {
  projects: ['android', 'ios'].map((platform) => {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const caller = { name: 'metro', bundler: 'metro', platform };
    const babel = ['babel-jest', { presets: ['babel-preset-expo'], caller }];
    return {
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
    };
  }),
  testTimeout: 60_000,
};
