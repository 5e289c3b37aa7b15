import { findFoodMentions, findFoods, type Food } from '@corklight/core/knowledge/findFoods';
import { createPhraseIndex, findPhrases } from '@corklight/core/knowledge/phraseIndex';
import { isEverydayWord } from '@corklight/core/names/everydayWords';
import { isGenericWord } from '@corklight/core/names/genericWords';
import difference from 'lodash/difference';
import once from 'lodash/once';
import { listTerms } from '../../matching/wineTokens';
import { negateTrait, TRAITS_BY_PHRASE, type Trait } from './traits';

/** A query, read as a description of a wine rather than as its name. */
export interface Description {
  /** The traits that are negated, take several words or state a purpose. */
  traits: Trait[];
  /** The one-word traits, except in a term such as White Zinfandel. They stay in `searchTokens`. */
  wordTraits: Trait[];
  meal: { text: string; foods: Food[] } | null;
  /** What remains without those traits, the meal and everyday words. */
  searchTokens: string[];
  /** Those of `searchTokens` that are no trait, wine term or generic word. */
  properTokens: string[];
}

const NEGATION_PATTERN = /\b(not|no|non|less|isnt|nothing)( (too|very|so|that|overly))?$/;
const MEAL_MARKERS = ['with', 'for'];

const getTraitIndex = once(() =>
  createPhraseIndex(
    [...TRAITS_BY_PHRASE].map(([phrase, trait]) => ({ tokens: phrase.split(' '), trait })),
  ),
);

function extractTraits(tokens: string[]): { traits: Trait[]; otherTokens: string[] } {
  const traits: Trait[] = [];
  const otherTokens = [...tokens];
  for (const { startIndex, endIndex, entries } of findPhrases(getTraitIndex(), tokens)) {
    const negation = NEGATION_PATTERN.exec(tokens.slice(0, startIndex).join(' '))?.[0];
    if (negation || endIndex - startIndex > 1 || entries[0].trait.isPurpose) {
      traits.push(negation ? negateTrait(entries[0].trait) : entries[0].trait);
      otherTokens.fill('', startIndex - (negation?.split(' ').length ?? 0), endIndex);
    }
  }
  return { traits, otherTokens: otherTokens.filter(Boolean) };
}

/** Replaces the words of each dish with '', so that the Marsala of "chicken Marsala" is no wine. */
function extractFoods(tokens: string[]) {
  // "Spicy red" describes a wine, and "red meat" a meal.
  const traitMatches = findPhrases(getTraitIndex(), tokens);
  const mentions = findFoodMentions(tokens).filter(
    food =>
      !traitMatches.some(
        trait => trait.startIndex <= food.startIndex && trait.endIndex >= food.endIndex,
      ),
  );
  const otherTokens = [...tokens];
  mentions.forEach(({ startIndex, endIndex }) => otherTokens.fill('', startIndex, endIndex));
  const foods = findFoods(mentions.map(({ food }) => food.name).join(' with '));
  const text = tokens.slice(mentions[0]?.startIndex, mentions.at(-1)?.endIndex).join(' ');
  return { meal: foods.length > 0 ? { text, foods } : null, otherTokens };
}

export function parseDescription(allTokens: string[]): Description {
  const { meal, otherTokens: nonFoodTokens } = extractFoods(allTokens);
  const { traits, otherTokens: tokens } = extractTraits(nonFoodTokens);
  // "Red wine" is a term too, but only its first word is in the index.
  const terms = listTerms(tokens);
  const termTokens = terms.flatMap(term => term.tokens);
  const isWineWord = (token: string) =>
    TRAITS_BY_PHRASE.has(token) || (termTokens.includes(token) && !/^wines?$/.test(token));
  const markerIndex = tokens.findIndex(token => MEAL_MARKERS.includes(token));
  const isInMeal = (index: number) => meal !== null && markerIndex >= 0 && index > markerIndex;

  const searchTokens = tokens.filter(
    (token, index) => isWineWord(token) || !(isEverydayWord(token) || isInMeal(index)),
  );
  const properTokens = searchTokens.filter(token => !isWineWord(token) && !isGenericWord(token));
  const compoundTokens = terms.flatMap(({ tokens: words }) =>
    words.filter(word => searchTokens.includes(word)).length > 1 ? words : [],
  );
  const wordTraits = difference(searchTokens, compoundTokens).flatMap(
    word => TRAITS_BY_PHRASE.get(word) ?? [],
  );
  return { traits, wordTraits, meal, searchTokens, properTokens };
}
