import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import difference from 'lodash/difference';
import { mergeRequests } from './continueRequest';
import { findFollowUpTopic, findGuideTopic, findUnrecordedTopic } from './findGuideTopic';
import { listKindTokens } from './findKinds';
import { asksForExample, isRemark, SUBSTITUTION } from './followUpCues';
import { mayNameBrand, type Reading } from './readQuestion';
import { splitWords } from './vocabulary';

const DEFINITION_REQUEST =
  /^(?:\w+ )?what(?:s| is| are| does) (?:that|they|those)(?: even)?(?: mean| anyway| exactly)?$/;

/** Searches the guide for `reading` in the context of `previous`. */
export function continueTopic(previous: Reading, reading: Reading): Reading {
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
  const previousArticle = previous.intent === 'guide' ? previous.topic?.articles[0] : undefined;
  const hasUnrecordedCondition =
    previousArticle?.section.id === 'health' ||
    previous.request.occasion === 'cooking' ||
    findUnrecordedTopic(previous.text);
  if (
    reading.intent === 'recommend' &&
    previous.request.alcohol === 'any' &&
    !followsRequest &&
    hasUnrecordedCondition
  ) {
    // "What should I drink instead?" still has the condition that no bottle can be picked for.
    return askGuide(previous.question);
  }
  if (asksForExample(reading)) {
    const request = mergeRequests({ ...previous.request, exclusions: [] }, reading);
    return { ...reading, refersBack: false, request };
  }
  if (reading.intent !== 'guide' && !isRemark(previous, reading)) {
    return reading;
  }
  // The words of a request, such as its dish, say nothing about the topic of a follow-up.
  const topic = followsRequest
    ? findFollowUpTopic(reading.question, ['wine', ...kindTokens].join(' '), undefined)
    : findFollowUpTopic(reading.question, previous.question, previousArticle);
  const isConfirmed =
    reading.topic?.isCertain &&
    (topic?.articles[0] === reading.topic.articles[0] || /\bwines?\b/.test(reading.text));
  const followsArticle =
    previous.intent === 'guide' &&
    !previous.refersBack &&
    previous.topic &&
    (previous.topic.unreadWords.length === 0 || !mayNameBrand(previous));
  return {
    ...reading,
    intent: 'guide',
    styleNames: isRemark(previous, reading) ? [] : reading.styleNames,
    refersBack: reading.refersBack && !followsArticle,
    topic: isConfirmed ? reading.topic : topic,
  };
}
