import { formatCount } from '@corklight/core/text';
import type { PromptWine } from '../../../functions/src/sommelier/prompt/promptData';
import { toSecondPerson } from './findFact';
import {
  citeWine,
  describeWine,
  formatList,
  joinParagraphs,
  joinSentences,
  PRICE_NOTE,
} from './phrases';
import { listWines, type ParsedPrompt, type ReplyRule } from './readPrompt';
import { describeDishes, FOOD_QUESTION, MIN_FAIR_FOOD_FIT } from './wineReplies';

const PICK_QUESTION =
  /\b(?:wines?|bottles?|pick|recommend\w*|suggest\w*|try|buy|drink|bring|gift|start|surprise|something|anything|another|else|more|other)\b/;
const MEAL_QUESTION = /\b(?:goes|go|pairs?|drink|wine) (?:well )?with\b|\b(?:eating|cooking)\b/;
const NAME_QUESTION =
  /\b(?:tell me about|heard of|think (?:of|about)|any good|similar to|chateau|domaine)\b/;

function writePicks(prompt: ParsedPrompt): string {
  const [first, second] = listWines(prompt, 'suggestion');
  if (!first) {
    return 'I can’t find a wine in the catalog that fits. Tell me which part matters most, and I’ll look again.';
  }
  const opening = first.suitsFact ? `Since ${toSecondPerson(first.suitsFact)}, try` : 'Try';
  return joinParagraphs(
    `${opening} ${citeWine(first)}. It’s ${describeWine(first, prompt)}.`,
    second && describeAlternative(first, second, prompt),
  );
}

function describeAlternative(first: PromptWine, second: PromptWine, prompt: ParsedPrompt): string {
  const description = describeWine(second, prompt);
  if (second.suitsFact) {
    return `And since ${toSecondPerson(second.suitsFact)}, there’s ${citeWine(second)}, ${description}.`;
  }
  return description === describeWine(first, prompt)
    ? `${citeWine(second)} is another in the same style.`
    : `Or go for ${citeWine(second)}, ${description}.`;
}

function describeStock({ stock }: PromptWine, year: number): string {
  if (!stock) {
    return '';
  }
  const { quantity, vintage, drinkFrom, drinkBy } = stock;
  return joinSentences(
    `You have ${formatCount(quantity, 'bottle')}${vintage ? ` of the ${vintage}` : ''}.`,
    drinkBy !== null && drinkBy <= year && `It’s best by ${drinkBy}, so now is the time.`,
    drinkFrom !== null &&
      drinkFrom > year &&
      `It will be better from ${drinkFrom}, if you can wait.`,
  );
}

function describeMissingBottle({ cellar }: ParsedPrompt): string {
  if (cellar.isEmpty) {
    return 'Your cellar is empty, so here’s what I’d buy.';
  }
  return cellar.isPartlySearched
    ? 'I checked your newest bottles and those due soonest, and none fits. The Cellar tab can search them all. Here’s what I’d buy.'
    : 'Nothing in your cellar fits that, so here’s what I’d buy.';
}

export const pickFromCellar: ReplyRule = prompt => {
  if (!prompt.request.isAboutCellar) {
    return null;
  }
  const isFit = ({ foodFit = 100 }: PromptWine) => foodFit >= MIN_FAIR_FOOD_FIT;
  const [first, ...others] = listWines(prompt, 'cellar');
  if (!first) {
    return joinParagraphs(describeMissingBottle(prompt), writePicks(prompt));
  }
  const second = others.find(wine => isFit(wine) && (wine.stock?.drinkFrom ?? 0) <= prompt.year);
  return joinParagraphs(
    prompt.request.foods.at(0)?.advice,
    joinSentences(
      isFit(first)
        ? `From your cellar, I’d open ${citeWine(first)}.`
        : `Nothing in your cellar is ideal, but ${citeWine(first)} comes closest.`,
      `It’s ${describeWine(first, prompt)}.`,
      describeStock(first, prompt.year),
    ),
    second && `You also have ${citeWine(second)}, ${describeWine(second, prompt)}.`,
  );
};

export const pickFromCatalog: ReplyRule = prompt => {
  const { question, request, statedFact, mentionsPrice } = prompt;
  const food = request.foods.at(0);
  const [firstWine] = listWines(prompt, 'suggestion');
  if (
    !food &&
    request.asksFor &&
    FOOD_QUESTION.test(question) &&
    firstWine?.serving &&
    /^what (?:food|goes|should|can|do|to)\b/.test(question)
  ) {
    return describeDishes(firstWine, prompt);
  }
  const isUnknownName = NAME_QUESTION.test(question) && !request.similarTo && !food;
  const isUnknownMeal = MEAL_QUESTION.test(question) && !food && !request.asksFor;
  const statesDislike = /\b(?:no|not|too|less|without)\b/.test(question) && request.avoids;
  const hasRequest = request.asksFor || request.similarTo || food || statesDislike || statedFact;
  if (!(
    hasRequest ||
    mentionsPrice ||
    isUnknownName ||
    isUnknownMeal ||
    PICK_QUESTION.test(question)
  )) {
    return null;
  }
  return joinParagraphs(
    joinSentences(
      statedFact && `Got it: ${toSecondPerson(statedFact)}.`,
      mentionsPrice && PRICE_NOTE,
      isUnknownName &&
        'I can’t find that one in the catalog, so I won’t guess about it. Here’s what I do know.',
      isUnknownMeal &&
        'I don’t know that dish. Tell me its main ingredient or sauce, and I’ll match it. Until then, here’s a safe bet.',
      food?.advice,
      request.similarTo && `These come closest to ${citeWine({ id: request.similarTo })}.`,
      request.notFound &&
        `I found no ${request.asksFor} in the catalog that suits you, so these are the nearest.`,
      request.avoids && `I’ve left out ${formatList(request.avoids)} wines.`,
    ),
    writePicks(prompt),
    !prompt.palate &&
      !hasRequest &&
      'Take the palate quiz on Discover, and I’ll tune my picks to your taste.',
  );
};
