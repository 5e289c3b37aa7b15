import { formatArticleText } from '@corklight/core/guide/guide';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import {
  findFollowUpTopic,
  findGuideTopic,
  findUnrecordedTopic,
  hasEveryWord,
} from './findGuideTopic';
import { isTypeTrait, listKindTokens } from './findKinds';
import { CHANGE, mergeRequests } from './mergeRequests';
import { hasConditions, mayNameBrand, readQuestion, type Reading } from './readQuestion';
import { splitQuestions } from './splitQuestions';
import { listContentWords, splitWords } from './vocabulary';

/** The planning request holds this many of the member's messages. */
const MESSAGE_COUNT = 6;
const MAX_FRAGMENT_WORD_COUNT = 3;

const CONTINUATION =
  /^(?:is (?:that|it|this)|and|or|but|no|nah|ok|okay|maybe|actually|hmm|even|just|so|not|any|anything|something)\b|\b(?:(?:what|how) about|what if|instead|make it|rather|then$|an? \w+ one|option|version)\b|\b(?:have|got|own) (?:one|any|(?:one|any|anything|something) (?:like|for|of) (?:that|it|those))$/;
const ACCEPTANCE =
  /^(?:yes|yeah|yep|sure|please|go on)\b|\b(?:ones?|some|a bottle|should i (?:get|buy))\b/;
const SUBSTITUTION =
  /^(?:ok |okay )?(?:and(?! (?:is|are|do|does|can|should|how|why|when|where)\b)|what about|how about|what if|same for)\b/;
const DEFINITION_REQUEST =
  /^(?:\w+ )?what(?:s| is| are| does) (?:that|they|those)(?: even)?(?: mean| anyway| exactly)?$/;
const REJECTED_PICK =
  /\b(?:had|tried|hated?|(?:dont|didnt) (?:like|want|have)|cant find) (?:that|those|them|both|either)\b/;
/** These risks hold for the rest of the conversation once members state them of themselves. */
const LASTING_RISK_IDS = ['drinking-age', 'pregnancy'];

function isFragment({ text }: Reading): boolean {
  return listContentWords(splitWords(text)).length <= MAX_FRAGMENT_WORD_COUNT;
}

/** True for "it's already dry" after a question about a stain, which is no request for a dry wine. */
function isRemark(previous: Reading, reading: Reading): boolean {
  return (
    previous.intent === 'guide' &&
    reading.intent === 'recommend' &&
    reading.form === 'statement' &&
    (reading.refersBack ||
      /^(?:its|thats|theyre)\b/.test(reading.text) ||
      CONTINUATION.test(reading.text))
  );
}

/** True for "recommend one under $20", which takes its kind of wine from the previous question. */
function asksForExample({ intent, text, request }: Reading): boolean {
  return (
    intent === 'recommend' &&
    ACCEPTANCE.test(text) &&
    !hasConditions({ ...request, minPriceUsd: null, maxPriceUsd: null })
  );
}

