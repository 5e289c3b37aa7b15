import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import { FUNCTION_WORDS } from '@corklight/core/names/genericWords';
import { uniq } from 'lodash';
import type { ListLine } from '../layout/lines';
import { describeText, hasWineOrigin, hasWord, type TextTraits } from '../text/describeText';
import {
  FOOD_WORDS,
  NOTICE_WORDS,
  OTHER_DRINK_WORDS,
  WINE_LIKE_DRINK_WORDS,
} from '../text/nonWineVocabulary';
import { PRODUCER_WORDS, SENTENCE_WORDS } from '../text/vocabulary';
import { getNameLines, type ListItem } from './collectItems';

const PHRASE_SEPARATOR_PATTERN = /[,:;|·•/()+–—]| - /;

function isNonWineWord(token: string): boolean {
  return hasWord([token], OTHER_DRINK_WORDS, FOOD_WORDS, NOTICE_WORDS);
}

function countDrinkWords(tokens: string[]): number {
  return uniq(tokens).filter(token => OTHER_DRINK_WORDS.has(token)).length;
}

function listsIngredients(tokens: string[]): boolean {
  return countDrinkWords(tokens) > 1 || hasWord(tokens, FOOD_WORDS);
}

/** Martini also makes Asti and Prosecco. */
function isMartiniWine({ tokens }: ListLine): boolean {
  return (
    tokens.includes('martini') && tokens.some(token => /^(asti|prosecco|spumante)$/.test(token))
  );
}

/** True if a drink's name is hyphenated to a proper name, as in "Kir-Yianni" but not "Gin-Tonic". */
function hasCompoundName({ text }: ListLine): boolean {
  return (text.match(/\p{L}+-\p{L}+/gu) ?? []).some(compound => {
    const { properTokens } = describeText(compound);
    return properTokens.length === 2 && countDrinkWords(properTokens) === 1;
  });
}

/** True if the lines have a grape, a region or a winery, and list no ingredients. */
function namesWine(nameLines: ListLine[]): boolean {
  const tokens = nameLines.flatMap(line => line.tokens);
  const terms = nameLines.flatMap(line => [...line.terms.grapes, ...line.terms.regions]);
  return (terms.length > 0 || hasWord(tokens, PRODUCER_WORDS)) && !listsIngredients(tokens);
}

/** "Sparkling" does not count, because it also describes water. */
function statesGrapeOrType({ terms: { grapes, sweetnessTerms, types } }: ListLine): boolean {
  return (
    grapes.length > 0 ||
    sweetnessTerms.some(({ impliedType }) => impliedType) ||
    types.some(({ type }) => isWineColor(type))
  );
}

function splitPhrases({ text }: ListLine): TextTraits[] {
  return text.split(PHRASE_SEPARATOR_PATTERN).map(describeText);
}

/**
 * True if a word of the phrase really means a drink, a dish or a notice. Beside an unknown word it is
 * part of a proper name, as in "Two Mule Red", unless a color qualifies it: "Red Stripe Lager".
 */
function hasLiteralNonWineWord({ tokens, properTokens, terms }: TextTraits): boolean {
  const words = tokens.filter(token => token.length > 1 && !FUNCTION_WORDS.has(token));
  const isUnknownWord = (word: string) => properTokens.includes(word) && !isNonWineWord(word);
  return words.some((word, index) => {
    const isQualified = index === words.length - 1 && terms.types.length > 0;
    const isInName = [words[index - 1], words[index + 1]].some(isUnknownWord) && !isQualified;
    return isNonWineWord(word) && !isInName;
  });
}

/** True if the item says what wine it is, and has words of other menu items only in its name. */
function hasMisleadingName(item: ListItem, hasBottlePrice: boolean): boolean {
  const nameLines = getNameLines(item);
  const tokens = nameLines.flatMap(line => line.tokens);
  if (!tokens.some(isNonWineWord) || hasWord(tokens, WINE_LIKE_DRINK_WORDS, SENTENCE_WORDS)) {
    return false;
  }
  const phrases = nameLines.flatMap(splitPhrases);
  const isInWineSection = item.context.subject === 'wine';
  // A region in a later phrase can be a brewery's: "Lagunitas IPA, California".
  const statesWine =
    nameLines.some(statesGrapeOrType) ||
    item.context.grape !== null ||
    (isInWineSection && hasWineOrigin(phrases[0]));
  const isSoldAsWine = isInWineSection && hasBottlePrice && !listsIngredients(tokens);
  return statesWine && (isSoldAsWine || !phrases.some(hasLiteralNonWineWord));
}

/** True for an item that is a wine even if its name has a word for a drink, a dish or a notice. */
export function isWineDespiteName(item: ListItem, hasBottlePrice: boolean): boolean {
  const [title] = item.titleLines;
  // A cocktail is not sold by the bottle under a wine heading: "Bellini Chianti".
  const isListedAsWine =
    item.context.subject === 'wine' && (hasBottlePrice || hasCompoundName(title));
  return (
    (isListedAsWine && namesWine(getNameLines(item))) ||
    isMartiniWine(title) ||
    hasMisleadingName(item, hasBottlePrice)
  );
}
