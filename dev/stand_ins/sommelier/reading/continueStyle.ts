import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import uniq from 'lodash/uniq';
import { CHANGE, mergeRequests } from './continueRequest';
import { ACCEPTANCE, CONTINUATION, SUBSTITUTION } from './followUpCues';
import { mayNameBrand, type Reading } from './readQuestion';

/** "Is Zinfandel red or pink?" states both sides of its comparison. */
const OWN_COMPARAND = /^(?!.*\b(?:it|that|this)\b).*(?:\w (?:or|vs) |\bbetween\b|\bwine\b)/;

/** Applies "is it sweet?", "and Malbec?" or "recommend one" to the questions about styles before it. */
export function continueStyle(earlier: Reading[], reading: Reading): Reading | null {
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
  if (
    reading.unreadSubjectWords.length > 0 ||
    (request.dishes.length > 0 && /\bwhat\b(?! about)/.test(text))
  ) {
    return null;
  }
  if (styleNames.length > 0) {
    if (
      aspect === 'comparison' &&
      styleNames.length === 1 &&
      !OWN_COMPARAND.test(text) &&
      !/^what(?:s| is) (?!the diff)/.test(text)
    ) {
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
