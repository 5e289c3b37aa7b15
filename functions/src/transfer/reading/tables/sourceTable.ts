import { AppError } from '@corklight/core/errors';
import { MAX_IMPORT_ROWS, type ImportPreview } from '@corklight/core/transfer/imports';
import sumBy from 'lodash/sumBy';
import { memoizeByKey } from '../../../../../server_core/memoizeByKey';
import { assertRowCount, readCellRows } from '../../../../../server_core/tables/readTable';
import { findKnownField, toSpreadsheetKey } from '../columns/columnKeys';
import { findLayout, MISSING_HEADER_MESSAGE } from './findLayout';
import { findTables, type TableRow } from './findTables';
import { selectSheets, type Sheet } from './selectSheets';
import type { Worksheet } from './worksheet';

export interface SourceRow extends TableRow {
  /** Empty unless the file has several sheets. */
  sheetName: string;
  /** The titles above the row's table. Rows that continue one list share the array. */
  titles: string[];
}

/** The tables of a text file, or of some sheets of a workbook, under one header. */
export interface SourceTable {
  header: string[];
  rows: SourceRow[];
}

interface SourceTables {
  /** Null if the member selected only tasting logs. */
  mainTable: SourceTable | null;
  logTable: SourceTable | null;
  sheets: ImportPreview['sheets'];
}

const MAX_COLUMN_COUNT = 500;

function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new AppError('invalid-argument', `This file has more than ${MAX_COLUMN_COUNT} columns.`);
  }
}

export function readTextSheet(bytes: Uint8Array): Worksheet {
  const { layout, rows, dataRows } = readCellRows(bytes, {
    findLayout,
    missingHeaderMessage: MISSING_HEADER_MESSAGE,
    maxRowCount: MAX_IMPORT_ROWS,
  });
  assertColumnCount(layout.header.length);
  if (dataRows.length === 0) {
    throw new AppError('invalid-argument', 'This file has a header, but no wines below it.');
  }
  return { name: '', isHidden: false, rows };
}

/** Identifies each column across tables, by its field or key and its position among equals. */
function listColumnIds(header: string[]): string[] {
  const occurrenceCounts = new Map<string, number>();
  return header.map(cell => {
    const name = findKnownField(cell) ?? toSpreadsheetKey(cell);
    occurrenceCounts.set(name, (occurrenceCounts.get(name) ?? 0) + 1);
    return `${name} ${occurrenceCounts.get(name)}`;
  });
}

function countRows({ tables }: Sheet): number {
  return sumBy(tables, table => table.rows.length);
}

function joinSheets(sheets: Sheet[], hasSeveralSheets: boolean): SourceTable {
  const getColumnIds = memoizeByKey(listColumnIds);
  const tables = sheets.flatMap(sheet =>
    sheet.tables.map(table => ({ ...table, sheetName: hasSeveralSheets ? sheet.name : '' })),
  );
  const headersById = new Map<string, string>();
  for (const { header } of tables) {
    getColumnIds(header).forEach((id, index) => headersById.set(id, header[index]));
    assertColumnCount(headersById.size);
  }
  const getIndexes = memoizeByKey((header: string[]) => {
    const indexesById = new Map(getColumnIds(header).map((id, index) => [id, index]));
    return [...headersById.keys()].map(id => indexesById.get(id) ?? -1);
  });
  return {
    header: [...headersById.values()],
    rows: tables.flatMap(({ header, rows, titles, sheetName }) =>
      rows.map(row => {
        const cells = getIndexes(header).map(index => row.cells[index] ?? '');
        return Object.assign(row, { cells, titles, sheetName });
      }),
    ),
  };
}

/** Joins the tables of the sheets in `sheetNames`, or of the default sheets. */
export function joinWorksheets(
  worksheets: Worksheet[],
  sheetNames?: string[] | null,
): SourceTables {
  const sheets = worksheets
    .map(({ name, isHidden, rows }): Sheet => ({ name, isHidden, tables: findTables(rows) }))
    .filter(sheet => countRows(sheet) > 0);
  const { mainSheets, logSheets } = selectSheets(sheets, sheetNames);
  const selectedSheets = [...mainSheets, ...logSheets];
  if (selectedSheets.length === 0) {
    throw new AppError('invalid-argument', MISSING_HEADER_MESSAGE);
  }
  assertRowCount(sumBy(selectedSheets, countRows), MAX_IMPORT_ROWS);
  const [mainTable, logTable] = [mainSheets, logSheets].map(group =>
    group.length > 0 ? joinSheets(group, sheets.length > 1) : null,
  );
  return {
    mainTable,
    logTable,
    sheets: sheets
      .filter(sheet => sheet.name)
      .map(sheet => ({
        name: sheet.name,
        rowCount: countRows(sheet),
        isSelected: selectedSheets.includes(sheet),
      })),
  };
}
