import { isGenericWord, WINERY_PREFIXES } from '@corklight/core/names/genericWords';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { formatWineTitle } from '@corklight/core/wine';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { isWellKnown, sortByFame } from '../../matching/prominence';
import type { CatalogEntry } from '../catalogEntry';
import { selectTopPositions } from '../paging';
import { createRanking, scoreMatch, type WineRanking } from './rankWines';
import { isBottleDetail, type TextMatch } from './textSearch';
import type { WineFeatures } from './wineFeatures';
import { includesWinery, listNameTokens, scoreWineryName } from './wineryNames';

/** What each property adds to a score, beside a text quality of about 1. */
const WEIGHTS = {
  /** Outweighs being well known. */
  exactEstate: 5.5,
  verbatimTitle: 0.5,
  /** Outweighs prominence: "Château Pouget" is no misspelling of the better-known Poujeaux. */
  uncorrectedWinery: 0.25,
  wholeCuvee: 0.2,
  coverage: 0.2,
  /** Half of it exceeds the lead of a curated wine, so that the flagship precedes that wine. */
  fame: 0.16,
  /** Breaks ties within a winery: "Jacob's Creek Shiraz" is the Classic, not the Reserve. */
  flagship: 0.0005,
  /** Breaks ties between wineries: "veuve" is more often Clicquot than Monsigny. */
  wellKnownSibling: 0.001,
};
/** Only this many of the best results, and as many of a named winery, have their title compared with the query. */
const REFINED_RESULT_COUNT = 60;

function scoreTitle(tokens: string[], wine: CatalogEntry): number {
  if (!includesWinery(tokens, wine.wineryName)) {
    const isWholeCuvee = isEqual(listNameTokens(tokens), listNameTokens(tokenizeName(wine.name)));
    return isWholeCuvee ? WEIGHTS.wholeCuvee : 0;
  }
  const titleTokens = tokenizeName(formatWineTitle(wine));
  if (isEqual(titleTokens, tokens)) {
    return WEIGHTS.verbatimTitle;
  }
  // "Château Margaux" has each word of "Margaux du Château Margaux", but not as often.
  const nameTokens = listNameTokens(tokenizeName(wine.name));
  const isWholeTitle =
    titleTokens.every(token => tokens.includes(token) || isGenericWord(token)) &&
    tokens.filter(token => nameTokens.includes(token)).length >= nameTokens.length;
  return isWholeTitle ? WEIGHTS.verbatimTitle / 2 : 0;
}

/** The share of the winery's name that `tokens` spell or start, or 0 if they also have another word. */
function calculateWineryCoverage(tokens: string[], { wineryName }: CatalogEntry): number {
  const queryTokens = listNameTokens(tokens);
  const wineryTokens = listNameTokens(tokenizeName(wineryName));
  const isWineryAlone = queryTokens.every(token =>
    wineryTokens.some(wineryToken => wineryToken.startsWith(token)),
  );
  return isWineryAlone && queryTokens.length <= wineryTokens.length
    ? queryTokens.length / wineryTokens.length
    : 0;
}

/** True if `tokens` are a phrase in the title of `wine`, or another form of its winery's name. */
function canNameWine(tokens: string[], wine: CatalogEntry): boolean {
  return (
    tokenizeName(formatWineTitle(wine)).join(' ').includes(tokens.join(' ')) ||
    isEqual(listNameTokens(tokens), listNameTokens(tokenizeName(wine.wineryName)))
  );
}

/** "Château de Pez" is not the well-known Ormes de Pez, whereas "Château Mouton" is Mouton Rothschild. */
function scoreUncorrectedWinery(
  tokens: string[],
  wine: CatalogEntry,
  results: CatalogEntry[],
): number {
  if (tokens.length < 2 || !includesWinery(tokens, wine.wineryName)) {
    return 0;
  }
  const isExactEstate =
    WINERY_PREFIXES.has(tokens[0]) &&
    isEqual(tokens, tokenizeName(wine.wineryName)) &&
    !results.some(other => isWellKnown(other) && canNameWine(tokens, other));
  return isExactEstate ? WEIGHTS.exactEstate : WEIGHTS.uncorrectedWinery;
}

function scoreFame(wine: CatalogEntry, siblingsByFame: CatalogEntry[]): number {
  return (
    WEIGHTS.fame / (1 + siblingsByFame.indexOf(wine)) +
    WEIGHTS.wellKnownSibling * siblingsByFame.filter(isWellKnown).length
  );
}

/** Their order breaks ties in fame: by rating, then as a bulk source lists them, popular wines first. */
function listRefinedPositions(
  features: WineFeatures,
  ranking: WineRanking,
  getSpelling: (itemIndex: number) => string[],
): number[] {
  const { matches } = ranking;
  const bestPositions = selectTopPositions(ranking, REFINED_RESULT_COUNT);
  const tokens = getSpelling(matches[bestPositions[0]].itemIndex);
  const wineryPositions = features
    .listWineryPositions(tokens, matches)
    .slice(0, REFINED_RESULT_COUNT);
  const getBulkIndex = ({ itemIndex }: TextMatch) =>
    features.areWellKnown[itemIndex] ? 0 : itemIndex;
  return sortBy(
    union(bestPositions, wineryPositions),
    position => -ranking.weights[position],
    position => getBulkIndex(matches[position]),
  );
}

/** Orders the matches of a name. `getSpelling` gives the query's tokens as a match spells them. */
export function rankByName(
  features: WineFeatures,
  matches: TextMatch[],
  getSpelling: (itemIndex: number) => string[],
): WineRanking {
  const ranking = createRanking(
    features,
    matches,
    match => scoreMatch(features, match) + WEIGHTS.coverage * match.titleCoverage,
  );
  const positions = listRefinedPositions(features, ranking, getSpelling);
  const wines = positions.map(position => ranking.items[position]);
  const winesByWineryId = mapValues(groupBy(wines, 'wineryId'), sortByFame);
  for (const position of positions) {
    const wine = ranking.items[position];
    const { itemIndex, titleCoverage, isClosest } = matches[position];
    const tokens = getSpelling(itemIndex).filter(
      token => !isBottleDetail(token) || formatWineTitle(wine).includes(token),
    );
    ranking.scores[position] += scoreWineryName(tokens, wine.wineryName) + scoreTitle(tokens, wine);
    if (wine.isFlagship) {
      ranking.scores[position] += WEIGHTS.flagship;
    }
    if (isClosest) {
      ranking.scores[position] += scoreUncorrectedWinery(tokens, wine, wines);
    }
    const wineryCoverage = calculateWineryCoverage(tokens, wine);
    if (wineryCoverage > 0) {
      // For a winery alone, its best-known wine is a better guess than its shortest title.
      ranking.scores[position] +=
        WEIGHTS.coverage * (wineryCoverage - titleCoverage) +
        scoreFame(wine, winesByWineryId[wine.wineryId]);
    }
  }
  return ranking;
}
