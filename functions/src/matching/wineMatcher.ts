import { memoize, once } from 'lodash';
import type { WineType } from '@corklight/core/wine';
import type { Frame } from '../ocr/recognition';
import { decodeLine, type DecodedLine } from './decodeLine';
import { createLexicon } from './lexicon';
import { matchLabel, type LabelObservation } from './matchLabel';
import { matchTokens } from './matchText';
import { createSpellingCorrector } from './spelling';
import { createWineIndex, type MatchableWine } from './wineIndex';
import { createWineProfile } from './wineProfile';
import { tokenizeWineText } from './wineTokens';

export interface TextQuery {
  /** The wine's title. It may include winery, vintage, size, grapes and origin, but no price or description. */
  text: string;
  wineryName?: string | null;
  type?: WineType | null;
}

export interface WineMatcher<Wine> {
  /** Returns the wine that `query` names, or null if there is any doubt. */
  matchText(query: TextQuery): Wine | null;
  /** Finds the catalog's words in one recognized line. */
  decodeLine(frames: Frame[]): DecodedLine;
  /** Returns up to three wines for a label, best first. */
  matchLabel(label: LabelObservation): { candidates: Wine[]; isConfident: boolean };
}

const SHORT_VINTAGE_PATTERN = /['‘’]\d\d(\/\d\d)?\b/g;

const getCatalogIndexes = memoize((wines: readonly MatchableWine[]) => {
  const index = createWineIndex(wines);
  return {
    index,
    getProfile: memoize((wineIndex: number) => createWineProfile(wines[wineIndex], index)),
    getLexicon: once(() => createLexicon(index)),
    getSpellingCorrector: once(() => createSpellingCorrector(index)),
  };
});
// Lets the indexes of a replaced catalog be garbage collected.
getCatalogIndexes.cache = new WeakMap();

/** Builds its indexes once for each `wines` array, which must not change afterwards. */
export function getWineMatcher<Wine extends MatchableWine>(
  wines: readonly Wine[],
): WineMatcher<Wine> {
  const { index, getProfile, getLexicon, getSpellingCorrector } = getCatalogIndexes(wines);
  return {
    matchText({ text, wineryName, type = null }) {
      const title = `${wineryName ?? ''} ${text}`.replace(SHORT_VINTAGE_PATTERN, ' ');
      const tokens = getSpellingCorrector()(tokenizeWineText(title));
      const wineIndex = matchTokens(tokens, type, index, getProfile);
      return wineIndex === null ? null : wines[wineIndex];
    },
    decodeLine: frames => decodeLine(frames, getLexicon()),
    matchLabel(label) {
      const { wineIndexes, isConfident } = matchLabel(label, index, getProfile);
      return { candidates: wineIndexes.map(wineIndex => wines[wineIndex]), isConfident };
    },
  };
}
