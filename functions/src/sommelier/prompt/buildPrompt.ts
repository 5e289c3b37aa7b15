import { splitMentions } from '@corklight/core/sommelier/splitMentions';
import type { WineSummary } from '@corklight/core/wine';
import uniqBy from 'lodash/uniqBy';
import type { PromptMessage } from '../../services/chat';
import type { Grounding } from '../grounding/groundQuestion';
import type { MemberContext } from '../grounding/memberContext';
import type { HistoryMessage } from '../grounding/parseIntent';
import { escapePromptText } from './escapePromptText';
import { writeInstructions } from './instructions';
import { buildPromptData } from './promptData';
import {
  estimatePromptTokens,
  MAX_PROMPT_TOKENS,
  shortenHistory,
  truncateToTokens,
} from './tokenBudget';

/** Only a very long question in a non-Latin script exceeds this. */
const MAX_QUESTION_TOKENS = 2500;

export interface Prompt {
  messages: PromptMessage[];
  /** The wines that the model may cite, by citation id. */
  offeredWines: Map<string, WineSummary>;
}

/** Turns the titles in a reply back into citations, because a model imitates its earlier replies. */
function toPromptMessage(message: HistoryMessage, citationIds: Map<string, string>): PromptMessage {
  const segments = splitMentions(message).map(({ text, wine }) => {
    const citationId = wine && citationIds.get(wine.id);
    return citationId ? `[[${citationId}]]` : escapePromptText(text);
  });
  return { role: message.role, content: segments.join('') };
}

/** Fits the prompt to the context: shortens old messages first, then drops the last candidates. */
export function buildPrompt(question: string, member: MemberContext, grounding: Grounding): Prompt {
  // Short ids cost fewer tokens than catalog ids, and a small model copies them more reliably.
  const wines = uniqBy(
    grounding.candidates.map(({ wine }) => wine),
    'id',
  );
  const offeredWines = new Map(wines.map((wine, index) => [`w${index + 1}`, wine]));
  const citationIds = new Map([...offeredWines].map(([citationId, { id }]) => [id, citationId]));

  const data = buildPromptData(question, member, grounding, citationIds);
  const systemMessage: PromptMessage = {
    role: 'system',
    content: `${writeInstructions(member.tier)}\n\n${JSON.stringify(data)}`,
  };
  const questionMessage: PromptMessage = {
    role: 'user',
    content: truncateToTokens(escapePromptText(question), MAX_QUESTION_TOKENS),
  };
  const history = shortenHistory(
    member.history.map(message => toPromptMessage(message, citationIds)),
    MAX_PROMPT_TOKENS - estimatePromptTokens([systemMessage, questionMessage]),
  );
  const messages = [systemMessage, ...history, questionMessage];
  if (estimatePromptTokens(messages) > MAX_PROMPT_TOKENS && wines.length > 0) {
    return buildPrompt(question, member, {
      ...grounding,
      candidates: grounding.candidates.slice(0, -1),
    });
  }
  return { messages, offeredWines };
}
