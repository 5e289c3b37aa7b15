import { difference, maxBy, minBy, partition, sortBy, sumBy, uniqBy } from 'lodash';
import { getQuantile } from '../statistics';
import { isFormattedAmount, isNameWord, tokenizeRow } from '../text/rowTokens';
import type { TextBox } from '../textBox';
import { areOnSameRow, groupRows } from './rows';

interface ClassifiedBox extends TextBox {
  hasName: boolean;
  hasPrice: boolean;
  hasVintage: boolean;
}

/** Each side of a gutter needs this many entries. */
const MIN_COLUMN_ENTRY_COUNT = 2;
/** A margin column holds headings if it has text beside at most this fraction of the entries. */
const MAX_MARGIN_FRACTION = 0.6;
const MAX_PRICE_OFFSET = 1.25;

function classifyBox(box: TextBox): ClassifiedBox {
  const tokens = tokenizeRow(box.text);
  const trailingTokens = tokens.slice(tokens.findLastIndex(isNameWord) + 1);
  return {
    ...box,
    hasName: tokens.some(isNameWord),
    hasPrice:
      tokens.some(isFormattedAmount) || trailingTokens.some(({ kind }) => kind === 'amount'),
    hasVintage: tokens.some(({ kind }) => kind === 'year' || kind === 'nonVintage'),
  };
}

/** Counts the entries that both sides of `x` have. A table has its prices on one side only. */
function scoreGutter(boxes: ClassifiedBox[], x: number): number {
  const [leftBoxes, rightBoxes] = partition(boxes, box => box.right <= x);
  const rightNames = rightBoxes.filter(box => box.hasName);
  const countPairs = (predicate: (box: ClassifiedBox) => boolean) =>
    Math.min(...[leftBoxes, rightBoxes].map(side => side.filter(predicate).length));
  const hasNumbers =
    boxes.filter(box => box.hasPrice || box.hasVintage).length > rightNames.length / 3;
  const entryCount = hasNumbers
    ? Math.max(
        countPairs(box => box.hasPrice),
        countPairs(box => box.hasVintage),
      )
    : Infinity;
  const nameCount = countPairs(box => box.hasName);
  const score = Math.min(entryCount, nameCount);
  const arePricesDetached =
    leftBoxes.filter(box => box.hasName).length <
    groupRows(leftBoxes.filter(box => box.hasPrice)).length / 3;
  return score >= Math.max(MIN_COLUMN_ENTRY_COUNT, nameCount / 6) && !arePricesDetached ? score : 0;
}

/** Splits boxes, ordered from top to bottom, at each one that spans the gutter. */
function findBands(boxes: ClassifiedBox[], isSpanning: (box: ClassifiedBox) => boolean) {
  const bands: ClassifiedBox[][] = [[]];
  const spanningBoxes = boxes.filter(isSpanning);
  for (const box of boxes) {
    if (spanningBoxes.some(spanningBox => areOnSameRow(box, spanningBox))) {
      bands.push([]);
    } else {
      bands[bands.length - 1].push(box);
    }
  }
  return bands.filter(band => band.length > 0);
}

/** Drops the full-width rows at both ends of a band: a name on the left, its price on the right. */
function trimBand(band: ClassifiedBox[], x: number): ClassifiedBox[] {
  const rows = groupRows(band);
  const hasRightName = (row: ClassifiedBox[]) => row.some(box => box.hasName && box.left >= x);
  const isFullWidth = (row: ClassifiedBox[]) =>
    row.some(box => box.hasName) &&
    row.some(box => box.hasPrice && box.left >= x) &&
    !row.some((box, index) => box.hasPrice && box.right <= x && (index > 0 || box.hasName));
  const firstIndex = rows.findIndex(hasRightName);
  const lastIndex = rows.findLastIndex(hasRightName);
  const startIndex = rows.slice(0, firstIndex).findLastIndex(isFullWidth) + 1;
  const trailingRows = rows.slice(lastIndex + 1).filter(isFullWidth);
  return rows
    .slice(startIndex, trailingRows.length > 1 ? rows.indexOf(trailingRows[0]) : undefined)
    .flat();
}

function isCrossing(box: TextBox, x: number): boolean {
  return box.left < x && box.right > x;
}

/** Returns the rightmost of the best gutters, so that prices stay with the column on their left. */
function findGutter(boxes: ClassifiedBox[]): number | undefined {
  const positions = uniqBy(
    boxes.map(box => box.left - box.height / 2),
    x => Math.round(2 * x),
  );
  const candidates = sortBy(positions, x => -x).map(x => {
    const bands = findBands(boxes, box => isCrossing(box, x));
    return { x, score: sumBy(bands, band => scoreGutter(band, x)) };
  });
  return maxBy(
    candidates.filter(({ score }) => score > 0),
    ({ x, score }) => score - boxes.filter(box => isCrossing(box, x)).length,
  )?.x;
}

/** Finds the first run of rows that is set in two columns, and the x between the columns. */
function findColumnBand(boxes: ClassifiedBox[]) {
  const x = findGutter(boxes);
  if (x === undefined) {
    return null;
  }
  const leftEnds = boxes.map(box => box.right).filter(right => right <= x);
  const gutterCenter = (getQuantile(leftEnds, 0.9) + x) / 2;
  const isCenteredHeading = ({ left, right, hasName, hasPrice }: ClassifiedBox) =>
    hasName && !hasPrice && Math.abs((left + right) / 2 - gutterCenter) < (right - left) / 4;
  const bands = findBands(boxes, box => isCrossing(box, x) || isCenteredHeading(box));
  const band = bands.find(candidate => scoreGutter(candidate, x) > 0);
  return band ? { x, band: trimBand(band, x) } : null;
}

/** Moves the gutter to the left of the right column's bin numbers and vintages. */
function includeLeadingNumbers(band: ClassifiedBox[], x: number): number {
  const rows = groupRows(band);
  const leadingNumbers = rows.flatMap(row => {
    const index = row.findIndex(box => box.left >= x) - 1;
    const number = row[index];
    if (!number || number.hasName || !/^\w+\.?$/.test(number.text)) {
      return [];
    }
    const gapAfter = row[index + 1].left - number.right;
    const previous = row[index - 1];
    const isFree = !previous || (previous.hasPrice && number.left - previous.right > gapAfter);
    return isFree && gapAfter < 4 * number.height ? [number] : [];
  });
  const rightEntryCount = rows.filter(row => row.some(box => box.hasPrice && box.left >= x)).length;
  return leadingNumbers.length > Math.max(1, rightEntryCount / 2)
    ? getQuantile(
        leadingNumbers.map(box => box.left),
        0.5,
      )
    : x;
}

function splitColumns(boxes: ClassifiedBox[]): ClassifiedBox[][] {
  const columnBand = findColumnBand(boxes);
  if (!columnBand) {
    return boxes.length > 0 ? [boxes] : [];
  }
  const x = includeLeadingNumbers(columnBand.band, columnBand.x);
  const [band, others] = partition(boxes, box => columnBand.band.includes(box));
  const [above, below] = partition(others, box => box.centerY < band[0].centerY);
  const [left, right] = partition(band, box => box.right <= x);
  return left.length > 0 && right.length > 0
    ? [above, left, right, below].flatMap(splitColumns)
    : [boxes];
}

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
  return splitColumns(sortBy(boxes, 'centerY').map(classifyBox)).map(block => {
    const rows = attachLoosePrices(groupRows(block));
    const marginHeadings = findMarginHeadings(rows);
    return rows.flatMap(row =>
      marginHeadings.includes(row[0]) ? [[row[0]], row.slice(1)] : [row],
    );
  });
}
