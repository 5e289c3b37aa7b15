import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { countBottles, type CellarItem } from './cellarItems';
import { DRINK_STATUSES } from './drinkWindow';
import type { Tables } from './tables';
import { getKnownWineType } from './wineLookup';

/** The catalog's prices are in this currency too. */
const DEFAULT_CURRENCY = 'USD';

export interface MoneyTotal {
  currency: string | null;
  amount: number;
  bottleCount: number;
}

/** Largest group first. */
function countBy<Key extends string | null>(
  items: CellarItem[],
  getKey: (item: CellarItem) => Key,
) {
  const groups = Object.values(groupBy(items, getKey)).map(group => ({
    key: getKey(group[0]),
    bottleCount: countBottles(group),
  }));
  return orderBy(groups, ['bottleCount', 'key'], ['desc', 'asc']);
}

/** Amounts in different currencies are never added. */
function sumByCurrency(items: CellarItem[], field: 'price' | 'valuation'): MoneyTotal[] {
  const pricedItems = items.filter(({ bottle }) => bottle[field] !== null);
  const totals = Object.values(groupBy(pricedItems, ({ bottle }) => bottle.currency)).map(
    group => ({
      currency: group[0].bottle.currency,
      amount: sumBy(group, ({ bottle }) => bottle.quantity * (bottle[field] ?? 0)),
      bottleCount: countBottles(group),
    }),
  );
  return orderBy(totals, 'bottleCount', 'desc');
}

export function summarizeCellar(items: CellarItem[]) {
  return {
    bottleCount: countBottles(items),
    wineCount: new Set(items.map(({ bottle }) => bottle.wineId)).size,
    paidTotals: sumByCurrency(items, 'price'),
    valueTotals: sumByCurrency(items, 'valuation'),
    statusCounts: DRINK_STATUSES.map(key => ({
      key,
      bottleCount: countBottles(items.filter(({ window }) => window.status === key)),
    })).filter(({ key, bottleCount }) => key !== 'unknown' || bottleCount > 0),
    /** The key is null for an unknown type. */
    typeCounts: countBy(items, ({ wine }) => getKnownWineType(wine)),
    /** The key is empty for an unknown country. */
    countryCounts: countBy(items, ({ wine }) => wine.country),
  };
}

/** The currency of the member's latest entry that has one. */
export function findUsualCurrency(bottles: Tables['cellarBottles']): string {
  const pricedBottles = [...bottles.values()].filter(({ currency }) => currency !== null);
  return maxBy(pricedBottles, 'createdAt')?.currency ?? DEFAULT_CURRENCY;
}
