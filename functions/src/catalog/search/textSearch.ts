import { listAliasReadings } from '@corklight/core/names/aliases';
import { ESTATE_PREFIXES, isGenericWord } from '@corklight/core/names/genericWords';
import { createSpeller } from '@corklight/core/names/speller';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { tokenizeText } from '@corklight/core/text';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import once from 'lodash/once';
import times from 'lodash/times';
import uniqBy from 'lodash/uniqBy';
import { includesIndex, type Postings } from '../../matching/postings';
import { listTerms } from '../../matching/wineTokens';

export interface Corpus {
  itemCount: number;
  /** The tokens that name each item. */
  titles: Postings;
  /** Other tokens that find it, at a lower quality. */
  contexts: Postings;
  /** For words that describe items, such as "dry", the ascending indexes of those items. */
  traits?: Map<string, () => Uint32Array>;
  /** Words that no item has, but that a query may misspell. */
  otherWords?: string[];
  /** Only a literal match with a preferred item rules out that the query is misspelled. */
  isPreferred?(itemIndex: number): boolean;
}

export interface TextMatch {
  itemIndex: number;
  /** The mean over the query's tokens: 1 for a word of the title, less for a looser match. */
  quality: number;
  /** The share of the title's tokens that the query has. */
  titleCoverage: number;
  /** False if another item matches without a correction, or has a "Clos" that this one lacks. */
  isClosest: boolean;
}

export interface TextResult {
  /** Unordered. */
  matches: TextMatch[];
  /** Returns the query's tokens as that item spells them. */
  getSpelling(itemIndex: number): string[];
}

type Tolerance = 'literal' | 'misspelled' | 'incomplete';

const PREFIX_QUALITY = 0.7;
const CONTEXT_QUALITY = 0.75;
/** Above 1, so that "dry white" ranks dry whites above a Dry White Port. */
const TRAIT_QUALITY = 1.5;
/** When no item has every token, one with this share of them still matches. */
const MIN_MATCHED_SHARE = 0.75;
/** "Port" is not the start of Portillo, whereas "rot" may be that of Rothschild. */
const MIN_WHOLE_TERM_LENGTH = 4;
const MAX_TOKEN_COUNT = 24;
const MAX_RESPACING_COUNT = 4;
const PREFERRED_READING_BONUS = 0.3;
/** An entry stands for every vintage and size of a wine. */
const BOTTLE_DETAIL_PATTERN = /^((19|20)\d\d|\d+[mc]l)$/;

export function isBottleDetail(token: string): boolean {
  return BOTTLE_DETAIL_PATTERN.test(token);
}

function isOptionalToken(token: string): boolean {
  return isGenericWord(token) || isBottleDetail(token);
}

function listPrefixes(token: string, isLast: boolean, typedPrefix?: string): string[] {
  const isWholeWord =
    (token.length >= MIN_WHOLE_TERM_LENGTH && listTerms([token]).length > 0) ||
    (!isLast && isOptionalToken(token));
  return compact([!isWholeWord && token, isLast && typedPrefix]);
}

/** Returns the last word of `text` if it is an alias: "ch" may also be the start of "Chianti". */
export function findTypedPrefix(text: string): string | undefined {
  const words = tokenizeText(text);
  const lastWord = words.at(-1) ?? '';
  const isUnfinished = words.length === 1 || lastWord.length <= 2;
  const canonicalTokens = tokenizeName(lastWord);
  return isUnfinished && canonicalTokens.length === 1 && canonicalTokens[0] !== lastWord
    ? lastWord
    : undefined;
}

/** Scores accumulate in typed arrays, because a token can occur in a fifth of all items. */
export class TextSearch {
  private readonly corpus: Corpus;

  readonly getSpeller = once(() => {
    const { titles, contexts, traits, otherWords = [] } = this.corpus;
    return createSpeller({
      words: [...titles.keys(), ...contexts.keys(), ...(traits?.keys() ?? []), ...otherWords],
      getFrequency: word => titles.get(word)?.length ?? 0,
    });
  });

  private readonly getTitleLengths = once(() => {
    const { itemCount, titles } = this.corpus;
    const lengths = new Uint8Array(itemCount);
    titles.getByPrefix('').forEach(itemIndex => lengths[itemIndex]++);
    return lengths;
  });

  constructor(corpus: Corpus) {
    this.corpus = corpus;
  }

  /** Every call returns the same result. Do not change it. */
  readonly matchAll = once((): TextResult => {
    const matches = times(this.corpus.itemCount, itemIndex => ({
      itemIndex,
      quality: 1,
      titleCoverage: 0,
      isClosest: true,
    }));
    return { matches, getSpelling: () => [] };
  });

  /** Matches whole words and prefixes only. */
  searchLiterally(tokens: string[], typedPrefix?: string): TextResult {
    const [matches, ...otherMatches] = listAliasReadings(tokens).map(
      reading => this.findMatches(reading, 'literal', typedPrefix).matches,
    );
    return {
      matches:
        otherMatches.length > 0 ? uniqBy([matches, ...otherMatches].flat(), 'itemIndex') : matches,
      getSpelling: () => tokens,
    };
  }

