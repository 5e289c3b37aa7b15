import { maxBy, meanBy, range } from 'lodash';
import { getMedian } from '../statistics';
import type { TextBox } from '../textBox';

/** The largest horizontal shift for one unit of y, and the largest change of scale from mid-page. */
const MAX_SHEAR = 0.2;
const MAX_CONVERGENCE = 0.2;
const MIN_BOX_COUNT = 8;

/** Sums the squared counts of a histogram, which is largest when many `values` are equal. */
function measureAlignment(values: number[], binWidth: number): number {
  const minimum = Math.min(...values);
  const counts = new Float32Array(Math.ceil((Math.max(...values) - minimum) / binWidth) + 2);
  for (const value of values) {
    const position = (value - minimum) / binWidth;
    counts[Math.floor(position)] += 1 - (position % 1);
    counts[Math.floor(position) + 1] += position % 1;
  }
  let score = 0;
  for (let index = 1; index < counts.length; index++) {
    score += (counts[index - 1] + counts[index]) ** 2;
  }
  return score + counts[0] ** 2;
}

/**
 * Removes the horizontal part of the perspective: finds the shear and convergence under which the
 * most left edges, right edges and centers line up, and undoes them.
 */
export function alignColumns(boxes: TextBox[]): TextBox[] {
  if (boxes.length < MIN_BOX_COUNT) {
    return boxes;
  }
  const originX = meanBy(boxes, ({ left, right }) => (left + right) / 2);
  const originY = meanBy(boxes, 'centerY');
  const radius = Math.max(1, ...boxes.map(({ centerY }) => Math.abs(centerY - originY)));
  const binWidth = getMedian(boxes.map(({ height }) => height)) / 2;

  const transformBoxes = (shear: number, convergence: number) =>
    boxes.map(box => {
      const offsetY = box.centerY - originY;
      const scale = 1 + (convergence * offsetY) / radius;
      const transformX = (x: number) => originX + (x - originX - shear * offsetY) / scale;
      return {
        text: box.text,
        confidence: box.confidence,
        left: transformX(box.left),
        right: transformX(box.right),
        centerY: originY + offsetY / scale,
        height: box.height / scale ** 2,
        strokeWidth: box.strokeWidth / scale,
      };
    });

  const scoreTransform = ({ shear, convergence }: { shear: number; convergence: number }) => {
    const transformedBoxes = transformBoxes(shear, convergence);
    const scoreEdge = (getX: (box: TextBox) => number) =>
      measureAlignment(transformedBoxes.map(getX), binWidth);
    const alignment =
      scoreEdge(box => box.left) +
      scoreEdge(box => box.right) +
      scoreEdge(box => (box.left + box.right) / 2);
    // One aligned edge does not determine the convergence, so the smaller one is preferred.
    return alignment * (1 - Math.abs(convergence) / 2);
  };

  let best = { shear: 0, convergence: 0 };
  for (const searchFraction of [1, 1 / 8]) {
    const offsets = range(-8, 9).map(step => (searchFraction * step) / 8);
    const { shear, convergence } = best;
    const candidates = offsets.flatMap(shearOffset =>
      offsets.map(convergenceOffset => ({
        shear: shear + MAX_SHEAR * shearOffset,
        convergence: convergence + MAX_CONVERGENCE * convergenceOffset,
      })),
    );
    best = maxBy(candidates, scoreTransform) ?? best;
  }
  return transformBoxes(best.shear, best.convergence);
}
