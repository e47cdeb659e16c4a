const { getDefaultConfig } = require('expo/metro-config');
const releaseConfig = require('../mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

// The browser preview runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
