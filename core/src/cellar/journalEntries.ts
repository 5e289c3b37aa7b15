import orderBy from 'lodash/orderBy';
import { formatVintage } from '../vintage';
import type { WineSummary, WineType } from '../wine';
import type { Tasting } from './records';
import { listLiveRecords } from './tables';
import { filterByText, getWineSearchText } from './textFilter';
import { getKnownWineType, getRecordWine, type CellarContents } from './wineLookup';

export interface JournalEntry {
  id: string;
  tasting: Tasting;
  wine: WineSummary;
}

/** Newest first: by the day of the tasting, then by the time at which it was logged. */
export function sortTastings<Item extends Pick<Tasting, 'tastedOn' | 'createdAt'>>(
  tastings: readonly Item[],
): Item[] {
  return orderBy(tastings, ['tastedOn', 'createdAt', 'id'], ['desc', 'desc', 'asc']);
}

/** Newest first. */
export function listJournalEntries(contents: CellarContents): JournalEntry[] {
  return sortTastings(listLiveRecords(contents.tables.tastings)).map(tasting => ({
    id: tasting.id,
    tasting,
    wine: getRecordWine(contents, tasting.wineId),
  }));
}

export function filterJournalEntries(
  entries: JournalEntry[],
  query: string,
  type: WineType | null = null,
): JournalEntry[] {
  return filterByText(
    entries.filter(({ wine }) => type === null || getKnownWineType(wine) === type),
    query,
    ({ wine, tasting }) =>
      [getWineSearchText(wine), formatVintage(tasting), tasting.notes, ...tasting.flavors].join(
        ' ',
      ),
  );
}

export type JournalSortOrder = 'newest' | 'oldest' | 'mostStars' | 'fewestStars';

/** `entries` must be newest first, which stays the order among equal ratings. */
export function sortJournalEntries(
  entries: JournalEntry[],
  order: JournalSortOrder,
): JournalEntry[] {
  switch (order) {
    case 'newest':
      return entries;
    case 'oldest':
      return [...entries].reverse();
    case 'mostStars':
      return orderBy(entries, ({ tasting }) => -tasting.rating);
    case 'fewestStars':
      return orderBy(entries, ({ tasting }) => tasting.rating);
  }
}
