import sumBy from 'lodash/sumBy';
import type { PromptMessage } from '../../services/chat';

const CONTEXT_TOKENS = 8000;
export const MAX_REPLY_TOKENS = 600;
export const MAX_PROMPT_TOKENS = CONTEXT_TOKENS - MAX_REPLY_TOKENS;
/** Only a very long question in a non-Latin script exceeds this. */
export const MAX_QUESTION_TOKENS = 2000;

/** The chat template's markers around each message. */
const MESSAGE_OVERHEAD_TOKENS = 5;
const SHORTENED_MESSAGE_TOKENS = 60;

/** The server's tokenizer is unknown, so these rates are higher than those of common ones. */
function estimateTokens(text: string): number {
  const otherCharacters = text.replace(/[a-z ]+/gi, '');
  const nonAsciiCharacters = otherCharacters.replace(/\p{ASCII}+/gu, '');
  // A letter or space counts 0.3, any other ASCII character 1, and the rest one less than their bytes.
  return (
    0.3 * (text.length - otherCharacters.length) +
    Buffer.byteLength(otherCharacters) -
    [...nonAsciiCharacters].length
  );
}

export function estimatePromptTokens(messages: PromptMessage[]): number {
  return sumBy(messages, ({ content }) => estimateTokens(content) + MESSAGE_OVERHEAD_TOKENS);
}

export function truncateToTokens(text: string, maxTokens: number): string {
  if (estimateTokens(text) <= maxTokens) {
    return text;
  }
  let tokenCount = 0;
  let prefix = '';
  for (const character of text) {
    tokenCount += estimateTokens(character);
    if (tokenCount > maxTokens) {
      return `${prefix}…`;
    }
    prefix += character;
  }
  return text;
}

/** Shortens long messages, oldest first, until `history` fits `maxTokens`. Drops no message. */
export function shortenHistory(history: PromptMessage[], maxTokens: number): PromptMessage[] {
  let excessTokens = estimatePromptTokens(history) - maxTokens;
  return history.map(message => {
    if (excessTokens <= 0) {
      return message;
    }
    const content = truncateToTokens(message.content, SHORTENED_MESSAGE_TOKENS);
    excessTokens -= estimateTokens(message.content) - estimateTokens(content);
    return { ...message, content };
  });
}
