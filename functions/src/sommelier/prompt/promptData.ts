import { createStyleWine, type AdviceWine } from '@corklight/core/advice/adviceWine';
import { judgeWine } from '@corklight/core/advice/judgeWine';
import { hasKnownTaste } from '@corklight/core/advice/memberModel';
import { formatPriceBand, getWinePrice, type PriceRange } from '@corklight/core/advice/price';
import { formatArticleText } from '@corklight/core/guide/guide';
import { describeKeeping } from '@corklight/core/knowledge/describeKeeping';
import { describeStyle } from '@corklight/core/knowledge/describeWine';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import type { WineStyle } from '@corklight/core/knowledge/styles';
import { suggestStyles } from '@corklight/core/knowledge/stylesForFoods';
import { calculateMatchScore, pickTaste } from '@corklight/core/taste';
import type { Tier } from '@corklight/core/tiers';
import uniqBy from 'lodash/uniqBy';
import { calculateMealFit } from '../grounding/criteria';
import type { Grounding } from '../grounding/runPlan';
import type { MemberContext } from '../memberContext';
import { FALLBACK_PLAN, formatWineKind, searchesCellar } from '../plan/plan';
import type { Citations } from './citations';
import { describeCellar, describeMember, formatField, formatTitle } from './memberData';

const CLASSIC_STYLE_COUNT = 3;

function describeUse(style: WineStyle, tier: Tier) {
  return {
    foods: style.pairings[tier],
    serving: style.serving,
    keeping: describeKeeping(style),
    pronunciation: style.pronunciation ?? undefined,
  };
}

function describeRequest({ plan, dishes, unmetConditions, referenceName }: Grounding) {
  const { source, minPriceUsd, maxPriceUsd, alcohol, occasion, recipient, isCheaper } = plan;
  return {
    isUnderstood: plan !== FALLBACK_PLAN,
    source,
    styles: formatField(plan.styles.map(formatWineKind).join(', ')),
    exclusions: formatField(plan.exclusions.map(formatWineKind).join(', ')),
    dishes: dishes.map(({ name, foods }) => ({
      name: formatField(name),
      advice: foods[0].reason,
      classicStyles: suggestStyles(foods, CLASSIC_STYLE_COUNT).map(style => style.name),
    })),
    minPriceUsd,
    maxPriceUsd,
    alcohol,
    occasion,
    recipient,
    isCheaper,
    resembles: plan.resembles
      ? { name: formatField(referenceName ?? plan.resembles), isKnown: referenceName !== null }
      : undefined,
    unmet: unmetConditions,
  };
}

/** Builds the JSON that ends the system message. Undefined fields are left out of it. */
export function buildPromptData(member: MemberContext, grounding: Grounding, citations: Citations) {
  const { model, tier } = member;
  const { plan, dishes, candidates } = grounding;
  const isJudged = plan.recipient === 'member' && hasKnownTaste(model);

  function describeWine(wine: AdviceWine, priceRange?: PriceRange) {
    const style = getWineStyle(wine);
    const { grade, reason } = judgeWine(model, wine);
    return {
      taste: describeStyle(wine.type, wine),
      ...pickTaste(wine),
      flavors: style.flavors.slice(0, 3).join(', '),
      origin: formatField([wine.region, wine.country].filter(Boolean).join(', ')),
      grapes: formatField(wine.grapes?.slice(0, 3).join(', ') ?? ''),
      price: formatPriceBand(getWinePrice(wine).usd, priceRange),
      warning: style.warning ?? undefined,
      verdict: isJudged ? { grade, reason } : undefined,
      foodFit: calculateMealFit(dishes, wine) ?? undefined,
    };
  }

  // A message can ask for a bottle and also how to serve it.
  const leadingWines = uniqBy(candidates, 'source').map(({ wine }) => wine);
  const wines = candidates.map(({ wine, stock, request, ...details }) => ({
    id: citations.citeWine(request ? { ...wine, request } : wine),
    ...details,
    title: formatTitle(wine),
    type: wine.type,
    style: getWineStyle(wine).name,
    ...describeWine(wine, request?.priceRange),
    abv: wine.abv,
    match: isJudged && model.palate ? calculateMatchScore(model.palate, wine) : undefined,
    stock: stock && { quantity: stock.quantity, vintage: stock.vintage, drinkWindow: stock.window },
    use:
      details.source === 'asked' || leadingWines.includes(wine)
        ? describeUse(getWineStyle(wine), tier)
        : undefined,
  }));
  return {
    today: new Date().toISOString().slice(0, 10),
    ...describeMember(member),
    cellar: member.cellar && searchesCellar(plan) ? describeCellar(member.cellar) : undefined,
    request: describeRequest(grounding),
    lastReplyWines: wines.filter(({ source }) => source === 'lastReply').map(({ id }) => id),
    wines,
    styles: grounding.styles.map(style => ({
      id: citations.citeLink({ kind: 'style', id: style.id, title: style.name }),
      title: style.name,
      type: style.type,
      description: style.description,
      ...describeWine(createStyleWine(style)),
      abv: style.medianAbv,
      use: describeUse(style, tier),
    })),
    articles: grounding.articles.map(article => ({
      id: citations.citeLink({ kind: 'article', id: article.id, title: article.title }),
      title: article.title,
      text: formatArticleText(article),
    })),
    terms: grounding.terms.map(({ term, explanation }) => ({ term, explanation })),
  };
}

export type PromptData = ReturnType<typeof buildPromptData>;
export type PromptWine = PromptData['wines'][number];
export type PromptStyle = PromptData['styles'][number];
