import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { normalizeText } from '@corklight/core/text';
import { hasWineryPrefix } from '../columns/cellShapes';
import { TITLE_FIELDS, type Field } from '../columns/columnNames';
import type { Column } from '../columns/inferColumns';
import { HEADING_SKIP_REASON, isSectionHeading } from './sectionHeadings';
import type { SourceRow } from '../tables/sourceTable';
import { TOTAL_PATTERN } from '../values/stockWords';

/** A row that states a value, and the rows below it that leave the column empty. */
interface RowGroup {
  firstRow: SourceRow;
  otherRows: SourceRow[];
}

const GROUP_FIELDS: Field[] = ['type', 'country', 'region', 'winery'];
const WINE_FIELDS: Field[] = [...TITLE_FIELDS, ...GROUP_FIELDS, 'classification', 'grapes'];
/** Isolated empty cells are weaker evidence of groups than consecutive ones. */
const MIN_EMPTY_CELL_SHARES = { isolated: 0.5, consecutive: 0.25 };
const MAX_EXAMINED_LENGTH = 200;

function listIndexes(columns: Column[], fields: Field[]): number[] {
  return columns
    .filter(column => fields.some(field => field === column.field))
    .map(column => column.index);
}

function joinCells({ cells }: SourceRow, indexes: number[]): string {
  return indexes
    .map(index => cells[index])
    .join(' ')
    .trim()
    .slice(0, MAX_EXAMINED_LENGTH);
}

function isWineRow({ cells, defect }: SourceRow): boolean {
  const [firstCell = '', ...otherCells] = cells.filter(Boolean);
  const text = firstCell.slice(0, MAX_EXAMINED_LENGTH);
  const isHeading = otherCells.length === 0 && isSectionHeading(text);
  return !defect && !isHeading && !TOTAL_PATTERN.test(normalizeText(text));
}

function hasTitle(row: SourceRow, columns: Column[]): boolean {
  return joinCells(row, listIndexes(columns, [...TITLE_FIELDS, 'grapes'])) !== '';
}

function fillEmptyCells(row: SourceRow, sourceRow: SourceRow, indexes: number[]): void {
  for (const index of indexes) {
    row.cells[index] ||= sourceRow.cells[index];
  }
  row.isFilledDown = true;
}

/** Returns no groups if the first row leaves the column empty. */
function groupRows(rows: SourceRow[], columnIndex: number): RowGroup[] {
  const groups: RowGroup[] = [];
  for (const row of rows.at(0)?.cells[columnIndex] ? rows : []) {
    if (row.cells[columnIndex]) {
      groups.push({ firstRow: row, otherRows: [] });
    } else {
      groups.at(-1)?.otherRows.push(row);
    }
  }
  return groups;
}

/** True if the rows name at most one country and one top-level region. */
function haveCommonOrigin(rows: SourceRow[], columns: Column[]): boolean {
  const countryIndexes = listIndexes(columns, ['country']);
  const placeIndexes = listIndexes(columns, ['region', 'appellation', 'name']);
  const countries = rows.map(row => joinCells(row, countryIndexes));
  const regions = rows.map(row =>
    findFieldTerms(joinCells(row, placeIndexes)).regions.at(0)?.path.at(-1),
  );
  return [countries, regions].every(names => new Set(names.filter(Boolean)).size <= 1);
}

/** Tells a column that states each value once, for its group, from one with unknown values. */
function isGroupedColumn({ index, field }: Column, groups: RowGroup[], columns: Column[]): boolean {
  const emptyRows = groups.flatMap(group => group.otherRows);
  const values = groups.map(group => group.firstRow.cells[index]);
  const nameIndexes = listIndexes(columns, ['name']);
  const hasConsecutiveRows = groups.some(group => group.otherRows.length > 1);
  const minShare = MIN_EMPTY_CELL_SHARES[hasConsecutiveRows ? 'consecutive' : 'isolated'];
  return (
    emptyRows.length >= minShare * (emptyRows.length + groups.length) &&
    values.every((value, groupIndex) => value !== values[groupIndex - 1]) &&
    (field !== 'winery' || !emptyRows.some(row => hasWineryPrefix(joinCells(row, nameIndexes)))) &&
    (field === 'type' ||
      field === 'country' ||
      groups.every(({ firstRow, otherRows }) =>
        haveCommonOrigin([firstRow, ...otherRows], columns),
      ))
  );
}

function fillGroup({ firstRow, otherRows }: RowGroup, columnIndex: number): void {
  otherRows.forEach(row => fillEmptyCells(row, firstRow, [columnIndex]));
  if (otherRows.length > 0 && !firstRow.cells.slice(columnIndex + 1).some(Boolean)) {
    firstRow.defect = HEADING_SKIP_REASON;
  }
}

/** A row with a vintage and no title is another vintage of the wine directly above it. */
function mapVintageRowsToRowsAbove(
  rows: SourceRow[],
  columns: Column[],
): Map<SourceRow, SourceRow> {
  const vintageIndexes = listIndexes(columns, ['vintage']);
  const pairs = rows.slice(1).map((row, index) => [row, rows[index]] as const);
  return new Map(
    pairs.filter(
      ([row, rowAbove]) =>
        row.rowNumber === rowAbove.rowNumber + 1 &&
        !hasTitle(row, columns) &&
        joinCells(row, vintageIndexes),
    ),
  );
}

/** Fills the cells that merged or grouped rows leave empty. `rows` are those of one sheet. */
export function fillGroupedCells(rows: SourceRow[], columns: Column[]): void {
  const wineRows = rows.filter(isWineRow);
  const rowsAboveByVintageRow = mapVintageRowsToRowsAbove(wineRows, columns);
  const namedRows = wineRows.filter(
    row => hasTitle(row, columns) || rowsAboveByVintageRow.has(row),
  );
  const [firstNameIndex = 0] = listIndexes(columns, [
    'name',
    'designation',
    'appellation',
    'grapes',
  ]);
  const leadingColumns = columns.slice(0, firstNameIndex);
  for (const index of listIndexes(leadingColumns, GROUP_FIELDS)) {
    const groups = groupRows(namedRows, index);
    if (isGroupedColumn(columns[index], groups, columns)) {
      groups.forEach(group => fillGroup(group, index));
    }
  }
  const wineIndexes = listIndexes(columns, WINE_FIELDS);
  rowsAboveByVintageRow.forEach((rowAbove, row) => fillEmptyCells(row, rowAbove, wineIndexes));
}
