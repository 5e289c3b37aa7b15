import { difference, partition } from 'lodash';
import type { ListLine } from '../layout/lines';
import {
  hasPrice,
  hasVintage,
  haveSameFormat,
  haveSameStyle,
  INNER_GAP_RATIO,
  isMoreProminent,
  measureEntryGap,
  STYLE_TOLERANCE,
} from './lineStyle';

/** The lines between two certain headings. Minor headings are still among `lines`. */
export interface Section {
  headings: ListLine[];
  lines: ListLine[];
}

const MIN_HEADING_HEIGHT_RATIO = 1.22;

function isHeading(
  line: ListLine,
  next: ListLine | undefined,
  title: ListLine,
  entryGap: number,
): boolean {
  const excessProminence = line.prominence - title.prominence;
  const isLarge =
    line.height > MIN_HEADING_HEIGHT_RATIO * title.height &&
    excessProminence > 1.5 * STYLE_TOLERANCE;
  if (hasPrice(line)) {
    return line.isSectionName && isLarge && !hasVintage(line);
  }
  if (line.text === '') {
    // The titles of price columns.
    return !hasVintage(line) && (line.servingLabels.length > 1 || line.gapAbove > line.gapBelow);
  }
  if (line.isInMargin || (isLarge && !hasVintage(line))) {
    return true;
  }
  if (!line.isSectionName || hasVintage(line)) {
    return false;
  }
  // A color under a wine's name is close to that name; a wine named "Brut Rosé" is close to its details.
  const isDetail = line.gapAbove < 0.85 * Math.max(entryGap, Math.min(line.gapBelow, 2 * entryGap));
  const isTitle =
    haveSameStyle(line, title) &&
    next !== undefined &&
    isMoreProminent(line, next) &&
    line.gapBelow < INNER_GAP_RATIO * entryGap;
  return isMoreProminent(line, title) || (!isDetail && !isTitle);
}

/** Where each wine takes one line, a color that is set like another color's heading is a heading too. */
function findPlainHeadings(lines: ListLine[], headings: ListLine[]): ListLine[] {
  const [pricedLines, unpricedLines] = partition(difference(lines, headings), hasPrice);
  if (unpricedLines.length > pricedLines.length / 2) {
    return [];
  }
  const namesType = (line: ListLine) =>
    line.isSectionName && line.terms.types.length > 0 && !hasVintage(line);
  const typeHeadings = headings.filter(namesType);
  return unpricedLines.filter(
    line => namesType(line) && typeHeadings.some(heading => haveSameFormat(line, heading)),
  );
}

/** Prices that stand between a heading and several unpriced wines belong to the heading. */
function promoteSharedPrices(section: Section): Section {
  const [first, ...rest] = section.lines;
  const areShared =
    rest.filter(line => !line.isProse).length > 1 &&
    hasPrice(first) &&
    first.isGeneric &&
    !first.mentionsWine &&
    first.terms.types.length === 0 &&
    !rest.some(hasPrice);
  return areShared ? { headings: [...section.headings, first], lines: rest } : section;
}

/** Splits a page at the lines that are headings by their size or their words. */
export function splitSections(lines: ListLine[], title: ListLine): Section[] {
  const sections: Section[] = [{ headings: [], lines: [] }];
  const entryGap = measureEntryGap(lines);
  const clearHeadings = lines.filter((line, index) =>
    isHeading(line, lines[index + 1], title, entryGap),
  );
  const headings = new Set([...clearHeadings, ...findPlainHeadings(lines, clearHeadings)]);
  for (const line of lines) {
    const section = sections[sections.length - 1];
    if (!headings.has(line)) {
      section.lines.push(line);
    } else if (section.lines.length === 0) {
      section.headings.push(line);
    } else {
      sections.push({ headings: [line], lines: [] });
    }
  }
  return sections.map(promoteSharedPrices);
}
