import { getWinePrice } from '@corklight/core/advice/price';
import { normalizeBarcode } from '@corklight/core/barcode';
import type { SearchFilters, WinerySummary } from '@corklight/core/catalog';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import { calculateWeightedRating, compareByRating } from '@corklight/core/ratings';
import { calculateMatchScore, type Taste } from '@corklight/core/taste';
import once from 'lodash/once';
import times from 'lodash/times';
import type { CatalogEntry } from './catalogEntry';
import { selectPage, selectTop } from './paging';
import { createWineTokenizer, tokenizeWinery } from './searchTerms';
import { TextIndex, type TextMatch } from './textIndex';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { sortByFrequency, summarizeWineries } from '../../../server_core/wineries';

interface TextQuery {
  /** An empty text matches everything. */
  text: string;
  cursor?: string | null;
}

interface Page {
  totalCount: number;
  nextCursor: string | null;
}

interface RankOptions {
  limit: number;
  filter?: (wine: CatalogEntry) => boolean;
}

export interface CatalogIndex {
  /** The same array until an import changes the catalog. Ratings are updated in place. */
  entries: CatalogEntry[];
  getWine(id: string): CatalogEntry | undefined;
  /** Accepts any spelling of a barcode. One code can fit several wines. */
  findByBarcode(digits: string): CatalogEntry[];
  searchCatalog(query: TextQuery & { filters?: SearchFilters }): Page & { wines: CatalogEntry[] };
  searchWineries(query: TextQuery): Page & { wineries: WinerySummary[] };
  /** Ordered by wine count, descending. */
  listCountries(): string[];
  /** Ordered by match score, then count-weighted rating, then id. */
  rankByTaste(taste: Taste, options: RankOptions): CatalogEntry[];
}

function passesFilters(wine: CatalogEntry, filters: SearchFilters) {
  const { type, country, wineryId, styleId, maxPriceUsd, tierRating } = filters;
  return (
    (!type || wine.type === type) &&
    (!country || wine.country === country) &&
    (!wineryId || wine.wineryId === wineryId) &&
    (!styleId || getWineStyle(wine).path.includes(styleId)) &&
    (!maxPriceUsd || getWinePrice(wine).usd <= maxPriceUsd) &&
    (!tierRating || wine.ratingByTier[tierRating.tier].avg >= tierRating.minAverage)
  );
}

function findMatches<Item>(
  text: string,
  items: Item[],
  getTextIndex: () => TextIndex<Item>,
): TextMatch<Item>[] {
  return text.trim() === ''
    ? items.map(item => ({ item, score: 0 }))
    : getTextIndex().search(tokenizeName(text));
}

function groupByBarcode(entries: CatalogEntry[]): Map<string | null, CatalogEntry[]> {
  const entriesByBarcode = new Map<string | null, CatalogEntry[]>();
  for (const entry of entries) {
    for (const barcode of entry.barcodes) {
      entriesByBarcode.set(barcode, [...(entriesByBarcode.get(barcode) ?? []), entry]);
    }
  }
  return entriesByBarcode;
}

/** Each lookup structure is built on first use. */
export function createCatalogIndex(entries: CatalogEntry[]): CatalogIndex {
  const getEntriesById = once(() => new Map(entries.map(entry => [entry.id, entry])));
  const getEntriesByBarcode = once(() => groupByBarcode(entries));
  const getWineTextIndex = once(() => new TextIndex(entries, createWineTokenizer()));
  const getWineries = once(() => summarizeWineries(entries));
  const getWineryTextIndex = once(() => new TextIndex(getWineries(), tokenizeWinery));

  return {
    entries,
    getWine: id => getEntriesById().get(id),
    findByBarcode: digits =>
      getEntriesByBarcode().get(normalizeBarcode(digits))?.toSorted(compareByRating) ?? [],
    listCountries: once(() => sortByFrequency(entries.map(entry => entry.country))),

    searchCatalog({ text, filters = {}, cursor }) {
      const results = findMatches(text, entries, getWineTextIndex)
        .filter(({ item }) => passesFilters(item, filters))
        .map(({ item, score }) => {
          const weight = calculateWeightedRating(item.ratingAvg, item.ratingCount);
          return { item, score, weight, id: item.id };
        });
      const { items, ...page } = selectPage(results, cursor);
      return { wines: items, ...page };
    },

    searchWineries({ text, cursor }) {
      const results = findMatches(text, getWineries(), getWineryTextIndex).map(
        ({ item, score }) => ({ item, score, weight: item.wineCount, id: item.id }),
      );
      const { items, ...page } = selectPage(results, cursor);
      return { wineries: items, ...page };
    },

    rankByTaste(taste, { limit, filter = () => true }) {
      // Scores are integers from 0 to 100, so only the best buckets need filtering and sorting.
      const winesByScore = times(101, (): CatalogEntry[] => []);
      for (const wine of entries) {
        winesByScore[calculateMatchScore(taste, wine)].push(wine);
      }
      const rankedWines: CatalogEntry[] = [];
      for (let score = 100; score >= 0 && rankedWines.length < limit; score--) {
        const wines = winesByScore[score].filter(filter);
        rankedWines.push(...selectTop(wines, limit - rankedWines.length, compareByRating));
      }
      return rankedWines;
    },
  };
}
