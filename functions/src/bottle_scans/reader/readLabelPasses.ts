import { maxBy, orderBy, sumBy } from 'lodash';
import type { WineType } from '@corklight/core/wine';
import { reverseBand } from '../../ocr/geometry';
import { measureLegibility, readUprightSample } from '../../ocr/orientation';
import { createPipeline, renderPipeline, type RasterImage } from '../../ocr/photo';
import { recognizeBand, type RecognitionSettings } from '../../ocr/recognition';
import { detectTextMap } from '../../ocr/textMap';
import { traceLines, type TracedLine, type TraceSettings } from '../../ocr/traceLines';
import { listExcludedTypes } from './bottleColor';
import { cropLabel, stretchContrast } from './labelImage';
import {
  analyzeLayout,
  findTextBounds,
  isLegible,
  type LabelLine,
  type RecognizedLine,
} from './labelLayout';

export interface LabelPass {
  lines: LabelLine[];
  /** The types that the wine's visible color rules out. */
  excludedTypes: WineType[];
}

interface PassSettings extends TraceSettings, RecognitionSettings {
  /** The detector's input size. */
  sideLength: number;
  /** Only this many of the largest lines are read. */
  maxLineCount: number;
}

const OVERVIEW_PASS: PassSettings = {
  sideLength: 640,
  pixelThreshold: 0.2,
  minPixelCount: 24,
  unclipRatio: 1.6,
  widthScale: 1,
  maxLineCount: 20,
};
/** Finds small and faint text. */
const DETAIL_PASS: PassSettings = { ...OVERVIEW_PASS, sideLength: 800 };
/** At a low resolution the detector keeps large script lettering in one piece. */
const HEADLINE_PASS: PassSettings = {
  sideLength: 320,
  pixelThreshold: 0.1,
  minPixelCount: 24,
  unclipRatio: 1.9,
  endPadding: 0.4,
  widthScale: 1.4,
  maxLineCount: 6,
};

const ORIENTATION_SAMPLE_SIZE = 3;
/** With fewer legible letters, the overview is repeated with the photo on its side. */
const MIN_OVERVIEW_LEGIBILITY = 12;
/** Artwork can read as this many letters, which must not decide the rotation or the crop. */
const MAX_NOISE_LEGIBILITY = 5;

function isAligned(line: TracedLine, angle: number): boolean {
  return Math.cos(line.angle - angle) > Math.SQRT1_2;
}

function reverseLine(line: TracedLine): TracedLine {
  return { ...line, band: reverseBand(line.band), angle: line.angle + Math.PI };
}

async function findLines(image: RasterImage, settings: PassSettings): Promise<TracedLine[]> {
  const lines = traceLines(await detectTextMap(image, settings.sideLength), image, settings);
  return orderBy(
    lines,
    line => line.score * line.height * Math.sqrt(line.coreLength),
    'desc',
  ).slice(0, settings.maxLineCount);
}

function recognizeLines(
  image: RasterImage,
  lines: TracedLine[],
  settings: PassSettings,
): Promise<RecognizedLine[]> {
  return Promise.all(
    lines.map(async line => ({ ...line, ...(await recognizeBand(image, line.band, settings)) })),
  );
}

/** Reads the whole image. A line's shape gives its axis but not its direction, so both are tried. */
async function readOverview(image: RasterImage) {
  const lines = await findLines(image, OVERVIEW_PASS);
  const sample = lines
    .filter(line => line.coreLength > 2 * line.height)
    .slice(0, ORIENTATION_SAMPLE_SIZE);
  const remainingLines = lines.filter(line => !sample.includes(line));

  const readLines = (tracedLines: TracedLine[], isReversed: boolean) =>
    recognizeLines(image, isReversed ? tracedLines.map(reverseLine) : tracedLines, OVERVIEW_PASS);
  const upright = await readUprightSample(async isReversed => ({
    isReversed,
    lines: await readLines(sample, isReversed),
  }));
  return {
    image,
    lines: [...upright.lines, ...(await readLines(remainingLines, upright.isReversed))],
  };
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

/** Reads an upright label. Text that runs along the bottle is read in both directions. */
async function readUprightLabel(label: RasterImage, settings: PassSettings): Promise<LabelLine[]> {
  const lines = (await findLines(label, settings)).map(async line => {
    const directions = [line, reverseLine(line)].filter(
      direction => !isAligned(direction, Math.PI),
    );
    return orderBy(await recognizeLines(label, directions, settings), 'confidence', 'desc')[0];
  });
  return analyzeLayout(await Promise.all(lines), label, 0);
}

/** Yields successive readings of a label. Each is computed only when the caller asks for it. */
export async function* readLabelPasses(photo: RasterImage): AsyncGenerator<LabelPass> {
  let overview = await readOverview(await stretchContrast(photo));
  if (measureLegibility(overview.lines) < MIN_OVERVIEW_LEGIBILITY) {
    const sideways = await readOverview(
      await renderPipeline(createPipeline(overview.image).rotate(90)),
    );
    const requiredLegibility = Math.max(measureLegibility(overview.lines), MAX_NOISE_LEGIBILITY);
    overview = measureLegibility(sideways.lines) > requiredLegibility ? sideways : overview;
  }
  const angle = findTextAngle(overview.lines);
  const overviewLines = analyzeLayout(overview.lines, overview.image, angle);
  const bounds =
    measureLegibility(overviewLines) > MAX_NOISE_LEGIBILITY ? findTextBounds(overviewLines) : null;
  const excludedTypes = bounds ? listExcludedTypes(overview.image, angle, bounds) : [];
  yield { lines: overviewLines, excludedTypes };

  const label = bounds ? await cropLabel(overview.image, angle, bounds) : overview.image;
  for (const settings of [HEADLINE_PASS, DETAIL_PASS]) {
    yield { lines: await readUprightLabel(label, settings), excludedTypes };
  }
}
