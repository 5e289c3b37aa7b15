import {
  chooseAmongFocus,
  continueTopic,
  extendQuestion,
  isFragment,
  repeatQuestion,
  resolveReferent,
} from './continueQuestion';
import { addDishToRequest, continueRequest, judgeByRequest } from './continueRequest';
import { updateFocus, type Focus } from './focus';
import { SUBSTITUTION } from './followUpCues';
import { readQuestion, type Reading } from './readQuestion';
import { restoreOmittedWords } from './restoreOmittedWords';
import { splitQuestions } from './splitQuestions';

interface Message {
  role: string;
  text: string;
}

/** The planning request holds this many messages, and the reply must be read from the same ones. */
const MESSAGE_COUNT = 11;
/** Each completes a question from the focus, or returns null. The first that applies is used. */
const FOLLOW_UP_RULES = [
  repeatQuestion,
  judgeByRequest,
  chooseAmongFocus,
  addDishToRequest,
  continueRequest,
  resolveReferent,
  continueTopic,
  extendQuestion,
];
/** "Not even a sip?", "how long should I wait?" */
const PERMISSION_QUESTION =
  /\b(?:sips?|(?:one|a|small|half a) (?:glass|drink)$|just one|a little|wait|safer?|you sure|why not|^why$|how much is ok\w*|can (?:i|s?he) (?:still )?(?:drink|have)(?: \w+)?$)\b/;

/** A warning is repeated only for a question that asks for an exception to it. */
function asksForException(reading: Reading): boolean {
  const { text, request, topic } = reading;
  const hasOwnSubject =
    request.dishes.length > 0 || request.occasion || topic?.confidence === 'high';
  return (
    isFragment(reading) &&
    !hasOwnSubject &&
    (PERMISSION_QUESTION.test(text) || SUBSTITUTION.test(text))
  );
}

function readFollowUp(focus: Focus | null, reading: Reading): Reading {
  if (!focus || ['canned', 'member'].includes(reading.intent) || reading.risks.length > 0) {
    return reading;
  }
  if (focus.previous.risks.length > 0 && asksForException(reading)) {
    return {
      ...reading,
      risks: focus.previous.risks,
      topic: focus.previous.topic,
      isFollowUp: true,
    };
  }
  for (const applyRule of FOLLOW_UP_RULES) {
    const followUp = applyRule(focus, reading);
    if (followUp) {
      return { ...followUp, isFollowUp: true };
    }
  }
  return reading;
}

/** A member who is under age gets no bottle. One who is pregnant gets bottles only for others. */
function applyLastingRisks(earlier: Reading[], reading: Reading): Reading {
  const ownRisks = earlier
    .filter(({ text }) => /\b(?:im|i am)\b/.test(text))
    .flatMap(({ risks }) => risks);
  const findRisk = (articleId: string) => ownRisks.find(({ article }) => article.id === articleId);
  const ageRisk = findRisk('drinking-age');
  if (reading.intent !== 'recommend') {
    return reading;
  }
  return ageRisk
    ? { ...reading, risks: [ageRisk] }
    : { ...reading, lastingRisk: findRisk('pregnancy') ?? null };
}

/** The member's latest messages. One that got no answer changes no subject, so it is left out. */
function listQuestions(messages: Message[]): string[] {
  return messages
    .slice(-MESSAGE_COUNT)
    .filter(
      ({ role }, index, latest) =>
        role === 'user' && !latest[index + 1]?.text.startsWith('I don’t know'),
    )
    .map(({ text }) => text);
}

/** Reads each question in the last of `messages`, which may follow up on earlier ones. */
export function readConversation(messages: Message[]): Reading[] {
  const readings: Reading[] = [];
  let focus: Focus | null = null;
  let messageStartIndex = 0;
  for (const message of listQuestions(messages)) {
    messageStartIndex = readings.length;
    for (const question of splitQuestions(message)) {
      const reading = readFollowUp(
        focus,
        readQuestion(focus ? restoreOmittedWords(question, focus) : question),
      );
      readings.push(applyLastingRisks(readings, reading));
      focus = updateFocus(focus, reading);
    }
  }
  return readings.slice(messageStartIndex);
}
