import { times } from 'lodash';
import type { CharacterLattice, Slot } from './characterLattice';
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
  /** -Infinity where no alignment reaches MIN_PREFIX_GAIN. */
  gains: Float64Array;
  startIndexes: Uint16Array;
  /** The first `beamSize` elements are the slot indexes that have an alignment. */
  beam: Uint16Array;
  beamSize: number;
}

/** The cost of one letter of a word that the lexicon lacks. */
const UNKNOWN_LETTER_COST = 2.4;
const WORD_BOUNDARY_GAIN = 1.2;
/** The recognizer drops some spaces, so a word may start or end without one. */
const MISSING_BOUNDARY_GAIN = -1.8;
/** Widely spaced letters are sometimes read with a space between them. */
const SPLIT_WORD_COST = 2.5;
/** An alignment of a prefix that falls below this gain is not extended. */
const MIN_PREFIX_GAIN = -4.9;
const MIN_WORD_GAIN = 2;

function createRow(boundaryCount: number): AlignmentRow {
  return {
    gains: new Float64Array(boundaryCount).fill(-Infinity),
    startIndexes: new Uint16Array(boundaryCount),
    beam: new Uint16Array(boundaryCount),
    beamSize: 0,
  };
}

/** Records an alignment, and those that also skip the next slots, wherever it is the best so far. */
function addAlignment(
  row: AlignmentRow,
  slots: Slot[],
  startIndex: number,
  endIndex: number,
  gain: number,
): void {
  for (let index = endIndex; gain >= MIN_PREFIX_GAIN && gain > row.gains[index]; index++) {
    if (row.gains[index] === -Infinity) {
      row.beam[row.beamSize++] = index;
    }
    row.gains[index] = gain;
    row.startIndexes[index] = startIndex;
    gain -= index < slots.length ? slots[index].deletionCost : Infinity;
  }
}

/** Replaces `row` with one step of a weighted edit distance from `previousRow`. */
function extendAlignments(
  { slots, insertionCosts }: CharacterLattice,
  previousRow: AlignmentRow,
  row: AlignmentRow,
  symbolIndex: number,
): void {
  while (row.beamSize > 0) {
    row.gains[row.beam[--row.beamSize]] = -Infinity;
  }
  for (let position = 0; position < previousRow.beamSize; position++) {
    const index = previousRow.beam[position];
    const gain = previousRow.gains[index];
    const startIndex = previousRow.startIndexes[index];
    addAlignment(row, slots, startIndex, index, gain - insertionCosts[index][symbolIndex]);
    if (index < slots.length) {
      const letterGain = UNKNOWN_LETTER_COST - slots[index].substitutionCosts[symbolIndex];
      addAlignment(row, slots, startIndex, index + 1, gain + letterGain);
    }
  }
}

function getSplitCost(innerSlots: Slot[], { tokens }: LexiconEntry): number {
  const separatorCount = innerSlots.filter(slot => slot.separator !== '').length;
  return separatorCount >= tokens.length ? SPLIT_WORD_COST : 0;
}

/** How much lower the gain is, in nats, than if the entry were printed clearly between spaces. */
export function measureAlignmentLoss({ entry, gain }: WordAlignment): number {
  return UNKNOWN_LETTER_COST * entry.spelling.length + 2 * WORD_BOUNDARY_GAIN - gain;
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
  const rows = times(MAX_SPELLING_LENGTH + 1, () => createRow(boundaryCount));
  rows[0] = {
    gains: new Float64Array(boundaryGains),
    startIndexes: new Uint16Array(times(boundaryCount)),
    beam: new Uint16Array(times(boundaryCount)),
    beamSize: boundaryCount,
  };

  const alignments: WordAlignment[] = [];
  let prunedLength = Infinity;
  for (let entryIndex = 0; entryIndex < lexicon.entries.length; entryIndex++) {
    let length = lexicon.sharedPrefixLengths[entryIndex];
    if (length >= prunedLength) {
      continue;
    }
    const symbolOffset = lexicon.symbolOffsets[entryIndex];
    const spellingLength = lexicon.symbolOffsets[entryIndex + 1] - symbolOffset;
    for (; length < spellingLength && rows[length].beamSize > 0; length++) {
      const symbolIndex = lexicon.symbols[symbolOffset + length];
      extendAlignments(lattice, rows[length], rows[length + 1], symbolIndex);
    }
    const { gains, startIndexes, beam, beamSize } = rows[length];
    prunedLength = beamSize === 0 ? length : Infinity;

    for (let position = 0; position < beamSize; position++) {
      const endIndex = beam[position];
      const startIndex = startIndexes[endIndex];
      const gain = gains[endIndex] + boundaryGains[endIndex];
      if (gain >= MIN_WORD_GAIN && startIndex < endIndex) {
        const entry = lexicon.entries[entryIndex];
        const splitCost = getSplitCost(lattice.slots.slice(startIndex + 1, endIndex), entry);
        alignments.push({ entry, startIndex, endIndex, gain: gain - splitCost });
      }
    }
  }
  return alignments;
}
