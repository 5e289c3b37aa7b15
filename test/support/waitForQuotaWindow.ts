import { setTimeout } from 'node:timers/promises';
import { HOUR_MS } from '@corklight/core/primitives';

const MIN_REMAINING_MS = 20_000;

/** Quota windows end on the hour. Waits out the last seconds, so that no counter resets mid-test. */
export async function waitForQuotaWindow(): Promise<void> {
  const remainingMs = HOUR_MS - (Date.now() % HOUR_MS);
  if (remainingMs < MIN_REMAINING_MS) {
    await setTimeout(remainingMs);
  }
}
