import { setTimeout as delay } from 'node:timers/promises';
import { calculateFoodFit, findFoods } from '@corklight/core/knowledge/foods';
import {
  PAIRING_SCHEMA_NAME,
  type PairingQuestion,
} from '../../functions/src/list_scans/ratePairings';
import type { ChatService } from '../../functions/src/services/chat';
import { PLAN_SCHEMA_NAME } from '../../functions/src/sommelier/plan/requestPlan';
import { readPrompt } from './sommelier/replies/readPrompt';
import { writeReply } from './sommelier/replies/writeReply';
import { writePlan } from './sommelier/writePlan';

const DEFAULT_CHUNK_INTERVAL_MS = 15;
/** Splits anywhere, also inside a citation, as a model's tokens do. */
const CHUNK_PATTERN = /.{1,16}/gsu;

function rateFits({ meal, wines }: PairingQuestion) {
  const foods = findFoods(meal);
  return { fits: wines.map(wine => calculateFoodFit(foods, wine)) };
}

/** Stands in for a language model. It reads the prompt that a model would get, and nothing else. */
export function createRuleBasedChatService(
  chunkIntervalMs = DEFAULT_CHUNK_INTERVAL_MS,
): ChatService {
  return {
    async *streamReply({ messages, jsonSchema, signal }) {
      const content = messages.at(-1)?.content ?? '';
      if (jsonSchema?.name === PAIRING_SCHEMA_NAME) {
        yield JSON.stringify(rateFits(JSON.parse(content)));
      } else if (jsonSchema?.name === PLAN_SCHEMA_NAME) {
        yield JSON.stringify(writePlan(JSON.parse(content)));
      } else {
        for (const [chunk] of writeReply(readPrompt(messages)).matchAll(CHUNK_PATTERN)) {
          yield chunk;
          if (chunkIntervalMs > 0) {
            await delay(chunkIntervalMs, undefined, { signal });
          }
        }
      }
    },
  };
}
