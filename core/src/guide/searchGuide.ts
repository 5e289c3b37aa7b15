import intersection from 'lodash/intersection';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import MiniSearch from 'minisearch';
import { createSpeller } from '../names/speller';
import { ARTICLES, formatArticleText, type Article } from './guide';
import { isLikelyTypo } from './isLikelyTypo';
import {
  listKeywords,
  listSearchTerms,
  listWordPairs,
  SETTING_WORDS,
  STOP_WORDS,
} from './searchTerms';

export interface GuideMatch {
  article: Article;
  /** The question's keywords that the article has in no form, nor by a synonym. */
  unmatchedWords: string[];
  /** From 0 to 1: how much of the question the article covers, and how near its nearest phrasing is. */
  relevance: number;
  /** From 0 to 1: how nearly the question is one of the article's phrasings, word for word. */
  wordingSimilarity: number;
  /** Orders the matches of one search. It cannot be compared between searches. */
  score: number;
}

/** The search terms of each part of an article. */
interface ArticleTerms {
  keywords: string[];
  phrasings: string[][];
  text: string[];
}

const MAX_MATCH_COUNT = 12;
/** How often a keyword is counted. A term of a phrasing or of the text counts once. */
const KEYWORD_WEIGHT = 3;
/** Keeps a word with synonyms from outweighing one without. At 1 both would weigh the same. */
const SYNONYM_DAMPING = 0.7;
/** The weight of a term that only the previous question has. */
const CONTEXT_BOOST = 0.5;
const SETTING_BOOST = 0.4;
const BM25_PARAMETERS = { k: 3, b: 0.3, d: 0 };
const SCORE_WEIGHTS = { bm25: 0.55, relevance: 0.45, wording: 0.3 };
/** How far a term is covered if only the article's text has it. */
const TEXT_COVERAGE = 0.4;
/** A match is omitted if it scores less than this share of the best one. */
const MIN_SCORE_RATIO = 0.4;

function listWeightedTerms({ keywords, phrasings, text }: ArticleTerms): string[] {
  return [...times(KEYWORD_WEIGHT, () => keywords), ...phrasings, text].flat();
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
  return { engine, termsByArticle, articleCountsByTerm, vocabulary };
});

const getSpeller = once(() => {
  const { vocabulary, articleCountsByTerm } = getIndex();
  return createSpeller({
    words: [...vocabulary, ...STOP_WORDS],
    getFrequency: word =>
      STOP_WORDS.has(word) ? Infinity : (articleCountsByTerm.get(listSearchTerms(word)[0]) ?? 0),
  });
});

function isIndexed(term: string): boolean {
  return getIndex().articleCountsByTerm.has(term);
}

/** The inverse document frequency of `term`. */
function getRarity(term: string): number {
  return Math.log(1 + ARTICLES.length / (getIndex().articleCountsByTerm.get(term) ?? 1));
}

function correctSpelling(keyword: string, isLast: boolean): string {
  const isIncomplete = isLast && getIndex().vocabulary.some(word => word.startsWith(keyword));
  if (isIncomplete || listSearchTerms(keyword).some(isIndexed)) {
    return keyword;
  }
  const correction = getSpeller()
    .listCorrections(keyword)
    .filter(({ word }) => STOP_WORDS.has(word) || listSearchTerms(word).some(isIndexed))
    .find(candidate => isLikelyTypo(keyword, candidate));
  return correction?.word ?? keyword;
}

/** The Dice coefficient of two sets of terms, weighted by rarity. */
function calculateOverlap(firstTerms: string[], secondTerms: string[]): number {
  const sharedTerms = firstTerms.filter(term => secondTerms.includes(term));
  return (2 * sumBy(sharedTerms, getRarity)) / sumBy([...firstTerms, ...secondTerms], getRarity);
}

