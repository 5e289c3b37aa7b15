import { inRange, mapValues, pick } from 'lodash';
import { getFraction, getMedian } from '../statistics';
import { describeText, type TextTraits } from '../text/describeText';
import { repairText } from '../text/repairText';
import { tokenizeRow } from '../text/rowTokens';
import type { TextBox } from '../textBox';
import { alignColumns } from './alignColumns';
import { findBlocks } from './blocks';
import { correctPriceRatios } from './correctPriceRatios';
import { findNumberConventions } from './numberConventions';
import { parseRow, type ParsedRow } from './parseRow';
import { areOnSameRow } from './rows';
import { markNoteCells, separateRunInNotes } from './runInNotes';
import { dropStrayNumbers } from './strayNumbers';

/** One printed row of one column. Lengths are in heights of the page's usual text. */
export interface ListLine extends ParsedRow, TextTraits {
  /** The extent of the line's name, without its bin number and price cells. */
  left: number;
  right: number;
  height: number;
  /** A logarithmic measure of size, weight and capitals. Equal styles differ by about 0.1. */
  prominence: number;
  /** The fraction of its letters that are capitals. */
  uppercaseFraction: number;
  confidence: number;
  /** The blank space to the next line of the column; Infinity at the column's ends. */
  gapAbove: number;
  gapBelow: number;
  /** It stood in a margin, beside the next line. */
  isInMargin: boolean;
}

const LENGTH_FIELDS = ['left', 'right', 'centerY', 'height', 'strokeWidth'] as const;
const MIN_CONFIDENCE = 0.5;
/** Text below this fraction of a name's height is small print. */
const SMALL_PRINT_RATIO = 0.8;
const MIN_GLYPH_HEIGHT = 0.55;
const MIN_NOTE_CONFIDENCE = 0.92;
/** Equal gaps are measured within this many heights of each other. */
const GAP_TOLERANCE = 0.4;
const WEIGHT_PROMINENCE = 0.45;
const UPPERCASE_PROMINENCE = 0.1;

/** Converts lengths to heights of the usual text, and drops specks that were read as text. */
function normalizeScale(boxes: TextBox[]): TextBox[] {
  const unit = getMedian(boxes.map(({ height }) => height));
  return boxes
    .map(box => ({ ...box, ...mapValues(pick(box, LENGTH_FIELDS), length => length / unit) }))
    .filter(({ text, height }) => text.length > 2 || height > MIN_GLYPH_HEIGHT);
}

/** The margin of one line can include the end of its neighbor, which is then read twice. */
function dropFragments(boxes: TextBox[]): TextBox[] {
  const isInside = (box: TextBox, other: TextBox) =>
    other.text.length > box.text.length &&
    areOnSameRow(box, other) &&
    inRange((box.left + box.right) / 2, other.left, other.right);
  return boxes.filter(box => !boxes.some(other => isInside(box, other)));
}

function getNameBoxes(row: TextBox[]): TextBox[] {
  const nameBoxes = row.filter(({ text }) => /\p{L}{3}/u.test(text));
  return nameBoxes.length > 0 ? nameBoxes : row;
}

/** Small print beside a name, such as its grapes, would add garbled words and numbers. */
function omitIllegibleNotes(row: TextBox[]): TextBox[] {
  const [name] = getNameBoxes(row);
  return row.filter(
    box =>
      box.confidence >= MIN_NOTE_CONFIDENCE ||
      box.height >= SMALL_PRINT_RATIO * name.height ||
      (!box.text.includes('%') && tokenizeRow(box.text).every(({ kind }) => kind !== 'word')),
  );
}

function measureGap(upperRow: TextBox[] | undefined, lowerRow: TextBox[] | undefined): number {
  if (!upperRow || !lowerRow) {
    return Infinity;
  }
  const [upper] = getNameBoxes(upperRow);
  const [lower] = getNameBoxes(lowerRow);
  return lower.centerY - upper.centerY - (upper.height + lower.height) / 2;
}

function measureUppercase(text: string): number {
  return getFraction(text.match(/\p{L}/gu) ?? [], letter => letter === letter.toUpperCase());
}

/** The last words of a note, such as "red wine", do not read as a sentence by themselves. */
function markNoteEndings(lines: ListLine[]): ListLine[] {
  const markedLines: ListLine[] = [];
  for (const line of lines) {
    const previous = markedLines.at(-1);
    const continuesNote =
      previous !== undefined &&
      (previous.note !== '' || (previous.isProse && previous.prices.length === 0)) &&
      /^\p{Ll}/u.test(line.text) &&
      line.gapAbove < Math.min(previous.gapAbove, line.gapBelow) + GAP_TOLERANCE;
    markedLines.push(continuesNote ? { ...line, isProse: true, isSectionName: false } : line);
  }
  return markedLines;
}

/** Arranges the boxes of a page into lines in reading order. */
export function findLines(pageBoxes: TextBox[]): ListLine[] {
  const boxes = dropFragments(pageBoxes.filter(({ confidence }) => confidence >= MIN_CONFIDENCE));
  const repairedBoxes = dropStrayNumbers(repairText(separateRunInNotes(boxes)));
  const blocks = findBlocks(normalizeScale(alignColumns(repairedBoxes)));
  const conventions = findNumberConventions(blocks.flat());

  const lines = blocks.flatMap(rows =>
    rows.map((row, index) => {
      const parsedRow = parseRow(markNoteCells(omitIllegibleNotes(row)), conventions);
      const traits = describeText(parsedRow.text);
      const nameBoxes = getNameBoxes(row);
      const { left, height, strokeWidth, confidence } = nameBoxes[0];
      const uppercaseFraction = measureUppercase(parsedRow.text);
      const gapBelow = measureGap(row, rows[index + 1]);
      return {
        ...parsedRow,
        ...traits,
        left,
        right: nameBoxes[nameBoxes.length - 1].right,
        height,
        prominence:
          Math.log(height) +
          WEIGHT_PROMINENCE * Math.log(strokeWidth + 0.01) +
          UPPERCASE_PROMINENCE * uppercaseFraction ** 2,
        uppercaseFraction,
        confidence,
        gapAbove: measureGap(rows[index - 1], row),
        gapBelow,
        isInMargin:
          parsedRow.prices.length === 0 &&
          gapBelow < -0.4 &&
          rows[index + 1][0].left > row[0].right,
      };
    }),
  );
  const pagePrices = lines.map(({ prices }) => prices);
  return markNoteEndings(
    lines.map(line => ({ ...line, prices: correctPriceRatios(line.prices, pagePrices) })),
  );
}
