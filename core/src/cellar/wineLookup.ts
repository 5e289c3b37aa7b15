import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { listYearsByName } from '../knowledge/estimateKeepingYears';
import { getWineStyleId, type StyledWine } from '../knowledge/resolveStyle';
import type { KeepingYears } from '../knowledge/tables/keepingYears';
import { summarizePrivateWine, type PrivateWine } from '../privateWine';
import { createTaste } from '../taste';
import type { WineSummary, WineType } from '../wine';
import { listLiveRecords, type Tables } from './tables';

/** What a wine's names resolve to. The device stores it, so that a launch resolves no names. */
interface ResolvedNames {
  styleId: string;
  /** Absent if release 2.1.0 or an earlier one stored the wine. */
  yearsByName?: KeepingYears[];
}

export function resolveNames(wine: StyledWine): ResolvedNames {
  return { styleId: getWineStyleId(wine), yearsByName: listYearsByName(wine) };
}

/** What one version of a private wine resolves to. */
export interface ResolvedStyle extends ResolvedNames {
  wineId: string;
  updatedAt: number;
}

type StoredWine = WineSummary & Pick<ResolvedNames, 'yearsByName'>;

/** A member's records and the catalog wines that they refer to. */
export interface CellarContents {
  tables: Tables;
  wines: ReadonlyMap<string, StoredWine>;
  /** By wine id. */
  privateStyles?: ReadonlyMap<string, ResolvedStyle>;
}

/** Keeps one summary for each version of a record, so that its rows do not render again. */
const summariesByPrivateWine = new WeakMap<PrivateWine, StoredWine>();

function summarizeWithStyle(wine: PrivateWine, style: ResolvedStyle | undefined): StoredWine {
  const summary = summarizePrivateWine(wine);
  return style?.updatedAt === wine.updatedAt
    ? { ...summary, styleId: style.styleId, yearsByName: style.yearsByName }
    : summary;
}

export function findStoredWine(contents: CellarContents, wineId: string): StoredWine | undefined {
  const wine = contents.tables.privateWines.get(wineId);
  if (!wine) {
    return contents.wines.get(wineId);
  }
  const summary =
    summariesByPrivateWine.get(wine) ??
    summarizeWithStyle(wine, contents.privateStyles?.get(wineId));
  summariesByPrivateWine.set(wine, summary);
  return summary;
}

/** Returns undefined for a deleted private wine. */
export function findWine(contents: CellarContents, wineId: string): WineSummary | undefined {
  return contents.tables.privateWines.get(wineId)?.isDeleted
    ? undefined
    : findStoredWine(contents, wineId);
}

/** Its type and taste only satisfy WineSummary. Check isWineUnavailable before using them. */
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

/** A record stays visible when its wine is not downloaded yet, or no longer exists. */
export function getRecordWine(contents: CellarContents, wineId: string): WineSummary {
  return findStoredWine(contents, wineId) ?? { ...UNAVAILABLE_WINE, id: wineId };
}

/** Compares the name, because outbox entries store copies of the placeholder. */
export function isWineUnavailable(wine: Pick<WineSummary, 'name'>): boolean {
  return wine.name === UNAVAILABLE_WINE.name;
}

export function getKnownWineType(wine: WineSummary): WineType | null {
  return isWineUnavailable(wine) ? null : wine.type;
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

/** The live bottles and tastings of a wine. */
export function listWineRecords({ cellarBottles, tastings }: Tables, wineId: string) {
  return {
    bottles: listLiveRecords(cellarBottles).filter(bottle => bottle.wineId === wineId),
    tastings: listLiveRecords(tastings).filter(tasting => tasting.wineId === wineId),
  };
}
export type WineRecords = ReturnType<typeof listWineRecords>;
