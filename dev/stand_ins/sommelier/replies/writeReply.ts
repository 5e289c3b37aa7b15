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

/** Answers each question of a message. A paragraph that answers two of them is written once. */
export function writeReply(prompts: ParsedPrompt[]): string {
  return (
    warnOfRisks(prompts) ??
    joinParagraphs(...uniq(prompts.flatMap(prompt => writeAnswer(prompt).split('\n\n'))))
  );
}
