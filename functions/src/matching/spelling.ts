import { distance } from 'fastest-levenshtein';
import { groupBy, minBy, range } from 'lodash';
import { getKnownTermTokens } from '@corklight/core/knowledge/findWineTerms';
import { listGenericWords } from './genericWords';
import type { WineIndex } from './wineIndex';

/** Rewrites tokens as the catalog and the wine terms spell them. */
export type CorrectSpelling = (tokens: string[]) => string[];

/** One edit leaves the first or the last `AFFIX_LENGTH` letters of a long enough token intact. */
const AFFIX_LENGTH = 3;
const MIN_CORRECTABLE_LENGTH = 2 * AFFIX_LENGTH;
const MIN_PART_LENGTH = 2;
const MAX_PART_COUNT = 3;
const MAX_JOINED_LENGTH = 32;

export function createSpellingCorrector({ postings, getRarity }: WineIndex): CorrectSpelling {
  const knownTokens = new Set([...postings.keys(), ...getKnownTermTokens(), ...listGenericWords()]);
  const tokensByPrefix = groupBy([...knownTokens], token => token.slice(0, AFFIX_LENGTH));
  const tokensBySuffix = groupBy([...knownTokens], token => token.slice(-AFFIX_LENGTH));

  function correctTypo(token: string): string[] | undefined {
    const nearTokens = [
      ...(tokensByPrefix[token.slice(0, AFFIX_LENGTH)] ?? []),
      ...(tokensBySuffix[token.slice(-AFFIX_LENGTH)] ?? []),
    ].filter(other => Math.abs(other.length - token.length) <= 1 && distance(other, token) === 1);
    const commonestToken = minBy(nearTokens, getRarity);
    return commonestToken ? [commonestToken] : undefined;
  }

  function splitToken(token: string, partCount: number): string[] | undefined {
    if (partCount === 1) {
      return knownTokens.has(token) ? [token] : undefined;
    }
    for (const length of range(MIN_PART_LENGTH, token.length - MIN_PART_LENGTH + 1, 1).reverse()) {
      const head = token.slice(0, length);
      const tail = knownTokens.has(head) && splitToken(token.slice(length), partCount - 1);
      if (tail) {
        return [head, ...tail];
      }
    }
    return undefined;
  }

  function correctToken(token: string): string[] {
    const isCorrectable =
      token.length >= MIN_CORRECTABLE_LENGTH && token.length <= MAX_JOINED_LENGTH;
    if (knownTokens.has(token) || !isCorrectable) {
      return [token];
    }
    return (
      splitToken(token, 2) ?? correctTypo(token) ?? splitToken(token, MAX_PART_COUNT) ?? [token]
    );
  }

  return tokens => {
    const correctedTokens: string[] = [];
    for (let index = 0; index < tokens.length; index++) {
      const pair = tokens.slice(index, index + 2);
      if (knownTokens.has(pair.join('')) && !pair.every(token => knownTokens.has(token))) {
        correctedTokens.push(pair.join(''));
        index++;
      } else {
        correctedTokens.push(...correctToken(tokens[index]));
      }
    }
    return correctedTokens;
  };
}
