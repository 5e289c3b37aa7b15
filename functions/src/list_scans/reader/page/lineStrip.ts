import { times } from 'lodash';
import { rotatePoint, type Point } from '../../../ocr/geometry';
import { straightenBand } from '../../../ocr/straightenBand';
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
  const levels = new Uint8Array(samples);
  for (let index = 0; index < levels.length; index++) {
    histogram[levels[index]]++;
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

  // The curve is evaluated at the ends of roughly square segments, and is straight in between.
  const segmentCount = Math.ceil(width / STRIP_HEIGHT);
  const getPixelCorner = (column: number, row: number) =>
    rotatePoint(getPagePoint(column - 0.5, row - 0.5), angle);
  const band = times(segmentCount + 1, index => ({
    top: getPixelCorner((width * index) / segmentCount, 0),
    bottom: getPixelCorner((width * index) / segmentCount, STRIP_HEIGHT),
  }));
  const samples = straightenBand({ ...image, data: image.levels }, band, width, STRIP_HEIGHT);

  const { paper, text } = findPaperAndText(samples);
  const range = text - paper || 1;
  for (let index = 0; index < samples.length; index++) {
    samples[index] = (samples[index] - paper) / range;
  }
  return { ink: samples, width, contrast: Math.abs(range) / 255, scale, getPagePoint };
}
