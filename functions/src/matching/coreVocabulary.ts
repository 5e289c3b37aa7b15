import { tokenizeName } from '@corklight/core/names/tokenizeName';
import uniq from 'lodash/uniq';
import type { Postings } from './postings';
import { isWellKnown } from './prominence';
import { joinWineryPhrase, type MatchableWine, type TitleVocabulary } from './wineIndex';

/** The time that a line takes grows with the lexicon, so only this many wines' words are always tried. */
export const MAX_CORE_WINE_COUNT = 15_000;

/** The words of the first `maxWineCount` well-known wines. `postings` indexes the titles of `wines`. */
export function buildCoreVocabulary(
  wines: readonly MatchableWine[],
  postings: Postings,
  maxWineCount = MAX_CORE_WINE_COUNT,
): TitleVocabulary {
  const wineIndexes = [...wines.keys()]
    .filter(index => isWellKnown(wines[index]))
    .slice(0, maxWineCount);
  const wineryNames = uniq(wineIndexes.map(index => wines[index].wineryName));
  return {
    tokens: postings.listTokens(wineIndexes),
    wineryPhrases: uniq(wineryNames.map(name => joinWineryPhrase(tokenizeName(name)))),
  };
}
