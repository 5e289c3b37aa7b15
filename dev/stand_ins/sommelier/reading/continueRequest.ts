import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import compact from 'lodash/compact';
import type { Plan } from '../../../../functions/src/sommelier/plan/plan';
import { findExampleRequest } from './findExampleRequest';
import { findUnrecordedTopic, isLikely } from './findGuideTopic';
import { isTypeTrait, namesTypeOrStyle } from './findKinds';
import type { Focus } from './focus';
import {
  BENEFICIARY,
  CHANGE,
  CHOICE,
  CONTINUATION,
  FOR_MEMBER,
  PRONOUN,
  SUBSTITUTION,
} from './followUpCues';
import { mergeRequests } from './mergeRequests';
import { hasConditions, hasObjection, mayNameBrand, type Reading } from './readQuestion';

const REJECTED_PICK =
  /\b(?:had|tried|hated?|(?:dont|didnt|doesnt) (?:like|want|have|stock|sell|see)|cant find|out of) (?:that|those|them|both|either|it)\b/;
/** "Would a rosé work too?", "can I do white instead?" */
const PROPOSAL =
  /^(?:\w+ )?(?:would|will|could|can|does|is|should)\b.*\b(?:work|instead|too|as well|ok|okay|fine|do|go|better|safer|good(?= with))(?: (?:with|for) (?:it|that|them|those))?$|^what if i (?:only )?have\b|^(?:can|could) (?:i|we) (?:do|have|serve|go for|get away with)\b|^(?:so )?(?:red or white|white or red)$/;
/** Stands for a wine or a meal that was named before: "a dry one", "anything for that?" */
const ANAPHOR =
  /\b(?:ones?(?! (?:wine|bottle) (?:for|that|to go)| of (?:my|us))|(?:some|any|examples?|a few|brands?|options?|version|a bottle)(?: please)?$|(?:for|with|of) (?:it|that|those|these|them|her|him)$|(?:have|own) (?:it|that|either|them)|(?:that|would|will|could) (?:also )?(?:works?|go|goes|do|fits?)$|^(?:yes|yeah|yep|sure|please|go on))\b/;
/** The request has its own point of comparison: "lighter than Merlot", "red is too bitter for me". */
const OWN_EXPERIENCE =
  /\b(?:i (?:\w+ )?(?:like|love|hated?|tried|drink)|(?:than|like|similar to|bored of) (?!th\w+|it\b)\w+|for me)\b/;
/** A sentence of three or more words that precedes the request. */
const PREMISE = /^(?:[^\s.]+ ){2,}[^\s.]+\. \w/;
const PURPOSE_OPENING = /^(?:for|as|to)\b/;
const WINE_NOUN = /\b(?:wine|bottle)s?\b/;
const ANY_BOTTLE = /\b(?:any|one) of (?:them|those|these)\b/;
const BEST_PICK =
  /^(?:\w+ )?which\b.*\b(?:better|best|pick|choose|get|buy|recommend|go for|go with)$/;

function countConditions(request: Plan): number {
  const { styles, exclusions, minPriceUsd, maxPriceUsd, alcohol } = request;
  return compact([styles.length + exclusions.length, minPriceUsd ?? maxPriceUsd, alcohol !== 'any'])
    .length;
}

/** True for a sweet wine, a rosé or a Malbec. A country or a lighter taste only narrows a request. */
function namesOwnWine({ styles }: Plan): boolean {
  return styles.some(
    ({ name, traits }) =>
      resolveStyle({ name })?.parentId || traits.includes('sweet') || traits.some(isTypeTrait),
  );
}

