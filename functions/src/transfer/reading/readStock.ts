import { MAX_QUANTITY } from '@corklight/core/cellar/records';
import { formatCount, normalizeText } from '@corklight/core/text';
import { parseDecimal } from '../../../../server_core/tables/parseDecimal';
import type { Field } from './columnNames';
import type { FileFormat } from './detectFormat';
import type { ImportRow } from './importTable';
import { parseDate } from './parseDate';
import { parseBoolean, parseCaseSize, parseCount } from './parseValues';
import { CONSUMED_PATTERN, ORDERED_PATTERN, WISH_LIST_PATTERN } from './stockWords';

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

const SMALLEST_USUAL_CASE_SIZE = 6;
const MAX_STATUS_WORD_COUNT = 2;
/** The values of CellarTracker's BottleState column. */
const BOTTLE_STATES = { pending: -1, consumed: 0, inStock: 1 };
/** For a quantity that includes bottles that are not in stock, the field that counts those. */
const DEDUCTED_FIELDS: Partial<Record<Field, Field>> = {
  totalQuantity: 'pending',
  purchasedQuantity: 'consumed',
};

/** True for a heading such as "Drunk" or "Wish list", which is the status of the rows below it. */
export function isStatusHeading(heading: string): boolean {
  const words = normalizeText(heading);
  return (
    words.split(' ').length <= MAX_STATUS_WORD_COUNT &&
    [CONSUMED_PATTERN, ORDERED_PATTERN, WISH_LIST_PATTERN].some(pattern => pattern.test(words))
  );
}

function readStatus({ getCell, heading }: ImportRow): string {
  return normalizeText(getCell('status') || (heading && isStatusHeading(heading) ? heading : ''));
}

function isOnOrder(row: ImportRow, { quantityField }: FileFormat): boolean {
  const { getCell, getCells } = row;
  return (
    parseDecimal(getCell('bottleState')) === BOTTLE_STATES.pending ||
    [...getCells('location'), ...getCells('bin')].some(cell => /^\(pending\)$/i.test(cell)) ||
    parseBoolean(getCell('delivered')) === false ||
    getCell('delivered') === '0' ||
    ORDERED_PATTERN.test(readStatus(row)) ||
    parseBoolean(getCell('pending')) === true ||
    (quantityField === null && Boolean(parseCount(getCell('pending'))))
  );
}

function isMarkedConsumed(row: ImportRow, format: FileFormat): boolean {
  const { getCell } = row;
  // A count of remaining bottles outranks the date on which an earlier one was opened.
  if (format.quantityField === 'remainingQuantity' || format.source === 'corklight') {
    return false;
  }
  const consumed = getCell('consumed');
  return (
    parseDecimal(getCell('bottleState')) === BOTTLE_STATES.consumed ||
    CONSUMED_PATTERN.test(readStatus(row)) ||
    parseBoolean(consumed) === true ||
    parseBoolean(getCell('isInStock')) === false ||
    getCell('isInStock') === '0' ||
    parseDate(consumed, format.dateOrder) !== null ||
    (format.quantityField === null && Boolean(parseCount(consumed)))
  );
}

export function readCaseSize({ getCell }: ImportRow): number | null {
  return parseCount(getCell('caseSize')) ?? parseCaseSize(getCell('caseSize') || getCell('size'));
}

/** Returns null if the row counts cases of an unknown size. */
function addCases(row: ImportRow, bottleCount: number): number | null {
  const caseCount = parseDecimal(row.getCell('caseCount')) ?? 0;
  const caseSize = readCaseSize(row);
  const includesCases = bottleCount >= caseCount * (caseSize ?? SMALLEST_USUAL_CASE_SIZE);
  if (includesCases) {
    return bottleCount;
  }
  return caseSize === null ? null : Math.round(caseCount * caseSize) + bottleCount;
}

function countStock(row: ImportRow, { quantityField }: FileFormat): Stock {
  const { getCell } = row;
  const hasCases = Boolean(parseDecimal(getCell('caseCount')));
  const statedText = quantityField && getCell(quantityField);
  const text = hasCases ? statedText || '0' : (statedText ?? '1');
  const bottleCount = parseCount(text);
  const count = bottleCount === null ? null : addCases(row, bottleCount);
  if (count === null && bottleCount !== null) {
    return { quantity: 0, skipReason: 'Counted in cases, with no case size' };
  }
  if (count === null || count > MAX_QUANTITY) {
    const invalidReason = `The quantity isn’t a whole number from 0 to ${MAX_QUANTITY}`;
    return { quantity: 0, skipReason: text ? invalidReason : 'No quantity' };
  }
  const pendingCount = parseCount(getCell('pending')) ?? 0;
  const deductedField = quantityField && DEDUCTED_FIELDS[quantityField];
  const deductedCount = deductedField ? (parseCount(getCell(deductedField)) ?? 0) : 0;
  const quantity = Math.max(0, count - deductedCount);
  if (pendingCount > 0) {
    const partialReason = `${formatCount(pendingCount, 'more bottle')} on order`;
    return { quantity, skipReason: quantity > 0 ? partialReason : ON_ORDER };
  }
  return quantity > 0
    ? { quantity, skipReason: null }
    : { quantity, skipReason: ALREADY_DRUNK, depletion: 'counted' };
}

/** Returns a warning if a spreadsheet's quantity has a second plausible meaning. */
export function findQuantityWarning({ getCell }: ImportRow, format: FileFormat): string | null {
  if (format.source !== 'spreadsheet' || format.quantityField !== 'quantity') {
    return null;
  }
  if (parseCount(getCell('consumed')) && !format.hasField('purchasedQuantity')) {
    return 'The quantity is read as the bottles you have now, so drunk ones aren’t subtracted.';
  }
  return parseCaseSize(getCell('size')) && !format.hasField('caseCount')
    ? 'The quantity is read as bottles, not cases.'
    : null;
}

/** Returns how many of the row's bottles the member has now. */
export function readStock(row: ImportRow, format: FileFormat): Stock {
  if (isOnOrder(row, format)) {
    return { quantity: 0, skipReason: ON_ORDER };
  }
  if (isMarkedConsumed(row, format)) {
    return { quantity: 0, skipReason: ALREADY_DRUNK, depletion: 'marked' };
  }
  if (WISH_LIST_PATTERN.test(readStatus(row))) {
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
