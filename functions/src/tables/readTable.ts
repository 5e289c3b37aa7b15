import { AppError } from '@corklight/core/errors';
import { formatCount, normalizeText } from '@corklight/core/text';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { decodeText } from './decodeText';

const DELIMITERS = [',', '\t', ';', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;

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
  isHeader(columnKeys: string[]): boolean;
  /** The error message when no row satisfies `isHeader`. */
  missingHeaderMessage: string;
  maxRowCount?: number;
}

/** Lowercase letters and digits only: "Wine Name" and "WINE_NAME" both give "winename". */
export function toColumnKey(columnName: string): string {
  return normalizeText(columnName).replaceAll(' ', '');
}

function findHeader(text: string, { isHeader, missingHeaderMessage }: ReadTableOptions) {
  const declaredDelimiter = /^"?sep=(.)"?\n/i.exec(text)?.[1];
  const candidates = (declaredDelimiter ? [declaredDelimiter] : DELIMITERS).flatMap(delimiter => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    const headerIndex = data.findIndex(cells => isHeader(cells.map(toColumnKey)));
    const header = data[headerIndex]?.map(cell => cell.trim());
    return header ? [{ delimiter, headerIndex, header }] : [];
  });
  const bestCandidate = maxBy(candidates, ({ header }) => header.length);
  if (!bestCandidate) {
    throw new AppError('invalid-argument', missingHeaderMessage);
  }
  return bestCandidate;
}

function parseRecords(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [quoteError] = errors;
  if (!quoteError) {
    return data;
  }
  // Most TSV writers do not escape quotation marks. `fastMode` reads them as plain characters.
  if (delimiter === '\t') {
    return Papa.parse<string[]>(text, { delimiter, fastMode: true }).data;
  }
  const rowNumber = (quoteError.row ?? 0) + 1;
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
  const { delimiter, headerIndex, header } = findHeader(text, options);
  const columnKeys = header.map(toColumnKey);
  const { maxRowCount = Infinity } = options;

  const rows: TableRow[] = [];
  for (const [index, record] of parseRecords(text, delimiter).entries()) {
    const cells = record.map(cell => cell.trim());
    const isRepeatedHeader = header.every((columnName, column) => cells[column] === columnName);
    if (index <= headerIndex || isRepeatedHeader || !cells.some(Boolean)) {
      continue;
    }
    if (rows.length === maxRowCount) {
      throw new AppError(
        'invalid-argument',
        `This file has more than ${formatCount(maxRowCount, 'row')}. Split it into smaller files.`,
      );
    }
    rows.push({
      rowNumber: index + 1,
      cells,
      defect: cells.slice(header.length).some(Boolean)
        ? `It has ${cells.length} cells, but the header has ${header.length}`
        : null,
      getCell: (...keys) => keys.map(key => cells[columnKeys.indexOf(key)]).find(Boolean) ?? '',
    });
  }
  assertNotTruncated(text, rows, header.length);
  return { header, columnKeys, rows };
}
