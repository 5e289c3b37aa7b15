import type { Article } from '@corklight/core/guide/guide';
import type { PromptMessage } from '../../../../functions/src/services/chat';
import type { PromptData, PromptWine } from '../../../../functions/src/sommelier/prompt/promptData';
import { findFact } from '../reading/findFact';
import { readConversation } from '../reading/readConversation';
import type { Reading } from '../reading/readQuestion';

export interface ParsedPrompt extends PromptData {
  /** The question to answer. */
  reading: Reading;
  /** Every question of the member's message. */
  readings: Reading[];
  /** Oldest first. */
  memberMessages: string[];
  /** The preference that the question states, such as "Loves smoky reds". */
  statedFact: string | undefined;
}

/** Returns a reply, or null if the question is not of the rule's kind. */
export type ReplyRule = (prompt: ParsedPrompt) => string | null;

/** Returns a prompt for each question. The data is the last line of the system message. */
export function readPrompt(messages: PromptMessage[]): ParsedPrompt[] {
  const systemText = messages[0].content;
  const data: PromptData = JSON.parse(systemText.slice(systemText.lastIndexOf('\n')));
  const readings = readConversation(messages.map(({ role, content }) => ({ role, text: content })));
  const memberMessages = messages
    .filter(({ role }) => role === 'user')
    .map(({ content }) => content);
  return readings.map(reading => ({
    ...data,
    reading,
    readings,
    memberMessages,
    statedFact: findFact(reading.question, [])?.text,
  }));
}

export function listWines({ wines }: ParsedPrompt, source: PromptWine['source']): PromptWine[] {
  return wines.filter(wine => wine.source === source);
}

/** The prompt's copies of `articles`. The server supplies only a few. */
export function listArticles(prompt: ParsedPrompt, articles: (Article | null)[] = []) {
  return articles.flatMap(article =>
    prompt.articles.filter(({ title }) => title === article?.title),
  );
}
