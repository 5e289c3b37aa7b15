import { meanBy, sortBy } from 'lodash';
import type { TextBox } from '../textBox';

/** Boxes whose centers differ by less than this many heights are on one row. */
const ROW_TOLERANCE = 0.75;

export function areOnSameRow(first: TextBox, second: TextBox): boolean {
  const tolerance = ROW_TOLERANCE * Math.min(first.height, second.height);
  return Math.abs(first.centerY - second.centerY) < tolerance;
}

export function areStacked(first: TextBox, second: TextBox): boolean {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left) > first.height;
}

/** Groups boxes into rows, from top to bottom. Each row is ordered from left to right. */
export function groupRows<Box extends TextBox>(boxes: Box[]): Box[][] {
  const sortedBoxes = sortBy(boxes, 'centerY');
  const rowsByBox = new Map(sortedBoxes.map(box => [box, [box]]));
  const neighborPairs = sortedBoxes.slice(1).map((box, index) => [sortedBoxes[index], box]);

  // The closest pairs join first, so that a price between two rows joins the nearer one.
  for (const pair of sortBy(neighborPairs, ([upper, lower]) => lower.centerY - upper.centerY)) {
    const [upperRow, lowerRow] = pair.map(box => rowsByBox.get(box) ?? []);
    const isConflict = upperRow.some(upper => lowerRow.some(lower => areStacked(upper, lower)));
    const distance = meanBy(lowerRow, 'centerY') - meanBy(upperRow, 'centerY');
    if (!isConflict && areOnSameRow(pair[0], pair[1]) && distance < pair[0].height) {
      const row = [...upperRow, ...lowerRow];
      row.forEach(box => rowsByBox.set(box, row));
    }
  }
  return [...new Set(rowsByBox.values())].map(row => sortBy(row, 'left'));
}
