import type { Slot } from './characterLattice';
import { buildCoreVocabulary, MAX_CORE_WINE_COUNT } from './coreVocabulary';
import {
  compileLexicon,
  createLexicon,
  listWineryPhraseEntries,
  type Lexicon,
  type LexiconEntry,
} from './lexicon';
import { createTrigramIndex } from './trigramIndex';
import type { MatchableWine, WineIndex } from './wineIndex';

/**
 * Returns a function that gives the lexicons for one line. In a large catalog those are the words of
 * the well-known wines, and the few others that share trigrams with the line.
 */
export function createLexiconSelector(
  wines: readonly MatchableWine[],
  index: WineIndex,
  maxCoreWineCount = MAX_CORE_WINE_COUNT,
): (slots: Slot[]) => Lexicon[] {
  const { postings, wineryPhrases, coreVocabulary, getRarity } = index;
  const words = postings.keys();
  if (wines.length <= maxCoreWineCount) {
    const lexicons = [createLexicon({ tokens: words, wineryPhrases }, getRarity)];
    return () => lexicons;
  }
  const coreLexicon = createLexicon(
    coreVocabulary ?? buildCoreVocabulary(wines, postings, maxCoreWineCount),
    getRarity,
  );
  const corePhrases = new Set(coreLexicon.entries.map(({ tokens }) => tokens.join(' ')));

  // Entries are created only for the shortlist, which keeps a cold start short.
  const findPositions = createTrigramIndex(words.concat(wineryPhrases));
  function listEntries(position: number): LexiconEntry[] {
    const word = words[position];
    return word
      ? [{ spelling: word, tokens: [word], cost: getRarity(word) }]
      : listWineryPhraseEntries([wineryPhrases[position - words.length]]);
  }
  return slots => {
    const entries = findPositions(slots).flatMap(listEntries);
    return [
      coreLexicon,
      compileLexicon(entries.filter(({ tokens }) => !corePhrases.has(tokens.join(' ')))),
    ];
  };
}
