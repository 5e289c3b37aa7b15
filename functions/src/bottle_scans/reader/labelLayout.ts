import { max, maxBy, sortBy } from 'lodash';
import { rotatePoint } from '../../ocr/geometry';
import { countLetters } from '../../ocr/orientation';
import type { RasterImage } from '../../ocr/photo';
import type { RecognizedText } from '../../ocr/recognition';
import type { TracedLine } from '../../ocr/traceLines';

export type RecognizedLine = TracedLine & RecognizedText;

export interface LabelLine extends RecognizedText {
  /** The center's offset from the image's center, in pixels, once the label is rotated upright. */
  x: number;
  y: number;
  width: number;
  height: number;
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

const MIN_LEGIBLE_CONFIDENCE = 0.7;
const MIN_LEGIBLE_LETTER_COUNT = 3;
/** How far from the image's center the bottle is expected, as a share of the shorter side. */
const CENTER_DEVIATION = 0.2;
const MIN_LABEL_HALF_WIDTH = 0.15;
const LABEL_WIDTH_TOLERANCE = 1.15;

export function isLegible({ text, confidence }: RecognizedText): boolean {
  return confidence >= MIN_LEGIBLE_CONFIDENCE && countLetters(text) >= MIN_LEGIBLE_LETTER_COUNT;
}

export function isSameRow(first: RowPosition, second: RowPosition): boolean {
  return Math.abs(first.y - second.y) < Math.min(first.height, second.height) / 2;
}

/** Sorts `lines` into reading order and weighs them. `angle` is the direction of the label's text. */
export function analyzeLayout(
  lines: RecognizedLine[],
  image: Pick<RasterImage, 'width' | 'height'>,
  angle: number,
): LabelLine[] {
  const uprightLines = lines.map(
    ({ text, confidence, characters, frames, center, coreLength, height }) => ({
      text,
      confidence,
      characters,
      frames,
      ...rotatePoint({ x: center.x - image.width / 2, y: center.y - image.height / 2 }, -angle),
      width: coreLength + height / 2,
      height,
    }),
  );
  const legibleLines = uprightLines.filter(isLegible);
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
  const isOnBottle = (line: { x: number }) =>
    getAxisDistance(line) <= LABEL_WIDTH_TOLERANCE * halfWidth ||
    Math.abs(line.x) <= MIN_LABEL_HALF_WIDTH * sideLength;
  const maxHeight = max(legibleLines.filter(isOnBottle).map(line => line.height)) ?? Infinity;

  // The parts of one row share a sort key, and so run from left to right.
  const getRowY = (line: RowPosition) =>
    Math.min(...uprightLines.filter(other => isSameRow(line, other)).map(other => other.y));

  return sortBy(uprightLines, [getRowY, 'x']).map(line => ({
    ...line,
    prominence: Math.min(1, line.height / maxHeight),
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
