import { getWinePrice } from '@corklight/core/advice/price';
import { MIN_PAIRING_FITS } from '@corklight/core/advice/rankWines';
import { isAlcoholFree } from '@corklight/core/advice/alcoholPreference';
import { isSweetWine } from '@corklight/core/advice/wineTraits';
import type { Dish } from '@corklight/core/knowledge/dishes';
import { calculateFoodFit, type PairedWine } from '@corklight/core/knowledge/foods';
import { getWineStyle, resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import { WINE_TYPES, type WineSummary, type WineType } from '@corklight/core/wine';
import compact from 'lodash/compact';
import intersection from 'lodash/intersection';
import overSome from 'lodash/overSome';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import type { Occasion, Plan, WineKind } from '../plan/plan';
import { createRequestFilter, hasTrait, type WinePredicate } from './wineKinds';

export type Condition = 'alcohol' | 'styles' | 'price' | 'dishes';

export interface Criterion {
  /** Set if the member must be told when no wine meets the criterion. */
  condition?: Condition;
  accepts: WinePredicate;
}

const toKinds = (...names: string[]): WineKind[] => names.map(name => ({ name, traits: [] }));

/** The same advice as the guide's articles on each occasion, whose prices are whole bands. */
const OCCASION_RULES: Record<Occasion, { kinds: WineKind[]; priceRangeUsd?: [number, number] }> = {
  celebration: {
    kinds: toKinds('Champagne Brut', 'Cava Brut', 'Crémant', 'Prosecco'),
    priceRangeUsd: [0, 60],
  },
  gift: {
    kinds: toKinds('Champagne', 'Rioja Reserva', 'Chianti Classico', 'Pinot Noir', 'Sancerre'),
    priceRangeUsd: [26, 50],
  },
  hostGift: {
    kinds: toKinds('Crémant', 'Prosecco', 'Pinot Noir', 'Rioja', 'Sauvignon Blanc'),
    priceRangeUsd: [16, 25],
  },
  party: {
    kinds: toKinds('Pinot Grigio', 'Sauvignon Blanc', 'Pinot Noir', 'Malbec', 'Prosecco'),
    priceRangeUsd: [11, 15],
  },
  date: {
    kinds: [...toKinds('Pinot Noir'), { name: '', traits: ['sparkling', 'rose', 'dry'] }],
    priceRangeUsd: [16, 35],
  },
  hotWeather: {
    kinds: [
      ...toKinds('Vinho Verde', 'Sauvignon Blanc', 'Beaujolais-Villages'),
      { name: '', traits: ['rose', 'dry'] },
    ],
  },
  coldWeather: { kinds: [{ name: '', traits: ['red', 'bold', 'dry'] }] },
  cooking: {
    kinds: toKinds('Pinot Grigio', 'Sauvignon Blanc', 'Merlot', 'Côtes du Rhône', 'Chianti'),
    priceRangeUsd: [0, 12],
  },
};

const ALCOHOL_FILTERS: Record<Plan['alcohol'], WinePredicate> = {
  any: wine => !isAlcoholFree(wine),
  low: wine => hasTrait(wine, 'low alcohol') && !isAlcoholFree(wine),
  free: wine => hasTrait(wine, 'alcohol free'),
};

/** The catalog gives orange wines the type white. */
export function isOrangeWine({ type, tannin }: WineSummary): boolean {
  return type === 'white' && tannin >= TASTE_THRESHOLDS.tannin.low;
}

/** The fit with the dish that `wine` suits least. Null without a dish. */
export function calculateMealFit(dishes: Dish[], wine: PairedWine): number | null {
  return dishes.length > 0
    ? Math.min(...dishes.map(({ foods }) => calculateFoodFit(foods, wine)))
    : null;
}

function createPriceFilter(minUsd: number, maxUsd: number): WinePredicate {
  return wine => getWinePrice(wine).usd >= minUsd && getWinePrice(wine).usd <= maxUsd;
}

function createKindsFilter(kinds: WineKind[], catalog: CatalogIndex): WinePredicate {
  return overSome(kinds.map(kind => createRequestFilter(kind, catalog)));
}

function findKindType({ name, traits }: WineKind): WineType | undefined {
  return WINE_TYPES.findLast(type => traits.includes(type)) ?? resolveStyle({ name })?.type;
}

function createTypesFilter(kinds: WineKind[]): WinePredicate {
  const types = kinds.map(findKindType);
  return ({ type }) => types.includes(type);
}

/** The conditions of `plan`, most essential first. A looser form precedes each strict one. */
export function listCriteria(plan: Plan, dishes: Dish[], catalog: CatalogIndex): Criterion[] {
  const { alcohol, styles, minPriceUsd, maxPriceUsd } = plan;
  const occasionRule = plan.occasion && OCCASION_RULES[plan.occasion];
  const hasPrice = Boolean(minPriceUsd || maxPriceUsd);
  const looseStyles = styles.map(({ name, traits }) => ({
    name,
    traits: name ? intersection(traits, WINE_TYPES) : traits.slice(-1),
  }));
  const restrictsMealWine = dishes.length > 0 && styles.length + plan.exclusions.length > 0;
  const createMealFilter = (minFit: number) => (wine: WineSummary) =>
    (calculateMealFit(dishes, wine) ?? minFit) >= minFit;
  return compact<Criterion>([
    alcohol !== 'any' && { condition: 'alcohol', accepts: ALCOHOL_FILTERS[alcohol] },
    styles.length > 0 && { accepts: createKindsFilter(looseStyles, catalog) },
    styles.length > 0 && { condition: 'styles', accepts: createKindsFilter(styles, catalog) },
    // Failing a Moscato, the nearest wine is another white.
    styles.length === 1 && { accepts: createTypesFilter(styles) },
    alcohol === 'any' && { accepts: ALCOHOL_FILTERS.any },
    hasPrice && {
      condition: 'price',
      accepts: createPriceFilter(minPriceUsd ?? 0, maxPriceUsd || Infinity),
    },
    { condition: 'dishes', accepts: createMealFilter(MIN_PAIRING_FITS.medium) },
    // "A white with pizza" means an ordinary white, even if an orange wine fits better.
    restrictsMealWine && {
      accepts: wine =>
        !isOrangeWine(wine) && (getWineStyle(wine).warning === null || isSweetWine(wine)),
    },
    { accepts: createMealFilter(MIN_PAIRING_FITS.high) },
    occasionRule && { accepts: createTypesFilter(occasionRule.kinds) },
    !hasPrice &&
      !plan.isCheaper &&
      occasionRule?.priceRangeUsd && { accepts: createPriceFilter(...occasionRule.priceRangeUsd) },
    occasionRule && { accepts: createKindsFilter(occasionRule.kinds, catalog) },
  ]);
}

/** Applies each criterion in turn, and skips one that would leave no wine. */
export function narrowWines(allWines: readonly WineSummary[], criteria: Criterion[]) {
  let wines = allWines;
  const unmetConditions: Condition[] = [];
  for (const { condition, accepts } of criteria) {
    const acceptedWines = wines.filter(accepts);
    if (acceptedWines.length > 0) {
      wines = acceptedWines;
    } else if (condition && wines.length > 0) {
      unmetConditions.push(condition);
    }
  }
  return { wines, unmetConditions };
}
