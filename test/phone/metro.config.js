const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

module.exports = mergeConfig(appConfig, {
  // Renaming each module's `require` parameter changes nothing else, and costs a pass of Babel.
  transformer: { unstable_renameRequire: false },
  transformerPath: require.resolve('./sharedTransformer'),
});
