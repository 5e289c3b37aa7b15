import { mean, sortBy } from 'lodash';
import { rotatePoint, type Point } from '../../../ocr/geometry';
import { renderPipeline } from '../../../ocr/photo';
import { detectTextMap } from '../../../ocr/textMap';
import { traceLines, type TracedLine } from '../../../ocr/traceLines';
import { getFraction, getMedian } from '../statistics';
import { cropTextArea } from './cropTextArea';
import { createGrayPipeline, type GrayImage } from './grayImage';
import { fitRowCurves } from './rowCurves';

/** The center line of a run of text, in a frame rotated so that the page's text is level. */
export interface Trace {
  /** A short run has only its center, because its direction is unreliable. */
  points: Point[];
  left: number;
  right: number;
  /** The thickness of the detector's response, about 0.7 of the height of the capitals. */
  thickness: number;
}

export interface TracedPage {
  image: GrayImage;
  /** The clockwise angle of the text in `image`, in radians. */
  angle: number;
  traces: Trace[];
  /** Returns the y that a point of a trace would have on the flat page. */
  getRowY(point: Point): number;
}

/** The detector is unreliable on text that is tilted by more radians than this. */
export const MAX_TILT = Math.PI / 8;

const DETECTOR_SIDE_LENGTH = 1088;
/** Runs merge or are missed if a larger `fraction` of them is below `thickness` detector pixels. */
const SMALL_PRINT_LIMITS = [
  { thickness: 4.7, fraction: 0.25 },
  { thickness: 3.7, fraction: 0.05 },
];
/** No run is thinner than this fraction of the page's median. */
const MIN_THICKNESS_RATIO = 0.65;
/** The pixels added at each end of a run for each pixel of thickness that it lacks. */
const LENGTH_PER_DEFICIT = 2;
const TRACE_SETTINGS = { pixelThreshold: 0.2, minPixelCount: 8, unclipRatio: 1.5 };
/** The lengths, in thicknesses, from which a run's direction and its curve can be trusted. */
const MIN_DIRECTED_LENGTH = 5;
const MIN_CURVED_LENGTH = 30;
/** The typical error of a center line's point, in pixels. */
const CENTER_LINE_NOISE = 1;

function selectReliablePoints({ center, centerLine, coreLength, coreThickness }: TracedLine) {
  if (coreLength >= MIN_CURVED_LENGTH * coreThickness) {
    return centerLine.slice(1, -1);
  }
  return coreLength >= MIN_DIRECTED_LENGTH * coreThickness
    ? [centerLine[2], centerLine[centerLine.length - 3]]
    : [center];
}

async function detectLines(image: GrayImage, sideLength: number): Promise<TracedLine[]> {
  const scaledImage = await renderPipeline(
    createGrayPipeline(image).resize(sideLength, sideLength, { fit: 'inside' }),
  );
  return traceLines(await detectTextMap(scaledImage, sideLength), image, TRACE_SETTINGS);
}

/** `toPagePoint` maps the line's points to the level frame, and multiplies lengths by `scale`. */
function createTrace(line: TracedLine, toPagePoint: (point: Point) => Point, scale = 1): Trace {
  const xValues = line.centerLine.map(point => toPagePoint(point).x);
  return {
    points: selectReliablePoints(line).map(toPagePoint),
    left: Math.min(...xValues),
    right: Math.max(...xValues),
    thickness: scale * line.coreThickness,
  };
}

/** The detector responds weakly to a short, faint run such as a price, and covers only a part of it. */
function enlargeWeakTraces(traces: Trace[]): Trace[] {
  const minThickness = MIN_THICKNESS_RATIO * getMedian(traces.map(({ thickness }) => thickness));
  return traces.map(trace => {
    const deficit = Math.max(0, minThickness - trace.thickness);
    return {
      ...trace,
      left: trace.left - LENGTH_PER_DEFICIT * deficit,
      right: trace.right + LENGTH_PER_DEFICIT * deficit,
      thickness: trace.thickness + deficit,
    };
  });
}

function createTracedPage(image: GrayImage, angle: number, traces: Trace[]): TracedPage {
  const getRowY = fitRowCurves(
    traces.map(({ points }) => points),
    image,
    CENTER_LINE_NOISE,
  );
  return { image, angle, traces: joinTraces(enlargeWeakTraces(traces), getRowY), getRowY };
}

function hasSmallPrint({ width, height }: GrayImage, traces: Trace[]): boolean {
  const scale = DETECTOR_SIDE_LENGTH / Math.max(width, height);
  return SMALL_PRINT_LIMITS.some(
    ({ thickness, fraction }) =>
      getFraction(traces, trace => scale * trace.thickness < thickness) > fraction,
  );
}

/** Detects the text of `image` and traces the center line of each run. Small print is detected again, magnified. */
export async function tracePage(image: GrayImage): Promise<TracedPage> {
  const lines = await detectLines(image, DETECTOR_SIDE_LENGTH);
  const longLines = sortBy(lines, line => -line.coreLength).slice(0, Math.ceil(lines.length / 3));
  const angle = getMedian(longLines.map(line => line.angle));
  const traces = lines.map(line => createTrace(line, point => rotatePoint(point, -angle)));
  if (Math.abs(angle) > MAX_TILT || !hasSmallPrint(image, traces)) {
    return createTracedPage(image, angle, traces);
  }
  const area = cropTextArea(image, angle, traces);
  const fineLines = await detectLines(area.image, Math.max(area.image.width, area.image.height));
  const fineTraces = fineLines.map(line => createTrace(line, area.toPagePoint, area.scale));
  return createTracedPage(image, angle, fineTraces);
}

/** Joins the runs that nearly touch on one row, so that no letter is cut or read twice. */
function joinTraces(traces: Trace[], getRowY: (point: Point) => number): Trace[] {
  const joinedTraces: (Trace & { rowY: number })[] = [];
  for (const trace of sortBy(traces, 'left')) {
    const rowY = mean(trace.points.map(getRowY));
    const previous = joinedTraces.find(
      other =>
        Math.abs(trace.left - other.right) < 2 * Math.max(trace.thickness, other.thickness) &&
        Math.abs(rowY - other.rowY) < 0.5 * Math.min(trace.thickness, other.thickness) &&
        Math.abs(Math.log(trace.thickness / other.thickness)) < 0.5,
    );
    if (previous) {
      previous.thickness =
        (previous.thickness * previous.points.length + trace.thickness * trace.points.length) /
        (previous.points.length + trace.points.length);
      previous.points = [...previous.points, ...trace.points];
      previous.right = Math.max(previous.right, trace.right);
    } else {
      joinedTraces.push({ ...trace, rowY });
    }
  }
  return joinedTraces;
}
