import { clamp, orderBy, sumBy } from 'lodash';
import { LINE_HEIGHT } from '../../ocr/lineTensor';
import type { RasterImage } from '../../ocr/photo';
import { recognizeBand } from '../../ocr/recognition';
import { detectTextMap } from '../../ocr/textMap';
import { traceLines, type TracedLine, type TraceSettings } from '../../ocr/traceLines';
import type { RecognizedLine } from './labelLayout';

export interface PassSettings extends TraceSettings {
  /** The detector's input size. */
  sideLength: number;
  /** Lines with a lower detector score are artwork or illegible, and are not read. */
  minLineScore: number;
  /** Bounds the recognizer's work: the summed length of the lines that are read, in line heights. */
  maxTextLength: number;
  /** Small print is read only while the summed length stays within this. */
  maxTextLengthWithSmallPrint: number;
  /** The recognizer's input rows for large lettering. */
  maxInputHeight: number;
}

/** In pixels of the photo, with the line's margins. */
const MIN_LEGIBLE_LINE_HEIGHT = 11;
/** Small print is both much lower than the headline and longer than a vintage or a grape. */
const MAX_SMALL_PRINT_HEIGHT_RATIO = 0.55;
const MIN_SMALL_PRINT_LENGTH = 10;
/** Enlarging small print any further takes longer and reads no better. */
const MIN_INPUT_HEIGHT = 36;
/** An input of fewer rows has fewer frames for each letter. */
const REDUCED_INPUT_WIDTH_SCALE = 1.04;

/** In line heights. The recognizer's time is proportional to it. */
function getTextLength(line: TracedLine): number {
  return 1 + line.coreLength / line.height;
}

/** Prefers large and short lines, so that sentences and legal text are what is left out. */
export function selectLines(
  lines: TracedLine[],
  settings: Pick<PassSettings, 'minLineScore' | 'maxTextLength' | 'maxTextLengthWithSmallPrint'>,
): TracedLine[] {
  const legibleLines = lines.filter(
    line => line.score >= settings.minLineScore && line.height >= MIN_LEGIBLE_LINE_HEIGHT,
  );
  const rankedLines = orderBy(
    legibleLines,
    line => line.height ** 2 / Math.sqrt(getTextLength(line)),
    'desc',
  );
  const selectedLines: TracedLine[] = [];
  for (const line of rankedLines) {
    const isSmallPrint =
      line.height < MAX_SMALL_PRINT_HEIGHT_RATIO * rankedLines[0].height &&
      getTextLength(line) >= MIN_SMALL_PRINT_LENGTH;
    const maxLength = isSmallPrint ? settings.maxTextLengthWithSmallPrint : settings.maxTextLength;
    if (sumBy([...selectedLines, line], getTextLength) <= maxLength) {
      selectedLines.push(line);
    }
  }
  return selectedLines;
}

export async function detectLines(
  image: RasterImage,
  settings: PassSettings,
): Promise<TracedLine[]> {
  return traceLines(await detectTextMap(image, settings.sideLength), image, settings);
}

/** Starts with the longest line, so that the recognizer's threads finish together. */
export function recognizeLines(
  image: RasterImage,
  lines: TracedLine[],
  { maxInputHeight }: PassSettings,
): Promise<RecognizedLine[]> {
  return Promise.all(
    orderBy(lines, getTextLength, 'desc').map(async line => {
      const lineHeight = clamp(Math.round(line.height), MIN_INPUT_HEIGHT, maxInputHeight);
      const widthScale = lineHeight < LINE_HEIGHT ? REDUCED_INPUT_WIDTH_SCALE : 1;
      const text = await recognizeBand(image, line.band, { lineHeight, widthScale });
      return { ...line, ...text };
    }),
  );
}
