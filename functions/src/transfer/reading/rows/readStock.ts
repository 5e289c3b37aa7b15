import { formatCount } from '@corklight/core/text';
import { parseDecimal } from '../../../../../server_core/tables/parseDecimal';
import { parseBoolean, parseCount, parseFlag } from '../values/parseValues';
import { isOutflow, type StockStatus } from '../values/stockWords';
import { countBottles, findQuantityField, isAssumedSingleBottle } from './countBottles';
import type { RowReader } from './rowReader';
import {
  hasDrunkDate,
  hasDrunkFlag,
  hasDrunkNote,
  readBottleCount,
  readDrunkCount,
  readStatus,
} from './stockCells';

export interface Stock {
  quantity: number;
  /** Why some or all of the row's bottles are not in stock. */
  skipReason: string | null;
  /** `marked`: the row describes a consumed bottle. `counted`: it states that none remain. */
  depletion?: 'marked' | 'counted';
  /** The bottles that a ledger's row takes from the purchases in other rows. */
  withdrawalCount?: number;
}

const ON_ORDER = 'On order';
const ALREADY_DRUNK = 'Already drunk';
export const ON_WISH_LIST = 'On your wish list';

/** The values of CellarTracker's BottleState column. */
const BOTTLE_STATES = { pending: -1, consumed: 0, inStock: 1 };

function readBottleState({ row, format }: RowReader): number | null {
  return format.hasField('bottleState')
    ? parseDecimal(row.getCell('bottleState'))
    : BOTTLE_STATES.inStock;
}

function isOnOrder(reader: RowReader): boolean {
  const { getCell, getCells } = reader.row;
  return (
    readBottleState(reader) === BOTTLE_STATES.pending ||
    [...getCells('location'), ...getCells('bin')].some(cell => /^\(pending\)$/i.test(cell)) ||
    parseFlag(getCell('delivered')) === false ||
    parseBoolean(getCell('pending')) === true ||
    (reader.format.quantityField === null && Boolean(parseCount(getCell('pending'))))
  );
}

/** True if the row's drunk mark is about one bottle, and others can remain. */
function isPartlyDrunk({ row, format }: RowReader): boolean {
  const { source, quantityField, isConsumptionLog, hasZeroQuantity, hasOpenedColumn } = format;
  const isAboutOneBottle = hasDrunkFlag(row)
    ? hasOpenedColumn ||
      Boolean(format.stockChoices.quantityMeaning && /^x$/i.test(row.getCell('consumed')))
    : hasDrunkDate(row);
  if (source !== 'spreadsheet' || !isAboutOneBottle) {
    return false;
  }
  const quantity = readBottleCount(row, quantityField);
  const isLog = isConsumptionLog && quantityField !== 'purchasedQuantity';
  return hasZeroQuantity ? quantity > 0 : quantity > 1 && !isLog;
}

function isMarkedConsumed(reader: RowReader, status: StockStatus | null): boolean {
  const { row, format } = reader;
  if (parseFlag(row.getCell('isRemoved')) ?? row.getCell('isRemoved') !== '') {
    return true;
  }
  // A count of remaining bottles outranks the date on which an earlier one was opened.
  if (findQuantityField(reader) === 'remainingQuantity' || format.source === 'corklight') {
    return false;
  }
  const isOpened = status === 'opened' || (format.source === 'spreadsheet' && hasDrunkNote(row));
  return (
    readBottleState(reader) === BOTTLE_STATES.consumed ||
    status === 'consumed' ||
    (isOpened && !format.hasZeroQuantity && readBottleCount(row, format.quantityField) <= 1) ||
    !(parseFlag(row.getCell('isInStock')) ?? !format.hasStockCheckmarks) ||
    ((hasDrunkFlag(row) || hasDrunkDate(row)) && !isPartlyDrunk(reader)) ||
    (format.quantityField === null && readDrunkCount(row) > 0)
  );
}

