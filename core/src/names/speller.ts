import { distance } from 'fastest-levenshtein';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import { getKnownTermTokens } from '../knowledge/findWineTerms';
import { memoizeBounded } from '../memoizeBounded';
import { isEverydayWord } from './everydayWords';
import { isGenericWord, listGenericWords, WINERY_PREFIXES } from './genericWords';
import {
  countConsonantSounds,
  getSoundPartition,
  listSoundAlikePartitions,
  listSoundKeys,
} from './soundKeys';

export interface Vocabulary {
  /** Canonical tokens. Wine terms and generic words are always included. */
  words: Iterable<string>;
  /** Breaks ties between corrections in favor of the higher value. */
  getFrequency?(word: string): number;
  /** True if `neighbor` makes `word` probable, as "veuve" does "clicquot". */
  isPredictedBy?(word: string, neighbor: string): boolean;
}

export interface Correction {
  word: string;
  /** From 0 to 1; higher for a closer spelling. */
  quality: number;
  soundsAlike: boolean;
  /** False if unrelated words often resemble each other this much, so that context must confirm it. */
  isReliable: boolean;
}

export interface Speller {
  isKnown(token: string): boolean;
  /** Returns the known words that `token` may be a typo or a spelling by ear of, best first. */
  listCorrections(token: string): Correction[];
  /** Returns the readings of `tokens` in which one added or removed space gives known words. */
  listRespacings(tokens: string[]): string[][];
  /** Respells the unknown tokens that have a reliable correction, or one that a neighbor confirms. */
  correctTokens(tokens: string[], isProtected?: (token: string) => boolean): string[];
}

const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 32;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
/** The shortest token for which each kind of correction is reliable. */
const MIN_RELIABLE_LENGTHS = {
  umlaut: 5,
  oneEdit: 6,
  otherInitial: 7,
  finalVowel: 9,
  sameSound: 9,
  twoEdits: 10,
  split: 6,
};
/** With fewer, ordinary words sound like wine terms: "barely" and Barolo, "sorry" and Syrah. */
const MIN_TERM_CONSONANT_COUNT = 4;
const QUALITIES = {
  oneEdit: 0.75,
  sameSoundBonus: 0.08,
  sameSound: 0.72,
  perSoundEdit: 0.01,
  twoEdits: 0.55,
};
/** One edit leaves the first or the last `AFFIX_LENGTH` letters intact. */
const AFFIX_LENGTH = 2;
const MIN_PART_LENGTH = 2;
/** A final "e" is usually silent, so its loss is a misspelling. */
const FINAL_VOWEL_PATTERN = /[aio]$/;

const getTermTokens = once(() => new Set(getKnownTermTokens()));

/** True for a token of any grape, place or label term. */
export function isTermToken(token: string): boolean {
  return getTermTokens().has(token);
}

/** The edit distance, in which a swap of two adjacent letters counts once if it is the only edit. */
export function countEdits(first: string, second: string): number {
  const editCount = distance(first, second);
  const index = [...first].findIndex((letter, position) => letter !== second[position]);
  const swapped = first.slice(0, index) + first[index + 1] + first[index] + first.slice(index + 2);
  return editCount === 2 && swapped === second ? 1 : editCount;
}

/** Many pairs of names differ only by a final vowel: Martin and Martini, Mascot and Mascota. */
function classifyEdit(token: string, word: string, soundsAlike: boolean) {
  if (token.replace(/([aou])e/, '$1') === word) {
    return 'umlaut';
  }
  const differsByFinalVowel =
    word.replace(FINAL_VOWEL_PATTERN, '') === token ||
    token.replace(FINAL_VOWEL_PATTERN, '') === word;
  if (differsByFinalVowel && !isTermToken(word)) {
    return 'finalVowel';
  }
  return soundsAlike || token[0] === word[0] ? 'oneEdit' : 'otherInitial';
}

