import maxBy from 'lodash/maxBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import type { Layout } from '../../../../../server_core/tables/readTable';
import { findFieldByStem, findKnownField } from '../columns/columnKeys';
import { TITLE_FIELDS, type Field } from '../columns/columnNames';

export const MISSING_HEADER_MESSAGE =
  'This file has no column of wine names. Add a header row with names such as Winery, Wine and Year.';

/** Outweighs any number of columns. */
const SCORE_PER_KNOWN_FIELD = 100_000;
const YEAR_PATTERN = /\b(19|20)\d\d\b/;

/** Several years or dates, and no other number, head a column for each vintage or stocktake. */
function countDataNumbers(cells: string[]): number {
  const numbers = cells.filter(cell => /^\d[\d.,/-]*$/.test(cell));
  return numbers.length > 1 && numbers.every(cell => YEAR_PATTERN.test(cell)) ? 0 : numbers.length;
}

export function countFilledCells(cells: string[]): number {
  return cells.filter(Boolean).length;
}

export function hasTitleField(fields: (Field | undefined)[]): boolean {
  return TITLE_FIELDS.some(field => fields.includes(field));
}

/** The fields that `cells` name as a header. A row of data names fewer than it has numbers. */
export function listHeaderFields(cells: string[]): Field[] {
  const fields = uniq(cells.filter(Boolean).flatMap(cell => findKnownField(cell) ?? []));
  return fields.length > countDataNumbers(cells) ? fields : [];
}

/** True if a cell of `upper` spans several of `lower`, as "Drink" does above "From" and "To". */
function isTwoRowHeader(upper: string[] = [], lower: string[] = []): boolean {
  const unsplitCells = upper.filter((cell, index) => !lower[index] || lower[index] === cell);
  return (
    [upper, lower].every(cells => countFilledCells(cells) > 1 && countDataNumbers(cells) === 0) &&
    lower.some((cell, index) => cell && !upper[index]) &&
    hasTitleField(listHeaderFields(unsplitCells)) &&
    !hasTitleField(upper.filter(cell => !unsplitCells.includes(cell)).map(findKnownField))
  );
}

function joinHeaderRows(upper: string[], lower: string[]): string[] {
  let groupName = '';
  return times(Math.max(upper.length, lower.length), index => {
    const [upperCell = '', lowerCell = ''] = [upper[index], lower[index]];
    groupName = upperCell || groupName;
    const isComplete = !lowerCell || findKnownField(lowerCell) || /^\d/.test(lowerCell);
    return isComplete ? lowerCell || upperCell : `${groupName} ${lowerCell}`.trim();
  });
}

function buildKnownLayout(cellRows: string[][], headerIndex: number, fields: Field[]): Layout {
  const score = fields.length * SCORE_PER_KNOWN_FIELD + cellRows[headerIndex].length;
  const upperIndex = [headerIndex, headerIndex - 1].find(index =>
    isTwoRowHeader(cellRows[index], cellRows[index + 1]),
  );
  if (upperIndex === undefined) {
    return { header: cellRows[headerIndex], firstRowIndex: headerIndex + 1, score };
  }
  const header = joinHeaderRows(cellRows[upperIndex], cellRows[upperIndex + 1]);
  return { header, firstRowIndex: upperIndex + 2, score };
}

/** A row without a known name is a header if it has no number, or several known word stems. */
function isUnknownHeader(cells: string[]): boolean {
  const hasNumber = cells.some(cell => /^\d[\d.,/-]*$|\b(19|20)\d\d\b/.test(cell));
  return !hasNumber || cells.filter(findFieldByStem).length > countFilledCells(cells) / 2;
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
  if (fields.length > 1 || hasTitleField(fields)) {
    return buildKnownLayout(cellRows, index, fields);
  }
  // The right delimiter gives most rows the same number of cells.
  const score = (cells.length - 1) * cellRows.filter(row => row.length === cells.length).length;
  const columnCount = Math.max(...cellRows.map(row => row.length));
  return isUnknownHeader(cells) && tableWidth > 1
    ? { header: cells, firstRowIndex: index + 1, score }
    : { header: times(columnCount, () => ''), firstRowIndex: index, score };
}
