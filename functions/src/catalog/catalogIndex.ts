import { normalizeBarcode } from '@corklight/core/barcode';
import { compareByRating } from '@corklight/core/ratings';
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
  type PrebuiltIndexes,
} from './storage/storedCatalog';

interface IndexOptions {
  withdrawnWines?: WithdrawnWine<CatalogEntry>[];
  indexes?: PrebuiltIndexes | null;
}

export interface CatalogIndex {
  /** The same array until an import changes the catalog. Ratings are updated in place. */
  entries: CatalogEntry[];
  /** Also finds a retired wine. For a merged wine it returns the one that replaced it. */
  getWine(id: string): CatalogEntry | undefined;
  /** Accepts any spelling of a barcode. One code can fit several wines. */
  findByBarcode(digits: string): CatalogEntry[];
  searchCatalog(query: WineQuery): WinePage;
  searchWineries(query: WineryQuery): WineryPage;
  /** Ordered by wine count, descending. */
  listCountries(): string[];
}

function indexById(entries: CatalogEntry[], withdrawnWines: WithdrawnWine<CatalogEntry>[]) {
  const entriesById = new Map<string, CatalogEntry>();
  entries.forEach(entry => entriesById.set(entry.id, entry));
  withdrawnWines.forEach(({ entry }) => entriesById.set(entry.id, entry));
  for (const { entry, mergedIntoId } of withdrawnWines) {
    entriesById.set(entry.id, entriesById.get(mergedIntoId ?? '') ?? entry);
  }
  return entriesById;
}

/** A merged wine's barcodes find the wine that replaced it. */
function groupByBarcode(entries: CatalogEntry[], withdrawnWines: WithdrawnWine<CatalogEntry>[]) {
  const mergedEntries = new Map<string | null, CatalogEntry[]>();
  withdrawnWines.forEach(({ entry, mergedIntoId }) =>
    appendToGroup(mergedEntries, mergedIntoId, entry),
  );
  const entriesByBarcode = new Map<string | null, CatalogEntry[]>();
  for (const entry of entries) {
    for (const { barcodes } of [entry, ...(mergedEntries.get(entry.id) ?? [])]) {
      barcodes.forEach(barcode => appendToGroup(entriesByBarcode, barcode, entry));
    }
  }
  return entriesByBarcode;
}

/** Each lookup structure that `indexes` lacks is built on first use. */
export function createCatalogIndex(
  entries: CatalogEntry[],
  options: IndexOptions = {},
): CatalogIndex {
  const { withdrawnWines = [], indexes } = options;
  if (indexes) {
    // Registers the stored index, which the matchers then find by `entries`.
    getWineIndex(entries, indexes.titles);
  }

  const getEntriesById = once(() => indexById(entries, withdrawnWines));
  const getEntriesByBarcode = once(() => groupByBarcode(entries, withdrawnWines));
  const getWineSearch = once(() =>
    createWineSearch(
      entries,
      getWineIndex(entries),
      new Postings(indexes?.contexts ?? buildContexts(entries)),
    ),
  );
  const getWinerySearch = once(() => {
    const stored = indexes?.wineries ?? buildWineryIndex(entries);
    return createWinerySearch(
      decodeWineries(stored),
      entries,
      new Postings(stored.titles),
      new Postings(stored.contexts),
    );
  });

  return {
    entries,
    getWine: id => getEntriesById().get(id),
    findByBarcode: digits =>
      uniq(getEntriesByBarcode().get(normalizeBarcode(digits))).sort(compareByRating),
    listCountries: once(() => sortByFrequency(entries.map(entry => entry.country))),
    searchCatalog: query => getWineSearch()(query),
    searchWineries: query => getWinerySearch()(query),
  };
}
