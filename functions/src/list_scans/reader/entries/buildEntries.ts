import { compact, difference, uniq } from 'lodash';
import { areRegionsCompatible, findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { identifyWine } from '@corklight/core/knowledge/identifyWine';
import type { ParsedListEntry } from '../../../services/listParsing';
import type { ListLine } from '../layout/lines';
import { getFraction } from '../statistics';
import { describeText, hasWord } from '../text/describeText';
import { PRODUCER_WORDS, SENTENCE_WORDS, TASTE_WORDS } from '../text/vocabulary';
import { getFactLines, isNoteLine, type ListItem } from './collectItems';
import { continuesPhrase, hasPrice, hasVintage, haveSameStyle } from './lineStyle';
import { readPrices } from './prices';
import { readEntryTypes, type EntryType } from './wineType';

/** An entry as it is printed, before it is matched to the catalog. */
export interface PageEntry extends Omit<ParsedListEntry, 'wine' | 'styleId'>, EntryType {
  /** `name` without what headings added. */
  title: string;
  /** The producer or grape that a heading added to `name`. */
  headingName: string | null;
  /** The known grapes, places and styles that are printed under the name. */
  details: string;
  /** Everything that says what kind of wine it is, with misread terms corrected. */
  styleText: string;
}

/** A page with this many headings that are proper names may be arranged by producer. */
const MIN_PRODUCER_HEADING_COUNT = 3;
const MAX_WINES_PER_PRODUCER = 2.5;
/** "On the sweeter side". */
const MIN_SLOGAN_WORD_COUNT = 4;
const MAX_RAW_LINE_COUNT = 4;
/** ", 13,5% vol" or "(12% ABV)". A strength under 5% stays, since it sets the wine apart. */
const STRENGTH_PATTERN =
  /[\s,|·–-]*\(?(?:(?:grad|alc)\. ?)*(?<!\d[.,]?)(?:[5-9]|[12]\d)(?:[.,]\d)? ?% ?(?:vol|abv)\b\.?\)?/gi;

/** True for a title such as `Meursault "Les Tillets"`, which has only a cuvée besides its terms. */
function lacksProducer({ titleLines: [title] }: ListItem): boolean {
  return title.mentionsWine && describeText(title.text.replace(/ ['"‘“«`].*['"’”»]/, '')).isGeneric;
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
      getFraction(peerItems, lacksProducer) >= 0.5,
      peers.length >= MIN_PRODUCER_HEADING_COUNT,
      peers.length > 1 && peerItems.length <= MAX_WINES_PER_PRODUCER * peers.length,
    ];
    const areTastes = getFraction(peers, peer => hasWord(peer.tokens, TASTE_WORDS)) >= 0.5;
    const isSlogan =
      heading.tokens.length >= MIN_SLOGAN_WORD_COUNT &&
      hasWord(heading.tokens, TASTE_WORDS, SENTENCE_WORDS);
    return !areTastes && !isSlogan && (heading.isInMargin || signs.filter(Boolean).length >= 2);
  });
}

function joinTerms(terms: { tokens: string[] }[]): string {
  return terms.map(({ tokens }) => tokens.join(' ')).join(', ');
}

/** A line in another style is another part of the name, and one in the same style a wrapped line. */
function joinTitleLines(lines: ListLine[]): string {
  const isWrapped = (upper: ListLine, lower: ListLine) =>
    !upper.rawText.endsWith(',') && (haveSameStyle(upper, lower) || continuesPhrase(upper, lower));
  return lines
    .map((line, index) => {
      const next = lines.at(index + 1);
      return !next || isWrapped(line, next) ? line.text : `${line.text},`;
    })
    .join(' ');
}

/** Above a dated line with another appellation, "Domaine Roulot, Meursault" is an address. */
function omitProducerAddress(titleLines: ListLine[]): ListLine[] {
  const [first, ...rest] = titleLines;
  const [producer, ...places] = first.text.split(', ').map(part => findWineTerms(part));
  const village = places.at(0)?.regions.at(0);
  const appellation = rest.find(hasVintage)?.terms.regions.at(0);
  const isAddress =
    producer.regions.length + producer.grapes.length === 0 &&
    !hasPrice(first) &&
    village !== undefined &&
    appellation !== undefined &&
    !areRegionsCompatible(village, appellation);
  return isAddress ? rest : titleLines;
}

/** Adds to `text` the grapes and places of `source`, if it has none of its own. */
function addMissingTerms(text: string, source: string): string {
  const { region, regionStyle, statedGrapes } = identifyWine({ name: text });
  const { grapes, regions, countries } = findWineTerms(source);
  const missingTerms = [
    ...(statedGrapes.length > 0 || regionStyle?.certainGrapes.length ? [] : grapes),
    ...(region ? [] : [...regions, ...countries]),
  ];
  return compact([text, joinTerms(missingTerms)]).join(', ');
}

/** The heading of a white style, such as "Orange wines", does not apply to a wine of red grapes. */
function addHeadingStyle(text: string, styleName: string | null): string {
  if (!styleName) {
    return text;
  }
  const { styleType, statedGrapes, regionStyle } = identifyWine({ name: text });
  const isRed =
    styleType === 'red' && [...statedGrapes, ...(regionStyle?.certainGrapes ?? [])].length > 0;
  return isRed && identifyWine({ name: styleName }).styleType === 'white'
    ? text
    : compact([text, styleName]).join(', ');
}

/** The recognizer drops brackets, and reads table rules as brackets. */
function removeUnpairedBrackets(text: string): string {
  return text
    .replace(
      /(\([^()]*\)|\[[^[\]]*\]|\{[^{}]*\})|[()[\]{}]/g,
      (_match, pair?: string) => pair ?? ' ',
    )
    .replace(/ +(?=[ ,])/g, '')
    .trim();
}

function describeItem(item: ListItem, producerLine: ListLine | undefined) {
  const { lines, titleLines, context } = item;
  const factLines = getFactLines(lines);
  const noteLines = difference(lines, factLines).filter(
    line => isNoteLine(line) || !line.isGeneric,
  );
  const detailLines = difference(lines, titleLines, noteLines);
  const details = joinTerms(detailLines.flatMap(({ terms }) => Object.values(terms).flat()));
  const description = compact(
    lines.flatMap(line => [noteLines.includes(line) && line.text, line.note]),
  ).join(' ');

  // A heading can add the producer's village: "Domaine Raveneau, Chablis".
  const producer = producerLine && removeUnpairedBrackets(producerLine.text.split(/, | - | \(/)[0]);
  const [detailGrape, ...otherGrapes] = detailLines.flatMap(({ terms }) => terms.grapes);
  const needsVariety =
    otherGrapes.length === 0 && lines.every(({ terms }) => terms.regions.length === 0);
  const grape = titleLines.some(({ terms }) => terms.grapes.length > 0)
    ? null
    : (context.grape ?? (needsVariety ? detailGrape?.label : null));
  const title = removeUnpairedBrackets(joinTitleLines(titleLines).replace(STRENGTH_PATTERN, ''));
  const datedLine = lines.find((line, index) => hasVintage(line) && (index <= 1 || !line.isProse));

  // A line that is shared with the entry above has that entry's vintage and price.
  const sharedTexts = compact([producerLine, ...difference(titleLines, lines)]).map(
    ({ text }) => text,
  );
  const ownTexts = lines
    .filter(
      line =>
        factLines.slice(0, MAX_RAW_LINE_COUNT).includes(line) ||
        (!line.isProse && (hasPrice(line) || line === datedLine)),
    )
    .map(({ rawText }) => rawText);
  const ownStyleText = addHeadingStyle(
    compact([joinTerms(omitProducerAddress(titleLines)), details, grape]).join(', '),
    context.styleName,
  );
  return {
    rawText: [...sharedTexts, ...ownTexts].join(' '),
    name: compact([producer, title, grape]).join(' '),
    title,
    headingName: producer ?? grape ?? null,
    details,
    description: description || null,
    tasteHeading: context.tasteHeading,
    styleText: compact([context.origin, description, producerLine?.text]).reduce(
      addMissingTerms,
      ownStyleText,
    ),
    vintage: datedLine?.vintage ?? null,
    isNonVintage: datedLine?.isNonVintage ?? false,
  };
}

/** Gives each wine of a page its name, description, vintage, prices and type. */
export function buildEntries(items: ListItem[]): PageEntry[] {
  const producerHeadings = findProducerHeadings(items);
  const entries = items.map(item =>
    describeItem(
      item,
      producerHeadings.find(heading => heading === item.context.nameHeading),
    ),
  );
  const prices = readPrices(items);
  const types = readEntryTypes(
    items,
    entries.map(({ styleText }) => styleText),
  );
  return entries.map((entry, index) => ({ ...entry, ...prices[index], ...types[index] }));
}
