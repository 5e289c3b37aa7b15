import { difference, maxBy, meanBy, minBy, partition, range, sortBy, sumBy } from 'lodash';
import { getMedian, getQuantile } from '../statistics';
import type { TextBox } from '../textBox';
import { splitColumns, type ClassifiedBox } from './columns';
import { areStacked, groupRows } from './rows';

type Row = ClassifiedBox[];

/** A margin column holds headings if it has text beside at most this fraction of the entries. */
const MAX_MARGIN_FRACTION = 0.6;
/** How far a row can drift vertically for each unit of blank space that it crosses. */
const MAX_DRIFT = 0.025;
/** Rows that are closer than this many heights overlap, so they are parts of one row. */
const MAX_OVERLAP_DISTANCE = 1.25;
/** The lines of one cell are closer than this fraction of the distance between two entries. */
const MAX_WRAP_DISTANCE_RATIO = 0.85;
/** The lines of one cell start within this many heights of each other. */
const MAX_CELL_INDENT = 0.6;

function hasName(row: Row): boolean {
  return row.some(box => box.hasName);
}

function hasPrice(row: Row): boolean {
  return row.some(box => box.hasPrice);
}

function getDistance(first: Row, second: Row): number {
  return Math.abs(meanBy(first, 'centerY') - meanBy(second, 'centerY'));
}

/**
 * Shifts a distant price column to where most of its prices are level with a name. The page's curl
 * is measured on text, so it is uncertain across a wide blank space.
 */
function alignPriceColumn(boxes: ClassifiedBox[]): ClassifiedBox[] {
  const names = boxes.filter(box => box.hasName);
  const namesRight = getQuantile(
    names.map(box => box.right),
    0.8,
  );
  const [numbers, others] = partition(boxes, box => !box.hasName && box.left > namesRight);
  if (numbers.length < 5 || names.length === 0) {
    return boxes;
  }
  const maxShift = MAX_DRIFT * (getMedian(numbers.map(box => box.left)) - namesRight);
  const measureFit = (y: number) =>
    Math.max(...names.map(name => Math.exp(-((3 * (name.centerY - y)) ** 2))));
  const bestShift = maxBy(
    range(-10, 11).map(step => (maxShift * step) / 10),
    shift => sumBy(numbers, box => measureFit(box.centerY + shift)) - Math.abs(shift),
  );
  return [...others, ...numbers.map(box => ({ ...box, centerY: box.centerY + (bestShift ?? 0) }))];
}

/** Joins prices that stand a little above or below a name, but clear of it, to its row. */
function attachLoosePrices(rows: Row[]): Row[] {
  const [namedRows, numberRows] = partition(rows, hasName);
  const pricesByRow = new Map<Row, Row>();
  for (const numbers of numberRows.filter(hasPrice)) {
    const row = minBy(namedRows, namedRow => getDistance(namedRow, numbers));
    const isBeside = row?.every(box => box.right < numbers[0].left);
    if (
      row &&
      isBeside &&
      getDistance(row, numbers) < MAX_OVERLAP_DISTANCE &&
      !pricesByRow.has(row)
    ) {
      pricesByRow.set(row, numbers);
    }
  }
  return difference(rows, [...pricesByRow.values()]).map(row => [
    ...row,
    ...(pricesByRow.get(row) ?? []),
  ]);
}

/** Joins a table row whose two-line cells stand half a line above and below its other cells. */
function joinWrappedCells(rows: Row[]): Row[] {
  const joinedRows = [...rows];
  for (let index = 1; index < joinedRows.length - 1; index++) {
    const [above, row, below] = joinedRows.slice(index - 1, index + 2);
    const isWrapped =
      above.some(upper => below.some(lower => areStacked(upper, lower))) &&
      [above, below].every(
        other => !hasPrice(other) && getDistance(other, row) < MAX_OVERLAP_DISTANCE,
      ) &&
      row.every(box => [...above, ...below].every(other => !areStacked(box, other)));
    if (isWrapped) {
      const getColumnX = (box: TextBox) =>
        (above.find(upper => areStacked(upper, box)) ?? box).left;
      const cells = sortBy([...above, ...row, ...below], getColumnX);
      joinedRows.splice(
        index - 1,
        3,
        cells.map(box => ({ ...box, centerY: row[0].centerY })),
      );
    }
  }
  return joinedRows;
}

