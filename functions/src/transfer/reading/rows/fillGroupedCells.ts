import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { hasWineryPrefix } from '../columns/cellShapes';
import { QUANTITY_FIELDS, TITLE_FIELDS, type Field } from '../columns/columnNames';
import { isCategoryText } from '../values/parseWineFacts';
import type { ImportRow } from './importRow';
import type { ImportTable } from './importTable';
import { cleanName } from './splitNameCell';

/** A row that states a value, and the rows below it that leave the column empty. */
interface RowGroup {
  firstRow: ImportRow;
  otherRows: ImportRow[];
}

/** Outer groups come first. */
const GROUP_FIELDS: Field[] = [
  'location',
  'bin',
  'type',
  'country',
  'region',
  'appellation',
  'winery',
  'vintage',
  'date',
  'tastingDate',
];
const NAME_FIELDS: Field[] = ['name', 'designation', 'grapes', 'appellation', 'winery'];
const WINE_FIELDS: Field[] = [
  ...TITLE_FIELDS,
  'type',
  'country',
  'region',
  'classification',
  'grapes',
];
/** Isolated empty cells are weaker evidence of groups than consecutive ones. */
const MIN_EMPTY_CELL_SHARES = { isolated: 0.4, consecutive: 0.25 };

function hasTitle(row: ImportRow): boolean {
  return row.getTitleCells().length > 0 || row.getCell('grapes') !== '';
}

function fillEmptyCells(row: ImportRow, sourceRow: ImportRow, fields: Field[]): void {
  for (const field of fields.filter(name => !row.getCell(name) && sourceRow.getCell(name))) {
    row.setCells(field, sourceRow.getCells(field));
    row.isFilledDown = true;
  }
}

/** Returns no groups if the first row leaves the column empty. */
function groupRows(rows: ImportRow[], field: Field): RowGroup[] {
  const groups: RowGroup[] = [];
  for (const row of rows.at(0)?.getCell(field) ? rows : []) {
    if (row.getCell(field)) {
      groups.push({ firstRow: row, otherRows: [] });
    } else {
      groups.at(-1)?.otherRows.push(row);
    }
  }
  return groups;
}

function findRegion({ getCell }: ImportRow) {
  const text = [getCell('region'), getCell('appellation'), getCell('name')].join(', ');
  return findFieldTerms(cleanName(text)).regions.at(0);
}

/** A region's wines share the top-level region, and those of a producer or country the country. */
function hasCommonOrigin({ firstRow, otherRows }: RowGroup, field: Field): boolean {
  const rows = [firstRow, ...otherRows];
  const origins = rows.map(row => {
    const region = findRegion(row);
    return field === 'region' || field === 'appellation' ? region?.path.at(-1) : region?.country;
  });
  const countries = rows.map(row => row.getCell('country'));
  return [countries, origins].every(names => new Set(names.filter(Boolean)).size <= 1);
}

/** Tells a column that states each value once, for its group, from one with unknown values. */
function isGroupedColumn(field: Field, groups: RowGroup[], columnIndex: number): boolean {
  const emptyRows = groups.flatMap(group => group.otherRows);
  const values = groups.map(group => group.firstRow.getCell(field));
  if (emptyRows.length === 0 || values.some((value, index) => value === values[index - 1])) {
    return false;
  }
  const hasConsecutiveRows = groups.some(group => group.otherRows.length > 1);
  const minShare =
    MIN_EMPTY_CELL_SHARES[
      hasConsecutiveRows || !WINE_FIELDS.includes(field) ? 'consecutive' : 'isolated'
    ];
  const isIndented = ({ source }: ImportRow) => !source.cells.slice(0, columnIndex).some(Boolean);
  const isSparse =
    emptyRows.length >= minShare * (emptyRows.length + groups.length) ||
    (columnIndex > 0 && emptyRows.every(isIndented));
  const areOriginsCommon = () => groups.every(group => hasCommonOrigin(group, field));
  if (field === 'type' || !WINE_FIELDS.includes(field)) {
    return isSparse;
  }
  if (field !== 'winery') {
    // A wrong origin prevents a catalog match, so isolated empty cells need a row that confirms it.
    return isSparse && (hasConsecutiveRows || emptyRows.some(findRegion)) && areOriginsCommon();
  }
  // A name such as "Barolo" needs a producer, and one such as "Château Musar" has its own.
  const names = emptyRows.map(row => cleanName(NAME_FIELDS.map(row.getCell).find(Boolean) ?? ''));
  return (
    (isSparse || names.some(isCategoryText)) &&
    !names.some(name => hasWineryPrefix(name) && !/^(clos|vi[nñ]a) /i.test(name)) &&
    areOriginsCommon()
  );
}

/** A row with no title, but another vintage, size or place, continues the wine directly above it. */
function isContinuation(row: ImportRow, rowAbove: ImportRow): boolean {
  const { source, getCell } = row;
  const hasOwnBottles = () =>
    QUANTITY_FIELDS.some(getCell) && (['size', 'location', 'purchaseDate'] as const).some(getCell);
  return (
    source.rowNumber === rowAbove.source.rowNumber + 1 &&
    !hasTitle(row) &&
    (getCell('vintage') !== '' || hasOwnBottles())
  );
}

/**
 * Fills the cells that grouped rows leave empty. `rows` are the wines of one list. Returns true if
 * a column seems grouped, which fills it only if `shouldFillGroups`.
 */
export function fillGroupedCells(
  rows: ImportRow[],
  { columnsByField }: ImportTable,
  shouldFillGroups: boolean,
): boolean {
  const getIndex = (field: Field) => columnsByField[field].at(0)?.index;
  const nameIndex = getIndex('name') ?? Math.max(...NAME_FIELDS.map(field => getIndex(field) ?? 0));
  const rowsAbove = new Map(
    rows
      .slice(1)
      .map((row, index) => [row, rows[index]] as const)
      .filter(pair => isContinuation(...pair)),
  );
  const namedRows = rows.filter(row => hasTitle(row) || rowsAbove.has(row));
  let hasGroupedColumn = false;
  for (const field of GROUP_FIELDS.filter(name => Number(getIndex(name)) < nameIndex)) {
    const groups = groupRows(namedRows, field);
    if (isGroupedColumn(field, groups, Number(getIndex(field)))) {
      hasGroupedColumn = true;
      for (const { firstRow, otherRows } of shouldFillGroups ? groups : []) {
        otherRows.forEach(row => fillEmptyCells(row, firstRow, [field]));
      }
    }
  }
  rowsAbove.forEach((rowAbove, row) => fillEmptyCells(row, rowAbove, [...WINE_FIELDS, 'vintage']));
  return hasGroupedColumn;
}
