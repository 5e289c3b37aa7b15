import { COLLECTIONS } from '@corklight/core/collections';
import { memorySchema, type Memory } from '@corklight/core/sommelier/memory';
import type { Transaction } from 'firebase-admin/firestore';
import { logError } from '../platform/callable';
import { firestore, readDocument } from '../platform/database';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { addFact } from './facts';
import type { PlannedFact } from './plan/plan';

function getMemoryReference(userId: string) {
  return firestore.collection(COLLECTIONS.memories).doc(userId);
}

export async function readMemory(userId: string, transaction?: Transaction): Promise<Memory> {
  const memory = await readDocument(getMemoryReference(userId), memorySchema, transaction);
  return memory ?? { facts: [], withdrawnFacts: [] };
}

export function updateMemory(
  userId: string,
  getChanges: (memory: Memory) => Partial<Memory>,
): Promise<Memory> {
  return runMemberTransaction(userId, async transaction => {
    const memory = await readMemory(userId, transaction);
    const newMemory = { ...memory, ...getChanges(memory), userId };
    transaction.set(getMemoryReference(userId), newMemory);
    return newMemory;
  });
}

/** Stores `fact` and returns its text. A failure is logged and returns null, so the reply stands. */
export async function rememberFact(userId: string, fact: PlannedFact): Promise<string | null> {
  try {
    await updateMemory(userId, memory => addFact(memory, fact));
    return fact.text;
  } catch (error) {
    logError('Memory update failed', error);
    return null;
  }
}
