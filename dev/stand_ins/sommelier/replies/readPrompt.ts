import type { PromptMessage } from '../../../../functions/src/services/chat';
import type { PromptData, PromptWine } from '../../../../functions/src/sommelier/prompt/promptData';
import { findFact } from '../reading/findFact';
import { readConversation } from '../reading/readConversation';
import type { Reading } from '../reading/readMessage';

export interface ParsedPrompt extends PromptData {
  /** The member's message as typed. */
  message: string;
  reading: Reading;
  /** The preference that the message states, such as "Loves smoky reds". */
  statedFact: string | undefined;
}

/** Returns a reply, or null if the question is not of the rule's kind. */
export type ReplyRule = (prompt: ParsedPrompt) => string | null;

/** The data is the last line of the system message. */
export function readPrompt(messages: PromptMessage[]): ParsedPrompt {
  const systemText = messages[0].content;
  const data: PromptData = JSON.parse(systemText.slice(systemText.lastIndexOf('\n')));
  const memberMessages = messages
    .filter(({ role }) => role === 'user')
    .map(({ content }) => content);
  const message = memberMessages[memberMessages.length - 1];
  return {
    ...data,
    message,
    reading: readConversation(memberMessages),
    statedFact: findFact(message, [])?.text,
  };
}

export function listWines({ wines }: ParsedPrompt, source: PromptWine['source']): PromptWine[] {
  return wines.filter(wine => wine.source === source);
}
