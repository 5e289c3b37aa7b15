import { difference, uniq, uniqBy } from 'lodash';
import { areRegionsCompatible } from '@corklight/core/knowledge/findWineTerms';
import type { WineType } from '@corklight/core/wine';
import type { ListLine } from '../layout/lines';
import type { ServingLabel } from '../layout/parseRow';
import { findAlcoholFreeTerms, hasWord } from '../text/describeText';
import {
  FLIGHT_WORDS,
  FOOD_WORDS,
  MIXED_SECTION_WORDS,
  OTHER_DRINK_WORDS,
  OTHER_SECTION_WORDS,
} from '../text/nonWineVocabulary';
import { tokenizeRow } from '../text/rowTokens';
import type { Serving } from '../text/servings';
import { ORANGE_WINE_WORDS, PRODUCER_WORDS, TASTE_WORDS, WINE_WORDS } from '../text/vocabulary';
import {
  hasPrice,
  haveSameStyle,
  INNER_GAP_RATIO,
  isMoreProminent,
  STYLE_TOLERANCE,
} from './lineStyle';

/** What the headings above an entry say about it. */
export interface HeadingContext {
  /** What the section lists. `mixed` is for "Port & brandy" or "Aperitifs". */
  subject: 'wine' | 'mixed' | 'other' | null;
  /** A heading says that the section lists flights, and nothing else. */
  isFlightSection: boolean;
  /** The heading of `types`, which the contexts of its subheadings share. */
  typeHeading: ListLine | null;
  /** More than one for a heading such as "Rosé and sparkling". */
  types: WineType[];
  grape: string | null;
  /** The places of headings that name just one, such as "France" and "Champagne". */
  origin: string;
  /** A style that a heading names, such as "Crianza" or "Orange wines". */
  styleName: string | null;
  /** A heading that is a proper name, which may be a producer's. */
  nameHeading: ListLine | null;
  serving: Serving | null;
  columnLabels: ServingLabel[];
  /** A heading such as "Whites 9 / 34". */
  pricedHeading: ListLine | null;
  /** The text of a heading such as "Light and crisp". */
  tasteHeading: string | null;
}

type HeadingKind = 'other' | 'mixed' | 'type' | 'grape' | 'place' | 'columns' | 'general' | 'name';

const CONJUNCTION_PATTERN = /[&+/,]| (and|et|und|[ey]) /i;

function listTypes({ terms, tokens, isGeneric }: ListLine): WineType[] {
  const isOrange = isGeneric && hasWord(tokens, ORANGE_WINE_WORDS);
  return uniq([...terms.types.map(({ type }) => type), ...(isOrange ? ['white' as const] : [])]);
}

function classifyHeading(line: ListLine): HeadingKind {
  const { text, tokens, terms, isGeneric } = line;
  const namesWine = terms.types.length > 0 || hasWord(tokens, WINE_WORDS);
  const alcoholFreeTokens = findAlcoholFreeTerms(terms).flatMap(term => term.tokens);
  if (alcoholFreeTokens.length > 0 && !namesWine) {
    return 'other';
  }
  // A winery can be named like a drink: "Two Mule Vineyards".
  const namesWinery = !namesWine && !line.isSectionName && hasWord(tokens, PRODUCER_WORDS);
  const otherTokens = difference(tokens, alcoholFreeTokens);
  if (
    hasWord(otherTokens, OTHER_SECTION_WORDS) ||
    (hasWord(otherTokens, OTHER_DRINK_WORDS) && !namesWinery)
  ) {
    // "Wine & beer" lists both, and "Champagne cocktails" no wine.
    return namesWine && CONJUNCTION_PATTERN.test(text) ? 'mixed' : 'other';
  }
  if (!hasWord(tokens, WINE_WORDS) && hasWord(tokens, MIXED_SECTION_WORDS, FOOD_WORDS)) {
    return 'mixed';
  }
  if (text === '') {
    // "Half bottles" and "Magnums" head a section, whereas "Glass" and "375 ml" title a column.
    const headsSection =
      line.servingLabels.length === 1 &&
      line.servingLabels.every(
        ({ serving }) => ['half', 'magnum'].includes(serving.serving) && serving.volumeMl === null,
      );
    return headsSection ? 'general' : 'columns';
  }
  if (listTypes(line).length > 0) {
    return 'type';
  }
  if (!isGeneric) {
    return namesWine ? 'general' : 'name';
  }
  if (terms.grapes.length > 0) {
    return 'grape';
  }
  return terms.regions.length + terms.countries.length > 0 ? 'place' : 'general';
}

/** True if the section of `older` ends where `newer` starts, false if `newer` is a subheading. */
function endsSection(older: ListLine, newer: ListLine): boolean {
  const [olderKind, newerKind] = [older, newer].map(classifyHeading);
  if (olderKind === 'columns' || newerKind === 'columns') {
    return olderKind === 'columns' && (newer.servingLabels.length > 0 || hasPrice(older));
  }
  const isSmaller = newer.prominence < older.prominence - STYLE_TOLERANCE;
  if (olderKind === 'name' || olderKind === newerKind) {
    return !isSmaller || olderKind === 'type' || olderKind === 'name';
  }
  // Lists often set colors, places and producers in one style.
  const isSubdivision =
    (newerKind === 'place' &&
      olderKind === 'type' &&
      older.terms.regions.length === 0 &&
      !hasWord(newer.tokens, WINE_WORDS)) ||
    (newerKind === 'name' && (newer.isInMargin || !haveSameStyle(older, newer)));
  return !isSmaller && !isSubdivision;
}

