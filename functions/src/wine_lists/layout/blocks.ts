import { difference, minBy, partition } from 'lodash';
import { getQuantile } from '../statistics';
import type { TextBox } from '../textBox';
import { splitColumns, type ClassifiedBox } from './columns';
import { groupRows } from './rows';

/** A margin column holds headings if it has text beside at most this fraction of the entries. */
const MAX_MARGIN_FRACTION = 0.6;
const MAX_PRICE_OFFSET = 1.25;

/** Joins prices that stand a little above or below a name, but clear of it, to its row. */
function attachLoosePrices(rows: ClassifiedBox[][]): ClassifiedBox[][] {
  const [namedRows, numberRows] = partition(rows, row => row.some(box => box.hasName));
  const pricesByRow = new Map<ClassifiedBox[], ClassifiedBox[]>();
  for (const numbers of numberRows.filter(row => row.some(box => box.hasPrice))) {
    const getDistance = ([name]: ClassifiedBox[]) => Math.abs(name.centerY - numbers[0].centerY);
    const row = minBy(namedRows, getDistance);
    if (
      row &&
      getDistance(row) < MAX_PRICE_OFFSET &&
      !pricesByRow.has(row) &&
      row.every(box => box.right < numbers[0].left)
    ) {
      pricesByRow.set(row, numbers);
    }
  }
  return difference(rows, [...pricesByRow.values()]).map(row => [
    ...row,
    ...(pricesByRow.get(row) ?? []),
  ]);
}

/** Finds the headings or producers that stand in a margin, beside the first of their entries. */
function findMarginHeadings(rows: ClassifiedBox[][]): ClassifiedBox[] {
  const entryRows = rows.filter(row => row.some(box => box.hasPrice || box.hasVintage));
  const names = entryRows.map(row => row.filter(box => box.hasName)).filter(row => row.length > 0);
  const pairs = names.filter(([first, second]) => second && !first.hasPrice && !first.hasVintage);
  const marginRight = getQuantile(
    pairs.map(([first]) => first.right),
    0.5,
  );
  const [marginRows, indentedRows] = partition(names, ([first]) => first.left < marginRight);
  const isMargin =
    indentedRows.length >= 2 &&
    marginRows.length <= MAX_MARGIN_FRACTION * entryRows.length &&
    marginRows.filter(row => pairs.includes(row)).length >= 0.8 * marginRows.length;
  return isMargin ? marginRows.filter(row => row.length > 1).map(([first]) => first) : [];
}

/**
 * Splits a page into blocks of rows, in reading order: a column is read to its end before the next
 * one. A heading in a margin gets a row of its own, above the entry that it stood beside.
 */
export function findBlocks(boxes: TextBox[]): TextBox[][][] {
  return splitColumns(boxes).map(block => {
    const rows = attachLoosePrices(groupRows(block));
    const marginHeadings = findMarginHeadings(rows);
    return rows.flatMap(row =>
      marginHeadings.includes(row[0]) ? [[row[0]], row.slice(1)] : [row],
    );
  });
}
