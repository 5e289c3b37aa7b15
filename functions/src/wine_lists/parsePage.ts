import { buildEntries, type PageEntry } from './entries/buildEntries';
import { collectItems } from './entries/collectItems';
import { groupLines } from './entries/groupLines';
import { selectWines } from './entries/selectWines';
import { findLines } from './layout/lines';
import type { TextBox } from './textBox';

/** Finds the wines among the text boxes of one straightened page, in reading order. */
export function parsePage(boxes: TextBox[]): PageEntry[] {
  return buildEntries(selectWines(collectItems(groupLines(findLines(boxes)))));
}
