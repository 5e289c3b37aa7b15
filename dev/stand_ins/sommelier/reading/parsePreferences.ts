import { findFoodMentions } from '@corklight/core/knowledge/findFoods';
import { isEverydayWord } from '@corklight/core/names/everydayWords';
import { isTermToken } from '@corklight/core/names/speller';
import type { WineKind } from '../../../../functions/src/sommelier/plan/plan';
import { findKinds, findTraits, listNameTokens } from './findKinds';
import { tokenizeMessage } from './tokenizeMessage';

export interface Preferences {
  styles: WineKind[];
  exclusions: WineKind[];
  dishes: string[];
  /** The words that are neither everyday words nor about a wine or a dish. */
  otherWords: string[];
}

const SENTENCE_BOUNDARY = /[.;:!?\n]|(?<!(?:anything|wine|any\w*) )\bbut\b|\b(?:because|though)\b/i;
/** In text without punctuation, these end a negation: "i hate oak give me a white". */
const NEW_REQUEST =
  /\b(?=(?:what|which|show me|find me|give me|can you|recommend|suggest|(?:i|and) (?:want|need|loves?|likes?|prefers?))\b)/;
const NEGATION =
  /\b(?:not|no|nothing|never|without|dont|doesnt|didnt|isnt|arent|cant|cannot|wont|hate[sd]?|dislike[sd]?|avoids?|except|allergic|but|(?:other|rather) than|(?:instead|tired|sick|bored) of)\b/;
/** Negates one word: "a not too sweet white" still asks for a white. */
const NEGATED_WORD =
  /\b(?:(?:not|nothing|isnt|arent) (?:too|so|very|that|overly|super) |too much |too |less |low |non |un(?=oaked))(\w+)/g;
const NON_NEGATING_PHRASE =
  /\b(?:dont (?:know|mind|understand)|not sure|no (?:idea|clue)|(?:never|not|havent) (?:had|tried)|cant (?:decide|choose|get enough)|know nothing|why not)\b/g;
