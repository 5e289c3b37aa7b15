import { namesTypeOrStyle } from './findKinds';
import { DUE_QUESTION } from './parseRequest';
import type { Reading } from './readQuestion';
import { splitWords } from './vocabulary';

export const CONTINUATION =
  /^(?:is (?:that|it|this)(?! \w+ (?:to|if) )|and|or|but|no|nah|ok|okay|maybe|actually|hmm|even|just|so|not|any|anything|something)\b|\b(?:(?:what|how) about|what if|instead|make it|rather|then$|an? \w+ one|which (?:one|of)|that(?:d| would| will)? (?:works?|go|goes)$|with (?:it|that)$|option|version)\b|\b(?:have|got|own) (?:one|any|(?:one|any|anything|something) (?:like|for|of) (?:that|it|those))$/;
export const ACCEPTANCE =
  /^(?:yes|yeah|yep|sure|please|go on)\b|\b(?:ones?|brands?|some|examples?|a bottle|like that|should i (?:get|buy))\b/;
export const SUBSTITUTION =
  /^(?:ok |okay )?(?:and(?! (?:is|are|do|does|can|should|how|why|when|where)\b)|what about|how about|what if|same for)\b/;
const COLOR_CHOICE = /^(?:red or white|white or red)$/;
export const PRONOUN = /^(?:it|that|this|these|those|them|the (?:first|second|third|last))\b/i;
/** The cues that presuppose an earlier message, as "something" and "anything" do not. */
const EXPLICIT_CONTINUATION =
  /^(?:and|or|but|so|no|nah|actually)\b|\b(?:(?:what|how) about|what if|instead|make it|ones?(?! bottle)|another|else|(?:would|will|could) (?:also )?(?:work|go)(?! with| for)|of (?:those|these|them)|(?:with|like) (?:it|that))\b/;
/** A shorter request, such as "a white under $15", may only adjust the last one. */
const MIN_SENTENCE_WORD_COUNT = 7;
const PURPOSE = /\bfor (?:an?|my|our) (?!change|bit|little)\w+/;

/** True for "something bubbly for a birthday", which starts a new request whatever came before it. */
export function isSelfContained({ intent, form, text, request }: Reading): boolean {
  const { source, styles, dishes, occasion, resembles, isCheaper } = request;
  const namesKind = styles.some(namesTypeOrStyle);
  if (occasion === 'cooking' && namesKind && dishes.length > 0) {
    return true;
  }
  if (intent === 'recommend' && resembles) {
    return !PRONOUN.test(resembles);
  }
  if (intent !== 'recommend' || EXPLICIT_CONTINUATION.test(text)) {
    return false;
  }
  const namesWine = namesKind || /\b(?:wine|bottle)s?\b/.test(text);
  if (dishes.length > 0) {
    return namesWine || source === 'cellar';
  }
  if (source === 'cellar') {
    return DUE_QUESTION.test(text);
  }
  const hasPurpose = occasion !== null || PURPOSE.test(text);
  const isFullSentence = namesWine && splitWords(text).length >= MIN_SENTENCE_WORD_COUNT;
  return !isCheaper && (isFullSentence || (form === 'request' && hasPurpose));
}

/** True for "it's already dry" after a question about a stain, which is no request for a dry wine. */
export function isRemark(previous: Reading, reading: Reading): boolean {
  return (
    previous.intent === 'guide' &&
    reading.intent !== 'guide' &&
    reading.form === 'statement' &&
    (reading.refersBack ||
      /^(?:its|thats|theyre)\b/.test(reading.text) ||
      COLOR_CHOICE.test(reading.text) ||
      CONTINUATION.test(reading.text))
  );
}

/** True for "recommend a dry one under $20", which takes its kind of wine from the previous question. */
export function asksForExample({ intent, text, request }: Reading): boolean {
  return (
    intent === 'recommend' &&
    ACCEPTANCE.test(text) &&
    request.source === 'catalog' &&
    !request.occasion &&
    request.dishes.length === 0 &&
    !request.styles.some(namesTypeOrStyle)
  );
}
