import memoize from 'lodash/memoize';
import { createStyleWine, type AdviceWine } from '../advice/adviceWine';
import { getWineStyle } from '../knowledge/resolveStyle';
import { MAX_WINE_NAME_LENGTH, type PrivateWineFields } from '../privateWine';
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

function copyWineFields(entry: ListEntry, wine: AdviceWine): PrivateWineFields {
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

/** Describes an unmatched `entry` as a private wine that resolves to the style of `wine`. */
export function toPrivateWineFields(entry: ListEntry, wine: AdviceWine): PrivateWineFields {
  const style = getWineStyle(wine);
  const fields = copyWineFields(entry, wine);
  // A broad style's typical grapes would turn an "Italian red" into a Sangiovese.
  const fieldsWithoutGrapes = { ...fields, grapes: [] };
  // Only the list's heading may say "Tawny port".
  const fieldsWithStyleName = { ...fieldsWithoutGrapes, name: `${entry.name} (${style.name})` };
  return (
    [fields, fieldsWithoutGrapes, fieldsWithStyleName]
      .filter(({ name }) => name.length <= MAX_WINE_NAME_LENGTH)
      .find(candidate => getWineStyle(candidate).id === style.id) ?? fieldsWithoutGrapes
  );
}
