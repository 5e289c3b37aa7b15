import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { formatVintage } from '../vintage';
import { formatWineTitle, type WineSummary, type WineType } from '../wine';
import {
  calculateDrinkWindow,
  DRINK_STATUSES,
  isDue,
  type DrinkStatus,
  type DrinkWindow,
} from './drinkWindow';
import {
  DEFAULT_COLLECTION_NAME,
  getDefaultCollectionId,
  type CellarBottle,
  type CollectionFields,
} from './records';
import { listLiveRecords, resolveCollectionId, type Tables } from './tables';
import { filterByText, getWineSearchText, normalizeCached } from './textFilter';
import {
  getKnownWineType,
  getRecordWine,
  isWineUnavailable,
  type CellarContents,
} from './wineLookup';

export interface CellarItem {
  id: string;
  bottle: CellarBottle;
  wine: WineSummary;
  /** The live collection that holds the bottle. */
  collectionId: string;
  window: DrinkWindow;
}

export function createCellarItem(
  contents: CellarContents,
  bottle: CellarBottle,
  currentYear = new Date().getFullYear(),
): CellarItem {
  const wine = getRecordWine(contents, bottle.wineId);
  return {
    id: bottle.id,
    bottle,
    wine,
    collectionId: resolveCollectionId(contents.tables.cellarCollections, bottle),
    window: calculateDrinkWindow(bottle, isWineUnavailable(wine) ? undefined : wine, currentYear),
  };
}

export function listCellarItems(
  contents: CellarContents,
  currentYear = new Date().getFullYear(),
): CellarItem[] {
  return listLiveRecords(contents.tables.cellarBottles).map(bottle =>
    createCellarItem(contents, bottle, currentYear),
  );
}

export type CollectionSummary = CollectionFields & { id: string };

/** The default collection, whether or not its document exists yet, then the others by name. */
export function listCollections(
  collections: Tables['cellarCollections'],
  userId: string,
): CollectionSummary[] {
  const customCollections = listLiveRecords(collections).filter(({ isDefault }) => !isDefault);
  return [
    { id: getDefaultCollectionId(userId), name: DEFAULT_COLLECTION_NAME, isDefault: true },
    ...sortBy(customCollections, ({ name }) => normalizeCached(name)),
  ];
}

/** A null field keeps every bottle. */
export interface CellarFilter {
  text: string;
  collectionId: string | null;
  type: WineType | null;
  country: string | null;
  /** `due` is both "Past its best" and "Drink this year". */
  status: DrinkStatus | 'due' | null;
}

export const EMPTY_CELLAR_FILTER: CellarFilter = {
  text: '',
  collectionId: null,
  type: null,
  country: null,
  status: null,
};

function hasStatus({ window }: CellarItem, status: NonNullable<CellarFilter['status']>): boolean {
  return status === 'due' ? isDue(window.status) : window.status === status;
}

export function filterCellarItems(items: CellarItem[], filter: CellarFilter): CellarItem[] {
  const candidates = items.filter(
    item =>
      (filter.collectionId === null || item.collectionId === filter.collectionId) &&
      (filter.type === null || getKnownWineType(item.wine) === filter.type) &&
      (filter.country === null || item.wine.country === filter.country) &&
      (filter.status === null || hasStatus(item, filter.status)),
  );
  return filterByText(
    candidates,
    filter.text,
    ({ wine, bottle }) =>
      `${getWineSearchText(wine)} ${formatVintage(bottle)} ${bottle.note} ${bottle.location}`,
  );
}

type SortKey = (item: CellarItem) => number | string;

const getIdKey: SortKey = ({ id }) => id;
const getRecencyKey: SortKey = ({ bottle }) => -bottle.createdAt;

/** Ascending sort keys. An unknown value sorts last, and NV after every year. */
const SORT_KEYS = {
  window: [
    ({ window }) => DRINK_STATUSES.indexOf(window.status),
    ({ window }) => (window.status === 'hold' ? window.fromYear : window.byYear),
    getRecencyKey,
  ],
  recent: [getRecencyKey],
  name: [({ wine }) => normalizeCached(formatWineTitle(wine))],
  vintage: [({ bottle }) => bottle.vintage ?? (bottle.isNonVintage ? Number.MAX_VALUE : Infinity)],
  drinkBy: [({ bottle }) => bottle.drinkBy ?? Infinity],
  price: [({ bottle }) => -(bottle.price ?? -Infinity)],
  quantity: [({ bottle }) => -bottle.quantity],
} satisfies Record<string, SortKey[]>;
export type CellarSortOrder = keyof typeof SORT_KEYS;

/** Ties are ordered by id. Several times faster than lodash's orderBy, which allocates for each item. */
function sortByKeys(items: CellarItem[], sortKeys: SortKey[]): CellarItem[] {
  const keyColumns = [...sortKeys, getIdKey].map(getKey => items.map(getKey));
  function compareIndexes(first: number, second: number): number {
    for (let column = 0; column < keyColumns.length; column++) {
      const keys = keyColumns[column];
      if (keys[first] !== keys[second]) {
        return keys[first] < keys[second] ? -1 : 1;
      }
    }
    return 0;
  }
  return range(items.length)
    .sort(compareIndexes)
    .map(index => items[index]);
}

export function sortCellarItems(items: CellarItem[], order: CellarSortOrder): CellarItem[] {
  return sortByKeys(items, SORT_KEYS[order]);
}

/** The bottles to open first: this year's, then those most recently past their best. */
export function listDueItems(items: CellarItem[]): CellarItem[] {
  return sortByKeys(
    items.filter(item => hasStatus(item, 'due')),
    [({ window }) => -window.byYear],
  );
}

export function countBottles(items: readonly CellarItem[]): number {
  return sumBy(items, ({ bottle }) => bottle.quantity);
}
