import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { countEdits, createSpeller, type Speller } from '@corklight/core/names/speller';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { getWineryKey, isDistinctiveToken } from '@corklight/core/names/wineryKey';
import type { WineType } from '@corklight/core/wine';
import inRange from 'lodash/inRange';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import type { WineRecord } from '../merging/wineRecord';
import { measureStyleShare, type ProductName } from './productName';
import {
  findMaxWineryLength,
  hasOnlyFirstNames,
  isContinuation,
  isDistinctiveWord,
  isWinerySuffix,
} from './wineryBoundary';

export interface Product extends ProductName {
  country: string;
  type: WineType;
}

export interface SplitName {
  /** In capitals, as listed. */
  winery: string;
  /** The spelling of another source, if one has this winery. */
  knownWinery: string | undefined;
  /** The words after the winery. */
  cuvee: string;
  /** The other side of the dash: usually a grape or an appellation. */
  style: string;
}

interface Sides {
  /** The side of the dash that starts with the winery. */
  words: string[];
  style: string;
  isWineryFirst: boolean;
}

const ESTATE_PREFIX = /^(VIEUX )?(CHATEAU|DOMAINE|CLOS) /;
const ESTATE_SUFFIX =
  / ((ROUGE|(?<!CHEVAL )BLANC|ROSE)( SEC)?|(CUVEE|RESERVE|CAISSE|GRAND CRU)\b.*)$/;
/** Parts that a price list omits: "M. Chapoutier", "Paul Jaboulet Aîné". */
const OPTIONAL_NAME_PARTS = /^(\p{Lu}\. ?)+| (Aîné|Frères)$/gu;
/** Shorter names that differ in one letter are often two wineries. */
const MIN_KEY_LENGTH_FOR_TYPO = 12;

function addToSet<Value>(setsByKey: Map<string, Set<Value>>, key: string, value: Value): void {
  setsByKey.set(key, (setsByKey.get(key) ?? new Set<Value>()).add(value));
}

const getCachedWineryKey = memoize(getWineryKey);

function getPrefixKey(country: string, words: string[], wordCount = words.length): string {
  return `${country}|${getCachedWineryKey(words.slice(0, wordCount).join(' '))}`;
}

const findBordeauxAppellation = memoize(
  (text: string) =>
    findWineTerms(text).regions.find(region => region.path.includes('Bordeaux'))?.name,
);

/** The distinctive tokens of an estate's name, each followed by a space. */
const getEstateKey = memoize(
  (estate: string) =>
    `${tokenizeName(estate.replace(ESTATE_PREFIX, '')).filter(isDistinctiveToken).join(' ')} `,
);

