import { expectAccessible } from './accessibility';
import { denyCamera, setOffline } from './device';
import { expect, test } from './fixtures';
import { writeDeviceStorage } from './storage';

function showBody(page, body) {
  return page.goto(`data:text/html,<html lang="en"><title>Test</title>${body}</html>`);
}

test('expectAccessible fails on faint text', async ({ page }) => {
  await showBody(page, '<p style="opacity: 0.2">Dry and crisp</p>');
  await expect(expectAccessible(page)).rejects.toThrow('color-contrast');
});

test('expectAccessible fails on a slider with no name', async ({ page }) => {
  await showBody(page, '<div role="slider">Dry</div>');
  await expect(expectAccessible(page)).rejects.toThrow('aria-input-field-name');
});

test('expectAccessible passes on text that is still fading in', async ({ page }) => {
  await showBody(page, '<p style="opacity: 0.05">Dry and crisp</p>');
  await page.getByText('Dry and crisp').evaluate(({ style }) => {
    requestAnimationFrame(function increaseOpacity() {
      style.opacity = String(Number(style.opacity) + 0.005);
      requestAnimationFrame(increaseOpacity);
    });
  });
  await expectAccessible(page);
});

test('a toast’s timer does not expire while the test process is stalled', async ({ page }) => {
  await showBody(page, '<p>Saved</p>');
  await page.getByText('Saved').evaluate(toast => setTimeout(() => toast.remove(), 2000));
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 2200);

  expect(await page.getByText('Saved').count()).toBe(1);
  await expect(page.getByText('Saved')).toHaveCount(0);
});

test.describe.serial('the reused browser context', () => {
  /** Runs in the page. */
  async function readDeviceState() {
    return {
      storageKeys: [...Object.keys(localStorage), ...Object.keys(sessionStorage)],
      cacheNames: await caches.keys(),
      cameraPermission: (await navigator.permissions.query({ name: 'camera' })).state,
      isOnline: navigator.onLine,
    };
  }

  test('holds the state that a test sets', async ({ page }) => {
    await writeDeviceStorage(page, { asyncStorage: { account: '{}' }, files: { photo: '' } });
    await denyCamera(page);
    await setOffline(page, true);

    expect(await page.evaluate(readDeviceState)).toEqual({
      storageKeys: ['account', 'test:isOffline'],
      cacheNames: ['blobStore'],
      cameraPermission: 'denied',
      isOnline: false,
    });
  });

  test('holds none of that state in the next test', async ({ page }) => {
    await page.goto('/favicon.svg');

    expect(await page.evaluate(readDeviceState)).toEqual({
      storageKeys: [],
      cacheNames: [],
      cameraPermission: 'prompt',
      isOnline: true,
    });
  });
});
