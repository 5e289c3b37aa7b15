import type { WinerySummary } from '@corklight/core/catalog';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import type { Postings } from '../../matching/postings';
import { isWellKnown } from '../../matching/prominence';
import type { CatalogEntry } from '../catalogEntry';
import { selectPage } from '../paging';
import { findTypedPrefix, TextSearch } from './textSearch';

export interface WineryQuery {
  /** An empty text matches everything. */
  text: string;
  cursor?: string | null;
}

export interface WineryPage {
  wineries: WinerySummary[];
  totalCount: number;
  nextCursor: string | null;
}

const TITLE_COVERAGE_WEIGHT = 0.2;
const WELL_KNOWN_WEIGHT = 0.3;

export function createWinerySearch(
  wineries: WinerySummary[],
  entries: CatalogEntry[],
  titles: Postings,
  contexts: Postings,
) {
  const wellKnownIds = new Set(entries.filter(isWellKnown).map(entry => entry.wineryId));
  const isPreferred = (index: number) => wellKnownIds.has(wineries[index].id);
  const textSearch = new TextSearch({ itemCount: wineries.length, titles, contexts, isPreferred });

  return ({ text, cursor }: WineryQuery): WineryPage => {
    const { matches } =
      text.trim() === ''
        ? textSearch.matchAll()
        : textSearch.search(tokenizeName(text), findTypedPrefix(text));
    const results = matches.map(({ itemIndex, quality, titleCoverage }) => {
      const item = wineries[itemIndex];
      const score =
        quality +
        TITLE_COVERAGE_WEIGHT * titleCoverage +
        (isPreferred(itemIndex) ? WELL_KNOWN_WEIGHT : 0);
      return { item, score, weight: item.wineCount, id: item.id };
    });
    const { items, ...page } = selectPage(results, cursor);
    return { wineries: items, ...page };
  };
}
