import { listSectionArticles } from '@corklight/core/guide/guide';
import { isGuideWord } from '@corklight/core/guide/guideWords';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { createWordSet } from '@corklight/core/names/genericWords';
import { normalizeText } from '@corklight/core/text';
import intersectionBy from 'lodash/intersectionBy';
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import {
  EMPTY_PLAN,
  formatWineKind,
  type Plan,
} from '../../../../functions/src/sommelier/plan/plan';
import { findCannedReply } from './cannedReplies';
import { findAspect, omitDescribedWords, type Aspect } from './findAspect';
import { findForm, type Form } from './findForm';
import {
  findGuideTopic,
  findUnrecordedTopic,
  isLikely,
  mentionsWine,
  RELEVANCE,
  type GuideTopic,
} from './findGuideTopic';
import { findKinds, findNames, listNameTokens } from './findKinds';
import { findRisks, type Risk } from './findRisks';
import { parseRequest } from './parseRequest';
import { NEGATION } from './parseStatement';
import { canonicalizeClauses, tokenizeMessage } from './tokenizeMessage';
import { listContentWords, PURPOSE_WORDS, splitWords } from './vocabulary';

/**
 * A question, read three ways: as a request for a bottle, as a question about a wine or a style, and
 * as a topic of the guide. Each way lists the words that it leaves unread.
 */
export interface Reading {
  /** As typed. */
  question: string;
  /** The question's canonical tokens. */
  text: string;
  form: Form;
  intent: 'canned' | 'member' | 'recommend' | 'subject' | 'guide';
  risks: Risk[];
  /** A risk that the member stated earlier, and that a reply with bottles mentions. */
  lastingRisk: Risk | null;
  request: Plan;
  unreadRequestWords: string[];
  styleNames: string[];
  aspect: Aspect | null;
  unreadSubjectWords: string[];
  /** True if its subject is a wine that was named earlier: "is it sweet?", "the second one". */
  refersBack: boolean;
  /** True if it was completed from earlier questions. */
  isFollowUp: boolean;
  topic: GuideTopic | null;
}

const MEMBER_QUESTION =
  /\b(?:(?:know|remember) about (?:me|my taste)|what do you remember|^wh(?:at|ich) (?:(?:kind|type|sort|style)s? (?:of )?)?(?:wines? )?(?:do|did|didnt|dont|have) i (?:(?:seem|tend) to |usually |normally |actually |not )?(?:like|love|hate|dislike|rate|enjoy)\w*|what(?:s| is| are) my (?:palate|taste|favou?rites?|budget|wine type))\b/;
const BACK_REFERENCE =
  /\b(?:it|^its|(?:whats|is|about) its|they|them|those|these|either|ones|(?:that|this|the same) (?:one|wine|bottle)|which one|the (?:first|second|third|last|other|1st|2nd)(?: one| wine|$)|(?:is|does|about|would|will|say|pronounce) (?:that|this)|whats that (?:taste )?like|(?:with|like) (?:that|this)$|^why$|^how come$|^(?:are )?you sure$|^tell me more$|^which (?:is|(?:would|should|do) (?:you|i)) \w+$|^how (?:much|long|cold)$)\b/;
/** The question brings its own subject, to which its "it" refers. */
const OWN_SUBJECT =
  /\b(?:(?:my|a|an|the|some|of) (?!first|second|third|last)(?:\w+ )?(?:wine|bottle|cork|red|white)\b.*\b(?:it|that)|is it (?:\w+ ){1,2}(?:to(?! \w+(?: it\b.*)?$)|if(?!.* it\b)|that)|(?:how|why) do they|(?<!that |this |first |second |last )wines?\b.*\b(?:(?<!need |have |has )it|is that \w+|than \w+ ones)|is it true|is it worth \w+ing \w+ \w+|th[oe]se (?:\w+ ){0,2}(?:thing|gadget|decanter|aerator|stopper|opener)s?|does it (?:matter|mean) (?:if|when)|^is it\b.*\bwines?(?!$))\b/;
