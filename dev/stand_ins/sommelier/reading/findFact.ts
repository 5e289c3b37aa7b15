import { normalizeText } from '@corklight/core/text';
import {
  formatWineKind,
  MAX_PLAN_TEXT_LENGTH,
  type PlannedFact,
} from '../../../../functions/src/sommelier/plan/plan';
import { parsePreferences } from './parsePreferences';

/** Each row has the words after "I", the verb of the fact, and the verb that follows "you". */
// prettier-ignore
const VERB_ROWS = [
  ["(?:do ?n'?t|do not|no longer) (?:really )?(?:like|love|enjoy|drink|care for)|never want(?: to (?:see|drink|have))?|hate|dislike|can'?t stand|a?m not (?:a (?:big )?fan of|into)", 'Dislikes', 'don’t like'],
  ["(?:don'?t|do not|can'?t) eat", 'Doesn’t eat', 'don’t eat'],
  ['love|adore', 'Loves', 'love'],
  ['like|enjoy|a?m (?:a (?:big )?fan of|into)', 'Likes', 'like'],
  ['prefer', 'Prefers', 'prefer'],
  ['a?m(?= (?:a )?(?:vegan|vegetarian|pescatarian|allergic))', 'Is', 'are'],
];

const SUBJECT =
  "(?<!\\b(?:will|would|do|might|if|should|what|why|wines?) )\\bi[' ]?(?:(?:really|also|just|usually|actually|absolutely|now|do) )*";
/** A comma ends the object, unless it separates the items of a list: "Merlot, Malbec or Cabernet". */
const LIST_COMMA =
  ',(?=(?: [^ ,.]+){1,2}(?:,(?: [^ ,.]+){1,2})*,? (?:or|and) | (?:or|and) (?!i\\b))';
const OBJECT = `((?:[^,]|${LIST_COMMA}){3,80}?)(?=[.;!?\\n]|(?!${LIST_COMMA}),| (?:but|because|so|and i|what|whats|which|how|can|do|does|is|should|any ?more|again|now|any|though|tho)\\b|$)`;
const PRONOUN =
  /^(?:it|that|this|them|those|these|you|your|my|how|to|wine$|any|either|the (?:first|second|last))\b/i;

/** Equal for "Loves Merlot" and "Dislikes merlots". */
function getObjectKey(fact: string): string {
  const { styles, exclusions } = parsePreferences(fact);
  return (
    [...styles, ...exclusions].map(formatWineKind).join() ||
    normalizeText(fact).replace(/^\w+ /, '')
  );
}

function isAboutWineOrFood(fact: string): boolean {
  const { styles, exclusions, dishes, unreadWords } = parsePreferences(fact);
  const isDietOrName = /^Is |^Doesn’t eat |^\w+ \p{Lu}|^\w+ \w+ wines?$/u.test(fact);
  return (
    isDietOrName ||
    (styles.length + exclusions.length + dishes.length > 0 && unreadWords.length === 0)
  );
}

/** Finds a statement such as "I love smoky reds", and the one of `facts` about the same thing. */
export function findFact(message: string, facts: string[]): PlannedFact | null {
  for (const [pattern, verb] of VERB_ROWS) {
    const [quote, object] =
      new RegExp(`${SUBJECT}(?:${pattern}) ${OBJECT}`, 'i').exec(message.replaceAll('’', "'")) ??
      [];
    const text = `${verb} ${object}`;
    if (quote && object && !PRONOUN.test(object) && isAboutWineOrFood(text)) {
      const replaces = facts.find(fact => getObjectKey(fact) === getObjectKey(text)) ?? null;
      return { text, quote: quote.slice(0, MAX_PLAN_TEXT_LENGTH), replaces };
    }
  }
  return null;
}

/** Turns "Loves smoky reds" into "you love smoky reds". */
export function toSecondPerson(fact: string): string {
  const row = VERB_ROWS.find(([, verb]) => fact.startsWith(`${verb} `));
  return row
    ? fact.replace(row[1], `you ${row[2]}`).replace(/\bmy\b/g, 'your')
    : `you told me “${fact}”`;
}
