// Usage: node callBundleProcess.js BUNDLE_PATH FUNCTION_NAME < request.json
// Calls one exported function as a guest. Prints its result and the native addons that it loaded.
const path = require('node:path');
const { json } = require('node:stream/consumers');

async function callBundle(bundlePath, functionName) {
  const { data, clientAddress } = await json(process.stdin);
  const rawRequest = { header: () => clientAddress };
  const result = await require(bundlePath)[functionName].run({ data, rawRequest });
  const addonNames = Object.keys(require.cache)
    .filter(modulePath => modulePath.endsWith('.node'))
    .map(modulePath => path.basename(modulePath));
  console.log(JSON.stringify({ result, addonNames }));
}

callBundle(...process.argv.slice(2));
