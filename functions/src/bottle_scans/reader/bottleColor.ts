import { maxBy, range, takeWhile, times, uniq, without } from 'lodash';
import { rotatePoint } from '../../ocr/geometry';
import { CHANNEL_COUNT, type RasterImage } from '../../ocr/photo';
import type { TextBounds } from './labelLayout';

/** `tinted` is green or brown glass that light shines through. `amber` lies between yellow and pink. */
export type GlassTone = 'dark' | 'tinted' | 'yellow' | 'amber' | 'pink' | 'hidden';

/** Red, green and blue. */
type Color = number[];

/** Distances are shares of the text's width. */
const ROW_SPACING = 0.02;
const SEARCH_DISTANCE = 1.2;
const COLUMN_OFFSETS = range(-0.3, 0.31, 0.05);
/** Fewer rows are an ornament of the label, and more reach the capsule, a hand or the table. */
const MIN_GLASS_ROW_COUNT = 3;
const MAX_GLASS_ROW_COUNT = 14;

/** Levels and chroma run from 0 to 255, and hues are in degrees from red. */
const MIN_PAPER_LEVEL = 64;
const MIN_LIGHT_PAPER_LEVEL = 112;
/** Paper in shadow keeps this share of its brightness. */
const MIN_PAPER_BRIGHTNESS = 0.6;
const MAX_PAPER_TINT_DIFFERENCE = 0.12;
/** A larger step from one row to the next is an edge. Glass has few, and artwork many. */
const MAX_SMOOTH_LEVEL_STEP = 20;
const MAX_NEUTRAL_SATURATION = 0.3;
/** As shares of the paper's brightness. */
const MAX_BLACK_BRIGHTNESS = 0.25;
const MIN_ROSE_BRIGHTNESS = 0.33;
/** Between these two, a rosé in shadow and dark glass in warm light look alike. */
const MAX_GRAY_CHROMA = 10;
const MIN_WINE_CHROMA = 20;
const MIN_ROSE_HUE = -15;
/** From MIN_WHITE_HUE to MAX_ROSE_HUE, a white in warm light and a pale rosé look alike. */
const MIN_WHITE_HUE = 31;
const MAX_ROSE_HUE = 39;
/** A greener hue is that of the glass, which an emptied bottle of any wine shows. */
const MAX_WHITE_HUE = 65;

function getBrightness(color: Color): number {
  return Math.max(1, ...color);
}

function getChroma(color: Color): number {
  return Math.max(...color) - Math.min(...color);
}

function getHue([red, green, blue]: Color): number {
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
}

/** The median ignores letters and reflections. */
function getMedianColor(colors: Color[]): Color {
  return times(CHANNEL_COUNT, channel => {
    const levels = new Uint8Array(colors.map(color => color[channel])).sort();
    return levels[Math.floor(levels.length / 2)];
  });
}

function isPaperColor(color: Color, paper: Color): boolean {
  const [brightness, paperBrightness] = [color, paper].map(getBrightness);
  return (
    brightness >= MIN_PAPER_BRIGHTNESS * paperBrightness &&
    color.every(
      (level, channel) =>
        Math.abs(level / brightness - paper[channel] / paperBrightness) <=
        MAX_PAPER_TINT_DIFFERENCE,
    )
  );
}

function isEdge(color: Color, nextColor?: Color): boolean {
  return (
    !nextColor ||
    color.some((level, channel) => Math.abs(level - nextColor[channel]) > MAX_SMOOTH_LEVEL_STEP)
  );
}

/** `rows` run outward from the text. Returns the first long run of them with no paper or artwork. */
function findGlassRows(rows: Color[][], paper: Color): Color[][] {
  const glassRows = rows.filter((row, index) => {
    const paperColors = row.filter(color => isPaperColor(color, paper));
    const edgeColors = row.filter((color, column) => isEdge(color, rows[index + 1]?.[column]));
    return Math.max(paperColors.length, edgeColors.length) < row.length / 4;
  });
  const runs = rows.map((_row, index) =>
    takeWhile(rows.slice(index, index + MAX_GLASS_ROW_COUNT), row => glassRows.includes(row)),
  );
  return (
    maxBy(
      runs.filter(run => run.length >= MIN_GLASS_ROW_COUNT),
      'length',
    ) ?? []
  );
}

