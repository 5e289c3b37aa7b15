import type { Average, Ratings } from '@corklight/core/ratings';
import { decodeColumns, encodeTable, type Table } from './columns';

/** The averages of every rated wine as of `readTimeMs`. */
export interface RatingCheckpoint {
  readTimeMs: number;
  table: Table;
}

/** A column has few distinct averages however many wines are rated, and decoded wines share them. */
type RatingRow = { wineId: string; overall: Average } & Ratings['ratingByTier'];

export type RatingsCallback = (ratings: Ratings, wineId: string) => void;

/** A `Map` from wine ids to ratings is one. */
export interface RatingCollection {
  forEach(callback: RatingsCallback): void;
}

export function encodeCheckpoint(
  ratingsByWineId: Map<string, Ratings>,
  readTimeMs: number,
): RatingCheckpoint {
  const rows = Array.from(
    ratingsByWineId,
    ([wineId, { ratingAvg, ratingCount, ratingByTier }]): RatingRow => ({
      wineId,
      overall: { avg: ratingAvg, count: ratingCount },
      beginner: ratingByTier.beginner,
      intermediate: ratingByTier.intermediate,
      expert: ratingByTier.expert,
    }),
  );
  return {
    readTimeMs,
    table: encodeTable(rows, ['wineId', 'overall', 'beginner', 'intermediate', 'expert']),
  };
}

export function decodeCheckpoint({ table }: RatingCheckpoint): RatingCollection {
  const columns = decodeColumns<RatingRow>(table);
  return {
    forEach(callback) {
      for (let index = 0; index < table.rowCount; index++) {
        const { avg, count } = columns.overall(index);
        const ratingByTier = {
          beginner: columns.beginner(index),
          intermediate: columns.intermediate(index),
          expert: columns.expert(index),
        };
        callback({ ratingAvg: avg, ratingCount: count, ratingByTier }, columns.wineId(index));
      }
    },
  };
}
