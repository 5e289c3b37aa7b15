import { defineConfig } from '@playwright/test';
import { getOrigin } from './dev/stack/addresses';
import { getLaunchOptions } from './test/e2e/support/chromium';
import { ports } from './test/support/environment';

/** A test's page closes before V8's optimizing compilers and minor collections save any time. */
const V8_FLAGS = '--no-opt --no-maglev --no-flush-bytecode --min-semi-space-size=32';

export default defineConfig({
  testDir: 'test/e2e',
  reporter: 'list',
  retries: 0,
  workers: 2,
  // On a busy machine, the cold start of a function takes over 20 seconds.
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: getOrigin(ports.app),
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    // A renderer process that outlives the test compiles the app once. See support/fixtures.ts.
    reuseContext: true,
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions([`--js-flags=${V8_FLAGS}`]),
  },
});
