import { MIN_PAIRING_FITS } from '@corklight/core/advice/rankWines';
import { findFoods } from '@corklight/core/knowledge/foods';
import { suggestStyles } from '@corklight/core/knowledge/stylesForFoods';
import type { Condition } from '../../../../functions/src/sommelier/grounding/criteria';
import { formatWineKind } from '../../../../functions/src/sommelier/plan/plan';
import type { PromptWine } from '../../../../functions/src/sommelier/prompt/promptData';
import { toSecondPerson } from '../reading/findFact';
import { findUnrecordedTopic, isLikely } from '../reading/findGuideTopic';
import { findIntroduction } from '../reading/findIntroduction';
import { parsePreferences } from '../reading/parsePreferences';
import { hasConditions } from '../reading/readQuestion';
import { answerFromCellar, describeMissingBottle } from './cellarReplies';
import { describeMeal, describeReading, describeUnreadWords } from './describeRequest';
import { offerArticles } from './guideReplies';
import {
  acknowledgeFact,
  describeWine,
  formatCitation,
  formatList,
  formatPrice,
  joinParagraphs,
  joinSentences,
} from './phrases';
import { listArticles, listWines, type ParsedPrompt, type ReplyRule } from './readPrompt';

const CLASSIC_STYLE_COUNT = 3;
const RESTAURANT_ORDER = /^(?=.*\border\b).*\b(?:restaurant|steak ?house|bistro|bar|eating out)\b/;

function findLikeFact({ suitsLike }: PromptWine, { facts }: ParsedPrompt): string | undefined {
  return facts.findLast(fact =>
    parsePreferences(fact).styles.some(kind => formatWineKind(kind) === suitsLike),
  );
}

function countPicks(text: string): number {
  if (/\b(?:just|only) (?:\w+ me |pick )?one\b/.test(text)) {
    return 1;
  }
  return /\b(?:[3-5]|three|four|five|a few|several) (?!people|guests|friends|of us)/.test(text)
    ? 3
    : 2;
}

/** Answers "red or white?" by the best pick of each. */
function chooseColor(prompt: ParsedPrompt): string {
  const [red, white] = ['red', 'white'].map(
    type => listWines(prompt, 'suggestion').find(wine => wine.type === type)?.foodFit ?? 0,
  );
  if (!/\b(?:red or white|white or red)\b/.test(prompt.reading.text) || red + white === 0) {
    return '';
  }
  return Math.min(red, white) >= MIN_PAIRING_FITS.high
    ? 'Either works.'
    : `I’d go ${red > white ? 'red' : 'white'}.`;
}

function writePicks(prompt: ParsedPrompt): string {
  const [first, ...others] = listWines(prompt, 'suggestion').slice(
    0,
    countPicks(prompt.reading.text),
  );
  if (!first) {
    return 'I can’t find a bottle in the catalog that fits, so it’s one to ask a wine shop about.';
  }
  const describePick = (wine: PromptWine) =>
    joinSentences(
      `${describeWine(wine, prompt)}, usually ${formatPrice(wine)}.`,
      prompt.request.alcohol === 'low' && `It has ${wine.abv}% alcohol.`,
    );
  const likeFact = findLikeFact(first, prompt);
  return joinParagraphs(
    joinSentences(
      `${likeFact ? `Since ${toSecondPerson(likeFact)}, try` : 'Try'} ${formatCitation(first)}.`,
      `It’s ${describePick(first)}`,
      first.warning,
    ),
    ...others.map(wine =>
      wine.style === first.style
        ? `${formatCitation(wine)} is another in the same style, usually ${formatPrice(wine)}.`
        : joinSentences(`Or go for ${formatCitation(wine)}, ${describePick(wine)}`, wine.warning),
    ),
  );
}

function describeUnmet(conditions: Condition[], { request }: ParsedPrompt): string {
  const sentences: Record<Condition, string> = {
    alcohol: request.alcohol === 'low' ? 'I found none that is low in alcohol.' : '',
    styles: `I found no match for “${request.styles}”, so these are the nearest.`,
    price: 'I found nothing at that price, so these come closest.',
    dishes: 'None of these is a natural match for the food, but they come closest.',
  };
  return joinSentences(...conditions.map(condition => sentences[condition]));
}

function pickFromCellar(prompt: ParsedPrompt): string {
  return (
    answerFromCellar(prompt) ??
    joinParagraphs(
      joinSentences(describeMeal(prompt), describeMissingBottle(prompt)),
      writePicks(prompt),
    )
  );
}

function pickFromCatalog(prompt: ParsedPrompt): string {
  const { request, reading, palate } = prompt;
  const [article] = listArticles(prompt, [findIntroduction(reading)]);
  const ownedWine =
    request.unmet.cellar.length === 0 &&
    listWines(prompt, 'cellar').find(
      ({ foodFit = 0, stock }) =>
        foodFit >= MIN_PAIRING_FITS.high && stock?.drinkWindow.status !== 'hold',
    );
  const reply = joinParagraphs(
    joinSentences(
      article ? article.text.split('\n')[0] : describeMeal(prompt),
      request.resembles &&
        `These come closest to ${request.resembles.name}${request.isCheaper ? ' for less' : ''}.`,
      describeUnmet(request.unmet.catalog, prompt),
    ),
    writePicks(prompt),
    RESTAURANT_ORDER.test(reading.text) &&
      'If the list doesn’t have these, ask for the same style. Restaurants charge two to three times these shop prices.',
    ownedWine &&
      describeMeal(prompt) &&
      `Or skip the shop: ${formatCitation(ownedWine)} in your cellar suits it too.`,
    !palate &&
      !hasConditions(reading.request) &&
      'Take the palate quiz on Discover, and I’ll tune my picks to your taste.',
  );
  return joinSentences(reply, article && formatCitation(article));
}

/** A plan holds one request, the last of the message. */
function answerUnplannedRequest({ reading, request }: ParsedPrompt): string {
  const [dish] = reading.request.dishes;
  if (!dish || request.dishes.some(({ name }) => name === dish)) {
    return `I pick for one request at a time, so ask “${reading.question}” again if these don’t cover it.`;
  }
  const styles = suggestStyles(findFoods(dish), CLASSIC_STYLE_COUNT);
  return `With ${dish}, the classics are ${formatList(styles.map(({ name }) => name))}.`;
}

export const recommendBottles: ReplyRule = prompt => {
  const { reading, readings, request } = prompt;
  if (reading.intent !== 'recommend') {
    return null;
  }
  if (reading !== readings.findLast(({ intent }) => intent === 'recommend')) {
    return answerUnplannedRequest(prompt);
  }
  if (request.resembles?.isKnown === false) {
    return `I don’t know “${request.resembles.name}”, so I won’t guess. Tell me its grape or region, or what you liked about it, and I’ll find something close.`;
  }
  const { topic, unreadRequestWords } = reading;
  const isRestInGuide =
    topic !== null &&
    isLikely(topic) &&
    topic.articles[0] !== findIntroduction(reading) &&
    (topic.articles[0] === findUnrecordedTopic(reading.text) ||
      unreadRequestWords.some(
        word =>
          reading.question.toLowerCase().includes(word) &&
          !word.includes(' ') &&
          !topic.unreadWords.includes(word),
      ));
  return joinParagraphs(
    joinSentences(acknowledgeFact(prompt), chooseColor(prompt), describeReading(prompt)),
    request.source === 'cellar' ? pickFromCellar(prompt) : pickFromCatalog(prompt),
    describeUnreadWords(prompt),
    isRestInGuide && offerArticles(prompt, topic.articles.slice(0, 1)),
  );
};
