import { createMemberModel, type MemberModel } from '@corklight/core/advice/memberModel';
import type { DrinkWindow } from '@corklight/core/cellar/drinkWindow';
import type { ChatMessage, LinkedWine } from '@corklight/core/sommelier/chat';
import type { Tier } from '@corklight/core/tiers';
import type { WineSummary } from '@corklight/core/wine';

export type HistoryMessage = Pick<ChatMessage, 'role' | 'text' | 'wines'>;

export interface StockedWine {
  wine: WineSummary;
  quantity: number;
  vintage: number | null;
  window: DrinkWindow;
}

export interface Cellar {
  bottles: StockedWine[];
  /** True if the cellar has more bottles than were read. */
  isPartial: boolean;
}

/** Everything about a member that a prompt can draw on. */
export interface MemberContext {
  tier: Tier;
  model: MemberModel;
  /** Oldest first. */
  facts: string[];
  /** The facts that the member removed, and that `history` may still mention. */
  withdrawnFacts: string[];
  /** Oldest first. */
  history: HistoryMessage[];
  /** The part that the plan needs. Null until it is read. */
  cellar: Cellar | null;
  /** The wine of "Ask about this wine". */
  topicWine: WineSummary | null;
}

/** The model of someone whose taste is unknown, such as the recipient of a gift. */
export const NEUTRAL_MODEL = createMemberModel({ palate: null, budgetUsd: null, opinions: [] });

export const EMPTY_MEMBER_CONTEXT: MemberContext = {
  tier: 'beginner',
  model: NEUTRAL_MODEL,
  facts: [],
  withdrawnFacts: [],
  history: [],
  cellar: null,
  topicWine: null,
};

/** The wines of the latest reply that named any, in the order in which it named them. */
export function listLastReplyWines({ history }: MemberContext): LinkedWine[] {
  return (
    history.findLast(({ role, wines }) => role === 'assistant' && wines.length > 0)?.wines ?? []
  );
}
