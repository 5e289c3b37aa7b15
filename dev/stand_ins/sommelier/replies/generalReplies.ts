import { normalizeText } from '@corklight/core/text';
import { ABILITIES, findCannedReply } from '../reading/cannedReplies';
import { toSecondPerson } from '../reading/findFact';
import { CONFIDENCE, isAnswered } from '../reading/findGuideTopic';
import { asksForPick } from '../reading/readMessage';
import {
  acknowledgeFact,
  formatCitation,
  formatList,
  joinParagraphs,
  joinSentences,
} from './phrases';
import { listWines, type ParsedPrompt, type ReplyRule } from './readPrompt';

const RECALLED_FACT_COUNT = 5;
const GUEST_COUNT =
  /\b(?:(\d{1,3}) (?:\w+ )?(?:people|guests|adults|friends|of us)|(?:for|of) (\d{1,3})\b)/;

/** The prompt's copies of the articles that answer the question, best first. */
export function listArticles({ reading, articles }: ParsedPrompt): ParsedPrompt['articles'] {
  return (reading.topic?.articles ?? []).flatMap(({ title }) =>
    articles.filter(article => article.title === title),
  );
}

/** Applies the guide's rule of thumb to the number of guests in the question. */
function calculateAmount({ reading: { text, topic } }: ParsedPrompt): string | null {
  const guestCount = Number(GUEST_COUNT.exec(text)?.slice(1).find(Boolean));
  const countBottles = (bottlesPerGuest: number) => Math.ceil(guestCount * bottlesPerGuest);
  if (!(guestCount > 2) || !['party-amounts', 'wedding'].includes(topic?.articles[0].id ?? '')) {
    return null;
  }
  return /\btoast/.test(text)
    ? `A toast for ${guestCount} takes about ${countBottles(1 / 8)} bottles.`
    : `For ${guestCount} wine drinkers, buy ${countBottles(0.5)} to ${countBottles(0.75)} bottles.`;
}

function quoteArticle(prompt: ParsedPrompt): string | null {
  const articles = listArticles(prompt);
  return articles.length > 0
    ? joinSentences(articles[0].text, ...articles.map(formatCitation))
    : null;
}

export const answerCanned: ReplyRule = ({ reading }) =>
  reading.intent === 'canned' ? findCannedReply(reading.text) : null;

export const answerSafety: ReplyRule = prompt =>
  prompt.reading.intent === 'safety' ? quoteArticle(prompt) : null;

export const answerUnrecorded: ReplyRule = prompt => {
  const { reading } = prompt;
  const isAboutBottle = asksForPick(reading) || listWines(prompt, 'asked').length > 0;
  return reading.intent === 'unrecorded'
    ? joinParagraphs(
        joinSentences(
          acknowledgeFact(prompt),
          isAboutBottle && 'I can’t tell that for a particular bottle, but here is what helps.',
        ),
        quoteArticle(prompt),
      )
    : null;
};

export const describeMember: ReplyRule = ({ reading, palate, facts, loved, hated, budgetUsd }) => {
  if (reading.intent !== 'member') {
    return null;
  }
  const listTitles = (wines: typeof loved) => formatList(wines.map(({ title }) => title));
  return joinSentences(
    palate ? `Your wine type is “${palate.style}”.` : 'You haven’t taken the palate quiz yet.',
    budgetUsd !== null && `You spend up to $${budgetUsd} on a bottle.`,
    loved.length > 0 && `You enjoyed ${listTitles(loved)}.`,
    hated.length > 0 && `You didn’t like ${listTitles(hated)}.`,
    facts.length > 0
      ? `I remember that ${formatList(facts.slice(-RECALLED_FACT_COUNT).map(toSecondPerson))}.`
      : 'Tell me what you love or can’t stand, and I’ll remember it.',
  );
};

/** Defines a glossary term that the best article does not explain. */
export const explainTerm: ReplyRule = prompt => {
  const { reading } = prompt;
  const articleText = normalizeText(listArticles(prompt).at(0)?.text ?? '');
  const terms = prompt.terms.filter(({ term }) => reading.text.includes(normalizeText(term)));
  const isInArticle =
    (reading.topic?.confidence ?? 0) >= CONFIDENCE.likely &&
    terms.some(({ term }) => articleText.includes(normalizeText(term)));
  const isDefinition = /\bmeans?\b|^what(?:s| is| are) (?:an? )?\w+(?: \w+)?$/.test(reading.text);
  return terms.length > 0 && isDefinition && !isInArticle
    ? joinParagraphs(...terms.map(({ term, explanation }) => `${term}: ${explanation}`))
    : null;
};

export const admitUnknownWine: ReplyRule = ({ message, reading }) => {
  const { aspect, topic, otherWords, refersBack, request } = reading;
  if (
    aspect === null ||
    (isAnswered(topic) && (topic?.confidence ?? 0) >= CONFIDENCE.likely) ||
    request.dishes.length > 0 ||
    request.resembles
  ) {
    return null;
  }
  if (refersBack && otherWords.length === 0) {
    return 'Which wine do you mean? Tell me its name.';
  }
  const hasUnknownName = otherWords.some(word =>
    message.includes(` ${word[0].toUpperCase()}${word.slice(1)}`),
  );
  return hasUnknownName && !asksForPick(reading)
    ? 'I don’t know that name, and it isn’t in the catalog, so I won’t guess. If it’s a bottle in front of you, try its label in the Scan tab.'
    : null;
};

/** Answers only on strong evidence. Otherwise it says that it isn't sure, and names what is nearest. */
export const answerFromGuide: ReplyRule = prompt => {
  const articles = listArticles(prompt);
  if (!prompt.reading.topic || articles.length === 0) {
    return null;
  }
  const { evidence } = prompt.reading.topic;
  const titles = articles.map(({ title }) => `“${title}”`);
  if (evidence === 'weak') {
    return joinSentences(
      acknowledgeFact(prompt),
      `I’m not sure about that one. The nearest I have in the guide ${titles.length > 1 ? 'are' : 'is'} ${formatList(titles)}.`,
      'If that isn’t it, try asking in other words.',
      ...articles.map(formatCitation),
    );
  }
  return joinParagraphs(
    calculateAmount(prompt) ??
      (evidence === 'partial' &&
        `I’m not sure that this answers it, but the nearest article is ${titles[0]}.`),
    quoteArticle(prompt),
  );
};

export function admitIgnorance(prompt: ParsedPrompt): string {
  return (
    acknowledgeFact(prompt) ||
    `I don’t know the answer to that one, and I’d rather not guess. ${ABILITIES}`
  );
}