/** Asks for a dish to suit a wine, not the reverse. */
const FOOD_QUESTION =
  /\b(?:what|which) (?:\w+ ){0,3}(?:foods?|dish\w*|meals?|eat|cook|make)\b|\b(?:what|which) (?:kind of )?(?:cheese|snack|meat|dessert(?! wine))s?\b|\bwith (?:an? |my |this )?(?:\w+ )?(?:reds?|whites?|rose|bubbly|bubbles|wine)\b(?! (?:meat|sauce|curry|fish|beans?|rice|snapper|chocolate|pizza|velvet))|^(?:\w+ )?what (?!wine|red|white)(?:\w+ ){1,4}with (?:it|that|this|them)(?: one)?$/;
/** "Is a goat cheese salad OK with it?" */
const PAIRING_CHECK =
  /^(?!.*\b(?:whats?|which|wine|something|anything|red|white|bottle)\b).*\bwith (?:it|that|this)$/;
/** Names a dish without asking what to drink with it. */
const RECIPE_QUESTION =
  /\b(?:how|why|recipes?|calories|means?|difference|smells?|tastes?)\b|^what(?:s| is| are) (?:an? |in )?\w+(?: \w+)?$/;
const WINE_REQUEST_CUE =
  /\b(?:wines?|vino|bottles?|drink|something|anything|pair\w*|(?:go|goes|good|nice|best|works?)(?: \w+)? with|should i (?:get|buy|grab|pick|order)|serve|bring|pour|open|having|making|cooking|grilling|doing|tonight)\b/;
/** No article or condition applies to "a wine to drink while knitting", so any good bottle does. */
const PASTIME = /\b(?:wine|something) (?:for|to (?:drink|sip|have) (?:while|when|at|on|during))\b/;
/** Captures what is asked for, and whether that ends the phrase: "the best glass for red wine". */
const OTHER_OBJECT =
  /\b(?:good|best|great|nice|(?:recommend|suggest) (?:me )?an?) (?!good|nice|great|for|with|to\b|i\b|under|around|cheap|one|brand|gift|present|bet|choice|option|match|thing|house\w+|host|wine|bottle|drink|pair|pick|kind|type|value|start)(\w+)( (?:for|to)\b)?/;
/** Words of a complaint or an accident, which no bottle answers. */
const OBJECTION =
  /^(?:bad|worst|wrong|awful|terrible|gross|nasty|sick|ill|hurts?|least|enough|quit|stop\w*|off|smell\w*|tasted|looks|spil\w+|left|old|opened|paid|intoleran\w+|sensitive|allerg\w+|sober|teetotal\w*|muslim|mormon|buy|order|serve|bring|go|goes|pair)$/;
/** "Napa" resolves to only one of its styles, so these articles answer better than a style's record. */
const PLACE_ARTICLE_IDS = ['famous-regions', 'super-tuscans'];
const HEALTH_WORDS = new Set(
  listSectionArticles('health').flatMap(({ keywords }) => splitWords(keywords)),
);
/** The words of a question about the cellar that its reply deals with. */
const CELLAR_WORDS = createWordSet('left list many mine own rack ready stash still stock');

/** False for a label word such as "brut", which the guide explains better than a style's record. */
function isStyleName(name: string): boolean {
  return Boolean(resolveStyle({ name })?.parentId) && !/^(?:(?:Extra )?Brut|Sangria)$/.test(name);
}

/** "White Rioja" is another style than Rioja. */
function applyColor(name: string, text: string): string {
  const coloredName = `White ${name}`;
  const [style, coloredStyle] = [name, coloredName].map(styleName =>
    resolveStyle({ name: styleName }),
  );
  return text.includes(normalizeText(coloredName)) &&
    coloredStyle?.parentId &&
    coloredStyle !== style
    ? coloredName
    : name;
}

function hasPurpose({ text, request }: Pick<Reading, 'text' | 'request'>): boolean {
  const { dishes, maxPriceUsd, resembles, source } = request;
  const statesPrice = maxPriceUsd !== null && /\d/.test(text);
  return dishes.length > 0 || statesPrice || resembles !== null || source === 'cellar';
}

/** Unlike a model, the stand-in knows no brands, so a word that is not an ordinary one may be one. */
export function mayNameBrand({ unreadSubjectWords }: Reading): boolean {
  return !unreadSubjectWords.every(word => isGuideWord(word) || /^\d+$/.test(word));
}

/** The styles of "is my Malbec ready?", which is about a bottle in the cellar. */
export function listOwnedStyleNames({ text, styleNames }: Reading): string[] {
  return styleNames.filter(name =>
    new RegExp(
      `\\b(?:my|our) (?:\\w+ )?${normalizeText(name)}|${normalizeText(name)} (?:that )?(?:i have|i own|ive got|in my)\\b`,
    ).test(text),
  );
}

