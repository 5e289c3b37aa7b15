import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import type { ChatRequest, ChatService } from '../../functions/src/services/chat';

export interface ModelRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: {
    messages: ChatRequest['messages'];
    max_tokens: number;
    response_format?: { json_schema: ChatRequest['jsonSchema'] };
  };
}

export type ModelHandler = (response: ServerResponse, request: ModelRequest) => unknown;

export function writeFrame(response: ServerResponse, data: unknown): void {
  response.write(`data: ${typeof data === 'string' ? data : JSON.stringify(data)}\n\n`);
}

export function writeContent(response: ServerResponse, content: string): void {
  writeFrame(response, { choices: [{ index: 0, delta: { content }, finish_reason: null }] });
}

export function finishStream(response: ServerResponse, finishReason = 'stop'): void {
  writeFrame(response, { choices: [{ index: 0, delta: {}, finish_reason: finishReason }] });
  writeFrame(response, '[DONE]');
  response.end();
}

export function replyWithChunks(chunks: string[], finishReason?: string): ModelHandler {
  return response => {
    chunks.forEach(chunk => writeContent(response, chunk));
    finishStream(response, finishReason);
  };
}

export function replyWithStatus(status: number): ModelHandler {
  return response =>
    response
      .writeHead(status, { 'Content-Type': 'application/json' })
      .end(JSON.stringify({ error: { code: status, message: 'Request failed.' } }));
}

export function replyWithService(chat: ChatService): ModelHandler {
  return async (response, { body }) => {
    const request = {
      messages: body.messages,
      maxTokens: body.max_tokens,
      jsonSchema: body.response_format?.json_schema,
    };
    for await (const chunk of chat.streamReply(request)) {
      writeContent(response, chunk);
    }
    finishStream(response);
  };
}

/**
 * Starts an OpenAI-compatible server on loopback. To use it, assign `settings` to `process.env`
 * before starting a stack or calling the adapter.
 */
export async function startModelServer(initialHandler = replyWithChunks(['Hello.'])) {
  const requests: ModelRequest[] = [];
  let handleRequest = initialHandler;
  const server = createServer(async (message, response) => {
    try {
      const request = {
        path: message.url,
        headers: message.headers,
        body: JSON.parse(await readText(message)),
      };
      requests.push(request);
      response.setHeader('Content-Type', 'text/event-stream');
      await handleRequest(response, request);
    } catch {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    settings: { MODEL_BASE_URL: `http://127.0.0.1:${port}/v1`, MODEL_NAME: 'test-model' },
    requests,
    setHandler(handler: ModelHandler): void {
      handleRequest = handler;
    },
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
    /** Listens on the same port again, after `close`. */
    async reopen(): Promise<void> {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}

export type ModelServer = Awaited<ReturnType<typeof startModelServer>>;
