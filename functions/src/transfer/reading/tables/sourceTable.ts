import { AppError } from '@corklight/core/errors';
import { normalizeText } from '@corklight/core/text';
import { MAX_IMPORT_ROWS, type ImportPreview } from '@corklight/core/transfer/imports';
import intersection from 'lodash/intersection';
import maxBy from 'lodash/maxBy';
import {
  assertRowCount,
  createTableBuilder,
  HEADER_SEARCH_ROW_COUNT,
  readTableWithLayout,
  type Table,
  type TableRow,
} from '../../../../../server_core/tables/readTable';
import { toSpreadsheetKey } from '../columns/columnKeys';
import { FIELDS_BY_KEY } from '../columns/columnNames';
import { findLayout, listHeaderFields, MISSING_HEADER_MESSAGE } from './findLayout';
import type { Worksheet } from './readWorkbook';
import { CONSUMED_PATTERN, WISH_LIST_PATTERN } from '../values/stockWords';

export interface SourceRow extends Omit<TableRow, 'getCell'> {
  sheetName?: string;
  /** True if an empty cell took the value of a row above. */
  isFilledDown?: boolean;
}

/** The cells of a text file, or of the selected sheets of a workbook. */
export interface SourceTable {
  header: string[];
  rows: SourceRow[];
  sheets: ImportPreview['sheets'];
}

interface SheetTable extends Table {
  name: string;
}

const MAX_COLUMN_COUNT = 500;
const MIN_SHARED_FIELD_SHARE = 0.7;

function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new AppError('invalid-argument', `This file has more than ${MAX_COLUMN_COUNT} columns.`);
  }
}

export function readTextTable(bytes: Uint8Array): SourceTable {
  const { header, rows } = readTableWithLayout(bytes, {
    findLayout,
    missingHeaderMessage: MISSING_HEADER_MESSAGE,
    maxRowCount: MAX_IMPORT_ROWS,
  });
  assertColumnCount(header.length);
  return { header, rows, sheets: [] };
}

function buildSheetTables({ name, cellRows }: Worksheet): SheetTable[] {
  const layout = findLayout(cellRows.slice(0, HEADER_SEARCH_ROW_COUNT));
  if (!layout) {
    return [];
  }
  const { table, addRow } = createTableBuilder(layout, MAX_IMPORT_ROWS);
  cellRows.forEach(addRow);
  return table.rows.length > 0 ? [{ ...table, name }] : [];
}

/** The main sheet and those like it, such as Reds and Whites, but no summary or wish list. */
function selectDefaultSheets(tables: SheetTable[]): SheetTable[] {
  const stockTables = tables.filter(({ name }) =>
    [CONSUMED_PATTERN, WISH_LIST_PATTERN].every(pattern => !pattern.test(normalizeText(name))),
  );
  const candidates = (stockTables.length > 0 ? stockTables : tables).map(table => ({
    table,
    fields: listHeaderFields(table.header),
  }));
  const mainFields = maxBy(candidates, ({ fields }) => fields.length)?.fields ?? [];
  return candidates
    .filter(
      ({ fields }) =>
        intersection(fields, mainFields).length >= MIN_SHARED_FIELD_SHARE * mainFields.length,
    )
    .map(({ table }) => table);
}

/** Identifies each column across sheets, by its field or key and its position among equals. */
function listColumnIds(header: string[]): string[] {
  const occurrenceCounts = new Map<string, number>();
  return header.map(toSpreadsheetKey).map(key => {
    const name = FIELDS_BY_KEY.get(key) ?? key;
    occurrenceCounts.set(name, (occurrenceCounts.get(name) ?? 0) + 1);
    return `${name} ${occurrenceCounts.get(name)}`;
  });
}

/** Joins the sheets in `sheetNames`, or the default ones, into one table. */
export function joinWorksheets(worksheets: Worksheet[], sheetNames?: string[] | null): SourceTable {
  const tables = worksheets.flatMap(buildSheetTables);
  const selectedTables = sheetNames
    ? tables.filter(({ name }) => sheetNames.includes(name))
    : selectDefaultSheets(tables);
  assertRowCount(selectedTables.flatMap(table => table.rows).length, MAX_IMPORT_ROWS);
  const headersById = new Map(
    selectedTables.flatMap(({ header }) =>
      listColumnIds(header).map((id, index) => [id, header[index]] as const),
    ),
  );
  assertColumnCount(headersById.size);
  const rows = selectedTables.flatMap(table => {
    const columnIds = listColumnIds(table.header);
    const indexes = [...headersById.keys()].map(id => columnIds.indexOf(id));
    return table.rows.map(({ rowNumber, defect, cells }) => ({
      rowNumber,
      defect,
      cells: indexes.map(index => cells[index] ?? ''),
      sheetName: tables.length > 1 ? table.name : undefined,
    }));
  });
  const sheets = tables.map(table => ({
    name: table.name,
    rowCount: table.rows.length,
    isSelected: selectedTables.includes(table),
  }));
  return { header: [...headersById.values()], rows, sheets };
}
