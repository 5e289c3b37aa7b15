import { times } from 'lodash';
import type { Point } from '../../../ocr/geometry';
import type { TextBox } from '../textBox';
import { traceBaseline } from './baseline';
import { eraseRules } from './eraseRules';
import { findInkCells, type InkCell } from './inkProfile';
import { cutLineStrip, type LineStrip } from './lineStrip';
import { recognizeCell } from './recognizeCell';
import type { Trace, TracedPage } from './traces';

export interface RecognizedCell extends Omit<TextBox, 'centerY'> {
  baseline: Point[];
}

/** More than the recognizer has threads, so that the next line is cut while they work. */
const CONCURRENT_TRACE_COUNT = 8;

async function readCell(strip: LineStrip, cell: InkCell): Promise<RecognizedCell> {
  return {
    ...(await recognizeCell(strip, cell)),
    left: strip.getPagePoint(cell.start, cell.baseline).x,
    right: strip.getPagePoint(cell.end, cell.baseline).x,
    baseline: traceBaseline(strip, cell),
    height: cell.height * strip.scale,
    strokeWidth: cell.strokeWidth * strip.scale * strip.contrast,
  };
}

/** Reads `traces`, in their order. A trace gives several cells if it has wide gaps or leaders. */
export async function readTraces(page: TracedPage, traces: Trace[]): Promise<RecognizedCell[]> {
  const cellsByTrace: RecognizedCell[][] = [];
  const queue = traces.entries();
  const drainQueue = async () => {
    for (const [index, trace] of queue) {
      const strip = cutLineStrip(page, trace);
      eraseRules(strip);
      cellsByTrace[index] = await Promise.all(
        findInkCells(strip).map(cell => readCell(strip, cell)),
      );
    }
  };
  await Promise.all(times(CONCURRENT_TRACE_COUNT, drainQueue));
  return cellsByTrace.flat();
}
