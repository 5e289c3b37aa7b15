import { clamp, maxBy, meanBy, sumBy } from 'lodash';
import { CHANNEL_COUNT, type RasterImage } from '../../../ocr/photo';
import { recognizeBand } from '../../../ocr/recognition';
import { measureStrokeWidth, type InkCell } from './inkProfile';
import { STRIP_HEIGHT, type LineStrip } from './lineStrip';
import { spellCell } from './spellCell';

/** The margins around a cell, in heights of its capitals. */
const SIDE_MARGIN = 0.3;
const TOP_MARGIN = 0.3;
const BOTTOM_MARGIN = 0.4;
const REFERENCE_DIGIT_MARGIN = 1.4;
const MAX_SHORT_CELL_WIDTH = 3;
const MIN_PHRASE_WIDTH = 7;
const MIN_LAST_PHRASE_WIDTH = 5;
const MIN_PHRASE_GAP = 0.38;

/** Text whose capitals have fewer pixels is stretched: the recognizer drops blurred letters. */
const SHARP_TEXT_HEIGHT = 18;
const MIN_WIDTH_SCALE = 0.8;
const MAX_WIDTH_SCALE = 1.4;
/** A cell as short as a price is read again at these scales if any character is less probable. */
const MIN_CERTAIN_PROBABILITY = 0.8;
const MAX_PRICE_WIDTH = 6;
const RETRY_WIDTH_SCALES = [1.2, 1.9];

/** Both levels are outside 0..255, so that clipping removes the noise of paper and text. */
const PAPER_LEVEL = 275;
const TEXT_LEVEL = -25;

/** Draws the cell alone as black text on white. Column 0 is the strip's `startColumn`. */
function drawCell(
  { ink, width: stripWidth }: LineStrip,
  cell: InkCell,
  startColumn: number,
): RasterImage {
  const width = Math.ceil(cell.end + SIDE_MARGIN * cell.height) + 2 - startColumn;
  const data = new Uint8ClampedArray(width * STRIP_HEIGHT * CHANNEL_COUNT).fill(PAPER_LEVEL);
  const pixelStride = CHANNEL_COUNT;
  const endColumn = Math.min(stripWidth, cell.end + 2);
  for (let row = 0; row < STRIP_HEIGHT; row++) {
    for (let column = Math.max(0, cell.start - 2); column < endColumn; column++) {
      const offset = (row * width + column - startColumn) * pixelStride;
      data[offset] = PAPER_LEVEL + (TEXT_LEVEL - PAPER_LEVEL) * ink[row * stripWidth + column];
      data[offset + 1] = data[offset + 2] = data[offset];
    }
  }
  return { data: new Uint8Array(data.buffer), width, height: STRIP_HEIGHT };
}

/**
 * Draws a 7 in the left margin. Without a neighbor to judge size and direction by, the recognizer
 * returns nothing for a lone number that also reads upside down, such as 6, 60 or 99.
 */
function drawReferenceDigit({ data, width }: RasterImage, { baseline, height }: InkCell): void {
  for (let row = 0; row < height; row++) {
    const right = 0.7 * height - 0.4 * row;
    const left = row < 0.12 * height ? 0.1 * height : right - 0.14 * height;
    const getOffset = (column: number) =>
      ((baseline - height + row) * width + Math.round(column)) * CHANNEL_COUNT;
    data.fill(0, getOffset(left), getOffset(right));
  }
}

/** Splits a long cell between words. A short input fits the CPU's cache and is read faster. */
function splitIntoPhrases(cell: InkCell): InkCell[] {
  const { glyphs, height } = cell;
  const splitIndex = glyphs.findIndex(
    (glyph, index) =>
      glyph.start - cell.start > MIN_PHRASE_WIDTH * height &&
      cell.end - glyph.start > MIN_LAST_PHRASE_WIDTH * height &&
      glyph.start - glyphs[index - 1].end > MIN_PHRASE_GAP * height,
  );
  if (splitIndex < 0) {
    return [cell];
  }
  return [
    { ...cell, end: glyphs[splitIndex - 1].end, glyphs: glyphs.slice(0, splitIndex) },
    ...splitIntoPhrases({
      ...cell,
      start: glyphs[splitIndex].start,
      glyphs: glyphs.slice(splitIndex),
    }),
  ];
}

async function recognizeCharacters(strip: LineStrip, cell: InkCell, widthScale: number) {
  const isShort = cell.end - cell.start < MAX_SHORT_CELL_WIDTH * cell.height;
  const leftMargin = (isShort ? REFERENCE_DIGIT_MARGIN : SIDE_MARGIN) * cell.height;
  const startColumn = Math.floor(cell.start - leftMargin) - 2;
  const image = drawCell(strip, cell, startColumn);
  if (isShort) {
    drawReferenceDigit(image, cell);
  }

  const band = [0, image.width].map(x => ({
    top: { x, y: cell.baseline - (1 + TOP_MARGIN) * cell.height },
    bottom: { x, y: cell.baseline + BOTTOM_MARGIN * cell.height },
  }));
  const { characters, frames } = await recognizeBand(image, band, { widthScale });
  return characters
    .map(({ character, probability, position }) => ({
      character,
      probability,
      column: startColumn + position * image.width,
      alternatives: frames[Math.floor(position * frames.length)],
    }))
    .filter(({ column }) => column > cell.start - cell.height / 2);
}

async function readAtScale(strip: LineStrip, cell: InkCell, widthScale: number) {
  const phrases = await Promise.all(
    splitIntoPhrases(cell).map(phrase => recognizeCharacters(strip, phrase, widthScale)),
  );
  const characters = phrases.flat();
  const letters = characters.filter(({ character }) => character !== ' ');
  return {
    words: spellCell(characters, cell),
    confidence: meanBy(letters, 'probability') || 0,
    // A reading that skips a character must not win by its mean probability.
    score: sumBy(letters, ({ probability }) => probability - 0.5),
    // One glyph can be a currency sign, which the recognizer skips.
    isCertain:
      letters.length >= cell.glyphs.length - 1 &&
      letters.every(({ probability }) => probability >= MIN_CERTAIN_PROBABILITY),
  };
}

export async function recognizeCell(strip: LineStrip, cell: InkCell) {
  const textHeight = cell.height * strip.scale;
  const widthScale = clamp(SHARP_TEXT_HEIGHT / textHeight, MIN_WIDTH_SCALE, MAX_WIDTH_SCALE);
  const reading = await readAtScale(strip, cell, widthScale);
  const isDoubtfulPrice =
    !reading.isCertain && cell.end - cell.start < MAX_PRICE_WIDTH * cell.height;
  const retries = await Promise.all(
    (isDoubtfulPrice ? RETRY_WIDTH_SCALES : []).map(scale => readAtScale(strip, cell, scale)),
  );
  const { words, confidence } = maxBy([reading, ...retries], 'score') ?? reading;
  return {
    text: words.map(({ text }) => text).join(' '),
    wordWeights: words.map(word => measureStrokeWidth(strip, word, cell) / cell.strokeWidth),
    confidence,
  };
}
