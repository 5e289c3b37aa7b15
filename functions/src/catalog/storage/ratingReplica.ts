import { COLLECTIONS } from '@corklight/core/collections';
import { ratingsSchema, type Ratings } from '@corklight/core/ratings';
import { TIERS } from '@corklight/core/tiers';
import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import { logError } from '../../platform/callable';
import { firestore } from '../../platform/database';
import { readLegacyRatings } from './legacyShards';
import { readGeneration, readSnapshot, writeSnapshot } from './snapshotStore';

/** The averages of every rated wine as of `readTimeMs`. */
interface Checkpoint {
  readTimeMs: number;
  /** The average and the count: overall, for each tier, then for each tier's former members. */
  rows: [wineId: string, numbers: number[]][];
}

/** A server timestamp precedes its commit, so each change query overlaps the previous one. */
const QUERY_OVERLAP_MS = 10_000;
/** Bounds the number of wine documents that a new instance reads. */
const CHANGES_PER_CHECKPOINT = 500;

function packRatings({ ratingAvg, ratingCount, ratingByTier }: Ratings): number[] {
  return [
    ratingAvg,
    ratingCount,
    ...TIERS.flatMap(tier => [ratingByTier[tier].avg, ratingByTier[tier].count]),
    ...TIERS.map(tier => ratingByTier[tier].former).flatMap(former => [
      former?.avg ?? 0,
      former?.count ?? 0,
    ]),
  ];
}

function unpackRatings([ratingAvg, ratingCount, ...tierNumbers]: number[]): Ratings {
  const averages = chunk(tierNumbers, 2).map(([avg, count]) => ({ avg, count }));
  const [beginner, intermediate, expert] = TIERS.map((_tier, index) => {
    const former = averages.at(TIERS.length + index);
    return former?.count ? { ...averages[index], former } : averages[index];
  });
  return { ratingAvg, ratingCount, ratingByTier: { beginner, intermediate, expert } };
}

export function createCheckpoint(
  ratingsByWineId: Map<string, Ratings>,
  readTimeMs: number,
): Checkpoint {
  return {
    readTimeMs,
    rows: Array.from(ratingsByWineId, ([wineId, ratings]) => [wineId, packRatings(ratings)]),
  };
}

/**
 * An instance's copy of all averages. A review writes only its own wine. The replica starts from a
 * checkpoint, follows the wines rated since, and renews the checkpoint as they accumulate.
 */
export class RatingReplica {
  readonly ratingsByWineId = new Map<string, Ratings>();
  private readonly changesPerCheckpoint: number;
  private readTimeMs: number | null = null;
  private checkpointGeneration: string | null = null;
  private changeCount = 0;

  constructor(changesPerCheckpoint = CHANGES_PER_CHECKPOINT) {
    this.changesPerCheckpoint = changesPerCheckpoint;
  }

  /** Calls `onChange` for each wine whose averages differ from the replica's. Calls must not overlap. */
  async refreshRatings(onChange: (wineId: string, ratings: Ratings) => void): Promise<void> {
    const previousReadTimeMs = this.readTimeMs ?? (await this.loadCheckpoint(onChange));
    const { docs, readTime } = await firestore
      .collection(COLLECTIONS.wines)
      .where('ratedAt', '>', new Date(previousReadTimeMs - QUERY_OVERLAP_MS))
      .select('ratingAvg', 'ratingCount', 'ratingByTier')
      .get();
    for (const document of docs) {
      const ratings = ratingsSchema.parse(document.data());
      if (!isEqual(ratings, this.ratingsByWineId.get(document.id))) {
        this.ratingsByWineId.set(document.id, ratings);
        this.changeCount++;
        onChange(document.id, ratings);
      }
    }
    this.readTimeMs = readTime.toMillis();
    if (this.changeCount >= this.changesPerCheckpoint) {
      this.changeCount = 0;
      await this.saveCheckpoint(this.readTimeMs).catch(error =>
        logError('Saving the rating checkpoint failed', error),
      );
    }
  }

  private async loadCheckpoint(onChange: (wineId: string, ratings: Ratings) => void) {
    const snapshot = await readSnapshot<Checkpoint>('averages');
    const { readTimeMs, rows } = snapshot?.value ?? {
      readTimeMs: 0,
      rows: await readLegacyRatings(),
    };
    for (const [wineId, numbers] of rows) {
      const ratings = unpackRatings(numbers);
      this.ratingsByWineId.set(wineId, ratings);
      onChange(wineId, ratings);
    }
    this.checkpointGeneration = snapshot?.generation ?? null;
    return readTimeMs;
  }

  /** Every instance sees the same changes, so only the first to get here writes. */
  private async saveCheckpoint(readTimeMs: number): Promise<void> {
    if ((await readGeneration('averages')) === this.checkpointGeneration) {
      await writeSnapshot(
        'averages',
        createCheckpoint(this.ratingsByWineId, readTimeMs),
        this.checkpointGeneration,
      );
    }
    this.checkpointGeneration = await readGeneration('averages');
  }
}
