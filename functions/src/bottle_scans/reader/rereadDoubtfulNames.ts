import { interpolatePoints, type TextBand } from '../../ocr/geometry';
import { isClearlyRead } from '../../ocr/orientation';
import type { RasterImage } from '../../ocr/photo';
import { recognizeBand } from '../../ocr/recognition';
import type { LabelLine, RecognizedLine } from './labelLayout';

/** A change to the recognizer's input. Each one gives other errors on script lettering. */
export interface Augmentation {
  /** The rightward slant that is removed, as a horizontal offset per unit of height. */
  slant: number;
  heightScale: number;
  widthScale: number;
}

export const DESLANT_AUGMENTATION: Augmentation = { slant: 0.4, heightScale: 1, widthScale: 1.5 };
export const AUGMENTATIONS: Augmentation[] = [
  DESLANT_AUGMENTATION,
  { slant: 0.3, heightScale: 1.15, widthScale: 1.35 },
  { slant: 0, heightScale: 1.3, widthScale: 1.7 },
];

const MIN_PROMINENCE = 0.4;
/** A line with a lower confidence is artwork. */
const MIN_LINE_CONFIDENCE = 0.55;
const MIN_CLEAR_CHARACTER_PROBABILITY = 0.6;
/** In line heights. A longer line is no name. */
const MAX_LINE_LENGTH = 12;

function isDoubtfulName(line: LabelLine): boolean {
  const hasDoubtfulCharacter = line.characters.some(
    ({ character, probability }) =>
      character !== ' ' && probability < MIN_CLEAR_CHARACTER_PROBABILITY,
  );
  return (
    line.isOnBottle &&
    line.prominence >= MIN_PROMINENCE &&
    line.confidence >= MIN_LINE_CONFIDENCE &&
    line.text.length > 2 &&
    line.width <= MAX_LINE_LENGTH * line.height &&
    (hasDoubtfulCharacter || !isClearlyRead(line))
  );
}

function transformBand(band: TextBand, { slant, heightScale }: Augmentation): TextBand {
  return band.map(({ top, bottom }) => {
    const center = interpolatePoints(top, bottom, 0.5);
    const slantedTop = {
      x: top.x - slant * (top.y - center.y),
      y: top.y + slant * (top.x - center.x),
    };
    return {
      top: interpolatePoints(center, slantedTop, heightScale),
      bottom: interpolatePoints(center, slantedTop, -heightScale),
    };
  });
}

/** Returns one more reading of each doubtful name among `lines` for each of `augmentations`. */
export function rereadDoubtfulNames(
  image: RasterImage,
  lines: (LabelLine & RecognizedLine)[],
  augmentations: Augmentation[],
): Promise<LabelLine[]> {
  return Promise.all(
    lines.filter(isDoubtfulName).flatMap(line =>
      augmentations.map(async augmentation => {
        const band = transformBand(line.band, augmentation);
        const reading = await recognizeBand(image, band, augmentation);
        // A widened input raises the confidence of wrong letters too.
        return { ...line, ...reading, confidence: Math.min(reading.confidence, line.confidence) };
      }),
    ),
  );
}
