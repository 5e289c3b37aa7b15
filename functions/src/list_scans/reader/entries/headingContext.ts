import type { WineType } from '@corklight/core/wine';
import type { ListLine } from '../layout/lines';
import type { ServingLabel } from '../layout/parseRow';
import { hasWord } from '../text/describeText';
import { tokenizeRow } from '../text/rowTokens';
import type { Serving } from '../text/servings';
import {
  FOOD_WORDS,
  OTHER_DRINK_WORDS,
  OTHER_SECTION_WORDS,
  TASTE_WORDS,
  WINE_WORDS,
} from '../text/vocabulary';
import { hasPrice, haveSameStyle, STYLE_TOLERANCE } from './lineStyle';

/** What the headings above an entry say about it. */
export interface HeadingContext {
  /** Null if no heading says whether the section lists wine. */
  isWineSection: boolean | null;
  /** More than one for a heading such as "Rosé and sparkling". */
  types: WineType[];
  grape: string | null;
  region: string | null;
  /** A heading that is a proper name, which may be a producer's. */
  nameHeading: ListLine | null;
  serving: Serving | null;
  columnLabels: ServingLabel[];
  /** A heading such as "Whites 9 / 34". */
  pricedHeading: ListLine | null;
  /** The text of a heading such as "Light and crisp". */
  tasteHeading: string | null;
}

type HeadingKind = 'other' | 'type' | 'grape' | 'place' | 'columns' | 'general' | 'name';

function classifyHeading({ text, tokens, terms, isGeneric }: ListLine): HeadingKind {
  const namesWine = terms.types.length > 0 || hasWord(tokens, WINE_WORDS);
  if (!namesWine && hasWord(tokens, OTHER_SECTION_WORDS, OTHER_DRINK_WORDS, FOOD_WORDS)) {
    return 'other';
  }
  if (text === '') {
    return 'columns';
  }
  if (terms.types.length > 0) {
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
    return olderKind === 'columns' && newer.servingLabels.length > 0;
  }
  const isSmaller = newer.prominence < older.prominence - STYLE_TOLERANCE;
  if (olderKind === 'name' || olderKind === newerKind) {
    return !isSmaller || olderKind === 'type' || olderKind === 'name';
  }
  // Lists often set colors, places and producers in one style.
  const isSubdivision =
    (newerKind === 'place' && olderKind === 'type' && older.terms.regions.length === 0) ||
    (newerKind === 'name' && (newer.isInMargin || !haveSameStyle(older, newer)));
  return !isSmaller && !isSubdivision;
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
        return !hasCloserPeer && endsSection(older, newer);
      }),
  );
  return [...remainingHeadings, ...newHeadings];
}

function findServings({ rawText, text }: ListLine): Serving[] {
  return tokenizeRow(text || rawText).flatMap(({ serving }) => serving ?? []);
}

/** `headings` is ordered from the outermost to the innermost. */
export function readHeadingContext(headings: ListLine[]): HeadingContext {
  const findHeading = (...kinds: HeadingKind[]) =>
    headings.findLast(heading => kinds.includes(classifyHeading(heading)));
  const subjectHeading = headings.findLast(
    heading =>
      ['other', 'type', 'grape'].includes(classifyHeading(heading)) ||
      (heading.isGeneric && heading.mentionsWine),
  );
  const grapes = findHeading('grape', 'type')?.terms.grapes ?? [];
  const regions = findHeading('place')?.terms.regions ?? [];
  const servings = headings.map(findServings).findLast(found => found.length > 0) ?? [];
  const innermostHeading = headings.findLast(({ text }) => text !== '');
  return {
    isWineSection: subjectHeading ? classifyHeading(subjectHeading) !== 'other' : null,
    types: findHeading('type')?.terms.types.map(({ type }) => type) ?? [],
    grape: grapes.length === 1 ? grapes[0].name : null,
    region: regions.length === 1 ? regions[0].name : null,
    nameHeading:
      innermostHeading && classifyHeading(innermostHeading) === 'name' ? innermostHeading : null,
    serving: new Set(servings.map(({ serving }) => serving)).size === 1 ? servings[0] : null,
    columnLabels:
      headings.findLast(({ servingLabels }) => servingLabels.length > 0)?.servingLabels ?? [],
    pricedHeading: headings.findLast(hasPrice) ?? null,
    tasteHeading: headings.findLast(({ tokens }) => hasWord(tokens, TASTE_WORDS))?.text ?? null,
  };
}
