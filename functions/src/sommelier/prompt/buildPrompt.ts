import { splitMentions } from '@corklight/core/sommelier/splitMentions';
import type { PromptMessage } from '../../services/chat';
import type { Grounding } from '../grounding/runPlan';
import type { HistoryMessage, MemberContext } from '../memberContext';
import { Citations } from './citations';
import { writeInstructions } from './instructions';
import { buildPromptData } from './promptData';
import {
  estimatePromptTokens,
  MAX_PROMPT_TOKENS,
  MAX_QUESTION_TOKENS,
  shortenHistory,
  truncateToTokens,
} from './tokenBudget';

/** The lists that lose their last item while a prompt is too long, in that order. */
const OPTIONAL_LISTS = ['terms', 'candidates', 'styles', 'articles', 'dishes'] as const;

export interface Prompt {
  messages: PromptMessage[];
  citations: Citations;
}

/** Turns the titles in a reply back into citations, because a model imitates its earlier replies. */
function toPromptMessage(
  { role, text, wines }: HistoryMessage,
  citations: Citations,
): PromptMessage {
  const segments = splitMentions({ text, wines, links: [] }).map(segment => {
    const citationId =
      role === 'assistant' && segment.wine && citations.findWineCitation(segment.wine.id);
    return citationId ? `[[${citationId}]]` : segment.text;
  });
  return { role, content: segments.join('') };
}

/** Fits the prompt to the context: shortens old messages first, then drops what was looked up. */
export function buildPrompt(question: string, member: MemberContext, grounding: Grounding): Prompt {
  const citations = new Citations();
  const data = buildPromptData(member, grounding, citations);
  const systemMessage: PromptMessage = {
    role: 'system',
    content: `${writeInstructions(member.tier)}\n\n${JSON.stringify(data)}`,
  };
  const questionMessage: PromptMessage = {
    role: 'user',
    content: truncateToTokens(question, MAX_QUESTION_TOKENS),
  };
  const history = shortenHistory(
    member.history.map(message => toPromptMessage(message, citations)),
    MAX_PROMPT_TOKENS - estimatePromptTokens([systemMessage, questionMessage]),
  );
  const messages = [systemMessage, ...history, questionMessage];
  const listName = OPTIONAL_LISTS.find(name => grounding[name].length > 0);
  if (estimatePromptTokens(messages) > MAX_PROMPT_TOKENS && listName) {
    return buildPrompt(question, member, {
      ...grounding,
      [listName]: grounding[listName].slice(0, -1),
    });
  }
  return { messages, citations };
}
