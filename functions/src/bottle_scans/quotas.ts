import { DAY_MS, HOUR_MS } from '@corklight/core/primitives';
import { createBatchedQuota } from '../platform/batchedQuota';
import { getQuotaSubject, type QuotaCaller } from '../platform/getQuotaSubject';
import { consumeQuota, type Quota } from '../platform/quotas';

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

/** One every six seconds for an hour, as when a whole cellar is scanned. */
export const BARCODE_LOOKUP_QUOTA: Quota = {
  name: 'barcodeLookups',
  limit: 600,
  windowMs: HOUR_MS,
  message: 'That’s the limit of 600 barcodes an hour.',
};
export const BARCODE_LOOKUP_BATCH_SIZE = 20;

export const BARCODE_LINK_QUOTA: Quota = {
  name: 'barcodeLinks',
  limit: 300,
  windowMs: DAY_MS,
  message: 'You’ve reached the limit of 300 remembered barcodes a day.',
};

const consumeLookups = createBatchedQuota(BARCODE_LOOKUP_QUOTA, BARCODE_LOOKUP_BATCH_SIZE);

export function consumeBarcodeLookup(caller: QuotaCaller): Promise<void> {
  return consumeLookups(getQuotaSubject(caller));
}

/** Counts one photo of a label or a barcode. */
export function consumePhotoScan(caller: QuotaCaller): Promise<unknown> {
  const quota = caller.user ? MEMBER_LABEL_QUOTA : GUEST_LABEL_QUOTA;
  return consumeQuota(quota, getQuotaSubject(caller));
}
