import { formatArticleText } from '@corklight/core/guide/guide';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import { continueRequest } from './continueRequest';
import { continueStyle } from './continueStyle';
import { continueTopic } from './continueTopic';
import { hasEveryWord } from './findGuideTopic';
import { isTypeTrait } from './findKinds';
import { asksForExample, CONTINUATION, isRemark, isSelfContained } from './followUpCues';
import { hasConditions, readQuestion, type Reading } from './readQuestion';
import { splitQuestions } from './splitQuestions';
import { listContentWords, splitWords } from './vocabulary';

/** The planning request holds this many of the member's messages. */
const MESSAGE_COUNT = 6;
const MAX_FRAGMENT_WORD_COUNT = 3;
/** These risks hold for the rest of the conversation once members state them of themselves. */
const LASTING_RISK_IDS = ['drinking-age', 'pregnancy'];
/** "In my carry-on?", "will the bottle break?" */
const OMITTED_SUBJECT = /^(?:in|on|for|at|with|(?:will|does|is|should|can) the)\b/;
/** "Can I use white?", "is beer worse?" */
const YES_NO_FRAGMENT = /^(?:can|is|are|do|does|should|would|will)\b(?!.*\bwines?\b)/;
const BARE_QUANTITY =
  /\b((?:has|have|with|without) (?:a lot|much|less|more|the most|the least))(?: of (?:it|that|them))?\W*$/i;
const DRINKING_WORD = /\b(?:sip|glass|drink|one|little|wait|safe|much|sure|why)\b/;

function isFragment({ text }: Reading): boolean {
  return listContentWords(splitWords(text)).length <= MAX_FRAGMENT_WORD_COUNT;
}

function listInheritedRisks(earlier: Reading[], reading: Reading, isFollowUp: boolean) {
  const lastingRisks = earlier
    .filter(({ text }) => /\b(?:im|i am)\b/.test(text))
    .flatMap(({ risks }) => risks)
    .filter(({ article }) => LASTING_RISK_IDS.includes(article.id));
  if (reading.intent === 'recommend' && lastingRisks.length > 0) {
    return lastingRisks.slice(-1);
  }
  const mayFollowUp = isFollowUp || (isFragment(reading) && DRINKING_WORD.test(reading.text));
  return mayFollowUp ? earlier[earlier.length - 1].risks : [];
}

function dependsOnPrevious(previous: Reading, reading: Reading): boolean {
  const { question, text, intent, request, topic, refersBack } = reading;
  const article = previous.intent === 'guide' ? previous.topic?.articles[0] : undefined;
  const isOnlyAboutArticle =
    (!topic || (isFragment(reading) && !topic.isCertain && YES_NO_FRAGMENT.test(text))) &&
    article !== undefined &&
    hasEveryWord(formatArticleText(article), question);
  return (
    refersBack ||
    isOnlyAboutArticle ||
    isRemark(previous, reading) ||
    asksForExample(reading) ||
    (intent === 'recommend' && !hasConditions(request) && isFragment(reading)) ||
    (isFragment(reading) &&
      (CONTINUATION.test(text) || (topic?.isCertain === false && OMITTED_SUBJECT.test(text))))
  );
}

function readFollowUp(allEarlier: Reading[], reading: Reading, isSameMessage: boolean): Reading {
  const earlier = allEarlier.filter(({ intent }) => intent !== 'canned');
  const previous = earlier.at(-1);
  if (!previous || reading.intent === 'canned' || reading.intent === 'member') {
    return reading;
  }
  const isFollowUp = isSameMessage || dependsOnPrevious(previous, reading);
  const risks =
    reading.risks.length > 0 ? reading.risks : listInheritedRisks(earlier, reading, isFollowUp);
  const followUp = { ...reading, risks };
  if (!isSameMessage && isSelfContained(reading)) {
    return followUp;
  }
  return (
    continueRequest(earlier, followUp, isSameMessage) ??
    continueStyle(earlier, followUp) ??
    (isFollowUp ? continueTopic(previous, followUp) : followUp)
  );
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
    !/\b(?:wines?|bottles?|between|decanters?|aerators?)\b/.test(text)
  );
}

/** After a question about tannin, turns "which have less of it?" into "which have less tannin". */
function restoreTerm(question: string, previous: Reading | undefined): string {
  const [entry] = previous?.intent === 'guide' ? findGlossaryEntries(previous.text) : [];
  return entry ? question.replace(BARE_QUANTITY, `$1 ${entry.term.toLowerCase()}`) : question;
}

/** Reads each question in the last of a member's `messages`, which may follow up on earlier ones. */
export function readConversation(messages: string[]): Reading[] {
  const readings: Reading[] = [];
  let messageStartIndex = 0;
  for (const message of messages.slice(-MESSAGE_COUNT)) {
    messageStartIndex = readings.length;
    splitQuestions(message).forEach((question, index) => {
      const reading = readQuestion(restoreTerm(question, readings.at(-1)));
      const refersBack = reading.refersBack || (readings.length > 0 && isElliptical(reading));
      readings.push(readFollowUp(readings, { ...reading, refersBack }, index > 0));
    });
  }
  return readings.slice(messageStartIndex);
}
