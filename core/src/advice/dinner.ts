import orderBy from 'lodash/orderBy';
import { calculateFoodFit, type Food } from '../knowledge/foods';
import type { WineSummary } from '../wine';
import { listAffordableWines } from './candidates';
import type { MemberModel } from './memberModel';
import { MIN_PAIRING_FITS, scoreWine } from './rankWines';
import { selectVariedWines } from './selectVariedWines';

const BOTTLE_LIMITS = { count: 5, maxPerStyle: 1, maxPerGrape: 2 };

/** Bottles within the member's budget that suit `foods`, best first. */
export function selectDinnerWines(
  model: MemberModel,
  foods: Food[],
  buyableWines: readonly WineSummary[],
): WineSummary[] {
  const options = listAffordableWines(model, buyableWines)
    .map(wine => ({ wine, pairingFit: calculateFoodFit(foods, wine) }))
    .filter(({ pairingFit }) => pairingFit >= MIN_PAIRING_FITS.medium);
  const rankedWines = orderBy(
    options,
    [({ wine, pairingFit }) => scoreWine(model, wine, pairingFit), ({ wine }) => wine.id],
    ['desc', 'asc'],
  ).map(({ wine }) => wine);
  return selectVariedWines(model, rankedWines, BOTTLE_LIMITS);
}
