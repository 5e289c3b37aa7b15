// Node 20 has no mid-tier compiler and optimizes early. In test processes, which are short-lived,
// that takes a quarter of the CPU time, so they optimize later and inline less.
const { setFlagsFromString } = require('node:v8');

if (process.versions.node.startsWith('20.')) {
  setFlagsFromString('--interrupt-budget=1000000');
  setFlagsFromString('--max-inlined-bytecode-size-cumulative=100');
}
