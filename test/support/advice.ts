import { createStyleWine } from '@corklight/core/advice/adviceWine';
import { createMemberModel } from '@corklight/core/advice/memberModel';
import { listOpinions } from '@corklight/core/advice/opinions';
import { requireStyle } from '@corklight/core/knowledge/styles';
import type { PalateType } from '@corklight/core/palate';
import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import type { Wine } from '@corklight/core/wine';
import uniqueId from 'lodash/uniqueId';
import { buildWine } from './catalog';

/** A typical wine of a style, from a winery of its own. */
export function buildStyleWine(styleId: string, overrides: Partial<Wine> = {}): Wine {
  return buildWine({
    ...createStyleWine(requireStyle(styleId)),
    wineryName: uniqueId('Winery '),
    ...overrides,
  });
}

export function buildPalate(wineType: PalateType) {
  return { wineType, ...PALATE_STYLES[wineType].typicalTaste };
}

/** `ratings` are ordered newest first. */
export function buildModel({ palate = null, budgetUsd = null, ratings = [], favorites = [] } = {}) {
  return createMemberModel({ palate, budgetUsd, opinions: listOpinions(ratings, favorites) });
}

/** One rating for a new wine of each style. */
export function rateStyles(rating: number, ...styleIds: string[]) {
  return styleIds.map(styleId => ({ wine: buildStyleWine(styleId), rating }));
}
