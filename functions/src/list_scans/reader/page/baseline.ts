import { clamp, range, sumBy, times } from 'lodash';
import type { InkCell, Span } from './inkProfile';
import { STRIP_HEIGHT, type LineStrip } from './lineStrip';

/** The length of text that gives one point, and the shortest cell with two, in heights. */
const SEGMENT_LENGTH = 5;
const MIN_SLOPED_LENGTH = 2;
const SEARCH_RADIUS = 0.25;

/** Returns the row, with a fraction, at which the ink of `columns` falls off most steeply. */
function findBaselineRow({ ink, width }: LineStrip, { baseline, height }: InkCell, columns: Span) {
  const radius = Math.ceil(SEARCH_RADIUS * height);
  const rows = range(Math.max(1, baseline - radius), Math.min(STRIP_HEIGHT, baseline + radius + 1));
  const sumRow = (row: number) => {
    let total = 0;
    for (let column = columns.start; column < columns.end; column++) {
      total += ink[row * width + column];
    }
    return total;
  };
  const drops = rows.map(row => ({ row, weight: Math.max(0, sumRow(row - 1) - sumRow(row)) ** 3 }));
  return sumBy(drops, ({ row, weight }) => row * weight) / sumBy(drops, 'weight') || baseline;
}

/** Measures points on a cell's baseline, which are more exact than the detector's center line. */
export function traceBaseline(strip: LineStrip, cell: InkCell) {
  const length = (cell.end - cell.start) / cell.height;
  const pointCount =
    length < MIN_SLOPED_LENGTH ? 1 : clamp(Math.round(length / SEGMENT_LENGTH), 2, 8);
  const getColumn = (index: number) =>
    Math.round(cell.start + ((cell.end - cell.start) * index) / pointCount);
  return times(pointCount, index => {
    const columns = { start: getColumn(index), end: getColumn(index + 1) };
    return strip.getPagePoint(getColumn(index + 0.5), findBaselineRow(strip, cell, columns));
  });
}
