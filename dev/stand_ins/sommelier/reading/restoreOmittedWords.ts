import { findPreviousArticle, type Focus } from './focus';
import { extractCellarOrder } from './parseCellarRequest';
import { tokenizeMessage } from './tokenizeMessage';

/** The quality that "it" and "that" stand for after each article. */
const QUALITIES_BY_ARTICLE_ID: Partial<Record<string, string>> = {
  tannin: 'tannin',
  acidity: 'acid',
  oak: 'oak',
  buttery: 'oak',
  sugar: 'sugar',
  sulfites: 'sulfites',
  calories: 'calories',
  'alcohol-level': 'alcohol',
  'alcohol-burn': 'alcohol',
};
const BARE_QUANTITY =
  /\b((?:has|have|with|without) (?:a lot|much|less|fewer|more|the most|the least|the fewest))(?: of (?:it|that|them))?\W*$/i;
const ABSENCE =
  /\b(?:(?:that|which) (?:do|does|wo)n[’']?t (?:do|have)|without) (?:that|it|them|this)\b/i;
const DISLIKE =
  /\b(?:I (?:think I )?)?(?:do ?n[’']?t like|hate) (?:that|it|them)(?: feeling| taste)?\b\W*/i;
const RANKING_QUESTION =
  /^(?:and |so |ok )?(?:whats the|what is the|which|any|the)\b(?!.*\b(?:world|ever|first one)\b)/;

/** Writes out what "which have less of it?" omits after tannin, and "what's the oldest?" after the cellar. */
export function restoreOmittedWords(question: string, focus: Focus): string {
  const text = tokenizeMessage(question).join(' ');
  const isCellarInFocus = focus.referent === 'wines' && focus.request?.source === 'cellar';
  if (
    isCellarInFocus &&
    RANKING_QUESTION.test(text) &&
    extractCellarOrder(text).cellarOrder !== 'best'
  ) {
    return `${text} in my cellar`;
  }
  if (
    focus.previous.request.exclusions.length > 0 &&
    /^n?or\b(?!.*\b(?:maybe|should|what|how|is)\b)/.test(text)
  ) {
    return text.replace(/^n?or/, 'and not');
  }
  const quality = QUALITIES_BY_ARTICLE_ID[findPreviousArticle(focus)?.id ?? ''];
  if (!quality) {
    return question;
  }
  return ABSENCE.test(question)
    ? `recommend ${question.replace(DISLIKE, '').replace(ABSENCE, `with less ${quality}`)}`
    : question
        .replace(DISLIKE, `something with less ${quality}, `)
        .replace(BARE_QUANTITY, `$1 ${quality}`);
}
