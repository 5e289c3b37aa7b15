import type { ReplyChunk } from '@corklight/core/sommelier/chat';
import type { CatalogIndex } from '../catalog/catalogIndex';
import type { ChatService } from '../services/chat';
import { runPlan } from './grounding/runPlan';
import type { MemberContext } from './memberContext';
import type { Plan } from './plan/plan';
import { buildPrompt } from './prompt/buildPrompt';
import { MAX_REPLY_TOKENS } from './prompt/tokenBudget';
import { resolveCitations } from './resolveCitations';

interface AnswerRequest {
  question: string;
  plan: Plan;
  member: MemberContext;
  catalog: CatalogIndex;
  signal?: AbortSignal;
}

/** Runs `plan`, and has the model write the reply from what was found. Reads and writes no document. */
export function streamAnswer(
  chat: ChatService,
  { question, plan, member, catalog, signal }: AnswerRequest,
): AsyncIterable<ReplyChunk> {
  const { messages, citations } = buildPrompt(question, member, runPlan(plan, member, catalog));
  return resolveCitations(
    chat.streamReply({ messages, maxTokens: MAX_REPLY_TOKENS, signal }),
    citations,
  );
}
