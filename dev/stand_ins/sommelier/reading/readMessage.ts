import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { EMPTY_PLAN, type Plan } from '../../../../functions/src/sommelier/plan/plan';
import { findCannedReply } from './cannedReplies';
import { findFact } from './findFact';
import {
  CONFIDENCE,
  findGuideTopic,
  findIntroduction,
  findRequestedArticle,
  findSafetyTopic,
  findUnrecordedTopic,
  isAnswered,
  recommendsWines,
  type GuideTopic,
} from './findGuideTopic';
import { parseRequest } from './parseRequest';
import { TASTE_COMPLAINT } from './parseComplaint';
import { tokenizeMessage } from './tokenizeMessage';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';

/** What a question about a particular wine or style asks. The first pattern that matches decides. */
// prettier-ignore
const ASPECT_PATTERNS = {
  pronunciation: /\b(?:pronounc\w+|how (?:do (?:i|you)|to) say)\b/,
  comparison: /\b(?:compare\w*|differ|differences?|different from|vs|versus|the same|which (?:one |of \w+ (?:two )?)?(?:is|would|should|do)|better|\w+er than)\b/,
  shops: /\bwhere (?:can|do|could) i (?:buy|get|find)\b/,
  alcohol: /\b(?:alcohol\w*|abv|how strong|(?<!too )strong$)/,
  price: /\b(?:price|costs?|how much (?:is|are|does|should)|(?:expensive|cheap|pricey)$)/,
  food: /\b(?:foods?|eat|what (?:\w+ ){0,3}(?:cook|make)|dish\w*|snacks?|(?:go|goes|pairs?|serve|work|good|ok|okay)(?: well)? with)\b/,
  decanting: /\b(?:decant\w*|breathe?|aerat\w+)\b/,
  serving: /\b(?:serve[ds]?|serving|chill\w*|cold|temp|temperature|fridge|refrigerat\w+)\b/,
  keeping: /\b(?:keep|age|ready|when (?:should|to|do|can)|too old|how long)\b/,
  sweetness: /^(?:and )?(?:is|are|how|will)\b.*\b(?:sweet|dry)\b/,
  origin: /^wheres?\b|\b(?:where\b.*\b(?:from|made)|(?:what|which) (?:grapes?|country|region)|made (?:from|of|with))\b/,
  verdict: /\b(?:(?:will|would|might|do) i (?:like|enjoy)|ill like|any good|for me$|worth|why (?:that|this|did|those|these)|^why$|^(?:is|are)\b.*\b(?:good|nice|decent|ok|okay|bad|terrible)(?: wine)?$(?<!\b(?:still|gone) \w+))/,
  description: /\b(?:tell me|more about|tastes? like|explain|describe|heard of|think (?:of|about)|what (?:kind|sort|type) of wine is)\b|^what(?:s| is| are)\b|^what does(?: \w+){1,3} mean$/,
  character: /^(?:is|are)\b.*\b(?:red|white|light|heavy|bold|smooth|fruity|oaky|bodied|sparkling|fizzy|tannic|acidic|dessert|fortified)(?: wine)?$/,
};
export type Aspect = keyof typeof ASPECT_PATTERNS;

export interface Reading {
  /** The message's canonical tokens. */
  text: string;
  intent:
    'canned' | 'safety' | 'unrecorded' | 'member' | 'recommend' | 'style' | 'guide' | 'unknown';
  /** The message, read as a request for a bottle. */
  request: Plan;
  /** The styles that the message names. */
  styleNames: string[];
  aspect: Aspect | null;
  /** True for "is it sweet?" and "the second one". */
  refersBack: boolean;
  topic: GuideTopic | null;
  otherWords: string[];
}

const MEMBER_QUESTION =
  /\b(?:(?:know|remember) about me|what do you remember|what (?:wines? )?(?:do|did|have) i (?:like|love|hate|dislike|rate|enjoy)\w*|what(?:s| is| are) my (?:palate|taste|favou?rites?|budget|wine type))\b/;
