const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const BLOCKED_DIRECTORIES = ['build', 'server'];

function createDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${absolutePath.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_BASE_URL, so a cached module is valid only for the same value.
  cacheVersion: `API_BASE_URL=${process.env.API_BASE_URL ?? ''}`,
  resolver: {blockList: BLOCKED_DIRECTORIES.map(createDirectoryPattern)},
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default rem is 14 on the phone; the design assumes 16.
  inlineRem: 16,
  // tsconfig.json already lists nativewind/types.
  disableTypeScriptGeneration: true,
});
