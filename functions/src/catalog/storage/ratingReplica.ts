import { COLLECTIONS } from '@corklight/core/collections';
import { ratingsSchema, type Ratings } from '@corklight/core/ratings';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { logError } from '../../platform/callable';
import { firestore } from '../../platform/database';
import { readLegacyRatings } from './legacyRatings';
import {
  decodeCheckpoint,
  encodeCheckpoint,
  type RatingCheckpoint,
  type RatingsCallback,
  type RatingsVisitor,
} from './ratingCheckpoint';
import { readGeneration, readSnapshot, writeSnapshot } from './snapshotStore';

/** A server timestamp precedes its commit, so each change query overlaps the previous one. */
const QUERY_OVERLAP_MS = 10_000;
/** Bounds the number of wine documents that a new instance reads. */
const CHANGES_PER_CHECKPOINT = 500;

/**
 * An instance's copy of all averages. A review writes only its own wine. The replica starts from a
 * checkpoint, follows the wines rated since, and renews the checkpoint as they accumulate.
 */
export class RatingReplica {
  private readonly changesPerCheckpoint: number;
  private visitInitialRatings: RatingsVisitor = noop;
  private readonly changedRatings = new Map<string, Ratings>();
  private readTimeMs: number | null = null;
  private checkpointGeneration: string | null = null;
  private unsavedChangeCount = 0;

  constructor(changesPerCheckpoint = CHANGES_PER_CHECKPOINT) {
    this.changesPerCheckpoint = changesPerCheckpoint;
  }

  /** Calls `callback` for each rated wine. If it is called twice for a wine, the second call is current. */
  visitRatings(callback: RatingsCallback): void {
    this.visitInitialRatings(callback);
    this.changedRatings.forEach((ratings, wineId) => callback(wineId, ratings));
  }

  /** Calls `onChange` for each wine rated since the checkpoint or the previous call. Calls must not overlap. */
  async refreshRatings(onChange: RatingsCallback): Promise<void> {
    const previousReadTimeMs = this.readTimeMs ?? (await this.loadCheckpoint());
    const { docs, readTime } = await firestore
      .collection(COLLECTIONS.wines)
      .where('ratedAt', '>', new Date(previousReadTimeMs - QUERY_OVERLAP_MS))
      .select('ratingAvg', 'ratingCount', 'ratingByTier')
      .get();
    for (const document of docs) {
      const ratings = ratingsSchema.parse(document.data());
      if (!isEqual(ratings, this.changedRatings.get(document.id))) {
        this.changedRatings.set(document.id, ratings);
        this.unsavedChangeCount++;
        onChange(document.id, ratings);
      }
    }
    this.readTimeMs = readTime.toMillis();
  }

  /** Does nothing until enough changes have accumulated. A failure is logged, not thrown. */
  async renewCheckpoint(listWineIds: () => string[]): Promise<void> {
    if (this.readTimeMs !== null && this.unsavedChangeCount >= this.changesPerCheckpoint) {
      this.unsavedChangeCount = 0;
      await this.saveCheckpoint(listWineIds(), this.readTimeMs).catch(error =>
        logError('Saving the rating checkpoint failed', error),
      );
    }
  }

  /** Returns the time as of which the checkpoint is complete. */
  private async loadCheckpoint(): Promise<number> {
    const snapshot = await readSnapshot<RatingCheckpoint>('ratingTable');
    if (snapshot) {
      this.visitInitialRatings = decodeCheckpoint(snapshot.value);
      this.checkpointGeneration = snapshot.generation;
      return snapshot.value.readTimeMs;
    }
    const { readTimeMs, visitRatings, wineCount } = await readLegacyRatings();
    this.visitInitialRatings = visitRatings;
    this.unsavedChangeCount = wineCount;
    return readTimeMs;
  }

  /** Every instance sees the same changes, so only the first to get here writes. */
  private async saveCheckpoint(wineIds: string[], readTimeMs: number): Promise<void> {
    if ((await readGeneration('ratingTable')) === this.checkpointGeneration) {
      const ratingsByWineId = new Map<string, Ratings>();
      this.visitRatings((wineId, ratings) => ratingsByWineId.set(wineId, ratings));
      await writeSnapshot(
        'ratingTable',
        encodeCheckpoint(ratingsByWineId, wineIds, readTimeMs),
        this.checkpointGeneration,
      );
    }
    this.checkpointGeneration = await readGeneration('ratingTable');
  }
}
