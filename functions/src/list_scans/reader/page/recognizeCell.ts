import { maxBy, meanBy, sumBy } from 'lodash';
import type { RasterImage } from '../../../ocr/photo';
import { recognizeBand, type RecognitionSettings } from '../../../ocr/recognition';
import { measureFirstGlyphIndents, measureStrokeWidth, type InkCell } from './inkProfile';
import { STRIP_HEIGHT, type LineStrip } from './lineStrip';
import { spellCell } from './spellCell';

/** The margins around a cell, in heights of its capitals. Letters at a narrow margin are dropped. */
const LEFT_MARGIN = 0.6;
const RIGHT_MARGIN = 1;
const TOP_MARGIN = 0.18;
const BOTTOM_MARGIN = 0.32;
const REFERENCE_DIGIT_MARGIN = 1.4;
const MAX_SHORT_CELL_WIDTH = 3;
const MIN_PHRASE_WIDTH = 7;
const MIN_LAST_PHRASE_WIDTH = 5;
const MIN_PHRASE_GAP = 0.38;

interface ReadingSettings extends RecognitionSettings {
  /** Above 255, so that clipping removes the paper's noise. A higher level also thins the strokes. */
  paperLevel: number;
}

/** A small input with thin strokes, which keeps bold and narrow letters apart. */
const FAST_SETTINGS: ReadingSettings = { lineHeight: 36, widthScale: 1.1, paperLevel: 310 };
/** The full size with faint strokes kept, for small or blurred print. */
const FULL_SIZE_SETTINGS: ReadingSettings = { widthScale: 1, paperLevel: 270 };
/** A wrong digit costs more than a wrong letter, so a doubtful number gets this third reading. */
const WIDE_SETTINGS: ReadingSettings = { widthScale: 1.6, paperLevel: 290 };
/** The height of the capitals, in pixels of the photo. */
const MIN_FAST_TEXT_HEIGHT = 9.5;
const MIN_CERTAIN_PROBABILITY = 0.85;
const MIN_HIGH_CONFIDENCE = 0.92;
const MAX_PRICE_WIDTH = 5;
/** Below 0, so that clipping removes the noise inside the strokes. */
const TEXT_LEVEL = -25;

/** Draws the cell alone as black text on white, in one channel. Column 0 is the strip's `startColumn`. */
function drawCell(
  { ink, width: stripWidth }: LineStrip,
  cell: InkCell,
  startColumn: number,
  paperLevel: number,
): RasterImage {
  const width = Math.ceil(cell.end + RIGHT_MARGIN * cell.height) + 2 - startColumn;
  const data = new Uint8ClampedArray(width * STRIP_HEIGHT).fill(paperLevel);
  const endColumn = Math.min(stripWidth, cell.end + 2);
  for (let row = 0; row < STRIP_HEIGHT; row++) {
    for (let column = Math.max(0, cell.start - 2); column < endColumn; column++) {
      data[row * width + column - startColumn] =
        paperLevel + (TEXT_LEVEL - paperLevel) * ink[row * stripWidth + column];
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
    const getOffset = (column: number) => (baseline - height + row) * width + Math.round(column);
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

async function recognizeCharacters(strip: LineStrip, cell: InkCell, settings: ReadingSettings) {
  const isShort = cell.end - cell.start < MAX_SHORT_CELL_WIDTH * cell.height;
  const leftMargin = (isShort ? REFERENCE_DIGIT_MARGIN : LEFT_MARGIN) * cell.height;
  const startColumn = Math.floor(cell.start - leftMargin) - 2;
  const image = drawCell(strip, cell, startColumn, settings.paperLevel);
  if (isShort) {
    drawReferenceDigit(image, cell);
  }

  const band = [0, image.width].map(x => ({
    top: { x, y: cell.baseline - (1 + TOP_MARGIN) * cell.height },
    bottom: { x, y: cell.baseline + BOTTOM_MARGIN * cell.height },
  }));
  const { characters, frames } = await recognizeBand(image, band, settings);
  return characters
    .map(({ character, probability, position }) => ({
      character,
      probability,
      column: startColumn + position * image.width,
      alternatives: frames[Math.floor(position * frames.length)],
    }))
    .filter(({ column }) => column > cell.start - cell.height / 2);
}

type Reading = Awaited<ReturnType<typeof recognizeCharacters>>;

function omitSpaces(reading: Reading): Reading {
  return reading.filter(({ character }) => character !== ' ');
}

function measureConfidence(reading: Reading): number {
  return meanBy(omitSpaces(reading), 'probability') || 0;
}

/** True if `reading` may have a wrong or a missing digit. */
function hasDoubtfulNumber(reading: Reading, { start, end, height, glyphs }: InkCell): boolean {
  const letters = omitSpaces(reading);
  const isDigit = (index: number) => /\d/.test(letters[index]?.character ?? '');
  const isShort = end - start < MAX_PRICE_WIDTH * height;
  // One glyph can be a currency sign, which the recognizer skips.
  const hasSkippedGlyphs = isShort && letters.length < glyphs.length - 1;
  return (
    hasSkippedGlyphs ||
    letters.some(
      ({ probability }, index) =>
        probability < MIN_CERTAIN_PROBABILITY && (letters.length <= 3 || isDigit(index)),
    )
  );
}

async function recognizePhrase(strip: LineStrip, phrase: InkCell): Promise<Reading> {
  const [firstSettings, secondSettings] =
    phrase.height * strip.scale < MIN_FAST_TEXT_HEIGHT
      ? [FULL_SIZE_SETTINGS, FAST_SETTINGS]
      : [FAST_SETTINGS, FULL_SIZE_SETTINGS];
  const readings = [await recognizeCharacters(strip, phrase, firstSettings)];
  const isDoubtful = (reading: Reading) => hasDoubtfulNumber(reading, phrase);
  if (isDoubtful(readings[0]) || measureConfidence(readings[0]) < MIN_HIGH_CONFIDENCE) {
    readings.push(await recognizeCharacters(strip, phrase, secondSettings));
  }
  if (readings.every(isDoubtful)) {
    readings.push(await recognizeCharacters(strip, phrase, WIDE_SETTINGS));
  }
  // A reading that skips a character must not win by its mean probability.
  const getScore = (reading: Reading) =>
    sumBy(omitSpaces(reading), ({ probability }) => probability - 0.5);
  return maxBy(readings, getScore) ?? [];
}

export async function recognizeCell(strip: LineStrip, cell: InkCell) {
  const phrases = await Promise.all(
    splitIntoPhrases(cell).map(phrase => recognizePhrase(strip, phrase)),
  );
  const words = spellCell(phrases.flat(), cell);
  return {
    text: words.map(({ text }) => text).join(' '),
    wordWeights: words.map(word => measureStrokeWidth(strip, word, cell) / cell.strokeWidth),
    firstGlyphIndents: measureFirstGlyphIndents(strip, cell),
    confidence: measureConfidence(phrases.flat()),
  };
}
