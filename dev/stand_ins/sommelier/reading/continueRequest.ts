import uniq from 'lodash/uniq';
import type { Plan, PlanTrait, WineKind } from '../../../../functions/src/sommelier/plan/plan';
import { isTypeTrait, namesTypeOrStyle } from './findKinds';
import { CONTINUATION, SUBSTITUTION } from './followUpCues';
import { hasConditions, type Reading } from './readQuestion';

const MAX_TRAIT_COUNT = 4;

/** Asks for other wines than the last ones. */
export const CHANGE =
  /\b(?:another|else|next|others?|different|more|less|too|cheaper|sweeter|drier|lighter|bolder|smoother|fruitier|fancier|nicer)\b/;
const REJECTED_PICK =
  /\b(?:had|tried|hated?|(?:dont|didnt) (?:like|want|have)|cant find) (?:that|those|them|both|either)\b/;
/** "Would a rosé work too?", "can I do white instead?" */
const ALTERNATIVE =
  /^(?:would|will|could|can|does|is)\b.*\b(?:work|instead|too|as well|ok|okay|fine|do|go)(?: with (?:it|that))?$/;
const CHOICE = /^which\b.*\b(?:better|best|pick|choose|get|buy|recommend)$/;
const OPPOSITE_TRAITS: PlanTrait[][] = [
  ['dry', 'off dry', 'sweet'],
  ['light', 'bold'],
  ['smooth', 'tannic', 'crisp'],
];

/** A new name replaces the earlier kinds, a new type keeps their tastes, and a new taste adjusts them. */
function mergeKinds(
  earlierKinds: WineKind[],
  kinds: WineKind[],
  exclusions: WineKind[],
): WineKind[] {
  if (kinds.length > 0 && kinds.every(({ name, traits }) => !name && traits.every(isTypeTrait))) {
    const tastes = earlierKinds[0]?.traits.filter(trait => !isTypeTrait(trait)) ?? [];
    return kinds.map(kind => ({
      ...kind,
      traits: [...tastes, ...kind.traits].slice(-MAX_TRAIT_COUNT),
    }));
  }
  if (earlierKinds.length === 0 || kinds.some(namesTypeOrStyle)) {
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

export function mergeRequests(earlier: Plan, { request, text }: Reading): Plan {
  const hasNewPrice =
    request.minPriceUsd !== null || request.maxPriceUsd !== null || request.isCheaper;
  // A shopping budget does not apply to bottles that the member already owns.
  const { minPriceUsd, maxPriceUsd } =
    hasNewPrice || request.source === 'cellar' ? request : earlier;
  const hasNewDish = request.dishes.length > 0;
  const staysInCellar =
    earlier.source === 'cellar' && !hasNewPrice && !/\b(?:buy|should i get)\b/.test(text);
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
    skipsEarlierWines: CHANGE.test(text),
  };
}

/** True for "something cheaper", "under $15" and "what about a white?" */
function continuesRequest(reading: Reading, isSameMessage: boolean): boolean {
  const { text, form, intent, request, unreadRequestWords, refersBack } = reading;
  const proposesKind = !refersBack && request.styles.length > 0 && unreadRequestWords.length === 0;
  if (REJECTED_PICK.test(text) || (proposesKind && ALTERNATIVE.test(text))) {
    return true;
  }
  const hasCue = CONTINUATION.test(text) || CHANGE.test(text);
  if (intent !== 'recommend') {
    const isAboutPick =
      refersBack && reading.unreadSubjectWords.length === 0 && !hasConditions(request);
    const mayBeRequest = form !== 'question' || SUBSTITUTION.test(text);
    return hasCue && mayBeRequest && !isAboutPick && unreadRequestWords.length === 0;
  }
  const statesOnlyPrice =
    request.maxPriceUsd !== null && request.styles.length === 0 && !/\bwines?\b/.test(text);
  const addsCondition =
    (form === 'statement' || statesOnlyPrice) &&
    request.source === 'catalog' &&
    request.dishes.length === 0 &&
    request.occasion === null;
  return (
    (!request.resembles || request.source === 'cellar') &&
    (hasCue ||
      addsCondition ||
      isSameMessage ||
      (!hasConditions(request) && /\b(?:anything|one|that)\b/.test(text)))
  );
}

/** True for "why that one?", "why sweet?" and "which is better?", which judge the picks by the request. */
function asksForReason(reading: Reading): boolean {
  const { text, aspect, request, refersBack, unreadSubjectWords } = reading;
  const isOnlyAboutPicks = refersBack && unreadSubjectWords.length + request.dishes.length === 0;
  return (
    (isOnlyAboutPicks && (aspect === 'verdict' || CHOICE.test(text))) ||
    (/^why (?:an? |the )?\w+$/.test(text) && request.styles.length > 0)
  );
}

/** Adds `reading` to the last request for a bottle. Returns null if it is no follow-up on that. */
export function continueRequest(
  earlier: Reading[],
  reading: Reading,
  isSameMessage: boolean,
): Reading | null {
  // A question about a pick, such as "is it sweet?", does not end the request.
  const antecedent = earlier.findLast(
    ({ intent, form, refersBack }) =>
      intent === 'recommend' || (!refersBack && form !== 'statement'),
  );
  if (antecedent?.intent !== 'recommend') {
    return null;
  }
  if (asksForReason(reading)) {
    return {
      ...reading,
      intent: 'subject',
      aspect: 'verdict',
      refersBack: reading.styleNames.length === 0,
      unreadSubjectWords: [],
      request: antecedent.request,
    };
  }
  if (!continuesRequest(reading, isSameMessage)) {
    return null;
  }
  return {
    ...reading,
    intent: 'recommend',
    refersBack: false,
    unreadRequestWords: reading.unreadRequestWords.filter(word => !REJECTED_PICK.test(word)),
    request: mergeRequests(antecedent.request, reading),
    risks: [...reading.risks, ...antecedent.risks],
  };
}
