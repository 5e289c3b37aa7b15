import { MIN_PAIRING_FITS } from '@corklight/core/advice/rankWines';
import { findFoods } from '@corklight/core/knowledge/foods';
import { suggestStyles } from '@corklight/core/knowledge/stylesForFoods';
import { formatCount } from '@corklight/core/text';
import { WINE_TYPE_LABELS, WINE_TYPES } from '@corklight/core/wine';
import compact from 'lodash/compact';
import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import type { Condition } from '../../../../functions/src/sommelier/grounding/criteria';
import { formatWineKind } from '../../../../functions/src/sommelier/plan/plan';
import type { PromptWine } from '../../../../functions/src/sommelier/prompt/promptData';
import { toSecondPerson } from '../reading/findFact';
import { findIntroduction, RELEVANCE } from '../reading/findGuideTopic';
import { parsePreferences } from '../reading/parsePreferences';
import { DUE_QUESTION } from '../reading/parseRequest';
import { hasConditions } from '../reading/readQuestion';
import { offerArticles } from './guideReplies';
import {
  acknowledgeFact,
  describeStock,
  describeWine,
  formatCitation,
  formatList,
  formatPrice,
  formatUnreadWords,
  joinParagraphs,
  joinSentences,
} from './phrases';
import { listArticles, listWines, type ParsedPrompt, type ReplyRule } from './readPrompt';

const CLASSIC_STYLE_COUNT = 3;
/** The plan cannot order the cellar by age or price. */
const CELLAR_RANKING =
  /\b(?:oldest|newest|youngest|cheapest|priciest|fanciest|most (?:expensive|valuable)|worth(?! open| drink))\b/;
const BEST_BOTTLE = /\b(?:best|nicest) (?:bottle|wine)\b/;

/** Says which conditions the picks go by, and which words of the request they do not. */
function describeReading({ reading }: ParsedPrompt): string {
  const { styles, exclusions, minPriceUsd, maxPriceUsd, dishes } = reading.request;
  const conditions = compact([
    styles.map(formatWineKind).join(' or '),
    ...exclusions.map(kind => `${kind.name ? 'no' : 'not'} ${formatWineKind(kind)}`),
    joinSentences(
      minPriceUsd !== null && `from $${minPriceUsd}`,
      maxPriceUsd !== null && `up to $${maxPriceUsd}`,
    ),
    dishes.length > 0 && `with ${formatList(dishes)}`,
  ]);
  const isPartlyRead = reading.unreadRequestWords.length > 0;
  return joinSentences(
    isPartlyRead &&
      `I couldn’t take ${formatUnreadWords(reading.unreadRequestWords, reading.text)} into account, so check that these fit.`,
    !hasConditions(reading.request) &&
      reading.request.source === 'catalog' &&
      'I take it that you’d like a bottle, with no particular food or style in mind.',
    conditions.length > (isPartlyRead || exclusions.length > 0 ? 0 : 1) &&
      `I’ve gone by: ${conditions.join(', ')}.`,
  );
}

function findLikeFact({ suitsLike }: PromptWine, { facts }: ParsedPrompt): string | undefined {
  return facts.findLast(fact =>
    parsePreferences(fact).styles.some(kind => formatWineKind(kind) === suitsLike),
  );
}

