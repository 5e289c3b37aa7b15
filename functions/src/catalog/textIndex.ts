import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import SearchableMap from 'minisearch/SearchableMap';
import { replaceQueryAliases } from './queryAliases';

export interface IndexedTerms {
  /** The terms that name the item. */
  title: string[];
  /** Other terms that find it, at a lower score. */
  context: string[];
  /** Words that describe it, such as "dry". They match only in full, and outrank a title. */
  traits: string[];
}

export interface TextMatch<Item> {
  item: Item;
  score: number;
}

/** The indexes of the items that contain a term, by field. */
type Postings = Record<keyof IndexedTerms, number[]>;

interface Expansion {
  postings: Postings | undefined;
  /** 1 for the query term itself, less for a completion or a correction. */
  quality: number;
}

const PREFIX_QUALITY = 0.7;
const TYPO_QUALITY = 0.8;
const CONTEXT_WEIGHT = 0.75;
/** Above 1, so that "dry white" ranks dry whites above a Dry White Port. */
const TRAIT_WEIGHT = 1.15;
/** Favors the item whose title has the fewest terms that the query lacks. */
const TITLE_COVERAGE_WEIGHT = 0.2;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
/** When no item has every query term, one with this share of them still matches. */
const MIN_MATCHED_SHARE = 0.75;
const MAX_QUERY_TERM_COUNT = 24;
const MAX_RESPACED_QUERY_COUNT = 4;
const YEAR_PATTERN = /^(19|20)\d\d$/;
/** Bottle sizes and filler words, which a match need not contain. */
const FILLER_PATTERN = /^(\d+[mc]l|magnum|bottles?|bodied|best|cheap|good|nice|from|of|wines)$/;

function listTranspositions(term: string): string[] {
  return range(1, term.length).map(
    index => term.slice(0, index - 1) + term[index] + term[index - 1] + term.slice(index + 1),
  );
}

/**
 * An inverted index on MiniSearch's radix tree. Scores accumulate in typed arrays, because
 * MiniSearch's own result objects are too slow for terms that a fifth of all wines contain.
 */
export class TextIndex<Item> {
  private readonly items: readonly Item[];
  private readonly vocabulary: SearchableMap<Postings>;
  private readonly titleLengths: Uint16Array;

  constructor(items: readonly Item[], getTerms: (item: Item) => IndexedTerms) {
    const postingsByTerm = new Map<string, Postings>();
    function addPostings(terms: string[], field: keyof IndexedTerms, itemIndex: number) {
      for (const term of terms) {
        let postings = postingsByTerm.get(term);
        if (!postings) {
          postings = { title: [], context: [], traits: [] };
          postingsByTerm.set(term, postings);
        }
        postings[field].push(itemIndex);
      }
    }

    this.items = items;
    this.titleLengths = new Uint16Array(items.length);
    items.forEach((item, itemIndex) => {
      const { title, context, traits } = getTerms(item);
      this.titleLengths[itemIndex] = title.length;
      addPostings(title, 'title', itemIndex);
      addPostings(context, 'context', itemIndex);
      addPostings(traits, 'traits', itemIndex);
    });
    this.vocabulary = SearchableMap.from(postingsByTerm);
  }

  /** Returns unordered matches. Corrections are tried only if the query as typed has no match. */
  search(queryTerms: string[]): TextMatch<Item>[] {
    const terms = replaceQueryAliases(queryTerms).slice(0, MAX_QUERY_TERM_COUNT);
    const literalMatches = this.findMatches(terms, { allowTypos: false });
    if (literalMatches.length > 0) {
      return literalMatches;
    }
    const alternatives = [
      this.findMatches(terms, { allowTypos: true }),
      ...this.listRespacedQueries(terms).map(query =>
        this.findMatches(query, { allowTypos: false }),
      ),
    ];
    return maxBy(alternatives, matches => maxBy(matches, ({ score }) => score)?.score) ?? [];
  }

  /** Lists the queries in which one added or removed space gives known terms. */
  private listRespacedQueries(terms: string[]): string[][] {
    const isKnown = (term: string) => this.vocabulary.has(term);
    const splitQueries = terms.flatMap((term, index) =>
      (isKnown(term) ? [] : range(1, term.length))
        .flatMap(offset => [
          [term.slice(0, offset), term.slice(offset)],
          [term.slice(0, offset), term.slice(offset + 1)],
        ])
        .filter(parts => parts[1].length > 1 && parts.every(isKnown))
        .map(parts => terms.toSpliced(index, 1, ...parts)),
    );
    const joinedQueries = terms.slice(1).flatMap((term, index) => {
      const joinedTerm = terms[index] + term;
      return isKnown(joinedTerm) ? [terms.toSpliced(index, 2, joinedTerm)] : [];
    });
    return [...joinedQueries, ...splitQueries].slice(0, MAX_RESPACED_QUERY_COUNT);
  }

