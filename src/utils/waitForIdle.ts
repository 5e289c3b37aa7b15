/** A global of React Native that its type declarations lack. */
declare function requestIdleCallback(callback: () => void): unknown;

export const IDLE_TIMEOUT_MS = 500;

/** Resolves once the JavaScript thread has no other task queued, or after IDLE_TIMEOUT_MS. */
export function waitForIdle(): Promise<void> {
  return new Promise(resolve => {
    // NativeIdleCallbacks.cpp never passes the `timeout` option to the scheduler, so a busy thread
    // can delay an idle callback by five minutes.
    const timer = setTimeout(resolve, IDLE_TIMEOUT_MS);
    requestIdleCallback(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
