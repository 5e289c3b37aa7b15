import type { ImportChoices } from '@corklight/core/transfer/imports';
import difference from 'lodash/difference';
import takeWhile from 'lodash/takeWhile';
import { QUANTITY_FIELDS, type Field } from '../columns/columnNames';
import { HEADING_SKIP_REASON } from './applyHeadings';
import { areGroupsConfirmed } from './confirmGroups';
import { findGroupedColumns, WINE_FIELDS, type GroupedColumn } from './findGroupedColumns';
import type { ImportRow } from './importRow';
import type { ImportTable } from './importTable';

type GroupChoices = Pick<ImportChoices, 'emptyGroupCells'>;

interface ListStructure {
  columns: GroupedColumn[];
  /** True if the list itself shows that the empty cells of `columns` repeat the value above. */
  isConfirmed: boolean;
  /** The row above each continuation row. */
  rowsAbove: Map<ImportRow, ImportRow>;
}

function hasTitle(row: ImportRow): boolean {
  return row.getTitleCells().length > 0 || row.getCell('grapes') !== '';
}

function fillEmptyCells(row: ImportRow, sourceRow: ImportRow, fields: Field[]): void {
  for (const field of fields.filter(name => !row.getCell(name) && sourceRow.getCell(name))) {
    row.setCells(field, sourceRow.getCells(field));
    row.isFilledDown = true;
  }
}

/** A row with no title, but another vintage, size or place, continues the wine directly above it. */
function isContinuation(row: ImportRow, rowAbove: ImportRow): boolean {
  const { source, getCell } = row;
  const hasOwnBottles = () =>
    QUANTITY_FIELDS.some(getCell) && (['size', 'location', 'purchaseDate'] as const).some(getCell);
  const hasConflict = (field: Field) =>
    getCell(field) && rowAbove.getCell(field) && getCell(field) !== rowAbove.getCell(field);
  return (
    source.rowNumber === rowAbove.source.rowNumber + 1 &&
    !hasTitle(row) &&
    !WINE_FIELDS.some(hasConflict) &&
    (getCell('vintage') !== '' || hasOwnBottles())
  );
}

/** True if the first column's values stand only in heading rows. */
function hasHeadingColumn({ rows }: ImportTable): boolean {
  const unindentedRows = rows.filter(row => row.source.cells[0]);
  return (
    unindentedRows.every(row => row.skipReason) &&
    unindentedRows.some(row => row.skipReason === HEADING_SKIP_REASON)
  );
}

function findListStructure(
  rows: ImportRow[],
  table: ImportTable,
  hasHeadings: boolean,
): ListStructure {
  const rowsAbove = new Map(
    rows
      .slice(1)
      .map((row, index) => [row, rows[index]] as const)
      .filter(pair => isContinuation(...pair)),
  );
  const namedRows = rows.filter(row => hasTitle(row) || rowsAbove.has(row));
  const columns = findGroupedColumns(namedRows, table);
  const hasOutlineRows = rowsAbove.size > 0 || hasHeadings;
  return { columns, rowsAbove, isConfirmed: areGroupsConfirmed(columns, hasOutlineRows) };
}

/** A group ends where one of an outer column starts. */
function fillColumns(columns: GroupedColumn[]): void {
  const firstRows = new Set<ImportRow>();
  for (const { field, groups } of columns) {
    for (const { firstRow, otherRows } of groups) {
      firstRows.add(firstRow);
      for (const row of takeWhile(otherRows, otherRow => !firstRows.has(otherRow))) {
        fillEmptyCells(row, firstRow, [field]);
      }
    }
  }
}

/**
 * Fills the cells that grouped rows leave empty. Each of `lists` holds the wines of one list.
 * Returns the current answer about empty cells, if a column raises the question.
 */
export function fillGroupedCells(
  lists: ImportRow[][],
  table: ImportTable,
  answers: GroupChoices,
): GroupChoices {
  const hasHeadings = hasHeadingColumn(table);
  const structures = lists.map(rows => findListStructure(rows, table, hasHeadings));
  const groupedLists = structures.filter(({ columns }) => columns.length > 0);
  // The lists of one file follow one convention, so a confirmed list settles its fields for all.
  const listFields = ({ columns }: ListStructure) => columns.map(column => column.field);
  const unconfirmedFields = difference(
    groupedLists.flatMap(listFields),
    groupedLists.filter(list => list.isConfirmed).flatMap(listFields),
  );
  const emptyGroupCells =
    answers.emptyGroupCells ?? (unconfirmedFields.length === 0 ? 'repeat' : 'unknown');
  for (const { columns, rowsAbove } of structures) {
    if (emptyGroupCells === 'repeat') {
      fillColumns(columns);
    }
    rowsAbove.forEach((rowAbove, row) =>
      fillEmptyCells(row, rowAbove, [...WINE_FIELDS, 'vintage']),
    );
  }
  return groupedLists.length > 0 ? { emptyGroupCells } : {};
}