  private listCompletions(term: string): Expansion[] {
    const completions = [...this.vocabulary.atPrefix(term).values()];
    return completions.map(postings => ({ postings, quality: PREFIX_QUALITY }));
  }

  private listCorrections(term: string): Expansion[] {
    const maxDistance = term.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
    const edits = [...this.vocabulary.fuzzyGet(term, maxDistance).values()];
    return [
      ...edits.map(([postings, distance]) => ({ postings, quality: TYPO_QUALITY ** distance })),
      ...listTranspositions(term).map(transposition => ({
        postings: this.vocabulary.get(transposition),
        quality: TYPO_QUALITY,
      })),
    ];
  }

  private findMatches(terms: string[], { allowTypos }: { allowTypos: boolean }): TextMatch<Item>[] {
    const itemCount = this.items.length;
    const qualitySums = new Float32Array(itemCount);
    const titleMatchCounts = new Uint8Array(itemCount);
    const requiredMatchCounts = new Uint8Array(itemCount);
    // An entry stands for every vintage of a wine, so a year beside other terms is optional.
    const isOptional = (term: string) => YEAR_PATTERN.test(term) || FILLER_PATTERN.test(term);
    const isRequired = (term: string) => !isOptional(term) || terms.every(isOptional);

    terms.forEach((term, termIndex) => {
      const isInitial = term.length === 1 && termIndex < terms.length - 1;
      const exactPostings = this.vocabulary.get(term);
      const expansions = [
        { postings: exactPostings, quality: 1 },
        ...(isInitial ? [] : this.listCompletions(term)),
        ...(allowTypos ? this.listCorrections(term) : []),
      ];
      const titleQualities = this.getBestQualities(expansions, 'title');
      const contextQualities = this.getBestQualities(expansions, 'context');
      const traitQualities = this.getBestQualities(
        [{ postings: exactPostings, quality: TRAIT_WEIGHT }],
        'traits',
      );
      const requiredIncrement = Number(isRequired(term));
      for (let index = 0; index < itemCount; index++) {
        const titleQuality = titleQualities[index] ?? 0;
        const quality = Math.max(
          titleQuality,
          CONTEXT_WEIGHT * (contextQualities[index] ?? 0),
          traitQualities[index] ?? 0,
        );
        if (quality > 0) {
          qualitySums[index] = (qualitySums[index] ?? 0) + quality;
          titleMatchCounts[index] = (titleMatchCounts[index] ?? 0) + Math.sign(titleQuality);
          requiredMatchCounts[index] = (requiredMatchCounts[index] ?? 0) + requiredIncrement;
        }
      }
    });

    const minMatchCount = terms.filter(isRequired).length * (allowTypos ? MIN_MATCHED_SHARE : 1);
    const bestMatchCount = requiredMatchCounts.reduce((best, count) => Math.max(best, count), 0);
    if (bestMatchCount === 0 || bestMatchCount < minMatchCount) {
      return [];
    }
    const matches: TextMatch<Item>[] = [];
    this.items.forEach((item, index) => {
      if (requiredMatchCounts[index] === bestMatchCount) {
        const termCount = Math.max(terms.length, this.titleLengths[index] ?? 0);
        const titleCoverage = (titleMatchCounts[index] ?? 0) / termCount;
        const meanQuality = (qualitySums[index] ?? 0) / terms.length;
        matches.push({ item, score: meanQuality + TITLE_COVERAGE_WEIGHT * titleCoverage });
      }
    });
    return matches;
  }

  /** For each item, the quality of the best expansion that its `field` contains, or 0. */
  private getBestQualities(expansions: Expansion[], field: keyof IndexedTerms): Float32Array {
    const qualities = new Float32Array(this.items.length);
    for (const { postings, quality } of expansions) {
      for (const index of postings?.[field] ?? []) {
        qualities[index] = Math.max(qualities[index] ?? 0, quality);
      }
    }
    return qualities;
  }
}
