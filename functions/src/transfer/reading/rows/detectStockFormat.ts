import { normalizeText } from '@corklight/core/text';
import type { ImportChoices } from '@corklight/core/transfer/imports';
import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';
import { isBottleHeader } from '../columns/columnKeys';
import { QUANTITY_FIELDS, type Field } from '../columns/columnNames';
import { parseCaseSize } from '../values/parseQuantity';
import { parseBoolean, parseFlag } from '../values/parseValues';
import { isOutflow } from '../values/stockWords';
import { detectEmptyQuantity, detectEmptyRemainder } from './detectEmptyQuantity';
import type { ImportRow } from './importRow';
import type { ImportTable } from './importTable';
import {
  hasCase,
  readBottleCount,
  readCaseCount,
  readCaseSize,
  readDrunkCount,
  readStatus,
} from './stockCells';

type StockChoices = Pick<
  ImportChoices,
  'quantityMeaning' | 'quantityUnit' | 'emptyQuantity' | 'emptyRemainder' | 'hiddenRows'
>;

/** How a file counts its bottles. */
export interface StockFormat {
  /** The current answer to each question about counts that the file raises. */
  stockChoices: StockChoices;
  /** Null means one bottle a row. */
  quantityField: Field | null;
  /** True if some rows take bottles from the purchases in other rows. */
  isLedger: boolean;
  /** True if the status column has words for both bottles in and bottles out. */
  hasMovementWords: boolean;
  /** True if a row's quantity is negative. */
  hasSignedQuantity: boolean;
  /** True if a row's quantity is 0, which shows that the member lowers the counts. */
  hasZeroQuantity: boolean;
  /** True if every row with a quantity is marked as drunk. */
  isConsumptionLog: boolean;
  /** True if the column of drunk marks says "Opened", which is about one of a row's bottles. */
  hasOpenedColumn: boolean;
  /** True if the in-stock column never says no, so that an empty cell does. */
  hasStockCheckmarks: boolean;
  /** True if the quantity totals the column of cases, and is not the loose bottles beside them. */
  doesQuantityIncludeCases: boolean;
  /** The case size that the header of the column of cases names. */
  headerCaseSize: number | null;
}

const CURRENT_STOCK_PATTERN = /stock|invent|bestand/i;
const SMALLEST_USUAL_CASE_SIZE = 6;
const DOZEN = 12;
const MIN_FULL_CASE_SHARE = 1 / 3;

/** True if the status, the sign or a count of drunk bottles alone says that bottles left. */
function isWithdrawal(row: ImportRow, field: Field | null, hasMovementWords: boolean): boolean {
  const count = readBottleCount(row, field);
  return (
    count < 0 ||
    (hasMovementWords && isOutflow(readStatus(row))) ||
    (field === 'purchasedQuantity' && count === 0 && readDrunkCount(row) > 0)
  );
}

function getWineKey({ getCell }: ImportRow): string {
  return normalizeText(`${getCell('name') || getCell('winery')} ${getCell('vintage')}`);
}

/** A column of remaining bottles in a ledger is a running balance, so its rows cannot be summed. */
function detectLedger(rows: ImportRow[], filledFields: Field[]) {
  const statuses = new Set(rows.map(readStatus));
  const hasMovementWords = statuses.has('purchased') && [...statuses].some(isOutflow);
  const movementField = filledFields.findLast(field => field !== 'totalQuantity') ?? null;
  const [withdrawals, purchases] = partition(rows, row =>
    isWithdrawal(row, movementField, hasMovementWords),
  );
  const withdrawnKeys = new Set(withdrawals.map(getWineKey));
  const isLedger =
    withdrawals.length > 0 &&
    (hasMovementWords || purchases.some(row => withdrawnKeys.has(getWineKey(row))));
  const quantityField = isLedger ? movementField : (filledFields.at(0) ?? null);
  return { isLedger, hasMovementWords, quantityField };
}

/** A quantity that the member lowers can be 0 or less than the drunk bottles. A purchase cannot. */
function canIncludeDrunkBottles(rows: ImportRow[], field: Field, header: string): boolean {
  return (
    !CURRENT_STOCK_PATTERN.test(header) &&
    rows.some(readDrunkCount) &&
    rows.every(row => readDrunkCount(row) <= readBottleCount(row, field))
  );
}

