import { inRange, isEqual, takeWhile } from 'lodash';
import type { ListLine } from '../layout/lines';
import { getMedian } from '../statistics';
import { hasWord } from '../text/describeText';
import { TASTE_WORDS } from '../text/vocabulary';
import type { LineGroup } from './groupLines';
import { readHeadingContext, updateHeadings, type HeadingContext } from './headingContext';
import {
  hasPrice,
  hasVintage,
  haveSameStyle,
  INNER_GAP_RATIO,
  isMoreProminent,
  namesCategory,
  STYLE_TOLERANCE,
} from './lineStyle';
import { isNotice } from './notices';

/** Something that the page offers, which may not be a wine. */
export interface ListItem {
  titleLines: ListLine[];
  /** The item's own lines. They lack a title line that it shares with the item above. */
  lines: ListLine[];
  context: HeadingContext;
  /** It is the first under a heading, in a column, or after an unusually wide gap. */
  startsBlock: boolean;
}

const MAX_TITLE_LINE_COUNT = 3;
/** A larger gap above an entry, in heights, comes from a heading or the top of a column. */
const MAX_ENTRY_GAP = 2.5;
/** Two servings of one wine differ in price by at least this factor. */
const MIN_SERVING_PRICE_RATIO = 1.15;
/** Small print that was read with less confidence would add garbled words to a name. */
const MIN_TITLE_CONFIDENCE = 0.88;

/** "Light and crisp" is a note too, although it could be a heading. */
export function isNoteLine({ isProse, isGeneric, tokens }: ListLine): boolean {
  return isProse || (isGeneric && hasWord(tokens, TASTE_WORDS));
}

/** Returns the lines with text that come before the item's tasting note. */
export function getFactLines(lines: ListLine[]): ListLine[] {
  const isBesideTitle = (line: ListLine) => line.isProse && line.left > lines[0].right;
  const textLines = lines.filter(line => line.text !== '' && !isBesideTitle(line));
  return takeWhile(textLines, (line, index) => index === 0 || !isNoteLine(line));
}

/** Returns the item's title and its other lines that are no sentence. */
export function getNameLines({ titleLines, lines }: ListItem): ListLine[] {
  return [...titleLines, ...lines.filter(line => !line.isProse)];
}

/** The title runs to the price, and on through lines that add a producer or a cuvée. */
function findTitleLines({ leadingLines, anchor, trailingLines }: LineGroup): ListLine[] {
  return getFactLines([...leadingLines, anchor, ...trailingLines])
    .filter(
      (line, _, [first]) =>
        !trailingLines.includes(line) ||
        haveSameStyle(line, first) ||
        (line.confidence >= MIN_TITLE_CONFIDENCE && (!line.isGeneric || hasVintage(line))),
    )
    .slice(0, MAX_TITLE_LINE_COUNT);
}

/** Returns the previous title for a bare vintage, and its producer line for a further cuvée. */
function findSharedLines(
  { leadingLines, anchor }: LineGroup,
  { titleLines }: ListItem,
): ListLine[] {
  if (leadingLines.length > 0) {
    return [];
  }
  if (anchor.text === '') {
    return titleLines;
  }
  const [producer, cuvee] = titleLines;
  const hasNumbers = (line: ListLine) => hasPrice(line) || hasVintage(line);
  if (!cuvee || !hasNumbers(cuvee) || hasNumbers(producer) || namesCategory(producer)) {
    return [];
  }
  const isStyledLikeCuvee =
    isMoreProminent(producer, cuvee) &&
    anchor.prominence < (producer.prominence + cuvee.prominence) / 2;
  const isInParagraph =
    anchor.gapAbove < INNER_GAP_RATIO * Math.min(producer.gapAbove, MAX_ENTRY_GAP);
  return isStyledLikeCuvee || (isInParagraph && producer.prominence > anchor.prominence)
    ? [producer]
    : [];
}

