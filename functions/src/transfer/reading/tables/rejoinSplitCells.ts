import { areMostCells } from '../columns/cellShapes';
import { findKnownField } from '../columns/columnKeys';
import { getColumnMeaning } from '../columns/columnNames';
import type { SheetRow } from './worksheet';

const SAMPLE_ROW_COUNT = 100;
const MAX_COLUMN_COUNT = 50;

function isNumber(cell: string): boolean {
  return /^(\p{Sc}?[\d.,]+|NV)$/u.test(cell);
}

/** Rejoins text that an unquoted comma split, where the columns of numbers leave one way to do so. */
export function rejoinSplitCells(rows: SheetRow[], header: string[]): void {
  const isOverlong = ({ cells }: SheetRow) => cells.length > header.length;
  const overlongRows = header.length <= MAX_COLUMN_COUNT ? rows.filter(isOverlong) : [];
  if (overlongRows.length === 0) {
    return;
  }
  const sampleRows = rows.filter(row => !isOverlong(row)).slice(0, SAMPLE_ROW_COUNT);
  const areNumberColumns = header.map((_name, index) =>
    areMostCells(sampleRows.map(row => row.cells[index]).filter(Boolean), isNumber),
  );
  const endsWithNote = getColumnMeaning(findKnownField(header.at(-1) ?? '') ?? 'detail') === 'note';
  for (const row of areNumberColumns.includes(true) ? overlongRows : []) {
    const partCount = row.cells.length - header.length + 1;
    const fitsColumns = (start: number) =>
      !areNumberColumns[start] &&
      row.cells.slice(start, start + partCount).every(cell => cell && !isNumber(cell)) &&
      areNumberColumns.every((isNumberColumn, index) => {
        const cell = row.cells[index > start ? index + partCount - 1 : index];
        return !cell || isNumber(cell) === isNumberColumn;
      });
    const starts = [...header.keys()].filter(fitsColumns);
    const start = starts.at(-1) ?? 0;
    if (starts.length === 1 || (endsWithNote && start === header.length - 1)) {
      row.cells.splice(start, partCount, row.cells.slice(start, start + partCount).join(', '));
    }
  }
}