/** True for "what about a white?" and "too pricey", which ask for a bottle only after a request. */
function impliesRequest(reading: Reading): boolean {
  const { text, form, request, unreadRequestWords, refersBack } = reading;
  if (unreadRequestWords.length > 0) {
    // "She went to Tuscany last year"
    const addsCondition =
      form === 'statement' && !refersBack && hasConditions(request) && !mayNameBrand(reading);
    return addsCondition && !hasObjection(reading) && !isLikely(reading.topic);
  }
  if (form === 'question' && !SUBSTITUTION.test(text)) {
    return !refersBack && request.styles.length > 0 && PROPOSAL.test(text);
  }
  const isAboutPick = refersBack && reading.unreadSubjectWords.length === 0;
  return hasConditions(request)
    ? [CONTINUATION, CHANGE, PROPOSAL, /\bplease\b/].some(cue => cue.test(text))
    : !isAboutPick && (CHANGE.test(text) || ANAPHOR.test(text));
}

/** True if a request is incomplete without the one before it. A complete one inherits nothing. */
function isIncompleteRequest({ question, text, form, request }: Reading): boolean {
  const isFragment =
    (form === 'statement' || /^(?:an? )?\w+ please$/.test(text)) && !WINE_NOUN.test(text);
  if (request.dishes.length > 0 || request.occasion || BENEFICIARY.test(text)) {
    // "A wedding toast?" is a new request, and "for a wedding" adds to the last one.
    const namesOwnOccasion =
      request.occasion !== null &&
      !PURPOSE_OPENING.test(text) &&
      !CONTINUATION.test(text) &&
      (question.endsWith('?') || /^an? /.test(text));
    const addsPurpose = isFragment && countConditions(request) === 0 && !namesOwnOccasion;
    return addsPurpose || SUBSTITUTION.test(text) || CHOICE.test(text) || /\bversion\b/.test(text);
  }
  if (request.source === 'cellar') {
    const asksForAnyBottle = !hasConditions(request) && /\b(?:any|some)thing\b/.test(text);
    return request.cellarOrder === 'best' && (asksForAnyBottle || ANAPHOR.test(text));
  }
  if (SUBSTITUTION.test(text)) {
    return true;
  }
  const hasOwnPremise =
    OWN_EXPERIENCE.test(text) || (PREMISE.test(question) && !ANAPHOR.test(text));
  if (request.alcohol === 'free' || (request.styles.length > 0 && hasOwnPremise)) {
    return isFragment && CONTINUATION.test(text);
  }
  if (CHANGE.test(text) || ANAPHOR.test(text) || /\binstead\b/.test(text)) {
    return true;
  }
  if (namesOwnWine(request)) {
    return isFragment && (countConditions(request) === 1 || CONTINUATION.test(text));
  }
  if (countConditions(request) === 0) {
    return CONTINUATION.test(text) || /\b(?:get|buy|recommend|suggest\w*)(?: if not)?$/.test(text);
  }
  const onlyExcludes = request.exclusions.length > 0 && request.styles.length === 0;
  const isFullRequest =
    WINE_NOUN.test(text) || /^i (?:want|need|have)\b/.test(text) || countConditions(request) > 1;
  return (onlyExcludes && form === 'statement') || !isFullRequest;
}

/** True for "why that one?", "why sweet?" and "which is better?", which judge the picks by the request. */
function asksForReason(reading: Reading): boolean {
  const { text, aspect, request, refersBack, unreadSubjectWords } = reading;
  const isOnlyAboutPicks = refersBack && unreadSubjectWords.length + request.dishes.length === 0;
  return (
    (isOnlyAboutPicks && (aspect === 'verdict' || BEST_PICK.test(text))) ||
    (/^why (?:an? |the )?\w+$/.test(text) && request.styles.length > 0)
  );
}

/** Reads "why that one?" and "would a Merlot work?" as questions about the last request's meal. */
export function judgeByRequest({ request, referent }: Focus, reading: Reading): Reading | null {
  const { text, styleNames, unreadRequestWords } = reading;
  const proposesStyle =
    styleNames.length > 0 &&
    unreadRequestWords.length + reading.request.dishes.length === 0 &&
    Boolean(request?.dishes.length) &&
    PROPOSAL.test(text);
  if (!request || referent !== 'wines' || !(proposesStyle || asksForReason(reading))) {
    return null;
  }
  return {
    ...reading,
    intent: 'subject',
    aspect: 'verdict',
    refersBack: styleNames.length === 0,
    unreadSubjectWords: [],
    request,
  };
}