const PICK_REQUEST =
  /\b(?:recommend\w*|suggest\w*|(?:find|give|show|get|surprise) me(?! a (?:headache|hangover))|^pick|pick (?:me|a|an|something|one)|help me (?:pick|choose|find)|name a|looking for|(?:^|i |we )(?:want|need|fancy) (?:an?|some|something|wine|bubbles)|id like|mood for|^(?:something|anything|any)|what(?:s| is) (?:something|an? (?:\w+ ){0,2}(?:wine|red|white) (?:that|for|under|to))|get into (?:reds?|whites?)|wines? (?:is|would be) (?:right |good )?for|(?:good|best|nice|decent|great) (?:\w+ ){0,2}(?:wines?|reds?|whites?|bottles?|one)|what(?:s| is| are) (?:an?|the|some) (?:good|best|nice|decent)|(?:what|which)(?: \w+){0,3} (?:(?:should|can|could|shall|do|would) (?:i|we)|to) (?:buy|get|try|drink|order|serve|bring|take|have|pick|choose|pour|like|go for|start)|(?:go|goes|pairs?|works?)(?: well| best)? with|wines? (?:for|with|to go))\b/;
const EXPLICIT_REQUEST = /\b(?:good|best|nice|recommend|suggest|something)\b/;
/** Asks for an explanation, not for a bottle. */
const ADVICE_QUESTION =
  /^(?:who|where|which (?:one )?(?:is|has) (?:less|more)|(?:what|which) (?:kind of |type of )?(?:temp\w*|glass\w*|size|order|time)\b|(?:which|what) (?:\w+ )?(?:wines|reds|whites) (?:are|have)(?! good| best))|\b(?:how (?!about)|why\b|when (?:do|should|is)|means?\b|meaning|is it (?!possible)|is that\b|difference|versus|vs\b|serve cold|what (?:do|should) i (?:do|say)|what if|what happens|supposed to|do i (?:have|need) to|(?:smells?|tastes|tasted) )/;
const YES_NO_QUESTION =
  /^(?:is|are|does|do|did|can|could|should|will|would|must|am) (?!you\b|there (?:an?|any|some|wines))/;
const BACK_REFERENCE =
  /\b(?:it|(?:whats|is|about) its|they|them|those|these|(?:that|this|which) (?:one|wine|bottle)|(?:the )(?:first|second|third|last|other)(?: one| wine|$)|(?:is|does|about) (?:that|this)|(?:with|like) (?:that|this)$|^why$|^tell me more$|^which is \w+$)\b/;
/** The message brings its own subject, to which its "it" refers. */
const OWN_SUBJECT =
  /\b(?:(?:my|a|an|the|some|of) (?:\w+ )?(?:wine|bottle|cork|glass|red|white)|is it (?:\w+ ){1,2}(?:to(?! \w+(?: it)?$)|if|that)|does it (?:matter|mean)|do they)\b/;
const DEFINITION_QUESTION =
  /^what(?:s| is| are| does)\b(?!.*\b(?:good|best|nice|cheap\w*|with|for|under)\b)/;

function findAspect(text: string): Aspect | null {
  const aspects = Object.keys(ASPECT_PATTERNS) as Aspect[];
  return aspects.find(aspect => ASPECT_PATTERNS[aspect].test(text)) ?? null;
}

export function hasConditions(request: Plan): boolean {
  return !isEqual({ ...request, source: EMPTY_PLAN.source }, EMPTY_PLAN);
}

function isAboutStyle({ text, request, styleNames, aspect, topic, otherWords }: Reading): boolean {
  if (styleNames.length === 0 || aspect === null) {
    return false;
  }
  if (aspect === 'food') {
    return request.dishes.length === 0 || YES_NO_QUESTION.test(text);
  }
  const confidence = topic?.confidence ?? 0;
  const aspectText = ASPECT_PATTERNS[aspect].exec(text)?.[0] ?? '';
  const saysMore =
    /\b(?:open|why)\b/.test(text) || otherWords.some(word => !aspectText.includes(word));
  const guideNamesAll = styleNames.every(name => topic?.articles[0].paragraphs[0].includes(name));
  const prefersGuide =
    aspect === 'comparison' && styleNames.length > 1
      ? guideNamesAll && confidence >= CONFIDENCE.certain
      : (saysMore || aspect === 'comparison') &&
        confidence >= CONFIDENCE.likely &&
        isAnswered(topic);
  return (
    !prefersGuide &&
    !(PICK_REQUEST.test(text) && aspect !== 'comparison') &&
    request.occasion === null
  );
}

