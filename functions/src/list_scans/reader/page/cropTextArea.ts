import { rotatePoint, type Point } from '../../../ocr/geometry';
import { straightenBand } from '../../../ocr/straightenBand';
import type { GrayImage } from './grayImage';

/** A run of text, in the frame in which the page's text is level. */
interface TextRun {
  points: Point[];
  left: number;
  right: number;
}

export interface TextArea {
  image: GrayImage;
  /** Page pixels for one pixel of `image`. */
  scale: number;
  toPagePoint(point: Point): Point;
}

const MAX_PIXEL_COUNT = 1_600_000;
/** A larger magnification adds no detail. */
const MIN_SCALE = 0.8;
/** A fraction of the photo's longer side. */
const MARGIN_RATIO = 0.05;

/**
 * Cuts the part of `image` that holds `runs`, rotated by -`angle` so that they are level. The part
 * is symmetric about the photo's center, because `runs` can lack a whole column of faint prices.
 */
export function cropTextArea(image: GrayImage, angle: number, runs: TextRun[]): TextArea {
  const margin = MARGIN_RATIO * Math.max(image.width, image.height);
  const center = rotatePoint({ x: image.width / 2, y: image.height / 2 }, -angle);
  const textRadius = Math.max(
    ...runs.flatMap(({ left, right }) => [center.x - left, right - center.x]),
  );
  const yValues = runs.flatMap(({ points }) => points.map(({ y }) => y));
  const origin = { x: center.x - textRadius - margin, y: Math.min(...yValues) - margin };
  const pageWidth = 2 * (textRadius + margin);
  const pageHeight = Math.max(...yValues) + margin - origin.y;

  const scale = Math.max(MIN_SCALE, Math.sqrt((pageWidth * pageHeight) / MAX_PIXEL_COUNT));
  const [width, height] = [pageWidth, pageHeight].map(length => Math.round(length / scale));
  const toPagePoint = ({ x, y }: Point) => ({ x: origin.x + scale * x, y: origin.y + scale * y });
  const band = [0, width].map(x => ({
    top: rotatePoint(toPagePoint({ x, y: 0 }), angle),
    bottom: rotatePoint(toPagePoint({ x, y: height }), angle),
  }));
  const samples = straightenBand({ ...image, data: image.levels }, band, width, height);
  return { image: { levels: new Uint8ClampedArray(samples), width, height }, scale, toPagePoint };
}
