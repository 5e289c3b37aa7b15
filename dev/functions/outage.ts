import { existsSync, watch } from 'node:fs';
import once from 'lodash/once';

/** Callable functions are down while this file exists in the workers' working directory. */
export const OUTAGE_FILE_NAME = '.outage';

export function isOutageActive(): boolean {
  return existsSync(OUTAGE_FILE_NAME);
}

/** Makes this worker exit when an outage begins, which interrupts its call as a crash would. */
export const exitOnOutage = once(() => {
  watch('.', () => {
    if (isOutageActive()) {
      process.exit(1);
    }
  });
});