/** Counts of bottles are often whole cases, such as 12 beside "6x75cl". Counts of cases are not. */
function detectQuantityUnit(rows: ImportRow[], field: Field, table: ImportTable) {
  const caseRows = rows.filter(row => /^\d+$/.test(row.getCell(field)) && hasCase(row));
  const isStated = table.hasField('caseCount') || isBottleHeader(table.getHeader(field));
  if (caseRows.length === 0 || isStated) {
    return null;
  }
  const isWholeCases = (row: ImportRow) =>
    readBottleCount(row, field) % (readCaseSize(row) ?? SMALLEST_USUAL_CASE_SIZE) === 0;
  return meanBy(caseRows, isWholeCases) >= MIN_FULL_CASE_SHARE ? 'bottles' : 'cases';
}

function detectDefaultChoices(
  table: ImportTable,
  rows: ImportRow[],
  { quantityField, isLedger }: Pick<StockFormat, 'quantityField' | 'isLedger'>,
): StockChoices {
  if (table.source !== 'spreadsheet') {
    return {};
  }
  const isPlainQuantity =
    (quantityField === 'quantity' || quantityField === 'totalQuantity') && !isLedger;
  const isPurchased =
    isPlainQuantity && canIncludeDrunkBottles(rows, quantityField, table.getHeader(quantityField));
  return {
    quantityMeaning: isPurchased ? 'purchased' : null,
    quantityUnit: quantityField && detectQuantityUnit(rows, quantityField, table),
    emptyQuantity: quantityField && !isLedger ? detectEmptyQuantity(rows) : null,
    emptyRemainder:
      quantityField === 'remainingQuantity'
        ? detectEmptyRemainder(rows, table.hasField('consumed'))
        : null,
    hiddenRows: rows.some(row => row.source.isHidden) ? 'include' : null,
  };
}

export function detectStockFormat(table: ImportTable, answers: StockChoices): StockFormat {
  const { source, getHeader } = table;
  const rows = table.rows.filter(row => !row.skipReason);
  const filledFields = QUANTITY_FIELDS.filter(table.hasField).filter(field =>
    rows.some(row => row.getCell(field)),
  );
  // A column of formulas without results is no reason to count one bottle a row.
  const hasFormulas = rows.some(row => row.source.hasUncalculatedFormula);
  const fields =
    filledFields.length === 0 && hasFormulas
      ? QUANTITY_FIELDS.filter(table.hasField)
      : filledFields;
  const ledger = detectLedger(source === 'spreadsheet' ? rows : [], fields);
  const { quantityField } = ledger;
  const getQuantityCell = (row: ImportRow) => (quantityField ? row.getCell(quantityField) : '');
  const defaults = detectDefaultChoices(table, rows, ledger);
  const stockFlags = new Set(rows.map(row => parseFlag(row.getCell('isInStock'))));
  const caseHeader = getHeader('caseCount');
  const headerCaseSize = /^doz(ens)?\b/i.test(caseHeader) ? DOZEN : parseCaseSize(caseHeader);
  return {
    ...ledger,
    stockChoices: {
      quantityMeaning: defaults.quantityMeaning && (answers.quantityMeaning ?? 'purchased'),
      quantityUnit: defaults.quantityUnit && (answers.quantityUnit ?? defaults.quantityUnit),
      emptyQuantity: defaults.emptyQuantity && (answers.emptyQuantity ?? defaults.emptyQuantity),
      emptyRemainder:
        defaults.emptyRemainder && (answers.emptyRemainder ?? defaults.emptyRemainder),
      hiddenRows: defaults.hiddenRows && (answers.hiddenRows ?? 'include'),
    },
    hasSignedQuantity: ledger.isLedger && rows.some(row => readBottleCount(row, quantityField) < 0),
    hasZeroQuantity: rows.some(row => getQuantityCell(row) === '0'),
    isConsumptionLog: rows
      .filter(getQuantityCell)
      .every(({ getCell }) => parseBoolean(getCell('consumed')) ?? getCell('consumed') !== ''),
    hasOpenedColumn: /open/i.test(getHeader('consumed')),
    hasStockCheckmarks: stockFlags.has(true) && !stockFlags.has(false),
    doesQuantityIncludeCases: rows.filter(readCaseCount).every(row => {
      const caseSize = readCaseSize(row) ?? headerCaseSize ?? SMALLEST_USUAL_CASE_SIZE;
      return readBottleCount(row, quantityField) >= readCaseCount(row) * caseSize;
    }),
    headerCaseSize,
  };
}
