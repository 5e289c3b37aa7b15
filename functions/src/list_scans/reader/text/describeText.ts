import { findTermsInTokens, type WineTerms } from '@corklight/core/knowledge/findWineTerms';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { getFraction } from '../statistics';
import { correctToken, isKnownWord } from './correctToken';
import { FOOD_WORDS, OTHER_DRINK_WORDS } from './nonWineVocabulary';
import {
  FLAVOR_WORDS,
  LABEL_WORDS,
  NEUTRAL_WORD_SETS,
  PRODUCER_WORDS,
  SECTION_WORD_SETS,
  SENTENCE_WORDS,
  TASTE_WORDS,
  WINE_WORDS,
} from './vocabulary';

/** What the words of a line say about its role, whatever its position and type. */
export interface TextTraits {
  tokens: string[];
  /** The tokens that are no menu word, grape or place, and so may name a producer or a cuvée. */
  properTokens: string[];
  terms: WineTerms;
  /** It names only a color, a serving or another kind of drink or dish: "Reds by the glass". */
  isSectionName: boolean;
  /** It has only section words, grapes and places, so it names no producer: "Rioja, Spain". */
  isGeneric: boolean;
  /** It reads as a sentence or a tasting note. */
  isProse: boolean;
  /** It has a grape, a wine region, or a word from wine labels. */
  mentionsWine: boolean;
}

/** The name of a style term in the wine knowledge. */
export const ALCOHOL_FREE_TERM = 'Alcohol-Free';
const MIN_SENTENCE_LENGTH = 8;

export function hasWord(tokens: string[], ...wordSets: ReadonlySet<string>[]): boolean {
  return tokens.some(token => wordSets.some(words => words.has(token)));
}

/** True for a grape, a region or a word from labels, but not for the "red wine" of a sauce. */
export function hasWineOrigin({ mentionsWine, tokens }: TextTraits): boolean {
  return mentionsWine && !hasWord(tokens, WINE_WORDS);
}

export function findAlcoholFreeTerms({ styleTerms }: WineTerms) {
  return styleTerms.filter(({ name }) => name === ALCOHOL_FREE_TERM);
}

function collectTokens(matches: { tokens: string[] }[]): Set<string> {
  return new Set(matches.flatMap(match => match.tokens));
}

/** Corrects misread terms, and joins a letter-spaced heading that was read in pieces: "RE D". */
function readTokens(text: string): string[] {
  const joinedTokens = tokenizeName(text.replaceAll(' ', ''));
  return joinedTokens.every(isKnownWord) ? joinedTokens : tokenizeName(text).flatMap(correctToken);
}

function isProse(text: string, tokens: string[], terms: WineTerms): boolean {
  const termTokens = collectTokens(Object.values(terms).flat());
  const words = (text.match(/\p{L}{3,}/gu) ?? []).filter(
    word => !hasWord(tokenizeName(word), termTokens, LABEL_WORDS, PRODUCER_WORDS),
  );
  const noteWordCount = tokens.filter(token => hasWord([token], TASTE_WORDS, FLAVOR_WORDS)).length;
  const lowercaseFraction = getFraction(words, word => /^\p{Ll}/u.test(word));
  // German capitalizes its nouns, so a long line needs fewer lowercase words.
  const isLowercase =
    lowercaseFraction >= (words.length >= 7 ? 0.3 : 0.5) &&
    (words.filter(word => word.length > 3).length >= 2 || hasWord(tokens, SENTENCE_WORDS));
  // A color or a sweetness can open a note: "White flowers and almond".
  const hasFact = /^\p{Lu}\P{Lu}+ and \P{Lu}+$/u.test(text)
    ? [...terms.grapes, ...terms.regions, ...terms.countries].length > 0
    : termTokens.size > 0;
  // Some lists print grapes, producers and places in lowercase.
  const listsFacts =
    hasFact &&
    noteWordCount === 0 &&
    words.length < MIN_SENTENCE_LENGTH &&
    !hasWord(tokens, SENTENCE_WORDS) &&
    !/( in the| on the|\. The|\. An?) \p{Ll}/u.test(text);
  return (isLowercase && !listsFacts) || noteWordCount >= (tokens.length >= 5 ? 2 : 3);
}

/** True for a note that is too short for `isProse`: "Sweet and honeyed", "Dry, steely". */
function isSweetnessNote(text: string, { sweetnessTerms, grapes, regions }: WineTerms): boolean {
  const firstWord = /^(\p{L}+)(?:,| and| &) \p{Ll}/u.exec(text)?.[1].toLowerCase();
  return (
    grapes.length + regions.length === 0 &&
    sweetnessTerms.some(({ tokens, impliedType }) => !impliedType && tokens[0] === firstWord)
  );
}

export function describeText(text: string): TextTraits {
  const tokens = readTokens(text);
  const terms = findTermsInTokens(tokens);
  const { grapes, regions, countries, types, sweetnessTerms, styleTerms } = terms;
  const categories = [...types, ...findAlcoholFreeTerms(terms)];
  const typeTokens = collectTokens([...categories, ...sweetnessTerms, ...countries]);
  const termTokens = collectTokens(Object.values(terms).flat());
  const specificTokens = tokens.filter(
    token =>
      /\p{L}{3}/u.test(token) && !hasWord([token], ...SECTION_WORD_SETS, ...NEUTRAL_WORD_SETS),
  );
  const properTokens = specificTokens.filter(
    // `terms` has each record once, so it lacks the second word of "Champagne & Sparkling".
    token =>
      !termTokens.has(token) &&
      (types.length === 0 || findTermsInTokens([token]).types.length === 0),
  );
  const isGeneric = properTokens.length === 0;
  const namesOtherThing = (token: string) => hasWord([token], OTHER_DRINK_WORDS, FOOD_WORDS);
  return {
    tokens,
    properTokens,
    terms,
    isSectionName:
      (categories.length > 0 ||
        hasWord(tokens, ...SECTION_WORD_SETS) ||
        tokens.some(namesOtherThing)) &&
      properTokens.every(namesOtherThing) &&
      specificTokens.every(token => typeTokens.has(token) || !termTokens.has(token)),
    isGeneric,
    isProse: !isGeneric && (isProse(text, tokens, terms) || isSweetnessNote(text, terms)),
    mentionsWine:
      [...grapes, ...regions, ...styleTerms].length > 0 ||
      hasWord(tokens, WINE_WORDS, PRODUCER_WORDS, LABEL_WORDS),
  };
}
