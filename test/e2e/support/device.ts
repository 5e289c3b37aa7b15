import { readFile } from 'node:fs/promises';
import type { FileChooser, Locator, Page } from '@playwright/test';
import { ports } from '../../support/environment';

const OFFLINE_STORAGE_KEY = 'test:isOffline';

/** Clicks `trigger` and answers the file chooser with paths or `{ name, mimeType, buffer }` objects. */
export async function pickFiles(
  page: Page,
  trigger: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await fileChooser.setFiles(files);
}

/** Clicks `trigger` and answers the date picker with `date` (`YYYY-MM-DD`). */
export async function pickDate(page: Page, trigger: Locator, date: string): Promise<void> {
  await trigger.click();
  await page.getByLabel('Choose a day').fill(date);
  await page.getByRole('button', { name: 'Set date' }).click();
}

function isBackendUrl(url: URL): boolean {
  return [ports.auth, ports.firestore, ports.functions].includes(Number(url.port));
}

function overrideOnlineState(storageKey: string): void {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem(storageKey) !== 'true',
  });
}

/**
 * Disconnects or reconnects the open app. The web server stays reachable, so `page.reload()` is a
 * cold start without a connection.
 */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  if (isOffline) {
    await page.route(isBackendUrl, route => route.abort('internetdisconnected'));
  } else {
    await page.unroute(isBackendUrl);
  }
  await page.addInitScript(overrideOnlineState, OFFLINE_STORAGE_KEY);
  await page.evaluate(overrideOnlineState, OFFLINE_STORAGE_KEY);
  await page.evaluate(
    ({ key, value }) => {
      sessionStorage.setItem(key, value);
      window.dispatchEvent(new Event(navigator.onLine ? 'online' : 'offline'));
    },
    { key: OFFLINE_STORAGE_KEY, value: String(isOffline) },
  );
}

function overrideCameraStream(imageUrl: string): void {
  navigator.mediaDevices.getUserMedia = async () => {
    const image = Object.assign(new Image(), { src: imageUrl });
    await image.decode();
    const canvas = document.createElement('canvas');
    canvas.width = image.naturalWidth;
    canvas.height = image.naturalHeight;
    // A canvas stream emits a frame only when the canvas is repainted.
    setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0), 200);
    return canvas.captureStream();
  };
}

/**
 * Grants camera access and shows `image` (the path or bytes of a PNG or JPEG) in every preview that
 * opens afterwards.
 */
export async function setCameraImage(page: Page, image: string | Buffer): Promise<void> {
  const imageUrl = '/camera-image';
  const body = typeof image === 'string' ? await readFile(image) : image;
  await page.context().grantPermissions(['camera']);
  await page.route(imageUrl, route =>
    route.fulfill({ body, headers: { 'Cache-Control': 'no-store' } }),
  );
  await page.addInitScript(overrideCameraStream, imageUrl);
  if (page.url() !== 'about:blank') {
    await page.evaluate(overrideCameraStream, imageUrl);
  }
}

export async function denyCamera(page: Page): Promise<void> {
  // Chromium denies every permission that is not in the granted list.
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}