/** On a list arranged by place, a new place ends the colors under the previous one. */
function isUnderEarlierPlace(
  heading: ListLine,
  outerHeadings: ListLine[],
  newer: ListLine,
): boolean {
  const isPlace = (line: ListLine) => classifyHeading(line) === 'place';
  return (
    classifyHeading(heading) === 'type' &&
    isPlace(newer) &&
    isMoreProminent(newer, heading) &&
    outerHeadings.some(outer => isPlace(outer) && haveSameStyle(outer, newer))
  );
}

/** Returns the headings that apply after `newHeadings`, which follow each other on the page. */
export function updateHeadings(headings: ListLine[], newHeadings: ListLine[]): ListLine[] {
  const remainingHeadings = headings.filter(
    (older, index) =>
      !newHeadings.some(newer => {
        // "By the glass" above "Whites" also covers "Reds", whatever their styles are.
        const hasCloserPeer = headings
          .slice(index + 1)
          .some(
            peer => classifyHeading(peer) === classifyHeading(newer) && haveSameStyle(peer, newer),
          );
        return (
          !hasCloserPeer &&
          (endsSection(older, newer) || isUnderEarlierPlace(older, headings.slice(0, index), newer))
        );
      }),
  );
  return [...remainingHeadings, ...newHeadings];
}

function findServings({ rawText, text }: ListLine): Serving[] {
  return tokenizeRow(text || rawText).flatMap(({ serving }) => serving ?? []);
}

function readOrigin({ text, terms, isGeneric }: ListLine): string[] {
  const namesSeveral = terms.types.length > 0 && CONJUNCTION_PATTERN.test(text);
  const areNested = terms.regions.every(region => areRegionsCompatible(region, terms.regions[0]));
  const hasOneOrigin = !namesSeveral && areNested && terms.countries.length <= 1;
  const names = [...terms.regions, ...terms.countries].map(({ name }) => name);
  return isGeneric && hasOneOrigin ? names : [];
}

function readStyleName({ tokens, terms, isGeneric }: ListLine): string | undefined {
  if (!isGeneric || terms.types.some(term => !hasWord(term.tokens, ORANGE_WINE_WORDS))) {
    return undefined;
  }
  const [styleTerm, ...otherTerms] = terms.styleTerms;
  const name = hasWord(tokens, ORANGE_WINE_WORDS) ? 'skin contact' : styleTerm?.name;
  return otherTerms.length === 0 ? name : undefined;
}

function readSubject(heading: ListLine): HeadingContext['subject'] {
  const kind = classifyHeading(heading);
  if (kind === 'other' || kind === 'mixed') {
    return kind;
  }
  return kind === 'type' || (heading.isGeneric && heading.mentionsWine) ? 'wine' : null;
}

function headsFlights({ text, tokens }: ListLine): boolean {
  return hasWord(tokens, FLIGHT_WORDS) && !CONJUNCTION_PATTERN.test(text);
}

/** `headings` is ordered from the outermost to the innermost. */
export function readHeadingContext(headings: ListLine[]): HeadingContext {
  const findHeading = (...kinds: HeadingKind[]) =>
    headings.findLast(heading => kinds.includes(classifyHeading(heading)));
  const typeHeading = findHeading('type', 'mixed') ?? null;
  const grapes = findHeading('grape', 'type')?.terms.grapes ?? [];
  const servings = headings.map(findServings).findLast(found => found.length > 0) ?? [];
  // A producer's village can stand right under their name, in smaller type.
  const isSubtitle = (heading: ListLine, index: number) =>
    index > 0 &&
    classifyHeading(headings[index - 1]) === 'name' &&
    heading.gapAbove < INNER_GAP_RATIO * heading.gapBelow;
  const innermostHeading = headings.findLast(
    (heading, index) => heading.text !== '' && !isSubtitle(heading, index),
  );
  return {
    subject: headings.map(readSubject).findLast(Boolean) ?? null,
    isFlightSection: headings.some(headsFlights),
    typeHeading,
    types: typeHeading ? listTypes(typeHeading) : [],
    grape: grapes.length === 1 ? grapes[0].label : null,
    origin: headings.flatMap(readOrigin).join(' '),
    styleName: headings.map(readStyleName).findLast(Boolean) ?? null,
    nameHeading:
      innermostHeading && classifyHeading(innermostHeading) === 'name' ? innermostHeading : null,
    serving: uniqBy(servings, 'serving').length === 1 ? servings[0] : null,
    columnLabels:
      headings.findLast(({ servingLabels }) => servingLabels.length > 0)?.servingLabels ?? [],
    pricedHeading: headings.findLast(hasPrice) ?? null,
    tasteHeading: headings.findLast(({ tokens }) => hasWord(tokens, TASTE_WORDS))?.text ?? null,
  };
}
