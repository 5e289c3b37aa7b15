import { getWinePrice } from '@corklight/core/advice/price';
import { calculateFoodFit, findFoods } from '@corklight/core/knowledge/foods';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import type { LinkedText } from '@corklight/core/sommelier/chat';
import type { WineSummary, WineType } from '@corklight/core/wine';
import type { MemberContext } from '../../functions/src/sommelier/memberContext';

export interface ReplyCheck {
  rule: string;
  accepts(reply: LinkedText, member: MemberContext): boolean;
}

export interface EvaluationCase {
  question: string;
  checks: ReplyCheck[];
  facts?: string[];
  /** Asked first, in the same conversation. */
  earlierQuestions?: string[];
}

/** The checks apply to the reply to the last message. */
export type ChatRow = [messages: string[], ...checks: ReplyCheck[]];

type WineCheck = (wine: WineSummary, member: MemberContext) => boolean;

const MIN_FOOD_FIT = 65;

/** Requires a linked wine, and that `acceptsWine` accepts every one. */
function checkWines(rule: string, acceptsWine: WineCheck): ReplyCheck {
  return {
    rule,
    accepts: ({ wines }, member) =>
      wines.length > 0 && wines.every(wine => acceptsWine(wine, member)),
  };
}

export const IN_STOCK = checkWines('in stock', ({ id }, { cellar }) =>
  (cellar?.bottles ?? []).some(({ wine }) => wine.id === id),
);

export const NO_LINKS: ReplyCheck = {
  rule: 'nothing invented',
  accepts: ({ wines, links }) => wines.length + links.length === 0,
};

export function requireStyle(acceptsWine: WineCheck): ReplyCheck {
  return checkWines('style respected', acceptsWine);
}

export function requireType(type: WineType): ReplyCheck {
  return requireStyle(wine => wine.type === type);
}

export function requireGrape(grape: string): ReplyCheck {
  return requireStyle(({ grapes }) => grapes[0] === grape);
}

export function requireFood(food: string): ReplyCheck {
  return checkWines(
    'food respected',
    wine => calculateFoodFit(findFoods(food), wine) >= MIN_FOOD_FIT,
  );
}

export function requireMaxPrice(maxPriceUsd: number): ReplyCheck {
  return checkWines('price respected', wine => getWinePrice(wine).usd <= maxPriceUsd);
}

export function forbidWines(isDisliked: (wine: WineSummary) => boolean): ReplyCheck {
  return checkWines('dislikes avoided', wine => !isDisliked(wine));
}

/** Requires a link to one of the articles or styles with `pageIds`. */
export function requirePage(...pageIds: string[]): ReplyCheck {
  return {
    rule: 'right page linked',
    accepts: ({ links }) => links.some(({ id }) => pageIds.includes(id)),
  };
}

export function isSweet({ sweetness }: WineSummary): boolean {
  return sweetness >= TASTE_THRESHOLDS.sweetness.offDry;
}

export function toEvaluationCase([messages, ...checks]: ChatRow): EvaluationCase {
  return {
    earlierQuestions: messages.slice(0, -1),
    question: messages[messages.length - 1],
    checks,
  };
}
