import { COLLECTIONS } from '@corklight/core/collections';
import {
  clearChatContract,
  getSommelierStatusContract,
  replyChunkSchema,
  sommelierChatContract,
  stopReplyContract,
  type ReplyChunk,
  type SommelierRequest,
} from '@corklight/core/sommelier/chat';
import { forgetFactsContract, memorySchema } from '@corklight/core/sommelier/memory';
import { callFunction } from './callFunction';
import { fetchDocument } from './documents';
import { streamFunction } from './streamFunction';

/** How long a stopped call may take to return before the connection is closed. */
const STOP_TIMEOUT_MS = 3000;

/** `stopSignal` asks the server to stop. The call settles once the server has saved or refunded. */
export function askSommelier(
  request: SommelierRequest & { attemptId: string },
  onChunk: (chunk: ReplyChunk) => void,
  stopSignal: AbortSignal,
) {
  const connection = new AbortController();
  const closeConnection = () => connection.abort();
  function requestStop(): void {
    callFunction(stopReplyContract, { attemptId: request.attemptId }).then(
      () => setTimeout(closeConnection, STOP_TIMEOUT_MS),
      closeConnection,
    );
  }
  stopSignal.addEventListener('abort', requestStop);
  return streamFunction(sommelierChatContract, request, {
    chunkSchema: replyChunkSchema,
    onChunk,
    signal: connection.signal,
  }).finally(() => stopSignal.removeEventListener('abort', requestStop));
}

export function clearChat() {
  return callFunction(clearChatContract, {});
}

export function fetchSommelierStatus() {
  return callFunction(getSommelierStatusContract, {});
}

export async function fetchFacts(userId: string): Promise<string[]> {
  return (await fetchDocument(COLLECTIONS.memories, userId, memorySchema))?.facts ?? [];
}

/** Resolves to the facts that remain. */
export async function forgetFacts(facts: string[]): Promise<string[]> {
  return (await callFunction(forgetFactsContract, { facts })).facts;
}
