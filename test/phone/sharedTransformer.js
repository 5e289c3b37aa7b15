// Metro caches a transform for one platform, although its result differs only for assets and
// where `Platform.OS` or `Platform.select` is inlined. This lets the second bundle reuse the rest.
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const metroTransformer = require('metro-transform-worker');

const INLINED_PLATFORM_PATTERN = /Platform\W*\.(OS|select)\b/;

/** The tests read only the file list of a source map, and its mappings are slow to serialize. */
async function transformWithoutMappings(...transformArguments) {
  const result = await metroTransformer.transform(...transformArguments);
  for (const { data } of result.output) {
    data.map = [];
  }
  return result;
}

async function transform(config, projectRoot, filePath, source, options) {
  const runTransform = () =>
    transformWithoutMappings(config, projectRoot, filePath, source, options);
  if (options.type === 'asset' || INLINED_PLATFORM_PATTERN.test(source.toString())) {
    return runTransform();
  }
  const cacheKey = createHash('sha1')
    .update(JSON.stringify({ ...options, platform: null, filePath }))
    .update(source)
    .digest('hex');
  const cachePath = path.join(process.env.TRANSFORM_CACHE_DIRECTORY, cacheKey);
  if (existsSync(cachePath)) {
    return JSON.parse(readFileSync(cachePath, 'utf8'));
  }
  const result = await runTransform();
  writeFileSync(cachePath, JSON.stringify(result));
  return result;
}

module.exports = { transform, getCacheKey: metroTransformer.getCacheKey };
