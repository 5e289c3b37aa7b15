// Usage: node scripts/runBundled.js ENTRY [ARGUMENT]...
// Runs a command as one bundle, as the functions run. Under tsx, every call of an imported function
// goes through a getter, which slows the reading of a large catalog. Callers also pass Node a larger
// --max-semi-space-size, which makes garbage collections less frequent.
const { compileFunction } = require('node:vm');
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
const { outputFiles } = buildSync({
  entryPoints: [entryPath],
  bundle: true,
  platform: 'node',
  external: EXTERNAL_PACKAGES,
  // Code from `compileFunction` cannot call import(), so it is compiled to require().
  supported: { 'dynamic-import': false },
  logLevel: 'error',
  write: false,
});

// The bundle stays in memory, so commands can run concurrently and in a read-only checkout.
const runBundle = compileFunction(outputFiles[0].text, ['require', '__filename', '__dirname'], {
  filename: entryPath,
});
runBundle(require, __filename, __dirname);