/** `sharedKey` is a sound key of both `token` and `word`. */
function rateCorrection(token: string, word: string, sharedKey?: string): Correction | null {
  const editCount = countEdits(token, word);
  const soundsAlike = sharedKey !== undefined;
  const isSoundReliable =
    soundsAlike &&
    (token.length >= MIN_RELIABLE_LENGTHS.sameSound ||
      (isTermToken(word) && countConsonantSounds(sharedKey) >= MIN_TERM_CONSONANT_COUNT));
  if (editCount === 1) {
    return {
      word,
      quality: QUALITIES.oneEdit + (soundsAlike ? QUALITIES.sameSoundBonus : 0),
      soundsAlike,
      isReliable: token.length >= MIN_RELIABLE_LENGTHS[classifyEdit(token, word, soundsAlike)],
    };
  }
  const isTwoEdits = editCount === 2 && token.length >= MIN_LENGTH_FOR_TWO_EDITS;
  const isReliable =
    isSoundReliable || (isTwoEdits && token.length >= MIN_RELIABLE_LENGTHS.twoEdits);
  const quality = soundsAlike
    ? QUALITIES.sameSound - QUALITIES.perSoundEdit * editCount
    : QUALITIES.twoEdits;
  return soundsAlike || isTwoEdits ? { word, quality, soundsAlike, isReliable } : null;
}

/** Between a name and its grape or color, a word is a cuvée: "Banfi Centine Rosso" has no "Cantine". */
function isCuveePosition(previousToken?: string, nextToken?: string): boolean {
  const followsName =
    previousToken !== undefined &&
    ![isGenericWord, isTermToken, isEverydayWord].some(isOtherWord => isOtherWord(previousToken));
  const precedesName =
    nextToken !== undefined && (!isTermToken(nextToken) || isGenericWord(nextToken));
  return followsName && !precedesName;
}

/** Returns a function that lists the few of `words` that are near a token in spelling or sound. */
function createCandidateFinder(
  words: string[],
): (token: string, soundKeys: string[]) => Set<string> {
  const getPrefixKey = (word: string, length: number) => word.slice(0, AFFIX_LENGTH) + length;
  const getSuffixKey = (word: string, length: number) => word.slice(-AFFIX_LENGTH) + length;
  const wordsByPrefix = groupBy(words, word => getPrefixKey(word, word.length));
  const wordsBySuffix = groupBy(words, word => getSuffixKey(word, word.length));
  const wordsByPartition = groupBy(words, getSoundPartition);
  const getWordsBySound = memoize((partition: string) => {
    const wordsBySound = new Map<string, string[]>();
    for (const word of wordsByPartition[partition] ?? []) {
      for (const key of listSoundKeys(word)) {
        wordsBySound.set(key, [...(wordsBySound.get(key) ?? []), word]);
      }
    }
    return wordsBySound;
  });

  return (token, soundKeys) => {
    const nearWords = range(token.length - 2, token.length + 3)
      .flatMap(length => [
        wordsByPrefix[getPrefixKey(token, length)] ?? [],
        wordsBySuffix[getSuffixKey(token, length)] ?? [],
      ])
      .flatMap(group => group.filter(word => distance(token, word) <= 2));
    const soundAlikes = listSoundAlikePartitions(token).flatMap(partition =>
      soundKeys.flatMap(key => getWordsBySound(partition).get(key) ?? []),
    );
    return new Set([...nearWords, ...soundAlikes].filter(word => word !== token));
  };
}

