import { meanBy, range, sortBy } from 'lodash';
import type { WineType } from '@corklight/core/wine';
import { rotatePoint } from '../../ocr/geometry';
import { CHANNEL_COUNT, type RasterImage } from '../../ocr/photo';
import type { TextBounds } from './labelLayout';

type Color = number[];

/** Distances are shares of the text's width. */
const ROW_SPACING = 0.03;
const SEARCH_DISTANCE = 1;
const COLUMN_OFFSETS = range(-0.3, 0.31, 0.05);
const MIN_PALE_ROW_COUNT = 6;
const MAX_DARK_ROW_COUNT = 1;
const MAX_DARK_BRIGHTNESS = 55;
/** White and rosé wines absorb blue light: blue is at most this share of the brightest channel. */
const MAX_WINE_BLUE_SHARE = 0.6;
/** Below this share of green a color is a red foil or band. */
const MIN_WINE_GREEN_SHARE = 0.35;
/** Between these two, a white in warm light and a pale rosé look alike. */
const MAX_ROSE_GREEN_SHARE = 0.56;
const MIN_WHITE_GREEN_SHARE = 0.85;

function getBrightness(color: Color): number {
  return Math.max(...color);
}

function isPaleWineColor(color: Color): boolean {
  const [, green, blue] = color;
  const brightness = getBrightness(color);
  return blue <= MAX_WINE_BLUE_SHARE * brightness && green >= MIN_WINE_GREEN_SHARE * brightness;
}

/**
 * Returns the types that the wine's color, seen above and below the label, rules out. A maker's red,
 * white and rosé often share every word of a label. Dark glass rules out nothing.
 */
export function listExcludedTypes(
  image: RasterImage,
  angle: number,
  { left, right, top, bottom }: TextBounds,
): WineType[] {
  const textWidth = right - left;
  const samplePixel = (x: number, y: number): Color[] => {
    const offset = rotatePoint({ x, y }, angle);
    const column = Math.floor(image.width / 2 + offset.x);
    const row = Math.floor(image.height / 2 + offset.y);
    const index = (row * image.width + column) * CHANNEL_COUNT;
    const isInside = column >= 0 && column < image.width && row >= 0 && row < image.height;
    return isInside ? [[...image.data.subarray(index, index + CHANNEL_COUNT)]] : [];
  };
  // A row's median ignores letters and reflections.
  const sampleRows = (startY: number, endY: number) =>
    range(startY, endY, ROW_SPACING * textWidth).flatMap(y => {
      const colors = COLUMN_OFFSETS.flatMap(offset =>
        samplePixel(left + (0.5 + offset) * textWidth, y),
      );
      return sortBy(colors, getBrightness).splice(Math.floor(colors.length / 2), 1);
    });

  const paperRows = sampleRows(top, bottom);
  const outerRows = [
    ...sampleRows(top - SEARCH_DISTANCE * textWidth, top),
    ...sampleRows(bottom, bottom + SEARCH_DISTANCE * textWidth),
  ];
  const wineRows = outerRows.filter(isPaleWineColor);
  const isPale =
    paperRows.filter(isPaleWineColor).length < paperRows.length / 3 &&
    wineRows.length >= MIN_PALE_ROW_COUNT &&
    outerRows.filter(color => getBrightness(color) <= MAX_DARK_BRIGHTNESS).length <=
      MAX_DARK_ROW_COUNT;
  if (!isPale) {
    return [];
  }
  const greenShare = meanBy(wineRows, color => color[1] / getBrightness(color));
  if (greenShare >= MIN_WHITE_GREEN_SHARE) {
    return ['red', 'rose'];
  }
  return greenShare <= MAX_ROSE_GREEN_SHARE ? ['red', 'white'] : ['red'];
}
