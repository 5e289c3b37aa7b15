import type { PromptWine } from '../../../functions/src/sommelier/prompt/promptData';
import { toSecondPerson } from './findFact';
import {
  citeWine,
  describeStock,
  describeWine,
  formatList,
  joinParagraphs,
  joinSentences,
  PRICE_NOTE,
} from './phrases';
import { listWines, type ParsedPrompt, type ReplyRule } from './readPrompt';
import { describeDishes, MIN_FAIR_FOOD_FIT } from './wineReplies';

const PICK_QUESTION =
  /\b(?:wines?|bottles?|pick|recommend\w*|suggest\w*|try|buy|get|yes|sure|drink|bring|gift|start|surprise|something|anything|another|else|more|other)\b/;
const MEAL_QUESTION =
  /\b(?:goes|go|pairs?|drink|wine) (?:well )?with\b(?! (?:no|less|low)\b)|\b(?:eating|cooking)\b/;
const NAME_QUESTION =
  /\b(?:tell me about|heard of|think (?:of|about)|any good|similar to|chateau|domaine)\b/;
const DISH_QUESTION = /^what (?:food|dish|goes|pairs|(?:should i|can i|to) (?:eat|cook|serve))\b/;
const NEGATION =
  /\b(?:no|not|nothing|isnt|dont(?! know)|too|less|without|hates?|anything but|headaches?)\b/;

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
    prompt.mealAdvice,
    joinSentences(
      isFit(first)
        ? `From your cellar, I’d open ${citeWine(first)}.`
        : `Nothing in your cellar is ideal, but ${citeWine(first)} comes closest.`,
      `It’s ${describeWine(first, prompt)}.`,
      describeStock(first, prompt),
    ),
    second && `You also have ${citeWine(second)}, ${describeWine(second, prompt)}.`,
  );
};

export const suggestDishes: ReplyRule = prompt => {
  const { question, request } = prompt;
  const wine = listWines(prompt, 'suggestion').at(0);
  const asksForDishes =
    DISH_QUESTION.test(question) && request.asksFor && request.foods.length === 0;
  return asksForDishes && wine?.serving ? describeDishes(wine, prompt) : null;
};

/** Admits a wine or dish that the prompt has no data on, rather than guess. */
export const admitUnknown: ReplyRule = prompt => {
  const { question, request } = prompt;
  if (request.similarTo || request.foods.length > 0) {
    return null;
  }
  if (NAME_QUESTION.test(question)) {
    return joinParagraphs(
      'I can’t find that wine in the catalog, so I won’t guess. If you have the bottle, try its label in the Scan tab.',
      request.asksFor && writePicks(prompt),
    );
  }
  return MEAL_QUESTION.test(question) && !request.asksFor
    ? 'Tell me the main ingredient or sauce of the dish, and I’ll find a wine to match.'
    : null;
};

function writeIntroduction(prompt: ParsedPrompt): string {
  const { question, request, statedFact, mentionsPrice, mealAdvice } = prompt;

  const explainsOmission = request.notFound || NEGATION.test(question);
  return joinSentences(
    statedFact && `Got it: ${toSecondPerson(statedFact)}.`,
    mentionsPrice && PRICE_NOTE,
    mealAdvice,
    request.similarTo && `These come closest to ${citeWine({ id: request.similarTo })}.`,
    explainsOmission && request.avoids && `I’ve left out ${formatList(request.avoids)} wines.`,
    request.notFound && `I found no match for “${request.asksFor}”, so these are the nearest.`,
  );
}

export const pickFromCatalog: ReplyRule = prompt => {
  const introduction = writeIntroduction(prompt);
  const isOpenRequest = !introduction && !prompt.request.asksFor;
  if (isOpenRequest && !PICK_QUESTION.test(prompt.question)) {
    return null;
  }
  return joinParagraphs(
    introduction,
    writePicks(prompt),
    isOpenRequest &&
      !prompt.palate &&
      'Take the palate quiz on Discover, and I’ll tune my picks to your taste.',
  );
};
