import { MAX_QUANTITY } from '@corklight/core/cellar/records';
import { formatCount, normalizeText } from '@corklight/core/text';
import { parseDecimal } from '../../../../../server_core/tables/parseDecimal';
import { isCount } from '../columns/cellShapes';
import type { FileFormat } from './detectFormat';
import type { ImportRow } from './importTable';
import { parseDate } from '../values/parseDate';
import { parseBoolean, parseCaseSize, parseCount, parseQuantity } from '../values/parseValues';
import { isStatusHeading } from './sectionHeadings';
import { splitNameCell } from './splitNameCell';
import {
  CONSUMED_PATTERN,
  ORDERED_PATTERN,
  PURCHASED_PATTERN,
  WISH_LIST_PATTERN,
} from '../values/stockWords';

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
/** The values of CellarTracker's BottleState column. */
const BOTTLE_STATES = { pending: -1, consumed: 0, inStock: 1 };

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

function hasDrunkDate(row: ImportRow, format: FileFormat): boolean {
  return parseDate(row.getCell('consumed'), format.dateOrder) !== null;
}

function hasDrunkFlag(row: ImportRow): boolean {
  return row.getCells('consumed').some(parseBoolean);
}

function hasDrunkMark(row: ImportRow, format: FileFormat): boolean {
  return hasDrunkFlag(row) || hasDrunkDate(row, format);
}

/** True if the row's drunk mark is about one bottle, and others can remain. */
function isPartlyDrunk(row: ImportRow, format: FileFormat): boolean {
  const { source, quantityField, isConsumptionLog, hasZeroQuantity, hasOpenedColumn } = format;
  const isAboutOneBottle = hasDrunkFlag(row) ? hasOpenedColumn : hasDrunkDate(row, format);
  if (source !== 'spreadsheet' || !quantityField || !isAboutOneBottle) {
    return false;
  }
  const quantity = parseQuantity(row.getCell(quantityField)) ?? 0;
  return hasZeroQuantity ? quantity > 0 : quantity > 1 && !isConsumptionLog;
}

function isMarkedConsumed(row: ImportRow, format: FileFormat): boolean {
  const { getCell } = row;
  // A count of remaining bottles outranks the date on which an earlier one was opened.
  if (format.quantityField === 'remainingQuantity' || format.source === 'corklight') {
    return false;
  }
  return (
    parseDecimal(getCell('bottleState')) === BOTTLE_STATES.consumed ||
    CONSUMED_PATTERN.test(readStatus(row)) ||
    parseBoolean(getCell('isInStock')) === false ||
    getCell('isInStock') === '0' ||
    (hasDrunkMark(row, format) && !isPartlyDrunk(row, format)) ||
    (format.quantityField === null && Boolean(parseCount(getCell('consumed'))))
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

/** Counts the bottles that the row's quantity includes although they are not in stock. */
function countDeductedBottles(row: ImportRow, format: FileFormat): number {
  if (format.quantityField === 'purchasedQuantity') {
    const countCell = row.getCells('consumed').find(isCount) ?? '';
    return parseCount(countCell) ?? (hasDrunkMark(row, format) ? 1 : 0);
  }
  return format.quantityField === 'totalQuantity' ? (parseCount(row.getCell('pending')) ?? 0) : 0;
}

function countStock(row: ImportRow, format: FileFormat): Stock {
  const { getCell } = row;
  const { quantityField } = format;
  const hasCases = Boolean(parseDecimal(getCell('caseCount')));
  const statedText = quantityField && getCell(quantityField);
  const text = hasCases
    ? statedText || '0'
    : (statedText ?? String(splitNameCell({ row, format }).quantity ?? 1));
  const bottleCount = parseQuantity(text);
  const count = bottleCount === null ? null : addCases(row, bottleCount);
  if (count === null && bottleCount !== null) {
    return { quantity: 0, skipReason: 'Counted in cases, with no case size' };
  }
  if (count === null || count > MAX_QUANTITY) {
    const invalidReason = `The quantity isn’t a whole number from 0 to ${MAX_QUANTITY}`;
    return { quantity: 0, skipReason: text ? invalidReason : 'No quantity' };
  }
  const pendingCount = parseCount(getCell('pending')) ?? 0;
  const quantity = Math.max(0, count - countDeductedBottles(row, format));
  if (pendingCount > 0) {
    const partialReason = `${formatCount(pendingCount, 'more bottle')} on order`;
    return { quantity, skipReason: quantity > 0 ? partialReason : ON_ORDER };
  }
  return quantity > 0
    ? { quantity, skipReason: null }
    : { quantity, skipReason: ALREADY_DRUNK, depletion: 'counted' };
}

/** Returns a warning if a spreadsheet's quantity has a second plausible meaning. */
export function findQuantityWarning(row: ImportRow, format: FileFormat): string | null {
  const { getCell } = row;
  if (format.source !== 'spreadsheet' || format.quantityField !== 'quantity') {
    return null;
  }
  const canIncludeDrunkBottles =
    parseCount(getCell('consumed')) ||
    isPartlyDrunk(row, format) ||
    PURCHASED_PATTERN.test(readStatus(row));
  if (canIncludeDrunkBottles && !format.hasField('purchasedQuantity')) {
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
  if (WISH_LIST_PATTERN.test(readStatus(row)) || parseBoolean(row.getCell('isOnWishList'))) {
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
