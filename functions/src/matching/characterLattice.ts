import { memoize } from 'lodash';
import { normalizeText } from '@corklight/core/text';
import type { Frame } from '../ocr/recognition';

export const ALPHABET = 'abcdefghijklmnopqrstuvwxyz0123456789';

/** One letter or digit that the recognizer emitted. Costs are negative log-probabilities. */
export interface Slot {
  /** As recognized, with its case and accent. */
  character: string;
  /** The spaces and punctuation between the previous slot and this one. */
  separator: string;
  /** The cost of the slot being each symbol of `ALPHABET`. */
  substitutionCosts: Float32Array;
  /** The cost of the slot being no letter at all. */
  deletionCost: number;
}

/** A line's best reading with the alternatives that the recognizer considered. */
export interface CharacterLattice {
  slots: Slot[];
  /** Element i has the cost of each symbol having been missed before slot i, or after the last. */
  insertionCosts: Float32Array[];
}

/** The recognizer is overconfident on unusual typefaces, so its probabilities are flattened. */
const PROBABILITY_EXPONENT = 0.7;
const MAX_EDIT_COST = 8;
/** Letters go missing at the ends of a line: drop capitals, and text around the bottle's edge. */
const MAX_EDGE_INSERTION_COST = 2.4;
const MAX_LOOKALIKE_COST = 3;
const LOOKALIKE_GROUPS = ['o0', 'il1', 's5', 'b8', 'uv'];
/** German labels write "2019er", and the bottle's edge can leave only the start of a year. */
const YEAR_PATTERN = /(?<!\d)((1\d|20)\d\d(?!\d)(er)?|2(0\d?)?$)/gi;

const getSymbolIndex = memoize((character: string) => {
  const symbol = normalizeText(character);
  return symbol.length === 1 ? ALPHABET.indexOf(symbol) : -1;
});

function getCost(probability: number): number {
  return probability === 0
    ? MAX_EDIT_COST
    : Math.min(MAX_EDIT_COST, -PROBABILITY_EXPONENT * Math.log(probability));
}

/** Returns the cost of each symbol, whatever its case or accent, and that of no symbol. */
function getFrameCosts(frame: Frame) {
  const probabilities = new Float32Array(ALPHABET.length);
  let blankProbability = 0;
  for (const { character, probability } of frame) {
    const symbolIndex = getSymbolIndex(character);
    if (symbolIndex < 0) {
      blankProbability += probability;
    } else {
      probabilities[symbolIndex] += probability;
    }
  }
  return { symbolCosts: probabilities.map(getCost), blankCost: getCost(blankProbability) };
}

function allowLookalikes(costs: Float32Array, symbol: string): Float32Array {
  const lookalikes = LOOKALIKE_GROUPS.find(group => group.includes(symbol)) ?? '';
  return costs.map((cost, index) =>
    lookalikes.includes(ALPHABET[index]) ? Math.min(cost, MAX_LOOKALIKE_COST) : cost,
  );
}

/** Restores the spaces around a year, so that "SYRAH2019" is two words. */
function separateYears(slots: Slot[]): Slot[] {
  const text = slots.map(slot => slot.character).join('');
  const boundaries = [...text.matchAll(YEAR_PATTERN)].flatMap(({ 0: year, index }) => [
    index,
    index + year.length,
  ]);
  return slots.map((slot, index) =>
    index > 0 && boundaries.includes(index) ? { ...slot, separator: slot.separator || ' ' } : slot,
  );
}

export function createLattice(frames: Frame[]): CharacterLattice {
  const slots: Slot[] = [];
  const insertionCosts: Float32Array[] = [];
  let gapCosts = new Float32Array(ALPHABET.length).fill(MAX_EDGE_INSERTION_COST);
  let separator = '';

  frames.forEach((frame, frameIndex) => {
    const { character } = frame[0];
    const symbolIndex = getSymbolIndex(character);
    const { symbolCosts, blankCost } = getFrameCosts(frame);
    const isRepeat = character === frames[frameIndex - 1]?.[0].character;
    if (symbolIndex < 0) {
      separator += isRepeat ? '' : character;
      gapCosts = gapCosts.map((cost, index) => Math.min(cost, symbolCosts[index]));
    } else if (!isRepeat) {
      const substitutionCosts = allowLookalikes(symbolCosts, ALPHABET[symbolIndex]);
      slots.push({ character, separator, substitutionCosts, deletionCost: blankCost });
      insertionCosts.push(gapCosts);
      gapCosts = new Float32Array(ALPHABET.length).fill(MAX_EDIT_COST);
      // CTC decoding merges a double letter unless it sees a blank between the two.
      gapCosts[symbolIndex] = MAX_LOOKALIKE_COST;
      separator = '';
    }
  });
  insertionCosts.push(gapCosts.map(cost => Math.min(cost, MAX_EDGE_INSERTION_COST)));
  return { slots: separateYears(slots), insertionCosts };
}
