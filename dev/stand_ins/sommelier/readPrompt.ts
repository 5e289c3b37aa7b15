import { findFoods } from '@corklight/core/knowledge/foods';
import type { PromptMessage } from '../../../functions/src/services/chat';
import { normalizeQuestion } from '../../../functions/src/sommelier/grounding/vocabulary';
import type { PromptData, PromptWine } from '../../../functions/src/sommelier/prompt/promptData';
import { findFact } from './findFact';

export interface ParsedPrompt extends PromptData {
  /** Lowercase, without punctuation and with typos corrected. */
  question: string;
  mentionsPrice: boolean;
  /** Undefined in a follow-up that only inherits its meal. */
  mealAdvice: string | undefined;
  /** The preference that the question states, such as "Loves smoky reds". */
  statedFact: string | null;
}

/** Returns a reply, or null if the question is not of the rule's kind. */
export type ReplyRule = (prompt: ParsedPrompt) => string | null;

const PRICE =
  /[$€£]|\b(?:price[sy]?|costs?|cheap\w*|(?:in)?expensive|budget|afford\w*|bucks|dollars|euros|under \d+|how much (?:is|are)|where (?:can|do) i (?:buy|get|find))\b/i;

/** The data is the last line of the system message. */
export function readPrompt(messages: PromptMessage[]): ParsedPrompt {
  const systemText = messages[0].content;
  const data: PromptData = JSON.parse(systemText.slice(systemText.lastIndexOf('\n')));
  const message = messages[messages.length - 1].content;
  const question = normalizeQuestion(message);
  return {
    ...data,
    question,
    mealAdvice: findFoods(question).length > 0 ? data.request.foods.at(0)?.advice : undefined,
    mentionsPrice: PRICE.test(message),
    statedFact: findFact({ facts: [], message }).fact,
  };
}

export function listWines({ wines }: ParsedPrompt, source: PromptWine['source']): PromptWine[] {
  return wines.filter(wine => wine.source === source);
}
