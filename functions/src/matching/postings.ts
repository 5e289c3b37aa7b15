import sortedIndex from 'lodash/sortedIndex';
import sortedIndexOf from 'lodash/sortedIndexOf';
import { packIntegers, unpackIntegers, type PackedIntegers } from './packedIntegers';
import { packStrings, unpackStrings, type PackedStrings } from './packedStrings';

/** The stored form of `Postings`. */
export interface StoredPostings {
  /** Ascending. */
  tokens: PackedStrings;
  /** For each token, the number of items that have it. */
  counts: PackedIntegers;
  /** Each token's item indexes in turn, as differences from the previous one, which compress well. */
  gaps: PackedIntegers;
}

export function buildPostings<Item>(
  items: readonly Item[],
  listTokens: (item: Item) => string[],
): StoredPostings {
  const indexesByToken = new Map<string, number[]>();
  items.forEach((item, itemIndex) => {
    for (const token of listTokens(item)) {
      const indexes = indexesByToken.get(token);
      if (!indexes) {
        indexesByToken.set(token, [itemIndex]);
      } else if (indexes.at(-1) !== itemIndex) {
        indexes.push(itemIndex);
      }
    }
  });
  const tokens = [...indexesByToken.keys()].sort();
  const counts: number[] = [];
  const gaps: number[] = [];
  for (const token of tokens) {
    const indexes = indexesByToken.get(token) ?? [];
    counts.push(indexes.length);
    indexes.forEach((index, position) =>
      gaps.push(position === 0 ? index : index - indexes[position - 1]),
    );
  }
  return { tokens: packStrings(tokens), counts: packIntegers(counts), gaps: packIntegers(gaps) };
}

/** An inverted index: for each token, the ascending indexes of the items that have it. */
export class Postings {
  private readonly tokens: string[];
  private readonly offsets: Uint32Array;
  private readonly itemIndexes: Uint32Array;

  constructor({ tokens, counts, gaps }: StoredPostings) {
    this.tokens = unpackStrings(tokens);
    this.offsets = new Uint32Array(this.tokens.length + 1);
    this.itemIndexes = unpackIntegers(gaps);
    unpackIntegers(counts).forEach((count, position) => {
      const start = this.offsets[position];
      this.offsets[position + 1] = start + count;
      for (let index = start + 1; index < start + count; index++) {
        this.itemIndexes[index] += this.itemIndexes[index - 1];
      }
    });
  }

  /** In ascending order. */
  keys(): readonly string[] {
    return this.tokens;
  }

  /** The tokens of the items with the ascending `itemIndexes`, in ascending order. */
  listTokens(itemIndexes: number[]): string[] {
    const mask = new Uint8Array((itemIndexes.at(-1) ?? 0) + 1);
    itemIndexes.forEach(itemIndex => (mask[itemIndex] = 1));
    return this.tokens.filter((_token, position) =>
      this.getRange(position, position + 1).some(itemIndex => mask[itemIndex]),
    );
  }

  has(token: string): boolean {
    return sortedIndexOf(this.tokens, token) >= 0;
  }

  get(token: string): Uint32Array | undefined {
    const position = sortedIndexOf(this.tokens, token);
    return position < 0 ? undefined : this.getRange(position, position + 1);
  }

  /** Concatenates the lists of all tokens that start with `prefix`. */
  getByPrefix(prefix: string): Uint32Array {
    return this.getRange(
      sortedIndex(this.tokens, prefix),
      sortedIndex(this.tokens, `${prefix}\uffff`),
    );
  }

  private getRange(startPosition: number, endPosition: number): Uint32Array {
    return this.itemIndexes.subarray(this.offsets[startPosition], this.offsets[endPosition]);
  }
}

/** True if the ascending `itemIndexes` include `itemIndex`. */
export function includesIndex(itemIndexes: Uint32Array | undefined, itemIndex: number): boolean {
  return sortedIndexOf(itemIndexes, itemIndex) >= 0;
}

export function intersectIndexes(first: Uint32Array, second: Uint32Array): Uint32Array {
  return first.length <= second.length
    ? first.filter(index => includesIndex(second, index))
    : intersectIndexes(second, first);
}
