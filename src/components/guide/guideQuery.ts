import type { Article } from '@corklight/core/guide/guide';
import { searchGuide } from '@corklight/core/guide/searchGuide';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';

const MIN_RELEVANCE = 0.5;
const QUESTION_PATTERN = /^(whats?|why|how|when|which|is|are|does|do|should)\b|\?$/i;

/** Whether a catalog search is a question or a single wine term, such as "tannin". */
export function isGuideQuery(text: string): boolean {
  const isGlossaryWord = !text.includes(' ') && findGlossaryEntries(text).length > 0;
  return isGlossaryWord || QUESTION_PATTERN.test(text);
}

export function findRelevantArticle(text: string): Article | null {
  const match = searchGuide(text).at(0);
  return match && match.relevance >= MIN_RELEVANCE ? match.article : null;
}
