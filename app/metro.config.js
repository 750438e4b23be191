const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = defaultConfig.resolver;
const babelConfigSource = readFileSync(path.join(__dirname, 'babel.config.js'));

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  watchFolders: ['node_modules', 'domain', 'brand'].map(name => path.join(__dirname, '..', name)),
  // Metro's cache key does not cover the Babel config.
  cacheVersion: createHash('sha256').update(babelConfigSource).digest('hex'),
  transformer: {
    babelTransformerPath: require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
};

module.exports = mergeConfig(defaultConfig, config);
