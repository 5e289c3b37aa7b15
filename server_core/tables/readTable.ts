import { AppError } from '@corklight/core/errors';
import { formatCount, normalizeText } from '@corklight/core/text';
import escapeRegExp from 'lodash/escapeRegExp';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { decodeText } from './decodeText';

const DELIMITERS = [',', '\t', ';', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 32_768;

export interface TableRow {
  /** 1-based position in the file, counting title, header and empty rows. */
  rowNumber: number;
  /** Trimmed cells, in column order. */
  cells: string[];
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

export interface ReadTableOptions {
  /** Recognizes the header row. Rows above it are skipped. */
  isHeader(columnKeys: string[], cells: string[]): boolean;
  /** The error message when no row satisfies `isHeader`. */
  missingHeaderMessage: string;
  maxRowCount?: number;
}

interface Layout {
  delimiter: string;
  headerIndex: number;
  header: string[];
}

/** Lowercase letters and digits only: "Wine Name" and "WINE_NAME" both give "winename". */
export function toColumnKey(columnName: string): string {
  return normalizeText(columnName).replaceAll(' ', '');
}

function findLayout(text: string, { isHeader, missingHeaderMessage }: ReadTableOptions): Layout {
  const declaredDelimiter = /^"?sep=(.)"?\n/i.exec(text)?.[1];
  const candidates = (declaredDelimiter ? [declaredDelimiter] : DELIMITERS).flatMap(delimiter => {
    const { data } = Papa.parse<string[]>(unpadQuotedCells(text, delimiter), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const headerIndex = data.findIndex(cells => isHeader(cells.map(toColumnKey), cells));
    const header = data[headerIndex]?.map(cell => cell.trim());
    return header ? [{ delimiter, headerIndex, header }] : [];
  });
  const bestCandidate = maxBy(candidates, ({ header }) => header.length);
  if (!bestCandidate) {
    throw new AppError('invalid-argument', missingHeaderMessage);
  }
  return bestCandidate;
}

/** Papa Parse honors a quotation mark only as a cell's first character, so `a, "b, c"` needs this. */
function unpadQuotedCells(text: string, delimiter: string): string {
  const quotedCell = new RegExp(
    `(^|${escapeRegExp(delimiter)}) *("[^"]*(?:""[^"]*){0,1000}")`,
    'gm',
  );
  return text.replace(quotedCell, '$1$2');
}

function createRow(rowNumber: number, cells: string[], columnKeys: string[]): TableRow {
  return {
    rowNumber,
    cells,
    defect: cells.slice(columnKeys.length).some(Boolean)
      ? `It has ${cells.length} cells, but the header has ${columnKeys.length}`
      : null,
    getCell: (...keys) => keys.map(key => cells[columnKeys.indexOf(key)]).find(Boolean) ?? '',
  };
}

/** Collects the non-empty rows below the header. Stops at a quote error, and one row past `maxRowCount`. */
function parseRows(
  text: string,
  layout: Layout,
  maxRowCount: number,
  ignoreQuotes = false,
): TableRow[] {
  const { delimiter, header, headerIndex } = layout;
  const columnKeys = header.map(toColumnKey);
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let hasQuoteError = false;
  Papa.parse<string[]>(unpadQuotedCells(text, delimiter).concat('\n'), {
    delimiter,
    fastMode: ignoreQuotes,
    step({ data, errors }, parser) {
      rowNumber += 1;
      hasQuoteError = errors.length > 0;
      const cells = data.map(cell => cell.trim());
      if (rowNumber > headerIndex && cells.some(Boolean) && !isEqual(cells, header)) {
        rows.push(createRow(rowNumber, cells, columnKeys));
      }
      if (hasQuoteError || rows.length > maxRowCount) {
        parser.abort();
      }
    },
  });
  if (!hasQuoteError) {
    return rows;
  }
  // Most TSV writers do not escape quotation marks.
  if (delimiter === '\t') {
    return parseRows(text, layout, maxRowCount, true);
  }
  throw new AppError(
    'invalid-argument',
    `This file is damaged or cut short: row ${rowNumber} has an unmatched quotation mark.`,
  );
}

/** A file is truncated if it ends without a line break, in the only row that lacks columns. */
function assertNotTruncated(text: string, rows: TableRow[], columnCount: number): void {
  const shortRow = rows.find(row => row.cells.length < columnCount);
  if (shortRow && shortRow === rows.at(-1) && rows.length > 1 && !text.endsWith('\n')) {
    throw new AppError(
      'invalid-argument',
      `This file is cut short: row ${shortRow.rowNumber} has ${shortRow.cells.length} of its ${columnCount} columns.`,
    );
  }
}

/** Reads a CSV or TSV file in any common encoding. Throws an AppError that names what is wrong. */
export function readTable(bytes: Uint8Array, options: ReadTableOptions): Table {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').normalize('NFC');
  const layout = findLayout(text.slice(0, HEADER_SEARCH_LENGTH), options);
  const { maxRowCount = Infinity } = options;
  const rows = parseRows(text, layout, maxRowCount);
  if (rows.length > maxRowCount) {
    throw new AppError(
      'invalid-argument',
      `This file has more than ${formatCount(maxRowCount, 'row')}. Split it into smaller files.`,
    );
  }
  assertNotTruncated(text, rows, layout.header.length);
  return { header: layout.header, columnKeys: layout.header.map(toColumnKey), rows };
}
