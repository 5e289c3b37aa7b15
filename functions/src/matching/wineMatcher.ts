import { memoize, once, uniq } from 'lodash';
import { FUNCTION_WORDS } from '@corklight/core/names/genericWords';
import { isDistinctiveToken } from '@corklight/core/names/wineryKey';
import { formatWineTitle } from '@corklight/core/wine';
import { memoizeByKey } from '../../../server_core/memoizeByKey';
import type { Frame } from '../ocr/recognition';
import { decodeLine, type DecodedLine } from './decodeLine';
import type { LabelConfidence } from './labelConfidence';
import { matchLabel, type LabelObservation } from './matchLabel';
import { matchTokens } from './matchText';
import { isWellKnown } from './prominence';
import { createLexiconSelector } from './selectLexicons';
import type { StatedFacts } from './statedFacts';
import { listTitleReadings } from './titleReadings';
import { getWineIndex, type MatchableWine } from './wineIndex';
import { createWineProfile } from './wineProfile';
import { expandInitials } from './wineryInitials';
import { tokenizeWineText } from './wineTokens';

export interface TextQuery extends StatedFacts {
  /** The wine's title. It may include winery, vintage, size, grapes and origin, but no price or description. */
  text: string;
  wineryName?: string | null;
}

export interface WineMatcher<Wine> {
  /** Returns the wine that `query` names, or null if there is any doubt. */
  matchText(query: TextQuery): Wine | null;
  /** Builds what the first `decodeLine` would, for a caller that is still waiting for its lines. */
  prepareLexicons(): void;
  /** Finds the catalog's words in one recognized line. */
  decodeLine(frames: Frame[]): DecodedLine;
  /** Returns up to three wines for a label, best first, and wines of the wineries that it names. */
  matchLabel(label: LabelObservation): LabelConfidence & {
    candidates: Wine[];
    namedWineryWines: Wine[];
  };
}

function toWineryPhrase(tokens: string[]): string {
  return tokens.filter(isDistinctiveToken).join(' ');
}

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
    getWineryPhrases: once(() => {
      const names = uniq(wines.filter(isWellKnown).map(wine => wine.wineryName));
      return new Set(names.map(name => toWineryPhrase(tokenizeWineText(name))));
    }),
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
  const isWellKnownWinery = (tokens: string[]) =>
    !FUNCTION_WORDS.has(tokens.at(-1) ?? '') && getWineryPhrases().has(toWineryPhrase(tokens));

  return {
    matchText({ text, wineryName, ...facts }) {
      const title = formatWineTitle({ wineryName: wineryName ?? '', name: text });
      for (const tokens of listTitleReadings(title, isWellKnownWinery)) {
        const correctedTokens = index.getSpeller().correctTokens(expandInitials(tokens, index));
        const wineIndex = matchTokens(correctedTokens, facts, catalog);
        if (wineIndex !== null) {
          return wines[wineIndex];
        }
      }
      return null;
    },
    prepareLexicons: getLexiconSelector,
    decodeLine: frames => decodeLine(frames, getLexiconSelector()),
    matchLabel(label) {
      const { wineIndexes, sameWineryIndexes, ...confidence } = matchLabel(
        label,
        index,
        getProfile,
      );
      return {
        candidates: wineIndexes.map(wineIndex => wines[wineIndex]),
        ...confidence,
        namedWineryWines: sameWineryIndexes.map(wineIndex => wines[wineIndex]),
      };
    },
  };
}
