import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { formatVintage } from '../vintage';
import type { WineSummary } from '../wine';
import { getDrinkStatus, isReadyToDrink } from './drinkWindow';
import {
  DEFAULT_COLLECTION_NAME,
  getDefaultCollectionId,
  type CellarBottle,
  type CollectionFields,
} from './records';
import { listLiveRecords, resolveCollectionId, type Tables } from './tables';
import { filterByText, getWineSearchText, normalizeCached } from './textFilter';
import { getRecordWine, type CellarContents } from './wineLookup';

export interface CellarItem {
  id: string;
  bottle: CellarBottle;
  wine: WineSummary;
  /** The live collection that holds the bottle. */
  collectionId: string;
}

export function createCellarItem(contents: CellarContents, bottle: CellarBottle): CellarItem {
  return {
    id: bottle.id,
    bottle,
    wine: getRecordWine(contents, bottle.wineId),
    collectionId: resolveCollectionId(contents.tables.cellarCollections, bottle),
  };
}

export function listCellarItems(contents: CellarContents): CellarItem[] {
  return listLiveRecords(contents.tables.cellarBottles).map(bottle =>
    createCellarItem(contents, bottle),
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

export interface CellarFilter {
  text: string;
  /** Null for all collections. */
  collectionId: string | null;
  isReadyOnly: boolean;
}

export const EMPTY_CELLAR_FILTER: CellarFilter = {
  text: '',
  collectionId: null,
  isReadyOnly: false,
};

export function filterCellarItems(
  items: CellarItem[],
  filter: CellarFilter,
  currentYear: number,
): CellarItem[] {
  const candidates = items.filter(
    item =>
      (filter.collectionId === null || item.collectionId === filter.collectionId) &&
      (!filter.isReadyOnly || isReadyToDrink(getDrinkStatus(item.bottle, currentYear))),
  );
  return filterByText(
    candidates,
    filter.text,
    ({ wine, bottle }) =>
      `${getWineSearchText(wine)} ${formatVintage(bottle)} ${bottle.note} ${bottle.location}`,
  );
}

/** Ascending sort keys. An unknown value sorts last, and NV after every year. */
const SORT_KEYS = {
  recent: ({ bottle }) => -bottle.createdAt,
  name: ({ wine }) => normalizeCached(wine.name),
  vintage: ({ bottle }) => bottle.vintage ?? (bottle.isNonVintage ? Number.MAX_VALUE : Infinity),
  drinkBy: ({ bottle }) => bottle.drinkBy ?? Infinity,
  price: ({ bottle }) => -(bottle.price ?? -Infinity),
  quantity: ({ bottle }) => -bottle.quantity,
} satisfies Record<string, (item: CellarItem) => number | string>;
export type CellarSortOrder = keyof typeof SORT_KEYS;

export function sortCellarItems(items: CellarItem[], order: CellarSortOrder): CellarItem[] {
  return orderBy(items, [SORT_KEYS[order], item => item.id]);
}

export function calculateTotals(items: CellarItem[]) {
  return {
    bottleCount: sumBy(items, ({ bottle }) => bottle.quantity),
    wineCount: new Set(items.map(({ bottle }) => bottle.wineId)).size,
    /** Bottles without a price count as 0. */
    totalPrice: sumBy(items, ({ bottle }) => bottle.quantity * (bottle.price ?? 0)),
  };
}
