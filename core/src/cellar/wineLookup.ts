import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { summarizePrivateWine } from '../privateWine';
import { createTaste } from '../taste';
import type { WineSummary } from '../wine';
import { listLiveRecords, type Tables } from './tables';

/** A member's records and the catalog wines that they refer to. */
export interface CellarContents {
  tables: Tables;
  wines: ReadonlyMap<string, WineSummary>;
}

export function findWine(
  { tables, wines }: CellarContents,
  wineId: string,
): WineSummary | undefined {
  const privateWine = tables.privateWines.get(wineId);
  return privateWine ? summarizePrivateWine(privateWine) : wines.get(wineId);
}

const UNAVAILABLE_WINE: Omit<WineSummary, 'id'> = {
  name: 'Wine details unavailable',
  wineryName: '',
  type: 'red',
  country: '',
  region: '',
  grapes: [],
  styleId: null,
  abv: null,
  typicalPriceUsd: null,
  isPriceEstimated: true,
  imageUrl: null,
  ratingAvg: 0,
  ratingCount: 0,
  vintage: null,
  isNonVintage: false,
  ...createTaste(() => 3),
};

/** A record stays visible when its wine is not downloaded yet or has left the catalog. */
export function getRecordWine(contents: CellarContents, wineId: string): WineSummary {
  return findWine(contents, wineId) ?? { ...UNAVAILABLE_WINE, id: wineId };
}

/** The member's private, cellared and tasted wines, most recently used first. */
export function listOwnWines(contents: CellarContents): WineSummary[] {
  const { privateWines, cellarBottles, tastings } = contents.tables;
  const records = [
    ...listLiveRecords(privateWines).map(({ id, updatedAt }) => ({ wineId: id, updatedAt })),
    ...listLiveRecords(cellarBottles),
    ...listLiveRecords(tastings),
  ];
  const wineIds = uniq(orderBy(records, 'updatedAt', 'desc').map(record => record.wineId));
  return wineIds.flatMap(wineId => findWine(contents, wineId) ?? []);
}
