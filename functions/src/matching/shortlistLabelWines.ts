import { clamp, sortedLastIndexBy } from 'lodash';
import { isGenericWord } from '@corklight/core/names/genericWords';
import type { TextEvidence } from './compareWine';
import type { WineIndex } from './wineIndex';

/** The more wines share words with the label, the more of them come close to the best. */
const SHORTLISTED_SHARE = 0.03;
const MIN_SHORTLIST_SIZE = 30;
const MAX_SHORTLIST_SIZE = 100;

/** Returns the indexes of the wines that share the rarest and largest words with the label, best first. */
export function shortlistLabelWines(
  evidence: TextEvidence,
  { postings, getRarity, wineCount }: WineIndex,
): number[] {
  const scores = new Float32Array(wineCount);
  const scoredIndexes: number[] = [];
  for (const [token, { certainty, emphasis }] of evidence.tokens) {
    const tokenScore = (getRarity(token) * certainty * emphasis) ** 2;
    for (const wineIndex of isGenericWord(token) ? [] : (postings.get(token) ?? [])) {
      if (scores[wineIndex] === 0) {
        scoredIndexes.push(wineIndex);
      }
      scores[wineIndex] += tokenScore;
    }
  }

  const size = clamp(
    Math.round(SHORTLISTED_SHARE * scoredIndexes.length),
    MIN_SHORTLIST_SIZE,
    MAX_SHORTLIST_SIZE,
  );
  const shortlist: number[] = [];
  for (const wineIndex of scoredIndexes) {
    if (shortlist.length < size || scores[wineIndex] > scores[shortlist[size - 1]]) {
      shortlist.splice(
        sortedLastIndexBy(shortlist, wineIndex, index => -scores[index]),
        0,
        wineIndex,
      );
      shortlist.splice(size);
    }
  }
  return shortlist;
}
