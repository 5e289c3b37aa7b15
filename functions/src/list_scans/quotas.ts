import { DAY_MS } from '@corklight/core/primitives';
import type { Quota } from '../platform/quotas';

export const LIST_PHOTO_QUOTA: Quota = {
  name: 'listPhotos',
  limit: 100,
  windowMs: DAY_MS,
  message: 'You’ve reached the limit of 100 wine list photos a day.',
};

export const RERANKING_QUOTA: Quota = {
  name: 'listRerankings',
  limit: 100,
  windowMs: DAY_MS,
  message: 'You’ve reached the limit of 100 re-rankings a day.',
};
