import { DAY_MS } from '@corklight/core/primitives';
import type { Quota } from '../platform/quotas';

/** Counts each preview or correction of one, and each call that starts or continues an import. */
export const IMPORT_QUOTA: Quota = {
  name: 'imports',
  limit: 500,
  windowMs: DAY_MS,
  message: 'You can preview or import 500 times a day.',
};

export const EXPORT_PAGE_QUOTA: Quota = {
  name: 'exportPages',
  limit: 1000,
  windowMs: DAY_MS,
  message: 'You’ve reached today’s export limit.',
};
