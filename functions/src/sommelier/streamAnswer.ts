import type { LinkedText } from '@corklight/core/sommelier/chat';
import type { CatalogIndex } from '../catalog/catalogIndex';
import type { ChatService } from '../services/chat';
import { groundQuestion } from './grounding/groundQuestion';
import type { MemberContext } from './grounding/memberContext';
import { buildPrompt } from './prompt/buildPrompt';
import { MAX_REPLY_TOKENS } from './prompt/tokenBudget';
import { resolveCitations } from './resolveCitations';

export interface AnswerRequest {
  question: string;
  member: MemberContext;
  catalog: CatalogIndex;
  signal?: AbortSignal;
}

/** Grounds `question`, asks the model and resolves its citations. Reads and writes no document. */
export function streamAnswer(
  chat: ChatService,
  { question, member, catalog, signal }: AnswerRequest,
): AsyncIterable<LinkedText> {
  const grounding = groundQuestion(question, member, catalog);
  const { messages, offeredWines } = buildPrompt(question, member, grounding);
  return resolveCitations(
    chat.streamReply({ messages, maxTokens: MAX_REPLY_TOKENS, signal }),
    offeredWines,
  );
}
