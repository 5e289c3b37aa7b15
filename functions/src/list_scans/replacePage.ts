import type { ListEntry } from '@corklight/core/list_scans/listScan';
import { normalizeText } from '@corklight/core/text';
import differenceBy from 'lodash/differenceBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { validateEntryCount } from './reader/mergePages';

function getEntryKey({ name, vintage, prices, estimatedStyle }: ListEntry): string {
  const amounts = prices.map(({ amount }) => amount);
  return JSON.stringify([normalizeText(name), vintage, amounts, estimatedStyle?.type]);
}

/**
 * Replaces the entries of page `pageIndex` with `newEntries`. An entry that is read again keeps its
 * correction, and one that another page also shows is not repeated.
 */
export function replacePage(
  entries: ListEntry[],
  pageIndex: number,
  newEntries: ListEntry[],
): ListEntry[] {
  const [oldEntries, otherEntries] = partition(entries, { pageIndex });
  const oldEntriesByKey = new Map(oldEntries.map(entry => [getEntryKey(entry), entry]));
  const pageEntries = differenceBy(newEntries, otherEntries, getEntryKey).map(
    entry => oldEntriesByKey.get(getEntryKey(entry)) ?? entry,
  );
  validateEntryCount(otherEntries.length + pageEntries.length);
  return sortBy([...otherEntries, ...pageEntries], 'pageIndex');
}
