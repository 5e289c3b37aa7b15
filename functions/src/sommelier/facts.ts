import { MAX_FACT_COUNT, type Memory } from '@corklight/core/sommelier/memory';
import { normalizeText } from '@corklight/core/text';
import partition from 'lodash/partition';
import type { PlannedFact } from './plan/plan';

/** Appends a fact. It replaces a fact that it repeats or contradicts, or else the oldest of a full list. */
export function addFact(
  { facts, withdrawnFacts }: Memory,
  { text, replaces }: Pick<PlannedFact, 'text' | 'replaces'>,
): Memory {
  const replacedTexts = [text, replaces ?? ''].map(normalizeText);
  const keptFacts = facts.filter(fact => !replacedTexts.includes(normalizeText(fact)));
  return {
    facts: [...keptFacts, text].slice(-MAX_FACT_COUNT),
    withdrawnFacts: withdrawnFacts.filter(fact => normalizeText(fact.text) !== normalizeText(text)),
  };
}

export function withdrawFacts(memory: Memory, texts: string[], withdrawnAt: number): Memory {
  const [removedFacts, facts] = partition(memory.facts, fact => texts.includes(fact));
  const withdrawals = removedFacts.map(text => ({ text, withdrawnAt }));
  return {
    facts,
    withdrawnFacts: [...memory.withdrawnFacts, ...withdrawals].slice(-MAX_FACT_COUNT),
  };
}

/** A withdrawn fact is sent to the model only while a message from before its withdrawal is. */
export function listActiveWithdrawals(
  { withdrawnFacts }: Memory,
  history: { createdAt: number }[],
): string[] {
  return withdrawnFacts
    .filter(({ withdrawnAt }) => history.some(({ createdAt }) => createdAt <= withdrawnAt))
    .map(({ text }) => text);
}
