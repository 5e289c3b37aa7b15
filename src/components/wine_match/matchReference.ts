import type { Taste } from '@corklight/core/taste';
import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import type { QueryState } from '../../hooks/queryState';
import { usePalate } from '../../hooks/usePalate';
import { useWineSummaries } from '../../hooks/useWines';

/** What a bottle is compared with: a favorite, or the palate when `wine` is null. */
export interface MatchReference {
  wine: WineSummary | null;
  taste: Taste;
}

export function getReferenceTitle({ wine }: MatchReference): string {
  return wine ? formatWineTitle(wine) : 'Your palate';
}

/** A null `favoriteWineId` selects the palate. The data is null if nothing that exists is selected. */
export function useMatchReference(
  favoriteWineId: string | null | undefined,
): QueryState<MatchReference | null> {
  const palate = usePalate();
  const wines = useWineSummaries(favoriteWineId ? [favoriteWineId] : []);
  if (favoriteWineId === null) {
    return { ...wines, data: palate && { wine: null, taste: palate } };
  }
  const wine = wines.data && (wines.data.at(0) ?? null);
  return { ...wines, data: wine && { wine, taste: wine } };
}
