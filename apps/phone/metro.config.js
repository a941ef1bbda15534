const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite in a browser is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
