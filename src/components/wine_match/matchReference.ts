import type { Taste } from '@corklight/core/taste';
import { formatWineTitle, type WineSummary } from '@corklight/core/wine';

/** What a bottle is compared with: a favorite, or the palate when `wine` is null. */
export interface MatchReference {
  wine: WineSummary | null;
  taste: Taste;
}

export function getReferenceTitle({ wine }: MatchReference): string {
  return wine ? formatWineTitle(wine) : 'Your palate';
}
