import type { Article } from '@corklight/core/guide/guide';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import { normalizeText, tokenizeText } from '@corklight/core/text';
import uniqBy from 'lodash/uniqBy';
import { findAlternative, RELEVANCE } from '../reading/findGuideTopic';
import { acknowledgeFact, formatCitation, joinParagraphs, joinSentences } from './phrases';
import { listArticles, type ParsedPrompt, type ReplyRule } from './readPrompt';

const GUEST_COUNT =
  /\b(?:(\d{1,3}) (?:\w+ )?(?:people|person|guests|adults|friends|of us)|(?:for|of|about) (\d{1,3})\b(?! hours?))/;

/** Applies the guide's rule of thumb to the number of guests in the question. */
function calculateAmount({ reading: { topic }, readings }: ParsedPrompt): string | null {
  const text = readings.map(reading => reading.text).join(' ');
  const guestCount = Number(GUEST_COUNT.exec(text)?.slice(1).find(Boolean));
  const countBottles = (bottlesPerGuest: number) => Math.ceil(guestCount * bottlesPerGuest);
  if (!(guestCount > 2) || !['party-amounts', 'wedding'].includes(topic?.articles[0].id ?? '')) {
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

/** Quotes the nearest articles under their titles, so that none is taken for a direct answer. */
export function offerArticles(prompt: ParsedPrompt, articles = prompt.reading.topic?.articles) {
  const [nearest, runnerUp] = listArticles(prompt, articles);
  return joinParagraphs(
    nearest && `The nearest article in the guide is “${nearest.title}”:`,
    nearest && calculateAmount(prompt),
    nearest && quoteArticle(nearest),
    runnerUp &&
      `Or you may mean “${runnerUp.title}”: ${runnerUp.text.split('\n')[0]} ${formatCitation(runnerUp)}`,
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
    ? joinParagraphs(...entries.map(({ term, explanation }) => `${term}: ${explanation}`))
    : null;
};

export const answerFromGuide: ReplyRule = prompt => {
  const { topic } = prompt.reading;
  const [article] = listArticles(prompt, topic?.articles);
  return topic?.isCertain && article
    ? joinParagraphs(acknowledgeFact(prompt), calculateAmount(prompt), quoteArticle(article))
    : null;
};

export const guessFromGuide: ReplyRule = prompt => {
  const { reading, readings } = prompt;
  const { topic } = reading;
  const isQuotedAbove = readings
    .slice(0, readings.indexOf(reading))
    .some(
      earlier => earlier.intent === 'guide' && earlier.topic?.articles[0] === topic?.articles[0],
    );
  if (topic && isQuotedAbove) {
    return `The same article is the nearest that I have for “${reading.question}”`;
  }
  const offer = offerArticles(prompt);
  const isDoubtful =
    topic && topic.relevance < RELEVANCE[topic.unreadWords.length > 0 ? 'good' : 'likely'];
  return (
    offer &&
    joinSentences(
      acknowledgeFact(prompt),
      isDoubtful && 'I’m not sure that this answers it.',
      offer,
    )
  );
};
