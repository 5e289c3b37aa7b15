import orderBy from 'lodash/orderBy';
import { formatVintage } from '../vintage';
import type { WineSummary } from '../wine';
import type { Tasting } from './records';
import { listLiveRecords } from './tables';
import { filterByText, getWineSearchText } from './textFilter';
import { getRecordWine, type CellarContents } from './wineLookup';

export interface JournalEntry {
  id: string;
  tasting: Tasting;
  wine: WineSummary;
}

/** Newest first: by the day of the tasting, then by the time at which it was logged. */
export function listJournalEntries(contents: CellarContents): JournalEntry[] {
  const tastings = listLiveRecords(contents.tables.tastings);
  return orderBy(tastings, ['tastedOn', 'createdAt', 'id'], ['desc', 'desc', 'asc']).map(
    tasting => ({
      id: tasting.id,
      tasting,
      wine: getRecordWine(contents, tasting.wineId),
    }),
  );
}

export function filterJournalEntries(entries: JournalEntry[], query: string): JournalEntry[] {
  return filterByText(
    entries,
    query,
    ({ wine, tasting }) => `${getWineSearchText(wine)} ${formatVintage(tasting)} ${tasting.notes}`,
  );
}
