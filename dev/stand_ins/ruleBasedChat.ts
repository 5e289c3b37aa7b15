import { calculateFoodFit, findFoods } from '@corklight/core/knowledge/foods';
import type { PairingQuestion } from '../../functions/src/scans/ratePairings';
import type { ChatService } from '../../functions/src/services/chat';

function rateFits({ meal, wines }: PairingQuestion) {
  const foods = findFoods(meal);
  return { fits: wines.map(wine => calculateFoodFit(foods, wine)) };
}

/** Stands in for a language model. It reads the prompt that a model would get, and nothing else. */
export function createRuleBasedChatService(): ChatService {
  return {
    async *streamReply({ messages }) {
      yield JSON.stringify(rateFits(JSON.parse(messages.at(-1)?.content ?? '')));
    },
  };
}
