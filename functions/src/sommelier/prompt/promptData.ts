import { describeStyle, writePairings } from '@corklight/core/knowledge/describeWine';
import { calculateFoodFit } from '@corklight/core/knowledge/foods';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import { calculateMatchScore, pickTaste } from '@corklight/core/taste';
import { formatWineTitle, WINE_TYPE_LABELS } from '@corklight/core/wine';
import sortBy from 'lodash/sortBy';
import type { Candidate, Grounding } from '../grounding/groundQuestion';
import type { MemberContext } from '../grounding/memberContext';
import { getWineAttributes, type Trait } from '../grounding/traits';
import { escapePromptText } from './escapePromptText';
import { explainTerms } from './explainTerms';
import { truncateToTokens } from './tokenBudget';

const MAX_FIELD_TOKENS = 45;

/** Members write the facts and the fields of private wines. */
function formatField(text: string): string {
  return truncateToTokens(escapePromptText(text), MAX_FIELD_TOKENS);
}

function formatTraits(traits: Trait[]): string {
  return sortBy(
    traits,
    ({ kind }) => kind === 'type',
    ({ kind }) => kind !== 'style',
  )
    .map(({ name }) => (name === 'rose' ? WINE_TYPE_LABELS.rose.toLowerCase() : name))
    .join(' ');
}

function describeServing({ wine }: Candidate, { tier }: MemberContext) {
  return {
    foods: writePairings(wine).find(pairing => pairing.tier === tier)?.text,
    tip: getWineStyle(wine).serving,
  };
}

/** Builds the JSON that ends the system message. Undefined fields are left out of it. */
export function buildPromptData(
  question: string,
  member: MemberContext,
  { intent, unmetTraits, referenceWine, candidates }: Grounding,
  citationIds: Map<string, string>,
) {
  const { palate } = member;
  const wines = candidates.map((candidate, index) => {
    const { wine, ...details } = candidate;
    const isLikelyTopic =
      index === 0 || details.source === 'asked' || details.source === 'lastReply';
    return {
      id: citationIds.get(wine.id),
      ...details,
      title: formatField(formatWineTitle(wine)),
      style: describeStyle(wine.type, wine),
      origin: formatField([wine.region, wine.country].filter(Boolean).join(', ')),
      grapes: formatField(wine.grapes.slice(0, 3).join(', ')),
      flavors: getWineAttributes(wine).flavors.join(', '),
      ...pickTaste(wine),
      match: palate ? calculateMatchScore(palate, wine) : undefined,
      foodFit: intent.foods.length > 0 ? calculateFoodFit(intent.foods, wine) : undefined,
      serving: isLikelyTopic ? describeServing(candidate, member) : undefined,
    };
  });
  return {
    year: new Date().getFullYear(),
    tier: member.tier,
    palate: palate && { style: PALATE_STYLES[palate.wineType].label, ...pickTaste(palate) },
    facts: member.facts.map(formatField),
    cellar: { isEmpty: member.bottles.length === 0, isPartlySearched: member.isCellarPartial },
    request: {
      asksFor: formatField(formatTraits(intent.requested)),
      notFound: formatField(formatTraits(unmetTraits)),
      avoids: formatField(intent.avoided.map(formatTraits).join(', ')),
      foods: intent.foods.slice(0, 3).map(({ name, reason }) => ({ name, advice: reason })),
      similarTo: referenceWine && citationIds.get(referenceWine.id),
      isAboutCellar: intent.isAboutCellar,
    },
    terms: explainTerms(question),
    wines,
  };
}

export type PromptData = ReturnType<typeof buildPromptData>;
export type PromptWine = PromptData['wines'][number];
