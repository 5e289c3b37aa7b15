import memoize from 'lodash/memoize';
import { createStyleWine, type AdviceWine } from '../advice/adviceWine';
import { getWineStyle } from '../knowledge/resolveStyle';
import type { PrivateWineFields } from '../privateWine';
import { pickTaste } from '../taste';
import type { ListEntry } from './listScan';

/** The entry's catalog wine, or else a wine of its estimated style. Cached for each entry object. */
export const getEntryWine = memoize(
  ({ name, wine, estimatedStyle }: ListEntry): AdviceWine | null => {
    if (wine || !estimatedStyle) {
      return wine;
    }
    const styleWine = createStyleWine(getWineStyle({ name, ...estimatedStyle }), estimatedStyle);
    const { grapes } = estimatedStyle;
    return grapes.length > 0 ? { ...styleWine, grapes } : styleWine;
  },
);
getEntryWine.cache = new WeakMap();

/** Describes an unmatched `entry` as a private wine with the style and taste of `wine`. */
export function toPrivateWineFields(entry: ListEntry, wine: AdviceWine): PrivateWineFields {
  const { name, vintage, isNonVintage } = entry;
  const { type, country = '', region = '', grapes = [] } = wine;
  return {
    name,
    wineryName: '',
    type,
    country,
    region,
    grapes,
    abv: null,
    vintage,
    isNonVintage,
    ...pickTaste(wine),
    isTasteEstimated: true,
  };
}

/** Omits a broad style's typical grapes, which would turn an "Italian red" into a Sangiovese. */
export function toSavedWineFields(entry: ListEntry, wine: AdviceWine): PrivateWineFields {
  const fields = toPrivateWineFields(entry, wine);
  const keepsStyle = getWineStyle(wine).path.includes(getWineStyle(fields).id);
  return keepsStyle ? fields : { ...fields, grapes: [] };
}
