import { escape } from 'lodash';
import sharp from 'sharp';

export interface LabelLine {
  text: string;
  /** In pixels. A line that is too long for the label is scaled down. */
  fontSize?: number;
}

export interface LabelOptions {
  /** Clockwise, in degrees. */
  rotation?: number;
  /** The CSS color around the label. */
  bottleColor?: string;
}

const PHOTO_WIDTH = 900;
const PHOTO_HEIGHT = 1200;
const TEXT_WIDTH = 600;
/** An upper bound on a glyph's mean advance, in ems. */
const GLYPH_WIDTH = 0.72;
const LINE_SPACING = 1.7;

/** Draws a JPEG of a label with centered `lines`. The first line is the largest by default. */
export async function renderLabel(
  lines: (string | LabelLine)[],
  { rotation = 0, bottleColor = '#3a2f2a' }: LabelOptions = {},
): Promise<Buffer> {
  let baseline = 300;
  const textElements = lines.map((line, index) => {
    const { text, fontSize = index === 0 ? 72 : 46 }: LabelLine =
      typeof line === 'string' ? { text: line } : line;
    const fittedSize = Math.min(fontSize, TEXT_WIDTH / (GLYPH_WIDTH * text.length));
    baseline += fittedSize * LINE_SPACING;
    return `<text x="${PHOTO_WIDTH / 2}" y="${baseline}" font-size="${fittedSize}">${escape(text)}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">
    <rect width="100%" height="100%" fill="${bottleColor}"/>
    <rect x="110" y="220" width="680" height="780" rx="12" fill="#f4ecdc"/>
    <g font-family="Liberation Serif, DejaVu Serif, serif" text-anchor="middle" fill="#26160f">${textElements.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).rotate(rotation, { background: bottleColor }).jpeg().toBuffer();
}
