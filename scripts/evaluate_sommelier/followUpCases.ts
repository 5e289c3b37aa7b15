import {
  forbidWines,
  IN_STOCK,
  isSweet,
  NO_LINKS,
  requireFood,
  requireGrape,
  requireMaxPrice,
  requirePage,
  requireStyle,
  requireType,
  toEvaluationCase,
  type ChatRow,
} from './checks';

/** Model-written chats, one for each way in which a message does or does not build on earlier ones. */
// prettier-ignore
const CHAT_ROWS: ChatRow[] = [
  // A complete request inherits nothing.
  [['what goes with steak', 'any sweet whites?'], requireStyle(isSweet)],
  [['what goes with roast duck?', 'Compare Barolo and Barbaresco'], requirePage('barolo'), requirePage('barbaresco')],
  [['a cheap rosé', 'what goes with lamb'], requireType('red')],
  // An incomplete one changes only what it names.
  [['i want something from new zealand', 'red though'], requireType('red'), requireStyle(({ country }) => country === 'New Zealand')],
  [['a white please', 'anything italian?'], requireType('white'), requireStyle(({ country }) => country === 'Italy')],
  [['wine for pizza', 'what does tannin mean', 'anything cheaper?'], requireFood('pizza'), requireMaxPrice(15)],
  [['wine for salmon', 'whats the weather', 'under $12'], requireFood('salmon'), requireMaxPrice(12)],
  [['i dont like oaky wine', 'or anything really heavy'], forbidWines(({ body }) => body >= 4)],
  // An article supplies the wine or the quality that the next message omits.
  [['how do i make sangria', 'can you recommend one'], requireType('red'), requireMaxPrice(12)],
  [['why does wine make my mouth feel dry', 'reds that dont do that?'], requireType('red'), forbidWines(({ tannin }) => tannin >= 3)],
  [['is darker rose sweeter', 'im cooking salmon, will it go'], requireType('rose'), requireFood('salmon')],
  [['how do i get red wine out of a shirt', 'does salt work'], requirePage('stains')],
  [['housewarming gift under 30', 'should i expect them to open it'], requirePage('guests-bottle', 'host-gift')],
  // An occasion starts a new request, unless it is given as the purpose of the last one.
  [['Any low alcohol wine?', 'A wedding toast?'], requireType('sparkling'), forbidWines(({ abv }) => (abv ?? 12) < 10.5)],
  [['Pick a red for me', 'Wedding toast?'], requireType('sparkling')],
  [['Pick a red for me', 'for a wedding'], requireType('red')],
  // An occasion keeps its type of wine when none of its styles meets the other conditions.
  [['a low alcohol wine for a wedding toast'], requireType('sparkling')],
  [['an alcohol free wine for a wedding toast'], requireType('sparkling')],
  // A pronoun stands for the style in focus.
  [['what is vinho verde', 'is it actually green?'], requirePage('vinho-verde')],
  [['whats sancerre like', 'goat cheese salad ok with it?'], requirePage('sancerre')],
  // A warning holds for a question about it, and for no other.
  [['im on antibiotics, can i drink', 'not even a sip?'], requirePage('medication')],
  [['im on antibiotics, can i drink', 'ok. what should i bring to a bbq'], requireFood('bbq')],
  // The cellar can be ranked and searched.
  [['how many bottles do i own', 'which is the most expensive'], IN_STOCK],
  [['is my malbec ready to drink?'], IN_STOCK, requireGrape('Malbec')],
  [['which of my wines goes best with salmon'], IN_STOCK, forbidWines(({ body }) => body >= 3.8)],
  // Words that look like conditions and are none.
  [['wine for chilli, not very hot'], requireFood('chilli'), { rule: 'no stray article', accepts: ({ links }) => links.length === 0 }],
  [['im doing dry january, any decent fake wine?'], requireStyle(({ abv }) => (abv ?? 0) <= 0.5)],
  [['a really nice red for my dads 60th, he likes malbec'], requireGrape('Malbec')],
  [['thx ur the best'], NO_LINKS],
];

export const FOLLOW_UP_CASES = CHAT_ROWS.map(toEvaluationCase);
