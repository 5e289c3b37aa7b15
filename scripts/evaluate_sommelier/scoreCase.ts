import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import { appendChunk, EMPTY_LINKED_TEXT, type LinkedText } from '@corklight/core/sommelier/chat';
import { calculateMatchScore } from '@corklight/core/taste';
import maxBy from 'lodash/maxBy';
import type { CatalogIndex } from '../../functions/src/catalog/catalogIndex';
import type { ChatService } from '../../functions/src/services/chat';
import {
  EMPTY_MEMBER_CONTEXT,
  type MemberContext,
} from '../../functions/src/sommelier/grounding/memberContext';
import { UNKNOWN_WINE_TEXT } from '../../functions/src/sommelier/resolveCitations';
import { streamAnswer } from '../../functions/src/sommelier/streamAnswer';
import type { EvaluationCase } from './evaluationCases';

export interface RuleResult {
  rule: string;
  isPassed: boolean;
}

export async function collectReply(chunks: AsyncIterable<LinkedText>): Promise<LinkedText> {
  let reply = EMPTY_LINKED_TEXT;
  for await (const chunk of chunks) {
    reply = appendChunk(reply, chunk);
  }
  return reply;
}

/** A beginner who likes bold reds and owns one bottle of each palate style. */
function createMember(catalog: CatalogIndex, facts: string[]): MemberContext {
  const stock = { quantity: 1, vintage: null, drinkFrom: null, drinkBy: null };
  const bottles = Object.values(PALATE_STYLES)
    .flatMap(
      ({ type, typicalTaste }) =>
        maxBy(
          catalog.entries.filter(wine => wine.type === type),
          wine => calculateMatchScore(typicalTaste, wine),
        ) ?? [],
    )
    .map(wine => ({ wine, stock }));
  return {
    ...EMPTY_MEMBER_CONTEXT,
    palate: { wineType: 'bold_red', ...PALATE_STYLES.bold_red.typicalTaste },
    facts,
    bottles,
  };
}

/** Puts one question through the production prompt and citation code. Rejects if the model fails. */
export async function scoreCase(
  chat: ChatService,
  catalog: CatalogIndex,
  { question, checks, facts = [] }: EvaluationCase,
) {
  const member = createMember(catalog, facts);
  const cellarWineIds = member.bottles.map(({ wine }) => wine.id);
  const { text, wines } = await collectReply(streamAnswer(chat, { question, member, catalog }));
  const results: RuleResult[] = [
    {
      rule: 'links are real',
      isPassed: !text.includes(UNKNOWN_WINE_TEXT) && (checks.length === 0 || wines.length > 0),
    },
    ...checks.map(({ rule, accepts }) => ({
      rule,
      isPassed: wines.length > 0 && wines.every(wine => accepts(wine, cellarWineIds)),
    })),
  ];
  return { text, results };
}
