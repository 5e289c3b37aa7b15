import { createMemberModel } from '@corklight/core/advice/memberModel';
import { calculateDrinkWindow } from '@corklight/core/cellar/drinkWindow';
import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import {
  appendChunk,
  EMPTY_LINKED_TEXT,
  type LinkedText,
  type ReplyChunk,
} from '@corklight/core/sommelier/chat';
import type { CatalogIndex } from '../../functions/src/catalog/catalogIndex';
import type { ChatService } from '../../functions/src/services/chat';
import {
  EMPTY_MEMBER_CONTEXT,
  type MemberContext,
} from '../../functions/src/sommelier/memberContext';
import { FALLBACK_PLAN } from '../../functions/src/sommelier/plan/plan';
import { requestPlan } from '../../functions/src/sommelier/plan/requestPlan';
import { UNKNOWN_WINE_TEXT } from '../../functions/src/sommelier/resolveCitations';
import { streamAnswer } from '../../functions/src/sommelier/streamAnswer';
import type { EvaluationCase } from './checks';

const CELLAR_STYLE_IDS = [
  'malbec',
  'pinot-noir',
  'sauvignon-blanc',
  'riesling',
  'prosecco',
  'port',
];

export interface RuleResult {
  rule: string;
  isPassed: boolean;
}

export async function collectReply(chunks: AsyncIterable<ReplyChunk>): Promise<LinkedText> {
  let reply = EMPTY_LINKED_TEXT;
  for await (const chunk of chunks) {
    reply = appendChunk(reply, chunk);
  }
  return reply;
}

/** A beginner who likes bold reds and owns one bottle of each of CELLAR_STYLE_IDS. */
export function createEvaluationMember(catalog: CatalogIndex, facts: string[] = []): MemberContext {
  const bottle = {
    vintage: null,
    drinkFrom: null,
    drinkBy: null,
    purchaseDate: null,
    createdAt: Date.now(),
  };
  const bottles = CELLAR_STYLE_IDS.flatMap(styleId =>
    catalog.searchCatalog({ text: '', filters: { styleId } }).wines.slice(0, 1),
  ).map(wine => ({
    wine,
    quantity: 1,
    vintage: null,
    window: calculateDrinkWindow(bottle, wine, new Date().getFullYear()),
  }));
  const palate = { wineType: 'bold_red', ...PALATE_STYLES.bold_red.typicalTaste } as const;
  const model = createMemberModel({ palate, budgetUsd: null, opinions: [] });
  return { ...EMPTY_MEMBER_CONTEXT, model, facts, cellar: { bottles, isPartial: false } };
}

/** Puts `questions` through the production code as one conversation. Rejects if the model fails. */
export async function askQuestions(
  chat: ChatService,
  catalog: CatalogIndex,
  member: MemberContext,
  questions: string[],
) {
  const history = [...member.history];
  const answers = [];
  for (const question of questions) {
    const request = { question, member: { ...member, history }, catalog };
    const plan = await requestPlan(chat, request);
    const reply = await collectReply(streamAnswer(chat, { ...request, plan }));
    history.push({ role: 'user', text: question, wines: [] }, { role: 'assistant', ...reply });
    answers.push({ plan, reply });
  }
  return answers;
}

export async function scoreCase(
  chat: ChatService,
  catalog: CatalogIndex,
  { question, checks, facts, earlierQuestions = [] }: EvaluationCase,
) {
  const member = createEvaluationMember(catalog, facts);
  const answers = await askQuestions(chat, catalog, member, [...earlierQuestions, question]);
  const { plan, reply } = answers[earlierQuestions.length];
  const results: RuleResult[] = [
    { rule: 'plan is valid', isPassed: plan !== FALLBACK_PLAN },
    { rule: 'links are real', isPassed: !reply.text.includes(UNKNOWN_WINE_TEXT) },
    ...checks.map(({ rule, accepts }) => ({ rule, isPassed: accepts(reply, member) })),
  ];
  return { text: reply.text, results };
}
