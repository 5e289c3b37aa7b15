import { normalizeBarcode } from '@corklight/core/barcode';
import { compareByRating, type Ratings } from '@corklight/core/ratings';
import once from 'lodash/once';
import uniq from 'lodash/uniq';
import { appendToGroup } from '../../../server_core/appendToGroup';
import { sortByFrequency } from '../../../server_core/wineries';
import { Postings } from '../matching/postings';
import { getWineIndex } from '../matching/wineIndex';
import type { CatalogEntry, WithdrawnWine } from './catalogEntry';
import { createWinerySearch, type WineryPage, type WineryQuery } from './search/winerySearch';
import { createWineSearch, type WinePage, type WineQuery } from './search/wineSearch';
import {
  buildContexts,
  buildWineryIndex,
  decodeWineries,
  decodeWithdrawnWines,
  getCurrentIndexes,
  type PrebuiltIndexes,
  type StoredCatalog,
} from './storage/storedCatalog';
import { createEntryViews } from './storage/storedEntries';

interface IndexSource {
  /** The listed wines. Each goes through `decodeView` before a caller gets it. */
  views: CatalogEntry[];
  decodeView(view: CatalogEntry): CatalogEntry;
  withdrawnWines: WithdrawnWine<CatalogEntry>[];
  indexes: PrebuiltIndexes | null;
}

export interface CatalogIndex {
  /**
   * The same array until an import changes the catalog. The first read decodes every wine, whereas
   * the methods decode only those that they return.
   */
  readonly entries: CatalogEntry[];
  /** Also finds a retired wine. For a merged wine it returns the one that replaced it. */
  getWine(id: string): CatalogEntry | undefined;
  /** Accepts any spelling of a barcode. One code can fit several wines. */
  findByBarcode(digits: string): CatalogEntry[];
  searchCatalog(query: WineQuery): WinePage;
  searchWineries(query: WineryQuery): WineryPage;
  /** Ordered by wine count, descending. */
  listCountries(): string[];
  /** In the order of `entries`. */
  listWineIds(): string[];
  /**
   * Updates the wine in place, so that a rating invalidates nothing that is derived from its text.
   * A current `entryIndex` saves indexing every wine by id.
   */
  setRatings(wineId: string, ratings: Ratings, entryIndex?: number): void;
}

/** Returns a function that finds the view of a listed wine, or the entry of a withdrawn one. */
function createIdLookup({ views, withdrawnWines }: IndexSource) {
  const indexesById = new Map<string, number>();
  views.forEach((view, index) => indexesById.set(view.id, index));
  const withdrawnWinesById = new Map(withdrawnWines.map(wine => [wine.entry.id, wine]));

  function findWine(id: string): CatalogEntry | undefined {
    const index = indexesById.get(id);
    return index === undefined ? withdrawnWinesById.get(id)?.entry : views[index];
  }
  return (id: string) => findWine(withdrawnWinesById.get(id)?.mergedIntoId ?? id) ?? findWine(id);
}

/** A merged wine's barcodes find the wine that replaced it. */
function groupIndexesByBarcode({ views, withdrawnWines }: IndexSource) {
  const mergedEntries = new Map<string | null, CatalogEntry[]>();
  withdrawnWines.forEach(({ entry, mergedIntoId }) =>
    appendToGroup(mergedEntries, mergedIntoId, entry),
  );
  const indexesByBarcode = new Map<string | null, number[]>();
  views.forEach((view, index) => {
    for (const { barcodes } of [view, ...(mergedEntries.get(view.id) ?? [])]) {
      barcodes.forEach(barcode => appendToGroup(indexesByBarcode, barcode, index));
    }
  });
  return indexesByBarcode;
}

/** Each lookup structure that `source` lacks is built on first use. */
function createIndex(source: IndexSource): CatalogIndex {
  const { views, decodeView, indexes } = source;
  if (indexes) {
    // Registers the stored index, which the matchers then find by `entries`.
    getWineIndex(views, indexes.titles);
  }

  const getEntries = once(() => {
    views.forEach(view => decodeView(view));
    return views;
  });
  const getIdLookup = once(() => createIdLookup(source));
  const getIndexesByBarcode = once(() => groupIndexesByBarcode(source));
  const getWineSearch = once(() =>
    createWineSearch(
      views,
      getWineIndex(views),
      new Postings(indexes?.contexts ?? buildContexts(views)),
    ),
  );
  const getWinerySearch = once(() => {
    const stored = indexes?.wineries ?? buildWineryIndex(views);
    return createWinerySearch(
      decodeWineries(stored),
      views,
      new Postings(stored.titles),
      new Postings(stored.contexts),
    );
  });

  return {
    get entries() {
      return getEntries();
    },
    getWine(id) {
      const wine = getIdLookup()(id);
      return wine && decodeView(wine);
    },
    findByBarcode: digits =>
      uniq(getIndexesByBarcode().get(normalizeBarcode(digits)))
        .map(index => decodeView(views[index]))
        .sort(compareByRating),
    searchCatalog(query) {
      const page = getWineSearch()(query);
      return { ...page, wines: page.wines.map(decodeView) };
    },
    searchWineries: query => getWinerySearch()(query),
    listCountries: once(() => sortByFrequency(views.map(view => view.country))),
    listWineIds: () => views.map(view => view.id),
    setRatings(wineId, ratings, entryIndex = 0) {
      const wine = views[entryIndex]?.id === wineId ? views[entryIndex] : getIdLookup()(wineId);
      // The id of a merged wine resolves to another wine, which has its own averages.
      if (wine?.id === wineId) {
        wine.ratingAvg = ratings.ratingAvg;
        wine.ratingCount = ratings.ratingCount;
        wine.ratingByTier = ratings.ratingByTier;
      }
    },
  };
}

export function createCatalogIndex(entries: CatalogEntry[]): CatalogIndex {
  return createIndex({
    views: entries,
    decodeView: entry => entry,
    withdrawnWines: [],
    indexes: null,
  });
}

/** The wines have no ratings yet. */
export function openStoredCatalog(stored: StoredCatalog): CatalogIndex {
  return createIndex({
    ...createEntryViews(stored.entries),
    withdrawnWines: decodeWithdrawnWines(stored),
    indexes: getCurrentIndexes(stored),
  });
}
