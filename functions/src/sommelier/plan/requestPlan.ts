import { hasErrorCode } from '@corklight/core/errors';
import { normalizeText } from '@corklight/core/text';
import { logError } from '../../platform/callable';
import type { ChatService, PromptMessage } from '../../services/chat';
import { requestJsonReply } from '../../services/requestJsonReply';
import type { MemberContext } from '../memberContext';
import { formatMemory, formatTitle, listOpinionsByGrade } from '../prompt/memberData';
import { MAX_QUESTION_TOKENS, truncateToTokens } from '../prompt/tokenBudget';
import { FALLBACK_PLAN, planSchema, type Plan, type PlannedFact } from './plan';
import { PLAN_INSTRUCTIONS } from './planInstructions';

export const PLAN_SCHEMA_NAME = 'sommelier_plan';

const MAX_PLAN_TOKENS = 600;
const PLAN_TIMEOUT_MS = 45_000;
const HISTORY_MESSAGE_COUNT = 10;
const MAX_HISTORY_MESSAGE_TOKENS = 100;
const MAX_WINES_PER_MESSAGE = 4;

interface PlanRequest {
  question: string;
  member: MemberContext;
  signal?: AbortSignal;
}

function buildPlanQuestion({ question, member }: PlanRequest) {
  return {
    ...formatMemory(member),
    lovedWines: listOpinionsByGrade(member, 'high').map(({ wine }) => formatTitle(wine)),
    conversation: member.history.slice(-HISTORY_MESSAGE_COUNT).map(({ role, text, wines }) => ({
      role,
      text: truncateToTokens(text, MAX_HISTORY_MESSAGE_TOKENS),
      wines: wines.slice(0, MAX_WINES_PER_MESSAGE).map(formatTitle),
    })),
    topicWine: member.topicWine && formatTitle(member.topicWine),
    message: truncateToTokens(question, MAX_QUESTION_TOKENS),
  };
}
/** The JSON content of the user message. */
export type PlanQuestion = ReturnType<typeof buildPlanQuestion>;

export function buildPlanMessages(request: PlanRequest): PromptMessage[] {
  return [
    { role: 'system', content: PLAN_INSTRUCTIONS },
    { role: 'user', content: JSON.stringify(buildPlanQuestion(request)) },
  ];
}

/** Returns null for a blank or known fact, and for one that may come from a withdrawn statement. */
function validateFact(fact: PlannedFact, { question, member }: PlanRequest): PlannedFact | null {
  const text = fact.text.replace(/\s+/g, ' ').trim();
  const quote = normalizeText(fact.quote);
  // Small models write "null" or "none" as a string.
  const isBlank = /^(null|none|n a|)$/.test(normalizeText(text));
  const isQuoted = quote !== '' && normalizeText(question).includes(quote);
  const mayBeWithdrawn = member.withdrawnFacts.length > 0 && !isQuoted;
  return isBlank || mayBeWithdrawn || member.facts.includes(text) ? null : { ...fact, text };
}

/** Asks the model to read the conversation. Returns FALLBACK_PLAN if it gives no valid plan. */
export async function requestPlan(chat: ChatService, request: PlanRequest): Promise<Plan> {
  const { signal = new AbortController().signal } = request;
  try {
    const plan = await requestJsonReply(chat, {
      messages: buildPlanMessages(request),
      schemaName: PLAN_SCHEMA_NAME,
      schema: planSchema,
      maxTokens: MAX_PLAN_TOKENS,
      signal: AbortSignal.any([signal, AbortSignal.timeout(PLAN_TIMEOUT_MS)]),
    });
    return { ...plan, fact: plan.fact && validateFact(plan.fact, request) };
  } catch (error) {
    if (signal.aborted || hasErrorCode(error, 'resource-exhausted')) {
      throw error;
    }
    logError('Sommelier planning failed', error);
    return FALLBACK_PLAN;
  }
}
