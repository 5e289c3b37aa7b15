const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

module.exports = mergeConfig(appConfig, {
  transformerPath: require.resolve('./sharedTransformer'),
});
