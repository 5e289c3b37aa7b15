import { BOILERPLATE_WORDS } from '@corklight/core/names/genericWords';
import { buildEntries, type PageEntry } from './entries/buildEntries';
import { collectItems } from './entries/collectItems';
import { groupLines } from './entries/groupLines';
import { hasPrice, hasVintage } from './entries/lineStyle';
import { selectWines } from './entries/selectWines';
import { splitVarietals } from './entries/splitVarietals';
import { findLines, type ListLine } from './layout/lines';
import type { TextBox } from './textBox';

/** A page with this many prices or vintages is a list, whatever else it says. */
const MIN_LIST_LENGTH = 3;
const MAX_LABEL_LINE_COUNT = 18;

/** Recognizes a bottle's label by its legal text, such as "Appellation Bordeaux contrôlée". */
function isBottleLabel(lines: ListLine[]): boolean {
  const legalWords = lines
    .flatMap(({ tokens }) => tokens)
    .filter(token => token.length >= 7 && BOILERPLATE_WORDS.has(token));
  const listLength = Math.max(lines.filter(hasPrice).length, lines.filter(hasVintage).length);
  return (
    new Set(legalWords).size >= 2 &&
    listLength < MIN_LIST_LENGTH &&
    lines.length <= MAX_LABEL_LINE_COUNT
  );
}

/** Finds the wines among the text boxes of one straightened page, in reading order. */
export function parsePage(boxes: TextBox[]): PageEntry[] {
  const lines = findLines(boxes);
  if (isBottleLabel(lines)) {
    return [];
  }
  const items = collectItems(groupLines(lines)).flatMap(splitVarietals);
  return buildEntries(selectWines(items));
}
