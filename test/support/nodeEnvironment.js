const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { TestEnvironment } = require('jest-environment-node');

/** Serialized fixtures that are slow to build, shared by the test files of one Jest worker. */
const fixtureCache = new Map();

module.exports = class NodeEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'corklight-test-'));
    this.global.temporaryDirectory = this.temporaryDirectory;
    this.global.fixtureCache = fixtureCache;
    // Native addons use `instanceof` on the host's typed arrays.
    Object.assign(this.global, { ArrayBuffer, Float32Array, Uint8Array });
    // The sandbox has a copy of process.env; native code reads the host's.
    process.env.ORT_DISABLE_TELEMETRY = '1';
  }

  async teardown() {
    rmSync(this.temporaryDirectory, { recursive: true });
    await super.teardown();
  }
};
