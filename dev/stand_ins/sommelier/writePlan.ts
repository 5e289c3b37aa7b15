import { normalizeText } from '@corklight/core/text';
import uniqBy from 'lodash/uniqBy';
import {
  EMPTY_PLAN,
  formatWineKind,
  MAX_PLAN_KIND_COUNT,
  MAX_PLAN_TEXT_COUNT,
  MAX_PLAN_TEXT_LENGTH,
  type Plan,
  type WineKind,
} from '../../../functions/src/sommelier/plan/plan';
import type { PlanQuestion } from '../../../functions/src/sommelier/plan/requestPlan';
import { findFact } from './reading/findFact';
import { isAnswered } from './reading/findGuideTopic';
import { parsePreferences } from './reading/parsePreferences';
import { readConversation } from './reading/readConversation';
import type { Reading } from './reading/readMessage';

const ORDINALS = ['first', 'second', 'third'];
const PRONOUN = /^(?:it|that|this|these|those|them|the (?:first|second|third|last))\b/i;

const limitText = (text: string) => text.slice(0, MAX_PLAN_TEXT_LENGTH);
const limitTexts = (texts: string[]) => texts.slice(0, MAX_PLAN_TEXT_COUNT).map(limitText);
const limitKinds = (kinds: WineKind[]) =>
  uniqBy(kinds, formatWineKind)
    .slice(0, MAX_PLAN_KIND_COUNT)
    .map(kind => ({ ...kind, name: limitText(kind.name) }));

/** The titles to which "it", "the second one" or "which is sweeter?" refers. */
function findReferredWines(
  { text, aspect }: Reading,
  { topicWine, conversation }: PlanQuestion,
): string[] {
  if (topicWine) {
    return [topicWine];
  }
  const ordinalIndex = ORDINALS.findIndex(ordinal => text.includes(ordinal));
  const isAboutSeveral = aspect === 'comparison' || /\b(?:they|them|those|these)\b/.test(text);
  const isAboutLast = /\bthe (?:last|other)\b/.test(text);
  const minCount =
    isAboutSeveral || isAboutLast || ordinalIndex >= 0 ? Math.max(2, ordinalIndex + 1) : 1;
  const titles =
    conversation.findLast(({ wines }) => wines.length >= minCount)?.wines ??
    conversation.at(-1)?.wines ??
    [];
  const index = isAboutLast ? titles.length - 1 : Math.max(0, ordinalIndex);
  return isAboutSeveral ? titles : titles.slice(index, index + 1);
}

/** The title in the last reply that "the Malbec" names. */
function findShortenedTitles(
  { text, styleNames }: Reading,
  { conversation }: PlanQuestion,
): string[] {
  const names = styleNames.map(normalizeText).filter(name => text.includes(`the ${name}`));
  return (conversation.at(-1)?.wines ?? []).filter(title =>
    names.some(name => normalizeText(title).includes(name)),
  );
}

function resolveResembledName(reading: Reading, question: PlanQuestion): string | null {
  const { resembles } = reading.request;
  if (resembles && /\bfavou?rites?\b/i.test(resembles)) {
    return question.lovedWines[0] ?? resembles;
  }
  return resembles && PRONOUN.test(resembles)
    ? (findReferredWines(reading, question)[0] ?? null)
    : resembles;
}

function isRequested(exclusion: WineKind, styles: WineKind[]): boolean {
  return styles.some(
    ({ name, traits }) =>
      name.includes(exclusion.name) && exclusion.traits.every(trait => traits.includes(trait)),
  );
}

function planRecommendation(reading: Reading, question: PlanQuestion): Plan {
  const { request } = reading;
  const memories =
    request.recipient === 'member' ? question.facts.toReversed().map(parsePreferences) : [];
  const exclusions = [...request.exclusions, ...memories.flatMap(memory => memory.exclusions)];
  const resembles = resolveResembledName(reading, question);
  const isDinnerAtHome =
    request.source === 'catalog' &&
    request.dishes.length > 0 &&
    request.recipient === 'member' &&
    !request.skipsEarlierWines &&
    !/\b(?:order|buy|restaurant)\b/.test(reading.text);
  return {
    ...request,
    source: isDinnerAtHome ? 'both' : request.source,
    styles: limitKinds(request.styles),
    exclusions: limitKinds(exclusions.filter(kind => !isRequested(kind, request.styles))),
    likes: limitKinds(memories.flatMap(memory => memory.styles)),
    resembles: resembles && limitText(resembles),
  };
}

export function writePlan(question: PlanQuestion): Plan {
  const { message, conversation, facts, withdrawnFacts } = question;
  const isWithdrawn = (text: string) =>
    withdrawnFacts.some(fact => findFact(text, [])?.text.startsWith(fact.replace(/…$/, '')));
  const earlierMessages = conversation.filter(
    ({ role, text }) => role === 'user' && !isWithdrawn(text),
  );
  const reading = readConversation([...earlierMessages.map(({ text }) => text), message]);
  const { intent, request, refersBack, styleNames, topic } = reading;
  const referredWines =
    refersBack && styleNames.length === 0
      ? findReferredWines(reading, question)
      : findShortenedTitles(reading, question);
  const isUnanswered = intent !== 'recommend' && !isAnswered(topic);
  const mealPlan: Plan = {
    ...EMPTY_PLAN,
    source: request.dishes.length > 0 && intent !== 'safety' ? 'catalog' : 'none',
  };
  return {
    ...(intent === 'recommend' ? planRecommendation(reading, question) : mealPlan),
    dishes: limitTexts(request.dishes),
    // Unlike a model, the stand-in knows no brands, so it has the catalog look for one in the message.
    askedWines: limitTexts(referredWines.length > 0 ? referredWines : [message]),
    askedStyles: intent === 'style' || isUnanswered ? limitTexts(styleNames) : [],
    guideTopics: limitTexts([
      ...(topic?.articles.map(({ title }) => title) ?? []),
      ...(intent === 'recommend' ? [] : [message]),
    ]),
    fact: findFact(message, facts),
  };
}
