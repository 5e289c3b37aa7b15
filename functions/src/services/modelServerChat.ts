import { AppError } from '@corklight/core/errors';
import { logError } from '../platform/callable';
import { requireSetting } from '../platform/settings';
import type { ChatRequest, ChatService } from './chat';

/** The secrets that a function needs to call the model server. */
export const MODEL_SECRETS = ['MODEL_API_KEY'];

/** Long enough for a server to load its model and read the prompt. */
const DEFAULT_STALL_TIMEOUT_MS = 45_000;
const TEMPERATURE = 0.4;
const REASONING_START_TAG = '<think>';

interface ModelSettings {
  baseUrl: string;
  modelName: string;
  apiKey: string | undefined;
}

/** `code` is logged, unlike the message. */
class ModelStreamError extends Error {
  readonly code: string;

  constructor(code: 'stalled' | 'incomplete' | 'empty') {
    super(`The model server's stream is ${code}.`);
    this.name = 'ModelStreamError';
    this.code = code;
  }
}

function readSettings(): ModelSettings {
  return {
    baseUrl: requireSetting('MODEL_BASE_URL'),
    modelName: requireSetting('MODEL_NAME'),
    apiKey: process.env.MODEL_API_KEY,
  };
}

async function createClient({ baseUrl, apiKey }: ModelSettings) {
  const { OpenAI } = await import('openai');
  const headers = {
    'Content-Type': 'application/json',
    ...(apiKey ? { Authorization: `Bearer ${apiKey}` } : {}),
  };
  return new OpenAI({
    baseURL: baseUrl,
    // The client requires a key and fills its headers from OPENAI_* variables. `headers` replaces them.
    apiKey: 'unused',
    fetch: (url, init) => fetch(url, { ...init, headers }),
    maxRetries: 0,
    // The client logs malformed frames, which contain chat text.
    logLevel: 'off',
  });
}

async function openStream(
  settings: ModelSettings,
  { messages, maxTokens, jsonSchema, signal }: ChatRequest,
) {
  const client = await createClient(settings);
  return client.chat.completions.create(
    {
      model: settings.modelName,
      messages,
      stream: true,
      temperature: TEMPERATURE,
      // Ollama does not support max_completion_tokens.
      max_tokens: maxTokens,
      response_format: jsonSchema && { type: 'json_schema', json_schema: jsonSchema },
    },
    { signal },
  );
}

async function* streamContent(
  settings: ModelSettings,
  request: ChatRequest,
  stallTimeoutMs: number,
) {
  const stallController = new AbortController();
  const stallTimer = setTimeout(
    () => stallController.abort(new ModelStreamError('stalled')),
    stallTimeoutMs,
  );
  const signal = AbortSignal.any([
    stallController.signal,
    ...(request.signal ? [request.signal] : []),
  ]);
  let isFinished = false;
  try {
    for await (const { choices } of await openStream(settings, { ...request, signal })) {
      stallTimer.refresh();
      // A usage frame has no choices.
      const choice = choices.at(0);
      isFinished ||= Boolean(choice?.finish_reason);
      yield choice?.delta.content ?? '';
    }
    // The client ends its iteration normally after an abort or an early end of the response.
    if (!isFinished) {
      throw new ModelStreamError('incomplete');
    }
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Drops leading whitespace, and the <think> block that a server with no reasoning parser sends. */
async function* streamAnswer(chunks: AsyncIterable<string>) {
  let content = '';
  let sentLength = 0;
  for await (const chunk of chunks) {
    content += chunk;
    const answer = content.replace(/^\s*(<think>.*?<\/think>\s*)?/s, '');
    const isReasoning = REASONING_START_TAG.startsWith(answer.slice(0, REASONING_START_TAG.length));
    if (!isReasoning && answer.length > sentLength) {
      yield answer.slice(sentLength);
      sentLength = answer.length;
    }
  }
  if (sentLength === 0) {
    throw new ModelStreamError('empty');
  }
}

function getHttpStatus(error: unknown): unknown {
  return error instanceof Error && 'status' in error ? error.status : undefined;
}

/** Speaks the OpenAI-compatible chat protocol to the server in the MODEL_BASE_URL setting. */
export function createModelServerChatService(
  stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS,
): ChatService {
  return {
    async *streamReply(request) {
      const settings = readSettings();
      try {
        yield* streamAnswer(streamContent(settings, request, stallTimeoutMs));
      } catch (error) {
        const status = getHttpStatus(error);
        if (!request.signal?.aborted) {
          logError(`Model request failed (HTTP status: ${status ?? 'none'})`, error);
        }
        throw new AppError(
          'unavailable',
          status === 429
            ? 'The sommelier is busy. Please try again in a minute.'
            : 'The sommelier can’t answer right now.',
        );
      }
    },
  };
}
