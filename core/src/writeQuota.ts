import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import { AppError } from './errors';
import { DAY_MS, MINUTE_MS, timestampSchema } from './primitives';
import { formatCount } from './text';

// firestore.rules enforces these limits. The app uses them to explain a denial.

export const RATE_LIMITS = {
  day: { maxCost: 3000, durationMs: DAY_MS },
  minute: { maxCost: 500, durationMs: MINUTE_MS },
};
export type RateWindow = keyof typeof RATE_LIMITS;

/** The documents that one account can ever create from a device. Deleted ones still count. */
export const CREATION_LIMITS = {
  cellarCollections: { maxCount: 500, noun: 'collection' },
  cellarBottles: { maxCount: 20_000, noun: 'added bottle' },
  tastings: { maxCount: 20_000, noun: 'tasting' },
  privateWines: { maxCount: 20_000, noun: 'added wine' },
  winePhotos: { maxCount: 10_000, noun: 'photo' },
  winePhotoFiles: { maxCount: 10_000, noun: 'photo' },
  favorites: { maxCount: 20_000, noun: 'favorite' },
  matches: { maxCount: 20_000, noun: 'saved comparison' },
};

const PHOTO_FILE_COST = 4;

export interface MeteredWrite {
  collection: keyof typeof CREATION_LIMITS;
  id: string;
  /** True also if the writer cannot know whether the document exists. */
  isCreation: boolean;
}

/** The counters of a `writeQuotas/{userId}` document. */
export const writeQuotaSchema = z.object({
  minuteCost: z.int(),
  minuteStartedAt: timestampSchema.default(0),
  dayCost: z.int(),
  dayStartedAt: timestampSchema.default(0),
  created: z.record(z.string(), z.object({ count: z.int() })).default({}),
});
export type WriteQuota = z.infer<typeof writeQuotaSchema>;

function calculateCost(writes: readonly MeteredWrite[]): number {
  return sumBy(writes, write => (write.collection === 'winePhotoFiles' ? PHOTO_FILE_COST : 1));
}

interface FieldTransforms {
  increment(amount: number): unknown;
  serverTimestamp(): unknown;
}

/**
 * The fields to merge into the member's quota, in the commit that makes `writes`. They need no
 * read, so that concurrent commits do not conflict.
 */
export function buildQuotaCharge(
  userId: string,
  writes: readonly MeteredWrite[],
  { increment, serverTimestamp }: FieldTransforms,
) {
  const cost = calculateCost(writes);
  const creations = writes
    .filter(write => write.isCreation)
    .map(({ collection, id }) => [collection, { lastId: id, count: increment(1) }]);
  return {
    userId,
    lastPaths: writes.map(({ collection, id }) => `${collection}/${id}`),
    lastCost: cost,
    minuteCost: increment(cost),
    dayCost: increment(cost),
    updatedAt: serverTimestamp(),
    // Merging an empty map would replace the stored one.
    ...(creations.length > 0 && { created: Object.fromEntries(creations) }),
  };
}

export function assertCanCreate(quota: WriteQuota, writes: readonly MeteredWrite[]): void {
  for (const { collection, isCreation } of writes) {
    const { maxCount, noun } = CREATION_LIMITS[collection];
    if (isCreation && (quota.created[collection]?.count ?? 0) >= maxCount) {
      throw new AppError(
        'failed-precondition',
        `Your account has reached its limit of ${formatCount(maxCount, noun)}, counting deleted ones.`,
      );
    }
  }
}

/** A window counts until it is full. It can then restart, if its duration has passed. */
export function listFullWindows(quota: WriteQuota, writes: readonly MeteredWrite[]): RateWindow[] {
  return (['day', 'minute'] as const).filter(
    window => quota[`${window}Cost`] + calculateCost(writes) > RATE_LIMITS[window].maxCost,
  );
}

export function createRateLimitError(quota: WriteQuota, window: RateWindow): AppError {
  const { maxCost, durationMs } = RATE_LIMITS[window];
  return new AppError(
    'resource-exhausted',
    `You can save up to ${formatCount(maxCost, 'change')} a ${window}.`,
    quota[`${window}StartedAt`] + durationMs,
  );
}
