// Usage: node scripts/runBundled.js ENTRY [ARGUMENT]...
// Runs a command as one bundle, as the functions run. Under tsx, every call of an imported function
// goes through a getter, which slows a large catalog by a fifth.
const { mkdirSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

/** These load native code or other files of their own package. */
const EXTERNAL_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  'onnxruntime-node',
  'sharp',
  'zxing-wasm',
];

const [entryPath] = process.argv.splice(2, 1);
const bundlePath = path.join(__dirname, '../build', `${entryPath.replace(/\W/g, '-')}.js`);
const { outputFiles } = buildSync({
  entryPoints: [entryPath],
  bundle: true,
  platform: 'node',
  external: EXTERNAL_PACKAGES,
  logLevel: 'error',
  write: false,
});

// Renaming is atomic, so a concurrent run never loads a partial bundle.
const temporaryPath = `${bundlePath}.${process.pid}`;
mkdirSync(path.dirname(bundlePath), { recursive: true });
writeFileSync(temporaryPath, outputFiles[0].contents);
renameSync(temporaryPath, bundlePath);
require(bundlePath);
