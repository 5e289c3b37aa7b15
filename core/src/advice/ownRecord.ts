import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import { sortTastings } from '../cellar/journalEntries';
import type { CellarBottle, Tasting } from '../cellar/records';
import { listLiveRecords, type Tables } from '../cellar/tables';
import type { OwnReview } from './contracts';

/** What a member has recorded about one wine. */
export interface OwnRecord {
  /** Newest first. */
  tastings: Tasting[];
  review: OwnReview | null;
  bottles: CellarBottle[];
  bottleCount: number;
}

const groupByWine = memoize(
  <Item extends Tasting | CellarBottle>(table: ReadonlyMap<string, Item>) =>
    new Map(Object.entries(groupBy(listLiveRecords(table), 'wineId'))),
);
groupByWine.cache = new WeakMap();

/** Returns null if the member has no tasting, review or bottle of the wine. */
export function findOwnRecord(
  wineId: string,
  tables: Pick<Tables, 'tastings' | 'cellarBottles'>,
  reviews: readonly OwnReview[],
): OwnRecord | null {
  const tastings = groupByWine(tables.tastings).get(wineId) ?? [];
  const bottles = groupByWine(tables.cellarBottles).get(wineId) ?? [];
  const review = reviews.find(({ wine }) => wine.id === wineId) ?? null;
  if (tastings.length === 0 && bottles.length === 0 && !review) {
    return null;
  }
  return {
    tastings: sortTastings(tastings),
    review,
    bottles,
    bottleCount: sumBy(bottles, 'quantity'),
  };
}
