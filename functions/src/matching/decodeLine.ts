import { groupBy, maxBy } from 'lodash';
import type { Frame } from '../ocr/recognition';
import { createLattice, type Slot } from './characterLattice';
import { listWords, type DecodedWord } from './decodedWords';
import type { Lexicon } from './lexicon';
import { spotWords, type WordAlignment } from './spotWords';

export interface DecodedLine {
  /** The most probable division of the line into words. */
  words: DecodedWord[];
  /** From 0 to 1 for each token that the line may contain. */
  tokenCertainties: Map<string, number>;
}

const MIN_PLAUSIBLE_CERTAINTY = 0.4;

function getNetGain({ gain, entry }: WordAlignment): number {
  return gain - entry.cost;
}

/**
 * Divides a recognized line into lexicon words and unknown ones. A token is the less certain, the
 * worse the best division that contains it is than the best overall: a clear "BORDEAUX" is little
 * evidence of a winery called Bordeau.
 */
export function decodeLine(
  frames: Frame[],
  selectLexicons: (slots: Slot[]) => Lexicon[],
): DecodedLine {
  const lattice = createLattice(frames);
  const slotCount = lattice.slots.length;
  const alignments = selectLexicons(lattice.slots).flatMap(lexicon => spotWords(lattice, lexicon));
  const alignmentsByStart = groupBy(alignments, alignment => alignment.startIndex);
  const alignmentsByEnd = groupBy(alignments, alignment => alignment.endIndex);

  const prefixGains = new Float64Array(slotCount + 1);
  for (let index = 1; index <= slotCount; index++) {
    prefixGains[index] = (alignmentsByEnd[index] ?? []).reduce(
      (bestGain, alignment) =>
        Math.max(bestGain, prefixGains[alignment.startIndex] + getNetGain(alignment)),
      prefixGains[index - 1],
    );
  }

  const suffixGains = new Float64Array(slotCount + 1);
  const getSuffixGain = (alignment: WordAlignment) =>
    getNetGain(alignment) + suffixGains[alignment.endIndex];
  const bestAlignments: (WordAlignment | undefined)[] = [];
  for (let index = slotCount - 1; index >= 0; index--) {
    const alignment = maxBy(alignmentsByStart[index], getSuffixGain);
    suffixGains[index] = suffixGains[index + 1];
    if (alignment && getSuffixGain(alignment) > suffixGains[index]) {
      suffixGains[index] = getSuffixGain(alignment);
      bestAlignments[index] = alignment;
    }
  }

  const getCertainty = (alignment: WordAlignment) => {
    const loss = suffixGains[0] - prefixGains[alignment.startIndex] - getSuffixGain(alignment);
    return 1 - loss / alignment.entry.cost;
  };
  const tokenCertainties = new Map<string, number>();
  for (const alignment of alignments) {
    const certainty = getCertainty(alignment);
    for (const token of alignment.entry.tokens) {
      if (certainty > (tokenCertainties.get(token) ?? 0)) {
        tokenCertainties.set(token, certainty);
      }
    }
  }
  const plausibleAlignments = alignments.filter(
    alignment => getCertainty(alignment) >= MIN_PLAUSIBLE_CERTAINTY,
  );
  return { words: listWords(lattice.slots, bestAlignments, plausibleAlignments), tokenCertainties };
}
