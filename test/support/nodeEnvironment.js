const { TestEnvironment } = require('jest-environment-node');

/** Shares the host's typed arrays with the test sandbox, as native addons use `instanceof` on them. */
module.exports = class NodeEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    Object.assign(this.global, { ArrayBuffer, Float32Array, Uint8Array });
    // The sandbox has a copy of process.env; native code reads the host's.
    process.env.ORT_DISABLE_TELEMETRY = '1';
  }
};
