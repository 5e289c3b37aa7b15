import type { Slot } from './characterLattice';
import {
  compileLexicon,
  createLexicon,
  listWineryPhraseEntries,
  type Lexicon,
  type LexiconEntry,
} from './lexicon';
import { isWellKnown } from './prominence';
import { createTrigramIndex } from './trigramIndex';
import { getWineIndex, type MatchableWine, type WineIndex } from './wineIndex';

/** The time that a line takes grows with the lexicon, so only this many wines' words are always tried. */
const MAX_CORE_WINE_COUNT = 15_000;

/**
 * Returns a function that gives the lexicons for one line. In a large catalog those are the words of
 * the well-known wines, and the few others that share trigrams with the line.
 */
export function createLexiconSelector(
  wines: readonly MatchableWine[],
  index: WineIndex,
  maxCoreWineCount = MAX_CORE_WINE_COUNT,
): (slots: Slot[]) => Lexicon[] {
  if (wines.length <= maxCoreWineCount) {
    const lexicons = [createLexicon(index)];
    return () => lexicons;
  }
  const { getRarity } = index;
  const coreWines = wines.filter(isWellKnown).slice(0, maxCoreWineCount);
  const coreLexicon = createLexicon({ ...getWineIndex(coreWines), getRarity });
  const corePhrases = new Set(coreLexicon.entries.map(({ tokens }) => tokens.join(' ')));

  // Entries are created only for the shortlist, which keeps a cold start short.
  const words = index.postings.keys();
  const findPositions = createTrigramIndex(words.concat(index.wineryPhrases));
  function listEntries(position: number): LexiconEntry[] {
    const word = words[position];
    return word
      ? [{ spelling: word, tokens: [word], cost: getRarity(word) }]
      : listWineryPhraseEntries([index.wineryPhrases[position - words.length]]);
  }
  return slots => {
    const entries = findPositions(slots).flatMap(listEntries);
    return [
      coreLexicon,
      compileLexicon(entries.filter(({ tokens }) => !corePhrases.has(tokens.join(' ')))),
    ];
  };
}
