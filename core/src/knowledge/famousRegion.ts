import once from 'lodash/once';
import { tokenizeText } from '../text';
import { createPhraseIndex, findPhrases } from './phraseIndex';
import { getRegionsByName, type Region } from './regions';
import { FAMOUS_NAME_ROWS } from './tables/famousNames';
import { parseListCell } from './tables/rows';

const getFamousNameIndex = once(() =>
  createPhraseIndex(
    FAMOUS_NAME_ROWS.flatMap(([regionName, names]) =>
      parseListCell(names).map(name => ({ regionName, tokens: tokenizeText(name) })),
    ),
  ),
);

/** Returns the region that a producer or cuvée in `text` implies: Champagne for "Veuve Clicquot". */
export function findFamousRegion(text: string): Region | undefined {
  const entry = findPhrases(getFamousNameIndex(), tokenizeText(text))[0]?.entries[0];
  return entry && getRegionsByName().get(entry.regionName);
}
