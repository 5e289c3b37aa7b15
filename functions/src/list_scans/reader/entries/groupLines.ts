import { clamp, takeRightWhile, takeWhile } from 'lodash';
import type { ListLine } from '../layout/lines';
import { getFraction, getMedian, getQuantile } from '../statistics';
import { findAnchors } from './anchors';
import {
  continuesPhrase,
  findTypicalTitle,
  hasPrice,
  hasVintage,
  haveSameStyle,
  INNER_GAP_RATIO,
  isCenteredOn,
  isMoreProminent,
  listsVarietals,
  namesCategory,
  STYLE_TOLERANCE,
} from './lineStyle';
import { isNotice } from './notices';
import { splitSections } from './sections';

/** The lines of one entry, and the headings between it and the previous entry. */
export interface LineGroup {
  headings: ListLine[];
  /** The entry's lines above its anchor. */
  leadingLines: ListLine[];
  /** The line with the entry's price, or with its vintage or title if it has no price. */
  anchor: ListLine;
  trailingLines: ListLine[];
  /** The gap that follows the previous entry, even if a misread heading comes after it. */
  gapAbove: number;
}

/** At the usual line spacing, lines more heights apart than this are not in one entry. */
const MAX_INNER_GAP = 2.2;
/** A line this close under a title, and above a note, continues the title. */
const MAX_WRAP_GAP = 1;
/** A line that starts more heights to the right of an entry is a centered heading. */
const MAX_INDENT = 8;
/** Boundary scores that differ by less than this are equal. */
const MIN_SCORE_RANGE = 0.3;
/** If this fraction of the anchors has lines above it, those lines are titles and not headings. */
const MIN_LEADING_FRACTION = 0.7;

/** Scores how likely a new entry or heading starts at `lower`. */
function scoreBoundary(upper: ListLine, lower: ListLine): number {
  if (lower.text === '' && !hasVintage(lower)) {
    return -1;
  }
  const prominenceStep = upper.text === '' ? 0.2 : lower.prominence - upper.prominence;
  // An entry can open with a small line above its title, such as its region.
  const opensParagraph =
    !lower.isProse && lower.gapAbove > 2 * Math.max(upper.gapAbove, lower.gapBelow);
  return (
    Math.min(lower.gapAbove, 2 * MAX_INNER_GAP) +
    2.5 * clamp(prominenceStep, opensParagraph ? 0 : -0.3, 0.3) +
    (lower.hasBinNumber || lower.note !== '' ? 1 : 0) -
    (lower.isProse ? 0.5 : 0) -
    (continuesPhrase(upper, lower) ? 0.5 : 0)
  );
}

/** `lines` runs from one anchor to the next. Returns how many lines between belong to the first. */
function countTrailingLines(lines: ListLine[], isAnchorLast: boolean, maxGap: number): number {
  const scores = lines.slice(1).map((line, index) => scoreBoundary(lines[index], line));
  const maxScore = Math.max(...scores);
  const isBoundary = (score: number) => score > maxScore - MIN_SCORE_RANGE;
  const bestIndex = isAnchorLast ? scores.findIndex(isBoundary) : scores.findLastIndex(isBoundary);
  // A heading can be closer to the previous entry than to its own.
  const headingIndex = lines
    .slice(1)
    .findIndex(
      (line, index) =>
        line.gapAbove > maxGap ||
        (line.text !== '' &&
          !line.isProse &&
          line.gapAbove > INNER_GAP_RATIO * line.gapBelow &&
          (line.gapAbove > MAX_WRAP_GAP || !lines.at(index + 2)?.isProse) &&
          line.prominence >
            Math.max(lines[0].prominence, lines[index].prominence) + STYLE_TOLERANCE),
    );
  return headingIndex < 0 ? bestIndex : Math.min(bestIndex, headingIndex);
}

/** Gives each line of a section to the anchor above it or to the one below it. */
function assignLines(lines: ListLine[], anchors: ListLine[], maxGap: number): LineGroup[] {
  const anchorIndexes = anchors.map(anchor => lines.indexOf(anchor));
  const isAnchorLast = anchorIndexes[0] > 0 && anchors.at(-1) === lines.at(-1);
  let startIndex = 0;
  return anchorIndexes.map((anchorIndex, index) => {
    const nextIndex = anchorIndexes[index + 1];
    const trailingCount =
      nextIndex === undefined
        ? takeWhile(
            lines.slice(anchorIndex + 1),
            line => (!hasPrice(line) || line.isProse) && line.gapAbove < INNER_GAP_RATIO * maxGap,
          ).length
        : countTrailingLines(lines.slice(anchorIndex, nextIndex + 1), isAnchorLast, maxGap);
    const leadingLines = lines.slice(startIndex, anchorIndex);
    startIndex = anchorIndex + 1 + trailingCount;
    return {
      headings: [],
      leadingLines,
      anchor: lines[anchorIndex],
      trailingLines: takeWhile(lines.slice(anchorIndex + 1, startIndex), line => !isNotice(line)),
      gapAbove: (leadingLines[0] ?? lines[anchorIndex]).gapAbove,
    };
  });
}

