import { range } from 'lodash';
import { findSpans } from './inkProfile';
import { STRIP_HEIGHT, type LineStrip } from './lineStrip';

/** Rules are often fainter than text. */
const INK_THRESHOLD = 0.3;
/** A rule crosses at least this fraction of a strip's height. */
const MIN_RULE_COVERAGE = 0.88;
/** Within this many rows of the center, the serifs of blurred letters can join into a line. */
const TEXT_RADIUS = STRIP_HEIGHT / 4;

function eraseVerticalRules({ ink, width }: LineStrip): void {
  const rowOffsets = range(0, ink.length, width);
  const hasInk = (index: number) => ink[index] > INK_THRESHOLD;
  const isRule = (column: number) =>
    (hasInk(column) || hasInk(ink.length - width + column)) &&
    rowOffsets.filter(offset => hasInk(offset + column)).length >= MIN_RULE_COVERAGE * STRIP_HEIGHT;
  for (const { start, end } of findSpans({ start: 0, end: width }, isRule)) {
    for (const offset of rowOffsets) {
      ink.fill(0, offset + Math.max(0, start - 2), offset + Math.min(width, end + 2));
    }
  }
}

function eraseHorizontalRules({ ink, width }: LineStrip): void {
  const minLength = Math.min(2 * STRIP_HEIGHT, 0.6 * width);
  const outerRows = range(STRIP_HEIGHT).filter(
    row => Math.abs(row - STRIP_HEIGHT / 2) > TEXT_RADIUS,
  );
  for (const row of outerRows) {
    const rowInk = ink.subarray(row * width, (row + 1) * width);
    findSpans({ start: 0, end: width }, column => rowInk[column] > INK_THRESHOLD)
      .filter(({ start, end }) => end - start >= minLength)
      .forEach(({ start, end }) => rowInk.fill(0, start, end));
  }
}

/** Erases the lines of tables, frames and underlines, which would be measured as letters. */
export function eraseRules(strip: LineStrip): void {
  eraseVerticalRules(strip);
  eraseHorizontalRules(strip);
}
