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
import { findAlternative, findIntroduction } from './reading/findGuideTopic';
import { PRONOUN } from './reading/followUpCues';
import { parsePreferences } from './reading/parsePreferences';
import { BEGINNER } from './reading/parseRequest';
import { readConversation } from './reading/readConversation';
import { mayNameBrand, type Reading } from './reading/readQuestion';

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
function findReferredWines({ text }: Reading, { topicWine, conversation }: PlanQuestion): string[] {
  if (topicWine) {
    return [topicWine];
  }
  const ordinalIndex = ORDINALS.findIndex(ordinal => ordinal.test(text));
  const isAboutSeveral = /\b(?:they|them|those|these|both|either|which)\b/.test(text);
  const isAboutLast = /\bthe (?:last|other)\b/.test(text);
  const minCount =
    isAboutSeveral || isAboutLast || ordinalIndex >= 0 ? Math.max(2, ordinalIndex + 1) : 1;
  const titles =
    conversation.findLast(({ wines }) => wines.length >= minCount)?.wines ??
    conversation.at(-1)?.wines ??
    [];
  const index = isAboutLast ? titles.length - 1 : Math.max(0, ordinalIndex);
  return isAboutSeveral ? titles.slice(0, 2) : titles.slice(index, index + 1);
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

/** The texts in which the server looks for the wines that `reading` is about. */
function listAskedWines(reading: Reading, question: PlanQuestion): string[] {
  const { intent, refersBack, topic, unreadRequestWords, unreadSubjectWords } = reading;
  const titles = refersBack
    ? findReferredWines(reading, question)
    : findShortenedTitles(reading, question);
  const unreadWords = intent === 'recommend' ? unreadRequestWords : unreadSubjectWords;
  const isReadByGuide =
    topic?.isCertain || (topic?.unreadWords.length === 0 && !mayNameBrand(reading));
  const mayNameWine = intent !== 'canned' && !isReadByGuide && unreadWords.length > 0;
  return mayNameWine ? [...titles, reading.question] : titles;
}

function listArticleTitles({ risks, intent, request, text, topic, unreadRequestWords }: Reading) {
  const isPlainRequest = intent === 'recommend' && unreadRequestWords.length === 0;
  const articles = isPlainRequest ? [findIntroduction(request, text)] : (topic?.articles ?? []);
  const riskArticles = risks.flatMap(({ article }) => [article, findAlternative(request)]);
  return compact([...riskArticles, ...articles]).map(({ title }) => title);
}

export function writePlan(question: PlanQuestion): Plan {
  const { message, conversation, facts, withdrawnFacts } = question;
  const isWithdrawn = (text: string) =>
    withdrawnFacts.some(fact => findFact(text, [])?.text.startsWith(fact.replace(/…$/, '')));
  const earlierMessages = conversation.filter(
    ({ role, text }) => role === 'user' && !isWithdrawn(text),
  );
  const readings = readConversation([...earlierMessages.map(({ text }) => text), message]);
  const safeReadings = readings.some(({ risks }) => risks.length > 0) ? [] : readings;
  const requestReading = safeReadings.findLast(({ intent }) => intent === 'recommend');
  const judgedReading = safeReadings.find(
    ({ aspect }) => aspect === 'food' || aspect === 'verdict',
  );
  const { dishes, recipient } = (requestReading ?? judgedReading)?.request ?? EMPTY_PLAN;
  return {
    ...(requestReading
      ? planRecommendation(requestReading, question)
      : { ...EMPTY_PLAN, recipient, source: dishes.length > 0 ? 'catalog' : 'none' }),
    dishes: limitTexts(dishes),
    askedWines: limitTexts(safeReadings.flatMap(reading => listAskedWines(reading, question))),
    askedStyles: limitTexts(
      safeReadings.flatMap(({ intent, styleNames }) => (intent === 'recommend' ? [] : styleNames)),
    ),
    guideTopics: limitTexts(interleaveLists(readings.map(listArticleTitles))),
    fact: findFact(message, facts),
  };
}
