import { chunk, escape, sumBy } from 'lodash';
import sharp from 'sharp';

export interface PrintedItem {
  name: string;
  /** As printed, one for each price column. */
  prices?: string[];
  /** Printed in smaller italics under the name. */
  description?: string;
}

export interface PrintedSection {
  heading?: string;
  /** Titles of the price columns, such as `['Glass', 'Bottle']`. */
  priceTitles?: string[];
  items: PrintedItem[];
}

export interface PageStyle {
  fontFamily?: string;
  isLightOnDark?: boolean;
}

/** One run of text. `y` is its baseline, and `anchor` says which part of it is at `x`. */
export interface PrintedText {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  anchor?: 'start' | 'middle' | 'end';
  isBold?: boolean;
  isItalic?: boolean;
  /** Printed in bold before `text`. */
  boldPrefix?: string;
}

export const PAGE_WIDTH = 1600;
const MARGIN = 80;

/** Draws `texts` on a JPEG page that is PAGE_WIDTH wide and as tall as they need. */
export function renderPage(
  texts: PrintedText[],
  { fontFamily = 'Liberation Sans', isLightOnDark = false }: PageStyle = {},
): Promise<Buffer> {
  const height = Math.ceil(Math.max(0, ...texts.map(({ y }) => y))) + MARGIN;
  const [textColor, pageColor] = isLightOnDark ? ['#f2e6c9', '#24141a'] : ['#1c1c1c', '#fffdf7'];
  const elements = texts.map(
    ({ text, x, y, fontSize, anchor = 'start', isBold, isItalic, boldPrefix }) =>
      `<text x="${x}" y="${y}" font-size="${fontSize}" text-anchor="${anchor}"
        font-weight="${isBold ? 'bold' : 'normal'}" font-style="${isItalic ? 'italic' : 'normal'}"
        xml:space="preserve"><tspan font-weight="bold">${escape(boldPrefix)}</tspan>${escape(text)}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_WIDTH}" height="${height}">
    <rect width="100%" height="100%" fill="${pageColor}"/>
    <g font-family="${fontFamily}, DejaVu Sans, sans-serif" fill="${textColor}">${elements.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}

function layOutColumn(sections: PrintedSection[], left: number, right: number, fontSize: number) {
  const texts: PrintedText[] = [];
  let y = MARGIN;
  const addPriceCells = (cells: string[] = []) =>
    cells.forEach((text, index) => {
      const x = right - (cells.length - 1 - index) * 4.5 * fontSize;
      texts.push({ text, x, y, fontSize, anchor: 'end' });
    });

  for (const { heading = '', priceTitles, items } of sections) {
    y += 2.6 * fontSize;
    texts.push({ text: heading, x: left, y, fontSize: 1.35 * fontSize, isBold: true });
    addPriceCells(priceTitles);
    for (const { name, prices, description } of items) {
      y += 1.9 * fontSize;
      texts.push({ text: name, x: left, y, fontSize });
      addPriceCells(prices);
      if (description) {
        y += 1.15 * fontSize;
        texts.push({ text: description, x: left, y, fontSize: 0.78 * fontSize, isItalic: true });
      }
    }
  }
  return texts;
}

/** Draws a restaurant list as a JPEG. With two columns, half of the sections go into each. */
export function renderWineList(
  sections: PrintedSection[],
  { columnCount = 1, ...style }: PageStyle & { columnCount?: 1 | 2 } = {},
): Promise<Buffer> {
  const columnStride = (PAGE_WIDTH - MARGIN) / columnCount;
  const isDense = columnCount === 2 || sumBy(sections, ({ items }) => items.length) > 30;
  const texts = chunk(sections, Math.ceil(sections.length / columnCount)).flatMap(
    (columnSections, index) =>
      layOutColumn(
        columnSections,
        MARGIN + index * columnStride,
        (index + 1) * columnStride,
        isDense ? 24 : 32,
      ),
  );
  return renderPage(texts, style);
}
