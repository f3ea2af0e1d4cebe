const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const UNWATCHED_DIRECTORIES = [
  'server/node_modules',
  'dev/storage',
  'build',
  'screenshots',
  'test-results',
];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so a cached transform is valid for one address only.
  cacheVersion: process.env.FIRMHAND_API_URL ?? 'development',
  resolver: {
    blockList: UNWATCHED_DIRECTORIES.map(
      directory => new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
    ),
  },
});
