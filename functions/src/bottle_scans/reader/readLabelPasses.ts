import { maxBy, sumBy } from 'lodash';
import { reverseBand } from '../../ocr/geometry';
import { isClearlyRead, measureLegibility, readUprightSample } from '../../ocr/orientation';
import { createPipeline, renderPipeline, type RasterImage } from '../../ocr/photo';
import type { TracedLine } from '../../ocr/traceLines';
import { findGlassTone, type GlassTone } from './bottleColor';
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
import { detectLines, recognizeLines, selectLines, type PassSettings } from './readLines';
import { AUGMENTATIONS, DESLANT_AUGMENTATION, rereadDoubtfulNames } from './rereadDoubtfulNames';

export interface LabelPass {
  /** The lines of this pass and the earlier ones. A doubtful line can have several readings. */
  lines: LabelLine[];
  glassTone: GlassTone;
  /** True if the next pass rereads large lettering that this one may have misread. */
  isHeadlinePending: boolean;
}

const OVERVIEW_PASS: PassSettings = {
  sideLength: 640,
  pixelThreshold: 0.2,
  minPixelCount: 24,
  unclipRatio: 1.6,
  endPadding: 0.35,
  maxGap: 1.2,
  minLineScore: 0.7,
  maxTextLength: 100,
  maxTextLengthWithSmallPrint: 100,
  maxInputHeight: 48,
};
/** A low-resolution photo has little legible small print, so its overview leaves that to the detail pass. */
const SMALL_PHOTO_OVERVIEW_PASS: PassSettings = {
  ...OVERVIEW_PASS,
  sideLength: 512,
  minPixelCount: 14,
  endPadding: 0.2,
  minLineScore: 0.8,
  maxTextLengthWithSmallPrint: 45,
  maxInputHeight: 40,
};
const MAX_SMALL_PHOTO_SIDE_LENGTH = 800;
/** Finds small and faint text. */
const DETAIL_PASS: PassSettings = { ...OVERVIEW_PASS, sideLength: 704 };
/** At a low resolution the detector keeps large script lettering in one piece. */
const HEADLINE_PASS: PassSettings = {
  ...OVERVIEW_PASS,
  sideLength: 320,
  pixelThreshold: 0.1,
  unclipRatio: 1.9,
  minLineScore: 0.5,
  maxTextLength: 16,
  maxTextLengthWithSmallPrint: 16,
};
/** Finds faint text, and text beyond the artwork or on a second label. */
const WIDE_PASS: PassSettings = {
  ...OVERVIEW_PASS,
  sideLength: 832,
  pixelThreshold: 0.12,
  minLineScore: 0.5,
};

const MIN_HEADLINE_PROMINENCE = 0.6;
/** Artwork can read as this many letters, which must not decide the rotation or the crop. */
const MAX_NOISE_LEGIBILITY = 5;

function isAligned(line: TracedLine, angle: number): boolean {
  return Math.cos(line.angle - angle) > Math.SQRT1_2;
}

function reverseLine(line: TracedLine): TracedLine {
  return { ...line, band: reverseBand(line.band), angle: line.angle + Math.PI };
}

function isSmallPhoto({ width, height }: RasterImage): boolean {
  return Math.max(width, height) <= MAX_SMALL_PHOTO_SIDE_LENGTH;
}

async function readImage(image: RasterImage) {
  const settings = isSmallPhoto(image) ? SMALL_PHOTO_OVERVIEW_PASS : OVERVIEW_PASS;
  const lines = selectLines(await detectLines(image, settings), settings);
  return readUprightSample(async isReversed => ({
    image,
    lines: await recognizeLines(image, isReversed ? lines.map(reverseLine) : lines, settings),
  }));
}

/** Reads the whole photo. The detector misses some vertical text, so a sideways or illegible one is rotated. */
async function readOverview(photo: RasterImage) {
  const overview = await readImage(await stretchContrast(photo));
  const angle = findTextAngle(overview.lines);
  const isSideways = Math.abs(Math.sin(angle)) > Math.SQRT1_2;
  if (!isSideways && measureLegibility(overview.lines) > MAX_NOISE_LEGIBILITY) {
    return overview;
  }
  const degrees = angle > 0 ? -90 : 90;
  const rotated = await readImage(
    await renderPipeline(createPipeline(overview.image).rotate(degrees)),
  );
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
  const unreadLines = (await detectLines(image, settings)).filter(
    line => !clearLines.some(clearLine => isCoveredBy(locateLine(line, origin, angle), clearLine)),
  );
  const lines = selectLines(unreadLines, settings);
  const directedLines = [...lines, ...lines.map(reverseLine)].filter(
    line => !isAligned(line, angle + Math.PI),
  );
  const recognizedLines = await recognizeLines(image, directedLines, settings);
  return recognizedLines.map(line => locateLine(line, origin, angle));
}

function isDoubtfulHeadline(line: LabelLine): boolean {
  return (
    line.isOnBottle &&
    line.prominence >= MIN_HEADLINE_PROMINENCE &&
    line.text.length > 2 &&
    !isClearlyRead(line)
  );
}

/** `verticalMargin` is that of the label's crop. */
const LARGE_PHOTO_PASSES = [
  { settings: HEADLINE_PASS, verticalMargin: 0.5, augmentations: AUGMENTATIONS },
  { settings: DETAIL_PASS, verticalMargin: 0.5, augmentations: [] },
  { settings: WIDE_PASS, verticalMargin: 0.9, augmentations: [] },
];
/** A small photo has no detail to enlarge, and its time limit allows one rereading. */
const SMALL_PHOTO_PASSES = [
  { settings: HEADLINE_PASS, verticalMargin: 0.5, augmentations: [] },
  {
    settings: { ...DETAIL_PASS, sideLength: 608 },
    verticalMargin: 0.7,
    augmentations: [DESLANT_AUGMENTATION],
  },
];

/** Yields successive readings of a label. Each is computed only when the caller asks for it. */
export async function* readLabelPasses(photo: RasterImage): AsyncGenerator<LabelPass> {
  const { image, lines: recognizedLines } = await readOverview(photo);
  const hasText = measureLegibility(recognizedLines) > MAX_NOISE_LEGIBILITY;
  const angle = hasText ? findTextAngle(recognizedLines) : 0;
  const origin = { x: image.width / 2, y: image.height / 2 };
  const overviewLines = analyzeLayout(
    recognizedLines.map(line => locateLine(line, origin, angle)),
    image,
  );
  const bounds = hasText ? findTextBounds(overviewLines) : null;
  const glassTone = bounds ? findGlassTone(image, angle, bounds) : 'hidden';
  const isHighResolution = !isSmallPhoto(image);
  // In a camera's photo, glare or blur can cut a name short and leave the rest of it clear.
  const isHeadlinePending = !bounds || isHighResolution || overviewLines.some(isDoubtfulHeadline);
  yield { lines: overviewLines, glassTone, isHeadlinePending };

  let lines: LabelLine[] = overviewLines;
  for (const { settings, verticalMargin, augmentations } of isHighResolution
    ? LARGE_PHOTO_PASSES
    : SMALL_PHOTO_PASSES) {
    const crop = bounds ? await cropLabel(image, angle, bounds, verticalMargin) : { image, origin };
    const newLines = await Promise.all([
      readRemainingLines(crop, angle, lines, settings),
      rereadDoubtfulNames(image, overviewLines, augmentations),
    ]);
    lines = analyzeLayout([...lines, ...newLines.flat()], image);
    yield { lines, glassTone, isHeadlinePending: false };
  }
}
