import type { Ratings, TierRating } from '@corklight/core/ratings';
import { readShards } from './legacyShards';
import { readLegacySnapshot } from './legacySnapshots';
import { decodeCheckpoint, type RatingCheckpoint, type RatingsVisitor } from './ratingCheckpoint';

// The averages that earlier releases stored are read until a new checkpoint replaces them.

/** The average and the count: overall, for each tier, then since 2.0 for each tier's former members. */
type LegacyRow = [wineId: string, numbers: number[]];

const RATING_SHARD_COUNT = 16;
const FORMER_MEMBER_OFFSET = 6;

function unpackTierRating(numbers: number[], offset: number): TierRating {
  const rating = { avg: numbers[offset], count: numbers[offset + 1] };
  const formerOffset = offset + FORMER_MEMBER_OFFSET;
  return numbers[formerOffset + 1]
    ? { ...rating, former: { avg: numbers[formerOffset], count: numbers[formerOffset + 1] } }
    : rating;
}

function unpackRatings(numbers: number[]): Ratings {
  return {
    ratingAvg: numbers[0],
    ratingCount: numbers[1],
    ratingByTier: {
      beginner: unpackTierRating(numbers, 2),
      intermediate: unpackTierRating(numbers, 4),
      expert: unpackTierRating(numbers, 6),
    },
  };
}

async function readShardRows(): Promise<LegacyRow[]> {
  const shards = await readShards('ratings', RATING_SHARD_COUNT);
  return shards
    .flatMap(shard => Object.entries<string>(shard.get('ratings')))
    .map(([wineId, json]) => [wineId, JSON.parse(json).flat()]);
}

/** Reads the checkpoint of releases 2.1 and 2.2, or else the rows of 2.0, or else the shards of 1.0. */
export async function readLegacyRatings() {
  const checkpoint = await readLegacySnapshot<RatingCheckpoint>('ratingCheckpoint');
  if (checkpoint) {
    const { readTimeMs, table } = checkpoint;
    return { readTimeMs, visitRatings: decodeCheckpoint(checkpoint), wineCount: table.rowCount };
  }
  const averages = await readLegacySnapshot<{ readTimeMs: number; rows: LegacyRow[] }>('averages');
  const { readTimeMs, rows } = averages ?? { readTimeMs: 0, rows: await readShardRows() };
  const visitRatings: RatingsVisitor = callback =>
    rows.forEach(([wineId, numbers]) => callback(wineId, unpackRatings(numbers)));
  return { readTimeMs, visitRatings, wineCount: rows.length };
}
