import { findFoods, type Food } from '@corklight/core/knowledge/foods';
import uniqBy from 'lodash/uniqBy';
import { findTraits, type Trait } from './traits';
import { normalizeQuestion } from './vocabulary';

export interface Preferences {
  requested: Trait[];
  /** Each entry is one ruled-out combination: "sweet reds" rules out neither all reds nor all sweet wines. */
  avoided: Trait[][];
  foods: Food[];
}

const CLAUSE_BOUNDARY =
  /[.,;:!?\n]|(?<!anything )\bbut\b|\b(?:because|though|(?:and|so) (?=i\b|loves?|likes?|prefers?|want))/i;
const NEGATION =
  /\b(?:not|no|nothing|never|without|dont|doesnt|didnt|isnt|arent|cant|cannot|wont|hate[sd]?|dislike[sd]?|detests?|avoids?|except|allergic|anything but|(?:other|rather) than|(?:instead|tired|sick) of)\b/;
/** In text without punctuation, these end a negation: "i hate oak give me a white". */
const NEW_REQUEST =
  /\b(?=(?:what|which|give me|show me|find me|can you|i (?:want|need|love|like|prefer))\b)/;
/** After a negation, this names what is liked after all: "dislikes reds except Pinot Noir". */
const EXCEPTION = /\b(?:except|anything but|other than)\b/;
/** Negates the words before it: "reds give me a headache". */
const COMPLAINT =
  /\b(?:headaches?|gross|awful|disgusting|yuck|(?:not|isnt|arent) (?:for me|my thing))\b/;
/** Negates one word: "a not too sweet white" still asks for a white. */
const NEGATED_WORD =
  /\b(?:(?:not|nothing|isnt|arent) (?:too|so|very|that|overly|super)|too much|too|less|low|non) (\w+)/g;
const NON_NEGATING_PHRASE =
  /\b(?:dont (?:know|mind|understand)|not sure|no (?:idea|clue)|(?:never|not|havent) (?:had|tried)|cant (?:decide|choose|get enough|wait)|know nothing|why not|no (?:fuss|frills)|(?:wont|doesnt|without) (?:give me |giving me )?(?:a )?headaches?)\b/g;

/** These describe a food after a word such as "with", or before a food, and a wine otherwise. */
const AMBIGUOUS_WORD =
  /\b(?:italian|greek|japanese|chinese|indian|mexican|spicy|creamy|dessert|fruit)\b/g;
const MEAL_PREFIX =
  /\b(?:with|for|eating|having|cooking|making|ordering) (?:a |an |some |something )?$/;
const MEAL_NOUN =
  /^(?:food|dish|dishes|meal|dinner|lunch|restaurant|takeout|meat|sauce|potato|potatoes)$/;
const FOOD_ADJECTIVE =
  /\b(?:red|white|sweet|sour|light|heavy|rich|big|fresh|soft|smoky|salty|strong|french|swiss)\b/g;

function isFoodAt(clause: string, word: string, offset: number): boolean {
  const nextWord = clause
    .slice(offset + word.length)
    .trim()
    .split(' ')[0];
  return MEAL_NOUN.test(nextWord) || findFoods(nextWord).length > 0;
}

/** Separates the words about the meal from those about the wine: "red curry", "Italian red". */
function separateMeal(clause: string): { mealText: string; wineText: string } {
  const isMealWord = (word: string, offset: number) =>
    MEAL_PREFIX.test(clause.slice(0, offset)) || isFoodAt(clause, word, offset);
  return {
    mealText: clause
      .replace(AMBIGUOUS_WORD, (word, offset) => (isMealWord(word, offset) ? word : ''))
      .replace(/\b(?:(?:dont|doesnt|cant|never) eats?|allergic to|hates?)\b.*?(?=\bwith\b|$)/, ''),
    wineText: clause
      .replace(AMBIGUOUS_WORD, (word, offset) => (isMealWord(word, offset) ? 'food' : word))
      .replace(/\bsweet and sour\b|\b(?:apple|lemon|food) tart\b/g, 'food')
      .replace(FOOD_ADJECTIVE, (word, offset, text) =>
        isFoodAt(text, word, offset) ? 'food' : word,
      )
      // On a wine list "sweet wines" is the dessert section. In a question it is a taste.
      .replace(/\bsweet wines\b/g, 'sweet')
      .replace(NON_NEGATING_PHRASE, ''),
  };
}

function parseStatement(statement: string): Omit<Preferences, 'foods'> {
  const negatedWords = [...statement.matchAll(NEGATED_WORD)].map(match => match[1]);
  const text = statement.replace(NEGATED_WORD, '');
  const negationOffset = COMPLAINT.test(text) ? 0 : (NEGATION.exec(text)?.index ?? text.length);
  const exceptionIndex = EXCEPTION.exec(text)?.index ?? 0;
  const exceptionOffset = exceptionIndex > negationOffset ? exceptionIndex : text.length;
  const requestedText = text.slice(0, negationOffset) + text.slice(exceptionOffset);
  const negatedText = text.slice(negationOffset, exceptionOffset);
  const negatedPhrases = negatedText.split(/\b(?:or|nor|and|no|not)\b/);
  return {
    requested: findTraits(requestedText.split(' ')),
    // An avoided trait is a hard filter, which would also rule out its exception.
    avoided: [...negatedWords, ...(exceptionOffset < text.length ? [] : negatedPhrases)]
      .map(phrase => findTraits(phrase.split(' ')))
      .filter(traits => traits.length > 0),
  };
}

/** Reads what a question or a remembered fact asks for and rules out. */
export function parsePreferences(text: string): Preferences {
  const clauses = text.split(CLAUSE_BOUNDARY).map(normalizeQuestion).map(separateMeal);
  const statements = clauses
    .flatMap(({ wineText }) =>
      wineText.replace(/\bgive me (a )?(?=headache)/, '').split(NEW_REQUEST),
    )
    .map(parseStatement);
  return {
    requested: uniqBy(
      statements.flatMap(statement => statement.requested),
      'name',
    ),
    avoided: statements.flatMap(statement => statement.avoided),
    foods: findFoods(clauses.map(clause => clause.mealText).join(' and ')),
  };
}
