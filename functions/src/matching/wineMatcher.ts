import { memoize, once, uniq } from 'lodash';
import { listAliasReadings } from '@corklight/core/names/aliases';
import { formatWineTitle } from '@corklight/core/wine';
import { memoizeByKey } from '../../../server_core/memoizeByKey';
import type { Frame } from '../ocr/recognition';
import { decodeLine, type DecodedLine } from './decodeLine';
import { matchLabel, type LabelObservation } from './matchLabel';
import { matchTokens, type StatedFacts } from './matchText';
import { createLexiconSelector } from './selectLexicons';
import { getWineIndex, type MatchableWine } from './wineIndex';
import { createWineProfile } from './wineProfile';
import { listTerms, tokenizeWineText } from './wineTokens';

export interface TextQuery extends StatedFacts {
  /** The wine's title. It may include winery, vintage, size, grapes and origin, but no price or description. */
  text: string;
  wineryName?: string | null;
}

export interface WineMatcher<Wine> {
  /** Returns the wine that `query` names, or null if there is any doubt. */
  matchText(query: TextQuery): Wine | null;
  /** Finds the catalog's words in one recognized line. */
  decodeLine(frames: Frame[]): DecodedLine;
  /** Returns up to three wines for a label, best first, and the wineries that it names. */
  matchLabel(label: LabelObservation): {
    candidates: Wine[];
    isConfident: boolean;
    wineryNames: string[];
  };
}

const SHORT_VINTAGE_PATTERN = /['‘’]\d\d(\/\d\d)?\b/g;

const getCatalogIndexes = memoize((wines: readonly MatchableWine[]) => {
  const index = getWineIndex(wines);
  return {
    index,
    getTitleTokens: memoizeByKey((wineIndex: number) => ({
      title: tokenizeWineText(formatWineTitle(wines[wineIndex])),
      winery: tokenizeWineText(wines[wineIndex].wineryName),
    })),
    getProfile: memoizeByKey((wineIndex: number) => createWineProfile(wines[wineIndex], index)),
    getLexiconSelector: once(() => createLexiconSelector(wines, index)),
    getWineryPhrases: once(() => new Set(index.wineryTokenLists.map(tokens => tokens.join(' ')))),
  };
});
// Lets the indexes of a replaced catalog be garbage collected.
getCatalogIndexes.cache = new WeakMap();

/** Builds its indexes once for each `wines` array, which must not change afterwards. */
export function getWineMatcher<Wine extends MatchableWine>(
  wines: readonly Wine[],
): WineMatcher<Wine> {
  const catalog = getCatalogIndexes(wines);
  const { index, getProfile, getLexiconSelector, getWineryPhrases } = catalog;

  /** Removes the "(Gaja)" of "Ca' Marcanda (Gaja)", which names the winery's owner. */
  function removeOwnerNames(title: string): string {
    return title.replace(/\(.*?\)/g, note => {
      const tokens = tokenizeWineText(note);
      return listTerms(tokens).length === 0 && getWineryPhrases().has(tokens.join(' '))
        ? ' '
        : note;
    });
  }

  return {
    matchText({ text, wineryName, ...facts }) {
      const title = formatWineTitle({ wineryName: wineryName ?? '', name: text });
      const bareTitle = removeOwnerNames(title).replace(SHORT_VINTAGE_PATTERN, ' ');
      const readings = uniq([title, bareTitle]).map(tokenizeWineText).flatMap(listAliasReadings);
      for (const tokens of readings) {
        const wineIndex = matchTokens(index.getSpeller().correctTokens(tokens), facts, catalog);
        if (wineIndex !== null) {
          return wines[wineIndex];
        }
      }
      return null;
    },
    decodeLine: frames => decodeLine(frames, getLexiconSelector()),
    matchLabel(label) {
      const { wineIndexes, isConfident, sameWineryIndexes } = matchLabel(label, index, getProfile);
      return {
        candidates: wineIndexes.map(wineIndex => wines[wineIndex]),
        isConfident,
        wineryNames: sameWineryIndexes.map(wineIndex => wines[wineIndex].wineryName),
      };
    },
  };
}
