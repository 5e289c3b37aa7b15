import { groupBy, once } from 'lodash';
import { findTermsInTokens, getKnownTermTokens } from '@corklight/core/knowledge/findWineTerms';
import { createWordSet, FUNCTION_WORDS } from '@corklight/core/names/genericWords';
import { countEdits, createSpeller } from '@corklight/core/names/speller';
import { FLIGHT_WORDS, FOOD_WORDS, NOTICE_WORDS, OTHER_DRINK_WORDS } from './nonWineVocabulary';
import { FLAVOR_WORDS, NEUTRAL_WORD_SETS, SECTION_WORD_SETS, WINE_WORDS } from './vocabulary';

/** The shortest word for each kind of correction. Shorter names resemble terms: Rousseau, Trousseau. */
export const MIN_CORRECTED_LENGTHS = { lookAlike: 5, menuWord: 8, grapeOrPlace: 10 };
const LETTERS_PER_MISREADING = 6;

/** Common in wine names, and one letter away from a term. */
const NAME_WORDS = createWordSet('heritage castillo');

const MENU_WORDS = [...SECTION_WORD_SETS, ...NEUTRAL_WORD_SETS, FLAVOR_WORDS].flatMap(set => [
  ...set,
]);

const getSpeller = once(() => createSpeller({ words: MENU_WORDS }));

/** Equal for words that differ only in letters that blur makes alike. An initial is usually a clear capital. */
function getShapeKey(word: string): string {
  return (
    word[0] +
    word
      .slice(1)
      .replace(/[fjlt1]/g, 'i')
      .replaceAll('c', 'e')
      .replaceAll('0', 'o')
      .replaceAll('rn', 'm')
  );
}

const getWordsByShape = once(
  () => new Map(Object.entries(groupBy([...getKnownTermTokens(), ...MENU_WORDS], getShapeKey))),
);

export function isKnownWord(token: string): boolean {
  return (
    getSpeller().isKnown(token) ||
    [OTHER_DRINK_WORDS, FOOD_WORDS, NOTICE_WORDS, FLIGHT_WORDS, NAME_WORDS].some(words =>
      words.has(token),
    )
  );
}

/** True for "sparkling" or "red wines", false for "Hermitage" or the "rose mount" of Rosemount. */
function isMenuPhrase(tokens: string[]): boolean {
  if (tokens.length > 1) {
    return tokens.some(token => MENU_WORDS.includes(token) && !FUNCTION_WORDS.has(token));
  }
  const { types, sweetnessTerms, styleTerms } = findTermsInTokens(tokens);
  return MENU_WORDS.includes(tokens[0]) || [...types, ...sweetnessTerms, ...styleTerms].length > 0;
}

/** Takes only the speller's close corrections, because the recognizer does not spell by ear. */
export function correctToken(token: string): string[] {
  const { lookAlike, menuWord, grapeOrPlace } = MIN_CORRECTED_LENGTHS;
  if (isKnownWord(token)) {
    return [token];
  }
  const lookAlikeWord = getWordsByShape().get(getShapeKey(token))?.[0];
  if (lookAlikeWord && (token.length >= lookAlike || WINE_WORDS.has(lookAlikeWord))) {
    return [lookAlikeWord];
  }
  if (token.length < menuWord) {
    return [token];
  }
  const tokens = getSpeller().correctTokens([token]);
  const letters = tokens.join('');
  const isClose = countEdits(token, letters) <= token.length / LETTERS_PER_MISREADING;
  const isReliable =
    token.length >= grapeOrPlace || (letters.startsWith(token.slice(0, 2)) && isMenuPhrase(tokens));
  return isClose && isReliable ? tokens : [token];
}
