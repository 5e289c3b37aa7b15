import { FUNCTION_WORDS } from '@corklight/core/names/genericWords';
import { partition, sortBy } from 'lodash';
import type { ListLine } from '../layout/lines';
import { getFraction, getQuantile } from '../statistics';
import { TASTE_WORDS } from '../text/vocabulary';

/** Lines in one style differ in prominence by less than this. */
export const STYLE_TOLERANCE = 0.13;
/** Lines of one entry are closer together than this fraction of the gap between entries. */
export const INNER_GAP_RATIO = 0.7;
/** In heights of the usual text. */
const ALIGNMENT_TOLERANCE = 0.6;

export function hasPrice(line: ListLine): boolean {
  return line.prices.length > 0;
}

export function hasVintage(line: ListLine): boolean {
  return line.vintage !== null || line.isNonVintage;
}

export function haveSameStyle(first: ListLine, second: ListLine): boolean {
  return (
    Math.abs(first.uppercaseFraction - second.uppercaseFraction) < 0.55 &&
    Math.abs(first.prominence - second.prominence) < STYLE_TOLERANCE
  );
}

export function isMoreProminent(first: ListLine, second: ListLine): boolean {
  return first.prominence >= second.prominence + STYLE_TOLERANCE;
}

export function isCenteredOn(first: ListLine, second: ListLine): boolean {
  return Math.abs(first.left + first.right - second.left - second.right) < 2 * first.height;
}

/** True if the lines have one style and one alignment. */
export function haveSameFormat(first: ListLine, second: ListLine): boolean {
  return (
    haveSameStyle(first, second) &&
    (Math.abs(first.left - second.left) < ALIGNMENT_TOLERANCE || isCenteredOn(first, second))
  );
}

/** True if at least half of the words are colors or tastes: "Big, bold reds", "Tiny bubbles". */
export function namesCategory({ tokens, terms, mentionsWine }: ListLine): boolean {
  const typeTokens = new Set(terms.types.flatMap(term => term.tokens));
  const words = tokens.filter(token => !FUNCTION_WORDS.has(token));
  return (
    !mentionsWine &&
    getFraction(words, word => typeTokens.has(word) || TASTE_WORDS.has(word)) >= 0.5
  );
}

/** True for several grapes of each color, which few blends have. */
export function listsVarietals({ terms }: ListLine): boolean {
  return partition(terms.grapes, { color: 'red' }).every(grapes => grapes.length > 1);
}

/** Returns the usual gap between two entries, which is larger than most gaps inside one. */
export function measureEntryGap(lines: ListLine[]): number {
  const gaps = lines.slice(1).map(line => line.gapAbove);
  return getQuantile(gaps.filter(Number.isFinite), 0.75);
}

/** True if the wording shows that `lower` continues the phrase that `upper` began. */
export function continuesPhrase(upper: ListLine, lower: ListLine): boolean {
  const lastWord = upper.tokens.at(-1) ?? '';
  return (
    (!hasPrice(upper) && /[,&–-]$/.test(upper.rawText)) ||
    (lastWord.length > 1 && lastWord !== 'do' && FUNCTION_WORDS.has(lastWord)) ||
    (/^[\p{Ll}(]/u.test(lower.text) && !/^\p{Ll}/u.test(upper.text))
  );
}

/**
 * Returns a line in the style of the wines' titles. Each entry has a title and only some have a
 * heading, so titles are the most prominent lines that are about as frequent as the entries.
 */
export function findTypicalTitle(lines: ListLine[]): ListLine | undefined {
  const textLines = lines.filter(line => line.text !== '' && !line.isSectionName);
  const nameLines = textLines.filter(line => !line.isProse);
  const entryCount = Math.max(
    lines.filter(hasPrice).length,
    nameLines.filter(hasVintage).length,
    lines.filter((line, index) => !line.isProse && (line.note || lines[index + 1]?.isProse)).length,
    nameLines.length / 2.5,
  );
  const rank = Math.floor(0.5 * Math.min(entryCount, textLines.length));
  const candidates = sortBy(textLines, line => -line.prominence).slice(rank);
  // Headings in capitals can be as prominent as the titles, but there are few of them.
  const hasFrequentStyle = (line: ListLine) =>
    textLines.filter(other => haveSameStyle(line, other)).length >= rank;
  return candidates.find(hasFrequentStyle) ?? candidates.at(0) ?? lines.find(hasPrice);
}
