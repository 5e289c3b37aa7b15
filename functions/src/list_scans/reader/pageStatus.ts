import { sumBy } from 'lodash';
import type { PageStatus } from '../../services/listParsing';
import type { TextBox } from './textBox';

/** Text that was read with less confidence has several wrong letters in each word. */
const MIN_LEGIBLE_CONFIDENCE = 0.8;
const MIN_LEGIBLE_FRACTION = 0.75;

/** Judges a photo by how much of its detected text is legible, and by its number of wines. */
export function getPageStatus(boxes: TextBox[], entryCount: number): PageStatus {
  const measureLength = (someBoxes: TextBox[]) => sumBy(someBoxes, box => box.right - box.left);
  const legibleBoxes = boxes.filter(({ confidence }) => confidence >= MIN_LEGIBLE_CONFIDENCE);
  const isLegible = measureLength(legibleBoxes) > MIN_LEGIBLE_FRACTION * measureLength(boxes);
  if (entryCount > 0) {
    return isLegible ? 'read' : 'partlyRead';
  }
  return isLegible ? 'noWines' : 'unreadable';
}