/** True for "something cheaper", "under $15" and "what about a white?" */
function continuesRequest(reading: Reading, isSameMessage: boolean): boolean {
  const { text, form, intent, request, unreadRequestWords, refersBack } = reading;
  if (REJECTED_PICK.test(text)) {
    return true;
  }
  const hasCue = CONTINUATION.test(text) || CHANGE.test(text);
  if (intent !== 'recommend') {
    const isAboutPick =
      refersBack && reading.unreadSubjectWords.length === 0 && !hasConditions(request);
    const mayBeRequest = form !== 'question' || SUBSTITUTION.test(text);
    return hasCue && mayBeRequest && !isAboutPick && unreadRequestWords.length === 0;
  }
  const addsCondition =
    form === 'statement' &&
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

/** Applies "is it sweet?", "and Malbec?" or "recommend one" to the questions about styles before it. */
function continueStyle(earlier: Reading[], reading: Reading): Reading | null {
  const previous = earlier[earlier.length - 1];
  if (
    previous.styleNames.length === 0 ||
    previous.intent === 'recommend' ||
    mayNameBrand(previous)
  ) {
    return null;
  }
  const { text, form, request, styleNames, refersBack, aspect } = reading;
  const mayAskForBottle =
    form !== 'question' && styleNames.length + reading.unreadRequestWords.length === 0;
  if (mayAskForBottle && (request.isCheaper || request.resembles)) {
    const resembles = previous.styleNames[0];
    return {
      ...reading,
      intent: 'recommend',
      refersBack: false,
      request: { ...request, resembles },
    };
  }
  const type = resolveStyle({ name: previous.styleNames[0] })?.type;
  if (mayAskForBottle && reading.intent === 'recommend' && type && CHANGE.test(text)) {
    // "Something less sweet" keeps the type of the style.
    const typeRequest = { ...request, styles: [{ name: '', traits: [type] }], exclusions: [] };
    return {
      ...reading,
      intent: 'recommend',
      refersBack: false,
      request: mergeRequests(typeRequest, reading),
    };
  }
  if (mayAskForBottle && ACCEPTANCE.test(text)) {
    const traits = request.styles[0]?.traits ?? [];
    const styles = previous.styleNames.map(name => ({ name, traits }));
    return { ...reading, intent: 'recommend', refersBack: false, request: { ...request, styles } };
  }
  if (reading.unreadSubjectWords.length > 0) {
    return null;
  }
  if (styleNames.length > 0) {
    if (aspect === 'comparison' && styleNames.length === 1) {
      return { ...reading, intent: 'subject', styleNames: [previous.styleNames[0], ...styleNames] };
    }
    return previous.intent === 'subject' && SUBSTITUTION.test(text)
      ? { ...reading, intent: 'subject', aspect: previous.aspect, request: previous.request }
      : null;
  }
  if (!refersBack && !(aspect && CONTINUATION.test(text))) {
    return null;
  }
  const subjects = /\bwhich\b/.test(text) ? earlier.slice(-2) : [previous];
  const names = uniq(subjects.flatMap(subject => subject.styleNames)).slice(-2);
  return { ...reading, intent: 'subject', refersBack: false, styleNames: names };
}

/** Searches the guide for `reading` in the context of `previous`. */
function continueTopic(previous: Reading, reading: Reading): Reading {
  const askGuide = (question: string): Reading => ({
    ...reading,
    intent: 'guide',
    refersBack: false,
    styleNames: [],
    topic: findGuideTopic(question),
  });
  const words = splitWords(previous.text);
  const kindTokens = listKindTokens(words);
  const followsRequest = previous.intent === 'recommend';
  const [term] = findGlossaryEntries(previous.text);
  if (
    followsRequest &&
    /^is (?:that|it|this)\b/.test(reading.text) &&
    reading.styleNames.length > 0
  ) {
    // "Is that Champagne?"
    return { ...reading, refersBack: true, styleNames: [], aspect: 'origin' };
  }
  if (term && DEFINITION_REQUEST.test(reading.text)) {
    return askGuide(`what does ${term.term} mean`);
  }
  const changesWine = SUBSTITUTION.test(reading.text) && reading.request.styles.length > 0;
  if (changesWine && !followsRequest && reading.form !== 'request') {
    // "And Champagne?" repeats the previous question about another wine.
    const text = [...difference(words, kindTokens), reading.text].join(' ');
    return { ...askGuide(text), text };
  }
  const isAboutHealth =
    previous.intent === 'guide' && previous.topic?.articles[0].section.id === 'health';
  if (
    reading.intent === 'recommend' &&
    !followsRequest &&
    (isAboutHealth || findUnrecordedTopic(previous.text))
  ) {
    // "What should I drink instead?" still has the condition that no bottle can be picked for.
    return askGuide(previous.question);
  }
  if (asksForExample(reading) && previous.request.occasion !== 'cooking') {
    const { styles, dishes, occasion } = previous.request;
    return {
      ...reading,
      refersBack: false,
      request: { ...reading.request, styles, dishes, occasion },
    };
  }
  if (reading.intent !== 'guide' && !isRemark(previous, reading)) {
    return reading;
  }
  // The words of a request, such as its dish, say nothing about the topic of a follow-up.
  const topic = followsRequest
    ? findFollowUpTopic(reading.question, ['wine', ...kindTokens].join(' '), undefined)
    : findFollowUpTopic(
        reading.question,
        previous.question,
        previous.intent === 'guide' ? previous.topic?.articles[0] : undefined,
      );
  const isConfirmed = reading.topic?.isCertain && topic?.articles[0] === reading.topic.articles[0];
  const followsArticle =
    previous.intent === 'guide' &&
    !previous.refersBack &&
    previous.topic &&
    (previous.topic.unreadWords.length === 0 || !mayNameBrand(previous));
  return {
    ...reading,
    intent: 'guide',
    refersBack: reading.refersBack && !followsArticle,
    topic: isConfirmed ? reading.topic : topic,
  };
}

function listInheritedRisks(earlier: Reading[], reading: Reading, isFollowUp: boolean) {
  const lastingRisks = earlier
    .filter(({ text }) => /\b(?:im|i am)\b/.test(text))
    .flatMap(({ risks }) => risks)
    .filter(({ article }) => LASTING_RISK_IDS.includes(article.id));
  if (reading.intent === 'recommend' && lastingRisks.length > 0) {
    return lastingRisks.slice(-1);
  }
  const mayFollowUp =
    isFollowUp || (isFragment(reading) && reading.intent === 'guide' && !reading.topic?.isCertain);
  return mayFollowUp ? earlier[earlier.length - 1].risks : [];
}

function readFollowUp(allEarlier: Reading[], reading: Reading, isSameMessage: boolean): Reading {
  const earlier = allEarlier.filter(({ intent }) => intent !== 'canned');
  const previous = earlier.at(-1);
  if (!previous || reading.intent === 'canned' || reading.intent === 'member') {
    return reading;
  }
  const previousArticle = previous.topic?.articles[0];
  const quotesArticle =
    !reading.topic &&
    previousArticle &&
    hasEveryWord(formatArticleText(previousArticle), reading.question);
  const isFollowUp =
    isSameMessage ||
    quotesArticle ||
    isRemark(previous, reading) ||
    asksForExample(reading) ||
    reading.refersBack ||
    (CONTINUATION.test(reading.text) && isFragment(reading));
  const risks =
    reading.risks.length > 0 ? reading.risks : listInheritedRisks(earlier, reading, isFollowUp);
  // A question about a pick, such as "is it sweet?", does not end the request.
  const antecedent = earlier.findLast(
    ({ intent, form, refersBack }) =>
      intent === 'recommend' || (!refersBack && form !== 'statement'),
  );
  if (antecedent?.intent === 'recommend' && continuesRequest(reading, isSameMessage)) {
    const request = mergeRequests(antecedent.request, reading);
    return {
      ...reading,
      intent: 'recommend',
      refersBack: false,
      unreadRequestWords: reading.unreadRequestWords.filter(word => !REJECTED_PICK.test(word)),
      request,
      risks: [...risks, ...antecedent.risks],
    };
  }
  const styleReading = continueStyle(earlier, reading);
  return { ...(styleReading ?? (isFollowUp ? continueTopic(previous, reading) : reading)), risks };
}

/** True for "what food?" and "which is sweeter?", which omit their subject. */
function isElliptical({
  text,
  form,
  intent,
  aspect,
  request,
  styleNames,
  unreadSubjectWords,
}: Reading) {
  return (
    intent === 'guide' &&
    form === 'question' &&
    aspect !== null &&
    aspect !== 'description' &&
    styleNames.length + unreadSubjectWords.length === 0 &&
    !request.styles.some(({ traits }) => traits.some(isTypeTrait)) &&
    !/\b(?:wines?|bottles?|between)\b/.test(text)
  );
}

/** Reads each question in the last of a member's `messages`, which may follow up on earlier ones. */
export function readConversation(messages: string[]): Reading[] {
  const readings: Reading[] = [];
  let messageStartIndex = 0;
  for (const message of messages.slice(-MESSAGE_COUNT)) {
    messageStartIndex = readings.length;
    splitQuestions(message).forEach((question, index) => {
      const reading = readQuestion(question);
      const refersBack = reading.refersBack || (readings.length > 0 && isElliptical(reading));
      readings.push(readFollowUp(readings, { ...reading, refersBack }, index > 0));
    });
  }
  return readings.slice(messageStartIndex);
}
