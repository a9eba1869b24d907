const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const {
  getCacheVersion,
  loadEnvironmentFile,
} = require('./scripts/release/appEnvironment');

loadEnvironmentFile(path.join(__dirname, '.env'));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: getCacheVersion(process.env),
  transformer: {
    babelTransformerPath: require.resolve('./scripts/release/metroTransformer'),
  },
});
