import { TASTE_AXES, type Taste } from '@corklight/core/taste';
import { TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import lowerFirst from 'lodash/lowerFirst';
import sortBy from 'lodash/sortBy';
import type { PromptWine } from '../../../functions/src/sommelier/prompt/promptData';
import {
  citeWine,
  describeStock,
  describeWine,
  joinParagraphs,
  joinSentences,
  listTermNotes,
  PRICE_NOTE,
} from './phrases';
import { listWines, type ParsedPrompt, type ReplyRule } from './readPrompt';

const MIN_NOTICEABLE_GAP = 0.25;
const MIN_STRONG_MATCH = 88;
const MIN_FAIR_MATCH = 75;
export const MIN_FAIR_FOOD_FIT = 65;

const COMPARISON_QUESTION = /\b(?:compare|differ|difference|different from|vs|versus|same as)\b/;
const CHOICE_QUESTION = /\bwhich (?:one|is|of)\b|\bbetter\b/;
const BACK_REFERENCE =
  /\b(?:it|(?:that|this) (?:one|wine|bottle)|the (?:first|second|third|last))\b|\b(?:that|this)$|^why\b/;
const NEW_PICK_QUESTION = /\b(?:another|else|other|something|instead|too)\b/;
const FOOD_QUESTION = /\b(?:food|eat|cook|dish|goes with|go with|pairs? with|serve with)\b/;
const SERVING_QUESTION = /\b(?:serve|chill|chilled|cold|temperature|decant|fridge)\b/;

function describeDifference(firstName: string, first: Taste, second: Taste): string {
  const differences = sortBy(TASTE_AXES, axis => -Math.abs(first[axis] - second[axis]))
    .filter(axis => Math.abs(first[axis] - second[axis]) >= MIN_NOTICEABLE_GAP)
    .slice(0, 2)
    .map(axis => TASTE_VOCABULARY[axis][first[axis] > second[axis] ? 'higher' : 'lower']);
  return differences.length > 0
    ? `${firstName} is ${differences.join(' and ')}.`
    : 'They are very close in style.';
}

function describeBetterMatch(
  { match: firstMatch = 0 }: PromptWine,
  { match: secondMatch = 0 }: PromptWine,
) {
  return (
    firstMatch !== secondMatch &&
    `For your palate, I’d choose the ${firstMatch > secondMatch ? 'first' : 'second'}.`
  );
}

export const compareWines: ReplyRule = prompt => {
  const { question, terms } = prompt;
  const askedWines = listWines(prompt, 'asked');
  const isComparison = COMPARISON_QUESTION.test(question) || CHOICE_QUESTION.test(question);
  const refersToLastReply = isComparison && askedWines.length === 0 && terms.length === 0;
  const [first, second] = refersToLastReply ? listWines(prompt, 'lastReply') : askedWines;
  if (first && second) {
    return joinParagraphs(
      ...[first, second].map(wine => `${citeWine(wine)} is ${describeWine(wine, prompt)}.`),
      joinSentences(
        describeDifference('The first', first, second),
        describeBetterMatch(first, second),
        prompt.mentionsPrice && PRICE_NOTE,
      ),
    );
  }
  if (refersToLastReply && !prompt.request.isAboutCellar && prompt.request.foods.length === 0) {
    return 'Name two wines, grapes or regions, and I’ll compare them.';
  }
  if (!isComparison || terms.length < 2 || prompt.request.foods.length > 0) {
    return null;
  }
  const [{ term, taste }, { taste: otherTaste }] = terms;
  const example =
    prompt.palate && prompt.request.asksFor ? listWines(prompt, 'suggestion').at(0) : undefined;
  return joinParagraphs(
    ...listTermNotes(prompt),
    taste && otherTaste && describeDifference(term, taste, otherTaste),
    example && `For your palate, I’d start with ${citeWine(example)}.`,
  );
};

/** Finds the wine that the question names, or to which "it" or "the second one" refers. */
function findTopicWine(prompt: ParsedPrompt): PromptWine | undefined {
  const { question, request, terms } = prompt;
  const startsNewTopic = terms.length > 0 && !/^(?:is|does|should|will|can)\b/.test(question);
  const refersBack =
    BACK_REFERENCE.test(question) && !NEW_PICK_QUESTION.test(question) && !startsNewTopic;
  if (request.similarTo) {
    return undefined;
  }
  const ordinalIndex = ['first', 'second', 'third'].findIndex(word => question.includes(word));
  const index = question.includes('the last') ? -1 : Math.max(0, ordinalIndex);
  return (
    listWines(prompt, 'asked').at(0) ??
    (refersBack ? listWines(prompt, 'lastReply').at(index) : undefined)
  );
}

function describeMatch({ match }: PromptWine): string {
  if (match === undefined) {
    return 'Take the palate quiz, and I can tell you how well it suits you.';
  }
  if (match >= MIN_STRONG_MATCH) {
    return `It matches your palate ${match}%, so I think you’ll enjoy it.`;
  }
  return match >= MIN_FAIR_MATCH
    ? `It matches your palate ${match}%: a small step from your usual, and worth a try.`
    : `It matches your palate only ${match}%, so expect something quite different from your usual.`;
}

export const describeTopicWine: ReplyRule = prompt => {
  const wine = findTopicWine(prompt);
  if (!wine) {
    return null;
  }
  const { question, request, mealAdvice } = prompt;
  const description = `${citeWine(wine)} is ${describeWine(wine, prompt)}.`;
  if (mealAdvice) {
    const isFit = (wine.foodFit ?? 0) >= MIN_FAIR_FOOD_FIT;
    const alternative = listWines(prompt, 'suggestion').find(
      ({ foodFit = 0 }) => foodFit >= MIN_FAIR_FOOD_FIT,
    );
    return joinSentences(
      isFit
        ? `Yes, ${citeWine(wine)} should work well.`
        : `${citeWine(wine)} wouldn’t be my first choice for that.`,
      !isFit && mealAdvice,
      !isFit && alternative && `Try ${citeWine(alternative)} instead.`,
    );
  }
  if (FOOD_QUESTION.test(question)) {
    return describeDishes(wine, prompt);
  }
  if (SERVING_QUESTION.test(question)) {
    return joinSentences(`${citeWine(wine)} is ${wine.style}.`, wine.serving?.tip);
  }
  if (prompt.mentionsPrice) {
    return `I can’t see prices or shops, so I don’t know what ${citeWine(wine)} costs. ${describeMatch(wine)}`;
  }
  return joinParagraphs(
    joinSentences(prompt.statedFact && 'Noted!', description),
    joinSentences(
      !prompt.statedFact && describeMatch(wine),
      describeStock(wine, prompt),
      !wine.stock && request.isAboutCellar && 'I don’t see it in your cellar.',
    ),
  );
};

export function describeDishes(wine: PromptWine, { tier }: ParsedPrompt): string {
  const dishes = wine.serving?.foods ?? '';
  // The expert pairing has its own introduction.
  return tier === 'expert'
    ? `${citeWine(wine)} is ${wine.style}. ${dishes}`
    : `With a wine like ${citeWine(wine)}, try ${lowerFirst(dishes)}`;
}
