import { findFieldTerms, startsWithWineTerm } from '@corklight/core/knowledge/findWineTerms';
import { WINERY_SUFFIXES } from '@corklight/core/names/genericWords';
import { tokenizeText } from '@corklight/core/text';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';
import { areMostCells, hasWineryPrefix } from '../columns/cellShapes';
import { QUANTITY_FIELDS } from '../columns/columnNames';
import { findCountField } from '../columns/countHeaders';
import { countFilledCells } from '../tables/findLayout';
import { parseCount } from '../values/parseValues';
import { isCategoryText } from '../values/parseWineFacts';
import { parseTotalSubject } from '../values/stockWords';
import type { ImportRow } from './importRow';
import type { ImportTable } from './importTable';
import { cleanHeading, parseHeading, type HeadingCells } from './parseHeading';

const MAX_HEADING_LENGTH = 60;
const MAX_CASE_SIZE = 12;
const MIN_SUMMED_ROW_COUNT = 3;
const MIN_WINE_CELL_COUNT = 3;
const YEAR_PATTERN = /\b(19|20)\d\d\b/;

/** The first cell with a word. Amounts in a currency format do not count. */
function findLabel({ source }: ImportRow): string {
  return source.cells.find(cell => /^\D*\p{L}{2}/u.test(cell)) ?? '';
}

/** A wine can be named "Total Eclipse", but unlike "Penfolds total" it has a vintage. */
function isTotalRow(row: ImportRow, table: ImportTable): boolean {
  const subject = parseTotalSubject(findLabel(row));
  if (subject === null || row.getTitleCells().filter(cell => /^\D/.test(cell)).length > 1) {
    return false;
  }
  return (
    subject === '' ||
    isCategoryText(subject) ||
    (table.hasField('vintage') && !row.getCell('vintage'))
  );
}

function hasSingleCell({ source }: ImportRow): boolean {
  return countFilledCells(source.cells) === 1;
}

function isYearRow({ source }: ImportRow): boolean {
  return /^(19|20)\d\d$/.test(source.cells.join(''));
}

function readCount(row: ImportRow): number {
  return parseCount(QUANTITY_FIELDS.map(row.getCell).find(Boolean) ?? '') ?? 0;
}

/** Returns the rows labelled as a total, and a last row of any label that sums all others. */
export function listTotalRows(table: ImportTable): ImportRow[] {
  const [totalRows, otherRows] = partition(table.rows, row => isTotalRow(row, table));
  const lastRow = otherRows.findLast(readCount);
  const isGrandTotal =
    lastRow &&
    !lastRow.getCell('vintage') &&
    lastRow.getTitleCells().length === 1 &&
    !YEAR_PATTERN.test(findLabel(lastRow)) &&
    (readCount(lastRow) > MAX_CASE_SIZE || findCountField(findLabel(lastRow), ['1'])) &&
    2 * readCount(lastRow) === sumBy(otherRows, readCount) &&
    otherRows.length >= MIN_SUMMED_ROW_COUNT;
  return isGrandTotal ? [...totalRows, lastRow] : totalRows;
}

/** Returns the rows of one cell, such as "Updated in May", below a table and an empty row. */
export function listFootnoteRows(rows: ImportRow[]): ImportRow[] {
  const lastWineIndex = rows.findLastIndex(row => !hasSingleCell(row));
  const startIndex = rows.findIndex(
    ({ source }, index) =>
      index > Math.max(0, lastWineIndex) && source.rowNumber > rows[index - 1].source.rowNumber + 1,
  );
  return lastWineIndex >= rows.length / 3 && startIndex > 0 ? rows.slice(startIndex) : [];
}

/** Returns the rows, such as "Rioja, 18", that have a category and the sum of the rows below it. */
function listSubtotalHeadings(rows: ImportRow[]): ImportRow[] {
  const headingRows: ImportRow[] = [];
  let groupCount = 0;
  for (const row of rows.toReversed()) {
    const isCandidate =
      readCount(row) >= groupCount &&
      !row.getCell('vintage') &&
      row.source.cells.filter(cell => /^\D*\p{L}/u.test(cell)).length === 1 &&
      isCategoryText(findLabel(row));
    if (isCandidate && readCount(row) > 0) {
      if (readCount(row) !== groupCount) {
        return [];
      }
      headingRows.push(row);
    }
    groupCount = isCandidate ? 0 : groupCount + readCount(row);
  }
  return headingRows.length > 1 ? headingRows : [];
}

