import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import { hasWineryPrefix } from '../columns/cellShapes';
import { TITLE_FIELDS, type Field } from '../columns/columnNames';
import { isCategoryText, parseWineType } from '../values/parseWineFacts';
import type { ImportRow } from './importRow';
import type { ImportTable } from './importTable';
import { cleanName } from './splitNameCell';

/** A row that states a value, and the rows below it that leave the column empty. */
interface RowGroup {
  firstRow: ImportRow;
  otherRows: ImportRow[];
}

export interface GroupedColumn {
  field: Field;
  index: number;
  groups: RowGroup[];
}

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
export const WINE_FIELDS: Field[] = [
  ...TITLE_FIELDS,
  'type',
  'country',
  'region',
  'classification',
  'grapes',
];
/** Isolated empty cells are weaker evidence of groups than consecutive ones. */
const MIN_EMPTY_CELL_SHARES = { isolated: 0.4, consecutive: 0.25 };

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

export function findRegion({ getCell }: ImportRow) {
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

/** False if a row's region makes no wine of the group's type, as for a Chablis below "Red". */
function hasPlausibleType({ firstRow, otherRows }: RowGroup): boolean {
  const type = parseWineType(firstRow.getCell('type'));
  return otherRows.every(row => {
    const regionTypes = findRegion(row)?.styles.map(style => style.type) ?? [];
    // A list by color has Champagne among its whites, and Port among its reds.
    return !type || regionTypes.includes(type) || !regionTypes.some(isWineColor);
  });
}

/** True if each row that leaves the column empty also leaves all columns before it empty. */
export function isIndented({ groups, index }: GroupedColumn): boolean {
  return groups.every(group =>
    group.otherRows.every(({ source }) => !source.cells.slice(0, index).some(Boolean)),
  );
}

function canBeGrouped(column: GroupedColumn): boolean {
  const { field, groups } = column;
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
  const isSparse =
    emptyRows.length >= minShare * (emptyRows.length + groups.length) ||
    (column.index > 0 && isIndented(column));
  const areOriginsCommon = () => groups.every(group => hasCommonOrigin(group, field));
  if (field === 'type') {
    return isSparse && groups.every(hasPlausibleType);
  }
  if (!WINE_FIELDS.includes(field)) {
    return isSparse;
  }
  if (field !== 'winery') {
    // A wrong origin prevents a catalog match, so isolated empty cells need a row that confirms it.
    return isSparse && (hasConsecutiveRows || emptyRows.some(findRegion)) && areOriginsCommon();
  }
  // A name such as "Barolo" needs a producer, and one such as "Château Musar" has its own.
  const names = emptyRows.map(row => cleanName(NAME_FIELDS.map(row.getCell).find(Boolean) ?? ''));
  return (
    (isSparse || names.some(isCategoryText) || (isIndented(column) && emptyRows.length > 1)) &&
    !names.some(name => hasWineryPrefix(name) && !/^(clos|vi[nñ]a) /i.test(name)) &&
    areOriginsCommon()
  );
}

/** Returns the columns that may state each value once for its group, outer groups first. */
export function findGroupedColumns(
  rows: ImportRow[],
  { columnsByField }: ImportTable,
): GroupedColumn[] {
  const getIndex = (field: Field) => columnsByField[field].at(0)?.index;
  const nameIndex = getIndex('name') ?? Math.max(...NAME_FIELDS.map(field => getIndex(field) ?? 0));
  return GROUP_FIELDS.map(field => ({ field, index: getIndex(field) ?? Infinity }))
    .filter(({ index }) => index < nameIndex)
    .sort((first, second) => first.index - second.index)
    .map(column => ({ ...column, groups: groupRows(rows, column.field) }))
    .filter(canBeGrouped);
}
