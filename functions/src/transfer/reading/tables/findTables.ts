import { MAX_IMPORT_ROWS } from '@corklight/core/transfer/imports';
import intersection from 'lodash/intersection';
import unzip from 'lodash/unzip';
import {
  assertRowCount,
  findRowDefect,
  HEADER_SEARCH_ROW_COUNT,
  type Layout,
} from '../../../../../server_core/tables/readTable';
import { getColumnMeaning, QUANTITY_FIELDS } from '../columns/columnNames';
import { parseTotalSubject } from '../values/stockWords';
import { countFilledCells, findLayout, hasTitleField, listHeaderFields } from './findLayout';
import { rejoinSplitCells } from './rejoinSplitCells';
import { unpivotRackMap } from './unpivotRackMap';
import type { SheetRow } from './worksheet';

export interface TableRow extends SheetRow {
  /** Why the row is skipped, in words for the member. */
  defect: string | null;
}

export interface SheetTable {
  /** The rows of one cell above the header. */
  titles: string[];
  header: string[];
  rows: TableRow[];
}

const MIN_SHARED_FIELD_SHARE = 0.7;
const MIN_TRANSPOSED_FIELD_COUNT = 3;
const SUMMARY_MEANINGS = ['name', 'winery', 'type', 'country', 'region', 'grapes', 'vintage'];
const OTHER_TABLE_DEFECT = 'In a second table with other columns. Import it as its own file';

function findSheetLayout(rows: SheetRow[]): Layout | null {
  return findLayout(rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => row.cells));
}

/** True if `header` lists wines as `mainHeader` does, and is no summary or list of shops. */
export function isSimilarHeader(header: string[], mainHeader: string[]): boolean {
  const mainFields = listHeaderFields(mainHeader);
  const sharedFields = intersection(listHeaderFields(header), mainFields);
  return (
    sharedFields.length >= MIN_SHARED_FIELD_SHARE * mainFields.length ||
    (hasTitleField(sharedFields) &&
      sharedFields.includes('vintage') &&
      intersection(sharedFields, QUANTITY_FIELDS).length > 0)
  );
}

/** A sheet with its header in the first column has a wine in each other column. */
function orientRows(rows: SheetRow[]): SheetRow[] {
  const firstCells = rows.length <= HEADER_SEARCH_ROW_COUNT ? rows.map(row => row.cells[0]) : [];
  const fieldCount = listHeaderFields(firstCells).length;
  if (
    fieldCount < MIN_TRANSPOSED_FIELD_COUNT ||
    rows.some(row => listHeaderFields(row.cells).length > 1)
  ) {
    return rows;
  }
  assertRowCount(Math.max(...rows.map(row => row.cells.length)), MAX_IMPORT_ROWS);
  return unzip(rows.map(row => row.cells))
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cell => cell ?? '') }))
    .filter(row => row.cells.some(Boolean));
}

/** A summary stands right of an empty column, and has a total or repeats a column of the table. */
function removeSideSummary(rows: SheetRow[], header: string[]): SheetRow[] {
  const gapIndex = header.findIndex(
    (name, index) =>
      !name && index > 1 && header[index - 1] && rows.every(({ cells }) => !cells[index]),
  );
  if (gapIndex === -1) {
    return rows;
  }
  const [tableFields, sideFields] = [header.slice(0, gapIndex), header.slice(gapIndex)].map(
    listHeaderFields,
  );
  const hasSideTotal = rows.some(
    ({ cells }) =>
      cells !== header &&
      cells.slice(gapIndex).some(cell => cell && parseTotalSubject(cell) === ''),
  );
  const repeatsField = intersection(
    tableFields.map(getColumnMeaning),
    sideFields.map(getColumnMeaning),
  ).some(meaning => meaning && SUMMARY_MEANINGS.includes(meaning));
  const isSummary = repeatsField || (hasSideTotal && sideFields.length <= 2);
  return isSummary && hasTitleField(tableFields) ? sliceColumns(rows, 0, gapIndex) : rows;
}

