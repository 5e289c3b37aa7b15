import { COLLECTIONS } from '@corklight/core/collections';
import {
  getSommelierStatusContract,
  linkedTextSchema,
  sommelierChatContract,
  type LinkedText,
  type SommelierRequest,
} from '@corklight/core/sommelier/chat';
import { forgetFactsContract, memorySchema } from '@corklight/core/sommelier/memory';
import { callFunction } from './callFunction';
import { fetchDocument } from './documents';
import { streamFunction } from './streamFunction';

export function askSommelier(
  request: SommelierRequest,
  onChunk: (chunk: LinkedText) => void,
  signal: AbortSignal,
) {
  return streamFunction(sommelierChatContract, request, {
    chunkSchema: linkedTextSchema,
    onChunk,
    signal,
  });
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
