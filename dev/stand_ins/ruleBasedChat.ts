import { setTimeout as delay } from 'node:timers/promises';
import { calculateFoodFit, findFoods } from '@corklight/core/knowledge/foods';
import {
  PAIRING_SCHEMA_NAME,
  type PairingQuestion,
} from '../../functions/src/list_scans/ratePairings';
import type { ChatService } from '../../functions/src/services/chat';
import { FACT_SCHEMA_NAME } from '../../functions/src/sommelier/facts';
import { findFact } from './sommelier/findFact';
import { readPrompt } from './sommelier/readPrompt';
import { writeReply } from './sommelier/writeReply';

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
      } else if (jsonSchema?.name === FACT_SCHEMA_NAME) {
        yield JSON.stringify(findFact(JSON.parse(content)));
      } else {
        for (const [chunk] of writeReply(readPrompt(messages)).matchAll(CHUNK_PATTERN)) {
          yield chunk;
          await delay(chunkIntervalMs, undefined, { signal });
        }
      }
    },
  };
}
