import type { TastingFlight } from '@corklight/core/premiumFeatures';
import { compareByRating } from '@corklight/core/ratings';
import { TASTE_AXES, toTenths, type Taste, type TasteAxis } from '@corklight/core/taste';
import type { WineSummary } from '@corklight/core/wine';
import sumBy from 'lodash/sumBy';
import { selectTop } from '../catalog/paging';
import { FLIGHT_GUIDANCE } from './flightGuidance';

const SCALE_MIDPOINT = 3;
const TARGET_STEP_TENTHS = 10;
/** A smaller difference between neighbouring wines is hard to taste. */
const MIN_STEP_TENTHS = 4;
/** The stretched taste counts as much as the other three together. */
const STRETCHED_AXIS_WEIGHT = 3;
/** Wines of one type isolate the stretched taste, and unrated wines are new to the member. */
const TYPE_CHANGE_PENALTY = 8;
const RATED_WINE_PENALTY = 10;

/** Selects three wines that start at `palate` and move along `axis` toward the scale's far end. */
export function buildTastingFlight(
  wines: readonly WineSummary[],
  palate: Taste,
  axis: TasteAxis,
  ratedWineIds: ReadonlySet<string>,
): TastingFlight {
  const direction = palate[axis] <= SCALE_MIDPOINT ? 'higher' : 'lower';
  const sign = direction === 'higher' ? 1 : -1;

  function getStretch(wine: Taste): number {
    return sign * (toTenths(wine[axis]) - toTenths(palate[axis]));
  }

  function calculateCost(wine: WineSummary, stepIndex: number, previousWine?: WineSummary): number {
    const distance = sumBy(TASTE_AXES, otherAxis =>
      otherAxis === axis
        ? STRETCHED_AXIS_WEIGHT * Math.abs(getStretch(wine) - stepIndex * TARGET_STEP_TENTHS)
        : Math.abs(toTenths(wine[otherAxis]) - toTenths(palate[otherAxis])),
    );
    const typePenalty = previousWine && previousWine.type !== wine.type ? TYPE_CHANGE_PENALTY : 0;
    return distance + typePenalty + (ratedWineIds.has(wine.id) ? RATED_WINE_PENALTY : 0);
  }

  const steps: TastingFlight['steps'] = [];
  for (const guidance of FLIGHT_GUIDANCE[axis][direction]) {
    const previousWine = steps.at(-1)?.wine;
    const minStretch = previousWine ? getStretch(previousWine) + MIN_STEP_TENTHS : -Infinity;
    const candidates = wines
      .filter(wine => getStretch(wine) >= minStretch)
      .map(wine => ({ wine, cost: calculateCost(wine, steps.length, previousWine) }));
    const [best] = selectTop(
      candidates,
      1,
      (first, second) => first.cost - second.cost || compareByRating(first.wine, second.wine),
    );
    if (!best) {
      return { direction, steps: [] };
    }
    steps.push({ wine: best.wine, guidance });
  }
  return { direction, steps };
}