/**
 * Adds a dish to the request in focus: "will it go with scallops?" after a question about rosé, or
 * "would any of them go with pork?" after one about the cellar, of which a reply names only a part.
 */
export function addDishToRequest({ request, referent }: Focus, reading: Reading): Reading | null {
  const { dishes, styles } = reading.request;
  const asksAboutPairing =
    reading.refersBack &&
    reading.intent !== 'recommend' &&
    dishes.length > 0 &&
    styles.length + reading.unreadSubjectWords.length === 0;
  if (!request || !asksAboutPairing) {
    return null;
  }
  const isAboutKind = !referent && request.styles.length > 0;
  const isAboutCellar = request.source === 'cellar' && ANY_BOTTLE.test(reading.text);
  return isAboutKind || isAboutCellar
    ? {
        ...reading,
        intent: 'recommend',
        refersBack: false,
        unreadRequestWords: [],
        request: { ...request, dishes, cellarOrder: 'best' },
      }
    : null;
}

/** After a question about a style, "something cheaper" and "something lighter" ask for other styles. */
function findBaseRequest(focus: Focus, { text, request }: Reading): Plan | null {
  const [styleName] = focus.styleNames;
  if (focus.referent !== 'styles' || !focus.request) {
    return focus.request;
  }
  const type = resolveStyle({ name: styleName })?.type;
  if (type && CHANGE.test(text) && request.styles.length + request.exclusions.length > 0) {
    return {
      ...focus.request,
      styles: [{ name: '', traits: [type] }],
      exclusions: [{ name: styleName, traits: [] }],
    };
  }
  return request.resembles || CHANGE.test(text) || REJECTED_PICK.test(text)
    ? { ...focus.request, styles: [], resembles: styleName }
    : focus.request;
}

/** Adds `reading` to the request in focus. Returns null if it is no follow-up on that. */
export function continueRequest(focus: Focus, reading: Reading): Reading | null {
  const { previous, referent } = focus;
  const { text, intent, request } = reading;
  if (
    request.resembles &&
    (!PRONOUN.test(request.resembles) || (referent === 'wines' && request.source !== 'cellar'))
  ) {
    return null;
  }
  // After a question about Malbec, "something fruity" is not about Malbec.
  const hasCue = [CHANGE, ANAPHOR, SUBSTITUTION].some(cue => cue.test(text));
  if (referent === 'styles' && request.styles.length > 0 && !request.resembles && !hasCue) {
    return null;
  }
  const isFollowUp =
    request.resembles !== null ||
    (focus.request?.recipient === 'other' && FOR_MEMBER.test(text)) ||
    (referent !== null &&
      REJECTED_PICK.test(text) &&
      (reading.form !== 'question' || /^what if (?!i dont like)/.test(text))) ||
    (intent === 'recommend'
      ? isIncompleteRequest(reading)
      : (referent !== null || request.recipient === 'other') && impliesRequest(reading));
  if (!isFollowUp) {
    return null;
  }
  const hasUnrecordedCondition =
    previous.intent === 'guide' && findUnrecordedTopic(previous.text) !== null;
  if (hasUnrecordedCondition && !findExampleRequest({ ...previous, request })) {
    // The catalog does not record which wines are vegan, so the article is still the answer.
    return { ...reading, intent: 'guide', refersBack: false, topic: previous.topic };
  }
  const baseRequest = findBaseRequest(focus, reading);
  const ignoresEarlierKind =
    previous.intent === 'guide' &&
    !previous.isFollowUp &&
    request.styles.some(namesTypeOrStyle) &&
    !SUBSTITUTION.test(text);
  return baseRequest && !ignoresEarlierKind
    ? {
        ...reading,
        intent: 'recommend',
        refersBack: false,
        unreadRequestWords: reading.unreadRequestWords.filter(word => !REJECTED_PICK.test(word)),
        request: {
          ...mergeRequests(baseRequest, reading),
          skipsEarlierWines: CHANGE.test(text) || REJECTED_PICK.test(text),
        },
      }
    : null;
}
