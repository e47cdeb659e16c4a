const config = require('../mobile/createMetroConfig')(__dirname);

// The browser preview runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
