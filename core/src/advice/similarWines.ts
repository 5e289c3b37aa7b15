import uniqBy from 'lodash/uniqBy';
import type { WineSummary } from '../wine';
import { calculateTasteDistance, type AdviceWine } from './adviceWine';
import { isAlcoholFree } from './alcoholPreference';
import { getPriceBandIndex, getWinePrice } from './price';
import { sortByScore } from './wineLists';
import { getWineTraits } from './wineTraits';

const SIMILAR_WINE_COUNT = 6;
const CHEAPER_WINE_COUNT = 3;
const MAX_CHEAPER_PRICE_RATIO = 0.7;
const IDEAL_CHEAPER_PRICE_RATIO = 0.5;
/** The alternative to a collector's bottle is still one that people buy. */
const MAX_IDEAL_CHEAPER_PRICE_USD = 50;
const PENALTY_PER_LOG_PRICE = 0.7;

const MAX_SIMILAR_TASTE_DISTANCE = 2;
const SIMILARITY_WEIGHTS = { style: 0.4, relatedStyle: 0.3, grape: 0.3, country: 0.05 };

/** Whether a drinker would accept one wine in place of the other. */
export function areSimilar(first: AdviceWine, second: AdviceWine): boolean {
  return (
    first.type === second.type &&
    calculateTasteDistance(first, second) <= MAX_SIMILAR_TASTE_DISTANCE &&
    isAlcoholFree(first) === isAlcoholFree(second)
  );
}

/** Orders wines that `areSimilar` accepts. Higher is closer. */
export function calculateSimilarity(reference: AdviceWine, wine: AdviceWine): number {
  const { style, mainGrape } = getWineTraits(reference);
  const traits = getWineTraits(wine);
  const isRelated = traits.style.path
    .slice(0, -1)
    .some(id => style.path.includes(id) || style.nextStyleIds.includes(id));
  return (
    SIMILARITY_WEIGHTS.style * Number(style === traits.style) +
    SIMILARITY_WEIGHTS.relatedStyle * Number(isRelated) +
    SIMILARITY_WEIGHTS.grape * Number(mainGrape !== '' && mainGrape === traits.mainGrape) +
    SIMILARITY_WEIGHTS.country * Number(reference.country === wine.country) -
    calculateTasteDistance(reference, wine) / MAX_SIMILAR_TASTE_DISTANCE
  );
}

/** Other wineries' wines like `reference`: some near its price, and some in a lower price band. */
export function findSimilarWines<Wine extends WineSummary>(
  reference: AdviceWine,
  buyableWines: readonly Wine[],
): { similar: Wine[]; cheaper: Wine[] } {
  const price = getWinePrice(reference).usd;
  const candidates = buyableWines.filter(
    wine => wine.wineryName !== reference.wineryName && areSimilar(reference, wine),
  );

  function selectClosest(wines: Wine[], idealPrice: number, count: number): Wine[] {
    const scoreCandidate = (wine: Wine) =>
      calculateSimilarity(reference, wine) -
      PENALTY_PER_LOG_PRICE * Math.abs(Math.log(getWinePrice(wine).usd / idealPrice));
    return uniqBy(sortByScore(wines, scoreCandidate), 'wineryName').slice(0, count);
  }
  function isCheaper(wine: Wine): boolean {
    const { usd } = getWinePrice(wine);
    return (
      usd <= MAX_CHEAPER_PRICE_RATIO * price && getPriceBandIndex(usd) < getPriceBandIndex(price)
    );
  }

  const idealPrice = Math.min(IDEAL_CHEAPER_PRICE_RATIO * price, MAX_IDEAL_CHEAPER_PRICE_USD);
  const cheaper = selectClosest(candidates.filter(isCheaper), idealPrice, CHEAPER_WINE_COUNT);
  const otherWines = candidates.filter(wine => !cheaper.includes(wine));
  return { similar: selectClosest(otherWines, price, SIMILAR_WINE_COUNT), cheaper };
}
