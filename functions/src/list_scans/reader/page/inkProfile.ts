import { range, takeWhile } from 'lodash';
import { getQuantile } from '../statistics';
import type { GlyphIndents } from '../textBox';
import { STRIP_HEIGHT, type LineStrip } from './lineStrip';

/** Columns or rows of a strip. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** A part of a strip between wide gaps or leaders. All values are in strip pixels. */
export interface InkCell extends Span {
  /** The runs of columns that have ink: letters, or groups of letters that touch. */
  glyphs: (Span & { height: number })[];
  baseline: number;
  /** The height of the capitals. */
  height: number;
  strokeWidth: number;
}

const INK_THRESHOLD = 0.45;
/** Ink that spans less than this fraction of the line's height is punctuation or a leader. */
const MIN_LETTER_HEIGHT = 0.4;
/** A gap or leader of this many heights separates two cells. */
const MIN_CELL_GAP = 1.3;
/** The top and the bottom of a glyph are each this fraction of its height. */
const GLYPH_EDGE_FRACTION = 0.12;

export function findSpans(
  bounds: Span,
  isIncluded: (index: number) => boolean,
  maxGap = 0,
): Span[] {
  const spans: Span[] = [];
  for (let index = bounds.start; index < bounds.end; index++) {
    if (!isIncluded(index)) {
      continue;
    }
    const previous = spans.at(-1);
    if (previous && index - previous.end <= maxGap) {
      previous.end = index + 1;
    } else {
      spans.push({ start: index, end: index + 1 });
    }
  }
  return spans;
}

/** Returns the rows of the strip's own line, without the parts of the lines above and below. */
function findLineRows({ ink, width }: LineStrip): Span {
  const counts = range(STRIP_HEIGHT).map(row => {
    let count = 0;
    for (let index = row * width; index < (row + 1) * width; index++) {
      count += ink[index] > INK_THRESHOLD ? 1 : 0;
    }
    return count;
  });
  const findEmptiestRow = (rows: number[]) =>
    rows.reduce((best, row) => (counts[row] < counts[best] ? row : best));
  const coreRadius = STRIP_HEIGHT / 8;
  return {
    start: findEmptiestRow(range(STRIP_HEIGHT / 2 - coreRadius, -1)),
    end: findEmptiestRow(range(STRIP_HEIGHT / 2 + coreRadius, STRIP_HEIGHT)),
  };
}

/** Measures the lower half of the letters, which has mostly stems in capitals and in lowercase. */
export function measureStrokeWidth(
  { ink, width }: LineStrip,
  columns: Span,
  { baseline, height }: Pick<InkCell, 'baseline' | 'height'>,
): number {
  const rows = {
    start: Math.round(baseline - 0.45 * height),
    end: Math.round(baseline - 0.2 * height) + 1,
  };
  let area = 0;
  let crossingCount = 1;
  for (let row = rows.start; row < rows.end; row++) {
    for (let index = row * width + columns.start; index < row * width + columns.end; index++) {
      const value = ink[index];
      area += value > 0.15 ? value : 0;
      crossingCount += value > INK_THRESHOLD && ink[index - 1] <= INK_THRESHOLD ? 1 : 0;
    }
  }
  return area / crossingCount;
}

export function measureFirstGlyphIndents(
  { ink, width }: LineStrip,
  { start, baseline, height }: InkCell,
): GlyphIndents {
  const columns = range(start, start + height / 2);
  const hasInk = (row: number, column: number) => ink[row * width + column] > INK_THRESHOLD;
  // Old-style figures descend, so the glyph's rows can differ from the cell's.
  const margin = Math.round(height / 4);
  const rows = range(baseline - height - margin, baseline + margin).filter(row =>
    columns.some(column => hasInk(row, column)),
  );
  const rowCount = Math.ceil(GLYPH_EDGE_FRACTION * height);
  const measureIndent = (edgeRows: number[]) =>
    takeWhile(columns, column => !edgeRows.some(row => hasInk(row, column))).length / height;
  return {
    top: measureIndent(rows.slice(0, rowCount)),
    bottom: measureIndent(rows.slice(-rowCount)),
  };
}

/** Splits a strip at wide gaps and at dot or line leaders, and measures the type of each part. */
export function findInkCells(strip: LineStrip): InkCell[] {
  const { ink, width } = strip;
  const rows = findLineRows(strip);
  const tops = new Array<number>(width).fill(STRIP_HEIGHT);
  const bottoms = new Array<number>(width).fill(0);
  for (let row = rows.start; row < rows.end; row++) {
    for (let column = 0; column < width; column++) {
      if (ink[row * width + column] > INK_THRESHOLD) {
        tops[column] = bottoms[column] === 0 ? row : tops[column];
        bottoms[column] = row + 1;
      }
    }
  }

  const getTop = ({ start, end }: Span) => Math.min(...tops.slice(Math.max(0, start), end));
  const getBottom = ({ start, end }: Span) => Math.max(...bottoms.slice(Math.max(0, start), end));
  const getHeight = (span: Span) => getBottom(span) - getTop(span);
  const hasInk = (column: number) => bottoms[column] !== 0;

  const allColumns = { start: 0, end: width };
  const lineHeight = Math.max(
    STRIP_HEIGHT / 4,
    getQuantile(findSpans(allColumns, hasInk).map(getHeight), 0.9),
  );
  const isLetter = (span: Span) => getHeight(span) >= MIN_LETTER_HEIGHT * lineHeight;
  const radius = Math.ceil(lineHeight / 4);
  const isInLetter = (column: number) =>
    hasInk(column) && isLetter({ start: column - radius, end: column + radius });

  return findSpans(allColumns, isInLetter, MIN_CELL_GAP * lineHeight).flatMap(columns => {
    const glyphs = findSpans(columns, hasInk).map(span => ({ ...span, height: getHeight(span) }));
    // Blur joins letters, so the extents are sampled in letter-wide windows instead of by glyph.
    const windows = range(columns.start, columns.end, 2 * radius)
      .map(start => ({ start, end: Math.min(columns.end, start + 2 * radius) }))
      .filter(isLetter);
    const baseline = getQuantile(windows.map(getBottom), 0.4);
    const height = baseline - getQuantile(windows.map(getTop), 0.12);
    const strokeWidth = measureStrokeWidth(strip, columns, { baseline, height });
    return height > 0 ? [{ ...columns, glyphs, baseline, height, strokeWidth }] : [];
  });
}
