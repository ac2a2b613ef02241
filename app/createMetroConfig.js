const { getDefaultConfig } = require('expo/metro-config');

/** Expo's config with inline requires, so that a module is evaluated on first use, not at start-up. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
