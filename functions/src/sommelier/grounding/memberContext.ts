import type { CellarBottle } from '@corklight/core/cellar/records';
import type { Palate } from '@corklight/core/palate';
import type { Tier } from '@corklight/core/tiers';
import type { WineSummary } from '@corklight/core/wine';
import type { HistoryMessage } from './parseIntent';

export type Stock = Pick<CellarBottle, 'quantity' | 'vintage' | 'drinkFrom' | 'drinkBy'>;

/** Everything about a member that a prompt can draw on. */
export interface MemberContext {
  tier: Tier;
  palate: Palate | null;
  /** Oldest first. */
  facts: string[];
  /** Oldest first. */
  history: HistoryMessage[];
  favorites: { wine: WineSummary }[];
  /** Newest first. */
  tastings: { wine: WineSummary; stars: number }[];
  bottles: { wine: WineSummary; stock: Stock }[];
  /** True if the cellar has more bottles than were read. */
  isCellarPartial: boolean;
  /** The wine of "Ask about this wine". */
  topicWine: WineSummary | null;
}

export const EMPTY_MEMBER_CONTEXT: MemberContext = {
  tier: 'beginner',
  palate: null,
  facts: [],
  history: [],
  favorites: [],
  tastings: [],
  bottles: [],
  isCellarPartial: false,
  topicWine: null,
};
