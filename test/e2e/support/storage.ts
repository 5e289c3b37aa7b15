import { expect, type Page } from '@playwright/test';
import { getOrigin } from '../../../dev/stack/addresses';
import { ports } from '../../support/environment';

/** Resolves to the content of a file in the device's blob store, or to '' if it does not exist. */
export function readBlob(page: Page, key: string): Promise<string> {
  return page.evaluate(async url => (await caches.match(url))?.text() ?? '', `/${key}`);
}

/** The query cache is saved with a delay. Call this before a restart that depends on it. */
export async function waitForCachedText(page: Page, text: string): Promise<void> {
  await expect.poll(() => readBlob(page, 'queryCache')).toContain(text);
}

/** Fills AsyncStorage and the blob store before the app starts. Each holds texts by key. */
export async function writeDeviceStorage(
  page: Page,
  storage: { asyncStorage: Record<string, string>; files: Record<string, string> },
): Promise<void> {
  await page.goto('/favicon.svg');
  await page.evaluate(async ({ asyncStorage, files }) => {
    Object.assign(localStorage, asyncStorage);
    const blobCache = await caches.open('blobStore');
    for (const [key, text] of Object.entries(files)) {
      await blobCache.put(`/${key}`, new Response(text));
    }
  }, storage);
}

/** Empties AsyncStorage and the blob store. The app must not be open in `page`. */
export async function clearDeviceStorage(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: getOrigin(ports.app),
    storageTypes: 'all',
  });
  await devTools.detach();
}
