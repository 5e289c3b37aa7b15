import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

type Falsy = false | null | undefined;

/** Polls `condition` until it returns a truthy value, and resolves to that value. */
export async function waitUntil<Value>(
  condition: () => Value | Falsy | Promise<Value | Falsy>,
  timeoutMs = 45_000,
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await condition();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met within ${timeoutMs} ms: ${condition}`);
}
