import { isGuideWord } from '@corklight/core/guide/guideWords';
import { SETTING_WORDS } from '@corklight/core/guide/searchTerms';
import { findFoodMentions } from '@corklight/core/knowledge/findFoods';
import { isTermToken } from '@corklight/core/names/speller';
import type { WineKind } from '../../../../functions/src/sommelier/plan/plan';
import { combineDishes, type DishClause } from './combineDishes';
import { findKinds, findTraits, listNameTokens } from './findKinds';
import { BRAND_PLACEHOLDER, combineKinds, parseStatement } from './parseStatement';
import { tokenizeMessage } from './tokenizeMessage';
import { listContentWords } from './vocabulary';

export interface Preferences {
  styles: WineKind[];
  exclusions: WineKind[];
  dishes: string[];
  /** The content words and negated phrases that none of the other fields represents. */
  unreadWords: string[];
}

const SENTENCE_BOUNDARY = /[.;:!?\n]|(?<!(?:anything|wine|any\w*) )\bbut\b|\b(?:because|though)\b/i;
/** In text without punctuation, these start a statement: "i hate oak give me a white". */
const STATEMENT_START =
  /\b(?=(?:whats?|which|who|show me|find me|give me|can you|recommend|suggest|is there|looking for|(?:i|and|she|he) (?:wants?|wanna|need|loves?|likes?|prefers?|hates?))\b)/;
const NON_NEGATING_PHRASE =
  /\b(?:(?:dont|do not|doesnt) (?:really )?(?:know|mind|understand|care(?! for)|matter)|not (?:sure|picky|fussy)|no (?:idea|clue|preference)|(?:never|not|havent) (?:had|tried)|cant (?:decide|choose|get enough|go wrong)|know nothing|if not$|never mind|(?:bored|tired|sick) of (?:it|them)$|why not|(?:wont|dont|doesnt) (?:judge|embarrass) \w+)\b/g;
