import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import once from 'lodash/once';
import { tokenizeText } from '../text';
import type { WineSummary } from '../wine';
import { createPhraseIndex, findPhrases } from './phraseIndex';
import { getWineStyleId, type StyledWine } from './resolveStyle';
import { getStyleRow } from './styleRules';
import {
  LONG_LIVED_WINE_ROWS,
  VINTAGE_BOTTLING_ROWS,
  type KeepingYears,
} from './tables/keepingYears';
import { parseListCell } from './tables/rows';
import type { StyleRow } from './tables/styleRow';

const MAX_YEARS_ADDED_BY_PRICE = 15;

const VINTAGE_YEARS_BY_STYLE_ID = new Map(
  VINTAGE_BOTTLING_ROWS.flatMap(([years, styleIds]) =>
    parseListCell(styleIds).map(styleId => [styleId, years] as const),
  ),
);

const getLongLivedWineIndex = once(() =>
  createPhraseIndex(
    LONG_LIVED_WINE_ROWS.flatMap(([type, years, names]) =>
      parseListCell(names).map(name => ({ type, years, tokens: tokenizeText(name) })),
    ),
  ),
);

/** The cellar estimates every bottle again after each edit. */
const yearsByWine = new WeakMap<StyledWine, KeepingYears[]>();

export function listYearsByName(wine: StyledWine): KeepingYears[] {
  const cachedYears = yearsByWine.get(wine);
  if (cachedYears) {
    return cachedYears;
  }
  const tokens = tokenizeText(`${wine.wineryName ?? ''} ${wine.name}`);
  const years = findPhrases(getLongLivedWineIndex(), tokens)
    .flatMap(({ entries }) => entries)
    .filter(({ type }) => type === wine.type)
    .map(entry => entry.years);
  yearsByWine.set(wine, years);
  return years;
}

/** A wine at four times its style's price keeps twice as long. A cheaper one is also ready sooner. */
function scaleYearsByPrice(style: StyleRow, priceUsd: number): KeepingYears {
  const [readyFrom, bestBy] = style.years;
  const factor = Math.sqrt(priceUsd / style.priceUsd);
  const addedYears = Math.min(MAX_YEARS_ADDED_BY_PRICE, Math.trunc(bestBy * (factor - 1)));
  return [Math.round(readyFrom * Math.min(1, factor)), bestBy + addedYears];
}

export interface KeptWine extends StyledWine, Partial<Pick<WineSummary, 'typicalPriceUsd'>> {
  /** A stored result of listYearsByName. */
  yearsByName?: KeepingYears[];
}

/** The longest of the estimates from the wine's style and price, its name, and its having a vintage. */
export function estimateKeepingYears(wine: KeptWine, hasVintage: boolean): KeepingYears {
  const style = getStyleRow(getWineStyleId(wine));
  const styleYears = scaleYearsByPrice(style, wine.typicalPriceUsd || style.priceUsd);
  const vintageYears = hasVintage ? VINTAGE_YEARS_BY_STYLE_ID.get(style.id) : undefined;
  const yearsByName = wine.yearsByName ?? listYearsByName(wine);
  const estimates = compact([styleYears, vintageYears, ...yearsByName]);
  return maxBy(estimates, ([, bestBy]) => bestBy) ?? styleYears;
}
