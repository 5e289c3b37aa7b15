import { max, maxBy, sortBy } from 'lodash';
import { rotatePoint, type Point } from '../../ocr/geometry';
import { countLetters } from '../../ocr/orientation';
import type { RasterImage } from '../../ocr/photo';
import type { RecognizedText } from '../../ocr/recognition';
import type { TracedLine } from '../../ocr/traceLines';

export type RecognizedLine = TracedLine & RecognizedText;

interface LineBox {
  /** The center's offset from the image's center, in pixels, once the label is rotated upright. */
  x: number;
  y: number;
  width: number;
  height: number;
}

export type LocatedLine = LineBox & RecognizedText;

export interface LabelLine extends LocatedLine {
  /** The line's height relative to the label's largest text, from 0 to 1. */
  prominence: number;
  /** False for the text of a neighboring bottle or a shelf. */
  isOnBottle: boolean;
}

/** A rectangle in the upright coordinates of `LabelLine`. */
export interface TextBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

type RowPosition = Pick<LabelLine, 'y' | 'height'>;

/** A line covers another if it spans this share of its width. */
const MIN_COVERED_SHARE = 0.7;
const MIN_LEGIBLE_CONFIDENCE = 0.7;
const MIN_LEGIBLE_LETTER_COUNT = 3;
/** How far from the image's center the bottle is expected, as a share of the shorter side. */
const CENTER_DEVIATION = 0.2;
const MIN_LABEL_HALF_WIDTH = 0.15;
const LABEL_WIDTH_TOLERANCE = 1.15;
const MAX_LETTER_ASPECT_RATIO = 2.5;

/** The band around curved or merged small print is much taller than its letters. */
function getTypeSize({ text, width, height }: LocatedLine): number {
  return Math.min(height, (MAX_LETTER_ASPECT_RATIO * width) / text.length);
}

export function isLegible({ text, confidence }: RecognizedText): boolean {
  return confidence >= MIN_LEGIBLE_CONFIDENCE && countLetters(text) >= MIN_LEGIBLE_LETTER_COUNT;
}

export function isSameRow(first: RowPosition, second: RowPosition): boolean {
  return Math.abs(first.y - second.y) < Math.min(first.height, second.height) / 2;
}

/** Adds the line's box, relative to `origin`. `angle` is the direction of the label's text. */
export function locateLine<Line extends TracedLine>(
  line: Line,
  origin: Point,
  angle: number,
): Line & LineBox {
  const { center, coreLength, height } = line;
  const offset = rotatePoint({ x: center.x - origin.x, y: center.y - origin.y }, -angle);
  return { ...line, ...offset, width: coreLength + height / 2 };
}

export function measureHorizontalOverlap(first: LineBox, second: LineBox): number {
  return (
    Math.min(first.x + first.width / 2, second.x + second.width / 2) -
    Math.max(first.x - first.width / 2, second.x - second.width / 2)
  );
}

export function isCoveredBy(line: LineBox, other: LineBox): boolean {
  return (
    isSameRow(line, other) &&
    measureHorizontalOverlap(line, other) >= MIN_COVERED_SHARE * line.width
  );
}

/** Sorts `lines` into reading order and weighs them. */
export function analyzeLayout<Line extends LocatedLine>(
  lines: Line[],
  image: Pick<RasterImage, 'width' | 'height'>,
): (Line & LabelLine)[] {
  const legibleLines = lines.filter(isLegible);
  const sideLength = Math.min(image.width, image.height);

  // The bottle's axis passes through the largest text near the center.
  const anchorLine = maxBy(
    legibleLines,
    ({ x, width, height }) =>
      Math.sqrt(width * height) * Math.exp(-0.5 * (x / sideLength / CENTER_DEVIATION) ** 2),
  );
  const getAxisDistance = ({ x }: { x: number }) => Math.abs(x - (anchorLine?.x ?? 0));
  const halfWidth = Math.max(
    MIN_LABEL_HALF_WIDTH * sideLength,
    ...legibleLines
      .filter(line => getAxisDistance(line) < line.width / 2)
      .map(line => getAxisDistance(line) + line.width / 2),
  );
  // An anchor beside the center may be one half of an asymmetric label.
  const isNearAxis = (line: LineBox) =>
    getAxisDistance(line) <= LABEL_WIDTH_TOLERANCE * halfWidth ||
    Math.abs(line.x) <= Math.abs(anchorLine?.x ?? 0) + MIN_LABEL_HALF_WIDTH * sideLength;
  // A neighbor's text is never directly above or below the bottle's own.
  const axisLines = legibleLines.filter(isNearAxis);
  const isOnBottle = (line: LineBox) =>
    isNearAxis(line) || axisLines.some(other => measureHorizontalOverlap(line, other) > 0);
  const maxTypeSize = max(legibleLines.filter(isOnBottle).map(getTypeSize)) ?? Infinity;

  // The parts of one row share a sort key, and so run from left to right.
  const getRowY = (line: RowPosition) =>
    Math.min(...lines.filter(other => isSameRow(line, other)).map(other => other.y));

  return sortBy(lines, [getRowY, 'x']).map(line => ({
    ...line,
    prominence: Math.min(1, getTypeSize(line) / maxTypeSize),
    isOnBottle: isOnBottle(line),
  }));
}

/** Returns the rectangle around the bottle's legible text, or null if there is none. */
export function findTextBounds(lines: LabelLine[]): TextBounds | null {
  const labelLines = lines.filter(line => line.isOnBottle && isLegible(line));
  const xs = labelLines.flatMap(({ x, width }) => [x - width / 2, x + width / 2]);
  const ys = labelLines.flatMap(({ y, height }) => [y - height / 2, y + height / 2]);
  return labelLines.length > 0
    ? {
        left: Math.min(...xs),
        right: Math.max(...xs),
        top: Math.min(...ys),
        bottom: Math.max(...ys),
      }
    : null;
}
