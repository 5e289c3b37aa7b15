import { estimateKeepingYears, type KeptWine } from '../knowledge/estimateKeepingYears';
import type { CellarBottle } from './records';

/** Most urgent first. */
export const DRINK_STATUSES = ['pastBest', 'thisYear', 'ready', 'hold', 'unknown'] as const;
export type DrinkStatus = (typeof DRINK_STATUSES)[number];

export const DRINK_STATUS_LABELS: Record<DrinkStatus, string> = {
  pastBest: 'Past its best',
  thisYear: 'Drink this year',
  ready: 'Ready',
  hold: 'Hold',
  unknown: 'Unknown',
};

export interface DrinkWindow {
  /** Both years are inclusive. A year that is neither stated nor estimated is infinite. */
  fromYear: number;
  byYear: number;
  status: DrinkStatus;
  /** Whether the year that decides `status` comes from the style instead of the member. */
  isEstimated: boolean;
}

export type DatedBottle = Pick<
  CellarBottle,
  'vintage' | 'drinkFrom' | 'drinkBy' | 'purchaseDate' | 'createdAt'
>;
type WindowYears = Pick<DrinkWindow, 'fromYear' | 'byYear'>;

function estimateYears(bottle: DatedBottle, wine: KeptWine | undefined): WindowYears {
  if (!wine) {
    return { fromYear: -Infinity, byYear: Infinity };
  }
  const [readyFrom, bestBy] = estimateKeepingYears(wine, bottle.vintage !== null);
  if (bottle.vintage !== null) {
    return { fromYear: bottle.vintage + readyFrom, byYear: bottle.vintage + bestBy };
  }
  // A bottle of unknown age is taken to be ready when it is bought.
  const purchaseYear = bottle.purchaseDate
    ? Number(bottle.purchaseDate.slice(0, 4))
    : new Date(bottle.createdAt).getFullYear();
  return { fromYear: purchaseYear, byYear: purchaseYear + Math.max(1, bestBy - readyFrom) };
}

/** Estimates each year that the member left out, without contradicting the other. */
function completeYears(bottle: DatedBottle, wine: KeptWine | undefined): WindowYears {
  const { drinkFrom, drinkBy } = bottle;
  if (drinkFrom !== null && drinkBy !== null) {
    return { fromYear: drinkFrom, byYear: drinkBy };
  }
  const estimate = estimateYears(bottle, wine);
  const fromYear = drinkFrom ?? Math.min(estimate.fromYear, drinkBy ?? Infinity);
  const delayYears = fromYear > estimate.fromYear ? fromYear - estimate.fromYear : 0;
  return { fromYear, byYear: drinkBy ?? estimate.byYear + delayYears };
}

function getDrinkStatus({ fromYear, byYear }: WindowYears, currentYear: number): DrinkStatus {
  if (currentYear >= byYear) {
    return currentYear > byYear ? 'pastBest' : 'thisYear';
  }
  if (currentYear < fromYear) {
    return 'hold';
  }
  return Number.isFinite(fromYear) && Number.isFinite(byYear) ? 'ready' : 'unknown';
}

/** `wine` is undefined while its details are unavailable. */
export function calculateDrinkWindow(
  bottle: DatedBottle,
  wine: KeptWine | undefined,
  currentYear: number,
): DrinkWindow {
  const years = completeYears(bottle, wine);
  const status = getDrinkStatus(years, currentYear);
  const statedYear = status === 'hold' ? bottle.drinkFrom : bottle.drinkBy;
  return {
    fromYear: years.fromYear,
    byYear: years.byYear,
    status,
    isEstimated: statedYear === null,
  };
}

export function isDue(status: DrinkStatus): boolean {
  return status === 'pastBest' || status === 'thisYear';
}

/** The next step in a few words, such as "Hold until 2030" or "Drink by 2028 (estimate)". */
export function describeDrinkWindow(window: DrinkWindow): string {
  const { fromYear, byYear, status, isEstimated } = window;
  if (status === 'unknown' && byYear === Infinity) {
    return 'Drink date unknown';
  }
  const text = {
    pastBest: `Best by ${byYear}`,
    thisYear: `Drink in ${byYear}`,
    ready: `Drink by ${byYear}`,
    hold: `Hold until ${fromYear}`,
    unknown: `Drink by ${byYear}`,
  }[status];
  return isEstimated ? `${text} (estimate)` : text;
}
