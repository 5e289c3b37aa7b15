import type { AdviceWine } from '@corklight/core/advice/adviceWine';
import { getPriceLimitUsd } from '@corklight/core/advice/budget';
import { isDisliked, listBuyableWines } from '@corklight/core/advice/candidates';
import { selectDinnerWines } from '@corklight/core/advice/dinner';
import type { MemberModel } from '@corklight/core/advice/memberModel';
import { getPriceBandIndex, getWinePrice } from '@corklight/core/advice/price';
import { MIN_PAIRING_FITS, scoreWine } from '@corklight/core/advice/rankWines';
import { recommendWines } from '@corklight/core/advice/recommendWines';
import { selectVariedWines } from '@corklight/core/advice/selectVariedWines';
import { findSimilarWines } from '@corklight/core/advice/similarWines';
import { sortByScore } from '@corklight/core/advice/wineLists';
import { isSweetWine } from '@corklight/core/advice/wineTraits';
import { isDue, type DrinkStatus } from '@corklight/core/cellar/drinkWindow';
import type { Dish } from '@corklight/core/knowledge/dishes';
import { getWineStyle, resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import { calculateMatchScore } from '@corklight/core/taste';
import type { WineSummary } from '@corklight/core/wine';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import {
  listLastReplyWines,
  NEUTRAL_MODEL,
  type MemberContext,
  type StockedWine,
} from '../memberContext';
import { formatWineKind, type CellarOrder, type Plan } from '../plan/plan';
import {
  calculateMealFit,
  isOrangeWine,
  listCriteria,
  narrowWines,
  type Criterion,
} from './criteria';
import { createExclusionFilter, createRequestFilter } from './wineKinds';

export interface Selection {
  plan: Plan;
  dishes: Dish[];
  member: MemberContext;
  /** The taste of whoever will drink the wine. */
  model: MemberModel;
  catalog: CatalogIndex;
}

const SUGGESTION_LIMITS = { count: 5, maxPerStyle: 1, maxPerGrape: 1 };
const CELLAR_WINE_COUNT = 5;
/** Of CELLAR_WINE_COUNT, this many are chosen by score alone. Due bottles take precedence after them. */
const TOP_CELLAR_WINE_COUNT = 3;
const MAX_LIKED_WINE_COUNT = 2;
/** Whoever names a price limit expects a wine that costs at least this share of it. */
const MIN_PRICE_SHARE = 0.5;
/** If no wine of a costly style is within the budget, the next limit applies. */
const BUDGET_MULTIPLES = [1, 2, 4, 8];

/** In stars, as `scoreWine` is. */
const DRINK_STATUS_BONUSES: Record<DrinkStatus, number> = {
  pastBest: 0.3,
  thisYear: 0.5,
  ready: 0,
  hold: -2,
  unknown: 0,
};

/** Bottles with equal keys keep the order of their scores. */
const SORT_KEYS_BY_CELLAR_ORDER: Record<CellarOrder, (bottle: StockedWine) => number> = {
  best: () => 0,
  dueFirst: ({ window }) => window.byYear,
  dueLast: ({ window }) => -window.byYear,
  oldest: ({ vintage }) => vintage ?? Infinity,
  youngest: ({ vintage }) => -(vintage ?? 0),
  priciest: ({ wine }) => -getWinePrice(wine).usd,
  cheapest: ({ wine }) => getWinePrice(wine).usd,
};

function rejectExcluded(wines: readonly WineSummary[], { plan, catalog }: Selection) {
  const filters = plan.exclusions.map(kind => createExclusionFilter(kind, catalog));
  return wines.filter(wine => !filters.some(isExcluded => isExcluded(wine)));
}

function scoreForMeal(wine: WineSummary, { model, dishes }: Selection): number {
  return scoreWine(model, wine, calculateMealFit(dishes, wine));
}

/** The member's bottles that meet the plan, or else come closest, best first. */
export function selectBottles(selection: Selection) {
  const { plan, dishes, member, catalog } = selection;
  const allBottles = member.cellar?.bottles ?? [];
  const { wines, unmetConditions } = narrowWines(
    rejectExcluded(
      allBottles.map(({ wine }) => wine),
      selection,
    ),
    listCriteria(plan, dishes, catalog),
  );
  const rankedBottles = sortBy(
    allBottles.filter(({ wine }) => wines.includes(wine)),
    SORT_KEYS_BY_CELLAR_ORDER[plan.cellarOrder],
    // The palate decides only among the bottles that suit the meal well.
    ({ wine }) => -Math.min(calculateMealFit(dishes, wine) ?? 0, MIN_PAIRING_FITS.high),
    ({ wine, window }) => -(scoreForMeal(wine, selection) + DRINK_STATUS_BONUSES[window.status]),
  );
  const bottles = uniqBy(rankedBottles, ({ wine }) => wine.id);
  const dueBottles = sortBy(
    rankedBottles.filter(({ window }) => isDue(window.status)),
    ({ window }) => window.byYear,
  );
  const offeredBottles = uniqBy(
    [...bottles.slice(0, TOP_CELLAR_WINE_COUNT), ...dueBottles, ...bottles],
    ({ wine }) => wine.id,
  );
  return { bottles: offeredBottles.slice(0, CELLAR_WINE_COUNT), unmetConditions };
}

/** What a recommendation should also be where the catalog allows, most important first. */
function listPreferences({ plan, member, model }: Selection, hasReference: boolean): Criterion[] {
  const { minPriceUsd, maxPriceUsd, isCheaper } = plan;
  const earlierIds = member.history.flatMap(({ wines }) => wines.map(({ id }) => id));
  const getUsd = (wine: WineSummary) => getWinePrice(wine).usd;
  const lastPriceUsd = Math.min(...listLastReplyWines(member).map(getUsd));
  const isCheaperThanLast = isCheaper && !hasReference;
  const hasPriceGuide = hasReference || minPriceUsd || maxPriceUsd || plan.occasion === 'gift';
  const budgetUsd = getPriceLimitUsd(member.model);
  const budgetLimitsUsd = hasPriceGuide
    ? []
    : BUDGET_MULTIPLES.map(multiple => multiple * budgetUsd);
  return compact<Criterion>([
    isCheaperThanLast && { condition: 'price', accepts: wine => getUsd(wine) < lastPriceUsd },
    isCheaperThanLast && {
      accepts: wine => getPriceBandIndex(getUsd(wine)) < getPriceBandIndex(lastPriceUsd),
    },
    plan.skipsEarlierWines && { accepts: ({ id }) => !earlierIds.includes(id) },
    { accepts: wine => !isDisliked(model, wine) },
    ...budgetLimitsUsd.map((limitUsd): Criterion => ({
      accepts: wine => getUsd(wine) <= limitUsd,
    })),
    !hasReference && {
      accepts: (wine: WineSummary) => getUsd(wine) >= MIN_PRICE_SHARE * (maxPriceUsd ?? 0),
    },
  ]);
}

/** Leaves out the wines that meet the request and would still surprise whoever made it. */
function listTypicalityCriteria({ plan, dishes, model }: Selection): Criterion[] {
  const namedStyles = plan.styles
    .filter(({ name }) => name)
    .map(({ name }) => resolveStyle({ name }));
  // A country alone resolves to no style, and its typical wines are its own styles.
  const isTypicalOfName = (wine: WineSummary) => {
    const { grapes, country } = getWineStyle(wine);
    return namedStyles.some(style =>
      style?.parentId ? style.grapes[0] === grapes[0] : country !== '',
    );
  };
  const asksForType =
    plan.styles.length > 0 && namedStyles.length + dishes.length + plan.likes.length === 0;
  const expectsDryWine =
    asksForType && (model.palate?.sweetness ?? 0) < TASTE_THRESHOLDS.sweetness.offDry;
  return [
    { accepts: isTypicalOfName },
    { accepts: wine => !(expectsDryWine && isSweetWine(wine)) },
    { accepts: ({ type }) => dishes.length > 0 || (type !== 'fortified' && type !== 'dessert') },
    { accepts: wine => !isOrangeWine(wine) },
    { accepts: wine => getWineStyle(wine).warning === null || isSweetWine(wine) },
  ];
}

/** Prefers varied wines that the drinker will enjoy, and fills up with the next best. */
function selectBest(rankedWines: readonly WineSummary[], model: MemberModel): WineSummary[] {
  return union(
    selectVariedWines(model, rankedWines, SUGGESTION_LIMITS),
    selectVariedWines(NEUTRAL_MODEL, rankedWines, SUGGESTION_LIMITS),
    uniqBy(rankedWines, 'wineryName'),
  );
}

function rankSuggestions(wines: readonly WineSummary[], selection: Selection) {
  const { plan, dishes, model, catalog } = selection;
  // The sommelier agrees with the picks of Discover and of Pair a meal.
  const foods = dishes.flatMap(dish => dish.foods);
  const picks =
    foods.length > 0 ? selectDinnerWines(model, foods, wines) : recommendWines(model, wines).picks;
  const rankedWines = sortBy(
    sortByScore(wines, wine => scoreForMeal(wine, selection)),
    wine => !picks.includes(wine),
  );
  const likes = plan.recipient === 'member' ? plan.likes : [];
  const likedWines = likes.flatMap(kind => {
    const wine = rankedWines.find(createRequestFilter(kind, catalog));
    return wine ? [{ wine, suitsLike: formatWineKind(kind) }] : [];
  });
  const bestWines = selectBest(rankedWines, model);
  // "A red and a white" needs one of each among the first suggestions.
  const bestOfEachKind = plan.styles.flatMap(
    kind => [...bestWines, ...rankedWines].find(createRequestFilter(kind, catalog)) ?? [],
  );
  return [
    ...likedWines.slice(0, MAX_LIKED_WINE_COUNT),
    ...union(bestWines.slice(0, 1), bestOfEachKind, bestWines).map(wine => ({ wine })),
  ];
}

function sortBySimilarity(wines: readonly WineSummary[], reference: AdviceWine): WineSummary[] {
  return sortByScore(
    wines.filter(({ id, type }) => type === reference.type && id !== reference.id),
    wine => calculateMatchScore(reference, wine),
  );
}

/** The wines to buy that meet the plan, or else come closest, best first. Exclusions always hold. */
export function selectSuggestions(selection: Selection, reference: AdviceWine | undefined) {
  const { plan, dishes, catalog } = selection;
  // A rare style may have no wine that is known to be on sale.
  const foundWines = plan.styles.flatMap(({ name }) =>
    name ? catalog.searchCatalog({ text: name }).wines : [],
  );
  const { wines, unmetConditions } = narrowWines(
    rejectExcluded(union(listBuyableWines(catalog.entries), foundWines), selection),
    [
      ...listCriteria(plan, dishes, catalog),
      ...listPreferences(selection, reference !== undefined),
      ...(reference ? [] : listTypicalityCriteria(selection)),
    ],
  );

  function rankWines(): { wine: WineSummary; suitsLike?: string }[] {
    if (reference) {
      // A reference without an id is a style, and "like Moscato" asks for other styles.
      const otherWines = reference.id
        ? wines
        : wines.filter(wine => !getWineStyle(wine).path.includes(reference.styleId ?? ''));
      const { similar, cheaper } = findSimilarWines(reference, otherWines);
      const closeWines = plan.isCheaper ? cheaper : [...similar, ...cheaper];
      // The plan's conditions may rule out every wine that is close to the reference.
      return (
        closeWines.length > 0 || plan.isCheaper
          ? closeWines
          : sortBySimilarity(otherWines, reference)
      ).map(wine => ({ wine }));
    }
    if (unmetConditions.includes('price') && (plan.maxPriceUsd || plan.isCheaper)) {
      return sortBy(wines, wine => getWinePrice(wine).usd).map(wine => ({ wine }));
    }
    if (unmetConditions.includes('dishes')) {
      return sortByScore(wines, wine => calculateMealFit(dishes, wine) ?? 0).map(wine => ({
        wine,
      }));
    }
    return rankSuggestions(wines, selection);
  }

  // A wine with alcohol is no substitute for one without.
  const hasNoSubstitute = plan.alcohol === 'free' && unmetConditions.includes('alcohol');
  const suggestions = hasNoSubstitute ? [] : uniqBy(rankWines(), ({ wine }) => wine.id);
  return { suggestions: suggestions.slice(0, SUGGESTION_LIMITS.count), unmetConditions };
}
