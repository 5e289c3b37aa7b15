import { isGuideWord } from '@corklight/core/guide/guideWords';
import { ABILITIES, findCannedReply } from '../reading/cannedReplies';
import { toSecondPerson } from '../reading/findFact';
import { mentionsWine, RELEVANCE } from '../reading/findGuideTopic';
import { acknowledgeFact, formatList, formatUnreadWords, joinSentences } from './phrases';
import type { ParsedPrompt, ReplyRule } from './readPrompt';

const RECALLED_FACT_COUNT = 5;

export const answerCanned: ReplyRule = ({ reading }) =>
  reading.intent === 'canned' ? findCannedReply(reading.text) : null;

export const describeMember: ReplyRule = ({ reading, palate, facts, loved, hated, budgetUsd }) => {
  if (reading.intent !== 'member') {
    return null;
  }
  const listTitles = (wines: typeof loved) => formatList(wines.map(({ title }) => title));
  return joinSentences(
    palate ? `Your wine type is “${palate.style}”.` : 'You haven’t taken the palate quiz yet.',
    budgetUsd !== null && `You spend up to $${budgetUsd} on a bottle.`,
    loved.length + hated.length === 0 && 'You haven’t rated a wine as a hit or a miss yet.',
    loved.length > 0 && `You enjoyed ${listTitles(loved)}.`,
    hated.length > 0 && `You didn’t like ${listTitles(hated)}.`,
    facts.length > 0
      ? `I remember that ${formatList(facts.slice(-RECALLED_FACT_COUNT).map(toSecondPerson))}.`
      : 'Tell me what you love or can’t stand, and I’ll remember it.',
  );
};

/** Asks for the wine or the dish that a question depends on and the stand-in does not know. */
export const requestClarification: ReplyRule = ({ reading, readings }) => {
  const { text, form, aspect, topic, refersBack, unreadSubjectWords, unreadRequestWords } = reading;
  const isFirstQuestion = reading === readings[0];
  if (
    refersBack &&
    isFirstQuestion &&
    aspect &&
    unreadSubjectWords.length + reading.request.dishes.length + reading.request.styles.length === 0
  ) {
    return 'Which wine do you mean? Tell me its name.';
  }
  if (
    topic &&
    (topic.relevance >= RELEVANCE.likely ||
      (topic.articles[0].section.id === 'food' && topic.unreadWords.every(isGuideWord)))
  ) {
    return null;
  }
  if (
    form === 'request' &&
    unreadRequestWords.some(word => text.split(' with ')[1]?.includes(word))
  ) {
    return 'I don’t know that dish. Tell me its main ingredient or sauce, and I’ll find a wine to match.';
  }
  if (form === 'request' && mentionsWine(text)) {
    return `I’m not sure what to pick for ${formatUnreadWords(unreadRequestWords, text)}. Tell me the food, a taste that you like or a price, and I’ll choose a bottle.`;
  }
  const unknownWords = unreadSubjectWords.filter(word => !isGuideWord(word));
  // The guide's advice on these holds for an unknown bottle too.
  const isGeneral = topic && (aspect === 'decanting' || aspect === 'serving');
  return aspect &&
    !isGeneral &&
    unknownWords.length > 0 &&
    unknownWords.length === unreadSubjectWords.length
    ? `I don’t know ${formatUnreadWords(unknownWords, text)}, so I won’t guess. Wine is my only subject: if that’s a bottle, try its label in the Scan tab.`
    : null;
};

export function admitIgnorance(prompt: ParsedPrompt): string {
  const { reading, readings } = prompt;
  if (readings.length > 1) {
    return `I don’t know the answer to “${reading.question}”`;
  }
  if (prompt.statedFact && (reading.form === 'statement' || /\bremember\b/.test(reading.text))) {
    return joinSentences(acknowledgeFact(prompt));
  }
  return joinSentences(
    acknowledgeFact(prompt),
    mentionsWine(reading.text)
      ? 'I don’t know the answer to that one, and I’d rather not guess.'
      : 'I don’t know about that. I stick to wine, so if it was a wine question, try other words.',
    ABILITIES,
  );
}