export function hasConditions(request: Plan): boolean {
  return !isEqual({ ...request, source: EMPTY_PLAN.source }, EMPTY_PLAN);
}

function mayNegateRequest(phrase: string): boolean {
  return (
    NEGATION.test(phrase) &&
    (/\b(?:dish|drinks?|alcohol|wines?|it|them|allergic|avoid)\b/.test(phrase) ||
      findKinds(splitWords(phrase)).length > 0 ||
      listContentWords(splitWords(phrase)).length < 2)
  );
}

/** True if the request contradicts itself, or an unread word could reverse it. */
export function hasObjection({ text, request, topic, unreadRequestWords }: Reading): boolean {
  const isAboutHealth = topic?.articles[0].section.id === 'health';
  return (
    intersectionBy(request.styles, request.exclusions, formatWineKind).length > 0 ||
    unreadRequestWords.some(
      word =>
        mayNegateRequest(word) ||
        splitWords(word).some(
          part => OBJECTION.test(part) || (isAboutHealth && HEALTH_WORDS.has(part)),
        ) ||
        text.startsWith(`what ${word} `),
    )
  );
}

/** True if the message has an objection, or may ask for something else than wine. */
function isAmbiguousRequest(reading: Reading): boolean {
  const { text, form, topic, request, styleNames, unreadRequestWords } = reading;
  const asksForWine =
    (form !== 'question' &&
      request.dishes.length > 0 &&
      !isLikely(topic) &&
      !OTHER_OBJECT.test(text)) ||
    WINE_REQUEST_CUE.test(text) ||
    styleNames.length > 0 ||
    request.resembles !== null ||
    request.occasion !== null ||
    request.styles.some(({ traits }) => traits.length > 0);
  const [, object = '', preposition] = OTHER_OBJECT.exec(text) ?? [];
  if (object && (!asksForWine || (preposition && findKinds([object]).length === 0))) {
    return true;
  }
  return (!asksForWine && unreadRequestWords.length > 0) || hasObjection(reading);
}

/** False unless the member asks for a bottle, or states nothing but what it is for. */
function asksForBottle(reading: Reading): boolean {
  const { form, text, request, styleNames, unreadRequestWords } = reading;
  const isFullyRead = unreadRequestWords.length === 0;
  const hasDish = request.dishes.length > 0;
  const unrecordedTopic = findUnrecordedTopic(text);
  const needsArticle =
    request.occasion === 'cooking' ||
    (unrecordedTopic &&
      (request.dishes.every(dish => dish === 'vegan') || unrecordedTopic.section.id === 'serving'));
  if (needsArticle || FOOD_QUESTION.test(text) || isAmbiguousRequest(reading)) {
    return false;
  }
  const isAboutEarlierWine =
    reading.refersBack && reading.aspect && (!hasConditions(request) || PAIRING_CHECK.test(text));
  if (isAboutEarlierWine && request.source !== 'cellar') {
    return false;
  }
  if (request.source === 'cellar' || request.resembles) {
    return (
      isFullyRead ||
      form !== 'question' ||
      (request.source === 'cellar' &&
        hasConditions(request) &&
        reading.topic?.confidence !== 'high')
    );
  }
  switch (form) {
    case 'request':
      return (
        isFullyRead || hasConditions(request) || (PASTIME.test(text) && !isLikely(reading.topic))
      );
    case 'statement':
      return isFullyRead
        ? hasConditions(request)
        : hasPurpose(reading) || request.occasion !== null;
    case 'question':
      if (
        isFullyRead &&
        request.styles.length > 0 &&
        /\bwhere (?:\w+ ){1,3}(?:start|begin)\b/.test(text)
      ) {
        return true;
      }
      // "Should I have red or white with pork?", "can you pair a wine with ramen?"
      return (
        hasDish &&
        styleNames.length + request.exclusions.length === 0 &&
        !RECIPE_QUESTION.test(text) &&
        (isFullyRead
          ? request.styles.length > 0 || /\b(?:wines?\b.* (?:with|for)|whats?|which)\b/.test(text)
          : !reading.refersBack &&
            /\b(?:wines?\b.* (?:with|for)|whats?)\b/.test(text) &&
            !isLikely(reading.topic))
      );
  }
}