function classifyGlass(glass: Color, paper: Color): GlassTone {
  // Nearly neutral paper shows the tint of the light.
  const isPaperNeutral = getChroma(paper) <= MAX_NEUTRAL_SATURATION * getBrightness(paper);
  const balanced = isPaperNeutral
    ? glass.map((level, channel) => (level * getBrightness(paper)) / paper[channel])
    : glass;
  const [brightness, hue] = [getBrightness(balanced), getHue(balanced)];
  if (getChroma(balanced) >= MIN_WINE_CHROMA && hue > MAX_WHITE_HUE) {
    return 'tinted';
  }
  const isGrayOrBlue = getChroma(balanced) <= MAX_GRAY_CHROMA || balanced[2] > balanced[0];
  // Opaque glass is black, or gray to blue where it mirrors the room.
  const isMirroring = isGrayOrBlue && brightness < MIN_PAPER_BRIGHTNESS * getBrightness(paper);
  if (brightness <= MAX_BLACK_BRIGHTNESS * getBrightness(paper) || isMirroring) {
    return 'dark';
  }
  if (getChroma(balanced) < MIN_WINE_CHROMA || hue < MIN_ROSE_HUE) {
    return 'hidden';
  }
  // Beside reddish paper, a pink area is more often a part of the label.
  const isPaperReddish = !isPaperNeutral && Math.abs(getHue(paper)) < MIN_WHITE_HUE;
  if (
    hue < MIN_WHITE_HUE &&
    (isPaperReddish || brightness < MIN_ROSE_BRIGHTNESS * getBrightness(paper))
  ) {
    return 'hidden';
  }
  if (hue < MIN_WHITE_HUE) {
    return 'pink';
  }
  return hue <= MAX_ROSE_HUE ? 'amber' : 'yellow';
}

/** Combines the tones above and below the label. In a disagreement, either side may be artwork. */
function mergeTones(sideTones: GlassTone[]): GlassTone {
  const tones = uniq(sideTones);
  if (tones.length < 2) {
    return tones.at(0) ?? 'hidden';
  }
  // A white wine in tinted glass glows on one side of the label and is dark on the other.
  if (without(tones, 'dark', 'tinted', 'yellow').length === 0) {
    return 'tinted';
  }
  const paleTone = tones.find(tone => tone === 'yellow' || tone === 'pink');
  return tones.includes('amber') && paleTone ? paleTone : 'hidden';
}

/** Looks at the glass just above and below the label. `angle` is the direction of its text. */
export function findGlassTone(
  image: RasterImage,
  angle: number,
  { left, right, top, bottom }: TextBounds,
): GlassTone {
  const textWidth = right - left;
  const samplePixel = (x: number, y: number): Color[] => {
    const offset = rotatePoint({ x, y }, angle);
    const column = Math.floor(image.width / 2 + offset.x);
    const row = Math.floor(image.height / 2 + offset.y);
    const index = (row * image.width + column) * CHANNEL_COUNT;
    const isInside = column >= 0 && column < image.width && row >= 0 && row < image.height;
    return isInside ? [[image.data[index], image.data[index + 1], image.data[index + 2]]] : [];
  };
  const sampleRows = (startY: number, endY: number) =>
    range(startY, endY, Math.sign(endY - startY) * ROW_SPACING * textWidth).map(y =>
      COLUMN_OFFSETS.flatMap(offset => samplePixel(left + (0.5 + offset) * textWidth, y)),
    );

  const paper = getMedianColor(sampleRows(top, bottom).flat());
  // A dark label has no visible edge on a dark bottle.
  if (getBrightness(paper) < MIN_PAPER_LEVEL) {
    return 'hidden';
  }
  const sideTones = [
    sampleRows(top, top - SEARCH_DISTANCE * textWidth),
    sampleRows(bottom, bottom + SEARCH_DISTANCE * textWidth),
  ]
    .map(rows => findGlassRows(rows, paper).flat())
    .filter(colors => colors.length > 0)
    .map(colors => classifyGlass(getMedianColor(colors), paper))
    .filter(tone => tone !== 'hidden');
  // Beside a dark label, one pale area is as often its artwork as the wine.
  if (
    getBrightness(paper) < MIN_LIGHT_PAPER_LEVEL &&
    sideTones.length === 1 &&
    sideTones[0] !== 'dark'
  ) {
    return 'hidden';
  }
  return mergeTones(sideTones);
}
