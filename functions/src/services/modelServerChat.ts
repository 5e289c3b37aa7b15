import { AppError } from '@corklight/core/errors';
import { z } from 'zod';
import { logError } from '../platform/callable';
import { parseSetting, requireSetting } from '../platform/settings';
import type { ChatRequest, ChatService } from './chat';
import { escapeTemplateMarkers } from './escapeTemplateMarkers';
import { removeReasoning } from './removeReasoning';

/** The secrets that a function needs to call the model server. */
export const MODEL_SECRETS = ['MODEL_API_KEY'];

/** Long enough for a server to load its model and read the prompt. */
const DEFAULT_STALL_TIMEOUT_MS = 45_000;
const TEXT_TEMPERATURE = 0.4;
const TRUNCATING_FINISH_REASONS = ['length', 'abort', 'content_filter'];

const reasoningSwitchSchema = z.enum(['template', 'effort', 'omit']).default('template');

/** The request fields that turn reasoning off, by the value of MODEL_REASONING_SWITCH. */
const REASONING_SWITCHES = {
  /** llama.cpp and vLLM pass these to the chat template. Models differ in which one they read. */
  template: { chat_template_kwargs: { enable_thinking: false, thinking: false } },
  /** Ollama reads only this field, and some other servers refuse its value. */
  effort: { reasoning_effort: 'none' },
  omit: {},
} as const;

interface ModelSettings {
  baseUrl: string;
  modelName: string;
  apiKey: string | undefined;
  reasoningSwitch: keyof typeof REASONING_SWITCHES;
}

/** `code` is logged, unlike the message. */
class ModelStreamError extends Error {
  readonly code: string;

  constructor(code: 'stalled' | 'incomplete' | 'truncated' | 'empty') {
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
    reasoningSwitch: parseSetting('MODEL_REASONING_SWITCH', reasoningSwitchSchema),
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
      messages: messages.map(({ role, content }) => ({
        role,
        content: escapeTemplateMarkers(content),
      })),
      stream: true,
      temperature: jsonSchema ? 0 : TEXT_TEMPERATURE,
      // Ollama does not support max_completion_tokens.
      max_tokens: maxTokens,
      response_format: jsonSchema && { type: 'json_schema', json_schema: jsonSchema },
      ...REASONING_SWITCHES[settings.reasoningSwitch],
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
  let finishReason: string | null | undefined;
  try {
    for await (const { choices } of await openStream(settings, { ...request, signal })) {
      stallTimer.refresh();
      // A usage frame has no choices.
      const choice = choices.at(0);
      finishReason ||= choice?.finish_reason;
      yield choice?.delta.content ?? '';
    }
    // The client ends its iteration normally after an abort or an early end of the response.
    if (!finishReason) {
      throw new ModelStreamError('incomplete');
    }
    if (TRUNCATING_FINISH_REASONS.includes(finishReason)) {
      throw new ModelStreamError('truncated');
    }
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  } finally {
    clearTimeout(stallTimer);
  }
}

async function* rejectEmptyStream(chunks: AsyncIterable<string>) {
  let isEmpty = true;
  for await (const chunk of chunks) {
    isEmpty = false;
    yield chunk;
  }
  if (isEmpty) {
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
        yield* rejectEmptyStream(removeReasoning(streamContent(settings, request, stallTimeoutMs)));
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
