import { parseListCell } from '../knowledge/tables/rows';
import type { ArticleRow } from './articleRow';
import { BASICS_ROWS } from './articles/basics';
import { BUYING_ROWS } from './articles/buying';
import { FAULTS_ROWS } from './articles/faults';
import { FOOD_ROWS } from './articles/food';
import { HEALTH_ROWS } from './articles/health';
import { KINDS_ROWS } from './articles/kinds';
import { LABELS_ROWS } from './articles/labels';
import { OCCASIONS_ROWS } from './articles/occasions';
import { OPENING_ROWS } from './articles/opening';
import { RESTAURANTS_ROWS } from './articles/restaurants';
import { SERVING_ROWS } from './articles/serving';
import { STORING_ROWS } from './articles/storing';
import { TASTING_ROWS } from './articles/tasting';

const NEXT_ARTICLE_COUNT = 3;

const SECTIONS = [
  { id: 'basics', label: 'Getting started', rows: BASICS_ROWS },
  { id: 'tasting', label: 'Tasting', rows: TASTING_ROWS },
  { id: 'opening', label: 'Opening', rows: OPENING_ROWS },
  { id: 'serving', label: 'Serving', rows: SERVING_ROWS },
  { id: 'storing', label: 'Storing', rows: STORING_ROWS },
  { id: 'faults', label: 'Is it off?', rows: FAULTS_ROWS },
  { id: 'restaurants', label: 'Eating out', rows: RESTAURANTS_ROWS },
  { id: 'buying', label: 'Buying', rows: BUYING_ROWS },
  { id: 'occasions', label: 'Parties and gifts', rows: OCCASIONS_ROWS },
  { id: 'labels', label: 'Label words', rows: LABELS_ROWS },
  { id: 'kinds', label: 'Kinds of wine', rows: KINDS_ROWS },
  { id: 'food', label: 'Food and cooking', rows: FOOD_ROWS },
  { id: 'health', label: 'Diet and health', rows: HEALTH_ROWS },
] as const;

export type GuideSectionId = (typeof SECTIONS)[number]['id'];

export interface GuideSection {
  id: GuideSectionId;
  label: string;
}

export interface Article extends Omit<ArticleRow, 'phrasings'> {
  section: GuideSection;
  phrasings: string[];
}

export const GUIDE_SECTIONS: readonly GuideSection[] = SECTIONS;

/** In reading order. */
export const ARTICLES: Article[] = SECTIONS.flatMap(({ rows, ...section }) =>
  rows.map(row => ({ ...row, section, phrasings: parseListCell(row.phrasings) })),
);

const ARTICLES_BY_ID = new Map(ARTICLES.map(article => [article.id, article]));

/** Returns null for an unknown id, such as one from a newer release. */
export function getArticle(articleId: string): Article | null {
  return ARTICLES_BY_ID.get(articleId) ?? null;
}

export function listSectionArticles(sectionId: GuideSectionId): Article[] {
  return ARTICLES.filter(({ section }) => section.id === sectionId);
}

/** The articles that follow `article` in its section, which wraps around. */
export function listNextArticles(article: Article): Article[] {
  const articles = listSectionArticles(article.section.id);
  const index = articles.indexOf(article);
  return [...articles.slice(index + 1), ...articles.slice(0, index)].slice(0, NEXT_ARTICLE_COUNT);
}

export function formatArticleText({ paragraphs }: Article): string {
  return paragraphs.join('\n\n');
}