const EXCLUDED_BRAND =
  /(?:[Aa]nything but|except|[Hh]ate|[Dd]islikes?|n[’']?t like|[Nn]ot?) (\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)*)/gu;
const CONJUNCTION = /\b(?:or|nor|and|no|not)\b/;
/** Before a dish, these describe the dish: "red curry", "light salad". */
const DISH_ADJECTIVE =
  /^(?:red|white|sweet|sour|light|heavy|rich|big|fresh|soft|smoky|creamy|buttery|strong|mild)$/;

const REWORDINGS: [pattern: RegExp, replacement: string][] = [
  [/\bspicy(?= (?:reds?|wines?)\b(?! curry))/g, 'peppery'],
  [
    /\b(?:fizzy|sparkling|bubbly) reds?\b|\bred (?:and|thats|with) (?:fizzy|sparkling|bubbly|bubbles)\b/g,
    'lambrusco',
  ],
  [/\b(?:dominos|papa johns)\b/g, 'pizza'],
  [/\b(?:mcdonalds|wendys|five guys)\b/g, 'burger'],
  [/\b(?:kfc|popeyes|chick fil a)\b/g, 'fried chicken'],
  [/\bolive garden\b/g, 'pasta'],
  [/\bdessert wines?\b/g, 'dessertwine'],
  [/(?<!(?:not|nothing|isnt) )\btoo (?:bitter|harsh|tannic|sour|acidic|tart)\b/g, 'smoother'],
  [/(?<!(?:not|nothing|isnt) )\btoo (?:heavy|strong|bold|rich)\b/g, 'lighter'],
  [/\b(?:wont|doesnt) dry (?:out )?my mouth/g, 'smooth'],
  [/\b(?:dont|doesnt|cant|never) eats? \w+/g, ''],
  [/\b(?:big|full|light|rich) (?=party|group|crowd|dinner|lunch|meal|day|night|fan|birthday)/g, ''],
  [/\b(?:im|am|is|are) (?:a )?(?:vegetarian|vegan|pescatarian)\b/g, ''],
  [
    /^(?:what|which) (?:snacks?|appetizers?|nibbles|desserts?|meats?)\b(?= (?:go|goes|pairs?|should|to|do|can|works?)\b)/g,
    'what dish',
  ],
  [NON_NEGATING_PHRASE, ''],
];

function tokenizeClause(clause: string): string[] {
  const text = REWORDINGS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    tokenizeMessage(clause).join(' '),
  );
  const toSingular = (token: string) =>
    !isTermToken(token) && /\w{5}s$/.test(token) && isTermToken(token.slice(0, -1))
      ? token.slice(0, -1)
      : token;
  return text.split(' ').filter(Boolean).map(toSingular);
}

/** Removes each dish with the words that describe it, so that "New Zealand lamb" names no wine. */
function extractDishes(tokens: string[]): { dishes: string[]; wineTokens: string[] } {
  const wineTokens = [...tokens];
  const nameTokens = listNameTokens(tokens);
  const dishes: string[] = [];
  let previousEndIndex = -1;
  for (const { startIndex, endIndex } of findFoodMentions(tokens)) {
    let index = startIndex;
    while (
      index > 0 &&
      (nameTokens.includes(tokens[index - 1]) || DISH_ADJECTIVE.test(tokens[index - 1]))
    ) {
      index--;
    }
    wineTokens.fill('dish', index, endIndex);
    // "Chicken curry" and "steak with fries" are each one dish.
    const gap = tokens.slice(previousEndIndex, startIndex);
    const isSameMeal = dishes.length > 0 && gap.length <= 2;
    const words = [
      ...(isSameMeal ? [dishes.pop(), ...gap] : []),
      ...tokens.slice(startIndex, endIndex),
    ];
    dishes.push(words.join(' '));
    previousEndIndex = endIndex;
  }
  return { dishes, wineTokens };
}

function listOtherWords(tokens: string[]): string[] {
  const nameTokens = listNameTokens(tokens);
  return tokens.filter(
    token =>
      !isEverydayWord(token) && !nameTokens.includes(token) && findTraits([token]).length === 0,
  );
}

function parseStatement(statement: string) {
  const negatedWords = [...statement.matchAll(NEGATED_WORD)].map(match => match[1]);
  const text = statement.replace(NEGATED_WORD, '');
  const negationIndex = NEGATION.exec(text)?.index ?? text.length;
  // "Dislikes reds except Pinot Noir" asks for the exception. An exclusion would rule that out too.
  const [negatedText, exception] = text
    .slice(negationIndex)
    .split(/(?<=\w) (?:except|other than) /);
  const negatedPhrases = exception ? [] : negatedText.split(CONJUNCTION);
  return {
    styles: findKinds(
      `${text.slice(0, negationIndex)} ${exception ?? ''}`.split(' ').filter(Boolean),
    ),
    exclusions: [...negatedWords, ...negatedPhrases].flatMap(phrase =>
      findKinds(phrase.trim().split(' ')),
    ),
  };
}

/** Keeps a list such as "no Merlot, Malbec or Cabernet" together, and splits at every other comma. */
function splitClauses(sentence: string): string[][] {
  const parts = sentence.split(',').map(tokenizeClause);
  const clauses: string[][] = [];
  parts.forEach((tokens, index) => {
    const [firstToken = ''] = tokens.filter(token => !CONJUNCTION.test(token));
    const previousTokens = clauses.at(-1) ?? [];
    const followsName = listNameTokens(previousTokens).includes(previousTokens.at(-1) ?? '');
    const startsWithName = listNameTokens(tokens).includes(firstToken);
    const startsWithKind = startsWithName || findTraits([firstToken]).length > 0;
    const hasConjunction = parts
      .slice(index)
      .flat()
      .some(token => /^(?:n?or|and)$/.test(token));
    const isListItem =
      index > 0 && ((followsName && startsWithName) || (startsWithKind && hasConjunction));
    clauses.push(isListItem ? [...(clauses.pop() ?? []), 'or', ...tokens] : tokens);
  });
  return clauses;
}

/** A brand is recognized only by its capitals. */
function findExcludedBrands(text: string): WineKind[] {
  return [...text.matchAll(EXCLUDED_BRAND)]
    .map(([, name]) => ({ name, traits: [] }))
    .filter(({ name }) => findKinds(tokenizeClause(name)).length === 0);
}

/** Reads what a message or a remembered fact asks for and rules out. */
export function parsePreferences(text: string): Preferences {
  const clauses = text.split(SENTENCE_BOUNDARY).flatMap(splitClauses).map(extractDishes);
  const statements = clauses
    .flatMap(({ wineTokens }) => wineTokens.join(' ').split(NEW_REQUEST))
    .map(parseStatement);
  return {
    styles: statements.flatMap(({ styles }) => styles),
    exclusions: [
      ...statements.flatMap(({ exclusions }) => exclusions),
      ...findExcludedBrands(text),
    ],
    dishes: clauses.flatMap(({ dishes }) => dishes),
    otherWords: clauses.flatMap(({ wineTokens }) => listOtherWords(wineTokens)),
  };
}
