export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  /** May hold a member's text as typed. The adapter escapes chat-template markers. */
  content: string;
}

export interface ChatRequest {
  messages: PromptMessage[];
  maxTokens: number;
  /** Constrains the reply to JSON that satisfies `schema`. */
  jsonSchema?: { name: string; schema: Record<string, unknown> };
  signal?: AbortSignal;
}

/** A chunk equal to this means that the earlier chunks were the model's reasoning. Discard them. */
export const REASONING_END_TAG = '</think>';

export interface ChatService {
  /**
   * Yields the reply in chunks. Throws an AppError if the model fails, is not set, stops at
   * `maxTokens`, or has reached the daily ceiling.
   */
  streamReply(request: ChatRequest): AsyncIterable<string>;
}
