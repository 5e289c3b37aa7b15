import memoize from 'lodash/memoize';
import once from 'lodash/once';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import MiniSearch from 'minisearch';
import { createSpeller } from '../names/speller';
import { ARTICLES, formatArticleText, type Article } from './guide';
import { listKeywords, listSearchTerms } from './searchTerms';

export interface GuideMatch {
  article: Article;
  /** From 0 to 1: how much of the question the article covers, and how closely it is phrased. */
  relevance: number;
}

/** The search terms of each part of an article. */
interface ArticleTerms {
  keywords: string[];
  phrasings: string[][];
  text: string[];
}

const MAX_MATCH_COUNT = 12;
/** How often a term is counted for each part that it occurs in. In the text it counts once. */
const TERM_WEIGHTS = { keywords: 4, phrasings: 2 };
const BM25_PARAMETERS = { k: 3, b: 0.3, d: 0 };
/** The share of the BM25 score in the final order. Relevance has the rest. */
const BM25_WEIGHT = 0.55;
/** How far a term is covered if only the article's text has it. */
const TEXT_COVERAGE = 0.4;
/** A match is omitted if it scores less than this share of the best one. */
const MIN_SCORE_RATIO = 0.45;

function listWeightedTerms({ keywords, phrasings, text }: ArticleTerms): string[] {
  return [
    times(TERM_WEIGHTS.keywords, () => keywords),
    times(TERM_WEIGHTS.phrasings, () => phrasings.flat()),
    text,
  ].flat(2);
}

const getIndex = once(() => {
  const vocabulary: string[] = [];
  const listTermsOfKeyword = memoize((keyword: string) => {
    vocabulary.push(keyword);
    return listSearchTerms(keyword);
  });
  const listTerms = (text: string) => listKeywords(text).flatMap(listTermsOfKeyword);
  const termsByArticle = ARTICLES.map((article): ArticleTerms => ({
    keywords: uniq(listTerms(`${article.title} ${article.keywords}`)),
    phrasings: [article.title, ...article.phrasings].map(text => uniq(listTerms(text))),
    text: listTerms(formatArticleText(article)),
  }));

  // One field, because the engine would measure a term's rarity in each field separately.
  const engine = new MiniSearch({ fields: ['terms'], tokenize: terms => terms.split(' ') });
  const articleCountsByTerm = new Map<string, number>();
  termsByArticle.map(listWeightedTerms).forEach((terms, id) => {
    engine.add({ id, terms: terms.join(' ') });
    for (const term of new Set(terms)) {
      articleCountsByTerm.set(term, (articleCountsByTerm.get(term) ?? 0) + 1);
    }
  });
  const getSpeller = once(() => createSpeller({ words: vocabulary }));
  return { engine, termsByArticle, articleCountsByTerm, getSpeller };
});

function isIndexed(term: string): boolean {
  return getIndex().articleCountsByTerm.has(term);
}

/** The inverse document frequency of `term`. */
function getRarity(term: string): number {
  return Math.log(1 + ARTICLES.length / (getIndex().articleCountsByTerm.get(term) ?? 1));
}

function correctSpelling(keyword: string): string {
  if (listSearchTerms(keyword).some(isIndexed)) {
    return keyword;
  }
  const corrections = getIndex().getSpeller().listCorrections(keyword);
  return corrections.find(({ isReliable }) => isReliable)?.word ?? keyword;
}

/** The Dice coefficient of two sets of terms, weighted by rarity. */
function calculateOverlap(firstTerms: string[], secondTerms: string[]): number {
  const sharedTerms = firstTerms.filter(term => secondTerms.includes(term));
  return (2 * sumBy(sharedTerms, getRarity)) / sumBy([...firstTerms, ...secondTerms], getRarity);
}

function calculateRelevance(queryTerms: string[], { keywords, phrasings, text }: ArticleTerms) {
  const coveredRarity = sumBy(queryTerms, term => {
    const isSubject = [keywords, ...phrasings].some(terms => terms.includes(term));
    return getRarity(term) * (isSubject ? 1 : TEXT_COVERAGE * Number(text.includes(term)));
  });
  const overlaps = phrasings.map(phrasing => calculateOverlap(queryTerms, phrasing));
  return (coveredRarity / sumBy(queryTerms, getRarity) + Math.max(...overlaps)) / 2;
}

/** Finds the articles that answer a question or match keywords, best first. It needs no network. */
export function searchGuide(text: string): GuideMatch[] {
  // Keeps a word with synonyms from outweighing one without.
  const boostsByTerm = new Map(
    listKeywords(text)
      .map(keyword => listSearchTerms(correctSpelling(keyword)))
      .flatMap(wordTerms =>
        wordTerms.map(term => [term, 1 / Math.sqrt(wordTerms.length)] as const),
      ),
  );
  const terms = [...boostsByTerm.keys()];
  if (terms.length === 0) {
    return [];
  }
  const { engine, termsByArticle } = getIndex();
  const isBeingTyped = (term: string) => term === terms.at(-1) && !isIndexed(term);
  const results = engine
    .search(terms.join(' '), {
      bm25: BM25_PARAMETERS,
      prefix: isBeingTyped,
      boostTerm: term => boostsByTerm.get(term) ?? 1,
    })
    // The engine multiplies by the number of matched terms, which favors a question's filler words.
    .map(({ id, score, queryTerms }) => ({ id, bm25: score / queryTerms.length }));
  const matches = orderBy(results, 'bm25', 'desc')
    .slice(0, MAX_MATCH_COUNT)
    .map(({ id, bm25 }, _index, [best]) => {
      const relevance = calculateRelevance(terms, termsByArticle[id]);
      const score = (1 - BM25_WEIGHT) * relevance + (BM25_WEIGHT * bm25) / best.bm25;
      return { article: ARTICLES[id], relevance, score };
    });
  return orderBy(matches, 'score', 'desc').filter(
    ({ score }, _index, [best]) => score >= MIN_SCORE_RATIO * best.score,
  );
}
