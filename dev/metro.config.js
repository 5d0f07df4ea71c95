const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// `wasm` is the browser's build of SQLite.
config.resolver.assetExts.push('glb', 'wasm');
config.watchFolders = [require('node:path').dirname(__dirname)];

module.exports = config;
