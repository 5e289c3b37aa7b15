import { AppError } from '@corklight/core/errors';
import maxBy from 'lodash/maxBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import type { Layout } from '../../../../../server_core/tables/readTable';
import { toSpreadsheetKey } from '../columns/columnKeys';
import { FIELDS_BY_KEY, TITLE_FIELDS, type Field } from '../columns/columnNames';

export const MISSING_HEADER_MESSAGE =
  'This file has no column of wine names. Add a header row with names such as Winery, Wine and Year.';

/** Outweighs any number of columns. */
const SCORE_PER_KNOWN_FIELD = 100_000;

function countNumbers(cells: string[]): number {
  return cells.filter(cell => /^\d[\d.,/-]*$/.test(cell)).length;
}

function countFilledCells(cells: string[]): number {
  return cells.filter(Boolean).length;
}

/** The fields that `cells` name as a header. A row of data names fewer than it has numbers. */
export function listHeaderFields(cells: string[]): Field[] {
  const fields = uniq(
    cells.filter(Boolean).flatMap(cell => FIELDS_BY_KEY.get(toSpreadsheetKey(cell)) ?? []),
  );
  return fields.length > countNumbers(cells) ? fields : [];
}

/** Years in a header make it look like a row of data. */
export function assertNoVintageColumns(cells: string[]): void {
  const yearCount = cells.filter(cell => /^(19|20)\d\d$/.test(cell)).length;
  const firstField = FIELDS_BY_KEY.get(toSpreadsheetKey(cells[0] ?? ''));
  if (yearCount > 1 && firstField && TITLE_FIELDS.includes(firstField)) {
    throw new AppError(
      'invalid-argument',
      'This file has a column for each vintage. Give each vintage its own row, under Year and Qty.',
    );
  }
}

/** The header is the row with the most known names, or else the first row that spans the table. */
export function findLayout(cellRows: string[][]): Layout | null {
  const tableWidth = Math.max(0, ...cellRows.map(countFilledCells));
  const candidates = cellRows.map((cells, index) => ({
    cells,
    index,
    fields: listHeaderFields(cells),
    isWide: countFilledCells(cells) > tableWidth / 2,
  }));
  const best = maxBy(candidates, ({ fields }) => fields.length);
  const headerRow = best && best.fields.length > 1 ? best : candidates.find(row => row.isWide);
  if (!headerRow) {
    return null;
  }
  const { cells, index, fields } = headerRow;
  if (fields.length > 1 || fields.some(field => TITLE_FIELDS.includes(field))) {
    const score = fields.length * SCORE_PER_KNOWN_FIELD + cells.length;
    return { header: cells, firstRowIndex: index + 1, score };
  }
  // The right delimiter gives most rows the same number of cells.
  const score = (cells.length - 1) * cellRows.filter(row => row.length === cells.length).length;
  const hasHeader = countNumbers(cells) === 0 && !cells.some(cell => /\b(19|20)\d\d\b/.test(cell));
  const columnCount = Math.max(...cellRows.map(row => row.length));
  return hasHeader && tableWidth > 1
    ? { header: cells, firstRowIndex: index + 1, score }
    : { header: times(columnCount, () => ''), firstRowIndex: index, score };
}
