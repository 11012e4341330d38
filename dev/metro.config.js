const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['app', 'node_modules'].map((directory) => path.resolve(__dirname, '..', directory));
// The browser preview does not use expo-sqlite, but bundles it, and its web build imports a .wasm file.
config.resolver.assetExts.push('wasm');

module.exports = config;
