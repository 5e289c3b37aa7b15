import { normalizeText } from '@corklight/core/text';
import type { FactQuestion } from '../../../functions/src/sommelier/facts';

/** Each row has the words after "I", the verb of the fact, and the verb that follows "you". */
// prettier-ignore
const VERB_ROWS = [
  ["(?:do ?n'?t|do not|no longer) (?:really )?(?:like|love|enjoy|drink|care for)|hate|dislike|can'?t stand|a?m not (?:a (?:big )?fan of|into)", 'Dislikes', 'don’t like'],
  ["(?:don'?t|do not|can'?t) eat", 'Doesn’t eat', 'don’t eat'],
  ['love|adore', 'Loves', 'love'],
  ['like|enjoy|a?m (?:a (?:big )?fan of|into)', 'Likes', 'like'],
  ['prefer', 'Prefers', 'prefer'],
  ['a?m(?= (?:a )?(?:vegan|vegetarian|pescatarian|allergic))', 'Is', 'are'],
];

const SUBJECT =
  "(?<!\\b(?:will|would|do|might|if|should|what|wines?) )\\bi[' ]?(?:(?:really|also|just|usually|actually|absolutely|now|do) )*";
const OBJECT =
  '(.{3,80}?)(?=[.,;!?\\n]| (?:but|because|so|and i|what|which|can|any ?more|now|any)\\b|$)';
const PRONOUN =
  /^(?:it|that|this|them|those|these|you|your|my|how|to|the (?:first|second|last))\b/i;

function getObject(fact: string): string {
  return normalizeText(fact).replace(/^\w+ /, '');
}

/** Finds a statement such as "I love smoky reds", and the known fact about the same thing. */
export function findFact({ facts, message }: FactQuestion) {
  for (const [pattern, verb] of VERB_ROWS) {
    const object = new RegExp(`${SUBJECT}(?:${pattern}) ${OBJECT}`, 'i').exec(
      message.replaceAll('’', "'"),
    )?.[1];
    if (object && !PRONOUN.test(object)) {
      const fact = `${verb} ${object}`;
      return {
        fact,
        contradicts: facts.find(known => getObject(known) === getObject(fact)) ?? null,
      };
    }
  }
  return { fact: null, contradicts: null };
}

/** Turns "Loves smoky reds" into "you love smoky reds". */
export function toSecondPerson(fact: string): string {
  const row = VERB_ROWS.find(([, verb]) => fact.startsWith(`${verb} `));
  return row ? fact.replace(row[1], `you ${row[2]}`) : `you told me “${fact}”`;
}
