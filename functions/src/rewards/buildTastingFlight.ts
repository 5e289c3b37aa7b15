import { isRecommendable, listAffordableWines } from '@corklight/core/advice/candidates';
import type { MemberModel } from '@corklight/core/advice/memberModel';
import { calculateLimitExcess } from '@corklight/core/advice/tasteLimits';
import type { TastingFlight } from '@corklight/core/premiumFeatures';
import { compareByRating } from '@corklight/core/ratings';
import { TASTE_AXES, toTenths, type Taste, type TasteAxis } from '@corklight/core/taste';
import type { WineSummary } from '@corklight/core/wine';
import sumBy from 'lodash/sumBy';
import { selectTop } from '../catalog/paging';

type Direction = TastingFlight['direction'];

const FLIGHT_SIZE = 3;
const SCALE_MIDPOINT = 3;
const TARGET_STEP_TENTHS = 10;
/** A smaller difference between neighbouring wines is hard to taste. */
const MIN_STEP_TENTHS = 4;
/** The stretched taste counts as much as the other three together. */
const STRETCHED_AXIS_WEIGHT = 3;
/** Wines of one type isolate the stretched taste. */
const TYPE_CHANGE_PENALTY = 8;

/** Returns three wines that start near `palate` and move along `axis`, or none. */
function selectSeries(wines: WineSummary[], palate: Taste, axis: TasteAxis, direction: Direction) {
  const sign = direction === 'higher' ? 1 : -1;
  const series: WineSummary[] = [];

  function getStretch(wine: Taste): number {
    return sign * (toTenths(wine[axis]) - toTenths(palate[axis]));
  }

  function calculateCost(wine: WineSummary, previousWine?: WineSummary): number {
    const distance = sumBy(TASTE_AXES, otherAxis =>
      otherAxis === axis
        ? STRETCHED_AXIS_WEIGHT * Math.abs(getStretch(wine) - series.length * TARGET_STEP_TENTHS)
        : Math.abs(toTenths(wine[otherAxis]) - toTenths(palate[otherAxis])),
    );
    return distance + (previousWine && previousWine.type !== wine.type ? TYPE_CHANGE_PENALTY : 0);
  }

  const largestStretch = wines.reduce((max, wine) => Math.max(max, getStretch(wine)), -Infinity);
  // A series that ends this close to the palate would stretch nothing.
  if (largestStretch < MIN_STEP_TENTHS) {
    return [];
  }
  while (series.length < FLIGHT_SIZE) {
    const previousWine = series.at(-1);
    const minStretch = previousWine ? getStretch(previousWine) + MIN_STEP_TENTHS : -Infinity;
    const maxStretch = largestStretch - (FLIGHT_SIZE - 1 - series.length) * MIN_STEP_TENTHS;
    const candidates = wines
      .filter(wine => getStretch(wine) >= minStretch && getStretch(wine) <= maxStretch)
      .map(wine => ({ wine, cost: calculateCost(wine, previousWine) }));
    const [best] = selectTop(
      candidates,
      1,
      (first, second) => first.cost - second.cost || compareByRating(first.wine, second.wine),
    );
    if (!best) {
      return [];
    }
    series.push(best.wine);
  }
  return series;
}

/**
 * Selects a flight within the member's budget, without the styles and taste levels that they
 * dislike. It moves toward the far end of `axis`, or toward the near end if that gives no series.
 */
export function buildTastingFlight(
  candidates: readonly WineSummary[],
  model: MemberModel,
  palate: Taste,
  axis: TasteAxis,
): { direction: Direction; wines: WineSummary[] } {
  const eligibleWines = listAffordableWines(model, candidates).filter(
    wine =>
      // Its alcohol would mask the stretched taste.
      wine.type !== 'fortified' &&
      isRecommendable(model, wine) &&
      model.tasteLimits.every(limit => calculateLimitExcess(limit, wine) < 1),
  );
  const directions: Direction[] =
    palate[axis] <= SCALE_MIDPOINT ? ['higher', 'lower'] : ['lower', 'higher'];
  for (const direction of directions) {
    const wines = selectSeries(eligibleWines, palate, axis, direction);
    if (wines.length > 0) {
      return { direction, wines };
    }
  }
  return { direction: directions[0], wines: [] };
}