/** True if the guide has a likely article that leaves fewer words unread than `unreadWords`. */
function isBetterReadByGuide({ text, topic }: Reading, unreadWords: string[]): boolean {
  const nameTokens = listNameTokens(splitWords(text));
  return (
    topic !== null &&
    topic.relevance >= RELEVANCE.likely &&
    topic.unreadWords.filter(word => !nameTokens.includes(word)).length < unreadWords.length
  );
}

/** Chooses between a style's record and the guide, for a question that asks for no bottle. */
export function chooseSource(reading: Reading): 'subject' | 'guide' {
  const { text, styleNames, unreadSubjectWords, topic } = reading;
  const isUnrecorded = unreadSubjectWords.length > 0 && findUnrecordedTopic(text) !== null;
  const isAboutPlace =
    topic?.confidence === 'high' && PLACE_ARTICLE_IDS.includes(topic.articles[0].id);
  return styleNames.length > 0 &&
    !isAboutPlace &&
    !isUnrecorded &&
    !isBetterReadByGuide(reading, unreadSubjectWords)
    ? 'subject'
    : 'guide';
}

/** Chooses the reading that explains the most words, among those that the question's form allows. */
function findIntent(reading: Reading): Reading['intent'] {
  const { text, form, request, styleNames, aspect, unreadRequestWords, unreadSubjectWords } =
    reading;
  if (findCannedReply(text)) {
    return 'canned';
  }
  if (MEMBER_QUESTION.test(text)) {
    return 'member';
  }
  const hasDish = request.dishes.length > 0;
  // "What goes with Merlot?" and "Merlot or Malbec?" are worded like requests.
  const isAboutStyle =
    styleNames.length > 0 &&
    request.source !== 'cellar' &&
    !request.resembles &&
    request.exclusions.length === 0 &&
    unreadSubjectWords.length <= unreadRequestWords.length &&
    ((aspect === 'food' && !hasDish && /\bwith\b/.test(text)) ||
      (styleNames.length > 1 && aspect !== null) ||
      (form === 'statement' && !/\bi like\b/.test(text)));
  if (asksForBottle(reading) && !isAboutStyle) {
    const asksForKind =
      form === 'request' && request.styles.length > 0 && reading.topic?.confidence !== 'high';
    return !hasPurpose(reading) && !asksForKind && isBetterReadByGuide(reading, unreadRequestWords)
      ? 'guide'
      : 'recommend';
  }
  return chooseSource(reading);
}

/** False for "I froze my rosé. Is it ruined?", whose pronoun stands for its own first clause. */
function refersToEarlierWine(clauses: string, text: string): boolean {
  const [firstClause, ...laterClauses] = clauses.split(/ [,.] /);
  const introducesSubject =
    laterClauses.length > 0 && !BACK_REFERENCE.test(firstClause) && mentionsWine(firstClause);
  return BACK_REFERENCE.test(text) && !OWN_SUBJECT.test(text) && !introducesSubject;
}

/** Reads one question without regard to earlier ones. Memoized, because each request repeats the history. */
export const readQuestion = memoize((question: string): Reading => {
  const text = tokenizeMessage(question).join(' ');
  const { request, unreadWords } = parseRequest(question, text);
  const { aspect, unreadWords: unreadSubjectWords } = findAspect(text);
  const clauses = canonicalizeClauses(question);
  const styleNames = findNames(splitWords(clauses.replaceAll(' from ', ' , ')))
    .filter(isStyleName)
    .map(name => applyColor(name, text));
  const reading: Reading = {
    question,
    text,
    form: findForm(question),
    intent: 'guide',
    risks: findRisks(text),
    lastingRisk: null,
    request,
    unreadRequestWords: unreadWords.filter(
      word =>
        !(request.source === 'cellar' && CELLAR_WORDS.has(word)) &&
        !((request.occasion || hasPurpose({ text, request })) && PURPOSE_WORDS.has(word)),
    ),
    styleNames,
    aspect,
    unreadSubjectWords: omitDescribedWords(unreadSubjectWords, styleNames, aspect),
    refersBack: styleNames.length === 0 && refersToEarlierWine(clauses, text),
    isFollowUp: false,
    topic: findGuideTopic(question),
  };
  return { ...reading, intent: findIntent(reading) };
});
