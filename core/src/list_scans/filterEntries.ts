import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { z } from 'zod';
import type { WineType } from '../wine';
import { getEntryWine } from './entryWine';
import {
  calculateUnitPrice,
  calculateVolumeDeviation,
  isPoured,
  type ListPrice,
  type ServingKind,
} from './listPrice';
import type { ListEntry } from './listScan';

export interface ListFilters {
  /** In the list's currency: for a glass if `isByTheGlass`, and otherwise for a bottle. */
  budget: number | null;
  type: WineType | null;
  isByTheGlass: boolean;
}

export const NO_LIST_FILTERS: ListFilters = { budget: null, type: null, isByTheGlass: false };

const SERVING_PRIORITY: ServingKind[] = ['bottle', 'half', 'glass', 'carafe', 'magnum'];
const BUDGET_BAND_QUANTILES = [0.25, 0.5, 0.75];

/** Parses a typed amount with a decimal point or comma. An empty text is no budget. */
export const budgetTextSchema = z
  .string()
  .trim()
  .regex(/^(\d{1,7}([.,]\d{1,2})?)?$/, 'Enter an amount such as 40 or 12.50.')
  .transform(text => (text === '' ? null : Number(text.replace(',', '.'))));

/** Pours stand in for a bottle only if the entry has no standard bottle. */
function listEligiblePrices({ prices }: ListEntry, isByTheGlass: boolean): ListPrice[] {
  if (isByTheGlass) {
    return prices.filter(({ serving }) => serving === 'glass');
  }
  const hasBottle = prices.some(({ serving }) => serving === 'bottle');
  return hasBottle ? prices.filter(price => !isPoured(price)) : prices;
}

/** Against a bottle budget, a pour counts as a bottle's worth of pours. */
function calculateBudgetCost(price: ListPrice, isByTheGlass: boolean): number {
  return isPoured(price) && !isByTheGlass
    ? Math.max(price.amount, calculateUnitPrice(price))
    : price.amount;
}

/** The serving to order under `filters`. Null if the entry has none that passes them. */
export function selectPrice(
  entry: ListEntry,
  { budget, isByTheGlass }: ListFilters,
): ListPrice | null {
  const affordablePrices = listEligiblePrices(entry, isByTheGlass).filter(
    price => budget === null || calculateBudgetCost(price, isByTheGlass) <= budget,
  );
  const getPriority = ({ serving }: ListPrice) => SERVING_PRIORITY.indexOf(serving);
  return sortBy(affordablePrices, getPriority, calculateVolumeDeviation).at(0) ?? null;
}

/** An entry with no price passes a bottle budget. */
export function passesListFilters(entry: ListEntry, filters: ListFilters): boolean {
  if (filters.type !== null && getEntryWine(entry)?.type !== filters.type) {
    return false;
  }
  return entry.prices.length === 0 ? !filters.isByTheGlass : selectPrice(entry, filters) !== null;
}

/** The budget that buys the cheapest `quantile` of the priced entries. Null if none is priced. */
export function calculatePriceQuantile(
  entries: readonly ListEntry[],
  quantile: number,
  isByTheGlass = false,
): number | null {
  const costs = entries.flatMap(entry => {
    const prices = listEligiblePrices(entry, isByTheGlass);
    return min(prices.map(price => calculateBudgetCost(price, isByTheGlass))) ?? [];
  });
  return sortBy(costs).at(Math.floor(quantile * (costs.length - 1))) ?? null;
}

/** 8.5 becomes 9, 42 becomes 45 and 212 becomes 250. */
function roundBudgetUp(amount: number): number {
  const step = amount <= 20 ? 1 : 5 * 10 ** Math.floor(Math.log10(amount / 20));
  return Math.ceil(amount / step) * step;
}

/** Up to three ascending budgets. They come from the list's own prices, so they suit any currency. */
export function listBudgetBands(entries: readonly ListEntry[], isByTheGlass: boolean): number[] {
  const limits = BUDGET_BAND_QUANTILES.flatMap(
    quantile => calculatePriceQuantile(entries, quantile, isByTheGlass) ?? [],
  );
  return uniq(limits.map(roundBudgetUp));
}
