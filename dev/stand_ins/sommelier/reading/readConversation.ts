import uniq from 'lodash/uniq';
import type { Plan, PlanTrait, WineKind } from '../../../../functions/src/sommelier/plan/plan';
import { CONFIDENCE, findGuideTopic, type GuideTopic } from './findGuideTopic';
import { findTraits, isTypeTrait, listNameTokens } from './findKinds';
import { asksForPick, hasConditions, readMessage, type Reading } from './readMessage';

/** The planning request holds this many of the member's messages. */
const MESSAGE_COUNT = 6;
const MAX_TRAIT_COUNT = 4;
/** From this confidence, a follow-up such as "can I freeze it?" has a topic of its own. */
const MIN_STANDALONE_CONFIDENCE = 0.8;

const CONTINUATION =
  /^(?:and|or|but|no|ok|okay|maybe|actually|hmm)\b|\b(?:(?:what|how) about|instead|make it|rather)\b|\b(?:have|got|own) (?:one|any|(?:one|any|anything|something) (?:like|for|of) (?:that|it|those))$/;
const OTHER_WINES =
  /\b(?:another|else|others?|different|more (?:options|ideas|please)|any more|^more)\b/;
const ADJUSTMENT =
  /\b(?:more|less|too|cheaper|sweeter|drier|lighter|bolder|smoother|fruitier|fancier|nicer)\b/;
const ACCEPTANCE = /^(?:yes|yeah|yep|sure|please|go on)\b|\b(?:one|some|a bottle)$/;
const OPPOSITE_TRAITS: PlanTrait[][] = [
  ['dry', 'off dry', 'sweet'],
  ['light', 'bold'],
  ['smooth', 'tannic', 'crisp'],
];

/** A new name or type replaces the earlier kinds. A new taste adjusts them. */
function mergeKinds(
  earlierKinds: WineKind[],
  kinds: WineKind[],
  exclusions: WineKind[],
): WineKind[] {
  if (
    earlierKinds.length === 0 ||
    kinds.some(({ name, traits }) => name || traits.some(isTypeTrait))
  ) {
    return kinds;
  }
  const newTraits = kinds.flatMap(({ traits }) => traits);
  const replacedTraits = [
    ...OPPOSITE_TRAITS.filter(group => group.some(trait => newTraits.includes(trait))).flat(),
    ...exclusions.flatMap(({ traits }) => traits),
  ];
  return earlierKinds.map(({ name, traits }) => ({
    name: exclusions.some(kind => kind.name === name) ? '' : name,
    traits: uniq([...newTraits, ...traits.filter(trait => !replacedTraits.includes(trait))]).slice(
      -MAX_TRAIT_COUNT,
    ),
  }));
}

function mergeRequests(earlier: Plan, { request, text }: Reading): Plan {
  const hasNewPrice =
    request.minPriceUsd !== null || request.maxPriceUsd !== null || request.isCheaper;
  const { minPriceUsd, maxPriceUsd } = hasNewPrice ? request : earlier;
  const hasNewDish = request.dishes.length > 0;
  const staysInCellar = earlier.source === 'cellar' && !hasNewPrice && !/\bbuy\b/.test(text);
  return {
    ...request,
    source: staysInCellar ? 'cellar' : request.source,
    styles: hasNewDish
      ? request.styles
      : mergeKinds(earlier.styles, request.styles, request.exclusions),
    exclusions: [...request.exclusions, ...earlier.exclusions],
    dishes: hasNewDish ? request.dishes : earlier.dishes,
    minPriceUsd,
    maxPriceUsd,
    alcohol: request.alcohol === 'any' ? earlier.alcohol : request.alcohol,
    occasion: request.occasion ?? earlier.occasion,
    recipient: request.recipient === 'other' ? 'other' : earlier.recipient,
    resembles: request.styles.length > 0 || hasNewDish ? null : earlier.resembles,
    skipsEarlierWines: OTHER_WINES.test(text) || ADJUSTMENT.test(text),
  };
}

