import type { WinerySummary } from '@corklight/core/catalog';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import type { Postings } from '../../matching/postings';
import { isWellKnown } from '../../matching/prominence';
import type { CatalogEntry } from '../catalogEntry';
import { selectPage, selectTopPositions } from '../paging';
import { findTypedPrefix, TextSearch, type TextMatch } from './textSearch';
import { scoreWineryName } from './wineryNames';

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

/** What each property adds to a score, beside a text quality of about 1. */
const WEIGHTS = { titleCoverage: 0.2, wellKnown: 0.3 };
/** Only this many of the best results have their name compared with the query. */
const REFINED_RESULT_COUNT = 60;

export function createWinerySearch(
  wineries: WinerySummary[],
  entries: CatalogEntry[],
  titles: Postings,
  contexts: Postings,
) {
  const wellKnownIds = new Set(entries.filter(isWellKnown).map(entry => entry.wineryId));
  const isPreferred = (index: number) => wellKnownIds.has(wineries[index].id);
  const textSearch = new TextSearch({ itemCount: wineries.length, titles, contexts, isPreferred });

  function scoreMatch({ itemIndex, quality, titleCoverage, isClosest }: TextMatch): number {
    const wellKnownScore = isClosest && isPreferred(itemIndex) ? WEIGHTS.wellKnown : 0;
    return quality + WEIGHTS.titleCoverage * titleCoverage + wellKnownScore;
  }

  return ({ text, cursor }: WineryQuery): WineryPage => {
    const { matches, getSpelling } =
      text.trim() === ''
        ? textSearch.matchAll()
        : textSearch.search(tokenizeName(text), findTypedPrefix(text));
    const matchedWineries = matches.map(match => wineries[match.itemIndex]);
    const ranking = {
      items: matchedWineries,
      scores: new Float64Array(matches.map(scoreMatch)),
      weights: new Float64Array(matchedWineries.map(winery => winery.wineCount)),
    };
    for (const position of selectTopPositions(ranking, REFINED_RESULT_COUNT)) {
      const tokens = getSpelling(matches[position].itemIndex);
      ranking.scores[position] += scoreWineryName(tokens, matchedWineries[position].name);
    }
    const { items, ...page } = selectPage(ranking, cursor);
    return { wineries: items, ...page };
  };
}
