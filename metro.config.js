const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const EXCLUDED_DIRECTORIES = ['.data', 'dev', 'e2e', 'screenshots', 'server'];

function createDirectoryPattern(directoryName) {
  const directory = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directory.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(createDirectoryPattern) },
});