/** The one policy for typos, spellings by ear and misplaced spaces. Its indexes are built on first use. */
export function createSpeller({
  words,
  getFrequency = () => 0,
  isPredictedBy = () => false,
}: Vocabulary): Speller {
  const knownWords = new Set([...words, ...getTermTokens(), ...listGenericWords()]);
  const isKnown = (token: string) => knownWords.has(token);
  const getCandidateFinder = once(() => createCandidateFinder([...knownWords]));
  const getKnownSoundKeys = memoize(listSoundKeys);

  function findCorrections(token: string): Correction[] {
    // Bin 128 is not a typo of Bin 28.
    if (
      token.length < MIN_CORRECTED_LENGTH ||
      token.length > MAX_CORRECTED_LENGTH ||
      /^\d+$/.test(token)
    ) {
      return [];
    }
    const soundKeys = listSoundKeys(token);
    const corrections = [...getCandidateFinder()(token, soundKeys)].flatMap(word => {
      const sharedKey = soundKeys.find(key => getKnownSoundKeys(word).includes(key));
      return rateCorrection(token, word, sharedKey) ?? [];
    });
    return orderBy(corrections, ['quality', ({ word }) => getFrequency(word)], ['desc', 'desc']);
  }

  /** An import repeats a producer's name in many rows. */
  const getCorrections = memoizeBounded(findCorrections);
  const listCorrections = (token: string) => [...getCorrections(token)];

  function splitToken(token: string, partCount: number): string[] | undefined {
    if (partCount === 1) {
      return isKnown(token) ? [token] : undefined;
    }
    for (const length of range(token.length - MIN_PART_LENGTH, MIN_PART_LENGTH - 1, -1)) {
      const head = token.slice(0, length);
      const tail = isKnown(head) && splitToken(token.slice(length), partCount - 1);
      if (tail) {
        return [head, ...tail];
      }
    }
    return undefined;
  }

  function correctToken(token: string, neighbors: string[]): string[] {
    const isSplittable =
      token.length >= MIN_RELIABLE_LENGTHS.split && token.length <= MAX_CORRECTED_LENGTH;
    const halves = isSplittable ? splitToken(token, 2) : undefined;
    const [head = '', tail = ''] = halves ?? [];
    if (halves && isPredictedBy(head, tail) && isPredictedBy(tail, head)) {
      return halves;
    }
    const corrections = listCorrections(token);
    const listNeighborWords = once(() =>
      neighbors.flatMap(neighbor =>
        isKnown(neighbor) ? neighbor : listCorrections(neighbor).map(({ word }) => word),
      ),
    );
    const correction =
      corrections.find(({ word }) =>
        listNeighborWords().some(other => isPredictedBy(word, other)),
      ) ?? corrections.find(({ isReliable }) => isReliable);
    if (correction) {
      return [correction.word];
    }
    return halves ?? (isSplittable ? splitToken(token, 3) : undefined) ?? [token];
  }

  return {
    isKnown,
    listCorrections,

    listRespacings(tokens) {
      return tokens.flatMap((token, index) => {
        const replaceTokens = (count: number, parts: string[]) =>
          parts.every(isKnown)
            ? [[...tokens.slice(0, index), ...parts, ...tokens.slice(index + count)]]
            : [];
        const nextToken = tokens[index + 1];
        const offsets = isKnown(token) ? [] : range(1, token.length - MIN_PART_LENGTH + 1, 1);
        return [
          ...(nextToken ? replaceTokens(2, [token + nextToken]) : []),
          // The space is missing, or a letter was typed in its place.
          ...offsets.flatMap(offset => [
            ...replaceTokens(1, [token.slice(0, offset), token.slice(offset)]),
            ...(offset < token.length - MIN_PART_LENGTH
              ? replaceTokens(1, [token.slice(0, offset), token.slice(offset + 1)])
              : []),
          ]),
        ];
      });
    },

    correctTokens(tokens, isProtected = isEverydayWord) {
      const isMisspelled = (token: string) => !isKnown(token) && !isProtected(token);
      const correctedTokens: string[] = [];
      for (let index = 0; index < tokens.length; index++) {
        const pair = tokens.slice(index, index + 2);
        const [token = '', ...nextTokens] = pair;
        if (pair.some(isMisspelled) && isKnown(pair.join(''))) {
          correctedTokens.push(pair.join(''));
          index++;
        } else if (isMisspelled(token)) {
          const neighbors = [...correctedTokens.slice(-1), ...nextTokens];
          const nameNeighbors = neighbors.filter(neighbor => !isProtected(neighbor));
          const isCuvee =
            WINERY_PREFIXES.has(getCorrections(token).at(0)?.word ?? '') &&
            isCuveePosition(correctedTokens.at(-1), nextTokens.at(0));
          correctedTokens.push(...(isCuvee ? [token] : correctToken(token, nameNeighbors)));
        } else {
          correctedTokens.push(token);
        }
      }
      return correctedTokens;
    },
  };
}
