const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Metro neither watches nor resolves these. Most hold build output that changes while it runs.
const ignoredDirectories = [
  '.local',
  'android',
  'bench',
  'dev',
  'e2e',
  'ios',
  'server',
  'test-results',
];

function createDirectoryPattern(directory) {
  const escapedPath = path
    .join(__dirname, directory)
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...ignoredDirectories.map(createDirectoryPattern),
    ],
  },
});
