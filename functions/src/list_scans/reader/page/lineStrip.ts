import { rotatePoint, type Point } from '../../../ocr/geometry';
import type { GrayImage } from './grayImage';
import type { Trace, TracedPage } from './traces';

/** A straightened copy of one trace and its surroundings, STRIP_HEIGHT pixels tall. */
export interface LineStrip {
  /** Row by row: 0 for paper and about 1 for text, whichever is darker in the photo. */
  ink: Float32Array;
  width: number;
  /** The difference between text and paper in the flattened page, from 0 to 1. */
  contrast: number;
  /** Page pixels for one strip pixel. */
  scale: number;
  getPagePoint(column: number, row: number): Point;
}

export const STRIP_HEIGHT = 56;
/** The strip's height and its margin at each end, in thicknesses of the trace. */
const HEIGHT_RATIO = 3.6;
const MARGIN_RATIO = 1.6;
/** The center line is smoothed over this many thicknesses. */
const SMOOTHING_RATIO = 10;

// The pixel loops call these millions of times, and a global lookup is slow in a VM context.
const { floor, max, min } = Math;

function samplePixel({ levels, width, height }: GrayImage, pointX: number, pointY: number): number {
  const x = max(0, min(width - 2, pointX - 0.5));
  const y = max(0, min(height - 2, pointY - 0.5));
  const rightWeight = x - floor(x);
  const index = floor(y) * width + floor(x);
  const top = levels[index] * (1 - rightWeight) + levels[index + 1] * rightWeight;
  const bottom =
    levels[index + width] * (1 - rightWeight) + levels[index + width + 1] * rightWeight;
  return top + (bottom - top) * (y - floor(y));
}

/** Follows the page's curve, corrected by the trace's own points near `x`. */
function getCenterY({ points, thickness }: Trace, x: number, getRowY: (point: Point) => number) {
  let weightSum = 0;
  let ySum = 0;
  for (const point of points) {
    const weight = Math.exp(-(((x - point.x) / (SMOOTHING_RATIO * thickness)) ** 2)) + 1e-9;
    weightSum += weight;
    ySum += weight * (point.y + getRowY(point) - getRowY({ x, y: point.y }));
  }
  return ySum / weightSum;
}

/** Text is the tail of the histogram that is farther from the median. */
function findPaperAndText(samples: Float32Array) {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < samples.length; index++) {
    histogram[floor(samples[index])]++;
  }
  const getLevel = (fraction: number) => {
    let remainingCount = fraction * samples.length;
    return histogram.findIndex(count => (remainingCount -= count) <= 0);
  };
  const isTextDark = getLevel(0.5) - getLevel(0.02) >= getLevel(0.98) - getLevel(0.5);
  return isTextDark
    ? { paper: getLevel(0.6), text: getLevel(0.015) }
    : { paper: getLevel(0.4), text: getLevel(0.985) };
}

export function cutLineStrip({ image, angle, getRowY }: TracedPage, trace: Trace): LineStrip {
  const scale = (HEIGHT_RATIO * trace.thickness) / STRIP_HEIGHT;
  const margin = MARGIN_RATIO * trace.thickness;
  const width = Math.ceil((trace.right - trace.left + 2 * margin) / scale);
  const getPagePoint = (column: number, row: number) => {
    const x = trace.left - margin + column * scale;
    return { x, y: getCenterY(trace, x, getRowY) + (row - STRIP_HEIGHT / 2) * scale };
  };

  // The curve is evaluated at the ends of each square segment, and is straight in between.
  const samples = new Float32Array(width * STRIP_HEIGHT);
  const rowStep = rotatePoint({ x: 0, y: scale }, angle);
  for (let startColumn = 0; startColumn < width; startColumn += STRIP_HEIGHT) {
    const start = rotatePoint(getPagePoint(startColumn, 0), angle);
    const end = rotatePoint(getPagePoint(startColumn + STRIP_HEIGHT, 0), angle);
    for (let offset = 0; offset < min(STRIP_HEIGHT, width - startColumn); offset++) {
      const x = start.x + ((end.x - start.x) * offset) / STRIP_HEIGHT;
      const y = start.y + ((end.y - start.y) * offset) / STRIP_HEIGHT;
      for (let row = 0; row < STRIP_HEIGHT; row++) {
        const sample = samplePixel(image, x + row * rowStep.x, y + row * rowStep.y);
        samples[row * width + startColumn + offset] = sample;
      }
    }
  }

  const { paper, text } = findPaperAndText(samples);
  const range = text - paper || 1;
  const ink = samples.map(sample => (sample - paper) / range);
  return { ink, width, contrast: Math.abs(range) / 255, scale, getPagePoint };
}
