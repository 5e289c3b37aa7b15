import { defineConfig } from '@playwright/test';
import { getOrigin } from './dev/stack/addresses';
import { getLaunchOptions } from './test/e2e/support/chromium';
import { ports } from './test/support/environment';

export default defineConfig({
  testDir: 'test/e2e',
  reporter: 'list',
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: getOrigin(ports.app),
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
