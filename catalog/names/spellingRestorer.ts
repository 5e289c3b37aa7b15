import { getGrapesBySpelling } from '@corklight/core/knowledge/grapes';
import { listStyleTerms, listSweetnessTerms } from '@corklight/core/knowledge/labelTerms';
import { getRegionsByName } from '@corklight/core/knowledge/regions';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { toTitleCase } from '@corklight/core/toTitleCase';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import rangeRight from 'lodash/rangeRight';
import type { WineRecord } from '../merging/wineRecord';
import { sortByFrequency } from '../../server_core/wineries';

const MAX_PHRASE_WORD_COUNT = 6;
const CAPITALIZED_WORD = /\p{Lu}\p{Ll}{3,}/gu;
const INTERNATIONAL_WORDS = ['Château', 'Cuvée', 'Rosé'];

const getPhraseKey = memoize((phrase: string) => tokenizeName(phrase).join(' '));

/** Maps each word of `names`, without its accents, to its most frequent spelling. */
function collectSpellings(names: string[]): Map<string, string | undefined> {
  const wordsByKey = groupBy(
    names.flatMap(name => name.match(CAPITALIZED_WORD) ?? []),
    word => getPhraseKey(word),
  );
  return new Map(
    Object.entries(wordsByKey).map(([key, words]) => [key, sortByFrequency(words)[0]]),
  );
}

function replacePhrases(words: string[], phrasesByKey: Map<string, string>): string[] {
  for (const wordCount of rangeRight(2, Math.min(words.length, MAX_PHRASE_WORD_COUNT) + 1)) {
    const phrase = phrasesByKey.get(
      words
        .slice(0, wordCount)
        .map(word => getPhraseKey(word))
        .join(' '),
    );
    if (phrase) {
      return [phrase, ...replacePhrases(words.slice(wordCount), phrasesByKey)];
    }
  }
  return words.length > 1
    ? [...words.slice(0, 1), ...replacePhrases(words.slice(1), phrasesByKey)]
    : words;
}

/**
 * Returns a function that restores the letter case, accents and hyphens of a name in capitals, from
 * the wine knowledge and from the spellings that `knownWines` of the same country use.
 */
export function createSpellingRestorer(
  knownWines: WineRecord[],
): (text: string, country: string) => string {
  const regions = [...getRegionsByName().values()];
  const termNames = [
    ...getGrapesBySpelling().keys(),
    ...[...listStyleTerms(), ...listSweetnessTerms()].map(term => term.name),
  ];
  const phrasesByKey = new Map(
    [...termNames, ...regions.map(region => region.name)].map(name => [getPhraseKey(name), name]),
  );
  const getSpellings = memoize((country: string) =>
    collectSpellings([
      ...INTERNATIONAL_WORDS,
      ...termNames.filter(name => !name.includes(' ')),
      ...regions.filter(region => region.country === country).map(region => region.name),
      ...knownWines
        .filter(wine => wine.country === country)
        .flatMap(wine => [wine.wineryName, wine.name]),
    ]),
  );
  return (text, country) => {
    const accentedText = toTitleCase(text).replace(
      CAPITALIZED_WORD,
      word => getSpellings(country).get(getPhraseKey(word)) ?? word,
    );
    return replacePhrases(accentedText.split(' '), phrasesByKey).join(' ');
  };
}
