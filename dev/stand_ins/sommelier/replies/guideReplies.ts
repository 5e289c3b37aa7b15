import type { Article } from '@corklight/core/guide/guide';
import { findGlossaryEntries, type GlossaryEntry } from '@corklight/core/knowledge/glossary';
import { normalizeText, tokenizeText } from '@corklight/core/text';
import uniqBy from 'lodash/uniqBy';
import { RELEVANCE, selectParagraphs } from '../reading/findGuideTopic';
import { findAlternative } from '../reading/findIntroduction';
import { tokenizeMessage } from '../reading/tokenizeMessage';
import {
  acknowledgeFact,
  formatCitation,
  formatUnreadWords,
  joinParagraphs,
  joinSentences,
} from './phrases';
import { listArticles, type ParsedPrompt, type ReplyRule } from './readPrompt';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);
const GUEST_COUNT =
  /\b(?:(\d{1,3}) (?:\w+ )?(?:people|person|guests|adults|friends|ladies|of us)|(?:for|of) (?:about )?(\d{1,3})\b(?! hours?| dollars| bucks))/;
/** The number of guests is looked for in this many of the member's latest messages. */
const GUEST_COUNT_MESSAGE_COUNT = 3;

function parseGuestCount(message: string): number {
  const text = tokenizeMessage(message)
    .map(token => (NUMBER_WORDS.includes(token) ? NUMBER_WORDS.indexOf(token) : token))
    .join(' ');
  return Number(GUEST_COUNT.exec(text)?.slice(1).find(Boolean));
}

/** Applies the guide's rule of thumb to the number of guests that the member named. */
function calculateAmount({ reading: { topic }, memberMessages }: ParsedPrompt): string | null {
  const guestCount =
    memberMessages.slice(-GUEST_COUNT_MESSAGE_COUNT).map(parseGuestCount).findLast(Boolean) ?? 0;
  const countBottles = (bottlesPerGuest: number) => Math.ceil(guestCount * bottlesPerGuest);
  if (guestCount <= 2 || !['party-amounts', 'wedding'].includes(topic?.articles[0].id ?? '')) {
    return null;
  }
  return `For ${guestCount} wine drinkers, buy ${countBottles(0.5)} to ${countBottles(0.75)} bottles for the evening. A toast alone takes ${countBottles(1 / 8)}.`;
}

export function quoteArticle(article: ParsedPrompt['articles'][number]): string {
  return `${article.text} ${formatCitation(article)}`;
}

/** False for an article that could be read as leave to drink. */
function isSafeBesideRisk({ id, section }: Article): boolean {
  return (
    [
      'stains',
      'heat-damage',
      'traveling',
      'alcohol-in-cooking',
      'cooking-substitutes',
      'alcohol-free',
      'keepsake-bottle',
    ].includes(id) || section.id === 'faults'
  );
}

/** Quotes `articles` under their titles, so that none is taken for a direct answer. */
export function offerArticles(
  prompt: ParsedPrompt,
  articles: Article[] = [],
  lead = 'This may help, from',
) {
  const [best, runnerUp] = listArticles(prompt, articles);
  return joinParagraphs(
    best && joinParagraphs(calculateAmount(prompt), `${lead} ${formatCitation(best)}:`, best.text),
    runnerUp && `And from ${formatCitation(runnerUp)}:\n\n${runnerUp.text}`,
  );
}

/** Replies to a whole message, if any of its questions has a risk. */
export function warnOfRisks(prompts: ParsedPrompt[]): string | null {
  const prompt = prompts.find(({ reading }) => reading.risks.length > 0);
  if (!prompt) {
    return null;
  }
  const { reading, readings } = prompt;
  const risks = uniqBy(
    readings.flatMap(question => question.risks),
    'article',
  );
  const [topicArticle] = reading.topic?.articles ?? [];
  const isOtherTopicLikely =
    (reading.topic?.relevance ?? 0) >= RELEVANCE.likely && isSafeBesideRisk(topicArticle);
  const warnings = risks.flatMap(({ subject, article }) => [
    article !== topicArticle && `In case this is about ${subject}, please read this first.`,
    ...listArticles(prompt, [article]).map(quoteArticle),
  ]);
  const [alternative] = listArticles(prompt, [findAlternative(reading.request)]);
  if (alternative) {
    return joinParagraphs(...warnings, quoteArticle(alternative));
  }
  return joinParagraphs(
    ...warnings,
    isOtherTopicLikely && offerArticles(prompt, [topicArticle]),
    (readings.length > 1 || reading.form === 'request') &&
      'That matters more than the rest of your message, so I’ll leave it there.',
  );
}

/** Names the alias that `text` uses, so that "Lees" is seen to answer a question about "sur lie". */
function formatDefinition({ term, aliases, explanation }: GlossaryEntry, text: string): string {
  const usedName = [term, ...aliases].find(name => text.includes(normalizeText(name))) ?? term;
  return `${usedName === term ? term : `${term} (“${usedName}”)`}: ${explanation}`;
}

/** Defines the glossary terms of a question that asks nothing else, unless its article explains them. */
export const defineTerms: ReplyRule = ({
  reading: { text, aspect, topic, unreadSubjectWords },
}) => {
  const entries = findGlossaryEntries(text);
  const termWords = entries
    .flatMap(({ term, aliases }) => [term, ...aliases])
    .flatMap(tokenizeText);
  const articleText = normalizeText(topic?.articles[0].paragraphs.join(' ') ?? '');
  const isDefinition =
    aspect === 'description' &&
    /\b(?:whats?|means?)\b/.test(text) &&
    unreadSubjectWords.every(word => termWords.includes(word) || /^means?$/.test(word));
  return isDefinition && entries.some(({ term }) => !articleText.includes(normalizeText(term)))
    ? joinParagraphs(...entries.map(entry => formatDefinition(entry, text)))
    : null;
};

export const answerFromGuide: ReplyRule = prompt => {
  const { topic, question } = prompt.reading;
  const [article] = listArticles(prompt, topic?.articles);
  if (!topic || !article) {
    return null;
  }
  if (topic.isRepeated && topic.articles.length === 1 && topic.unreadWords.length === 0) {
    const text = joinParagraphs(...selectParagraphs(article.text, question));
    return joinParagraphs(
      calculateAmount(prompt),
      `From the same article: ${quoteArticle({ ...article, text })}`,
    );
  }
  return topic.confidence === 'high'
    ? joinParagraphs(acknowledgeFact(prompt), calculateAmount(prompt), quoteArticle(article))
    : null;
};

export const guessFromGuide: ReplyRule = prompt => {
  const { topic, text } = prompt.reading;
  if (!topic) {
    return null;
  }
  const unreadWords = formatUnreadWords(
    topic.unreadWords.filter(word => text.includes(word)),
    text,
  );
  const doubt = `${unreadWords ? `I have nothing on ${unreadWords}` : 'I’m not sure that I understood'}, so this may not answer it. It’s from`;
  const offer = offerArticles(
    prompt,
    topic.articles,
    topic.confidence === 'low' ? doubt : undefined,
  );
  return offer && joinSentences(acknowledgeFact(prompt), offer);
};
