import { MAX_QUANTITY } from '@corklight/core/cellar/records';
import sumBy from 'lodash/sumBy';
import { QUANTITY_FIELDS, type Field } from '../columns/columnNames';
import { findImpliedCaseSize, parseQuantity } from '../values/parseQuantity';
import { isWineRow } from './detectEmptyQuantity';
import type { RowReader } from './rowReader';
import {
  hasCase,
  hasDrunkMark,
  hasEmptyQuantity,
  readCaseCount,
  readCaseSize,
  readDrunkCount,
} from './stockCells';

const INVALID_QUANTITY = `The quantity isn’t a whole number from 0 to ${MAX_QUANTITY}`;
const UNCALCULATED_QUANTITY =
  'Its quantity is a formula with no result. Open the workbook, save it and try again';

/** Where the remaining bottles are left empty until one is drunk, the bought ones count. */
export function findQuantityField({ row, format }: RowReader): Field | null {
  const canFallBack = format.stockChoices.emptyRemainder === 'all';
  return (canFallBack && QUANTITY_FIELDS.find(row.getCell)) || format.quantityField;
}

/** True if the row's quantity, and so its price, is of cases. */
export function isCountedInCases({ row, format }: RowReader): boolean {
  return format.stockChoices.quantityUnit === 'cases' && hasCase(row);
}

export function findCaseSize({ row, format }: RowReader): number | null {
  return readCaseSize(row) ?? format.headerCaseSize;
}

export function isAssumedSingleBottle({ row, format }: RowReader): boolean {
  return (
    format.stockChoices.emptyQuantity === 'one' &&
    hasEmptyQuantity(row) &&
    isWineRow(row) &&
    !hasDrunkMark(row)
  );
}

/** Several columns of purchases, such as "Opening stock" and "Bought", are summed. */
function readQuantityText(reader: RowReader): string {
  const { row } = reader;
  const field = findQuantityField(reader);
  const cells = row.getCells(field ?? 'quantity');
  if (cells.length > 0) {
    const text = field === 'purchasedQuantity' ? cells.join('+') : cells[0];
    return /^\d+$/.test(text) && isCountedInCases(reader) ? `${text} cases` : text;
  }
  if (row.getCell('caseCount') || (field && readDrunkCount(row) > 0)) {
    return '0';
  }
  if (!field) {
    return String(reader.nameCell.quantity ?? 1);
  }
  return isAssumedSingleBottle(reader) ? '1' : '';
}

/** The bottles that a row states, drunk or not. The count is negative for a ledger's "-1". */
export function countBottles(reader: RowReader): { count: number } | { skipReason: string } {
  const { row, format } = reader;
  const text = readQuantityText(reader);
  if (text === '') {
    return {
      skipReason: row.source.hasUncalculatedFormula ? UNCALCULATED_QUANTITY : 'No quantity',
    };
  }
  const parts = parseQuantity(text);
  const caseCount =
    sumBy(parts, 'caseCount') + (format.doesQuantityIncludeCases ? 0 : readCaseCount(row));
  const caseSize = caseCount > 0 ? (findCaseSize(reader) ?? findImpliedCaseSize(text)) : 0;
  if (caseSize === null) {
    return { skipReason: 'Counted in cases, with no case size' };
  }
  const count = sumBy(parts, 'bottleCount') + Math.round(caseCount * caseSize);
  return parts && count <= MAX_QUANTITY ? { count } : { skipReason: INVALID_QUANTITY };
}
