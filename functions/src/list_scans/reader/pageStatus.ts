import { sumBy } from 'lodash';
import type { PageStatus } from '@corklight/core/list_scans/listScan';
import type { PageEntry } from './entries/buildEntries';
import type { TextBox } from './textBox';

/** Text that was read with less confidence has wrong letters in most words. */
const MIN_LEGIBLE_CONFIDENCE = 0.85;
/** The legible fractions of a page's text from which it counts as read and as partly read. */
const MIN_READ_FRACTION = 0.55;
const MIN_PARTLY_READ_FRACTION = 0.3;
/** A blurred page can have a few legible headings, and no other text that is even detected. */
const MIN_MENU_BOX_COUNT = 8;

function measureLength(boxes: TextBox[]): number {
  return sumBy(boxes, ({ left, right, height }) => (right - left) / height);
}

/** Judges a photo by how much of its detected text is legible, and by the wines found in it. */
export function getPageStatus(boxes: TextBox[], entries: PageEntry[]): PageStatus {
  const legibleBoxes = boxes.filter(({ confidence }) => confidence >= MIN_LEGIBLE_CONFIDENCE);
  const legibleFraction = measureLength(legibleBoxes) / measureLength(boxes);
  const isLegible = legibleFraction >= MIN_READ_FRACTION;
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
  return legibleFraction >= MIN_PARTLY_READ_FRACTION ? 'partlyRead' : 'unreadable';
}
