const { getDefaultConfig } = require('expo/metro-config');

/** Shared with dev/, so that the tests run modules in the same order as the release. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate a module at its first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
