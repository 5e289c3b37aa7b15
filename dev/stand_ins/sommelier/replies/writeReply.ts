import uniq from 'lodash/uniq';
import {
  admitIgnorance,
  answerCanned,
  describeMember,
  requestClarification,
} from './generalReplies';
import { answerFromGuide, defineTerms, guessFromGuide, warnOfRisks } from './guideReplies';
import { joinParagraphs } from './phrases';
import { recommendBottles } from './pickReplies';
import type { ParsedPrompt } from './readPrompt';
import { answerAboutSubjects, guessAboutSubjects } from './wineReplies';

/** The first rule that applies answers a question. Those that admit a doubt come last. */
const REPLY_RULES = [
  answerCanned,
  describeMember,
  answerAboutSubjects,
  recommendBottles,
  defineTerms,
  answerFromGuide,
  guessAboutSubjects,
  requestClarification,
  guessFromGuide,
];

function writeAnswer(prompt: ParsedPrompt): string {
  for (const applyRule of REPLY_RULES) {
    const answer = applyRule(prompt);
    if (answer) {
      return answer;
    }
  }
  return admitIgnorance(prompt);
}

/** Answers each question of a message. A paragraph or an article that answers two of them is written once. */
export function writeReply(prompts: ParsedPrompt[]): string {
  const unansweredPrompts = prompts.filter(
    ({ reading: { intent, topic } }, index) =>
      index === 0 || intent !== 'guide' || !topic?.isRepeated || topic.unreadWords.length > 0,
  );
  return (
    warnOfRisks(prompts) ??
    joinParagraphs(...uniq(unansweredPrompts.flatMap(prompt => writeAnswer(prompt).split('\n\n'))))
  );
}
