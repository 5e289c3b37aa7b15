import { MAX_IMPORT_ROWS } from '@corklight/core/transfer/imports';
import meanBy from 'lodash/meanBy';
import {
  assertRowCount,
  HEADER_SEARCH_ROW_COUNT,
} from '../../../../../server_core/tables/readTable';
import { isDate, isText } from '../columns/cellShapes';
import { isCategoryText } from '../values/parseWineFacts';
import { isEmptySlot } from '../values/stockWords';
import { countFilledCells, hasTitleField, listHeaderFields } from './findLayout';
import type { SheetTable, TableRow } from './findTables';
import type { SheetRow } from './worksheet';

/** Matches "3", "B", "B3" and "Column 3". */
const POSITION_PATTERN = /^(\p{L}+\.? ?#?\d{1,2}|\d{1,2}|(\p{L}+\.? )?[A-Z])$/u;
const VINTAGE_PATTERN = /\b((19|20)\d\d|NV)\b|['’]\d\d\b/;
const MAX_NAME_LENGTH = 120;
const MIN_POSITION_COUNT = 3;
const MIN_WINE_CELL_SHARE = 0.7;

function isWineWithVintage(cell = ''): boolean {
  return (
    cell.length <= MAX_NAME_LENGTH && VINTAGE_PATTERN.test(cell) && isText(cell) && !isDate(cell)
  );
}

function isPositionRow(cells: string[]): boolean {
  return (
    cells.filter(cell => POSITION_PATTERN.test(cell)).length >= MIN_POSITION_COUNT &&
    cells.slice(1).every(cell => !cell || POSITION_PATTERN.test(cell))
  );
}

/** In a table only one column names wines. In a map nearly all cells do. */
function isRackMap(cellRows: string[][]): boolean {
  if (cellRows.some(cells => hasTitleField(listHeaderFields(cells)) && !isPositionRow(cells))) {
    return false;
  }
  const slotRows = cellRows
    .slice(1)
    .filter(cells => !isPositionRow(cells))
    .map(cells => cells.slice(1).filter(cell => !isEmptySlot(cell)));
  const hasPositions = isPositionRow(cellRows[0] ?? []);
  const isWine = hasPositions ? isText : isWineWithVintage;
  return (
    cellRows.some(cells => cells.filter(isWine).length > 1) &&
    meanBy(slotRows.flat(), isWine) >= MIN_WINE_CELL_SHARE
  );
}

/** Turns a grid with a bottle in each cell into a row for each bottle. Returns null for a table. */
export function unpivotRackMap(sheetRows: SheetRow[]): SheetTable | null {
  const gridRows = sheetRows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter(row => countFilledCells(row.cells) > 1);
  if (!isRackMap(gridRows.map(row => row.cells))) {
    return null;
  }
  const [firstRow] = gridRows;
  const isLabelRow = (row?: SheetRow) =>
    row && (row === firstRow ? !row.cells.some(isWineWithVintage) : isPositionRow(row.cells));
  const hasSeveralRacks = sheetRows.filter(isLabelRow).length > 1;
  const hasCategoryLabels = firstRow.cells.filter(Boolean).every(isCategoryText);
  const firstIndex = Math.min(...gridRows.map(({ cells }) => cells.findIndex(Boolean)));
  const hasRowLabels =
    !/^(\D+ )?[1A]$/.test(firstRow.cells[firstIndex]) ||
    /^(\D+ ?)?[1A]$/.test(firstRow.cells[firstIndex + 1]);
  const labelIndex =
    hasRowLabels && !gridRows.some(({ cells }) => isWineWithVintage(cells[firstIndex]))
      ? firstIndex
      : -1;

  const rows: TableRow[] = [];
  let rackName = '';
  let columnLabels: string[] = [];
  sheetRows.forEach((row, rowIndex) => {
    const { cells } = row;
    const isTitle = countFilledCells(cells) === 1 && isLabelRow(sheetRows[rowIndex + 1]);
    if (row.rowNumber < firstRow.rowNumber || (isTitle && !cells.some(isWineWithVintage))) {
      rackName = hasSeveralRacks ? cells.join('') : '';
    } else if (isLabelRow(row)) {
      columnLabels = cells;
      rackName = (hasSeveralRacks && cells[labelIndex]) || rackName;
    } else {
      for (const [index, cell] of cells.entries()) {
        if (index > labelIndex && !isEmptySlot(cell)) {
          const labels = [rackName, cells[labelIndex], columnLabels[index]].filter(Boolean);
          rows.push({ ...row, defect: null, cells: [cell, labels.join(', ')] });
        }
      }
      assertRowCount(rows.length, MAX_IMPORT_ROWS);
    }
  });
  // Without a header, the cells decide whether the labels are types, countries or regions.
  return { titles: [], header: ['Wine', hasCategoryLabels ? '' : 'Location'], rows };
}
