import { isGuideWord } from '@corklight/core/guide/guideWords';
import { findFoods } from '@corklight/core/knowledge/foods';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import { listAliasReadings } from '@corklight/core/names/aliases';
import { isEverydayWord } from '@corklight/core/names/everydayWords';
import {
  createWordSet,
  FUNCTION_WORDS,
  isGenericWord,
  WINERY_PREFIXES,
} from '@corklight/core/names/genericWords';
import { hasOtherEstatePrefix } from '@corklight/core/names/wineryKey';
import { formatWineTitle } from '@corklight/core/wine';
import {
  countBy,
  difference,
  dropRightWhile,
  intersection,
  maxBy,
  orderBy,
  size,
  sumBy,
  uniqBy,
} from 'lodash';
import { compareTerms } from './compareTerms';
import { isContradicted } from './compareWine';
import { intersectIndexes } from './postings';
import { isWellKnown, sortByFame } from './prominence';
import { getWineIndex, type MatchableWine } from './wineIndex';
import { createWineProfile } from './wineProfile';
import { listTerms, removeTerms, tokenizeWineText } from './wineTokens';

export interface NamedWine<Wine> {
  wine: Wine;
  /** The canonical tokens of the sentence that name it. */
  tokens: string[];
  /** False if the sentence names only a winery or a range, and `wine` is its best-known wine. */
  isExact: boolean;
}

interface Clause {
  tokens: string[];
  capitalizedTokens: Set<string>;
}

/** A run of a clause's tokens. */
interface Span {
  tokens: string[];
  isCapitalized: boolean;
  precedingTokens: string[];
  followingTokens: string[];
}

