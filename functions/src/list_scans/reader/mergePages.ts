import { distance } from 'fastest-levenshtein';
import { difference, map, minBy } from 'lodash';
import { AppError } from '@corklight/core/errors';
import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { tokenizeText } from '@corklight/core/text';
import type { PageEntry } from './entries/buildEntries';

const MAX_LIST_ENTRIES = 600;
/** Two readings of one name differ in at most this fraction of their letters. */
const MAX_TEXT_DIFFERENCE = 0.12;

function measureDifference(first: string, second: string): number {
  const [firstLetters, secondLetters] = [first, second].map(text => tokenizeText(text).join(''));
  return (
    distance(firstLetters, secondLetters) / Math.max(firstLetters.length, secondLetters.length)
  );
}

/** The edge of a photo can cut off a heading, so a missing text is no conflict. */
function areTextsCompatible(first: string | null, second: string | null): boolean {
  return (
    first === null || second === null || measureDifference(first, second) <= MAX_TEXT_DIFFERENCE
  );
}

function isEitherSubset<Value>(first: Value[], second: Value[]): boolean {
  return difference(first, second).length === 0 || difference(second, first).length === 0;
}

/** Sibling wines differ in a few letters that matter: "Bin 28" and "Bin 128", or a ripeness. */
function listDistinctions({ title }: PageEntry): string[] {
  const terms: { name: string }[] = Object.values(findWineTerms(title)).flat();
  return [...terms.map(({ name }) => name), ...(title.match(/\d+/g) ?? [])];
}

function isSameEntry(first: PageEntry, second: PageEntry): boolean {
  return (
    first.vintage === second.vintage &&
    isEitherSubset(map(first.prices, 'amount'), map(second.prices, 'amount')) &&
    areTextsCompatible(first.title, second.title) &&
    areTextsCompatible(first.statedType, second.statedType) &&
    areTextsCompatible(first.headingName, second.headingName) &&
    isEitherSubset(listDistinctions(first), listDistinctions(second))
  );
}

function countKnownFields({ prices, statedType, headingName }: PageEntry): number {
  return [...prices, statedType, headingName].filter(Boolean).length;
}

export function validateEntryCount(entryCount: number): void {
  if (entryCount > MAX_LIST_ENTRIES) {
    throw new AppError(
      'invalid-argument',
      `That list has more than ${MAX_LIST_ENTRIES} wines. Scan fewer pages at a time.`,
    );
  }
}

/**
 * Joins the entries of several photos. An entry that two photos show is kept once, in its more
 * complete reading. Entries of one photo never merge with each other.
 */
export function mergePages(pages: PageEntry[][]): PageEntry[] {
  const mergedEntries: PageEntry[] = [];
  for (const page of pages) {
    const unpairedEntries = new Set(mergedEntries);
    for (const entry of page) {
      const duplicate = minBy(
        [...unpairedEntries].filter(other => isSameEntry(entry, other)),
        other => measureDifference(entry.title, other.title),
      );
      if (!duplicate) {
        mergedEntries.push(entry);
        continue;
      }
      unpairedEntries.delete(duplicate);
      if (countKnownFields(entry) > countKnownFields(duplicate)) {
        mergedEntries[mergedEntries.indexOf(duplicate)] = entry;
      }
    }
  }
  validateEntryCount(mergedEntries.length);
  return mergedEntries;
}