function writePicks(prompt: ParsedPrompt): string {
  const [first, second] = listWines(prompt, 'suggestion');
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
    second &&
      (second.style === first.style
        ? `${formatCitation(second)} is another in the same style, usually ${formatPrice(second)}.`
        : joinSentences(
            `Or go for ${formatCitation(second)}, ${describePick(second)}`,
            second.warning,
          )),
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

/** Empty in a follow-up that only inherits its meal. */
function describeMeal({ request, reading }: ParsedPrompt): string {
  const statedDishes = parsePreferences(reading.question).dishes;
  const dishes = request.dishes.filter(
    ({ name }) => reading.text.includes(name) || statedDishes.includes(name),
  );
  if (dishes.length > 1) {
    const [sharedStyle] = intersection(...dishes.map(({ classicStyles }) => classicStyles));
    const classics = dishes.map(({ name, classicStyles }) => `${classicStyles[0]} for the ${name}`);
    return sharedStyle
      ? `${sharedStyle} is a classic with all of that.`
      : `By the glass, I’d have ${formatList(classics)}. One bottle has to meet them halfway.`;
  }
  const excludedWords = request.exclusions.split(', ');
  const namesClassics =
    request.styles === '' && request.exclusions === '' && request.source !== 'cellar';
  return joinSentences(
    ...dishes.flatMap(({ advice, classicStyles }) => [
      !excludedWords.some(word => advice.includes(` ${word} `)) && advice,
      namesClassics && `The classics are ${formatList(classicStyles)}.`,
    ]),
  );
}

function describeInventory({ cellar }: ParsedPrompt): string {
  const { bottleCounts = {}, isPartlySearched } = cellar ?? {};
  const counts = WINE_TYPES.filter(type => bottleCounts[type]).map(
    type => `${bottleCounts[type]} ${WINE_TYPE_LABELS[type].toLowerCase()}`,
  );
  return `You have ${isPartlySearched ? 'at least ' : ''}${formatCount(sum(Object.values(bottleCounts)), 'bottle')}: ${formatList(counts)}.`;
}

function describeMissingBottle({ cellar }: ParsedPrompt): string {
  if (!cellar || Object.keys(cellar.bottleCounts).length === 0) {
    return 'Your cellar is empty, so here’s what I’d buy.';
  }
  return cellar.isPartlySearched
    ? 'I checked your newest bottles and those due soonest, and none fits. The Cellar tab can search them all. Here’s what I’d buy.'
    : 'Nothing in your cellar fits that, so here’s what I’d buy.';
}

function pickFromCellar(prompt: ParsedPrompt): string {
  const { reading, request, cellar } = prompt;
  const asksForDue = DUE_QUESTION.test(reading.text);
  const wines = listWines(prompt, 'cellar');
  const [first, ...others] = asksForDue
    ? sortBy(wines, ({ stock }) => stock?.drinkWindow.byYear)
    : wines;
  if (!first || request.unmet.cellar.length > 0) {
    return joinParagraphs(
      joinSentences(describeMeal(prompt), describeMissingBottle(prompt)),
      writePicks(prompt),
    );
  }
  if (CELLAR_RANKING.test(reading.text)) {
    return `${describeInventory(prompt)} I can’t rank or value them by age or price, but you can sort them in the Cellar tab.`;
  }
  const readyWines = others
    .filter(({ stock }) => stock?.drinkWindow.status !== 'hold')
    .filter(({ foodFit }) => foodFit === undefined || foodFit >= MIN_PAIRING_FITS.high)
    .slice(0, 2);
  const asksForInventory =
    !hasConditions(reading.request) && !/\b(?:open|drink)/.test(reading.text);
  return joinParagraphs(
    joinSentences(
      describeMeal(prompt),
      asksForInventory && describeInventory(prompt),
      asksForInventory &&
        BEST_BOTTLE.test(reading.text) &&
        'I take the best to be the one that you’d enjoy most now, whatever it cost.',
      asksForDue && cellar?.dueBottleCount === 0 && 'Nothing is urgent.',
    ),
    `From your cellar, I’d open ${formatCitation(first)}, ${describeWine(first, prompt)}. ${describeStock(first)}`,
    readyWines.length > 0 && `You also have ${formatList(readyWines.map(formatCitation))}.`,
  );
}

function pickFromCatalog(prompt: ParsedPrompt): string {
  const { request, reading, palate } = prompt;
  const [article] = listArticles(prompt, [findIntroduction(reading.request, reading.text)]);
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
    topic.relevance >= RELEVANCE.likely &&
    topic.articles[0] !== findIntroduction(reading.request, reading.text) &&
    unreadRequestWords.some(word => !topic.unreadWords.includes(word));
  return joinParagraphs(
    joinSentences(acknowledgeFact(prompt), describeReading(prompt)),
    request.source === 'cellar' ? pickFromCellar(prompt) : pickFromCatalog(prompt),
    isRestInGuide && offerArticles(prompt, topic.articles.slice(0, 1)),
  );
};
