const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const once = require('lodash/once');

const getBabelTransformer = once(() => require('babel-jest').createTransformer());

function createSwcTransformer(parser) {
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return require('@swc/jest').createTransformer({ jsc: { target: 'es2022', parser, transform } });
}

const typescriptTransformer = createSwcTransformer({ syntax: 'typescript' });
const javascriptTransformer = createSwcTransformer({ syntax: 'ecmascript', jsx: true });
const flowTransformer = createSwcTransformer({
  syntax: 'flow',
  all: true,
  components: true,
  enums: true,
  jsx: true,
  patternMatching: true,
});

const configurationHash = createHash('sha1');
for (const fileName of [__filename, '../../babel.config.js', '../../package-lock.json']) {
  configurationHash.update(readFileSync(require.resolve(fileName)));
}

/** SWC is many times faster, but the app's worklets need Babel. */
function selectTransformer(source, filePath) {
  const hasFlowTypes =
    /@(no)?flow\b/.test(source) || /node_modules\/@?react-native\//.test(filePath);
  const hasWorklets =
    !filePath.includes('node_modules') && source.includes('react-native-reanimated');
  if (hasWorklets) {
    return getBabelTransformer();
  }
  if (hasFlowTypes) {
    return flowTransformer;
  }
  return /\.tsx?$/.test(filePath) ? typescriptTransformer : javascriptTransformer;
}

module.exports = {
  process: (source, filePath, options) =>
    selectTransformer(source, filePath).process(source, filePath, options),
  // The default key includes the Jest project, so each platform would transform every file again.
  getCacheKey: (source, filePath, { instrument }) =>
    configurationHash
      .copy()
      .update(JSON.stringify([filePath, instrument, source]))
      .digest('hex'),
};