function hasDistinctPrice({ prices: [price] }: ListLine, { prices: [other] }: ListLine): boolean {
  return (
    !price || Math.abs(Math.log(price.value / other.value)) > Math.log(MIN_SERVING_PRICE_RATIO)
  );
}

/** True if `line`, the first of its group, only adds another serving's price to `previous`. */
function isFurtherPrice(line: ListLine, { lines }: ListItem): boolean {
  if (isNotice(line) || (hasVintage(line) && lines.some(hasVintage))) {
    return false;
  }
  const [first] = lines;
  const isClose = line.gapAbove < INNER_GAP_RATIO * Math.min(first.gapAbove, MAX_ENTRY_GAP);
  const isApart =
    lines.length > 1 &&
    lines.slice(1).every(({ gapAbove }) => gapAbove < INNER_GAP_RATIO * line.gapAbove);
  const hasOtherServing =
    line.servingLabels.length > 0 &&
    !isEqual(line.servingLabels[0].serving, first.servingLabels.at(0)?.serving);
  const signs = [isClose, hasOtherServing, isMoreProminent(first, line)];
  const isSizeList =
    line.isGeneric ||
    (line.properTokens.length < line.servingLabels.length && isMoreProminent(first, line));
  const namesNothing = isSizeList && !line.mentionsWine && line.terms.types.length === 0;
  return (
    line.text === '' ||
    (namesNothing && hasOtherServing) ||
    (hasPrice(first) &&
      !isApart &&
      hasDistinctPrice(line, first) &&
      signs.filter(Boolean).length >= 2)
  );
}

/** A word as short as "pink" can be measured too large. Limits the type headings to their median. */
function equalizeTypeHeadings(groups: LineGroup[]): LineGroup[] {
  const typeHeadings = groups
    .flatMap(({ headings }) => headings)
    .filter(({ terms }) => terms.types.length > 0);
  const prominence = getMedian(typeHeadings.map(heading => heading.prominence));
  const equalize = (heading: ListLine) =>
    typeHeadings.includes(heading) &&
    inRange(heading.prominence - prominence, 1.5 * STYLE_TOLERANCE)
      ? { ...heading, prominence }
      : heading;
  return groups.map(group => ({ ...group, headings: group.headings.map(equalize) }));
}

/** Gives each group its title and the context of its headings. */
export function collectItems(groups: LineGroup[]): ListItem[] {
  const items: ListItem[] = [];
  const entryGap = getMedian(groups.map(group => group.gapAbove));
  let headings: ListLine[] = [];
  let context = readHeadingContext(headings);
  for (const group of equalizeTypeHeadings(groups)) {
    if (group.headings.length > 0) {
      headings = updateHeadings(headings, group.headings);
      context = readHeadingContext(headings);
    }
    const lines = [...group.leadingLines, group.anchor, ...group.trailingLines];
    const textHeadings = group.headings.filter(({ text }) => text !== '');
    const previous = textHeadings.length > 0 ? undefined : items.at(-1);
    if (previous && isFurtherPrice(lines[0], previous)) {
      previous.lines.push(...lines);
      if (previous.titleLines.length === 1) {
        previous.titleLines.push(
          ...findTitleLines(group).filter(line => !line.isGeneric && !line.isProse),
        );
      }
      continue;
    }
    const titleLines = [
      ...(previous ? findSharedLines(group, previous) : []),
      ...findTitleLines(group),
    ];
    // A wine named only "Champagne" or "House red" looks like a heading.
    items.push({
      titleLines: titleLines.length > 0 ? titleLines : textHeadings.slice(-1),
      lines,
      context,
      startsBlock:
        group.headings.length > 0 ||
        INNER_GAP_RATIO * Math.max(group.gapAbove, lines[0].gapAbove) > entryGap,
    });
  }
  return items.filter(({ titleLines }) => titleLines.length > 0);
}
