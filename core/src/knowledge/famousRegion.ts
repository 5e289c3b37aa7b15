import once from 'lodash/once';
import { tokenizeText } from '../text';
import { createPhraseIndex, findPhrases } from './phraseIndex';
import { getRegionsByName, type Region } from './regions';
import { FAMOUS_NAME_ROWS } from './tables/famousNames';
import { parseListCell } from './tables/rows';
import { VILLAGE_ROWS } from './tables/villages';

const getFamousNameIndex = once(() =>
  createPhraseIndex(
    [...FAMOUS_NAME_ROWS, ...VILLAGE_ROWS].flatMap(([regionName, names]) =>
      parseListCell(names).map(name => ({ regionName, tokens: tokenizeText(name) })),
    ),
  ),
);

/** Returns the region that a producer, cuvée or village in `text` implies: Champagne for "Krug". */
export function findFamousRegion(text: string): Region | undefined {
  const entry = findPhrases(getFamousNameIndex(), tokenizeText(text))[0]?.entries[0];
  return entry && getRegionsByName().get(entry.regionName);
}