/** Appends the further lines of a table row's cells to their first lines, which are level with its price. */
function joinTopAlignedCells(rows: Row[]): Row[] {
  const entryDistance = getMedian(
    rows.slice(1).flatMap((row, index) => (hasPrice(row) ? getDistance(row, rows[index]) : [])),
  );
  const startsAlike = (first: TextBox, second: TextBox) =>
    Math.abs(first.left - second.left) < MAX_CELL_INDENT;
  const joinedRows: Row[] = [];
  for (const [index, row] of rows.entries()) {
    const cells = joinedRows.at(-1) ?? [];
    const isJoining = cells !== rows[index - 1];
    const continuesCells =
      hasPrice(cells) &&
      !hasPrice(row) &&
      (row.length > 1 || isJoining) &&
      getDistance(row, rows[index - 1]) < MAX_WRAP_DISTANCE_RATIO * entryDistance &&
      row.every(box => cells.some(cell => !cell.hasPrice && startsAlike(cell, box)));
    if (continuesCells) {
      joinedRows[joinedRows.length - 1] = cells.map(cell => {
        const line = row.find(box => startsAlike(cell, box));
        return line ? { ...cell, text: `${cell.text} ${line.text}` } : cell;
      });
    } else {
      joinedRows.push(row);
    }
  }
  return joinedRows;
}

/** Finds the headings or producers that stand in a margin, beside the first of their entries. */
function findMarginHeadings(rows: Row[]): ClassifiedBox[] {
  const entryRows = rows.filter(row => row.some(box => box.hasPrice || box.hasVintage));
  const names = entryRows.filter(hasName).map(row => row.filter(box => box.hasName));
  const entriesLeft = getQuantile(
    names.map(([first]) => first.left),
    (1 + MAX_MARGIN_FRACTION) / 2,
  );
  const pairs = names.filter(
    ([first, second]) =>
      second && !first.hasPrice && !first.hasVintage && first.right < entriesLeft,
  );
  const marginRight = getMedian(pairs.map(([first]) => first.right));
  const [marginRows, indentedRows] = partition(names, ([first]) => first.left < marginRight);
  const isMargin =
    pairs.length > 0 &&
    indentedRows.length >= 2 &&
    marginRows.length <= MAX_MARGIN_FRACTION * entryRows.length &&
    marginRows.filter(row => pairs.includes(row)).length >= 0.8 * marginRows.length;
  if (!isMargin) {
    return [];
  }
  const namesLeft = getMedian(indentedRows.map(([first]) => first.left));
  return rows
    .map(([first]) => first)
    .filter(box => box.hasName && box.left < marginRight && box.right < namesLeft);
}

/** Gives each margin heading a row of its own, above the entry that it stands beside. */
function separateMarginHeadings(rows: Row[]): Row[] {
  const headings = findMarginHeadings(rows);
  const bodyRows = rows.map(row => difference(row, headings)).filter(row => row.length > 0);
  const findNearestRow = (heading: ClassifiedBox) =>
    minBy(bodyRows, row => getDistance(row, [heading]));
  const nearestRows = headings.map(findNearestRow);
  return bodyRows.flatMap(row => [
    ...headings
      .filter((_, index) => nearestRows[index] === row)
      .map(heading => [{ ...heading, centerY: row[0].centerY }]),
    row,
  ]);
}

/**
 * Splits a page into blocks of rows, in reading order: a column is read to its end before the next
 * one. The lengths of `boxes` are in heights of the page's usual text.
 */
export function findBlocks(boxes: TextBox[]): TextBox[][][] {
  return splitColumns(boxes)
    .map(alignPriceColumn)
    .map(groupRows)
    .map(attachLoosePrices)
    .map(joinWrappedCells)
    .map(joinTopAlignedCells)
    .map(separateMarginHeadings);
}
