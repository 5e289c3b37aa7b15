import type { CallableContract } from '@corklight/core/callable';
import { AppError, INTERNAL_ERROR_MESSAGE } from '@corklight/core/errors';
import { createParser } from 'eventsource-parser';
import { z } from 'zod';
import { getFirebase } from './firebase';
import { parseResponse } from './parseResponse';
import { getIdToken, runRequest } from './request';
import { createOfflineError, createStatusError, parseErrorDetails } from './toAppError';

const STREAM_TIMEOUT_MS = 180_000;

const frameSchema = z.object({
  message: z.unknown().optional(),
  result: z.unknown().optional(),
  error: z.object({ details: z.unknown().optional() }).optional(),
});

interface StreamRequest {
  url: string;
  idToken: string | null;
  data: unknown;
  onMessage(message: unknown): void;
  signal?: AbortSignal;
}

// React Native's fetch has no body stream, so the SDK's `stream()` fails on a phone.
function sendStreamRequest({ url, idToken, data, onMessage, signal }: StreamRequest) {
  return new Promise<unknown>((resolve, reject) => {
    function handleFrame(json: string): void {
      try {
        const frame = frameSchema.parse(JSON.parse(json));
        if (frame.error) {
          reject(
            parseErrorDetails(frame.error.details) ??
              new AppError('internal', INTERNAL_ERROR_MESSAGE),
          );
        } else if (frame.result !== undefined) {
          resolve(frame.result);
        } else if (frame.message !== undefined) {
          onMessage(frame.message);
        }
      } catch (error) {
        reject(error);
        request.abort();
      }
    }

    const parser = createParser({ onEvent: event => handleFrame(event.data) });
    const request = new XMLHttpRequest();
    let parsedLength = 0;
    function parseNewText(): void {
      parser.feed(request.responseText.slice(parsedLength));
      parsedLength = request.responseText.length;
    }

    // React Native delivers partial text only if `onprogress` is set before `send`.
    request.onprogress = parseNewText;
    request.onload = () => {
      // A function's own errors are frames of a stream, whose status is 200.
      if (request.status === 200) {
        parseNewText();
      } else {
        reject(createStatusError(request.status));
      }
    };
    // Has no effect once a result or error frame has settled the promise.
    request.onloadend = () => reject(createOfflineError());

    if (signal?.aborted) {
      reject(createOfflineError());
      return;
    }
    signal?.addEventListener('abort', () => request.abort());
    request.open('POST', url);
    request.timeout = STREAM_TIMEOUT_MS;
    request.setRequestHeader('Content-Type', 'application/json');
    request.setRequestHeader('Accept', 'text/event-stream');
    if (idToken) {
      request.setRequestHeader('Authorization', `Bearer ${idToken}`);
    }
    request.send(JSON.stringify({ data }));
  });
}

interface StreamOptions<Chunk> {
  chunkSchema: z.ZodType<Chunk>;
  onChunk(chunk: Chunk): void;
  /** Aborting closes the connection, so the call rejects as `offline`; check `signal.aborted`. */
  signal?: AbortSignal;
}

/** Like callFunction, and passes each chunk that the function streams to `onChunk`. */
export async function streamFunction<Request extends z.ZodType, Response extends z.ZodType, Chunk>(
  contract: CallableContract<Request, Response>,
  data: z.input<Request>,
  { chunkSchema, onChunk, signal }: StreamOptions<Chunk>,
): Promise<z.output<Response>> {
  const idToken = await runRequest(getIdToken);
  const url = `${getFirebase().functionsUrl}/${contract.name}`;
  const onMessage = (message: unknown) =>
    onChunk(parseResponse(chunkSchema, message, contract.name));
  return runRequest(async () => {
    const result = await sendStreamRequest({ url, idToken, data, onMessage, signal });
    return parseResponse(contract.response, result, contract.name);
  }, STREAM_TIMEOUT_MS);
}
