import { times } from 'lodash';
import type { TextBox } from '../textBox';
import { findInkCells, type InkCell } from './inkProfile';
import { cutLineStrip, type LineStrip } from './lineStrip';
import { recognizeCell } from './recognizeCell';
import type { Trace, TracedPage } from './traces';

/** More than the recognizer has threads, so that the next line is cut while they work. */
const CONCURRENT_TRACE_COUNT = 8;

async function readCell(page: TracedPage, strip: LineStrip, cell: InkCell): Promise<TextBox> {
  const getPoint = (column: number) => strip.getPagePoint(column, cell.baseline - cell.height / 2);
  return {
    ...(await recognizeCell(strip, cell)),
    left: getPoint(cell.start).x,
    right: getPoint(cell.end).x,
    centerY: page.getRowY(getPoint((cell.start + cell.end) / 2)),
    height: cell.height * strip.scale,
    strokeWidth: cell.strokeWidth * strip.scale * strip.contrast,
  };
}

/** Reads `traces`, in their order. A trace gives several boxes if it has wide gaps or leaders. */
export async function readTraces(page: TracedPage, traces: Trace[]): Promise<TextBox[]> {
  const boxesByTrace: TextBox[][] = [];
  const queue = traces.entries();
  const drainQueue = async () => {
    for (const [index, trace] of queue) {
      const strip = cutLineStrip(page, trace);
      boxesByTrace[index] = await Promise.all(
        findInkCells(strip).map(cell => readCell(page, strip, cell)),
      );
    }
  };
  await Promise.all(times(CONCURRENT_TRACE_COUNT, drainQueue));
  return boxesByTrace.flat();
}
