import { createWordSet } from '@corklight/core/names/genericWords';
import { findForm } from './findForm';
import { tokenizeMessage } from './tokenizeMessage';
import { listContentWords } from './vocabulary';

const QUESTION_START = String.raw`(?:wh?at|whats|which|how|why|where|when (?:do|should)|(?:is|are|does|do|can|should|will|would) (?:i|we|you|u|it|they|that|there|the|a|wine|red|white)|is|does)\b`;
const CLAUSE_BOUNDARY = new RegExp(
  String.raw`(?<=[?!;\n]|\w{3}\.)\s+|,? (?:(?:oh )?and also|(?:oh )?and|also|plus|&|\+),? (?:if (?:so|not),? )?(?=${QUESTION_START})`,
  'i',
);
/** A question made of only these words, such as "is that bad?", belongs to the one before it. */
const TAG_WORDS = createWordSet(`
  bad best explain better buy choose deal difference fine fix go good happen happened ideas instead matter mean
  means no normal not pick recommend recommendations rude suggest suggestions surprise tacky tips try
  weird why work worried worry worse worth wrong
`);

const isQuestion = (text: string) => findForm(text) !== 'statement';

function hasOwnSubject(clause: string): boolean {
  const tokens = tokenizeMessage(clause);
  return (
    !/^(?:or|like)$/.test(tokens[0]) &&
    (/\b(?:how much|say|where|go(?:es)? with)\b/.test(tokens.join(' ')) ||
      listContentWords(tokens).some(word => !TAG_WORDS.has(word)))
  );
}

/** Splits `message` into its questions. Each keeps the statements around it. */
export function splitQuestions(message: string): string[] {
  const [firstClause, ...clauses] = message.trim().split(CLAUSE_BOUNDARY);
  const questions = [firstClause];
  for (const clause of clauses) {
    const lastQuestion = questions[questions.length - 1];
    if (isQuestion(lastQuestion) && isQuestion(clause) && hasOwnSubject(clause)) {
      questions.push(clause);
    } else {
      questions[questions.length - 1] += `${/\w$/.test(lastQuestion) ? ',' : ''} ${clause}`;
    }
  }
  return questions;
}
