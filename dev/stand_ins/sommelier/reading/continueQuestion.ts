import { formatArticleText } from '@corklight/core/guide/guide';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { omitDescribedWords } from './findAspect';
import {
  findFollowUpTopic,
  findGuideTopic,
  hasEveryWord,
  isLikely,
  type GuideTopic,
} from './findGuideTopic';
import { findOccasionArticle } from './findIntroduction';
import { isTypeTrait, listKindTokens, listNameTokens } from './findKinds';
import { findPreviousArticle, type Focus } from './focus';
import { CHOICE, CONTINUATION, PICK_REFERENCE, SUBSTITUTION } from './followUpCues';
import { chooseSource, mayNameBrand, type Reading } from './readQuestion';
import { listContentWords, splitWords } from './vocabulary';

const MAX_FRAGMENT_WORD_COUNT = 3;
const QUOTED_TERM = /["“].+["”]/;
const DEFINITION_REQUEST =
  /^(?:\w+ )?what(?:s| is| are| does) (?:that|they|those)(?: even)?(?: mean| anyway| exactly)?$/;
/** "Is Zinfandel red or pink?" states both sides of its comparison. */
const OWN_COMPARAND =
  /^(?!.*\b(?:it|that|this)\b)(?:.*(?:\w (?:or|vs) |\bbetween\b|\bwine\b)|(?:is|are) (?:\w+ )+(?:as|than|from|to) |what(?:s| is) (?!the diff))/;
/** "In my carry-on?", "will the bottle break?" */
const OMITTED_SUBJECT = /^(?:in|on|for|at|with|(?:will|does|is|should|can) the)\b/;
/** "Can I use white?", "is beer worse?" */
const YES_NO_FRAGMENT = /^(?:can|is|are|do|does|should|would|will)\b(?!.*\bwines?\b)/;
/** "It's already dry", after a question about a stain, is no request for a dry wine. */
const REMARK = /^(?:it|its|thats|theyre|mine|mines|even|but|so|only|red or white|white or red)\b/;

export function isFragment({ text }: Reading): boolean {
  return listContentWords(splitWords(text)).length <= MAX_FRAGMENT_WORD_COUNT;
}

function toGuideReading(reading: Reading, topic: GuideTopic | null): Reading {
  return { ...reading, intent: 'guide', refersBack: false, styleNames: [], topic };
}

/** Reads "and Champagne?" or "what about fish?" as the previous question, asked about that. */
export function repeatQuestion(focus: Focus, reading: Reading): Reading | null {
  const { previous } = focus;
  const { text, form, request, styleNames, unreadRequestWords } = reading;
  if (!SUBSTITUTION.test(text) || previous.intent === 'recommend' || form === 'request') {
    return null;
  }
  const namesOnlyWine =
    request.styles.length > 0 && unreadRequestWords.length === 0 && request.recipient === 'member';
  if (findPreviousArticle(focus)) {
    const words = splitWords(previous.text);
    const question = [...difference(words, listKindTokens(words)), text].join(' ');
    return namesOnlyWine ? toGuideReading(reading, findGuideTopic(question)) : null;
  }
  if (previous.aspect === 'food' && request.dishes.length > 0 && request.styles.length === 0) {
    return { ...previous, question: reading.question, text, request };
  }
  const namesSubject =
    (styleNames.length > 0 && namesOnlyWine) || mayNameBrand(reading) || PICK_REFERENCE.test(text);
  return namesSubject
    ? { ...reading, intent: 'subject', aspect: previous.aspect, request: previous.request }
    : null;
}

/** Reads "which is better with Thai food?" as a choice between the wines or the styles in focus. */
export function chooseAmongFocus(
  { referent, styleNames, request }: Focus,
  reading: Reading,
): Reading | null {
  const hasDish = reading.request.dishes.length > 0;
  const isChoice =
    CHOICE.test(reading.text) &&
    reading.request.styles.length === 0 &&
    reading.unreadRequestWords.length === 0;
  const hasOptions =
    referent === 'wines'
      ? request?.source !== 'cellar'
      : referent === 'styles' && styleNames.length > 1;
  if (
    !isChoice ||
    !hasOptions ||
    reading.request.source === 'cellar' ||
    reading.intent !== 'recommend'
  ) {
    return null;
  }
  return {
    ...reading,
    intent: 'subject',
    aspect: hasDish ? 'food' : 'comparison',
    unreadSubjectWords: [],
    refersBack: referent === 'wines',
    styleNames: referent === 'wines' ? [] : styleNames,
  };
}

/** True for "what food?" and "which is sweeter?", which ask about a wine without naming it. */
function omitsWine(reading: Reading): boolean {
  const { text, form, aspect, request, unreadSubjectWords } = reading;
  return (
    form === 'question' &&
    aspect !== null &&
    aspect !== 'description' &&
    listNameTokens(splitWords(text)).length + unreadSubjectWords.length === 0 &&
    !request.styles.some(({ traits }) => traits.some(isTypeTrait)) &&
    !/\b(?:wines?|bottles?|between|spend|decanters?|aerators?)\b/.test(text)
  );
}

