const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Packages are hoisted to the repository's root, beside core/.
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel writes the address into the entry, so a cached one would be wrong.
  cacheVersion: process.env.NINEFOLD_API_URL ?? '',
});