  search(tokens: string[], typedPrefix?: string): TextResult {
    const isPreferred = ({ itemIndex }: TextMatch) => this.corpus.isPreferred?.(itemIndex) ?? true;
    const literal = this.searchLiterally(tokens, typedPrefix);
    if (literal.matches.some(isPreferred)) {
      return literal;
    }
    const readings = [
      this.findMatches(tokens, 'misspelled', typedPrefix),
      ...this.getSpeller()
        .listRespacings(tokens.slice(0, MAX_TOKEN_COUNT))
        .slice(0, MAX_RESPACING_COUNT)
        .map(reading => this.findMatches(reading, 'literal')),
    ];
    const rateMatch = (match: TextMatch) =>
      match.quality + (isPreferred(match) ? PREFERRED_READING_BONUS : 0);
    const corrected = maxBy(readings, ({ matches }) =>
      matches.reduce((best, match) => Math.max(best, rateMatch(match)), 0),
    );
    if (!corrected?.matches.length) {
      return literal.matches.length > 0
        ? literal
        : this.findMatches(tokens, 'incomplete', typedPrefix);
    }
    const literalIndexes = new Set(literal.matches.map(match => match.itemIndex));
    const additions = corrected.matches
      .filter(match => literalIndexes.size === 0 || isPreferred(match))
      .map(match =>
        Object.assign(match, { isClosest: literalIndexes.size === 0 && match.isClosest }),
      );
    return {
      matches: literal.matches.concat(additions),
      getSpelling: itemIndex =>
        literalIndexes.has(itemIndex) ? tokens : corrected.getSpelling(itemIndex),
    };
  }

  private hasWord(itemIndex: number, word: string): boolean {
    const { titles, contexts, traits } = this.corpus;
    return [titles.get(word), contexts.get(word), traits?.get(word)?.()].some(itemIndexes =>
      includesIndex(itemIndexes, itemIndex),
    );
  }

  /** For each item, the quality of its best match with one of `words` or `prefixes`, or 0. */
  private rateItems(words: { word: string; quality: number }[], prefixes: string[]) {
    const { itemCount, titles, contexts, traits } = this.corpus;
    const qualities = new Float32Array(itemCount);
    function raiseQualities(itemIndexes: Uint32Array | undefined, quality: number): void {
      itemIndexes?.forEach(index => (qualities[index] = Math.max(qualities[index], quality)));
    }
    function ratePostings(postings: Postings, weight: number): void {
      words.forEach(({ word, quality }) => raiseQualities(postings.get(word), weight * quality));
      prefixes.forEach(prefix =>
        raiseQualities(postings.getByPrefix(prefix), weight * PREFIX_QUALITY),
      );
    }

    ratePostings(titles, 1);
    const titleQualities = qualities.slice();
    ratePostings(contexts, CONTEXT_QUALITY);
    words.forEach(({ word, quality }) =>
      raiseQualities(traits?.get(word)?.(), TRAIT_QUALITY * quality),
    );
    return { qualities, titleQualities };
  }

  private findMatches(allTokens: string[], tolerance: Tolerance, typedPrefix?: string): TextResult {
    const { itemCount } = this.corpus;
    const tokens = allTokens.slice(0, MAX_TOKEN_COUNT);
    const isRequired = (token: string) => !isOptionalToken(token) || tokens.every(isOptionalToken);
    const wordsByToken = new Map(
      tokens.map(token => {
        const isCorrected = tolerance !== 'literal' && isRequired(token);
        const corrections = isCorrected ? this.getSpeller().listCorrections(token) : [];
        return [token, [{ word: token, quality: 1 }, ...corrections]];
      }),
    );

    const qualitySums = new Float32Array(itemCount);
    const titleCounts = new Uint8Array(itemCount);
    const requiredCounts = new Uint8Array(itemCount);
    const prefixCounts = new Uint8Array(itemCount);
    for (const [token, words] of wordsByToken) {
      const prefixes = listPrefixes(token, token === tokens.at(-1), typedPrefix);
      const { qualities, titleQualities } = this.rateItems(words, prefixes);
      const counts = isRequired(token) ? requiredCounts : prefixCounts;
      const increment = Number(isRequired(token) || ESTATE_PREFIXES.has(token));
      for (let index = 0; index < itemCount; index++) {
        if (qualities[index] > 0) {
          qualitySums[index] += qualities[index];
          titleCounts[index] += Math.sign(titleQualities[index]);
          counts[index] += increment;
        }
      }
    }

    const requiredCount = [...wordsByToken.keys()].filter(isRequired).length;
    const minCount = Math.max(
      1,
      requiredCount * (tolerance === 'incomplete' ? MIN_MATCHED_SHARE : 1),
    );
    const itemIndexes = listIndexesOfMaximum(requiredCounts, minCount);
    const maxPrefixCount = itemIndexes.reduce(
      (best, index) => Math.max(best, prefixCounts[index]),
      0,
    );
    const titleLengths = this.getTitleLengths();
    return {
      matches: itemIndexes.map(itemIndex => ({
        itemIndex,
        quality: qualitySums[itemIndex] / wordsByToken.size,
        titleCoverage:
          titleCounts[itemIndex] / Math.max(wordsByToken.size, titleLengths[itemIndex]),
        isClosest: prefixCounts[itemIndex] === maxPrefixCount,
      })),
      getSpelling: itemIndex =>
        tokens.map(
          token =>
            wordsByToken.get(token)?.find(({ word }) => this.hasWord(itemIndex, word))?.word ??
            token,
        ),
    };
  }
}

/** Returns the indexes of the highest of `counts`, or none if it is below `minCount`. */
function listIndexesOfMaximum(counts: Uint8Array, minCount: number): number[] {
  let indexes: number[] = [];
  let maxCount = minCount;
  for (let index = 0; index < counts.length; index++) {
    if (counts[index] > maxCount) {
      maxCount = counts[index];
      indexes = [];
    }
    if (counts[index] === maxCount) {
      indexes.push(index);
    }
  }
  return indexes;
}
