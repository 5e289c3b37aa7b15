import { compact, uniq } from 'lodash';
import type { ParsedListEntry } from '../../services/listParsing';
import type { ListLine } from '../layout/lines';
import { getFraction } from '../statistics';
import { hasWord } from '../text/describeText';
import { PRODUCER_WORDS } from '../text/vocabulary';
import type { LineGroup } from './groupLines';
import { readHeadingContext, updateHeadings, type HeadingContext } from './headingContext';
import { hasVintage, haveSameStyle, STYLE_TOLERANCE } from './lineStyle';
import { inferColumnLabels, readPrices } from './prices';
import { selectWines } from './selectWines';
import { readEntryType } from './wineType';

/** An entry as it is printed, before it is matched to the catalog. */
export interface PageEntry extends Omit<ParsedListEntry, 'wine'> {
  /** `name` without what headings added. */
  title: string;
  /** The producer or grape that a heading added to `name`, normalized. */
  headingName: string | null;
  /** The grapes and places that are printed under the name or in a heading. */
  details: string;
  /** The type if the list states it, where `type` may be inferred from a grape or a region. */
  statedType: ParsedListEntry['type'];
}

/** Something that the page offers, which may not be a wine. */
export interface ListItem {
  titleLines: ListLine[];
  /** The item's own lines. They lack a title line that it shares with the item above. */
  lines: ListLine[];
  context: HeadingContext;
}

const MAX_TITLE_LINE_COUNT = 3;
/** A page with this many headings that are proper names is arranged by producer. */
const MIN_PRODUCER_HEADING_COUNT = 3;

/** The title is the first line, and the following ones that add a producer or a cuvée. */
function findTitleLines({ leadingLines, anchor, trailingLines }: LineGroup): ListLine[] {
  const [first, ...others] = [...leadingLines, anchor, ...trailingLines].filter(
    line => line.text !== '',
  );
  if (!first) {
    return [];
  }
  const proseIndex = others.findIndex(line => line.isProse);
  const nameLines = others
    .slice(0, proseIndex < 0 ? undefined : proseIndex)
    .filter(
      line => !line.isGeneric || hasVintage(line) || line === anchor || haveSameStyle(line, first),
    );
  return [first, ...nameLines].slice(0, MAX_TITLE_LINE_COUNT);
}

/** Returns the lines of the previous title that also apply to a group without one of its own. */
function findSharedLines({ leadingLines, anchor }: LineGroup, previous: ListItem): ListLine[] {
  if (leadingLines.length > 0) {
    return [];
  }
  if (anchor.text === '') {
    return previous.titleLines;
  }
  const peerIndex = previous.titleLines.findIndex(line => haveSameStyle(line, anchor));
  return previous.titleLines
    .slice(0, Math.max(0, peerIndex))
    .filter(
      line =>
        line.prices.length === 0 &&
        !hasVintage(line) &&
        line.prominence > anchor.prominence + STYLE_TOLERANCE,
    );
}

function collectItems(groups: LineGroup[]): ListItem[] {
  const items: ListItem[] = [];
  let headings: ListLine[] = [];
  let context = readHeadingContext(headings);
  for (const group of groups) {
    if (group.headings.length > 0) {
      headings = updateHeadings(headings, group.headings);
      context = readHeadingContext(headings);
    }
    const lines = [...group.leadingLines, group.anchor, ...group.trailingLines];
    const previous = group.headings.some(({ text }) => text !== '') ? undefined : items.at(-1);
    const ownTitleLines = findTitleLines(group);
    const isOtherVintage = hasVintage(group.anchor) && previous?.lines.some(hasVintage);
    if (previous && lines[0].text === '' && !isOtherVintage) {
      // A further price of the previous item, on a line of its own.
      previous.lines.push(...lines);
      continue;
    }
    const titleLines = [...(previous ? findSharedLines(group, previous) : []), ...ownTitleLines];
    const fallbackLines = group.headings.filter(({ text }) => text !== '').slice(-1);
    items.push({ titleLines: titleLines.length > 0 ? titleLines : fallbackLines, lines, context });
  }
  return items.filter(({ titleLines }) => titleLines.length > 0);
}

/** Tells producers' names from other unknown headings, such as "Sommelier's picks". */
function findProducerHeadings(items: ListItem[]): ListLine[] {
  const nameHeadings = uniq(items.flatMap(({ context }) => context.nameHeading ?? []));
  return nameHeadings.filter(heading => {
    const peers = nameHeadings.filter(other => haveSameStyle(other, heading));
    const peerItems = items.filter(({ context }) =>
      peers.some(peer => peer === context.nameHeading),
    );
    const lacksProducer = ({ titleLines: [{ terms, tokens }] }: ListItem) =>
      [...terms.regions, ...terms.grapes].some(term => term.tokens[0] === tokens[0]);
    return peers.length >= MIN_PRODUCER_HEADING_COUNT
      ? peers.some(peer => hasWord(peer.tokens, PRODUCER_WORDS)) ||
          getFraction(peerItems, lacksProducer) >= 0.4 ||
          peerItems.length < 2.5 * peers.length
      : hasWord(heading.tokens, PRODUCER_WORDS) &&
          (peers.length > 1 || getFraction(peerItems, item => item.titleLines[0].isGeneric) >= 0.5);
  });
}

/** Turns the line groups of a page into its wines. */
export function buildEntries(groups: LineGroup[]): PageEntry[] {
  const items = selectWines(collectItems(groups));
  const producerHeadings = findProducerHeadings(items);
  const inferredLabels = inferColumnLabels(items.flatMap(({ lines }) => lines));

  return items.map(item => {
    const { lines, context } = item;
    const producer = producerHeadings.find(line => line === context.nameHeading);
    const titleLines = compact([producer, ...item.titleLines]);
    const detailLines = lines.filter(line => !titleLines.includes(line) && !line.isProse);
    const grape = titleLines.some(({ terms }) => terms.grapes.length > 0) ? null : context.grape;
    const title = item.titleLines.map(({ text }) => text).join(' ');
    const name = compact([producer?.text, title, grape]).join(' ');
    const details = [...detailLines.map(({ text }) => text), context.region]
      .filter(Boolean)
      .join(' ');
    const datedLine = lines.find(
      line => hasVintage(line) && (!line.isProse || titleLines.includes(line)),
    );
    const printedLines = uniq([
      ...titleLines,
      ...lines.filter(line => line === datedLine || (line.prices.length > 0 && !line.isProse)),
    ]);
    return {
      rawText: printedLines.map(({ rawText }) => rawText).join(' '),
      name,
      title,
      headingName: producer?.tokens[0] ?? grape,
      details,
      vintage: datedLine?.vintage ?? null,
      isNonVintage: datedLine?.isNonVintage ?? false,
      ...readPrices(lines, context, inferredLabels),
      ...readEntryType(`${name} ${details}`, context.types),
    };
  });
}
