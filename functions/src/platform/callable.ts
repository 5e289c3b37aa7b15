import type { CallableContract } from '@corklight/core/callable';
import { AppError, BUSY_MESSAGE, INTERNAL_ERROR_MESSAGE } from '@corklight/core/errors';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import cloneDeepWith from 'lodash/cloneDeepWith';
import { z } from 'zod';
import { AUTHORIZERS, getClientAddress, type Access, type CallerByAccess } from './caller';
import type { RuntimeOptions } from './runtime';

interface CallableOptions<Level extends Access> {
  access: Level;
  runtime: RuntimeOptions;
  /** Names of the Secret Manager secrets to expose as environment variables. */
  secrets?: readonly string[];
}

export type CallContext<Level extends Access> = CallerByAccess[Level] & {
  clientAddress: string;
  /** Sends one frame to a client that accepts a stream. Does nothing for other clients. */
  sendChunk(chunk: unknown): Promise<void>;
  /** Aborts when the client disconnects. */
  signal: AbortSignal | undefined;
};

/** A Firestore failure from contention or overload that outlasted the SDK's own retries. */
const transientErrorSchema = z.union([
  z.object({
    code: z.literal([
      GrpcStatus.ABORTED,
      GrpcStatus.DEADLINE_EXCEEDED,
      GrpcStatus.RESOURCE_EXHAUSTED,
      GrpcStatus.UNAVAILABLE,
    ]),
  }),
  // A read that was in flight when its transaction was aborted.
  z.object({
    code: z.literal(GrpcStatus.INVALID_ARGUMENT),
    details: z.string().regex(/transaction (has expired|is invalid)/i),
  }),
]);

/** A lone surrogate has no UTF-8 encoding, so Firestore rejects a write that contains one. */
function replaceLoneSurrogates<Data>(data: Data): Data {
  return cloneDeepWith(data, value =>
    typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '\ufffd') : undefined,
  );
}

function toHttpsError(functionName: string, error: unknown): HttpsError {
  if (error instanceof AppError && error.code !== 'offline') {
    const { code, message, retryAt } = error;
    return new HttpsError(code, message, { code, message, retryAt });
  }
  logError(`${functionName} failed`, error);
  const { code, message } = transientErrorSchema.safeParse(error).success
    ? { code: 'unavailable' as const, message: BUSY_MESSAGE }
    : { code: 'internal' as const, message: INTERNAL_ERROR_MESSAGE };
  return new HttpsError(code, message, { code, message });
}

/** Logs the type, code and stack frames of `error`. Its message is omitted: it can quote user data. */
export function logError(summary: string, error: unknown): void {
  if (!(error instanceof Error)) {
    logger.error(summary);
    return;
  }
  logger.error(summary, {
    errorName: error.name,
    errorCode: 'code' in error ? error.code : null,
    stackFrames: error.stack?.split('\n').filter(line => line.startsWith('    at ')),
  });
}

/** Creates a callable function that authorizes, validates its request and returns typed errors. */
export function createCallable<
  Request extends z.ZodType,
  Response extends z.ZodType,
  Level extends Access,
>(
  contract: CallableContract<Request, Response>,
  { access, runtime, secrets = [] }: CallableOptions<Level>,
  handleRequest: (
    data: z.output<Request>,
    context: CallContext<Level>,
  ) => Promise<z.input<Response>>,
) {
  return onCall({ ...runtime, secrets: [...secrets] }, async (request, response) => {
    if (request.acceptsStreaming) {
      // The SDK sets no type, so a client would hold back the first frames to guess one.
      request.rawRequest.res?.set({
        'Content-Type': 'text/event-stream; charset=utf-8',
        'Cache-Control': 'no-cache, no-transform',
      });
    }
    try {
      const caller = await AUTHORIZERS[access](request);
      const parsedRequest = contract.request.safeParse(request.data);
      if (!parsedRequest.success) {
        const message = parsedRequest.error.issues[0]?.message ?? 'That request isn’t valid.';
        throw new AppError('invalid-argument', message);
      }
      const result = await handleRequest(replaceLoneSurrogates(parsedRequest.data), {
        ...caller,
        clientAddress: getClientAddress(request),
        signal: response?.signal,
        async sendChunk(chunk: unknown) {
          await response?.sendChunk(chunk);
        },
      });
      // Parsing strips every field that the contract does not declare.
      return contract.response.parse(result);
    } catch (error) {
      throw toHttpsError(contract.name, error);
    }
  });
}
