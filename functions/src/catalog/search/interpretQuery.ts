import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import { FOOD_ROWS } from '@corklight/core/knowledge/tables/foodGroups';
import { parseListCell } from '@corklight/core/knowledge/tables/rows';
import { WINERY_PREFIXES } from '@corklight/core/names/genericWords';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import once from 'lodash/once';
import type { Postings } from '../../matching/postings';
import { selectTop } from '../paging';
import { parseDescription, type Description } from './parseDescription';
import { isBottleDetail, TextSearch, type TextMatch, type TextResult } from './textSearch';
import { TRAITS_BY_PHRASE, type Trait } from './traits';
import type { WineFeatures } from './wineFeatures';
import { includesWinery } from './wineryNames';

/** How a text was understood, with the wines that its words match. */
export interface Interpretation extends TextResult {
  isName: boolean;
  ignoredTokens: string[];
  traits: Trait[];
  meal: Description['meal'];
}

/** Whether a query is a name is decided from this many of its closest titles. */
const NAME_CANDIDATE_COUNT = 10;
/** In a large catalog, some title has any ordinary word. A name has more of the title than this. */
const MIN_NAME_COVERAGE = 0.6;
const FOOD_WORDS = FOOD_ROWS.flatMap(([names]) => parseListCell(names)).filter(name =>
  /^[a-z]+$/.test(name),
);

function createTextSearch(
  { entries, areWellKnown, hasWellKnownWines }: WineFeatures,
  titles: Postings,
  contexts: Postings,
) {
  function listIndexes({ isTrueOf }: Trait): Uint32Array {
    return Uint32Array.from(entries.keys()).filter(index => isTrueOf(entries[index]));
  }
  const traitWords = [...TRAITS_BY_PHRASE].filter(([phrase]) => !phrase.includes(' '));
  return new TextSearch({
    itemCount: entries.length,
    titles,
    contexts,
    traits: new Map(traitWords.map(([word, trait]) => [word, once(() => listIndexes(trait))])),
    otherWords: FOOD_WORDS,
    isPreferred: index => areWellKnown[index] || !hasWellKnownWines,
  });
}

function listProperAndMealTokens(tokens: string[], { properTokens, meal }: Description): string[] {
  const mealTokens = meal?.text.split(' ') ?? [];
  return tokens.filter(token => properTokens.includes(token) || mealTokens.includes(token));
}

