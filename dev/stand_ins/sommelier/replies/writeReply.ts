import {
  admitIgnorance,
  admitUnknownWine,
  answerCanned,
  answerFromGuide,
  answerSafety,
  answerUnrecorded,
  describeMember,
  explainTerm,
} from './generalReplies';
import { recommendBottles } from './pickReplies';
import type { ParsedPrompt } from './readPrompt';
import { describeAskedWines } from './wineReplies';

/** The first rule that applies writes the reply. */
const REPLY_RULES = [
  answerSafety,
  answerCanned,
  answerUnrecorded,
  describeMember,
  describeAskedWines,
  recommendBottles,
  explainTerm,
  admitUnknownWine,
  answerFromGuide,
];

export function writeReply(prompt: ParsedPrompt): string {
  for (const applyRule of REPLY_RULES) {
    const reply = applyRule(prompt);
    if (reply) {
      return reply;
    }
  }
  return admitIgnorance(prompt);
}
