import { isGenericWord, WINERY_PREFIXES } from '@corklight/core/names/genericWords';
import { createSpeller, type Speller } from '@corklight/core/names/speller';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import type { WineSummary } from '@corklight/core/wine';
import dropWhile from 'lodash/dropWhile';
import mapValues from 'lodash/mapValues';
import once from 'lodash/once';
import { memoizeByKey } from '../../../server_core/memoizeByKey';
import { packStrings, unpackStrings, type PackedStrings } from './packedStrings';
import { buildPostings, intersectIndexes, Postings, type StoredPostings } from './postings';
import type { ProminenceFields } from './prominence';

export type MatchableWine = ProminenceFields &
  Pick<WineSummary, 'id' | 'name' | 'wineryName' | 'type' | 'region' | 'country' | 'grapes'> &
  Partial<Pick<WineSummary, 'sweetness'>>;

/** The words that the titles of some wines have. */
export interface TitleVocabulary {
  tokens: readonly string[];
  /** The tokens of each distinct winery name after its "Château" or "Domaine", joined by spaces. */
  wineryPhrases: string[];
}

/** The stored form of a `WineIndex`, which a catalog import builds. */
export interface StoredWineIndex {
  postings: StoredPostings;
  wineryPhrases: PackedStrings;
  coreVocabulary?: Record<keyof TitleVocabulary, PackedStrings>;
}

/** An inverted index over the tokens of each wine's name and winery. Search and matching share it. */
export interface WineIndex {
  wineCount: number;
  postings: Postings;
  wineryPhrases: TitleVocabulary['wineryPhrases'];
  /** The result of `buildCoreVocabulary`, which would otherwise read every wine. */
  coreVocabulary?: TitleVocabulary;
  /** The information that `token` gives about the wine, in nats. */
  getRarity(token: string): number;
  getSpeller(): Speller;
}

/** A small catalog is a sample of a larger market, so its unique tokens still count as rare. */
const MIN_POPULATION_SIZE = 5000;
/** A token predicts the tokens that at least this share of its wines have. */
const MIN_PREDICTED_SHARE = 0.05;

export function joinWineryPhrase(wineryTokens: string[]): string {
  return dropWhile(wineryTokens, token => WINERY_PREFIXES.has(token)).join(' ');
}

export function buildWineIndex(wines: readonly MatchableWine[]): StoredWineIndex {
  const wineryPhrases = new Set<string>();
  const tokenizeWinery = memoizeByKey((wineryName: string) => {
    const tokens = tokenizeName(wineryName);
    wineryPhrases.add(joinWineryPhrase(tokens));
    return tokens;
  });
  const postings = buildPostings(wines, wine =>
    tokenizeWinery(wine.wineryName).concat(tokenizeName(wine.name)),
  );
  return { postings, wineryPhrases: packStrings([...wineryPhrases]) };
}

function createWineIndex(stored: StoredWineIndex, wineCount: number): WineIndex {
  const postings = new Postings(stored.postings);
  const getFrequency = (token: string) => postings.get(token)?.length ?? 0;

  function isPredictedBy(token: string, neighbor: string): boolean {
    const [tokenWines, neighborWines] = [postings.get(token), postings.get(neighbor)];
    if (
      !tokenWines ||
      !neighborWines ||
      token === neighbor ||
      [token, neighbor].some(isGenericWord)
    ) {
      return false;
    }
    const sharedCount = intersectIndexes(tokenWines, neighborWines).length;
    return sharedCount >= MIN_PREDICTED_SHARE * neighborWines.length;
  }

  const populationSize = Math.max(wineCount, MIN_POPULATION_SIZE);
  return {
    wineCount,
    postings,
    wineryPhrases: unpackStrings(stored.wineryPhrases),
    coreVocabulary: stored.coreVocabulary && mapValues(stored.coreVocabulary, unpackStrings),
    getRarity: token => Math.log(1 + populationSize / Math.max(1, getFrequency(token))),
    getSpeller: once(() => createSpeller({ words: postings.keys(), getFrequency, isPredictedBy })),
  };
}

/** Weak, so that the index of a replaced catalog is garbage collected. */
const indexesByWines = new WeakMap<readonly MatchableWine[], WineIndex>();

/** Returns the one index of `wines`, which must not change afterwards. `stored` saves building it. */
export function getWineIndex(wines: readonly MatchableWine[], stored?: StoredWineIndex): WineIndex {
  const index =
    indexesByWines.get(wines) ?? createWineIndex(stored ?? buildWineIndex(wines), wines.length);
  indexesByWines.set(wines, index);
  return index;
}