/** Returns a function that decides whether a query's tokens are a name or a description. */
export function createQueryInterpreter(
  features: WineFeatures,
  titles: Postings,
  contexts: Postings,
) {
  const { entries, areWellKnown } = features;
  const textSearch = createTextSearch(features, titles, contexts);
  const isWellKnownIndex = (index: number) => areWellKnown[index];
  const isWellKnownMatch = (match: TextMatch) => isWellKnownIndex(match.itemIndex);
  const isPlausibleName = (match: TextMatch) =>
    isWellKnownMatch(match) || match.titleCoverage >= MIN_NAME_COVERAGE;

  function searchTokens(tokens: string[], typedPrefix?: string): TextResult {
    if (tokens.length === 0) {
      return textSearch.matchAll();
    }
    // "Tannin" is not a misspelling of "tannic".
    const isGlossaryTerm = tokens.length === 1 && findGlossaryEntries(tokens[0]).length > 0;
    return isGlossaryTerm
      ? textSearch.searchLiterally(tokens, typedPrefix)
      : textSearch.search(tokens, typedPrefix);
  }

  /** True for "Château Margaux" and "Oyster Bay", whose words could also describe a wine or a meal. */
  function namesWinery(tokens: string[], matches: TextMatch[]): boolean {
    const compareCoverage = (first: TextMatch, second: TextMatch) =>
      second.titleCoverage - first.titleCoverage;
    const hasPrefix = tokens.some(token => WINERY_PREFIXES.has(token));
    if (hasPrefix && features.listWineryPositions(tokens, matches).length > 0) {
      return true;
    }
    return selectTop(
      hasPrefix ? matches : matches.filter(isWellKnownMatch),
      NAME_CANDIDATE_COUNT,
      compareCoverage,
    ).some(match => includesWinery(tokens, entries[match.itemIndex].wineryName));
  }

  /** For a wine that the catalog lacks, such as "Caymus Merlot", finds the other wines of its winery. */
  function searchWineryAlone(tokens: string[], properTokens: string[]) {
    const nameTokens = properTokens.filter(token => !isBottleDetail(token));
    const listWineryTokens = ({ itemIndex }: TextMatch) =>
      tokenizeName(entries[itemIndex].wineryName);
    const matches = features
      .selectDecisiveMatches(textSearch.searchLiterally(nameTokens).matches)
      .filter(match => difference(nameTokens, listWineryTokens(match)).length === 0);
    const ignoredTokens =
      matches.length > 0 ? difference(tokens, listWineryTokens(matches[0])) : [];
    return { matches, ignoredTokens, getSpelling: () => nameTokens };
  }

  /** Respells "piza" as a food, and otherwise each token as the best of `result` spells it. */
  function respellTokens(tokens: string[], description: Description, result: TextResult): string[] {
    const bestMatch = maxBy(
      result.matches,
      match => match.quality + Number(isWellKnownMatch(match)),
    );
    const spelling = bestMatch?.isClosest
      ? result.getSpelling(bestMatch.itemIndex)
      : description.searchTokens;
    if (spelling.length !== description.searchTokens.length) {
      // A space was added or removed.
      return [...spelling, ...difference(tokens, description.searchTokens)];
    }
    return tokens.map(token => {
      if (!description.properTokens.includes(token)) {
        return token;
      }
      const isInCatalog = features.hasWellKnownWines
        ? titles.getByPrefix(token).some(isWellKnownIndex)
        : titles.has(token);
      const corrections = isInCatalog ? [] : textSearch.getSpeller().listCorrections(token);
      const soundAlike =
        corrections.find(
          ({ word, soundsAlike }) =>
            soundsAlike && (FOOD_WORDS.includes(word) || titles.get(word)?.some(isWellKnownIndex)),
        )?.word ?? '';
      return FOOD_WORDS.includes(soundAlike)
        ? soundAlike
        : spelling[description.searchTokens.indexOf(token)];
    });
  }

  function interpretDescription(
    tokens: string[],
    description: Description,
    { matches }: TextResult,
    ignoredTokens: string[] = [],
  ): Interpretation {
    const { traits, wordTraits, meal } = description;
    // No wine is of the types white and fortified at once, so "white port" matches by its title.
    const areWordTraitsMet =
      wordTraits.length > 0 &&
      features
        .selectDecisiveMatches(matches)
        .some(({ itemIndex }) => wordTraits.every(trait => trait.isTrueOf(entries[itemIndex])));
    return {
      matches,
      getSpelling: () => tokens,
      isName: false,
      ignoredTokens,
      traits: areWordTraitsMet ? [...wordTraits, ...traits] : traits,
      meal,
    };
  }

  function interpretQuery(tokens: string[], typedPrefix?: string): Interpretation {
    const description = parseDescription(tokens);
    const { traits, wordTraits, meal, properTokens } = description;
    const isSentence = description.searchTokens.length < tokens.length;
    const asTyped = isSentence
      ? textSearch.searchLiterally(tokens)
      : searchTokens(tokens, typedPrefix);
    const asName = { ...asTyped, isName: true, ignoredTokens: [], traits: [], meal: null };
    if (
      properTokens.length > 0
        ? isSentence && asTyped.matches.some(isPlausibleName)
        : namesWinery(tokens, asTyped.matches)
    ) {
      return asName;
    }
    const result = isSentence ? searchTokens(description.searchTokens) : asTyped;
    if (properTokens.length === 0) {
      return interpretDescription(tokens, description, result);
    }

    const respelledTokens = respellTokens(tokens, description, result);
    if (
      !isEqual(respelledTokens, tokens) &&
      parseDescription(respelledTokens).properTokens.length === 0
    ) {
      return interpretQuery(respelledTokens);
    }
    if (!isSentence) {
      return asName.matches.length > 0
        ? asName
        : { ...asName, ...searchWineryAlone(tokens, properTokens) };
    }
    // In "Oyster Bay Malbec", the food is part of a winery's name.
    const winery = meal && searchWineryAlone(tokens, listProperAndMealTokens(tokens, description));
    if (winery?.matches.length) {
      return { ...asName, ...winery };
    }
    // In "a lovely sweet wine" and "homemade lasagne", the unknown word is not a name.
    const isDescriptive = meal !== null || traits.length + wordTraits.length > 0;
    if (isDescriptive && !result.matches.some(isPlausibleName)) {
      const knownTokens = difference(description.searchTokens, properTokens);
      return interpretDescription(tokens, description, searchTokens(knownTokens), properTokens);
    }
    return {
      ...asName,
      matches: result.matches,
      getSpelling: () => respelledTokens,
      isName: !meal,
      traits,
      meal,
    };
  }

  return interpretQuery;
}
