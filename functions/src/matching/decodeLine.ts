import { groupBy, maxBy } from 'lodash';
import type { Frame } from '../ocr/recognition';
import { createLattice, type Slot } from './characterLattice';
import type { Lexicon } from './lexicon';
import { spotWords, type WordAlignment } from './spotWords';
import { tokenizeWineText } from './wineTokens';

export interface DecodedWord {
  /** As recognized. */
  text: string;
  /** The spaces and punctuation before the word. */
  separator: string;
  /** The tokens of the lexicon entry that `text` was read as, or else its own. */
  tokens: string[];
  isInLexicon: boolean;
}

export interface DecodedLine {
  /** The most probable division of the line into words. */
  words: DecodedWord[];
  /** From 0 to 1 for each token that the line may contain; 1 for the tokens of known `words`. */
  tokenCertainties: Map<string, number>;
}

function getNetGain({ gain, entry }: WordAlignment): number {
  return gain - entry.cost;
}

function createWord(slots: Slot[], alignment?: WordAlignment): DecodedWord {
  const text = slots
    .map((slot, index) => (index > 0 ? slot.separator : '') + slot.character)
    .join('');
  return {
    text,
    separator: slots[0].separator,
    tokens: alignment?.entry.tokens ?? tokenizeWineText(text),
    isInLexicon: alignment !== undefined,
  };
}

/** `bestAlignments[i]` is the first word of the best division of the slots from i on, if it starts at i. */
function listWords(slots: Slot[], bestAlignments: (WordAlignment | undefined)[]): DecodedWord[] {
  const words: DecodedWord[] = [];
  for (let startIndex = 0; startIndex < slots.length;) {
    const alignment = bestAlignments[startIndex];
    let endIndex = alignment?.endIndex ?? startIndex + 1;
    while (!alignment && slots[endIndex]?.separator === '' && !bestAlignments[endIndex]) {
      endIndex++;
    }
    words.push(createWord(slots.slice(startIndex, endIndex), alignment));
    startIndex = endIndex;
  }
  return words;
}

/**
 * Divides a recognized line into lexicon words and unknown ones. A token is the less certain, the
 * worse the best division that contains it is than the best overall: a clear "BORDEAUX" is little
 * evidence of a winery called Bordeau.
 */
export function decodeLine(frames: Frame[], lexicon: Lexicon): DecodedLine {
  const lattice = createLattice(frames);
  const slotCount = lattice.slots.length;
  const alignments = spotWords(lattice, lexicon);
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

  const tokenCertainties = new Map<string, number>();
  for (const alignment of alignments) {
    const loss = suffixGains[0] - prefixGains[alignment.startIndex] - getSuffixGain(alignment);
    const certainty = 1 - loss / alignment.entry.cost;
    for (const token of alignment.entry.tokens) {
      if (certainty > (tokenCertainties.get(token) ?? 0)) {
        tokenCertainties.set(token, certainty);
      }
    }
  }
  return { words: listWords(lattice.slots, bestAlignments), tokenCertainties };
}
