import { ALPHABET, type Slot } from './characterLattice';

const TRIGRAM_COUNT = ALPHABET.length ** 3;
/** A slot may be any symbol that costs at most this much more than its best one. */
const MAX_EXTRA_COST = 3;
const MAX_SYMBOLS_PER_SLOT = 3;
const MIN_SHARED_TRIGRAM_SHARE = 0.4;

/** -1 for a UTF-16 code unit outside the alphabet. */
const SYMBOLS_BY_CHARACTER_CODE = new Int8Array(2 ** 16).fill(-1);
[...ALPHABET].forEach((character, symbol) => {
  SYMBOLS_BY_CHARACTER_CODE[character.charCodeAt(0)] = symbol;
});

/** Skips spaces and other characters outside the alphabet. */
function visitTrigrams(
  spellings: string[],
  visitTrigram: (trigram: number, spellingIndex: number) => void,
): void {
  spellings.forEach((spelling, spellingIndex) => {
    let firstSymbol = -1;
    let secondSymbol = -1;
    for (let index = 0; index < spelling.length; index++) {
      const symbol = SYMBOLS_BY_CHARACTER_CODE[spelling.charCodeAt(index)];
      if (symbol >= 0) {
        if (firstSymbol >= 0) {
          const bigram = firstSymbol * ALPHABET.length + secondSymbol;
          visitTrigram(bigram * ALPHABET.length + symbol, spellingIndex);
        }
        firstSymbol = secondSymbol;
        secondSymbol = symbol;
      }
    }
  });
}

/** A counting sort. The spellings of trigram t are `spellingIndexes` from `offsets[t]` to `offsets[t + 1]`. */
function groupByTrigram(spellings: string[]) {
  const trigramCounts = new Uint8Array(spellings.length);
  const offsets = new Uint32Array(TRIGRAM_COUNT + 1);
  visitTrigrams(spellings, (trigram, spellingIndex) => {
    offsets[trigram + 1]++;
    trigramCounts[spellingIndex]++;
  });
  for (let trigram = 0; trigram < TRIGRAM_COUNT; trigram++) {
    offsets[trigram + 1] += offsets[trigram];
  }
  const spellingIndexes = new Uint32Array(offsets[TRIGRAM_COUNT]);
  const nextOffsets = offsets.slice();
  visitTrigrams(spellings, (trigram, spellingIndex) => {
    spellingIndexes[nextOffsets[trigram]++] = spellingIndex;
  });
  return { spellingIndexes, offsets, trigramCounts };
}

function listPlausibleSymbols({ substitutionCosts }: Slot): number[] {
  const maxCost = Math.min(...substitutionCosts) + MAX_EXTRA_COST;
  return [...substitutionCosts.keys()]
    .filter(symbol => substitutionCosts[symbol] <= maxCost)
    .sort((first, second) => substitutionCosts[first] - substitutionCosts[second])
    .slice(0, MAX_SYMBOLS_PER_SLOT);
}

function listPlausibleTrigrams(slots: Slot[]): Set<number> {
  const symbolLists = slots.map(listPlausibleSymbols);
  const appendSymbols = (codes: number[], symbols: number[]) =>
    codes.flatMap(code => symbols.map(symbol => code * ALPHABET.length + symbol));
  return new Set(
    symbolLists
      .slice(2)
      .flatMap((_symbols, index) => symbolLists.slice(index, index + 3).reduce(appendSymbols)),
  );
}

/** Returns a function that lists the indexes of those `spellings` that a recognized line may contain. */
export function createTrigramIndex(spellings: string[]): (slots: Slot[]) => number[] {
  const { spellingIndexes, offsets, trigramCounts } = groupByTrigram(spellings);
  const requiredCounts = trigramCounts.map(count =>
    Math.max(Math.min(2, count), Math.round(count * MIN_SHARED_TRIGRAM_SHARE)),
  );

  return slots => {
    const sharedCounts = new Uint8Array(spellings.length);
    const indexes: number[] = [];
    for (const trigram of listPlausibleTrigrams(slots)) {
      for (const index of spellingIndexes.subarray(offsets[trigram], offsets[trigram + 1])) {
        if (++sharedCounts[index] === requiredCounts[index]) {
          indexes.push(index);
        }
      }
    }
    return indexes;
  };
}