function isWineryName(text: string): boolean {
  return hasWineryPrefix(text) || WINERY_SUFFIXES.has(tokenizeText(text).at(-1) ?? '');
}

/** Tells producers from headings such as "Everyday": their wines' names lack a producer. */
function areProducerHeadings(headingRows: ImportRow[], wineRows: ImportRow[]): boolean {
  const names = wineRows.map(row => row.getTitleCells().join(' ').replace(YEAR_PATTERN, ''));
  return (
    wineRows.every(row => !row.getCell('winery')) &&
    (headingRows.every(row => row.getCell('winery')) ||
      headingRows.some(row => isWineryName(findLabel(row))) ||
      !areMostCells(names, name => !startsWithWineTerm(tokenizeText(name.slice(0, 200)))))
  );
}

/** In a plain list every row has one cell, so a heading of unknown words needs a colon or a rule. */
function canBeUnknownHeading(text: string, isPlainList: boolean): boolean {
  return !YEAR_PATTERN.test(text) && (!isPlainList || /:$|^(#|--|==|\*\*)/.test(text));
}

/** True for a bare "Chianti" or "Malbec", which neither its style nor an empty row sets off. */
function canBeWineName(row: ImportRow, rowAbove: ImportRow | undefined, isPlainList: boolean) {
  const text = row.source.cells.join('');
  const { regions, grapes, types } = findFieldTerms(text);
  const isSingularType = types.length > 0 && !text.endsWith('s');
  return (
    hasSingleCell(row) &&
    (regions.length > 0 || grapes.length > 0 || (isPlainList && isSingularType)) &&
    text === cleanHeading(text) &&
    (isPlainList || text !== text.toUpperCase()) &&
    (!rowAbove || rowAbove.source.rowNumber === row.source.rowNumber - 1)
  );
}

/** Returns what each heading among `rows` states. `rows` are those of one list. */
export function findHeadings(rows: ImportRow[]): Map<ImportRow, HeadingCells> {
  const headings = new Map<ImportRow, HeadingCells>();
  const singleCellRows = rows.filter(hasSingleCell);
  const isPlainList = singleCellRows.length === rows.length;
  const hasYearHeadings = takeWhile(rows, hasSingleCell).some(isYearRow);
  const unknownRows = new Set<ImportRow>();
  let hasLocationHeading = false;
  for (const row of singleCellRows) {
    const text = row.source.cells.join('');
    if (text.length > MAX_HEADING_LENGTH) {
      continue;
    }
    const cells = hasYearHeadings && isYearRow(row) ? { vintage: text } : parseHeading(text);
    // Keller is a producer too.
    if (cells && !(cells.location && unknownRows.size > 0 && !hasLocationHeading)) {
      hasLocationHeading ||= 'location' in cells;
      headings.set(row, cells);
    } else if (canBeUnknownHeading(text, isPlainList)) {
      unknownRows.add(row);
    }
  }
  listSubtotalHeadings(rows).forEach(row => headings.set(row, parseHeading(findLabel(row)) ?? {}));

  // A list that is divided by headings starts with one. Otherwise these rows are wines.
  const wineRows = rows.filter(row => !headings.has(row) && !unknownRows.has(row));
  const leadingRows = rows.slice(0, Math.max(0, rows.indexOf(wineRows[0])));
  const startsWithHeading = leadingRows.length > 0 || rows[0].source.titles.some(isCategoryText);
  const hasTooManyHeadings = isPlainList && headings.size >= Math.max(2, wineRows.length);
  if (!startsWithHeading || hasTooManyHeadings) {
    rows
      .filter((row, index) => headings.has(row) && canBeWineName(row, rows[index - 1], isPlainList))
      .forEach(row => headings.delete(row));
  }
  const areWinesDetailed =
    wineRows.some(readCount) ||
    wineRows.every(row => countFilledCells(row.source.cells) >= MIN_WINE_CELL_COUNT);
  const startsWithUnknown = leadingRows.some(row => unknownRows.has(row));
  const areProducers = startsWithUnknown && areProducerHeadings([...unknownRows], wineRows);
  for (const row of unknownRows) {
    const text = row.source.cells.join('');
    const isEmphasized = isPlainList || text === text.toUpperCase() || text.endsWith(':');
    if (
      areProducers &&
      (areWinesDetailed || isEmphasized || unknownRows.size > 1 || row.getCell('winery'))
    ) {
      headings.set(row, { winery: cleanHeading(text) });
    } else if (leadingRows.length > 0 && (isEmphasized || areWinesDetailed)) {
      headings.set(row, {});
    }
  }
  return headings;
}