function sliceColumns(rows: SheetRow[], start: number, end?: number): SheetRow[] {
  return rows.flatMap(row => {
    const cells = row.cells.slice(start, end);
    return cells.some(Boolean) ? { ...row, cells } : [];
  });
}

/** Tables that stand side by side repeat their header in one row. */
function splitAdjacentTables(rows: SheetRow[]): SheetRow[][] {
  const header = findSheetLayout(rows)?.header ?? [];
  const firstName = header.find(Boolean);
  const startIndexes = [...header.keys()].filter(index => header[index] === firstName);
  const ranges = startIndexes.map((start, index) => [start, startIndexes[index + 1]]);
  const areTables = ranges
    .map(range => listHeaderFields(header.slice(...range)))
    .every(fields => fields.length > 1 && hasTitleField(fields));
  return ranges.length > 1 && areTables
    ? ranges.map(([start, end]) => sliceColumns(rows, start, end))
    : [removeSideSummary(rows, header)];
}

function isRepeatedHeader(cells: string[], header: string[]): boolean {
  return header.every((name, index) => name.toLowerCase() === (cells[index] ?? '').toLowerCase());
}

/** Another table starts below an empty row or a title, with a row of mostly known names. */
function isOtherHeader({ rowNumber, cells }: SheetRow, rowAbove?: SheetRow): boolean {
  const isAdjacent = rowAbove?.rowNumber === rowNumber - 1 && countFilledCells(rowAbove.cells) > 1;
  if (isAdjacent || cells.some(cell => /^\d/.test(cell))) {
    return false;
  }
  return listHeaderFields(cells).length > Math.max(1, countFilledCells(cells) / 2);
}

/** Splits `rows` at each header. The first result holds the rows above all headers. */
function splitStackedTables(rows: SheetRow[], { header, firstRowIndex }: Layout) {
  const tables = [{ header: [] as string[], rows: [] as SheetRow[] }];
  const hasHeader = header.some(Boolean);
  rows.forEach((row, index) => {
    if (index === firstRowIndex) {
      tables.push({ header, rows: [] });
    }
    if (hasHeader && (index === firstRowIndex - 1 || isRepeatedHeader(row.cells, header))) {
      tables.push({ header, rows: [] });
    } else if (isOtherHeader(row, rows[index - 1])) {
      tables.push({ header: row.cells, rows: [] });
    } else {
      tables[tables.length - 1].rows.push(row);
    }
  });
  return tables;
}

function findStackedTables(sheetRows: SheetRow[]): SheetTable[] {
  const layout = findSheetLayout(sheetRows);
  if (!layout) {
    return [];
  }
  const [preamble, ...parts] = splitStackedTables(sheetRows, layout);
  const titles = preamble.rows
    .filter(({ cells }) => countFilledCells(cells) === 1)
    .map(({ cells }) => cells.join(''));
  const isWineTable = (header: string[]) =>
    header === layout.header || isSimilarHeader(header, layout.header);
  return parts
    .slice(parts.findIndex(({ header }) => isWineTable(header)))
    .filter(({ rows }) => rows.length > 0)
    .map(({ header, rows }) => {
      if (!isWineTable(header)) {
        const skippedRows = rows.map(row => ({ ...row, defect: OTHER_TABLE_DEFECT }));
        return { titles, header: layout.header, rows: skippedRows };
      }
      rejoinSplitCells(rows, header);
      const markDefect = (row: SheetRow) =>
        Object.assign(row, { defect: findRowDefect(row.cells, header.length) });
      return { titles, header, rows: rows.map(markDefect) };
    });
}

/** Returns the tables of one sheet. Those that are stacked share their `titles` array. */
export function findTables(rows: SheetRow[]): SheetTable[] {
  const rackTable = unpivotRackMap(rows);
  return rackTable ? [rackTable] : splitAdjacentTables(orientRows(rows)).flatMap(findStackedTables);
}
