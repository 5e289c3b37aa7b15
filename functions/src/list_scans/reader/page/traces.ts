import { mean, sortBy } from 'lodash';
import { rotatePoint, type Point } from '../../../ocr/geometry';
import { renderPipeline } from '../../../ocr/photo';
import { detectTextMap } from '../../../ocr/textMap';
import { traceLines, type TracedLine } from '../../../ocr/traceLines';
import { getMedian } from '../statistics';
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

/** Detects the text of `image`, scaled to `sideLength`, and traces the center line of each run. */
export async function tracePage(image: GrayImage, sideLength: number): Promise<TracedPage> {
  const scaledImage = await renderPipeline(
    createGrayPipeline(image).resize(sideLength, sideLength, { fit: 'inside' }),
  );
  const lines = traceLines(await detectTextMap(scaledImage, sideLength), image, TRACE_SETTINGS);
  const longLines = sortBy(lines, line => -line.coreLength).slice(0, Math.ceil(lines.length / 3));
  const angle = getMedian(longLines.map(line => line.angle));
  const traces = lines.map(line => {
    const xValues = line.centerLine.map(point => rotatePoint(point, -angle).x);
    return {
      points: selectReliablePoints(line).map(point => rotatePoint(point, -angle)),
      left: Math.min(...xValues),
      right: Math.max(...xValues),
      thickness: line.coreThickness,
    };
  });
  const getRowY = fitRowCurves(
    traces.map(({ points }) => points),
    image,
    CENTER_LINE_NOISE,
  );
  return { image, angle, traces: joinTraces(traces, getRowY), getRowY };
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