function continuesRequest(reading: Reading): boolean {
  const { text, intent, request, otherWords, aspect, refersBack } = reading;
  if (request.resembles || (refersBack && aspect) || /\b(?:first|second|third)\b/.test(text)) {
    return false;
  }
  const hasCue = CONTINUATION.test(text) || OTHER_WINES.test(text) || ADJUSTMENT.test(text);
  // "Under $15" and "a white, please" only add a condition.
  const isFragment =
    hasConditions(request) &&
    !asksForPick(reading) &&
    request.source === 'catalog' &&
    request.dishes.length === 0 &&
    request.occasion === null &&
    text.split(' ').length <= 5 &&
    !/^i\b/.test(text);
  return intent === 'recommend'
    ? hasCue || isFragment
    : hasCue &&
        otherWords.length <= 1 &&
        (intent === 'guide' || intent === 'unknown') &&
        !/^(?:how(?! about)|why|is|does|should|can i)\b/.test(text);
}

/** What "it" means is a guess, so the evidence is never strong. */
function guessReferredTopic(
  previousTopic: GuideTopic | null,
  ownTopic: GuideTopic | null,
  combinedTopic: GuideTopic | null,
): GuideTopic | null {
  const isNewTopic = (candidate: GuideTopic | null, minConfidence: number) =>
    candidate !== null &&
    candidate.confidence >= minConfidence &&
    candidate.articles[0] !== previousTopic?.articles[0];
  let topic = previousTopic;
  if (isNewTopic(combinedTopic, CONFIDENCE.certain)) {
    topic = combinedTopic;
  } else if (isNewTopic(ownTopic, MIN_STANDALONE_CONFIDENCE)) {
    topic = ownTopic;
  }
  return topic?.evidence === 'strong' ? { ...topic, evidence: 'partial' } : topic;
}

/** Applies "what about Champagne?" or "is it sweet?" to the preceding guide or style question. */
function continueTopic(previous: Reading, reading: Reading): Reading {
  const { text, styleNames, request } = reading;
  if (previous.intent === 'style' && styleNames.length === 0) {
    if (ACCEPTANCE.test(text) && !reading.refersBack) {
      return {
        ...reading,
        intent: 'recommend',
        topic: null,
        request: {
          ...request,
          styles: previous.request.styles.map(({ name }) => ({ name, traits: [] })),
        },
      };
    }
    if (reading.refersBack && reading.aspect) {
      return {
        ...previous,
        text,
        aspect: reading.aspect,
        request: { ...previous.request, dishes: request.dishes },
      };
    }
  }
  const changesWine = /^(?:and|what about|how about)\b/.test(text) && request.styles.length > 0;
  if (previous.intent === 'style' && changesWine && styleNames.length > 0) {
    return { ...reading, intent: 'style', aspect: previous.aspect };
  }
  if (previous.intent === 'guide' && !previous.refersBack && (changesWine || reading.refersBack)) {
    const tokens = previous.text.split(' ');
    const nameTokens = listNameTokens(tokens);
    const isReplaced = (token: string) =>
      changesWine && (nameTokens.includes(token) || findTraits([token]).some(isTypeTrait));
    const question = [...tokens.filter(token => !isReplaced(token)), text].join(' ');
    const topic = findGuideTopic(question, question);
    // "Is it safe?" only asks more about the previous topic.
    const ownTopic = /^(?:is|are|will)\b/.test(text) ? null : reading.topic;
    return {
      ...reading,
      intent: 'guide',
      text: question,
      refersBack: false,
      aspect: null,
      topic: changesWine ? topic : guessReferredTopic(previous.topic, ownTopic, topic),
    };
  }
  return reading;
}

/** Reads the last of a member's `messages`, which may follow up on the earlier ones. */
export function readConversation(messages: string[]): Reading {
  let lastRequest: Plan | null = null;
  return messages
    .slice(-MESSAGE_COUNT)
    .map(readMessage)
    .reduce((previous, reading) => {
      // A question about a pick, such as "is it sweet?", does not end the request.
      if (previous.intent === 'recommend' && !(previous.refersBack && previous.aspect)) {
        lastRequest = previous.request;
      } else if (!previous.refersBack && previous.intent !== 'canned') {
        lastRequest = null;
      }
      if (['canned', 'safety', 'unrecorded', 'member'].includes(reading.intent)) {
        return reading;
      }
      if (continuesRequest(reading) && (lastRequest || OTHER_WINES.test(reading.text))) {
        const request = mergeRequests(lastRequest ?? reading.request, reading);
        return {
          ...reading,
          intent: 'recommend',
          refersBack: false,
          topic: null,
          otherWords: [],
          request,
        };
      }
      return continueTopic(previous, reading);
    });
}
