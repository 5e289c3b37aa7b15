import { MAX_QUANTITY } from '@corklight/core/cellar/records';
import { formatCount } from '@corklight/core/text';
import { parseDecimal } from '../../tables/parseDecimal';
import type { FileFormat } from './detectFormat';
import type { ImportRow } from './importTable';
import { parseDate } from './parseDate';
import { parseCount } from './parseValues';

export interface Stock {
  quantity: number;
  /** Why some or all of the row's bottles are not in stock. */
  skipReason: string | null;
  /** `marked`: the row describes a consumed bottle. `counted`: it states that none remain. */
  depletion?: 'marked' | 'counted';
}

const ON_ORDER = 'On order';
const ALREADY_DRUNK = 'Already drunk';
export const ON_WISH_LIST = 'On your wish list';

const TRUE_PATTERN = /^(true|yes|y|x|✓|✔|oui|ja|s[ií]|wahr|vrai)$/i;
const FALSE_PATTERN = /^(false|no|n|0|non|nein|falsch|faux)$/i;
const ORDERED_STATUS_PATTERN = /^(pending|on order|ordered|pre-?order|in transit|en primeur)/i;
const CONSUMED_STATUS_PATTERN = /^(consumed|dr[au]nk|finished|empty|gone|sold|gifted|given)/i;
/** The values of CellarTracker's BottleState column. */
const BOTTLE_STATES = { pending: -1, consumed: 0, inStock: 1 };

function isOnOrder({ getCell, getCells }: ImportRow, { quantityField }: FileFormat): boolean {
  return (
    parseDecimal(getCell('bottleState')) === BOTTLE_STATES.pending ||
    [...getCells('location'), ...getCells('bin')].some(cell => /^\(pending\)$/i.test(cell)) ||
    FALSE_PATTERN.test(getCell('delivered')) ||
    ORDERED_STATUS_PATTERN.test(getCell('status')) ||
    TRUE_PATTERN.test(getCell('pending')) ||
    (quantityField === null && Boolean(parseCount(getCell('pending'))))
  );
}

function isMarkedConsumed({ getCell }: ImportRow, format: FileFormat): boolean {
  // A count of remaining bottles outranks the date on which an earlier one was opened.
  if (format.quantityField === 'remainingQuantity') {
    return false;
  }
  const consumed = getCell('consumed');
  return (
    parseDecimal(getCell('bottleState')) === BOTTLE_STATES.consumed ||
    CONSUMED_STATUS_PATTERN.test(getCell('status')) ||
    TRUE_PATTERN.test(consumed) ||
    parseDate(consumed, format.dateOrder) !== null ||
    (format.quantityField === null && Boolean(parseCount(consumed)))
  );
}

function countStock({ getCell }: ImportRow, { quantityField }: FileFormat): Stock {
  const text = quantityField ? getCell(quantityField) : '1';
  const count = parseCount(text);
  if (count === null || count > MAX_QUANTITY) {
    const invalidReason = `The quantity isn’t a whole number from 0 to ${MAX_QUANTITY}`;
    return { quantity: 0, skipReason: text ? invalidReason : 'No quantity' };
  }
  const pendingCount = parseCount(getCell('pending')) ?? 0;
  const quantity = quantityField === 'totalQuantity' ? Math.max(0, count - pendingCount) : count;
  if (pendingCount > 0) {
    const partialReason = `${formatCount(pendingCount, 'more bottle')} on order`;
    return { quantity, skipReason: quantity > 0 ? partialReason : ON_ORDER };
  }
  return quantity > 0
    ? { quantity, skipReason: null }
    : { quantity, skipReason: ALREADY_DRUNK, depletion: 'counted' };
}

/** Returns how many of the row's bottles the member has now. */
export function readStock(row: ImportRow, format: FileFormat): Stock {
  if (isOnOrder(row, format)) {
    return { quantity: 0, skipReason: ON_ORDER };
  }
  if (isMarkedConsumed(row, format)) {
    return { quantity: 0, skipReason: ALREADY_DRUNK, depletion: 'marked' };
  }
  if (/^wish/i.test(row.getCell('status'))) {
    return { quantity: 0, skipReason: ON_WISH_LIST };
  }
  if (
    format.hasField('bottleState') &&
    parseDecimal(row.getCell('bottleState')) !== BOTTLE_STATES.inStock
  ) {
    return { quantity: 0, skipReason: 'Its BottleState isn’t 1, which means in stock' };
  }
  return countStock(row, format);
}
