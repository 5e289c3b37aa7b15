import {
  ABILITIES,
  answerHowTo,
  answerSafety,
  answerSmallTalk,
  describeMember,
  explainTerm,
} from './generalReplies';
import { admitUnknown, pickFromCatalog, pickFromCellar, suggestDishes } from './pickReplies';
import type { ParsedPrompt } from './readPrompt';
import { compareWines, describeTopicWine } from './wineReplies';

/** The first rule that applies writes the reply. */
const REPLY_RULES = [
  answerSafety,
  answerSmallTalk,
  describeMember,
  compareWines,
  describeTopicWine,
  answerHowTo,
  pickFromCellar,
  suggestDishes,
  explainTerm,
  admitUnknown,
  pickFromCatalog,
];

export function writeReply(prompt: ParsedPrompt): string {
  for (const applyRule of REPLY_RULES) {
    const reply = applyRule(prompt);
    if (reply) {
      return reply;
    }
  }
  return `I don’t have an answer for that one. ${ABILITIES}`;
}
