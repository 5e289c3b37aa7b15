import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import { getWineStyle } from '../knowledge/resolveStyle';
import type { WineSummary } from '../wine';
import type { AdviceWine } from './adviceWine';
import { matchesAlcoholPreference } from './alcoholPreference';
import { getPriceLimitUsd } from './budget';
import { gradeStars, gradeStyleOpinions } from './evidence';
import { judgeWine } from './judgeWine';
import type { MemberModel } from './memberModel';
import { getWinePrice } from './price';

/** A catalog with fewer priced or reviewed wines than this also recommends its other wines. */
const MIN_BUYABLE_WINE_COUNT = 500;
const MAX_SMALL_CATALOG_SIZE = 5000;
const SAMPLE_SIZE_PER_STYLE = 15;

const sampleEachStyle = memoize((catalogWines: readonly WineSummary[]) =>
  Object.values(groupBy(catalogWines, wine => getWineStyle(wine).id)).flatMap(wines =>
    uniqBy(sortBy(wines, 'id'), 'wineryName').slice(0, SAMPLE_SIZE_PER_STYLE),
  ),
);
sampleEachStyle.cache = new WeakMap();

/** The wines known to be on sale: those with a review or their own price, as every starter wine has. */
export function listBuyableWines(catalogWines: readonly WineSummary[]): readonly WineSummary[] {
  const wines = catalogWines.filter(wine => wine.typicalPriceUsd || wine.ratingCount > 0);
  if (wines.length >= MIN_BUYABLE_WINE_COUNT) {
    return wines;
  }
  return catalogWines.length <= MAX_SMALL_CATALOG_SIZE
    ? catalogWines
    : union(wines, sampleEachStyle(catalogWines));
}

/** Whether the member gave low ratings to `wine`, or to the narrowest of its styles that they know. */
export function isDisliked(model: MemberModel, wine: AdviceWine): boolean {
  const ownOpinion = model.findOpinion(wine);
  if (ownOpinion && gradeStars(ownOpinion.rating) === 'low') {
    return true;
  }
  return gradeStyleOpinions(model, wine) === 'low';
}

export function isRecommendable(model: MemberModel, wine: AdviceWine): boolean {
  return !isDisliked(model, wine) && judgeWine(model, wine).grade !== 'low';
}

/** The wines within the member's price limit that match their alcohol preference. */
export function listAffordableWines(
  model: MemberModel,
  buyableWines: readonly WineSummary[],
): WineSummary[] {
  const priceLimit = getPriceLimitUsd(model);
  return buyableWines.filter(
    wine =>
      getWinePrice(wine).usd <= priceLimit &&
      matchesAlcoholPreference(model.alcoholPreference, wine),
  );
}
