import sortBy from 'lodash/sortBy';
import type { Tasting } from './records';

export type TastingLifetime = Pick<Tasting, 'wineId' | 'isDeleted' | 'createdAt' | 'updatedAt'>;

export function listTriedWineIds(tastings: readonly TastingLifetime[]): string[] {
  return [...new Set(tastings.filter(({ isDeleted }) => !isDeleted).map(({ wineId }) => wineId))];
}

/**
 * The highest number of distinct wines that had a tasting at one time. It decides the tier on both
 * the device and the server, so the order in which the server handles events does not matter.
 */
export function calculatePeakTriedCount(tastings: readonly TastingLifetime[]): number {
  const creations = tastings.map(({ wineId, createdAt }) => ({
    wineId,
    time: createdAt,
    delta: 1,
  }));
  // A tombstone is never written again, so its `updatedAt` is the time of the deletion.
  const deletions = tastings
    .filter(({ isDeleted }) => isDeleted)
    .map(({ wineId, updatedAt }) => ({ wineId, time: updatedAt, delta: -1 }));

  const tastingCounts = new Map<string, number>();
  let peakCount = 0;
  for (const { wineId, delta } of sortBy([...creations, ...deletions], 'time')) {
    const tastingCount = (tastingCounts.get(wineId) ?? 0) + delta;
    if (tastingCount === 0) {
      tastingCounts.delete(wineId);
    } else {
      tastingCounts.set(wineId, tastingCount);
    }
    peakCount = Math.max(peakCount, tastingCounts.size);
  }
  return peakCount;
}
