import { EMPTY_PLAN, type Plan } from '../../../../functions/src/sommelier/plan/plan';
import { findExampleRequest } from './findExampleRequest';
import { isLikely } from './findGuideTopic';
import { listKindTokens, listNameTokens } from './findKinds';
import { mayNameBrand, type Reading } from './readQuestion';
import { splitWords } from './vocabulary';

/** What a conversation is about so far. A follow-up takes what it omits from here. */
export interface Focus {
  /** The last question that was not small talk. */
  previous: Reading;
  /** The request that "something cheaper" or "recommend one" builds on. */
  request: Plan | null;
  /** What "it" stands for: the wines that a reply named, or the styles of `styleNames`. */
  referent: 'wines' | 'styles' | null;
  styleNames: string[];
  /** The last words for a kind of wine, such as "prosecco". They steer a search of the guide. */
  kindWords: string[];
}

const CATALOG_REQUEST: Plan = { ...EMPTY_PLAN, source: 'catalog' };
const TERM_SECTION_IDS = ['tasting', 'labels'];

/** Beside a style, an unknown word is a brand only if it precedes that, as in "Josh Cabernet". */
function isAboutBrand(reading: Reading): boolean {
  const { text, intent, topic, styleNames, unreadSubjectWords } = reading;
  const isReadByGuide =
    intent === 'guide' && isLikely(topic) && topic?.articles[0].id !== 'saying-brands';
  const words = splitWords(text);
  const nameTokens = listNameTokens(words);
  const precedesStyle = unreadSubjectWords.some(word =>
    nameTokens.includes(words[words.indexOf(word) + 1]),
  );
  return mayNameBrand(reading) && !isReadByGuide && (styleNames.length === 0 || precedesStyle);
}

function findChanges(focus: Focus | null, reading: Reading): Partial<Focus> {
  const { intent, request, styleNames, refersBack, isFollowUp, topic, text } = reading;
  if (intent === 'recommend') {
    return { request, referent: 'wines' };
  }
  if (intent === 'member') {
    return { request: { ...CATALOG_REQUEST, resembles: 'my favorite' }, referent: null };
  }
  if (refersBack && (isFollowUp || reading.unreadSubjectWords.length === 0)) {
    return { referent: 'wines' };
  }
  if (isAboutBrand(reading)) {
    return { request: { ...CATALOG_REQUEST, resembles: 'it' }, referent: 'wines' };
  }
  if (styleNames.length > 0) {
    const styles = styleNames.map(name => ({ name, traits: [] }));
    return { request: { ...CATALOG_REQUEST, styles }, referent: 'styles', styleNames };
  }
  const kindWords = listKindTokens(splitWords(text));
  // "What is tannin?", or "how is rosé made?" after a request for rosé, interrupts without changing the subject.
  const isDigression =
    kindWords.some(word => focus?.kindWords.includes(word)) ||
    (TERM_SECTION_IDS.includes(topic?.articles[0].section.id ?? '') && !/\bwines?\b/.test(text));
  const keepsPicks = focus?.referent === 'wines' && (isFollowUp || isDigression);
  return keepsPicks && kindWords.every(word => focus.kindWords.includes(word))
    ? {}
    : {
        request: findExampleRequest(reading) ?? focus?.request ?? null,
        referent: isFollowUp ? (focus?.referent ?? null) : null,
      };
}

export function updateFocus(focus: Focus | null, reading: Reading): Focus | null {
  if (reading.intent === 'canned') {
    return focus;
  }
  const kindWords = listKindTokens(splitWords(reading.text));
  const keepsKind = focus && reading.isFollowUp && kindWords.length === 0;
  return {
    request: null,
    referent: null,
    styleNames: [],
    ...focus,
    ...findChanges(focus, reading),
    kindWords: keepsKind ? focus.kindWords : kindWords,
    previous: reading,
  };
}

/** The article that answered the previous question, if one did. */
export function findPreviousArticle({ previous }: Focus) {
  const isAnsweredByGuide =
    previous.intent === 'guide' &&
    !(previous.refersBack && previous.unreadSubjectWords.length === 0) &&
    !isAboutBrand(previous);
  return isAnsweredByGuide ? previous.topic?.articles[0] : undefined;
}
