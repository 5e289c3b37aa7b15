import { times } from 'lodash';
import { ALPHABET, type CharacterLattice, type Slot } from './characterLattice';
import { MAX_SPELLING_LENGTH, type Lexicon, type LexiconEntry } from './lexicon';

/** An alignment of a lexicon entry with a run of a lattice's slots. */
export interface WordAlignment {
  entry: LexiconEntry;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** How much better, in nats, the entry explains the slots than an unknown word does. */
  gain: number;
}

/** For each slot index, the best alignment of a spelling's prefix that ends there. */
interface AlignmentRow {
  gains: number[];
  startIndexes: number[];
  /** The beam: outside these slot indexes every gain is below MIN_PREFIX_GAIN, and is not stored. */
  firstIndex: number;
  lastIndex: number;
}

/** The cost of one letter of a word that the lexicon lacks. */
const UNKNOWN_LETTER_COST = 2.4;
const WORD_BOUNDARY_GAIN = 1.2;
/** The recognizer drops some spaces, so a word may start or end without one. */
const MISSING_BOUNDARY_GAIN = -1.8;
/** Widely spaced letters are sometimes read with a space between them. */
const SPLIT_WORD_COST = 2.5;
/** An alignment of a prefix that falls below this gain is not extended. */
const MIN_PREFIX_GAIN = -5;
const MIN_WORD_GAIN = 2;

/** Fills `row` with one step of a weighted edit distance, and returns its best gain. */
function extendAlignments(
  { slots, insertionCosts }: CharacterLattice,
  previousRow: AlignmentRow,
  row: AlignmentRow,
  symbolIndex: number,
): number {
  const { firstIndex, lastIndex } = previousRow;
  let bestGain = -Infinity;
  for (let index = firstIndex; index <= slots.length; index++) {
    let gain =
      index <= lastIndex
        ? previousRow.gains[index] - insertionCosts[index][symbolIndex]
        : -Infinity;
    let startIndex = previousRow.startIndexes[index];
    if (index > firstIndex) {
      const { substitutionCosts, deletionCost } = slots[index - 1];
      const substitutionGain =
        previousRow.gains[index - 1] + UNKNOWN_LETTER_COST - substitutionCosts[symbolIndex];
      if (index - 1 <= lastIndex && substitutionGain > gain) {
        gain = substitutionGain;
        startIndex = previousRow.startIndexes[index - 1];
      }
      const deletionGain = row.gains[index - 1] - deletionCost;
      if (deletionGain > gain) {
        gain = deletionGain;
        startIndex = row.startIndexes[index - 1];
      }
    }
    if (gain >= MIN_PREFIX_GAIN) {
      row.firstIndex = bestGain < MIN_PREFIX_GAIN ? index : row.firstIndex;
      row.lastIndex = index;
    } else if (index > lastIndex) {
      break;
    }
    row.gains[index] = gain;
    row.startIndexes[index] = startIndex;
    bestGain = Math.max(bestGain, gain);
  }
  return bestGain;
}

function getSplitCost(innerSlots: Slot[], { tokens }: LexiconEntry): number {
  const separatorCount = innerSlots.filter(slot => slot.separator !== '').length;
  return separatorCount >= tokens.length ? SPLIT_WORD_COST : 0;
}

/** Finds every plausible occurrence of a lexicon entry in `lattice`. Occurrences may overlap. */
export function spotWords(lattice: CharacterLattice, lexicon: Lexicon): WordAlignment[] {
  const boundaryCount = lattice.slots.length + 1;
  const boundaryGains = times(boundaryCount, index =>
    index > 0 && lattice.slots[index]?.separator === ''
      ? MISSING_BOUNDARY_GAIN
      : WORD_BOUNDARY_GAIN,
  );
  // Row n belongs to the current spelling's prefix of length n; the next spelling reuses shared rows.
  const boundaryIndexes = times(boundaryCount);
  const rows = times(MAX_SPELLING_LENGTH + 1, () => ({
    gains: [...boundaryGains],
    startIndexes: [...boundaryIndexes],
    firstIndex: 0,
    lastIndex: boundaryCount - 1,
  }));

  const alignments: WordAlignment[] = [];
  let prunedLength = Infinity;
  for (let entryIndex = 0; entryIndex < lexicon.entries.length; entryIndex++) {
    let length = lexicon.sharedPrefixLengths[entryIndex];
    if (length >= prunedLength) {
      continue;
    }
    const entry = lexicon.entries[entryIndex];
    // An entry that is spelled like the previous one extends no row, and must still be aligned.
    let bestGain = Infinity;
    for (; length < entry.spelling.length && bestGain >= MIN_PREFIX_GAIN; length++) {
      const symbolIndex = ALPHABET.indexOf(entry.spelling[length]);
      bestGain = extendAlignments(lattice, rows[length], rows[length + 1], symbolIndex);
    }
    prunedLength = bestGain < MIN_PREFIX_GAIN ? length : Infinity;

    const { gains, startIndexes, firstIndex, lastIndex } = rows[length];
    for (let endIndex = firstIndex; bestGain > 0 && endIndex <= lastIndex; endIndex++) {
      const startIndex = startIndexes[endIndex];
      const gain = gains[endIndex] + boundaryGains[endIndex];
      if (gain >= MIN_WORD_GAIN && startIndex < endIndex) {
        const splitCost = getSplitCost(lattice.slots.slice(startIndex + 1, endIndex), entry);
        alignments.push({ entry, startIndex, endIndex, gain: gain - splitCost });
      }
    }
  }
  return alignments;
}
