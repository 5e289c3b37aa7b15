import { buildEntries, type PageEntry } from './entries/buildEntries';
import { groupLines } from './entries/groupLines';
import { findLines } from './layout/lines';
import type { TextBox } from './textBox';

/** Finds the wines among the text boxes of one straightened page, in reading order. */
export function parsePage(boxes: TextBox[]): PageEntry[] {
  return buildEntries(groupLines(findLines(boxes)));
}
