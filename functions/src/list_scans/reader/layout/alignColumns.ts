import { maxBy, meanBy, range, sumBy } from 'lodash';
import { getMedian } from '../statistics';
import type { TextBox } from '../textBox';

interface Perspective {
  /** The horizontal shift for one unit of y. */
  shear: number;
  /** How much wider the page is at its last row than in its middle, as a fraction. */
  convergence: number;
}

const MAX_SHEAR = 0.2;
const MAX_CONVERGENCE = 0.2;
const STEP_COUNT = 8;
const MIN_BOX_COUNT = 8;

/** Sums the squared counts of a histogram, which is largest when many `values` are equal. */
function measureAlignment(values: number[], binWidth: number): number {
  const minimum = Math.min(...values);
  const counts = new Array<number>(Math.ceil((Math.max(...values) - minimum) / binWidth) + 3).fill(
    0,
  );
  for (const value of values) {
    const position = (value - minimum) / binWidth;
    const index = Math.floor(position);
    counts[index] += 1 - (position - index);
    counts[index + 1] += 1;
    counts[index + 2] += position - index;
  }
  return counts.reduce((score, count) => score + count * count, 0);
}

/** Searches a coarse grid, then a fine one around its best point. */
function findBestPerspective(getScore: (perspective: Perspective) => number): Perspective {
  let best = { shear: 0, convergence: 0 };
  for (const stepSize of [1 / STEP_COUNT, 1 / STEP_COUNT ** 2]) {
    const offsets = range(-STEP_COUNT, STEP_COUNT + 1).map(step => step * stepSize);
    const { shear, convergence } = best;
    const candidates = offsets.flatMap(shearOffset =>
      offsets.map(convergenceOffset => ({
        shear: shear + MAX_SHEAR * shearOffset,
        convergence: convergence + MAX_CONVERGENCE * convergenceOffset,
      })),
    );
    best = maxBy(candidates, getScore) ?? best;
  }
  return best;
}

/** Undoes the perspective under which the most left edges, right edges and centers line up. */
export function alignColumns(boxes: TextBox[]): TextBox[] {
  if (boxes.length < MIN_BOX_COUNT) {
    return boxes;
  }
  const originX = meanBy(boxes, ({ left, right }) => (left + right) / 2);
  const originY = meanBy(boxes, 'centerY');
  const radius = Math.max(1, ...boxes.map(({ centerY }) => Math.abs(centerY - originY)));
  const binWidth = getMedian(boxes.map(({ height }) => height)) / 2;
  const getScale = (y: number, { convergence }: Perspective) =>
    1 + (convergence * (y - originY)) / radius;
  const correctX = (x: number, y: number, perspective: Perspective) =>
    originX + (x - originX - perspective.shear * (y - originY)) / getScale(y, perspective);

  const best = findBestPerspective(perspective => {
    const alignment = sumBy([0, 0.5, 1], fraction =>
      measureAlignment(
        boxes.map(({ left, right, centerY }) =>
          correctX(left + fraction * (right - left), centerY, perspective),
        ),
        binWidth,
      ),
    );
    // One aligned edge does not determine the convergence, so the smaller one is preferred.
    return alignment * (1 - Math.abs(perspective.convergence) / 2);
  });

  return boxes.map(box => {
    const scale = getScale(box.centerY, best);
    return {
      ...box,
      left: correctX(box.left, box.centerY, best),
      right: correctX(box.right, box.centerY, best),
      centerY: originY + (box.centerY - originY) / scale,
      height: box.height / scale ** 2,
      strokeWidth: box.strokeWidth / scale,
    };
  });
}
