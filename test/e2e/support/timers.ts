import { setTimeout as sleep } from 'node:timers/promises';
import type { BrowserContext, Page } from '@playwright/test';

/** The range holds the lifetimes of toasts, but no debounce and no request timeout. */
const TIMER_OPTIONS = { minDelayMs: 2000, maxDelayMs: 10_000, tickMs: 200 };

/** Runs in the page. */
function replaceTimers({ minDelayMs, maxDelayMs, tickMs }: typeof TIMER_OPTIONS): void {
  const { setTimeout: setNativeTimeout, clearTimeout: clearNativeTimeout } = window;
  const pendingIds = new Set<number>();

  async function runTimer(id: number, delayMs: number, callback: () => void): Promise<void> {
    pendingIds.add(id);
    for (let elapsedMs = 0; elapsedMs < delayMs && pendingIds.has(id); elapsedMs += tickMs) {
      await window.waitForTestTick();
    }
    if (pendingIds.delete(id)) {
      callback();
    }
  }

  window.setTimeout = (callback, delayMs, ...parameters) => {
    if (!(delayMs >= minDelayMs && delayMs <= maxDelayMs)) {
      return setNativeTimeout(callback, delayMs, ...parameters);
    }
    const id = setNativeTimeout(() => {});
    void runTimer(id, delayMs, () => callback(...parameters));
    return id;
  };
  window.clearTimeout = id => {
    pendingIds.delete(id);
    clearNativeTimeout(id);
  };
}

/**
 * Makes the page's long timers count round trips to the test process instead of wall-clock time.
 * While either process is stalled they do not advance, so a toast cannot expire between two polls.
 */
export async function synchronizeTimers(context: BrowserContext): Promise<void> {
  await context.exposeFunction('waitForTestTick', () => sleep(TIMER_OPTIONS.tickMs));
  await context.addInitScript(replaceTimers, TIMER_OPTIONS);
}

/** Stops the page's long timers until it is loaded again, so that its toasts stay open. */
export async function pauseLongTimers(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.waitForTestTick = () => new Promise(() => {});
  });
}
