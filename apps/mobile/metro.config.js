const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Skia's WebAssembly is served by our own host, like any other asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
