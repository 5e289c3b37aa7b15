import { normalizeText } from '@corklight/core/text';
import meanBy from 'lodash/meanBy';
import type { Field } from '../columns/columnNames';
import { isCategoryText } from '../values/parseWineFacts';
import { findRegion, isIndented, type GroupedColumn } from './findGroupedColumns';
import type { ImportRow } from './importRow';

/** These have so many values that a list without repeated ones is no evidence of groups. */
const HIGH_CARDINALITY_FIELDS: Field[] = ['appellation', 'winery', 'vintage'];
const MIN_MULTI_ROW_GROUP_SHARE = 0.5;
const MIN_SORTED_GROUP_COUNT = 4;
const MAX_COINCIDENCE_PROBABILITY = 0.1;

function listValues({ field, groups }: GroupedColumn): string[] {
  return groups.map(group => normalizeText(group.firstRow.getCell(field)));
}

/** A column of colors, countries or racks that is filled row by row repeats its values. */
function statesCategoriesOnce(column: GroupedColumn): boolean {
  const { field, groups } = column;
  return (
    !HIGH_CARDINALITY_FIELDS.includes(field) &&
    isIndented(column) &&
    groups.length > 1 &&
    new Set(listValues(column)).size === groups.length &&
    meanBy(groups, group => group.otherRows.length > 0) >= MIN_MULTI_ROW_GROUP_SHARE
  );
}

/** Sorting moves unknown values to the end, so empty cells between sorted values are not unknown. */
function isSortedAroundEmptyCells(column: GroupedColumn): boolean {
  const values = listValues(column);
  return (
    values.length >= MIN_SORTED_GROUP_COUNT &&
    column.groups.slice(0, -1).some(group => group.otherRows.length > 0) &&
    values.slice(1).every((value, index) => values[index] < value)
  );
}

/** A cuvée's name, unlike a grape or an appellation, belongs to one producer. */
function repeatsCuveeName({ groups }: GroupedColumn): boolean {
  const getName = ({ getCell }: ImportRow) => getCell('name') || getCell('designation');
  return groups.some(({ firstRow, otherRows }) => {
    const name = getName(firstRow);
    return name !== '' && otherRows.map(getName).includes(name) && !isCategoryText(name);
  });
}

/** Returns whether the rows of each pair share a top-level region, for pairs that state both. */
function compareRegions(pairs: ImportRow[][]): boolean[] {
  return pairs
    .map(pair => pair.map(row => findRegion(row)?.path.at(-1)))
    .filter(regions => regions.every(Boolean))
    .map(([first, second]) => first === second);
}

/** True if rows share their group's region far more often than adjacent groups share one. */
function doRegionsFollowGroups({ groups }: GroupedColumn): boolean {
  const withinGroups = compareRegions(
    groups.flatMap(({ firstRow, otherRows }) => otherRows.map(row => [firstRow, row])),
  );
  const betweenGroups = compareRegions(
    groups.slice(1).map((group, index) => [groups[index].firstRow, group.firstRow]),
  );
  // Laplace smoothing, since a short list has few pairs.
  const probability = (betweenGroups.filter(Boolean).length + 1) / (betweenGroups.length + 2);
  return probability ** withinGroups.filter(Boolean).length <= MAX_COINCIDENCE_PROBABILITY;
}

function hasGroupEvidence(column: GroupedColumn): boolean {
  return (
    statesCategoriesOnce(column) ||
    isSortedAroundEmptyCells(column) ||
    (column.field === 'winery' &&
      isIndented(column) &&
      (repeatsCuveeName(column) || doRegionsFollowGroups(column)))
  );
}

/**
 * True if the list shows that the empty cells of all `columns` repeat the value above. One
 * confirmed column confirms the other indented ones, as do continuation rows or a column of
 * headings (`hasOutlineRows`).
 */
export function areGroupsConfirmed(columns: GroupedColumn[], hasOutlineRows: boolean): boolean {
  const unconfirmedColumns = columns.filter(column => !hasGroupEvidence(column));
  const isOutline = hasOutlineRows || unconfirmedColumns.length < columns.length;
  // An empty vintage in an outline can still mean non-vintage.
  return unconfirmedColumns.every(
    column => isOutline && column.field !== 'vintage' && isIndented(column),
  );
}