/** One lowercase word is a name only after these: "about Tignanello", not "for graduation". */
const NAME_CUES = createWordSet(`
  about and between bought compare does drank drink enjoy enjoyed had hate hated have is like liked
  love loved of open or prefer than to tried try versus vs whats with
`);
const ARTICLES = createWordSet('a an my that the this');
/** Words for tastes and flavors, many of which are also a wine's name. */
const TASTE_WORDS = createWordSet(`
  apple berry big bitter bold bread bright butter buttery cherry creamy crisp dark earthy floral
  fresh fruit fruity full heavy honey jam jammy juicy light medium mellow mild oak oaky peach plum
  rich sharp silky smoke smoky smooth soft sour spicy strong tart toast vanilla velvet velvety
`);
/** A color or a taste after a name is usually a question about it: "Is Oyster Bay sweet?" */
const NAME_TERM_KINDS = ['grape', 'region', 'style'];
const CONTRACTION_APOSTROPHE = /['’](?=(t|d|m|ve|ll|re)\b)/gi;
const CAPITALIZED_WORD = /\p{Lu}[\p{L}'’]+/gu;
const CLAUSE_BOUNDARY = /[;?\n]/;
const MAX_NAME_LENGTH = 16;
/** No winery has more wines, so words that more wines share are no name. */
const MAX_CANDIDATE_COUNT = 1000;
const MAX_COMPARED_WINE_COUNT = 100;
const MIN_SHORT_NAME_LENGTH = 4;

function isOrdinaryWord(token: string): boolean {
  return (
    isEverydayWord(token) ||
    TASTE_WORDS.has(token) ||
    /^\d+$/.test(token) ||
    findFoods(token).length > 0 ||
    findGlossaryEntries(token).length > 0
  );
}

/** Keeps "client" from being corrected to Clinet. */
function isCorrectlySpelled(token: string): boolean {
  return isGuideWord(token) || isOrdinaryWord(token);
}

function omitGenericWords(tokens: string[]): string[] {
  return tokens.filter(token => !isGenericWord(token));
}

/** The tokens that are neither generic nor part of a wine term. */
function listDistinctiveTokens(tokens: string[]): string[] {
  return omitGenericWords(removeTerms(tokens, listTerms(tokens)));
}

function includesAll(tokens: string[], requiredTokens: string[]): boolean {
  return requiredTokens.every(token => tokens.includes(token));
}

/** True if the name goes on in words that `wine` lacks: "Caymus Merlot", "Louis Armstrong". */
function isContinuedByOtherName(
  { followingTokens }: Span,
  wine: MatchableWine,
  wines: readonly MatchableWine[],
  isWholeWinery: boolean,
): boolean {
  const [nextToken = ''] = followingTokens;
  const nextTerms = listTerms(followingTokens).filter(
    ({ kind, tokens }) => tokens[0] === nextToken && NAME_TERM_KINDS.includes(kind),
  );
  // "Buttery" is a style term in "Barefoot Buttery Chardonnay", and a question at the end.
  const isTasteQuestion =
    TASTE_WORDS.has(nextToken) &&
    listTerms(followingTokens.slice(1)).every(term => term.kind !== 'grape');
  return nextTerms.length > 0 && !isTasteQuestion
    ? isContradicted(compareTerms(nextTerms, createWineProfile(wine, getWineIndex(wines))))
    : !isWholeWinery && nextToken !== '' && !isGenericWord(nextToken) && !isOrdinaryWord(nextToken);
}

/** Chooses among `candidates`, each of which has every significant token of `span` in its title. */
function selectNamedWine<Wine extends MatchableWine>(
  span: Span,
  candidates: Wine[],
  wines: readonly Wine[],
): NamedWine<Wine> | undefined {
  const { tokens, isCapitalized, precedingTokens, followingTokens } = span;
  // The Valley of Napa Valley is not that of a winery.
  const properTokens = listDistinctiveTokens([
    ...precedingTokens,
    ...tokens,
    ...followingTokens,
  ]).filter(token => tokens.includes(token) && !isOrdinaryWord(token));
  const previousToken = precedingTokens.at(-1);
  const isOneWord = tokens.filter(token => !FUNCTION_WORDS.has(token)).length === 1;
  const hasArticle = ARTICLES.has(previousToken ?? '') || ARTICLES.has(tokens[0]);
  const isCued = !previousToken || NAME_CUES.has(previousToken) || hasArticle;
  if (isOneWord && (properTokens.length === 0 || !(isCued || isCapitalized))) {
    return undefined;
  }
  const wineCounts = countBy(candidates.filter(isWellKnown), wine => wine.wineryName);
  // "My sister Maria" names no Villa Maria.
  const isOtherNoun = isOneWord && (!isCued || (hasArticle && !isCapitalized));
  // "The house wine" names no Mud House, and "natural wine" no Natural Sweet Red.
  const isOrdinaryPhrase =
    properTokens.every(isGuideWord) && !(isCapitalized && omitGenericWords(tokens).length > 1);
  const canBeShortName =
    properTokens.join('').length >= MIN_SHORT_NAME_LENGTH &&
    !isOtherNoun &&
    !isOrdinaryPhrase &&
    !WINERY_PREFIXES.has(tokens[0]);

  const namedWines = sortByFame(candidates)
    .slice(0, MAX_COMPARED_WINE_COUNT)
    .flatMap(wine => {
      const fullWinery = tokenizeWineText(wine.wineryName);
      const titleTokens = tokenizeWineText(formatWineTitle(wine));
      // "Margaux" is the appellation, and only "Château Margaux" is the winery.
      const winery =
        listDistinctiveTokens(fullWinery).length > 0 ? omitGenericWords(fullWinery) : fullWinery;
      const cuvee = difference(listDistinctiveTokens(titleTokens), fullWinery);
      const isExact = includesAll(tokens, omitGenericWords(titleTokens));
      const isWholeWinery = winery.length > 0 && includesAll(tokens, winery);
      const isWholeCuvee = cuvee.length > 0 && includesAll(tokens, cuvee);
      const isShortName =
        canBeShortName &&
        isWellKnown(wine) &&
        ([winery[0], winery.at(-1)].some(token => token && properTokens.includes(token)) ||
          (isWholeCuvee && size(wineCounts) === 1));
      // Among thousands of wineries, many are named with ordinary words: Old World, Oyster Bay.
      const isMarkedAsName = isExact || isCapitalized || WINERY_PREFIXES.has(tokens[0]);
      const evidenceCount = [properTokens.length > 0, isWellKnown(wine), isMarkedAsName].filter(
        Boolean,
      ).length;
      const isNamed = isWholeWinery ? evidenceCount >= 2 : isShortName;
      if (
        !isNamed ||
        hasOtherEstatePrefix(tokens, titleTokens) ||
        isContinuedByOtherName(span, wine, wines, isWholeWinery)
      ) {
        return [];
      }
      const isVerbatim = tokens.join(' ').includes(titleTokens.join(' '));
      const foundCount = intersection(titleTokens, tokens).length;
      const winerySize = wineCounts[wine.wineryName] ?? 0;
      return [{ wine, isVerbatim, isExact, isWholeWinery, isWholeCuvee, foundCount, winerySize }];
    });
  // The sort is stable, so prominence and then the catalog's order break ties.
  const criteria = ['isExact', 'foundCount', 'isVerbatim', 'isWholeWinery', 'winerySize'];
  const [best] = orderBy(
    namedWines,
    criteria,
    criteria.map(() => 'desc'),
  );
  return (
    best && {
      wine: best.wine,
      tokens,
      isExact: best.isExact || (best.isWholeCuvee && namedWines.length === 1),
    }
  );
}

/** Returns the wine that the longest run of tokens from `startIndex` names. */
function findNameAt<Wine extends MatchableWine>(
  { tokens: clause, capitalizedTokens }: Clause,
  startIndex: number,
  wines: readonly Wine[],
): NamedWine<Wine> | undefined {
  const { postings } = getWineIndex(wines);
  const runTokens: string[] = [];
  let wineIndexes: Uint32Array | undefined;
  for (const token of clause.slice(startIndex, startIndex + MAX_NAME_LENGTH)) {
    if (!isGenericWord(token)) {
      const tokenIndexes = postings.get(token) ?? new Uint32Array();
      const sharedIndexes = wineIndexes
        ? intersectIndexes(wineIndexes, tokenIndexes)
        : tokenIndexes;
      if (sharedIndexes.length === 0) {
        break;
      }
      wineIndexes = sharedIndexes;
    }
    runTokens.push(token);
  }
  const tokens = dropRightWhile(runTokens, token => FUNCTION_WORDS.has(token));
  const span = {
    tokens,
    isCapitalized: omitGenericWords(tokens).every(token => capitalizedTokens.has(token)),
    precedingTokens: clause.slice(Math.max(0, startIndex - MAX_NAME_LENGTH), startIndex),
    followingTokens: clause.slice(startIndex + tokens.length, startIndex + MAX_NAME_LENGTH),
  };
  if (!wineIndexes || wineIndexes.length > MAX_CANDIDATE_COUNT) {
    return undefined;
  }
  return selectNamedWine(
    span,
    Array.from(wineIndexes, wineIndex => wines[wineIndex]),
    wines,
  );
}

function findNamesInClause<Wine extends MatchableWine>(clause: Clause, wines: readonly Wine[]) {
  const namedWines: NamedWine<Wine>[] = [];
  let index = 0;
  while (index < clause.tokens.length) {
    // Of the English function words, only "a" is needed at the start of a name: A to Z.
    const token = clause.tokens[index];
    const canStartName = token === 'a' || !(FUNCTION_WORDS.has(token) && isEverydayWord(token));
    const namedWine = canStartName ? findNameAt(clause, index, wines) : undefined;
    if (namedWine) {
      namedWines.push(namedWine);
    }
    index += namedWine?.tokens.length ?? 1;
  }
  return namedWines;
}

function findNames<Wine extends MatchableWine>(sentence: string, wines: readonly Wine[]) {
  const speller = getWineIndex(wines).getSpeller();
  const capitalizedTokens = new Set(sentence.match(CAPITALIZED_WORD)?.flatMap(tokenizeWineText));
  return sentence
    .replace(CONTRACTION_APOSTROPHE, '')
    .split(CLAUSE_BOUNDARY)
    .flatMap(clause => {
      // A comma may separate two names or the parts of one, as "and" may.
      const tokens = tokenizeWineText(clause.replace(/, /g, ' and '));
      const readings = listAliasReadings(tokens).map(reading =>
        findNamesInClause(
          { tokens: speller.correctTokens(reading, isCorrectlySpelled), capitalizedTokens },
          wines,
        ),
      );
      return maxBy(readings, names => sumBy(names, name => name.tokens.length)) ?? [];
    });
}

/**
 * Finds the wines that a free-text `sentence` names. Where the same words fit both, one of
 * `preferredWines`, such as a member's own, is chosen over one of `catalogWines`.
 */
export function findNamedWines<Wine extends MatchableWine>(
  sentence: string,
  catalogWines: readonly Wine[],
  preferredWines: readonly Wine[] = [],
): NamedWine<Wine>[] {
  const includesName = (outer: NamedWine<Wine>, inner: NamedWine<Wine>) =>
    includesAll(outer.tokens, omitGenericWords(inner.tokens));
  const catalogNames = findNames(sentence, catalogWines);
  const preferredNames = (
    preferredWines.length > 0 ? findNames(sentence, preferredWines) : []
  ).filter(
    name => !catalogNames.some(other => includesName(other, name) && !includesName(name, other)),
  );
  const otherNames = catalogNames.filter(
    name => !preferredNames.some(preferred => includesName(preferred, name)),
  );
  return uniqBy([...preferredNames, ...otherNames], ({ wine }) => wine.id);
}
