import { distance } from 'fastest-levenshtein';
import { difference, maxBy } from 'lodash';
import { tokenizeText } from '@corklight/core/text';
import type { PageEntry } from './entries/buildEntries';

/** Two readings of one name differ in at most this fraction of their letters. */
const MAX_NAME_DIFFERENCE = 0.12;

function getTitleDifference(first: PageEntry, second: PageEntry): number {
  const [firstText, secondText] = [first, second].map(({ title }) => tokenizeText(title).join(''));
  return distance(firstText, secondText) / Math.max(firstText.length, secondText.length);
}

/** The edge of a photo can cut off a heading or a price, so a missing value is no conflict. */
function isSameEntry(first: PageEntry, second: PageEntry): boolean {
  const isCompatible = <Value>(firstValue: Value | null, secondValue: Value | null) =>
    firstValue === null || secondValue === null || firstValue === secondValue;
  return (
    first.vintage === second.vintage &&
    isCompatible(first.statedType, second.statedType) &&
    isCompatible(first.headingName, second.headingName) &&
    (difference(first.prices, second.prices).length === 0 ||
      difference(second.prices, first.prices).length === 0) &&
    getTitleDifference(first, second) <= MAX_NAME_DIFFERENCE
  );
}

function countKnownFields({ prices, statedType, headingName }: PageEntry): number {
  return 3 * prices.length + [statedType, headingName].filter(Boolean).length;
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
      const duplicate = maxBy(
        [...unpairedEntries].filter(other => isSameEntry(entry, other)),
        other => -getTitleDifference(entry, other),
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
  return mergedEntries;
}
