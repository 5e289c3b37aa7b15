import type { CellRow } from '../../../../../server_core/tables/readTable';
import { isCount } from '../columns/cellShapes';
import type { CellPosition, SheetFormat } from './readSheetFormats';

export interface SheetRow extends CellRow {
  isHidden?: boolean;
  /** The text of each cell in strikethrough. */
  struckCells?: string[];
  hasUncalculatedFormula?: boolean;
}

/** The non-empty rows of a workbook's sheet or of a text file, whose `name` is empty. */
export interface Worksheet {
  name: string;
  isHidden: boolean;
  rows: SheetRow[];
}

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? '';
  }
  // Removes the binary rounding error of a formula's result.
  const roundedValue = typeof value === 'number' ? Number(value.toPrecision(14)) : value;
  return String(roundedValue ?? '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC');
}

/** A merged count is not repeated, since that would multiply it. */
function fillMergedRange(rows: SheetRow[], [start, end = start]: CellPosition[]): void {
  const { rowIndex, columnIndex } = start;
  const text = rows[rowIndex]?.cells[columnIndex];
  if (!text || isCount(text)) {
    return;
  }
  for (let index = rowIndex + 1; index <= end.rowIndex; index += 1) {
    if (rows[index]?.cells[columnIndex] !== '') {
      return;
    }
    rows[index].cells[columnIndex] = text;
  }
}

/** Converts `values` to text. Dates become `YYYY-MM-DD`, and amounts get their currency. */
export function buildWorksheet(name: string, values: unknown[][], format?: SheetFormat): Worksheet {
  const rows = values.map((rowValues, rowIndex): SheetRow => ({
    rowNumber: rowIndex + 1,
    cells: rowValues.map(formatCell),
    isHidden: format?.hiddenRowIndexes.has(rowIndex),
  }));
  for (const { rowIndex, columnIndex, currency, isStruck } of format?.styledCells ?? []) {
    const row = rows.at(rowIndex);
    if (row?.cells[columnIndex] && isStruck) {
      (row.struckCells ??= []).push(row.cells[columnIndex]);
    } else if (row && currency && typeof values[rowIndex][columnIndex] === 'number') {
      row.cells[columnIndex] += ` ${currency}`;
    }
  }
  for (const { rowIndex, columnIndex } of format?.uncalculatedCells ?? []) {
    const row = rows.at(rowIndex);
    if (row && columnIndex < row.cells.length) {
      row.cells[columnIndex] = '';
      row.hasUncalculatedFormula = true;
    }
  }
  const filledRows = rows.filter(row => row.cells.some(Boolean));
  format?.mergedRanges.forEach(range => fillMergedRange(rows, range));
  return { name, isHidden: format?.isHidden ?? false, rows: filledRows };
}