const EXCLUDED_BRAND =
  /(?:\b[Aa]nything but|except|besides|other than|[Hh]ate|[Dd]islikes?|n[’']?t like|\b[Nn]ot?) (\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)*)/gu;
const EXCLUDED_LOWERCASE_BRAND =
  /\b(?:anything but|except|besides|other than|hate|n[’']?t like) ([a-z]+(?: [a-z]+)?)(?=[,.?!]|$)/g;
const CONJUNCTION = /\b(?:or|nor|and|no|not)\b/;
/** Before a dish, these describe the dish: "red curry", "light salad". */
const DISH_ADJECTIVE =
  /^(?:red|white|sweet|sour|light|heavy|rich|big|fresh|soft|smoky|creamy|buttery|strong|mild)$/;

const REWORDINGS: [pattern: RegExp, replacement: string][] = [
  [/\bspicy(?= (?:reds?|wines?)\b(?! curry))/g, 'peppery'],
  [/\b(?:easy (?:to drink|drinking|going)|goes down easy|drinkable|approachable)\b/g, 'smooth'],
  [
    /(?<!(?:with|for|having|eating|getting|making|cooking|order\w*|doing) )\b(italian|spanish|portuguese|greek)\b(?= (?:and|or|ones?|please|under|for|that\w*)\b|$)/g,
    '$1 wine',
  ],
  [
    /\b(?:tastes? (?:like|of)|notes of) (?:peach|\w*berr|cherr|fruit|plum|apple|pear|mango|pineapple)\w*\b(?! juice)/g,
    'fruity',
  ],
  [/\btastes? (?:like|of) (?:\w+ )?(?:juice|candy|soda)\b/g, 'sweet'],
  // These cuisines have no one flavor, so a dish that is named decides alone.
  [
    /\b(?:italian|french|spanish|greek) (?:restaurant|place|spot)(?= (?:\w+ ){0,2}(?:having|eating|getting|ordering) )/g,
    '',
  ],
  [
    /\b(italian|french|spanish|greek|mexican|indian|thai|chinese|japanese|korean|sushi|seafood|tapas) (?:restaurant|place|spot)\b/g,
    '$1 food',
  ],
  [/(?<=\b(?:tastes? (?:like|of)|oaky? or) )(?:vanilla|wood)\b/g, 'oak'],
  [/\btastes? (?:like|of) butter\b/g, 'buttery'],
  [/^(?:no|nope)$|\balso\b/g, ''],
  [/\b(?:(?:can|to) chill|chillable)\b/g, 'light'],
  [
    /\b(?:when|how) (?:red )?wine (?:makes my mouth (?:feel )?dry|dries (?:out )?my mouth)/g,
    'tannin',
  ],
  [
    /\b(?:red wines?|reds|wines?) that (?:(?:makes?|leaves?) my (?:mouth|tongue|teeth) (?:feel\w* )?(?:all |so )?(?:dry|furry|fuzzy)(?: and (?:dry|furry|fuzzy))?|dr(?:y|ies) (?:out )?my mouth)/g,
    'tannic red',
  ],
  [/\b(?:taco bell|chipotle)\b/g, 'tacos'],
  [/\b(?:dominos|papa johns)\b/g, 'pizza'],
  [/\b(?:mcdonalds|wendys|five guys)\b/g, 'burger'],
  [/\b(?:kfc|popeyes|chick fil a)\b/g, 'fried chicken'],
  [/\beaster eggs?\b/g, 'chocolate'],
  [
    /(?<=\b(?:likes?|loves?|drinks?) )(?:coke|cola|soda|sprite|sweet tea|juice|energy drinks)\b|\bsweet tooth\b/g,
    'sweet',
  ],
  [new RegExp(`(?<=\\b${BRAND_PLACEHOLDER}) at (?:an? |the )?\\w+`, 'g'), ''],
  [
    /(?<=\b(?:(?:not|isnt|arent) as|less) \w+ )(?:as|than)\b(?! (?:that|this|it|those|the)\b)/g,
    'and not',
  ],
  [/\bsunday (?=roast (?:chicken|pork|lamb|turkey))/g, ''],
  [/\bfull english\b/g, 'bacon and eggs'],
  [/\bsteakhouse\b/g, 'steak'],
  [/\bolive garden\b/g, 'pasta'],
  [/\bdessert wines?\b/g, 'dessertwine'],
  [/\b(?:wont|doesnt) (?:dry (?:out )?my mouth|make my mouth (?:\w+ )?(?:dry|pucker))/g, 'smooth'],
  [/\b(?:dont|doesnt|cant|never) eats? (?:red )?\w+/g, ''],
  [/\b(?:big|full|light|rich) (?=party|group|crowd|dinner|lunch|meal|day|night|fan|birthday)/g, ''],
  [/\b(?:im|am|is|are|s?hes|theyre) (?:a )?(?:vegetarian|vegan|pescatarian)\b/g, ''],
  [
    /^(?:what|which) (?:snacks?|appetizers?|nibbles|desserts?|meats?)\b(?= (?:go|goes|pairs?|should|to|do|can|works?)\b)/g,
    'what dish',
  ],
  [/\b(?:(?:its |it is )?not|isnt|nothing) (?:very |too |that |super )?(?:hot|spicy)\b/g, ''],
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
function extractDishes(tokens: string[]): DishClause {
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
      ...(isSameMeal ? [dishes.pop(), ...gap.filter(word => !SETTING_WORDS.has(word))] : []),
      ...tokens.slice(startIndex, endIndex),
    ];
    dishes.push(words.join(' '));
    previousEndIndex = endIndex;
  }
  return { dishes, wineTokens };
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

/** A brand is recognized by its capitals, or by not being an ordinary word. */
export function findExcludedBrands(text: string): WineKind[] {
  const lowercaseMatches = [...text.matchAll(EXCLUDED_LOWERCASE_BRAND)].filter(
    ([, name]) =>
      !isGuideWord(name.split(' ')[0]) && listContentWords(name.split(' ')).join(' ') === name,
  );
  return [...text.matchAll(EXCLUDED_BRAND), ...lowercaseMatches]
    .map(([, name]) => ({ name, traits: [] }))
    .filter(({ name }) => findKinds(tokenizeClause(name)).length === 0);
}

/** Reads what a message or a remembered fact asks for and rules out. */
export function parsePreferences(text: string): Preferences {
  const clauses = text.split(SENTENCE_BOUNDARY).flatMap(splitClauses).map(extractDishes);
  const statements = clauses
    .flatMap(({ wineTokens }) => wineTokens.join(' ').split(STATEMENT_START))
    .map(parseStatement);
  return {
    styles: combineKinds(statements),
    exclusions: [
      ...statements.flatMap(({ exclusions }) => exclusions),
      ...findExcludedBrands(text),
    ],
    dishes: combineDishes(clauses),
    unreadWords: statements.flatMap(({ unreadWords }) => unreadWords),
  };
}