function isRequest({ text, request, topic, otherWords }: Reading, message: string): boolean {
  const confidence = topic?.confidence ?? 0;
  const hasPurpose =
    request.dishes.length > 0 ||
    request.occasion !== null ||
    request.alcohol !== 'any' ||
    request.maxPriceUsd !== null;
  const prefersGuide =
    !hasPurpose &&
    otherWords.length > 0 &&
    confidence >= CONFIDENCE.certain &&
    (topic?.evidence === 'strong' || !EXPLICIT_REQUEST.test(text));
  if (request.occasion === 'cooking' || ADVICE_QUESTION.test(text) || prefersGuide) {
    return false;
  }
  if (YES_NO_QUESTION.test(text)) {
    // "Should I have red or white with pork?"
    return (
      request.dishes.length > 0 && request.styles.length > 0 && confidence < CONFIDENCE.certain
    );
  }
  if (PICK_REQUEST.test(text) || findFact(message, [])) {
    return hasConditions(request) || otherWords.length === 0 || !recommendsWines(topic);
  }
  const isComplaint =
    /\b(?:my|this|the) (?:\w+ ){1,3}(?:is|has|was|looks|went)\b|\btheres\b/.test(text) &&
    !hasPurpose;
  const ignoresDish =
    request.dishes.length > 0 && recommendsWines(topic) && topic?.articles[0].section.id !== 'food';
  const isFullyRead =
    otherWords.length === 0 ||
    request.occasion !== null ||
    ignoresDish ||
    confidence < (hasPurpose ? CONFIDENCE.certain : CONFIDENCE.possible);
  const isUnrelated =
    otherWords.length > 1 &&
    (!hasPurpose || (request.dishes.length === 0 && confidence >= CONFIDENCE.likely));
  return (
    hasConditions(request) &&
    isFullyRead &&
    !isUnrelated &&
    !isComplaint &&
    !DEFINITION_QUESTION.test(text)
  );
}

function findIntent(reading: Reading, message: string): Reading['intent'] {
  const { text, request, topic } = reading;
  if (MEMBER_QUESTION.test(text)) {
    return 'member';
  }
  if (
    request.source === 'cellar' ||
    (request.resembles && !ADVICE_QUESTION.test(text) && request.occasion !== 'cooking')
  ) {
    return 'recommend';
  }
  if (
    TASTE_COMPLAINT.test(text) &&
    request.styles.length > 0 &&
    !ADVICE_QUESTION.test(text) &&
    topic?.evidence !== 'strong'
  ) {
    return 'recommend';
  }
  if (isAboutStyle(reading)) {
    return 'style';
  }
  if (isRequest(reading, message)) {
    return 'recommend';
  }
  return topic ? 'guide' : 'unknown';
}

/** Reads one message without regard to earlier ones. */
export function readMessage(message: string): Reading {
  const text = tokenizeMessage(message).join(' ');
  const { request, otherWords } = parseRequest(message, text);
  const reading: Reading = {
    text,
    intent: 'unknown',
    request,
    styleNames: uniq(request.styles.map(({ name }) => name)).filter(
      name => resolveStyle({ name })?.parentId,
    ),
    aspect: findAspect(text),
    refersBack:
      BACK_REFERENCE.test(text) &&
      !OWN_SUBJECT.test(text.replace(/the (first|second|third|last) wine/, '')),
    topic: findGuideTopic(message, text),
    otherWords,
  };
  const safetyTopic = findSafetyTopic(text);
  const unrecordedTopic = findUnrecordedTopic(text);
  const requestedArticle = findRequestedArticle(text);
  if (safetyTopic) {
    return { ...reading, intent: 'safety', topic: safetyTopic };
  }
  if (findCannedReply(text)) {
    return { ...reading, intent: 'canned', topic: null };
  }
  if (unrecordedTopic) {
    return { ...reading, intent: 'unrecorded', topic: unrecordedTopic };
  }
  if (requestedArticle) {
    return { ...reading, intent: 'guide', aspect: null, topic: requestedArticle };
  }
  const intent = findIntent(reading, message);
  return {
    ...reading,
    intent,
    topic: intent === 'recommend' ? findIntroduction(request, text) : reading.topic,
  };
}

export function asksForPick({ text }: Reading): boolean {
  return PICK_REQUEST.test(text);
}
