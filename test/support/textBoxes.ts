import { parsePage } from '../../functions/src/list_scans/reader/parsePage';
import type { TextBox } from '../../functions/src/list_scans/reader/textBox';

const CHARACTER_WIDTH = 14;
const STYLES = {
  heading: { height: 28, strokeWidth: 5 },
  bold: { height: 20, strokeWidth: 4 },
  regular: { height: 20, strokeWidth: 2.4 },
  small: { height: 16, strokeWidth: 1.8 },
};
const STYLES_BY_MARK: Record<string, (typeof STYLES)['regular']> = {
  '#': STYLES.heading,
  '*': STYLES.bold,
  '~': STYLES.small,
};

/**
 * Converts a plain-text page into the boxes that OCR would give. Two or more spaces separate boxes,
 * and an empty line adds a gap. A box that starts with `#` is a heading, `*` bold and `~` small.
 */
export function createTextBoxes(page: string): TextBox[] {
  let centerY = 0;
  return page.split('\n').flatMap(line => {
    centerY += line.trim() === '' ? 22 : 36;
    return [...line.matchAll(/([#*~]?)(\S+(?: \S+)*)/g)].map(({ 1: mark, 2: text, index }) => ({
      text,
      left: index * CHARACTER_WIDTH,
      right: (index + text.length) * CHARACTER_WIDTH,
      centerY,
      confidence: 1,
      ...(STYLES_BY_MARK[mark] ?? STYLES.regular),
    }));
  });
}

/** Parses a page in the notation of `createTextBoxes`. `amounts` abbreviates an entry's prices. */
export function parseTextPage(page: string) {
  return parsePage(createTextBoxes(page)).map(entry => ({
    ...entry,
    amounts: entry.prices.map(({ amount }) => amount),
  }));
}