/** Gives "is it sweet?" and "how does it compare to Merlot?" the wines or the styles in focus. */
export function resolveReferent(focus: Focus, reading: Reading): Reading | null {
  const { referent, styleNames, kindWords } = focus;
  const { question, text, intent, aspect } = reading;
  if (intent === 'recommend' || QUOTED_TERM.test(question)) {
    return null;
  }
  if (reading.styleNames.length > 0) {
    const comparesWithFocus =
      reading.styleNames.length === 1 &&
      ((aspect === 'comparison' && !OWN_COMPARAND.test(text)) ||
        /^(?:so )?(?:its|is (?:that|it|this)(?! \w+ (?:to|if|that) ))\b/.test(text));
    if (!comparesWithFocus || !referent) {
      return null;
    }
    const names = uniq([styleNames[0], ...reading.styleNames]);
    return referent === 'styles'
      ? {
          ...reading,
          intent: 'subject',
          styleNames: names,
          topic: findGuideTopic(`${question} ${names[0]}`),
        }
      : { ...reading, refersBack: true, aspect: aspect === 'comparison' ? aspect : 'origin' };
  }
  const article = findPreviousArticle(focus);
  // A wine's record says nothing about cooking with a faulty bottle of it.
  if (aspect === 'cooking' && article?.section.id === 'faults') {
    return null;
  }
  const isAboutArticle =
    article &&
    !focus.previous.isFollowUp &&
    referent === 'wines' &&
    hasEveryWord(formatArticleText(article), question);
  const isAboutFocus = referent && !isAboutArticle && (reading.refersBack || omitsWine(reading));
  if (!isAboutFocus && !PICK_REFERENCE.test(text)) {
    return null;
  }
  const occasionTitle = (focus.request && findOccasionArticle(focus.request)?.title) ?? 'wine';
  const topic = findFollowUpTopic(
    reading,
    [occasionTitle, ...kindWords].join(' '),
    referent === 'styles' ? article : undefined,
  );
  if (referent !== 'styles' || (PICK_REFERENCE.test(text) && styleNames.length < 2)) {
    return { ...reading, refersBack: true, topic };
  }
  const unreadSubjectWords = omitDescribedWords(reading.unreadSubjectWords, styleNames, aspect);
  const styleReading = { ...reading, refersBack: false, styleNames, unreadSubjectWords, topic };
  return { ...styleReading, intent: chooseSource(styleReading) };
}

/** Searches the guide for a question that depends on the previous one, in the context of that. */
export function continueTopic(focus: Focus, reading: Reading): Reading | null {
  const { previous, kindWords } = focus;
  const { text, form, intent, topic, refersBack } = reading;
  const article = findPreviousArticle(focus);
  const [term] = findGlossaryEntries(previous.text);
  if (term && DEFINITION_REQUEST.test(text)) {
    return toGuideReading(reading, findGuideTopic(`what does ${term.term} mean`));
  }
  const isRemark = form === 'statement' && REMARK.test(text) && reading.request.dishes.length === 0;
  if (!article || (intent !== 'guide' && !isRemark)) {
    return null;
  }
  const isVague = isFragment(reading) && topic?.confidence !== 'high';
  const dependsOnPrevious =
    refersBack ||
    isRemark ||
    omitsWine(reading) ||
    (isVague && (CONTINUATION.test(text) || OMITTED_SUBJECT.test(text)));
  const mayDependOnPrevious = !isLikely(topic) || (isVague && YES_NO_FRAGMENT.test(text));
  if (!dependsOnPrevious && !mayDependOnPrevious) {
    return null;
  }
  const followUpTopic = findFollowUpTopic(
    reading,
    [previous.question, ...kindWords].join(' '),
    article,
  );
  const fallbackTopic: GuideTopic = {
    articles: [article],
    relevance: 0,
    unreadWords: reading.unreadSubjectWords,
    confidence: 'low',
    isRepeated: true,
  };
  return dependsOnPrevious || (followUpTopic?.isRepeated && followUpTopic.unreadWords.length === 0)
    ? toGuideReading(reading, followUpTopic ?? fallbackTopic)
    : null;
}

/** "How do I tell from the bottle?" has no content word, so it is searched with the previous question. */
export function extendQuestion({ previous }: Focus, reading: Reading): Reading | null {
  const { question, text, intent, topic } = reading;
  const isEmpty = listContentWords(splitWords(text)).length === 0 && !/\bwines?\b/.test(text);
  return intent === 'guide' && isEmpty && topic?.confidence !== 'high'
    ? toGuideReading(
        reading,
        findFollowUpTopic(
          { ...reading, question: `${question} ${previous.question}` },
          'wine',
          undefined,
        ),
      )
    : null;
}
