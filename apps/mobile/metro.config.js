const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite's engine on the web, and the editor page's workers.
config.resolver.assetExts.push('wasm', 'txt');

module.exports = config;
