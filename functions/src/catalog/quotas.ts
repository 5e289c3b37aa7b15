import { DAY_MS, HOUR_MS } from '@corklight/core/primitives';
import { createBatchedQuota } from '../platform/batchedQuota';
import { getQuotaSubject, type QuotaCaller } from '../platform/getQuotaSubject';
import { getCatalogIndex } from './getCatalogIndex';

const WINES_MESSAGE = 'That’s too many wines to load for now. Please try again later.';

/** A person who types without a break sends about 40 searches a minute. */
const consumeRequests = createBatchedQuota(
  {
    name: 'catalogRequest',
    limit: 3000,
    windowMs: HOUR_MS,
    message: 'That’s the limit of 3,000 searches an hour. Please try again later.',
  },
  100,
);
/** Enough to download the largest possible cellar on three devices. */
const consumeMemberWines = createBatchedQuota(
  { name: 'memberWineRead', limit: 60_000, windowMs: DAY_MS, message: WINES_MESSAGE },
  3000,
);
const consumeGuestWines = createBatchedQuota(
  { name: 'guestWineRead', limit: 2000, windowMs: HOUR_MS, message: WINES_MESSAGE },
  200,
);

/** Counts one search or other call that reads the catalog index. */
export function consumeCatalogRequest(caller: QuotaCaller): Promise<void> {
  return consumeRequests(getQuotaSubject(caller));
}

export async function getIndexWithinQuota(caller: QuotaCaller) {
  await consumeCatalogRequest(caller);
  return getCatalogIndex();
}

export function consumeWineReads(caller: QuotaCaller, wineCount: number): Promise<void> {
  const consumeWines = caller.user ? consumeMemberWines : consumeGuestWines;
  return consumeWines(getQuotaSubject(caller), wineCount);
}
