import type { ListLine } from '../layout/lines';
import { hasPrice, hasVintage, STYLE_TOLERANCE } from './lineStyle';

/** The lines between two certain headings. Minor headings are still among `lines`. */
export interface Section {
  headings: ListLine[];
  lines: ListLine[];
}

const MIN_HEADING_HEIGHT_RATIO = 1.22;

function isHeading(line: ListLine, title: ListLine): boolean {
  const excessProminence = line.prominence - title.prominence;
  const isLarge =
    line.height > MIN_HEADING_HEIGHT_RATIO * title.height &&
    excessProminence > 1.5 * STYLE_TOLERANCE;
  if (hasPrice(line)) {
    return line.isSectionName && isLarge;
  }
  if (line.text === '') {
    // The titles of price columns.
    return !hasVintage(line) && (line.servingLabels.length > 1 || line.gapAbove > line.gapBelow);
  }
  if (line.isInMargin || (isLarge && !hasVintage(line))) {
    return true;
  }
  // A color under a wine's name is closer to that name than to the next wine.
  const minGapRatio = excessProminence > -STYLE_TOLERANCE ? 0.85 : 1.15;
  return (
    line.isSectionName &&
    !hasVintage(line) &&
    (excessProminence > STYLE_TOLERANCE || line.gapAbove > minGapRatio * line.gapBelow)
  );
}

/** Splits a page at the lines that are headings by their size or their words. */
export function splitSections(lines: ListLine[], title: ListLine): Section[] {
  const sections: Section[] = [{ headings: [], lines: [] }];
  for (const line of lines) {
    const section = sections[sections.length - 1];
    if (!isHeading(line, title)) {
      section.lines.push(line);
    } else if (section.lines.length === 0) {
      section.headings.push(line);
    } else {
      sections.push({ headings: [line], lines: [] });
    }
  }
  return sections;
}
