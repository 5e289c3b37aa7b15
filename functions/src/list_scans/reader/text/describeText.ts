import { findTermsInTokens, type WineTerms } from '@corklight/core/knowledge/findWineTerms';
import { tokenizeText } from '@corklight/core/text';
import { FUNCTION_WORDS } from '../../../matching/genericWords';
import { getFraction } from '../statistics';
import {
  FOOD_WORDS,
  HEADING_WORDS,
  LABEL_WORDS,
  OTHER_DRINK_WORDS,
  OTHER_SECTION_WORDS,
  PRODUCER_WORDS,
  SERVING_WORDS,
  TASTE_WORDS,
  VINTAGE_WORDS,
  WINE_WORDS,
} from './vocabulary';

/** What the words of a line say about its role, whatever its position and type. */
export interface TextTraits {
  tokens: string[];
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

export function hasWord(tokens: string[], ...wordSets: ReadonlySet<string>[]): boolean {
  return tokens.some(token => wordSets.some(words => words.has(token)));
}

function isProse(text: string, tokens: string[], termTokens: Set<string>): boolean {
  const words = (text.match(/\p{L}{3,}/gu) ?? []).filter(
    word => !hasWord(tokenizeText(word), termTokens, LABEL_WORDS),
  );
  const tasteWordCount = tokens.filter(token => TASTE_WORDS.has(token)).length;
  const lowercaseFraction = getFraction(words, word => /^\p{Ll}/u.test(word));
  // German capitalizes its nouns, so a long line needs fewer lowercase words.
  const isLowercase = lowercaseFraction >= (words.length >= 7 ? 0.3 : 0.5);
  return (
    (isLowercase && words.filter(word => word.length > 3).length >= 2) ||
    (tasteWordCount >= 2 && tokens.length >= 5)
  );
}

export function describeText(text: string): TextTraits {
  const tokens = tokenizeText(text);
  const terms = findTermsInTokens(tokens);
  const { grapes, regions, countries, types, sweetnessTerms, styleTerms } = terms;
  const collectTokens = (matches: { tokens: string[] }[]) =>
    new Set(matches.flatMap(match => match.tokens));
  const typeTokens = collectTokens([...types, ...sweetnessTerms, ...countries]);
  const termTokens = collectTokens(Object.values(terms).flat());

  const sectionWordSets = [WINE_WORDS, OTHER_SECTION_WORDS, ...Object.values(SERVING_WORDS)];
  const neutralWordSets = [HEADING_WORDS, TASTE_WORDS, FUNCTION_WORDS, VINTAGE_WORDS, LABEL_WORDS];
  const specificTokens = tokens.filter(
    token => /\p{L}{3}/u.test(token) && !hasWord([token], ...sectionWordSets, ...neutralWordSets),
  );
  const isGeneric = specificTokens.every(token => termTokens.has(token));
  return {
    tokens,
    terms,
    isSectionName:
      (types.length > 0 || hasWord(tokens, ...sectionWordSets, OTHER_DRINK_WORDS, FOOD_WORDS)) &&
      specificTokens.every(
        token => typeTokens.has(token) || hasWord([token], OTHER_DRINK_WORDS, FOOD_WORDS),
      ),
    isGeneric,
    isProse: !isGeneric && isProse(text, tokens, termTokens),
    mentionsWine:
      [...grapes, ...regions, ...styleTerms].length > 0 ||
      hasWord(tokens, WINE_WORDS, PRODUCER_WORDS, LABEL_WORDS),
  };
}
