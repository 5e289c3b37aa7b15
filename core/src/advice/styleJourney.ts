import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { getWineStyle } from '../knowledge/resolveStyle';
import { requireStyle, type WineStyle } from '../knowledge/styles';
import { PALATE_STYLES } from '../quiz/palateStyles';
import { createStyleWine } from './adviceWine';
import { ALCOHOL_FREE_STYLE_IDS, matchesAlcoholPreference } from './alcoholPreference';
import { getPriceLimitUsd, getStylePriceLimitUsd } from './budget';
import { isRecommendable } from './candidates';
import { gradeStars } from './evidence';
import { listSeparateLoves } from './loves';
import type { MemberModel } from './memberModel';
import { interleaveLists } from './wineLists';

export interface TriedStyle {
  style: WineStyle;
  isLiked: boolean;
}

export interface StyleSuggestion {
  style: WineStyle;
  /** The liked style that leads to it, if one does. */
  fromStyle: WineStyle | null;
}

/** One object for each style, so that its traits stay cached. */
export const getTypicalWine = memoize((style: WineStyle) => createStyleWine(style));

/** The styles of the wines that the member rated, best liked first. */
export function listTriedStyles(model: MemberModel): TriedStyle[] {
  const ratedOpinions = model.allOpinions.filter(opinion => opinion.hasStars);
  const opinionsByStyleId = groupBy(ratedOpinions, ({ wine }) => getWineStyle(wine).id);
  const triedStyles = Object.entries(opinionsByStyleId).map(([styleId, opinions]) => {
    const averageRating = meanBy(opinions, 'rating');
    const isLiked = gradeStars(averageRating) === 'high';
    return { style: requireStyle(styleId), wineCount: opinions.length, averageRating, isLiked };
  });
  return orderBy(triedStyles, ['averageRating', 'wineCount'], ['desc', 'desc']);
}

/** Includes the parent styles: whoever has tried a Mendoza Malbec has tried Malbec. */
export function collectTriedStyleIds(model: MemberModel): Set<string> {
  return new Set(model.allOpinions.flatMap(({ wine }) => getWineStyle(wine).path));
}

/** In order of preference, and with repeats. */
function listStyleCandidates(model: MemberModel): StyleSuggestion[] {
  const loveSuggestions = listSeparateLoves(model).map(({ wine }) => {
    const fromStyle = getWineStyle(wine);
    return fromStyle.nextStyleIds.map(styleId => ({ style: requireStyle(styleId), fromStyle }));
  });
  const palateStyles = model.palate
    ? [PALATE_STYLES[model.palate.wineType]]
    : Object.values(PALATE_STYLES);
  const toSuggestion = (styleId: string) => ({ style: requireStyle(styleId), fromStyle: null });
  const nearest = [
    ...interleaveLists(loveSuggestions),
    ...interleaveLists(palateStyles.map(({ styleIds }) => styleIds)).map(toSuggestion),
  ];
  const furtherStyleIds = nearest.flatMap(({ style }) => style.nextStyleIds);
  return [...nearest, ...[...furtherStyleIds, ...ALCOHOL_FREE_STYLE_IDS].map(toSuggestion)];
}

/** Untried, affordable styles: first those that follow from each love, then those that suit the quiz. */
export function suggestNextStyles(model: MemberModel, count: number): StyleSuggestion[] {
  const priceLimit = getStylePriceLimitUsd(model);
  const triedStyleIds = collectTriedStyleIds(model);
  const isSuitable = (style: WineStyle) =>
    style.typicalPriceUsd <= priceLimit &&
    !triedStyleIds.has(style.id) &&
    matchesAlcoholPreference(model.alcoholPreference, getTypicalWine(style)) &&
    isRecommendable(model, getTypicalWine(style));
  const suggestions = uniqBy(listStyleCandidates(model), 'style').filter(({ style }) =>
    isSuitable(style),
  );
  const bottlePriceLimit = getPriceLimitUsd(model);
  return orderBy(suggestions, ({ style }) => style.typicalPriceUsd > bottlePriceLimit).slice(
    0,
    count,
  );
}
