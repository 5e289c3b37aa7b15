import { AppError } from '@corklight/core/errors';
import escapeRegExp from 'lodash/escapeRegExp';

export const QUOTED_CELL_SOURCE = '"[^"]*(?:""[^"]*){0,1000}"';
const QUOTED_CELL_PATTERN = new RegExp(`^${QUOTED_CELL_SOURCE}$`);
const NUMBER_PATTERN = /^\s*\d[\d.,]*\s*$/;
/** Fewer lines of a note can have the shape of rows by chance. */
const MIN_CONCLUSIVE_LINE_COUNT = 3;
const MIN_SHORT_ROW_LENGTH = 3;
const MAX_LINE_COUNT = 500_000;

interface ParsedRecord {
  /** The source text of what the CSV parser took for one row. */
  text: string;
  cellCount: number;
  hasQuoteError: boolean;
}

function isDittoMark(cell: string): boolean {
  return cell.trim() === '"';
}

function hasOpenQuote(cell: string): boolean {
  return /^"[^"]+$/.test(cell);
}

/** Splits one line. A quotation mark is text unless it and another enclose a whole cell. */
function splitLine(line: string, delimiter: string): string[] {
  if (!line.includes('"')) {
    return line.split(delimiter);
  }
  const separator = escapeRegExp(delimiter);
  const cellPattern = new RegExp(`("|${QUOTED_CELL_SOURCE}|[^${separator}]*)${separator}`, 'gy');
  return [...(line + delimiter).matchAll(cellPattern)].map(([, cell]) =>
    QUOTED_CELL_PATTERN.test(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell,
  );
}

/** Tells rows of the table from the lines of one multi-line cell, by cell counts and numbers. */
function areRows([first, ...rest]: string[][], delimiter: string, columnCount: number): boolean {
  const lines = rest.filter(cells => cells.some(Boolean));
  const fullLines = lines.filter(cells => cells.length === columnCount);
  const alignedLines = lines.filter(
    cells =>
      cells.length >= Math.min(columnCount, MIN_SHORT_ROW_LENGTH) &&
      cells.some((cell, index) => NUMBER_PATTERN.test(cell) && NUMBER_PATTERN.test(first[index])),
  );
  if (first.length >= columnCount && fullLines.length > lines.length / 2) {
    return (
      delimiter === '\t' ||
      first.some(isDittoMark) ||
      alignedLines.length > 0 ||
      fullLines.length >= MIN_CONCLUSIVE_LINE_COUNT
    );
  }
  // Some writers omit the empty cells at the end of a row.
  const minAlignedCount = first.slice(0, -1).some(isDittoMark) ? 1 : MIN_CONCLUSIVE_LINE_COUNT;
  return alignedLines.length >= Math.max(minAlignedCount, 0.8 * lines.length);
}

/** An open quotation mark means truncation, unless complete rows follow it. */
function areCompleteRows(rows: string[][], delimiter: string, columnCount: number): boolean {
  const lines = rows.filter(cells => cells.some(Boolean));
  const openQuoteIndex = lines.findLastIndex(cells => cells.some(hasOpenQuote));
  return (
    lines.every(cells => cells.length === columnCount) &&
    (openQuoteIndex === -1 || areRows(lines.slice(openQuoteIndex), delimiter, columnCount))
  );
}

/**
 * A CSV parser pairs stray and ditto quotation marks, and joins all cells between them. Returns the
 * rows that `record` was joined from, or null if its quotation marks are not known to be text.
 */
export function splitJoinedRows(
  { text, cellCount, hasQuoteError }: ParsedRecord,
  delimiter: string,
  columnCount: number,
): string[][] | null {
  const lines = text.replace(/\n$/, '').split('\n', MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) {
    throw new AppError(
      'invalid-argument',
      'This file is damaged: a quotation mark joins too many of its lines.',
    );
  }
  const isWellFormed = lines.length === 1 && cellCount >= columnCount && !hasQuoteError;
  if (isWellFormed || !text.includes('"')) {
    return null;
  }
  const rows = lines.map(line => splitLine(line, delimiter));
  if (hasQuoteError) {
    // Most TSV writers do not escape quotation marks.
    return delimiter === '\t' || areCompleteRows(rows, delimiter, columnCount) ? rows : null;
  }
  const isJoined =
    rows.length === 1 ? rows[0].some(isDittoMark) : areRows(rows, delimiter, columnCount);
  return isJoined ? rows : null;
}
