import { compact, difference, uniq } from 'lodash';
import type { WineType } from '@corklight/core/wine';
import type { ParsedListEntry } from '../../../services/listParsing';
import type { ListLine } from '../layout/lines';
import { getFraction } from '../statistics';
import { hasWord } from '../text/describeText';
import { PRODUCER_WORDS } from '../text/vocabulary';
import { getFactLines, type ListItem } from './collectItems';
import { hasPrice, hasVintage, haveSameStyle } from './lineStyle';
import { readPrices, type EntryPrices } from './prices';
import { readEntryType } from './wineType';

/** An entry as it is printed, before it is matched to the catalog. */
export interface PageEntry extends Omit<ParsedListEntry, 'wine' | 'styleId'> {
  /** `name` without what headings added. */
  title: string;
  /** The producer or grape that a heading added to `name`. */
  headingName: string | null;
  /** The known grapes, places and styles that are printed under the name. */
  details: string;
  /** The type if the list states it, where `type` may be inferred from a grape or a region. */
  statedType: WineType | null;
}

/** A page with this many headings that are proper names may be arranged by producer. */
const MIN_PRODUCER_HEADING_COUNT = 3;
const MAX_WINES_PER_PRODUCER = 2.5;
const MAX_RAW_LINE_COUNT = 3;

function startsWithWineTerm({ titleLines: [{ terms, tokens }] }: ListItem): boolean {
  return [...terms.regions, ...terms.grapes].some(term => term.tokens[0] === tokens[0]);
}

/** Tells producers' names from other unknown headings, such as "Sommelier's picks". */
function findProducerHeadings(items: ListItem[]): ListLine[] {
  const nameHeadings = uniq(items.flatMap(({ context }) => context.nameHeading ?? []));
  return nameHeadings.filter(heading => {
    const peers = nameHeadings.filter(other => haveSameStyle(other, heading));
    const peerItems = items.filter(({ context }) =>
      peers.some(peer => peer === context.nameHeading),
    );
    const signs = [
      peers.some(peer => hasWord(peer.tokens, PRODUCER_WORDS)),
      getFraction(peerItems, startsWithWineTerm) >= 0.5,
      peers.length >= MIN_PRODUCER_HEADING_COUNT,
      peers.length > 1 && peerItems.length <= MAX_WINES_PER_PRODUCER * peers.length,
    ];
    return heading.isInMargin || signs.filter(Boolean).length >= 2;
  });
}

function listTermTexts({ terms }: ListLine): string[] {
  return Object.values(terms).flatMap(matches =>
    matches.map(({ tokens }: { tokens: string[] }) => tokens.join(' ')),
  );
}

function buildEntry(
  item: ListItem,
  producer: ListLine | undefined,
  prices: EntryPrices,
): PageEntry {
  const { lines, context } = item;
  const titleLines = compact([producer, ...item.titleLines]);
  const factLines = getFactLines(lines);
  const details = difference(factLines, titleLines).flatMap(listTermTexts).join(' ');
  const grape = titleLines.some(({ terms }) => terms.grapes.length > 0) ? null : context.grape;
  const title = item.titleLines.map(({ text }) => text).join(' ');
  const name = compact([producer?.text, title, grape]).join(' ');
  const datedLine = lines.find((line, index) => hasVintage(line) && (index <= 1 || !line.isProse));

  // A line that is shared with the entry above has that entry's vintage and price.
  const sharedTexts = difference(titleLines, lines).map(({ text }) => text);
  const ownTexts = lines
    .filter(
      line =>
        factLines.slice(0, MAX_RAW_LINE_COUNT).includes(line) ||
        (!line.isProse && (hasPrice(line) || line === datedLine)),
    )
    .map(({ rawText }) => rawText);
  return {
    rawText: [...sharedTexts, ...ownTexts].join(' '),
    name,
    title,
    headingName: producer?.text ?? grape,
    details,
    vintage: datedLine?.vintage ?? null,
    isNonVintage: datedLine?.isNonVintage ?? false,
    description:
      difference(lines, factLines)
        .map(({ text }) => text)
        .join(' ')
        .trim() || null,
    tasteHeading: context.tasteHeading,
    ...prices,
    ...readEntryType(compact([name, details, context.region]).join(' '), context.types),
  };
}

/** Gives each wine of a page its name, vintage, prices and type. */
export function buildEntries(items: ListItem[]): PageEntry[] {
  const producerHeadings = findProducerHeadings(items);
  const prices = readPrices(items);
  return items.map((item, index) => {
    const producer = producerHeadings.find(heading => heading === item.context.nameHeading);
    return buildEntry(item, producer, prices[index]);
  });
}
