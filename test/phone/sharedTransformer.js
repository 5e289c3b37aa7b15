// Metro caches a transform for one platform, although its result differs only for assets and
// where `Platform.OS` or `Platform.select` is inlined. This lets the second bundle reuse the rest.
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const metroTransformer = require('metro-transform-worker');

async function transform(config, projectRoot, filePath, source, options) {
  const runTransform = () =>
    metroTransformer.transform(config, projectRoot, filePath, source, options);
  if (options.type === 'asset' || source.includes('Platform')) {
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
