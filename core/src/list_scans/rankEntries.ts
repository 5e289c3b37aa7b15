import { compareByRating } from '../ratings';
import { calculateMatchScore, calculateMealScore, type Taste } from '../taste';
import { getEntryStyle, type ListEntry, type ListScan } from './listScan';

export interface RankedEntry extends ListEntry {
  /** The index in `ListScan.entries`. */
  entryIndex: number;
}

type ListContent = Pick<ListScan, 'meal' | 'entries'>;

/** A meal counts only if the model rated every entry, since scores must be comparable. */
export function isMealApplied({ meal, entries }: ListContent): boolean {
  return (
    meal !== null && entries.every(entry => !getEntryStyle(entry) || entry.pairingFit !== null)
  );
}

function calculateFit(entry: ListEntry, palate: Taste | null): number | null {
  const style = getEntryStyle(entry);
  if (!style || !palate) {
    return null;
  }
  const palateScore = calculateMatchScore(palate, style);
  return entry.pairingFit === null
    ? palateScore
    : calculateMealScore(palateScore, entry.pairingFit);
}

/** Scores and orders the entries. Unmatched ones have no score and come last, by estimated fit. */
export function rankEntries(list: ListContent, palate: Taste | null): RankedEntry[] {
  const hasMeal = isMealApplied(list);
  const getSortValue = (entry: ListEntry) => calculateFit(entry, palate) ?? entry.pairingFit ?? -1;
  return list.entries
    .map((entry, entryIndex) => ({
      ...entry,
      entryIndex,
      pairingFit: hasMeal ? entry.pairingFit : null,
    }))
    .map(entry => ({ ...entry, score: entry.wine && calculateFit(entry, palate) }))
    .sort(
      (first, second) =>
        Number(!first.wine) - Number(!second.wine) ||
        getSortValue(second) - getSortValue(first) ||
        (first.wine && second.wine && compareByRating(first.wine, second.wine)) ||
        first.entryIndex - second.entryIndex,
    );
}
