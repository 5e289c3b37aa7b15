import { memoize } from 'lodash';
import type { WineSummary } from '@corklight/core/wine';
import { tokenizeWineText } from './wineTokens';

export type MatchableWine = Pick<
  WineSummary,
  'id' | 'name' | 'wineryName' | 'type' | 'region' | 'country' | 'grapes'
>;

/** An inverted index over the tokens of each wine's name and winery. */
export interface WineIndex {
  /** For each token, the ascending array indexes of the wines that have it. */
  postings: Map<string, number[]>;
  /** The tokens of each distinct winery name. */
  wineryTokenLists: string[][];
  /** The information that `token` gives about the wine, in nats. */
  getRarity(token: string): number;
}

/** A small catalog is a sample of a larger market, so its unique tokens still count as rare. */
const MIN_POPULATION_SIZE = 5000;

export function createWineIndex(wines: readonly MatchableWine[]): WineIndex {
  const tokenizeName = memoize(tokenizeWineText);
  const postings = new Map<string, number[]>();
  const wineryTokenLists = new Set<string[]>();
  wines.forEach((wine, wineIndex) => {
    const wineryTokens = tokenizeName(wine.wineryName);
    wineryTokenLists.add(wineryTokens);
    for (const token of [...wineryTokens, ...tokenizeName(wine.name)]) {
      const wineIndexes = postings.get(token);
      if (!wineIndexes) {
        postings.set(token, [wineIndex]);
      } else if (wineIndexes.at(-1) !== wineIndex) {
        wineIndexes.push(wineIndex);
      }
    }
  });

  const populationSize = Math.max(wines.length, MIN_POPULATION_SIZE);
  return {
    postings,
    wineryTokenLists: [...wineryTokenLists],
    getRarity: token => Math.log(1 + populationSize / (postings.get(token)?.length ?? 1)),
  };
}