/** Counts the bottles that the row's quantity includes although they are not in stock. */
function countDeductedBottles(reader: RowReader): number {
  const { row, format } = reader;
  const field = findQuantityField(reader);
  const isPurchased =
    field === 'purchasedQuantity' ||
    field !== format.quantityField ||
    format.stockChoices.quantityMeaning === 'purchased';
  if (isPurchased) {
    return readDrunkCount(row) || Number(isPartlyDrunk(reader));
  }
  if (field === 'quantity' && isPartlyDrunk(reader)) {
    reader.warnings.add(
      'The quantity is read as the bottles you have now, so drunk ones aren’t subtracted.',
    );
  }
  return field === 'totalQuantity' ? (parseCount(row.getCell('pending')) ?? 0) : 0;
}

function createWithdrawal(withdrawalCount: number): Stock {
  const skipReason = `${formatCount(withdrawalCount, 'bottle')} out, subtracted from what you bought`;
  return { quantity: 0, skipReason, depletion: 'marked', withdrawalCount };
}

function countStock(reader: RowReader, isWithdrawal: boolean): Stock {
  const bottles = countBottles(reader);
  if ('skipReason' in bottles) {
    // A log of opened bottles often has no quantity.
    const isOneBottle =
      isWithdrawal && !reader.row.getCell(findQuantityField(reader) ?? 'quantity');
    return isOneBottle ? createWithdrawal(1) : { quantity: 0, skipReason: bottles.skipReason };
  }
  const balance = isWithdrawal
    ? -Math.abs(bottles.count) || -readDrunkCount(reader.row)
    : bottles.count - countDeductedBottles(reader) - reader.withdrawnCount;
  if (balance < 0 && reader.format.isLedger) {
    return createWithdrawal(-balance);
  }
  const quantity = Math.max(0, balance);
  if (quantity > 0 && isAssumedSingleBottle(reader)) {
    reader.warnings.add('An empty count is read as one bottle.');
  }
  const pendingCount = parseCount(reader.row.getCell('pending')) ?? 0;
  if (pendingCount > 0) {
    const partialReason = `${formatCount(pendingCount, 'more bottle')} on order`;
    return { quantity, skipReason: quantity > 0 ? partialReason : ON_ORDER };
  }
  return quantity > 0
    ? { quantity, skipReason: null }
    : { quantity, skipReason: ALREADY_DRUNK, depletion: 'counted' };
}

/** Returns why the row's bottles were never the member's, or cannot be counted. */
function findExclusion(reader: RowReader, status: StockStatus | null): string | null {
  const { row, format } = reader;
  if (status === 'ordered' || isOnOrder(reader)) {
    return ON_ORDER;
  }
  if (status === 'cancelled') {
    return 'Cancelled or returned';
  }
  if (status === 'wishList' || parseFlag(row.getCell('isOnWishList'))) {
    return ON_WISH_LIST;
  }
  if (format.hasMovementWords && !format.hasSignedQuantity && !status && row.getCell('status')) {
    return `We can’t tell if “${row.getCell('status').slice(0, 40)}” adds or removes bottles`;
  }
  return Object.values(BOTTLE_STATES).includes(readBottleState(reader) ?? NaN)
    ? null
    : 'Its BottleState isn’t 1, which means in stock';
}

/** Returns how many of the row's bottles the member has now. */
export function readStock(reader: RowReader): Stock {
  const { row, format } = reader;
  const status = format.source === 'spreadsheet' || row.getCell('status') ? readStatus(row) : null;
  const skipReason = findExclusion(reader, status);
  if (skipReason) {
    return { quantity: 0, skipReason };
  }
  if (row.source.struckCells?.includes(row.getTitleCells()[0])) {
    return { quantity: 0, skipReason: 'Crossed out', depletion: 'marked' };
  }
  if (!status && row.getCell('status') && !format.isLedger) {
    reader.warnings.add('A wine whose status we don’t know is counted as in your cellar.');
  }
  const isWithdrawal = format.hasMovementWords && isOutflow(status);
  return !isWithdrawal && isMarkedConsumed(reader, status) && !format.hasSignedQuantity
    ? { quantity: 0, skipReason: ALREADY_DRUNK, depletion: 'marked' }
    : countStock(reader, isWithdrawal);
}
