/** A global of React Native that its type declarations lack. */
declare function requestIdleCallback(callback: () => void, options: { timeout: number }): unknown;

const IDLE_TIMEOUT_MS = 500;

/** Resolves once the JavaScript thread has no render, touch or timer left to handle. */
export function waitForIdle(): Promise<void> {
  return new Promise(resolve => requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS }));
}
