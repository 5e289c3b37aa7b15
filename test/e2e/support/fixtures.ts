import { test as baseTest, expect } from '@playwright/test';
import { HOST } from '../../../dev/stack/addresses';
import { resetClientAddress } from '../../support/callFunction';
import { waitForQuotaWindow } from '../../support/waitForQuotaWindow';
import { clearDeviceStorage } from './storage';
import { synchronizeTimers } from './timers';

export { expect };

function isExternalUrl(url: URL): boolean {
  return url.protocol.startsWith('http') && url.hostname !== HOST;
}

/** Each test has its own client address, and fails on a page error or a request off loopback. */
export const test = baseTest.extend({
  async context({ context }, runTest) {
    const pageErrors: unknown[] = [];
    const externalUrls: string[] = [];
    context.on('weberror', webError => pageErrors.push(webError.error()));
    // Chromium's resolver rules block these. A route would slow every request and disable the cache.
    context.on('request', request => {
      if (isExternalUrl(new URL(request.url()))) {
        externalUrls.push(request.url());
      }
    });
    await synchronizeTimers(context);
    await context.setExtraHTTPHeaders({
      // Vite's preview server would otherwise compress the app's bundle again for every test.
      'Accept-Encoding': 'identity',
      'X-Forwarded-For': resetClientAddress(),
    });

    await waitForQuotaWindow();
    await runTest(context);

    expect(pageErrors, 'uncaught page errors').toEqual([]);
    expect(externalUrls, 'requests off loopback').toEqual([]);
  },

  // Playwright's reset of a reused context omits Cache Storage and permissions.
  async page({ page }, runTest) {
    await clearDeviceStorage(page);
    await page.context().clearPermissions();
    await runTest(page);
  },
});
