import { COLLECTIONS } from '@corklight/core/collections';
import type { Ratings } from '@corklight/core/ratings';
import { TIERS } from '@corklight/core/tiers';
import { FieldValue, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { firestore } from '../platform/database';
import { catalogEntrySchema } from './catalogEntry';
import { getShardNumber, type ShardSet } from './shards';

export const RATING_SHARD_COUNT = 16;
const RATING_SHARD_PREFIX = 'ratings-';

/** The wine shards and rating shards, each with `version` and `updatedAt`. A cold start reads all. */
export const snapshotCollection = firestore.collection(COLLECTIONS.catalogSnapshots);

export const RATING_FIELDS = { ratingAvg: true, ratingCount: true, ratingByTier: true } as const;
const unratedEntrySchema = catalogEntrySchema.omit(RATING_FIELDS);

export type UnratedEntry = z.infer<typeof unratedEntrySchema>;

export const WINE_SHARDS: ShardSet<UnratedEntry> = {
  collection: snapshotCollection,
  shardCount: 30,
  itemSchema: unratedEntrySchema,
};

const averageAndCountSchema = z
  .tuple([z.number(), z.int()])
  .transform(([avg, count]) => ({ avg, count }));
/** Overall, then each tier. Tuples keep a shard far below Firestore's document size limit. */
const packedRatingsSchema = z
  .tuple([
    averageAndCountSchema,
    averageAndCountSchema,
    averageAndCountSchema,
    averageAndCountSchema,
  ])
  .transform(([overall, beginner, intermediate, expert]): Ratings => ({
    ratingAvg: overall.avg,
    ratingCount: overall.count,
    ratingByTier: { beginner, intermediate, expert },
  }));

export function isRatingShard(shard: DocumentSnapshot): boolean {
  return shard.id.startsWith(RATING_SHARD_PREFIX);
}

export function decodeRatingShard(shard: DocumentSnapshot): Array<[wineId: string, Ratings]> {
  const jsonByWineId = z.record(z.string(), z.string()).parse(shard.get('ratings'));
  return Object.entries(jsonByWineId).map(([wineId, json]) => [
    wineId,
    packedRatingsSchema.parse(JSON.parse(json)),
  ]);
}

/** Sets the averages of an existing wine and publishes them to the index. Performs no read. */
export function writeWineRatings(transaction: Transaction, wineId: string, ratings: Ratings): void {
  const { ratingAvg, ratingCount, ratingByTier } = ratings;
  const packedRatings = [
    [ratingAvg, ratingCount],
    ...TIERS.map(tier => [ratingByTier[tier].avg, ratingByTier[tier].count]),
  ];
  transaction.update(firestore.collection(COLLECTIONS.wines).doc(wineId), {
    ratingAvg,
    ratingCount,
    ratingByTier,
  });
  transaction.set(
    snapshotCollection.doc(RATING_SHARD_PREFIX + getShardNumber(wineId, RATING_SHARD_COUNT)),
    {
      ratings: { [wineId]: JSON.stringify(packedRatings) },
      version: FieldValue.increment(1),
      updatedAt: FieldValue.serverTimestamp(),
    },
    { merge: true },
  );
}
