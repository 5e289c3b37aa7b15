import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import type { WineType } from '@corklight/core/wine';
import range from 'lodash/range';
import type { WineRecord } from '../../functions/src/catalog/merging/wineRecord';
import {
  getWineryKey,
  isDistinctiveToken,
  tokenizeIdentity,
} from '../../functions/src/catalog/merging/wineryKey';
import { measureStyleShare, type ProductName } from './productName';
import { findMaxWineryLength, isDistinctiveWord, isWinerySuffix } from './wineryBoundary';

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
const COLOUR_SUFFIX = / (ROUGE|(?<!CHEVAL )BLANC|ROSE)( SEC)?$/;

function addToSet<Value>(setsByKey: Map<string, Set<Value>>, key: string, value: Value): void {
  setsByKey.set(key, (setsByKey.get(key) ?? new Set<Value>()).add(value));
}

function getPrefixKey(country: string, words: string[], wordCount: number): string {
  return `${country}|${getWineryKey(words.slice(0, wordCount).join(' '))}`;
}

function findBordeauxAppellation(text: string): string | undefined {
  return findWineTerms(text).regions.find(region => region.path.includes('Bordeaux'))?.name;
}

/** Finds the winery in a price list's names, from other sources and from the list's own repetitions. */
export class WinerySplitter {
  private readonly knownWineries = new Map<string, string>();
  /** For each prefix of a winery side, the words that follow it. '' marks the end of a name. */
  private readonly nextWordsByPrefix = new Map<string, Set<string>>();
  private readonly estatesByAppellation = new Map<string, Set<string>>();

  constructor(products: Product[], knownWines: WineRecord[]) {
    for (const { country, wineryName } of knownWines) {
      this.knownWineries.set(getPrefixKey(country, [wineryName], 1), wineryName);
    }
    products.forEach(product => this.addEvidence(product));
  }

  splitName(product: Product): SplitName {
    const sides = this.assignSides(product);
    const { words, style } = sides;
    const wordCount = this.findWineryLength(product.country, sides);
    const { winery, cuvee } = this.splitBordeauxName(product, sides) ?? {
      winery: words.slice(0, wordCount).join(' '),
      cuvee: words.slice(wordCount).join(' '),
    };
    return { winery, knownWinery: this.findKnownWinery(product.country, winery), cuvee, style };
  }

  private findKnownWinery(country: string, text: string): string | undefined {
    return this.knownWineries.get(getPrefixKey(country, [text], 1));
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
        addToSet(this.estatesByAppellation, key, text.replace(COLOUR_SUFFIX, ''));
      }
    }
  }

  /** The list puts the winery first for Canadian, sparkling and fortified wines, with exceptions. */
  private assignSides({ left, right, country, type }: Product): Sides {
    const scoreAsWinery = (text: string) =>
      Number(ESTATE_PREFIX.test(text) || this.findKnownWinery(country, text) !== undefined) -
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
        isDistinctiveWord(words[length - 1]) || (length > 1 && isWinerySuffix(words[length - 1])),
    );
    const knownLength = lengths.findLast(length =>
      this.knownWineries.has(getPrefixKey(country, words, length)),
    );
    if (knownLength) {
      return knownLength;
    }
    const maxLength = isWineryFirst ? words.length : findMaxWineryLength(words);
    const candidates = lengths.filter(
      length => length <= maxLength && !isWinerySuffix(words[length]),
    );
    const getNextWords = (length: number) =>
      this.nextWordsByPrefix.get(getPrefixKey(country, words, length)) ?? new Set();
    const countDistinctiveWords = (length: number) =>
      words.slice(0, length).filter(word => isDistinctiveWord(word)).length;
    const standaloneLength = candidates.find(
      length => length < maxLength && getNextWords(length).has(''),
    );
    if (standaloneLength || isWineryFirst) {
      return standaloneLength ?? maxLength;
    }
    // French wineries often start with a first name that unrelated growers share.
    const minWordCount = country === 'France' ? 2 : 1;
    const branchLength = candidates.findLast(
      length =>
        getNextWords(length).size > 1 &&
        countDistinctiveWords(length) >= minWordCount &&
        countDistinctiveWords(length) <= minWordCount + 1,
    );
    return (
      branchLength ??
      candidates.find(length => countDistinctiveWords(length) > minWordCount) ??
      maxLength
    );
  }

  /** In Bordeaux the whole text is an estate, or a second wine that is named after its estate. */
  private splitBordeauxName({ country }: Product, { words, style }: Sides) {
    const text = words.join(' ');
    const appellation = style === '' && country === 'France' ? '' : findBordeauxAppellation(style);
    if (appellation === undefined) {
      return null;
    }
    const estate = text.replace(COLOUR_SUFFIX, '');
    if (ESTATE_PREFIX.test(text)) {
      return { winery: estate, cuvee: text.slice(estate.length).trim() };
    }
    const [, reference = ''] = /(?:\bD[EU] |\bD'|\bPETIT )(?:CHATEAU )?(.+)$/.exec(estate) ?? [];
    const referenceTokens = tokenizeIdentity(reference).filter(isDistinctiveToken);
    const parents = [...(this.estatesByAppellation.get(appellation) ?? [])].filter(
      candidate =>
        referenceTokens.length > 0 &&
        referenceTokens.every(token => tokenizeIdentity(candidate).includes(token)),
    );
    const parent =
      parents.find(candidate => getWineryKey(candidate) === getWineryKey(`CHATEAU ${reference}`)) ??
      (new Set(parents.map(getWineryKey)).size === 1 ? parents[0] : undefined);
    return parent ? { winery: parent, cuvee: text } : null;
  }
}
