import { inRange, maxBy, partition, sortBy, sumBy, uniqBy } from 'lodash';
import { getMedian, getQuantile } from '../statistics';
import { isFormattedAmount, isNameWord, tokenizeRow } from '../text/rowTokens';
import type { TextBox } from '../textBox';
import { areOnSameRow, groupRows } from './rows';

export interface ClassifiedBox extends TextBox {
  hasName: boolean;
  hasPrice: boolean;
  hasVintage: boolean;
}

type CountEntries = (boxes: ClassifiedBox[]) => number;

/** Each side of a gutter needs this many entries. */
const MIN_COLUMN_ENTRY_COUNT = 2;
const MAX_LINES_PER_ENTRY = 7;
const MIN_NAMED_PRICE_FRACTION = 0.45;
/** If more names than this end in a number, for each price cell, those numbers are prices too. */
const MAX_NUMBERED_NAME_RATIO = 0.4;
/** In heights of the usual text. */
const MAX_BIN_INDENT = 1.2;

function classifyBox(box: TextBox): ClassifiedBox {
  const tokens = tokenizeRow(box.text);
  const trailingTokens = tokens.slice(tokens.findLastIndex(isNameWord) + 1);
  return {
    ...box,
    hasName: !box.isNote && tokens.some(isNameWord),
    hasPrice:
      tokens.some(isFormattedAmount) || trailingTokens.some(({ kind }) => kind === 'amount'),
    hasVintage: tokens.some(({ kind }) => kind === 'year' || kind === 'nonVintage'),
  };
}

