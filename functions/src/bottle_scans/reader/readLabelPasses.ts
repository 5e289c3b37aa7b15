import { maxBy, orderBy, sumBy, takeWhile } from 'lodash';
import { reverseBand } from '../../ocr/geometry';
import { isClearlyRead, measureLegibility, readUprightSample } from '../../ocr/orientation';
import { createPipeline, renderPipeline, type RasterImage } from '../../ocr/photo';
import { recognizeBand } from '../../ocr/recognition';
import { detectTextMap } from '../../ocr/textMap';
import { traceLines, type TracedLine, type TraceSettings } from '../../ocr/traceLines';
import { findGlassColors, type GlassColors } from './bottleColor';
import { cropLabel, stretchContrast, type LabelCrop } from './labelImage';
import {
  analyzeLayout,
  findTextBounds,
  isCoveredBy,
  isLegible,
  locateLine,
  type LabelLine,
  type LocatedLine,
  type RecognizedLine,
} from './labelLayout';

export interface LabelPass {
  /** The lines of this pass and the earlier ones. A doubtful line can have several readings. */
  lines: LabelLine[];
  glassColors: GlassColors;
  /** True if the next pass rereads large lettering that this one read poorly. */
  isHeadlinePending: boolean;
}

interface PassSettings extends TraceSettings {
  /** The detector's input size. */
  sideLength: number;
  /** Bounds the recognizer's work: the summed length of the lines that are read, in line heights. */
  maxTextLength: number;
}

const OVERVIEW_PASS: PassSettings = {
  sideLength: 640,
  pixelThreshold: 0.2,
  minPixelCount: 24,
  unclipRatio: 1.6,
  endPadding: 0.35,
  maxTextLength: 100,
};
/** Finds small and faint text. */
const DETAIL_PASS: PassSettings = { ...OVERVIEW_PASS, sideLength: 800 };
/** At a low resolution the detector keeps large script lettering in one piece. */
const HEADLINE_PASS: PassSettings = {
  ...OVERVIEW_PASS,
  sideLength: 320,
  pixelThreshold: 0.1,
  unclipRatio: 1.9,
  maxTextLength: 16,
};

/** Enlarging a line of fewer pixels to the recognizer's full height takes longer and reads no better. */
const SMALL_PRINT_SETTINGS = { lineHeight: 36, widthScale: 1.04 };
const MIN_HEADLINE_PROMINENCE = 0.6;
/** Artwork can read as this many letters, which must not decide the rotation or the crop. */
const MAX_NOISE_LEGIBILITY = 5;

function isAligned(line: TracedLine, angle: number): boolean {
  return Math.cos(line.angle - angle) > Math.SQRT1_2;
}

function reverseLine(line: TracedLine): TracedLine {
  return { ...line, band: reverseBand(line.band), angle: line.angle + Math.PI };
}

/** Prefers large and short lines, so that the sentences of a wordy label are what is left out. */
async function findLines(
  image: RasterImage,
  settings: PassSettings,
  isUnread: (line: TracedLine) => boolean = () => true,
): Promise<TracedLine[]> {
  const lines = traceLines(await detectTextMap(image, settings.sideLength), image, settings);
  const getLength = (line: TracedLine) => 1 + line.coreLength / line.height;
  const getPriority = (line: TracedLine) =>
    (line.score * line.height ** 2) / Math.sqrt(getLength(line));
  let totalLength = 0;
  return takeWhile(orderBy(lines.filter(isUnread), getPriority, 'desc'), line => {
    totalLength += getLength(line);
    return totalLength <= settings.maxTextLength;
  });
}

function recognizeLines(image: RasterImage, lines: TracedLine[]): Promise<RecognizedLine[]> {
  return Promise.all(
    lines.map(async line => ({
      ...line,
      ...(await recognizeBand(
        image,
        line.band,
        line.height < SMALL_PRINT_SETTINGS.lineHeight ? SMALL_PRINT_SETTINGS : undefined,
      )),
    })),
  );
}

async function readImage(image: RasterImage) {
  const lines = await findLines(image, OVERVIEW_PASS);
  return readUprightSample(async isReversed => ({
    image,
    lines: await recognizeLines(image, isReversed ? lines.map(reverseLine) : lines),
  }));
}

/** Reads the whole photo. The detector can miss vertical text, so an illegible one is rotated. */
async function readOverview(photo: RasterImage) {
  const overview = await readImage(await stretchContrast(photo));
  if (measureLegibility(overview.lines) > MAX_NOISE_LEGIBILITY) {
    return overview;
  }
  const rotated = await readImage(await renderPipeline(createPipeline(overview.image).rotate(90)));
  return measureLegibility(rotated.lines) > MAX_NOISE_LEGIBILITY ? rotated : overview;
}

function findTextAngle(lines: RecognizedLine[]): number {
  const getAlignedLines = ({ angle }: RecognizedLine) =>
    lines.filter(line => isLegible(line) && isAligned(line, angle));
  const mainLines = maxBy(lines.map(getAlignedLines), measureLegibility) ?? [];
  return Math.atan2(
    sumBy(mainLines, line => line.coreLength * line.height * Math.sin(line.angle)),
    sumBy(mainLines, line => line.coreLength * line.height * Math.cos(line.angle)),
  );
}

/** Reads what `knownLines` lack or leave in doubt. Text along the bottle is read in both directions. */
async function readRemainingLines(
  { image, origin }: LabelCrop,
  angle: number,
  knownLines: LocatedLine[],
  settings: PassSettings,
): Promise<LocatedLine[]> {
  const clearLines = knownLines.filter(isClearlyRead);
  const lines = await findLines(
    image,
    settings,
    line => !clearLines.some(clearLine => isCoveredBy(locateLine(line, origin, angle), clearLine)),
  );
  const directedLines = [...lines, ...lines.map(reverseLine)].filter(
    line => !isAligned(line, angle + Math.PI),
  );
  return (await recognizeLines(image, directedLines)).map(line => locateLine(line, origin, angle));
}

/** Yields successive readings of a label. Each is computed only when the caller asks for it. */
export async function* readLabelPasses(photo: RasterImage): AsyncGenerator<LabelPass> {
  const { image, lines: overviewLines } = await readOverview(photo);
  const hasText = measureLegibility(overviewLines) > MAX_NOISE_LEGIBILITY;
  const angle = hasText ? findTextAngle(overviewLines) : 0;
  const origin = { x: image.width / 2, y: image.height / 2 };
  let lines = analyzeLayout(
    overviewLines.map(line => locateLine(line, origin, angle)),
    image,
  );
  const bounds = hasText ? findTextBounds(lines) : null;
  const glassColors = bounds ? findGlassColors(image, angle, bounds) : [];
  const isHeadlinePending =
    !bounds ||
    lines.some(
      line =>
        line.isOnBottle &&
        line.prominence >= MIN_HEADLINE_PROMINENCE &&
        line.text.length > 2 &&
        !isClearlyRead(line),
    );
  yield { lines, glassColors, isHeadlinePending };

  const crop = bounds ? await cropLabel(image, angle, bounds) : { image, origin };
  for (const settings of [HEADLINE_PASS, DETAIL_PASS]) {
    lines = analyzeLayout(
      [...lines, ...(await readRemainingLines(crop, angle, lines, settings))],
      image,
    );
    yield { lines, glassColors, isHeadlinePending: false };
  }
}
