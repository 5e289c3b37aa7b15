import { calculateMatchScore, calculateMealScore, type Taste } from '../taste';
import type { ListEntry } from './listScan';
import { listPairingFits, type ListContent } from './mealFit';

function calculateScore(palate: Taste, wine: Taste, pairingFit: number | null): number {
  const palateScore = calculateMatchScore(palate, wine);
  return pairingFit === null ? palateScore : calculateMealScore(palateScore, pairingFit);
}

/** The pairing fit and score of each entry, in order. An unmatched entry has no score. */
export function scoreEntries(
  list: ListContent,
  palate: Taste | null,
): Pick<ListEntry, 'pairingFit' | 'score'>[] {
  return listPairingFits(list).map((pairingFit, entryIndex) => {
    const { wine } = list.entries[entryIndex];
    return { pairingFit, score: wine && palate && calculateScore(palate, wine, pairingFit) };
  });
}
