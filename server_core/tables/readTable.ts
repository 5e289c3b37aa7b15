import { AppError } from '@corklight/core/errors';
import { formatCount, normalizeText } from '@corklight/core/text';
import escapeRegExp from 'lodash/escapeRegExp';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { memoizeByKey } from '../memoizeByKey';
import { decodeText } from './decodeText';
import { QUOTED_CELL_SOURCE, splitJoinedRows } from './strayQuotes';

const DELIMITERS = [',', '\t', ';', '|'];
export const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 32_768;

export interface CellRow {
  /** 1-based position in the file, counting title, header and empty rows. */
  rowNumber: number;
  /** Trimmed cells, in column order. */
  cells: string[];
}

export interface TableRow extends CellRow {
  /** Why the cells cannot be trusted, in words for the user. Null for a well-formed row. */
  defect: string | null;
  /** Returns the first non-empty cell under any of `columnKeys`, or an empty string. */
  getCell(...columnKeys: string[]): string;
}

export interface Table {
  /** The header cells as written, trimmed. */
  header: string[];
  /** `toColumnKey` of each header cell. */
  columnKeys: string[];
  /** Parses the non-empty rows below the header one at a time, so that none stays in memory. */
  visitRows(visitRow: (row: TableRow) => void): void;
  listRows(): TableRow[];
}

export interface Layout {
  header: string[];
  /** The index of the first row below the header. */
  firstRowIndex: number;
  /** Decides between the layouts that different delimiters give. The highest wins. */
  score: number;
}

interface TableSource {
  text: string;
  delimiter: string;
  layout: Layout;
  maxRowCount: number;
}

interface ColumnLookup {
  count: number;
  /** Returns -1 for a key that no column has. */
  getIndex(columnKey: string): number;
}

interface LayoutOptions {
  /** Receives the first rows of the file, with trimmed cells. */
  findLayout(cellRows: string[][]): Layout | null;
  /** The error message when there is no layout. */
  missingHeaderMessage: string;
  maxRowCount?: number;
}

export interface ReadTableOptions extends Omit<LayoutOptions, 'findLayout'> {
  /** Recognizes the header row. Rows above it are skipped. */
  isHeader(columnKeys: string[], cells: string[]): boolean;
}

/** Lowercase letters and digits only: "Wine Name" and "WINE_NAME" both give "winename". */
export function toColumnKey(columnName: string): string {
  return normalizeText(columnName).replaceAll(' ', '');
}

function trimCells(cells: string[]): string[] {
  return cells.map(cell => cell.trim());
}

