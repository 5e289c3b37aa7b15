import { AppError } from '@corklight/core/errors';
import { formatCount, normalizeText } from '@corklight/core/text';
import escapeRegExp from 'lodash/escapeRegExp';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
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
  /** The non-empty rows below the header. */
  rows: TableRow[];
}

export interface Layout {
  header: string[];
  /** The index of the first row below the header. */
  firstRowIndex: number;
  /** Decides between the layouts that different delimiters give. The highest wins. */
  score: number;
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

function createRow({ rowNumber, cells }: CellRow, columnKeys: string[]): TableRow {
  return {
    rowNumber,
    cells,
    defect: findRowDefect(cells, columnKeys.length),
    getCell: (...keys) => keys.map(key => cells[columnKeys.indexOf(key)]).find(Boolean) ?? '',
  };
}

function isDataRow({ rowNumber, cells }: CellRow, { header, firstRowIndex }: Layout): boolean {
  return rowNumber > firstRowIndex && !isEqual(cells, header);
}

export function assertRowCount(rowCount: number, maxRowCount: number): void {
  if (rowCount > maxRowCount) {
    throw new AppError(
      'invalid-argument',
      `This file has more than ${formatCount(maxRowCount, 'row')}. Split it into smaller files.`,
    );
  }
}

function parseRows(text: string, delimiter: string, layout: Layout, maxRowCount = Infinity) {
  const rows: CellRow[] = [];
  const dataRows: CellRow[] = [];
  let rowNumber = 0;

  function addRow(untrimmedCells: string[]): void {
    rowNumber += 1;
    const row = { rowNumber, cells: trimCells(untrimmedCells) };
    if (!row.cells.some(Boolean)) {
      return;
    }
    rows.push(row);
    if (isDataRow(row, layout)) {
      dataRows.push(row);
    }
    // Repeated headers are not data, but their number is bounded too.
    assertRowCount(Math.max(dataRows.length, rows.length - dataRows.length), maxRowCount);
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
      const joinedRows = splitJoinedRows(record, delimiter, layout.header.length);
      if (record.hasQuoteError && !joinedRows) {
        throw new AppError(
          'invalid-argument',
          `This file is damaged or cut short: row ${rowNumber + 1} has an unmatched quotation mark.`,
        );
      }
      (joinedRows ?? [data]).forEach(addRow);
    },
  });
  return { rows, dataRows };
}

/** A file is truncated if it ends without a line break, in the only row that lacks columns. */
function assertNotTruncated(text: string, rows: CellRow[], columnCount: number): void {
  const shortRow = rows.find(row => row.cells.length < columnCount);
  if (shortRow && shortRow === rows.at(-1) && rows.length > 1 && !text.endsWith('\n')) {
    throw new AppError(
      'invalid-argument',
      `This file is cut short: row ${shortRow.rowNumber} has ${shortRow.cells.length} of its ${columnCount} columns.`,
    );
  }
}

/**
 * Reads the non-empty `rows` of a CSV or TSV file in any common encoding. `dataRows` omits titles
 * and headers. Throws an AppError that names what is wrong.
 */
export function readCellRows(bytes: Uint8Array, options: LayoutOptions) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').normalize('NFC');
  const { delimiter, layout } = detectDelimiter(text.slice(0, HEADER_SEARCH_LENGTH), options);
  const { rows, dataRows } = parseRows(text, delimiter, layout, options.maxRowCount);
  assertNotTruncated(text, dataRows, layout.header.length);
  return { layout, rows, dataRows };
}

/** Reads a file whose header is the first row that satisfies `isHeader`. */
export function readTable(bytes: Uint8Array, { isHeader, ...options }: ReadTableOptions): Table {
  const { layout, dataRows } = readCellRows(bytes, {
    ...options,
    findLayout(cellRows) {
      const headerIndex = cellRows.findIndex(cells => isHeader(cells.map(toColumnKey), cells));
      const header = cellRows[headerIndex];
      return header ? { header, firstRowIndex: headerIndex + 1, score: header.length } : null;
    },
  });
  const { header } = layout;
  const columnKeys = header.map(toColumnKey);
  return { header, columnKeys, rows: dataRows.map(row => createRow(row, columnKeys)) };
}
