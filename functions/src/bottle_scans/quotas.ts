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