function detectDelimiter(text: string, { findLayout, missingHeaderMessage }: LayoutOptions) {
  const declaredDelimiter = /^"?sep=(.)"?\n/i.exec(text)?.[1];
  const candidates = (declaredDelimiter ? [declaredDelimiter] : DELIMITERS).flatMap(delimiter => {
    const { data } = Papa.parse<string[]>(unpadQuotedCells(text, delimiter), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const layout = findLayout(data.map(trimCells));
    return layout ? [{ delimiter, layout }] : [];
  });
  const bestCandidate = maxBy(candidates, ({ layout }) => layout.score);
  if (!bestCandidate) {
    throw new AppError('invalid-argument', missingHeaderMessage);
  }
  return bestCandidate;
}

/** Papa Parse honors a quotation mark only as a cell's first character, so `a, "b, c"` needs this. */
function unpadQuotedCells(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|${escapeRegExp(delimiter)}) *(${QUOTED_CELL_SOURCE})`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** Returns why `cells` cannot be trusted, in words for the user, or null. */
export function findRowDefect(cells: string[], columnCount: number): string | null {
  return cells.slice(columnCount).some(Boolean)
    ? `It has ${cells.length} cells, but the header has ${columnCount}`
    : null;
}

function createRow({ rowNumber, cells }: CellRow, columns: ColumnLookup): TableRow {
  return {
    rowNumber,
    cells,
    defect: findRowDefect(cells, columns.count),
    getCell: (...keys) =>
      keys.reduce((cell, key) => cell || cells[columns.getIndex(key)] || '', ''),
  };
}

function isDataRow({ rowNumber, cells }: CellRow, { header, firstRowIndex }: Layout): boolean {
  return rowNumber > firstRowIndex && (cells[0] !== header[0] || !isEqual(cells, header));
}

export function assertRowCount(rowCount: number, maxRowCount: number): void {
  if (rowCount > maxRowCount) {
    throw new AppError(
      'invalid-argument',
      `This file has more than ${formatCount(maxRowCount, 'row')}. Split it into smaller files.`,
    );
  }
}

/** Calls `visitRow` for each non-empty row. `isData` is false for titles and headers. */
function parseRows(
  { text, delimiter, layout, maxRowCount }: TableSource,
  visitRow: (row: CellRow, isData: boolean) => void,
): void {
  const columnCount = layout.header.length;
  const rowCounts = { data: 0, other: 0 };
  let rowNumber = 0;
  let firstShortRow: CellRow | undefined;
  let lastDataRow: CellRow | undefined;

  function addRow(untrimmedCells: string[]): void {
    rowNumber += 1;
    const row = { rowNumber, cells: trimCells(untrimmedCells) };
    if (!row.cells.some(Boolean)) {
      return;
    }
    const isData = isDataRow(row, layout);
    // Repeated headers are not data, but their number is bounded too.
    assertRowCount(++rowCounts[isData ? 'data' : 'other'], maxRowCount);
    if (isData) {
      lastDataRow = row;
      firstShortRow ??= row.cells.length < columnCount ? row : undefined;
    }
    visitRow(row, isData);
  }

  const source = unpadQuotedCells(text, delimiter).concat('\n');
  let offset = 0;
  Papa.parse<string[]>(source, {
    delimiter,
    step({ data, errors, meta }) {
      const record = {
        text: source.slice(offset, meta.cursor),
        cellCount: data.length,
        hasQuoteError: errors.length > 0,
      };
      offset = meta.cursor;
      const joinedRows = splitJoinedRows(record, delimiter, columnCount);
      if (record.hasQuoteError && !joinedRows) {
        throw new AppError(
          'invalid-argument',
          `This file is damaged or cut short: row ${rowNumber + 1} has an unmatched quotation mark.`,
        );
      }
      (joinedRows ?? [data]).forEach(addRow);
    },
  });

  // A file is truncated if it ends without a line break, in the only row that lacks columns.
  if (
    firstShortRow &&
    firstShortRow === lastDataRow &&
    rowCounts.data > 1 &&
    !text.endsWith('\n')
  ) {
    throw new AppError(
      'invalid-argument',
      `This file is cut short: row ${firstShortRow.rowNumber} has ${firstShortRow.cells.length} of its ${columnCount} columns.`,
    );
  }
}

function openSource(bytes: Uint8Array, options: LayoutOptions): TableSource {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').normalize('NFC');
  const { delimiter, layout } = detectDelimiter(text.slice(0, HEADER_SEARCH_LENGTH), options);
  return { text, delimiter, layout, maxRowCount: options.maxRowCount ?? Infinity };
}

/**
 * Reads the non-empty `rows` of a CSV or TSV file in any common encoding. `dataRows` omits titles
 * and headers. Throws an AppError that names what is wrong.
 */
export function readCellRows(bytes: Uint8Array, options: LayoutOptions) {
  const source = openSource(bytes, options);
  const rows: CellRow[] = [];
  const dataRows: CellRow[] = [];
  parseRows(source, (row, isData) => {
    rows.push(row);
    if (isData) {
      dataRows.push(row);
    }
  });
  return { layout: source.layout, rows, dataRows };
}

/** Reads a file whose header is the first row that satisfies `isHeader`. */
export function readTable(bytes: Uint8Array, { isHeader, ...options }: ReadTableOptions): Table {
  const source = openSource(bytes, {
    ...options,
    findLayout(cellRows) {
      const headerIndex = cellRows.findIndex(cells => isHeader(cells.map(toColumnKey), cells));
      const header = cellRows[headerIndex];
      return header ? { header, firstRowIndex: headerIndex + 1, score: header.length } : null;
    },
  });
  const { header } = source.layout;
  const columnKeys = header.map(toColumnKey);
  const columns = {
    count: header.length,
    getIndex: memoizeByKey((columnKey: string) => columnKeys.indexOf(columnKey)),
  };

  function visitRows(visitRow: (row: TableRow) => void): void {
    parseRows(source, (row, isData) => isData && visitRow(createRow(row, columns)));
  }

  function listRows(): TableRow[] {
    const rows: TableRow[] = [];
    visitRows(row => rows.push(row));
    return rows;
  }

  return { header, columnKeys, visitRows, listRows };
}
