import { STANDARD_SIZE_ML } from '@corklight/core/cellar/forms';
import { normalizeText } from '@corklight/core/text';
import { formatWineTitle } from '@corklight/core/wine';
import { appendToGroup } from '../../../../../server_core/appendToGroup';
import { readBottleIdentity } from './readBottle';
import { readStock } from './readStock';
import { readWine } from './readWine';
import type { RowReader } from './rowReader';

interface Movement {
  reader: RowReader;
  /** Positive for the bottles that a purchase has left, and negative for a withdrawal. */
  count: number;
  /** The wine's name, with and without its producer. */
  nameKeys: string[];
  /** Rows of one wine agree in each fact that both state. */
  facts: string[];
  /** Where a wine has several purchases, a withdrawal prefers one with the same key. */
  placeKey: string;
}

/** Keeps the search linear when thousands of purchases share a name. */
const MAX_COMPARED_PURCHASES = 500;

function readMovement(reader: RowReader): Movement {
  const { quantity, withdrawalCount = 0 } = readStock(reader);
  const wine = readWine(reader);
  const { vintage, sizeMl, location } = readBottleIdentity(reader);
  const facts = [wine.wineryName, wine.type, wine.region, wine.grapes, vintage, sizeMl];
  return {
    reader,
    count: quantity - withdrawalCount,
    nameKeys: [...new Set([formatWineTitle(wine), wine.name, wine.shortName].map(normalizeText))],
    facts: facts.map(fact => normalizeText(String(fact ?? ''))),
    placeKey: `${sizeMl ?? STANDARD_SIZE_ML} ${location}`,
  };
}

function isSameWine(first: Movement, second: Movement): boolean {
  return first.facts.every((fact, index) => !fact || [fact, ''].includes(second.facts[index]));
}

/** Sets the `withdrawnCount` of a ledger's purchases. Bottles leave the first purchase first. */
export function allocateWithdrawals(readers: RowReader[]): void {
  const movements = readers.filter(reader => !reader.row.skipReason).map(readMovement);
  const purchasesByName = new Map<string, Movement[]>();
  for (const purchase of movements.filter(({ count }) => count > 0).reverse()) {
    purchase.nameKeys.forEach(key => appendToGroup(purchasesByName, key, purchase));
  }

  function listOpenPurchases(nameKey: string): Movement[] {
    const purchases = purchasesByName.get(nameKey) ?? [];
    while (purchases.at(-1)?.count === 0) {
      purchases.pop();
    }
    return purchases.slice(-MAX_COMPARED_PURCHASES).reverse();
  }

  for (const withdrawal of movements.filter(({ count }) => count < 0)) {
    const purchases = withdrawal.nameKeys
      .flatMap(listOpenPurchases)
      .filter(purchase => isSameWine(withdrawal, purchase));
    const samePlacePurchases = purchases.filter(({ placeKey }) => placeKey === withdrawal.placeKey);
    for (const purchase of [...samePlacePurchases, ...purchases]) {
      const count = Math.min(purchase.count, -withdrawal.count);
      purchase.count -= count;
      purchase.reader.withdrawnCount += count;
      withdrawal.count += count;
    }
    withdrawal.reader.hasUnmatchedWithdrawal = withdrawal.count < 0;
  }
}
