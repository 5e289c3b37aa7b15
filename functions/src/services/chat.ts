export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ChatRequest {
  messages: PromptMessage[];
  maxTokens: number;
  /** Constrains the reply to JSON that satisfies `schema`. */
  jsonSchema?: { name: string; schema: Record<string, unknown> };
  signal?: AbortSignal;
}

export interface ChatService {
  /** Yields the reply in chunks. Throws an `unavailable` AppError if the model fails or is not set. */
  streamReply(request: ChatRequest): AsyncIterable<string>;
}
