import { interleaveLists } from '@corklight/core/advice/wineLists';
import { normalizeText } from '@corklight/core/text';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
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
import { findAlternative, findIntroduction } from './reading/findIntroduction';
import { PRONOUN } from './reading/followUpCues';
import { parsePreferences } from './reading/parsePreferences';
import { BEGINNER } from './reading/parseRequest';
import { readConversation } from './reading/readConversation';
import { listOwnedStyleNames, mayNameBrand, type Reading } from './reading/readQuestion';

const PLURAL_REFERENCE =
  /\b(?:they|them|those|these|both|either|which(?! grape| country| food| glass)|two|compare|difference)\b/;
const ORDINALS = [/\b(?:the first|first one|1st)\b/, /\b(?:second|2nd)\b/, /\b(?:third|3rd)\b/];

const SMOOTH_RED_KINDS: WineKind[] = [
  { name: 'Pinot Noir', traits: [] },
  { name: 'Merlot', traits: ['smooth'] },
];
const BEGINNER_KINDS: WineKind[] = [{ name: 'Riesling', traits: ['off dry'] }, ...SMOOTH_RED_KINDS];

const limitText = (text: string) => text.slice(0, MAX_PLAN_TEXT_LENGTH);
const limitTexts = (texts: string[]) => uniq(texts).slice(0, MAX_PLAN_TEXT_COUNT).map(limitText);
const limitKinds = (kinds: WineKind[]) =>
  uniqBy(kinds, formatWineKind)
    .slice(0, MAX_PLAN_KIND_COUNT)
    .map(kind => ({ ...kind, name: limitText(kind.name) }));

/** The titles to which "it", "the second one" or "which is sweeter?" refers. */
function findReferredWines(
  { text, styleNames }: Reading,
  { topicWine, conversation }: PlanQuestion,
): string[] {
  if (topicWine) {
    return [topicWine];
  }
  const titleLists = conversation.map(({ wines }) => wines);
  if (PLURAL_REFERENCE.test(text) && styleNames.length === 0) {
    return uniq(titleLists.toReversed().flat()).slice(0, 2);
  }
  const ordinalIndex = ORDINALS.findIndex(ordinal => ordinal.test(text));
  const isAboutLast = /\bthe (?:last|other)\b/.test(text);
  const minCount = isAboutLast || ordinalIndex >= 0 ? Math.max(2, ordinalIndex + 1) : 1;
  const titles = titleLists.findLast(({ length }) => length >= minCount) ?? titleLists.at(-1) ?? [];
  return compact([titles.at(isAboutLast ? -1 : Math.max(0, ordinalIndex))]);
}

/** The title in the last reply that "the Malbec" names. */
function findShortenedTitles(
  { text, styleNames }: Reading,
  { conversation }: PlanQuestion,
): string[] {
  const names = styleNames
    .map(normalizeText)
    .filter(name => text.includes(`the ${name}`) && !text.includes(`${name} i have`));
  return (conversation.at(-1)?.wines ?? []).filter(title =>
    names.some(name => normalizeText(title).includes(name)),
  );
}

function resolveResembledName(reading: Reading, question: PlanQuestion): string | null {
  const { resembles } = reading.request;
  if (resembles && /\bfavou?rites?\b/i.test(resembles)) {
    return question.lovedWines[0] ?? null;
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

/** A first wine, or a smooth red, is one of the styles that the guide names for it. */
function listPlannedStyles({ text, request }: Reading): WineKind[] {
  const { styles, source, dishes, occasion, resembles, alcohol } = request;
  if (source === 'cellar' || dishes.length > 0 || occasion || resembles || alcohol !== 'any') {
    return styles;
  }
  return styles.length === 0 && BEGINNER.test(text)
    ? BEGINNER_KINDS
    : styles.flatMap(kind => (formatWineKind(kind) === 'smooth red' ? SMOOTH_RED_KINDS : kind));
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
    styles: limitKinds(listPlannedStyles(reading)),
    exclusions: limitKinds(exclusions.filter(kind => !isRequested(kind, request.styles))),
    likes: limitKinds(memories.flatMap(memory => memory.styles)),
    resembles: resembles && limitText(resembles),
  };
}

/** A question needs the member's bottle if it is about that, and alternatives if it is about a meal. */
function planLookup(readings: Reading[], dishes: string[]): Plan {
  const ownedNames = readings
    .filter(({ intent }) => intent === 'subject')
    .flatMap(listOwnedStyleNames);
  return ownedNames.length > 0
    ? {
        ...EMPTY_PLAN,
        source: 'cellar',
        styles: limitKinds(ownedNames.map(name => ({ name, traits: [] }))),
      }
    : { ...EMPTY_PLAN, source: dishes.length > 0 ? 'catalog' : 'none' };
}

/** The texts in which the server looks for the wines that `reading` is about. */
function listAskedWines(reading: Reading, question: PlanQuestion): string[] {
  const { intent, refersBack, topic, unreadRequestWords, unreadSubjectWords } = reading;
  const titles = refersBack
    ? findReferredWines(reading, question)
    : findShortenedTitles(reading, question);
  const unreadWords = intent === 'recommend' ? unreadRequestWords : unreadSubjectWords;
  const isReadByGuide =
    topic?.confidence === 'high' || (topic?.unreadWords.length === 0 && !mayNameBrand(reading));
  const mayNameWine = intent !== 'canned' && !isReadByGuide && unreadWords.length > 0;
  return mayNameWine ? [...titles, reading.question] : titles;
}

function listArticleTitles(reading: Reading) {
  const { risks, intent, request, topic } = reading;
  const articles = [
    intent === 'recommend' && findIntroduction(reading),
    ...(topic?.articles ?? []),
  ];
  const riskArticles = risks.flatMap(({ article }) => [article, findAlternative(request)]);
  return compact([...riskArticles, ...articles]).map(({ title }) => title);
}

export function writePlan(question: PlanQuestion): Plan {
  const { message, conversation, facts, withdrawnFacts } = question;
  const isWithdrawn = (text: string) =>
    withdrawnFacts.some(fact => findFact(text, [])?.text.startsWith(fact.replace(/…$/, '')));
  const earlierMessages = conversation.filter(
    ({ role, text }) => role !== 'user' || !isWithdrawn(text),
  );
  const readings = readConversation([...earlierMessages, { role: 'user', text: message }]);
  const safeReadings = readings.some(({ risks }) => risks.length > 0) ? [] : readings;
  const requestReading = safeReadings.findLast(({ intent }) => intent === 'recommend');
  const judgedReading = safeReadings.find(
    ({ aspect }) => aspect === 'food' || aspect === 'verdict',
  );
  const { dishes, recipient } = (requestReading ?? judgedReading)?.request ?? EMPTY_PLAN;
  return {
    ...(requestReading
      ? planRecommendation(requestReading, question)
      : { ...planLookup(safeReadings, dishes), recipient }),
    dishes: limitTexts(dishes),
    askedWines: limitTexts(safeReadings.flatMap(reading => listAskedWines(reading, question))),
    askedStyles: limitTexts(
      safeReadings.flatMap(({ intent, styleNames }) => (intent === 'recommend' ? [] : styleNames)),
    ),
    guideTopics: limitTexts(interleaveLists(readings.map(listArticleTitles))),
    fact: findFact(message, facts),
  };
}
