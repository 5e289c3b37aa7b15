import { takeWhile } from 'lodash';
import type { ListLine } from '../layout/lines';
import { describeText } from '../text/describeText';
import type { ListItem } from './collectItems';
import { hasVintage, listsVarietals } from './lineStyle';

const SEPARATOR_PATTERN = / ?[,:|·/&] ?| (?:[–-]|or|and) /;

function namesVarietal(text: string): boolean {
  const { grapes, types } = describeText(text).terms;
  return grapes.length + types.length > 0;
}

/** Gives each varietal of `line` a line of its own, with the producer that precedes the first. */
function splitLine(line: ListLine): ListLine[] {
  const parts = line.text.split(SEPARATOR_PATTERN);
  const producerParts = takeWhile(parts, part => !namesVarietal(part));
  return parts.filter(namesVarietal).map(varietal => {
    const text = [...producerParts, varietal].join(' ');
    return { ...line, ...describeText(text), text, rawText: text };
  });
}

/** Splits house wines that share one line and price: "Chardonnay, Pinot Grigio, Merlot, Cabernet". */
export function splitVarietals(item: ListItem): ListItem[] {
  const { lines, titleLines, context } = item;
  const sharedLine = lines.find(listsVarietals);
  const isBlend =
    context.types.length === 1 ||
    lines.some(line => hasVintage(line) || line.terms.regions.length > 0);
  if (!sharedLine || isBlend) {
    return [item];
  }
  return splitLine(sharedLine).map(varietalLine => ({
    ...item,
    titleLines: [...titleLines.filter(line => line !== sharedLine), varietalLine],
    lines: lines.map(line => (line === sharedLine ? varietalLine : line)),
  }));
}
