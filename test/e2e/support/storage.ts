import { expect, type Page } from '@playwright/test';

/** Resolves to the content of a file in the device's blob store, or to '' if it does not exist. */
export function readBlob(page: Page, key: string): Promise<string> {
  return page.evaluate(async url => (await caches.match(url))?.text() ?? '', `/${key}`);
}

/** The query cache is saved with a delay. Call this before a restart that depends on it. */
export async function waitForCachedText(page: Page, text: string): Promise<void> {
  await expect.poll(() => readBlob(page, 'queryCache')).toContain(text);
}
