import { sumBy } from 'lodash';
import type { PageStatus } from '@corklight/core/list_scans/listScan';
import type { PageEntry } from './entries/buildEntries';
import { getMedian } from './statistics';
import type { TextBox } from './textBox';

/**
 * Text is legible from `minConfidence`. A page is read, or partly read, from these legible fractions.
 * Where only the notes are small, they can be illegible at no cost. Where all print is small, as in
 * a photo of a two-page spread, names and prices fail together with them.
 */
const LEGIBILITY_LIMITS = {
  usualPrint: { minConfidence: 0.85, minReadFraction: 0.55, minPartlyReadFraction: 0.3 },
  smallPrint: { minConfidence: 0.92, minReadFraction: 0.85, minPartlyReadFraction: 0.5 },
};
/** The median height of a page's capitals, in pixels. */
const MAX_SMALL_PRINT_HEIGHT = 11;
/** A blurred page can have a few legible headings, and no other text that is even detected. */
const MIN_MENU_BOX_COUNT = 8;

function measureLength(boxes: TextBox[]): number {
  return sumBy(boxes, ({ left, right, height }) => (right - left) / height);
}

/** Judges a photo by how much of its detected text is legible, and by the wines found in it. */
export function getPageStatus(boxes: TextBox[], entries: PageEntry[]): PageStatus {
  const isSmallPrint = getMedian(boxes.map(({ height }) => height)) < MAX_SMALL_PRINT_HEIGHT;
  const limits = isSmallPrint ? LEGIBILITY_LIMITS.smallPrint : LEGIBILITY_LIMITS.usualPrint;
  const legibleBoxes = boxes.filter(({ confidence }) => confidence >= limits.minConfidence);
  const legibleFraction = measureLength(legibleBoxes) / measureLength(boxes);
  const isLegible = legibleFraction >= limits.minReadFraction;
  const hasLittleText = legibleBoxes.length < MIN_MENU_BOX_COUNT;
  const isMereHeading = ({ prices, vintage }: PageEntry) => prices.length === 0 && vintage === null;
  if (
    entries.length === 0 ||
    (hasLittleText && entries.length === 1 && isMereHeading(entries[0]))
  ) {
    return isLegible && !hasLittleText ? 'noWines' : 'unreadable';
  }
  if (isLegible) {
    return 'read';
  }
  return legibleFraction >= limits.minPartlyReadFraction ? 'partlyRead' : 'unreadable';
}
