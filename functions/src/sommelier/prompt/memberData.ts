import { gradeStars, type Grade } from '@corklight/core/advice/evidence';
import type { Opinion } from '@corklight/core/advice/opinions';
import { isDue } from '@corklight/core/cellar/drinkWindow';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import { pickTaste } from '@corklight/core/taste';
import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import type { Cellar, MemberContext, StockedWine } from '../memberContext';
import { truncateToTokens } from './tokenBudget';

const MAX_FIELD_TOKENS = 40;
const MAX_WITHDRAWN_FACT_TOKENS = 15;
const OPINION_COUNT = 4;

/** Members write the facts and the fields of private wines, so each is limited. */
export function formatField(text: string): string {
  return truncateToTokens(text, MAX_FIELD_TOKENS);
}

export function formatTitle(wine: Pick<WineSummary, 'name' | 'wineryName'>): string {
  return formatField(formatWineTitle(wine));
}

export function formatMemory({ facts, withdrawnFacts }: MemberContext) {
  return {
    facts: facts.map(formatField),
    withdrawnFacts: withdrawnFacts.map(fact => truncateToTokens(fact, MAX_WITHDRAWN_FACT_TOKENS)),
  };
}

/** The strongest opinions of `grade`, and of those the newest. */
export function listOpinionsByGrade({ model }: MemberContext, grade: Grade): Opinion[] {
  const opinions = model.opinions.filter(({ rating }) => gradeStars(rating) === grade);
  return orderBy(opinions, 'rating', grade === 'high' ? 'desc' : 'asc').slice(0, OPINION_COUNT);
}

function describeOpinion({ wine, rating, hasStars, dislikeReason }: Opinion) {
  return {
    title: formatTitle(wine),
    style: getWineStyle(wine).name,
    stars: hasStars ? rating : undefined,
    foundToo: dislikeReason ?? undefined,
  };
}

function countBottles(bottles: StockedWine[]): number {
  return sumBy(bottles, 'quantity');
}

export function describeCellar({ bottles, isPartial }: Cellar) {
  return {
    bottleCounts: mapValues(
      groupBy(bottles, ({ wine }) => wine.type),
      countBottles,
    ),
    dueBottleCount: countBottles(bottles.filter(({ window }) => isDue(window.status))),
    isPartlySearched: isPartial,
  };
}

export function describeMember(member: MemberContext) {
  const { tier, model } = member;
  const { palate } = model;
  return {
    tier,
    palate: palate && { style: PALATE_STYLES[palate.wineType].label, ...pickTaste(palate) },
    budgetUsd: model.budgetUsd,
    ...formatMemory(member),
    loved: listOpinionsByGrade(member, 'high').map(describeOpinion),
    hated: listOpinionsByGrade(member, 'low').map(describeOpinion),
  };
}
