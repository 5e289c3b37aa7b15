import { distance } from 'fastest-levenshtein';
import maxBy from 'lodash/maxBy';
import { estimateWine } from '../knowledge/estimateWine';
import { isGenericWord } from '../names/genericWords';
import { tokenizeName } from '../names/tokenizeName';
import { MAX_GRAPE_COUNT, MAX_WINE_NAME_LENGTH, type PrivateWineFields } from '../privateWine';
import { WINE_TYPE_LABELS, type WineType } from '../wine';
import type { LabelReading } from './labelReading';

/** A token of this length may differ by one misread character, or have lost a space beside it. */
const MIN_FUZZY_TOKEN_LENGTH = 6;
const LETTERS_PER_MISREADING = 5;
const MAX_MISREAD_LETTER_COUNT = 2;
/** The share of characters that two similar names have in common. */
const MIN_NAME_SIMILARITY = 0.6;

/** The private wine that `reading` describes, with the taste that is typical for it as a `type`. */
export function estimateReadingFields(reading: LabelReading, type: WineType): PrivateWineFields {
  const { taste, grapes, region, country } = estimateWine({ ...reading, type });
  return {
    name: reading.name.slice(0, MAX_WINE_NAME_LENGTH),
    wineryName: reading.wineryName.slice(0, MAX_WINE_NAME_LENGTH),
    type,
    country,
    region,
    grapes: grapes.slice(0, MAX_GRAPE_COUNT),
    abv: reading.abv,
    vintage: reading.vintage,
    isNonVintage: reading.isNonVintage,
    ...taste,
    isTasteEstimated: true,
  };
}

function listDistinctiveTokens(...texts: string[]): string[] {
  return tokenizeName(texts.join(' ')).filter(token => !isGenericWord(token));
}

function isSameToken(first: string, second: string): boolean {
  const isFuzzy = Math.min(first.length, second.length) >= MIN_FUZZY_TOKEN_LENGTH;
  return isFuzzy ? distance(first, second) <= 1 : first === second;
}

function containsAllTokens(tokens: string[], expectedTokens: string[]): boolean {
  const joinedTokens = tokens.join('');
  return expectedTokens.every(
    expected =>
      tokens.some(token => isSameToken(token, expected)) ||
      (expected.length >= MIN_FUZZY_TOKEN_LENGTH && joinedTokens.includes(expected)),
  );
}

/** True if `text` has the letters of `name`, apart from spaces and a misread letter or two. */
function containsWineryName(text: string, name: string): boolean {
  const [letters, nameLetters] = [text, name].map(value => listDistinctiveTokens(value).join(''));
  const maxDistance = Math.floor((nameLetters.length - 1) / LETTERS_PER_MISREADING);
  return (
    maxDistance > 0 &&
    [...letters].some(
      (_letter, index) =>
        distance(letters.slice(index, index + nameLetters.length), nameLetters) <=
        Math.min(maxDistance, MAX_MISREAD_LETTER_COUNT),
    )
  );
}

function containsTitle(
  texts: string[],
  { wineryName, name }: Pick<LabelReading, 'wineryName' | 'name'>,
): boolean {
  const tokens = listDistinctiveTokens(...texts);
  const hasWinery =
    containsAllTokens(tokens, listDistinctiveTokens(wineryName)) ||
    texts.some(text => containsWineryName(text, wineryName));
  return hasWinery && containsAllTokens(tokens, listDistinctiveTokens(name));
}

/**
 * Finds the private wine that the label shows, although two photos rarely read alike. The label
 * must carry the wine's whole name, and the reading must name nothing that the wine lacks.
 */
export function findReadingWine<Wine extends PrivateWineFields>(
  privateWines: readonly Wine[],
  reading: LabelReading,
  type: WineType | null,
): Wine | undefined {
  const nameTokens = listDistinctiveTokens(reading.wineryName, reading.name);
  const matches = privateWines.filter(wine => {
    const { wineryName, name, region, grapes } = wine;
    const wineTexts = [wineryName, name, region, ...grapes, WINE_TYPE_LABELS[wine.type]];
    return (
      (type === null || wine.type === type) &&
      containsTitle([reading.wineryName, reading.name, reading.text], wine) &&
      containsTitle(wineTexts, reading)
    );
  });
  return nameTokens.length > 0 && matches.length === 1 ? matches[0] : undefined;
}

/** From 0 to 1. A name with no distinctive word is similar to none. */
function calculateSimilarity(firstName: string, secondName: string): number {
  const [first, second] = [firstName, secondName].map(name => listDistinctiveTokens(name).join(''));
  return first && second ? 1 - distance(first, second) / Math.max(first.length, second.length) : 0;
}

function canShareGrapes(first: string[], second: string[]): boolean {
  return first.length === 0 || second.length === 0 || first.some(grape => second.includes(grape));
}

/** Finds the private wine that a badly read label may show. Only the member can confirm it. */
export function findSimilarlyNamedWine<Wine extends PrivateWineFields>(
  privateWines: readonly Wine[],
  { wineryName, name, type, grapes }: PrivateWineFields,
): Wine | undefined {
  const wineryWines = privateWines.filter(
    wine =>
      wine.type === type &&
      canShareGrapes(wine.grapes, grapes) &&
      calculateSimilarity(wine.wineryName, wineryName) >= MIN_NAME_SIMILARITY,
  );
  return maxBy(wineryWines, wine => calculateSimilarity(wine.name, name));
}