function calculateCoverage(queryTerms: string[], { keywords, phrasings, text }: ArticleTerms) {
  const coveredRarity = sumBy(queryTerms, term => {
    const isSubject = [keywords, ...phrasings].some(terms => terms.includes(term));
    return getRarity(term) * (isSubject ? 1 : TEXT_COVERAGE * Number(text.includes(term)));
  });
  return coveredRarity / sumBy(queryTerms, getRarity);
}

const listPhrasingWordPairs = memoize(({ title, phrasings }: Article) =>
  [title, ...phrasings].map(listWordPairs),
);

/** The Dice coefficient of `wordPairs` and those of the article's nearest phrasing. */
function calculateWordingSimilarity(wordPairs: string[], article: Article): number {
  const similarities = listPhrasingWordPairs(article)
    .filter(pairs => pairs.length > 0)
    .map(pairs => (2 * intersection(pairs, wordPairs).length) / (pairs.length + wordPairs.length));
  return Math.max(...similarities);
}

function listCorrectedKeywords(text: string): string[] {
  return listKeywords(text)
    .map((keyword, index, keywords) => correctSpelling(keyword, index === keywords.length - 1))
    .filter(keyword => !STOP_WORDS.has(keyword));
}

function listTermBoosts(keywords: string[], boost: number) {
  return keywords.flatMap(keyword => {
    const terms = listSearchTerms(keyword);
    const keywordBoost = boost * (SETTING_WORDS.has(keyword) ? SETTING_BOOST : 1);
    return terms.map(term => [term, keywordBoost / terms.length ** SYNONYM_DAMPING] as const);
  });
}

/**
 * Finds the articles that answer a question or match keywords, best first. It needs no network.
 * `context` is the question on which `text` follows up. It affects only the order.
 */
export function searchGuide(text: string, context = ''): GuideMatch[] {
  const keywords = listCorrectedKeywords(text);
  const terms = uniq(keywords.flatMap(listSearchTerms));
  const boostsByTerm = new Map([
    ...listTermBoosts(listCorrectedKeywords(context), CONTEXT_BOOST),
    ...listTermBoosts(keywords, 1),
  ]);
  if (terms.length === 0) {
    return [];
  }
  const { engine, termsByArticle } = getIndex();
  const isBeingTyped = (term: string) => term === terms.at(-1) && !isIndexed(term);
  const results = engine
    .search([...boostsByTerm.keys()].join(' '), {
      bm25: BM25_PARAMETERS,
      prefix: isBeingTyped,
      boostTerm: term => boostsByTerm.get(term) ?? 1,
    })
    // The engine multiplies by the number of matched terms, which favors a question's filler words.
    .map(({ id, score, queryTerms }) => ({ id, bm25: score / queryTerms.length }));
  const wordPairs = listWordPairs(text);
  const matches = orderBy(results, 'bm25', 'desc')
    .slice(0, MAX_MATCH_COUNT)
    .map(({ id, bm25 }, _index, [best]) => {
      const article = ARTICLES[id];
      const coverage = calculateCoverage(terms, termsByArticle[id]);
      const overlaps = termsByArticle[id].phrasings.map(phrasing =>
        calculateOverlap(terms, phrasing),
      );
      const relevance = (coverage + Math.max(...overlaps)) / 2;
      const wordingSimilarity = calculateWordingSimilarity(wordPairs, article);
      const score =
        SCORE_WEIGHTS.bm25 * (bm25 / best.bm25) +
        SCORE_WEIGHTS.relevance * relevance +
        SCORE_WEIGHTS.wording * wordingSimilarity;
      const articleTerms = listWeightedTerms(termsByArticle[id]);
      const unmatchedWords = keywords.filter(
        keyword => intersection(listSearchTerms(keyword), articleTerms).length === 0,
      );
      return { article, unmatchedWords, relevance, wordingSimilarity, score };
    });
  return orderBy(matches, 'score', 'desc').filter(
    ({ score }, _index, [best]) => score >= MIN_SCORE_RATIO * best.score,
  );
}
