import { COLLECTIONS } from '@corklight/core/collections';
import { memorySchema } from '@corklight/core/sommelier/memory';
import type { Transaction } from 'firebase-admin/firestore';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { logError } from '../platform/callable';
import { firestore, readDocument } from '../platform/database';
import type { ChatService } from '../services/chat';
import { extractFact, mergeFact, type FactQuestion } from './facts';

function getMemoryReference(userId: string) {
  return firestore.collection(COLLECTIONS.memories).doc(userId);
}

export async function readFacts(userId: string, transaction?: Transaction): Promise<string[]> {
  const memory = await readDocument(getMemoryReference(userId), memorySchema, transaction);
  return memory?.facts ?? [];
}

export function updateFacts(
  userId: string,
  getNewFacts: (facts: string[]) => string[],
): Promise<string[]> {
  return runMemberTransaction(userId, async transaction => {
    const facts = getNewFacts(await readFacts(userId, transaction));
    transaction.set(getMemoryReference(userId), { userId, facts });
    return facts;
  });
}

/** Stores at most one fact and returns it if it is new. A failure is logged, so the reply stands. */
export async function rememberFact(
  chat: ChatService,
  userId: string,
  question: FactQuestion,
): Promise<string | null> {
  try {
    const newFact = await extractFact(chat, question);
    // A model can echo a known fact, which the member may have deleted since it was read.
    if (!newFact || question.facts.includes(newFact.fact)) {
      return null;
    }
    await updateFacts(userId, facts => mergeFact(facts, newFact));
    return newFact.fact;
  } catch (error) {
    logError('Memory update failed', error);
    return null;
  }
}
