import { MIN_PAIRING_FITS } from '@corklight/core/advice/rankWines';
import type { Article } from '@corklight/core/guide/guide';
import { normalizeText } from '@corklight/core/text';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import { RELEVANCE } from '../reading/findGuideTopic';
import { ASPECT_WRITERS, describeSubject } from './aspectWriters';
import { compareSubjects } from './compareSubjects';
import { findSubjects } from './findSubjects';
import { offerArticles, quoteArticle } from './guideReplies';
import {
  acknowledgeFact,
  formatCitation,
  formatPrice,
  formatUnreadWords,
  joinParagraphs,
  joinSentences,
  type Subject,
} from './phrases';
import { listArticles, listWines, type ParsedPrompt, type ReplyRule } from './readPrompt';

function judgePairing(subjects: Subject[], prompt: ParsedPrompt): string {
  const [subject] = sortBy(subjects, ({ foodFit = 0 }) => -foodFit);
  const { foodFit = 0 } = subject;
  const [{ name, advice }] = prompt.request.dishes;
  if (foodFit >= MIN_PAIRING_FITS.high) {
    return `${formatCitation(subject)}, ${subject.taste}, is a very good match for ${name}. ${advice}`;
  }
  const alternative = listWines(prompt, 'suggestion').find(
    wine => (wine.foodFit ?? 0) >= MIN_PAIRING_FITS.high,
  );
  return joinSentences(
    `${formatCitation(subject)} ${foodFit >= MIN_PAIRING_FITS.medium ? 'will be fine with' : 'wouldn’t be my choice for'} ${name}.`,
    advice,
    alternative && `For a closer match, try ${formatCitation(alternative)}.`,
  );
}

function describeSubjects(subjects: Subject[], prompt: ParsedPrompt): string {
  const { reading, request } = prompt;
  const aspect = reading.aspect ?? 'description';
  // The oysters of "Oyster Bay" are no dish.
  const hasDish = request.dishes.some(
    ({ name }) => !subjects.some(({ title }) => normalizeText(title).includes(name)),
  );
  if (hasDish && ['food', 'verdict'].includes(aspect) && reading.request.dishes.length > 0) {
    return judgePairing(subjects, prompt);
  }
  if (subjects.length === 2 && subjects[0] === subjects[1]) {
    return `Those are two names for the same wine. ${describeSubject(subjects[0], prompt)}`;
  }
  if (subjects.length === 2 && ['comparison', 'description', 'price', 'verdict'].includes(aspect)) {
    return joinParagraphs(
      compareSubjects(subjects, reading.text),
      ...subjects.map(
        subject => `${describeSubject(subject, prompt)} Usually ${formatPrice(subject)}.`,
      ),
    );
  }
  return joinParagraphs(
    joinSentences(
      acknowledgeFact(prompt),
      subjects.some(subject => 'isGuess' in subject && subject.isGuess) &&
        reading.styleNames.length === 0 &&
        'That maker has several wines, so I’ll go by one of them.',
      request.source === 'cellar' && !('stock' in subjects[0]) && 'I don’t see it in your cellar.',
    ),
    ...subjects.map(subject => ASPECT_WRITERS[aspect](subject, prompt)),
  );
}

/** True if `article` is about both styles, as "Syrah and Shiraz are the same grape" is. */
function comparesStyles({ title, paragraphs }: Article, styleNames: string[]): boolean {
  const pairs = [styleNames, styleNames.toReversed()].map(names => names.join(' and '));
  return (
    styleNames.every(name => title.includes(name)) ||
    (paragraphs[0].includes('the same grape') && pairs.some(pair => paragraphs[0].includes(pair)))
  );
}

/** Answers a question whose every word belongs to the name of a wine or a style, or to its aspect. */
export const answerAboutSubjects: ReplyRule = prompt => {
  const { subjects, unreadWords } = findSubjects(prompt);
  const asksNothingKnown = prompt.reading.refersBack && prompt.reading.aspect === null;
  if (subjects.length === 0 || unreadWords.length > 0 || asksNothingKnown) {
    return null;
  }
  const { aspect, topic, styleNames } = prompt.reading;
  const isComparedByGuide =
    styleNames.length > 1 &&
    topic !== null &&
    comparesStyles(topic.articles[0], styleNames) &&
    /\b(?:same|just|diff\w*|vs|versus)\b/.test(prompt.reading.text);
  const isSaidInGuide =
    aspect === 'pronunciation' &&
    topic?.articles[0].id === 'saying-brands' &&
    topic.unreadWords.length === 0;
  const [article] = isComparedByGuide || isSaidInGuide ? listArticles(prompt, topic?.articles) : [];
  return article ? quoteArticle(article) : describeSubjects(subjects, prompt);
};

/** Says what it knows of a wine or a style, and that this leaves part of the question open. */
export const guessAboutSubjects: ReplyRule = prompt => {
  const { reading, readings } = prompt;
  const { text, topic, aspect } = reading;
  const { subjects, unreadWords } = findSubjects(prompt);
  const guideWords = difference(unreadWords, topic?.unreadWords ?? unreadWords);
  const isGeneric = aspect === null || aspect === 'description';
  // The guide answers "the cork of my Meiomi broke" for any wine.
  const isOnlyMentioned =
    (topic?.relevance ?? 0) >= RELEVANCE.likely &&
    guideWords.length >= (isGeneric ? 1 : unreadWords.length / 2);
  if (subjects.length === 0 || isOnlyMentioned || (isGeneric && reading !== readings[0])) {
    return null;
  }
  return joinParagraphs(
    `I’m not sure about ${formatUnreadWords(unreadWords, text) || 'that'}, but here is what I know.`,
    describeSubjects(subjects, prompt),
    guideWords.length > 0 && offerArticles(prompt, topic?.articles.slice(0, 1)),
  );
};
