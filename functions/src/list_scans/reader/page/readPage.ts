import { meanBy, sortBy } from 'lodash';
import { AppError } from '@corklight/core/errors';
import { readUprightSample } from '../../../ocr/orientation';
import type { RasterImage } from '../../../ocr/photo';
import type { TextBox } from '../textBox';
import { flattenLighting } from './flattenLighting';
import { createGrayPipeline, renderGrayPipeline } from './grayImage';
import { readTraces, type RecognizedCell } from './readTraces';
import { fitRowCurves } from './rowCurves';
import { MAX_TILT, tracePage, type TracedPage } from './traces';

const ORIENTATION_SAMPLE_COUNT = 8;
/** The typical error of a baseline point, in pixels. */
const BASELINE_NOISE = 0.3;
/** Bounds the time for one photo. A dense list has about 300 traces. */
const MAX_TRACE_COUNT = 1200;

async function rotatePage({ image }: TracedPage, degrees: number): Promise<TracedPage> {
  const pipeline = createGrayPipeline(image).rotate(degrees, { background: 'lightgray' });
  return tracePage(await renderGrayPipeline(pipeline));
}

/** Reads the longest lines first, because their confidence tells whether the page is upright. */
async function readSample(page: TracedPage) {
  if (page.traces.length > MAX_TRACE_COUNT) {
    throw new AppError(
      'invalid-argument',
      'That photo has too much text. Take one page at a time.',
    );
  }
  const traces = sortBy(page.traces, ({ left, right }) => left - right);
  const cells = await readTraces(page, traces.slice(0, ORIENTATION_SAMPLE_COUNT));
  return {
    lines: cells,
    readAll: async () => [
      ...cells,
      ...(await readTraces(page, traces.slice(ORIENTATION_SAMPLE_COUNT))),
    ],
  };
}

function straightenRows(cells: RecognizedCell[], photo: RasterImage): TextBox[] {
  const getRowY = fitRowCurves(
    cells.map(({ baseline }) => baseline),
    photo,
    BASELINE_NOISE,
  );
  return cells.map(({ baseline, ...cell }) => ({
    ...cell,
    centerY: meanBy(baseline, getRowY) - cell.height / 2,
  }));
}

/** Reads the text of a photographed page at any rotation, with tilt and curl removed. */
export async function readPage(photo: RasterImage): Promise<TextBox[]> {
  let page = await tracePage(await flattenLighting(photo));
  if (Math.abs(page.angle) > MAX_TILT) {
    page = await rotatePage(page, Math.round((-page.angle * 180) / Math.PI));
  }
  const sample = await readUprightSample(async isReversed =>
    readSample(isReversed ? await rotatePage(page, 180) : page),
  );
  return straightenRows(await sample.readAll(), photo);
}
