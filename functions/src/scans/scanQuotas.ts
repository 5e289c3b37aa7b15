import { DAY_MS, HOUR_MS } from '@corklight/core/primitives';
import type { Quota } from '../platform/quotas';

export const MEMBER_LABEL_QUOTA: Quota = {
  name: 'memberLabelScans',
  limit: 300,
  windowMs: DAY_MS,
  message: 'You’ve reached the limit of 300 label scans a day.',
};

export const GUEST_LABEL_QUOTA: Quota = {
  name: 'guestLabelScans',
  limit: 60,
  windowMs: HOUR_MS,
  message: 'Guests can scan 60 labels an hour. Members can scan more.',
};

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
