import type { Average, Ratings } from '@corklight/core/ratings';
import { TIERS } from '@corklight/core/tiers';
import { decodeColumns, encodeTable, type Table } from './columns';

/** The averages of every rated wine as of `readTimeMs`. */
export interface RatingCheckpoint {
  readTimeMs: number;
  table: Table;
}

/** A column has few distinct averages however many wines are rated, and decoded wines share them. */
type RatingRow = { wineId: string; entryIndex: number; overall: Average } & Ratings['ratingByTier'];

/** `entryIndex` is where the catalog had the wine when the checkpoint was saved. It may be outdated. */
export type RatingsCallback = (wineId: string, ratings: Ratings, entryIndex?: number) => void;

/** Calls `callback` for each rated wine. */
export type RatingsVisitor = (callback: RatingsCallback) => void;

function createRow(wineId: string, ratings: Ratings, entryIndex: number): RatingRow {
  const { beginner, intermediate, expert } = ratings.ratingByTier;
  const overall = { avg: ratings.ratingAvg, count: ratings.ratingCount };
  return { wineId, entryIndex, overall, beginner, intermediate, expert };
}

/** Stores the rated wines in the order of `wineIds`, followed by those that `wineIds` lacks. */
export function encodeCheckpoint(
  ratingsByWineId: Map<string, Ratings>,
  wineIds: string[],
  readTimeMs: number,
): RatingCheckpoint {
  const unplacedRatings = new Map(ratingsByWineId);
  const rows: RatingRow[] = [];
  wineIds.forEach((id, entryIndex) => {
    const ratings = unplacedRatings.get(id);
    if (ratings) {
      rows.push(createRow(id, ratings, entryIndex));
      unplacedRatings.delete(id);
    }
  });
  unplacedRatings.forEach((ratings, id) => rows.push(createRow(id, ratings, wineIds.length)));
  return { readTimeMs, table: encodeTable(rows, ['wineId', 'entryIndex', 'overall', ...TIERS]) };
}

export function decodeCheckpoint({ table }: RatingCheckpoint): RatingsVisitor {
  const columns = decodeColumns<RatingRow>(table);
  return callback => {
    for (let index = 0; index < table.rowCount; index++) {
      const { avg, count } = columns.overall(index);
      const ratingByTier = {
        beginner: columns.beginner(index),
        intermediate: columns.intermediate(index),
        expert: columns.expert(index),
      };
      const ratings = { ratingAvg: avg, ratingCount: count, ratingByTier };
      callback(columns.wineId(index), ratings, columns.entryIndex(index));
    }
  };
}