/** Where prices have columns, a bare number that ends a name outside them is no price: "Bin 389". */
function unmarkNameNumbers(page: ClassifiedBox[]): ClassifiedBox[] {
  const priceCells = groupRows(page)
    .map(row => row[row.length - 1])
    .filter(box => box.hasPrice && !box.hasName);
  const numberedNames = page.filter(
    ({ text, right, hasName, hasPrice }) =>
      hasName &&
      hasPrice &&
      /[^\d$£€¤.,/| ] ?\d+[?°"”']?$/.test(text) &&
      priceCells.every(cell => Math.abs(cell.right - right) > cell.height),
  );
  return numberedNames.length <= MAX_NUMBERED_NAME_RATIO * priceCells.length
    ? page.map(box => (numberedNames.includes(box) ? { ...box, hasPrice: false } : box))
    : page;
}

function countNames(boxes: ClassifiedBox[]): number {
  return boxes.filter(box => box.hasName).length;
}

/** Counts the priced entries of one side of a gutter; 0 if its prices are cut off from their names. */
function countPricedEntries(boxes: ClassifiedBox[]): number {
  const namesLeft = getMedian(boxes.filter(box => box.hasName).map(box => box.left));
  const isBinNumber = (box: ClassifiedBox) => box.right < namesLeft && /^\w+\.?$/.test(box.text);
  const rows = groupRows(boxes.filter(box => !isBinNumber(box)));
  const hasName = (row?: ClassifiedBox[]) => row?.some(box => box.hasName);
  const hasPrice = (row: ClassifiedBox[]) => row.some(box => box.hasPrice);
  const { length } = rows.filter(
    (row, index) => hasPrice(row) && (hasName(row) || hasName(rows[index - 1])),
  );
  return length >= MIN_NAMED_PRICE_FRACTION * rows.filter(hasPrice).length ? length : 0;
}

/** Entries are counted by their prices, or on a page without prices by their vintages or names. */
function selectEntryCounter(page: ClassifiedBox[]): CountEntries {
  const countVintages = (boxes: ClassifiedBox[]) => boxes.filter(box => box.hasVintage).length;
  const minCount = countNames(page) / (2 * MAX_LINES_PER_ENTRY);
  if (page.filter(box => box.hasPrice).length > Math.max(2, minCount, countVintages(page) / 3)) {
    return countPricedEntries;
  }
  return countVintages(page) > 2 * minCount ? countVintages : countNames;
}

/** Counts the entries that both sides of `x` have. A table has its prices on one side only. */
function scoreGutter(boxes: ClassifiedBox[], x: number, countEntries: CountEntries): number {
  const sides = partition(boxes, box => box.right <= x);
  const nameCount = Math.min(...sides.map(countNames));
  if (nameCount < MIN_COLUMN_ENTRY_COUNT) {
    return 0;
  }
  const entryCount = Math.min(...sides.map(countEntries));
  return entryCount >= Math.max(MIN_COLUMN_ENTRY_COUNT, nameCount / MAX_LINES_PER_ENTRY)
    ? entryCount
    : 0;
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
function findGutter(boxes: ClassifiedBox[], countEntries: CountEntries): number | undefined {
  const positions = uniqBy(
    boxes.filter(box => box.hasName).map(box => box.left - box.height / 2),
    x => Math.round(2 * x),
  );
  const candidates = sortBy(positions, x => -x).map(x => {
    const bands = findBands(boxes, box => isCrossing(box, x));
    return { x, score: sumBy(bands, band => scoreGutter(band, x, countEntries)) };
  });
  const rows = groupRows(boxes);
  // A gutter inside a group of price columns leaves prices in front of the next column's names.
  // Bin numbers stand there too, but they start at the gutter, under the column's headings.
  const countCutRows = (x: number) =>
    rows
      .map(row => row.filter(box => box.left >= x))
      .filter(([first, ...rest]) => first?.hasPrice && !first.hasName && countNames(rest) > 0)
      .filter(([number]) => !/^\d+\.?$/.test(number.text) || number.left - x > MAX_BIN_INDENT)
      .length;
  return maxBy(
    candidates.filter(({ score }) => score > 0),
    ({ x, score }) => score - countCutRows(x) - boxes.filter(box => isCrossing(box, x)).length,
  )?.x;
}

/** Finds the first run of rows that is set in two columns, and the x between the columns. */
function findColumnBand(boxes: ClassifiedBox[], countEntries: CountEntries) {
  const x = findGutter(boxes, countEntries);
  if (x === undefined) {
    return null;
  }
  const leftEnds = boxes.map(box => box.right).filter(right => right <= x);
  const gutterCenter = (getQuantile(leftEnds, 0.9) + x) / 2;
  const isCenteredHeading = ({ left, right, hasName, hasPrice }: ClassifiedBox) =>
    hasName && !hasPrice && Math.abs((left + right) / 2 - gutterCenter) < (right - left) / 4;
  const bands = findBands(
    boxes,
    box => (isCrossing(box, x) && box.left < gutterCenter) || isCenteredHeading(box),
  );
  const band = bands.find(candidate => scoreGutter(candidate, x, countEntries) > 0);
  return band ? { x, band: trimBand(band, x) } : null;
}

/** Moves the gutter to the left of the right column's bin numbers and vintages. */
function includeLeadingNumbers(band: ClassifiedBox[], x: number): number {
  const rows = groupRows(band);
  const leadingNumbers = rows.flatMap(row => {
    const index = row.findIndex(box => box.left >= x) - 1;
    const number = row[index];
    if (!number || number.hasName) {
      return [];
    }
    const gapAfter = row[index + 1].left - number.right;
    const previous = row[index - 1];
    const isBeyondPrices = band.some(
      box => box.hasPrice && !box.hasName && inRange(number.left - box.right, gapAfter, x / 2),
    );
    const isFree =
      !previous ||
      ((previous.hasPrice || isBeyondPrices) && number.left - previous.right > gapAfter);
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

function splitAtGutters(boxes: ClassifiedBox[], countEntries: CountEntries): ClassifiedBox[][] {
  const columnBand = findColumnBand(boxes, countEntries);
  if (!columnBand) {
    return boxes.length > 0 ? [boxes] : [];
  }
  const x = includeLeadingNumbers(columnBand.band, columnBand.x);
  const [band, others] = partition(boxes, box => columnBand.band.includes(box));
  const [above, below] = partition(others, box => box.centerY < band[0].centerY);
  const [left, right] = partition(band, box => box.right <= x);
  return left.length > 0 && right.length > 0
    ? [above, left, right, below].flatMap(part => splitAtGutters(part, countEntries))
    : [boxes];
}

/** Splits a page into columns and full-width parts, in reading order. */
export function splitColumns(boxes: TextBox[]): ClassifiedBox[][] {
  const page = unmarkNameNumbers(sortBy(boxes, 'centerY').map(classifyBox));
  return splitAtGutters(page, selectEntryCounter(page));
}
