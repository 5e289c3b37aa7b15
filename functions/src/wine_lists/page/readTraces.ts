import { setImmediate } from 'node:timers/promises';
import { clamp } from 'lodash';
import { CHANNEL_COUNT, type RasterImage } from '../../ocr/photo';
import { recognizeBand } from '../../ocr/recognition';
import type { TextBox } from '../textBox';
import { findInkCells, type InkCell } from './inkProfile';
import { cutLineStrip, STRIP_HEIGHT, type LineStrip } from './lineStrip';
import { spellCell } from './spellCell';
import type { Trace, TracedPage } from './traces';

export interface RecognizedBox extends TextBox {
  confidence: number;
}

/** The margins around a cell, in heights of its capitals. */
const SIDE_MARGIN = 0.5;
const TOP_MARGIN = 0.3;
const BOTTOM_MARGIN = 0.4;
/** Text whose capitals have fewer pixels is stretched: the recognizer drops blurred letters. */
const SHARP_TEXT_HEIGHT = 18;
const MIN_WIDTH_SCALE = 0.85;
const MAX_WIDTH_SCALE = 1.4;
/** Both levels are outside 0..255, so that clipping removes the noise of paper and text. */
const PAPER_LEVEL = 275;
const TEXT_LEVEL = -25;

/** Draws the cell alone as black text on white, with `margin` blank columns on each side. */
function drawCell(strip: LineStrip, { start, end }: InkCell, margin: number): RasterImage {
  const width = end - start + 2 * margin;
  const data = new Uint8ClampedArray(width * STRIP_HEIGHT * CHANNEL_COUNT).fill(PAPER_LEVEL);
  for (let row = 0; row < STRIP_HEIGHT; row++) {
    for (let column = Math.max(0, start - 2); column < Math.min(strip.width, end + 2); column++) {
      const offset = (row * width + column - start + margin) * CHANNEL_COUNT;
      const level = Math.round(
        PAPER_LEVEL + (TEXT_LEVEL - PAPER_LEVEL) * strip.ink[row * strip.width + column],
      );
      data[offset] = data[offset + 1] = data[offset + 2] = level;
    }
  }
  return { data: new Uint8Array(data.buffer), width, height: STRIP_HEIGHT };
}

async function readCell(page: TracedPage, strip: LineStrip, cell: InkCell): Promise<RecognizedBox> {
  const margin = Math.ceil(SIDE_MARGIN * cell.height) + 2;
  const image = drawCell(strip, cell, margin);
  const band = [0, image.width].map(x => ({
    top: { x, y: cell.baseline - (1 + TOP_MARGIN) * cell.height },
    bottom: { x, y: cell.baseline + BOTTOM_MARGIN * cell.height },
  }));
  const height = cell.height * strip.scale;
  const { characters, confidence } = await recognizeBand(image, band, {
    widthScale: clamp(SHARP_TEXT_HEIGHT / height, MIN_WIDTH_SCALE, MAX_WIDTH_SCALE),
  });

  const positionedCharacters = characters.map(({ character, position }) => ({
    character,
    column: cell.start - margin + position * image.width,
  }));
  const getPoint = (column: number) => strip.getPagePoint(column, cell.baseline - cell.height / 2);
  return {
    text: spellCell(positionedCharacters, cell),
    left: getPoint(cell.start).x,
    right: getPoint(cell.end).x,
    centerY: page.getRowY(getPoint((cell.start + cell.end) / 2)),
    height,
    strokeWidth: cell.strokeWidth * strip.scale * strip.contrast,
    confidence,
  };
}

/** Reads `traces`. A trace gives several boxes if it has wide gaps or leaders. */
export async function readTraces(page: TracedPage, traces: Trace[]): Promise<RecognizedBox[]> {
  const boxPromises: Promise<RecognizedBox>[] = [];
  for (const trace of traces) {
    const strip = cutLineStrip(page, trace);
    boxPromises.push(...findInkCells(strip).map(cell => readCell(page, strip, cell)));
    await setImmediate();
  }
  return Promise.all(boxPromises);
}