/** Returns the one of `estates` that a name such as "CARRUADES DE LAFITE" refers to. */
function findParentEstate(name: string, estates: string[]): string | undefined {
  const reference = /(?:\bD[EU] |\bD'|\bPETIT (?!.* D[EU] ))(.+)$/.exec(name)?.[1];
  if (!reference) {
    return undefined;
  }
  const parents = estates.filter(estate =>
    getEstateKey(estate).startsWith(getEstateKey(reference)),
  );
  return new Set(parents.map(parent => getEstateKey(parent))).size === 1
    ? parents[0]
    : parents.find(parent => getEstateKey(parent) === getEstateKey(reference));
}

/** Finds the winery in a price list's names, from other sources and from the list's own repetitions. */
export class WinerySplitter {
  private readonly knownWineries = new Map<string, Set<string>>();
  private readonly keySpeller: Speller;
  /** For each prefix of a winery side, the words that follow it. '' marks the end of a name. */
  private readonly nextWordsByPrefix = new Map<string, Set<string>>();
  private readonly estatesByAppellation = new Map<string, Set<string>>();

  constructor(products: Product[], knownWines: WineRecord[]) {
    for (const { country, wineryName } of knownWines) {
      addToSet(this.knownWineries, getPrefixKey(country, [wineryName]), wineryName);
    }
    for (const { country, wineryName } of knownWines) {
      const variants = [
        wineryName.replace(OPTIONAL_NAME_PARTS, ''),
        wineryName.replace(/[ .]/g, ''),
      ];
      for (const key of variants.map(variant => getPrefixKey(country, [variant]))) {
        if (!this.knownWineries.has(key)) {
          addToSet(this.knownWineries, key, wineryName);
        }
      }
    }
    this.keySpeller = createSpeller({
      words: knownWines.map(wine => getCachedWineryKey(wine.wineryName)),
    });
    products.forEach(product => this.addEvidence(product));
  }

  splitName(product: Product): SplitName {
    const sides = this.assignSides(product);
    const { words, style } = sides;
    const wordCount = this.findWineryLength(product.country, sides);
    const { winery, cuvee } = this.splitBordeauxName(product, sides) ??
      this.splitTrailingWinery(product, sides) ?? {
        winery: words.slice(0, wordCount).join(' '),
        cuvee: words.slice(wordCount).join(' '),
      };
    const spellings = [winery, `CHATEAU ${winery}`, winery.replace(/^CHATEAU /, '')];
    const knownWinery = spellings
      .map(spelling => this.findKnownWinery(product.country, spelling))
      .find(Boolean);
    return {
      winery,
      knownWinery: knownWinery ?? this.findMisspelledWinery(product.country, winery),
      cuvee,
      style,
    };
  }

  private findMisspelledWinery(country: string, text: string): string | undefined {
    const key = getCachedWineryKey(text);
    const corrections =
      key.length < MIN_KEY_LENGTH_FOR_TYPO ? [] : this.keySpeller.listCorrections(key);
    const matches = corrections
      .filter(({ word }) => countEdits(key, word) === 1)
      .flatMap(({ word }) => this.knownWineries.get(`${country}|${word}`) ?? []);
    return matches.length === 1 ? [...matches[0]][0] : undefined;
  }

  private findKnownWinery(country: string, text: string): string | undefined {
    const spellings = [...(this.knownWineries.get(getPrefixKey(country, [text])) ?? [])];
    const [firstWord = ''] = text.split(' ');
    return spellings.find(spelling => spelling.toUpperCase().startsWith(firstWord)) ?? spellings[0];
  }

  private addEvidence(product: Product): void {
    const { words, style, isWineryFirst } = this.assignSides(product);
    const wineryWords = isWineryFirst ? words : words.slice(0, findMaxWineryLength(words));
    for (const wordCount of range(1, wineryWords.length + 1)) {
      addToSet(
        this.nextWordsByPrefix,
        getPrefixKey(product.country, words, wordCount),
        wineryWords[wordCount] ?? '',
      );
    }
    const text = words.join(' ');
    const appellation = findBordeauxAppellation(style);
    if (appellation && ESTATE_PREFIX.test(text)) {
      for (const key of [appellation, '']) {
        addToSet(this.estatesByAppellation, key, text.replace(ESTATE_SUFFIX, ''));
      }
    }
  }

  /** The list puts the winery first for Canadian, sparkling and fortified wines, with exceptions. */
  private assignSides({ left, right, country, type }: Product): Sides {
    const scoreAsWinery = (text: string) =>
      measureStyleShare(text) === 1
        ? -1
        : Number(ESTATE_PREFIX.test(text) || this.findKnownWinery(country, text) !== undefined) -
          measureStyleShare(text);
    const isUsuallyFirst = country === 'Canada' || type === 'sparkling' || type === 'fortified';
    const isWineryFirst =
      left !== '' && scoreAsWinery(left) - scoreAsWinery(right) > (isUsuallyFirst ? -0.6 : 0.4);
    return isWineryFirst
      ? { words: left.split(' '), style: right, isWineryFirst }
      : { words: right.split(' '), style: left, isWineryFirst };
  }

  private findWineryLength(country: string, { words, isWineryFirst }: Sides): number {
    const lengths = range(1, words.length + 1).filter(
      length =>
        isDistinctiveWord(words[length - 1]) ||
        (length > 1 && isWinerySuffix(words[length - 1])) ||
        length === words.length,
    );
    const countNameWords = (length: number) =>
      words.slice(0, length).filter(word => isDistinctiveWord(word)).length;
    // One shared word is weak evidence against a side that is usually the winery alone.
    const plausibleLengths = isWineryFirst
      ? lengths.filter(length => length === words.length || countNameWords(length) > 1)
      : lengths;
    const knownLength = plausibleLengths.findLast(length =>
      this.knownWineries.has(getPrefixKey(country, words, length)),
    );
    if (knownLength) {
      return knownLength;
    }

    const maxLength = isWineryFirst ? words.length : findMaxWineryLength(words);
    const candidates = plausibleLengths.filter(
      length =>
        length < maxLength &&
        !isContinuation(words[length]) &&
        !hasOnlyFirstNames(words.slice(0, length)) &&
        countNameWords(length) < countNameWords(maxLength),
    );
    const getNextWords = (length: number) =>
      this.nextWordsByPrefix.get(getPrefixKey(country, words, length)) ?? new Set();
    const standaloneLength = candidates.find(length => getNextWords(length).has(''));
    if (standaloneLength || isWineryFirst) {
      return standaloneLength ?? maxLength;
    }
    // French wineries often start with a first name that unrelated growers share.
    const minWordCount = country === 'France' ? 2 : 1;
    return (
      candidates.findLast(
        length =>
          getNextWords(length).size > 1 &&
          inRange(countNameWords(length), minWordCount, minWordCount + 2),
      ) ??
      candidates.find(length => countNameWords(length) > minWordCount) ??
      maxLength
    );
  }

  /** A few names put the cuvée before a known winery. One word alone is too often a coincidence. */
  private splitTrailingWinery({ country }: Product, { words }: Sides) {
    const isKnown = (part: string[]) => this.knownWineries.has(getPrefixKey(country, part));
    if (words.some((_, index) => isKnown(words.slice(0, index + 1)))) {
      return null;
    }
    const isWinery = (part: string[]) => isKnown(part) && measureStyleShare(part.join(' ')) === 0;
    const startIndex = range(1, words.length).find(
      index =>
        isWinery(words.slice(index)) &&
        (words[index - 1] === 'BY' || words.slice(index).filter(isDistinctiveWord).length > 1),
    );
    if (!startIndex) {
      return null;
    }
    const cuvee = words
      .slice(0, startIndex)
      .join(' ')
      .replace(/ ?\bBY$/, '');
    return { winery: words.slice(startIndex).join(' '), cuvee };
  }

  /** In Bordeaux the whole text is an estate, or a second wine that is named after its estate. */
  private splitBordeauxName({ country }: Product, { words, style }: Sides) {
    const text = words.join(' ');
    const appellation = style === '' && country === 'France' ? '' : findBordeauxAppellation(style);
    if (appellation === undefined) {
      return null;
    }
    const estate = text.replace(ESTATE_SUFFIX, '');
    const estates = [...(this.estatesByAppellation.get(appellation) ?? [])];
    const winery = ESTATE_PREFIX.test(text)
      ? estate
      : estates.find(candidate => getEstateKey(candidate) === getEstateKey(estate));
    if (winery) {
      return { winery, cuvee: style === '' ? text : text.slice(estate.length).trim() };
    }
    const parent = findParentEstate(estate, estates);
    return parent ? { winery: parent, cuvee: text } : null;
  }
}