/** Returns the leading lines that are the entry's own. The others are minor headings. */
function findOwnLeadingLines(
  { leadingLines, anchor }: LineGroup,
  title: ListLine,
  usualCount: number,
  maxGap: number,
) {
  const closeLines = takeRightWhile(
    leadingLines,
    line =>
      (line.gapBelow < maxGap &&
        !(line.isGeneric && line.left > anchor.left + MAX_INDENT && !isCenteredOn(line, anchor))) ||
      (anchor.text === '' && line === leadingLines.at(-1)),
  );
  const isAnchorTitle =
    anchor.text !== '' &&
    !(isMoreProminent(title, anchor) && closeLines.some(line => haveSameStyle(line, title)));
  if (usualCount === 0 && isAnchorTitle) {
    return takeRightWhile(
      closeLines,
      line =>
        line.hasBinNumber ||
        hasVintage(line) ||
        (anchor.isProse && (line.isProse || line.note !== '') && !title.isProse) ||
        (haveSameStyle(line, anchor) && continuesPhrase(line, anchor)) ||
        (!line.isGeneric &&
          !(namesCategory(line) && line.prominence > anchor.prominence) &&
          !line.isProse &&
          (haveSameStyle(line, anchor) || haveSameStyle(line, title))),
    );
  }
  const titleIndex = closeLines.findIndex((line, index) => {
    const isExtraLine = closeLines.length - index > Math.max(1, usualCount);
    return (
      !isExtraLine ||
      (haveSameStyle(line, title) &&
        !line.isProse &&
        !(line.isGeneric && haveSameStyle(closeLines[index + 1], title)))
    );
  });
  return closeLines.slice(Math.max(0, titleIndex));
}

/** Groups the lines of a page, in reading order, into entries and the headings above them. */
export function groupLines(lines: ListLine[]): LineGroup[] {
  const title = findTypicalTitle(lines);
  if (!title) {
    return [];
  }
  const lineSpacing = getQuantile(lines.map(line => line.gapAbove).filter(Number.isFinite), 0.25);
  const maxGap = Math.max(MAX_INNER_GAP, 1.6 * lineSpacing);
  const groups: LineGroup[] = [];
  let pendingHeadings: ListLine[] = [];
  const sections = splitSections(lines, title);
  const linesBySection = sections.map(section => section.lines);
  for (const section of sections) {
    pendingHeadings.push(...section.headings);
    const isMinorHeading = (line: ListLine) =>
      line.isGeneric && !hasPrice(line) && !hasVintage(line) && !listsVarietals(line);
    if (section.lines.length === 1 && isMinorHeading(section.lines[0])) {
      pendingHeadings.push(...section.lines);
      continue;
    }
    // Wines that share their heading's prices are often set more plainly than the others.
    const sectionTitle = section.headings.some(hasPrice) && findTypicalTitle(section.lines);
    const anchors = findAnchors(section.lines, sectionTitle || title, linesBySection);
    for (const group of assignLines(section.lines, anchors, maxGap)) {
      groups.push({ ...group, headings: pendingHeadings });
      pendingHeadings = [];
    }
  }

  // A further price under an entry's first one says nothing about where titles are.
  const leadingCounts = groups
    .filter(group => group.anchor.text !== '' || group.leadingLines.length > 0)
    .map(group => group.leadingLines.length);
  const areTitlesAbove = getFraction(leadingCounts, count => count > 0) >= MIN_LEADING_FRACTION;
  const usualCount = areTitlesAbove ? getMedian(leadingCounts) : 0;
  return groups.map(group => {
    const leadingLines = findOwnLeadingLines(group, title, usualCount, maxGap);
    const minorHeadings = group.leadingLines.filter(
      line => !leadingLines.includes(line) && (!line.isProse || line.prominence > title.prominence),
    );
    return { ...group, headings: [...group.headings, ...minorHeadings], leadingLines };
  });
}
