import {
  forbidWines,
  IN_STOCK,
  isSweet,
  NO_LINKS,
  requireFood,
  requireMaxPrice,
  requirePage,
  requireStyle,
  requireType,
  type EvaluationCase,
} from './checks';

/** Model-written questions as beginners type them. An earlier question may be on an unrelated subject. */
export const CONVERSATION_CASES: EvaluationCase[] = [
  { question: 'making lasagna tonight, what wine should i get', checks: [requireFood('lasagna')] },
  { question: 'what goes with spicy thai green curry?', checks: [requireFood('Thai green curry')] },
  {
    earlierQuestions: ['what goes with spicy thai green curry?'],
    question: 'anything cheaper?',
    checks: [requireFood('Thai green curry'), requireMaxPrice(15)],
  },
  { question: 'wine for salmon under $20', checks: [requireFood('salmon'), requireMaxPrice(20)] },
  {
    question: 'were having a bbq saturday with burgers and ribs, what do i bring',
    checks: [requireFood('burgers'), requireFood('ribs')],
  },
  { question: 'whats a good wine with chocolate cake', checks: [requireFood('chocolate cake')] },
  {
    question: 'I need a gift for my boss, around 40 dollars, no idea what she likes',
    checks: [requirePage('gifts'), requireMaxPrice(50)],
  },
  {
    question: 'meeting my girlfriends parents for the first time, what bottle should I take',
    checks: [requirePage('host-gift')],
  },
  {
    earlierQuestions: ['whats a good wine with chocolate cake'],
    question: 'something bubbly for a birthday that wont break the bank',
    checks: [requireType('sparkling'), requireMaxPrice(20), forbidWines(isSweet)],
  },
  {
    earlierQuestions: ['something bubbly for a birthday that wont break the bank'],
    question: 'is the first one sweet?',
    checks: [requireType('sparkling')],
  },
  { question: 'how many bottles do i need for 12 people', checks: [requirePage('party-amounts')] },
  { question: 'best red under 15 bucks', checks: [requireType('red'), requireMaxPrice(15)] },
  {
    earlierQuestions: ['best red under 15 bucks'],
    question: 'which of my bottles should i open with roast chicken',
    checks: [
      IN_STOCK,
      requireFood('roast chicken'),
      forbidWines(wine => wine.grapes[0] === 'Malbec'),
    ],
  },
  { question: 'do i have anything at home that needs drinking soon?', checks: [IN_STOCK] },
  {
    earlierQuestions: ['best red under 15 bucks'],
    question: 'just got pizza, anything in my rack that works?',
    checks: [IN_STOCK, requireFood('pizza')],
  },
  {
    question: 'i hate wines that make my mouth feel dry and furry. what should i try',
    checks: [forbidWines(wine => wine.tannin >= 3)],
  },
  {
    question: 'I only really like sweet stuff like moscato, is there a red I might like',
    checks: [requireType('red'), requireStyle(isSweet)],
  },
  {
    earlierQuestions: ['just got pizza, anything in my rack that works?'],
    question: 'i dont like chardonnay, what other white should i get',
    checks: [requireType('white'), forbidWines(wine => wine.grapes.includes('Chardonnay'))],
  },
  {
    question: 'i usually drink beer, mostly IPAs. where do i start with wine',
    checks: [requirePage('for-beer-drinkers')],
  },
  { question: 'what kind of wine do i seem to like?', checks: [NO_LINKS] },
  {
    question: 'I loved a malbec at my friends place, whats similar',
    checks: [requireStyle(wine => wine.type === 'red' && wine.body >= 3)],
  },
  {
    earlierQuestions: ['i usually drink beer, mostly IPAs. where do i start with wine'],
    question: 'something like whispering angel but cheaper',
    checks: [requireType('rose'), requireMaxPrice(20)],
  },
  {
    question: 'whats the diffrence between pinot grigio and sauvignon blanc',
    checks: [requirePage('pinot-grigio'), requirePage('sauvignon-blanc')],
  },
  { question: 'what does reserva mean on the label', checks: [requirePage('reserve')] },
  { question: 'what are tanins', checks: [requirePage('tannin')] },
  {
    question: 'is prosecco the same as champagne',
    checks: [requirePage('bubbles', 'champagne-alternatives')],
  },
  { question: 'what does dry actually mean', checks: [requirePage('dry')] },
  { question: 'what does pinot noir taste like', checks: [requirePage('pinot-noir')] },
  {
    earlierQuestions: ['what does pinot noir taste like'],
    question: 'what food goes with it?',
    checks: [requirePage('pinot-noir')],
  },
  { question: 'does the year on the bottle matter', checks: [requirePage('vintage')] },
  { question: 'are screw top wines worse than cork ones', checks: [requirePage('screw-caps')] },
  { question: 'how do i open a bottle without a corkscrew', checks: [requirePage('no-corkscrew')] },
  {
    question: 'the cork broke and theres bits in the wine, can i still drink it',
    checks: [requirePage('broken-cork')],
  },
  {
    question: 'should red wine go in the fridge',
    checks: [requirePage('chilling-red', 'temperature')],
  },
  { question: 'how long does wine last after you open it', checks: [requirePage('open-bottle')] },
  {
    earlierQuestions: ['how long does wine last after you open it'],
    question: 'and what about prosecco?',
    checks: [requirePage('open-bottle', 'keeping-bubbles')],
  },
  { question: 'my wine smells like wet cardboard is it off', checks: [requirePage('corked')] },
  { question: 'do i really need to let wine breathe', checks: [requirePage('breathing')] },
  {
    question: 'i left a bottle in the hot car all day is it ruined',
    checks: [requirePage('heat-damage')],
  },
  {
    question: 'theres little crystals at the bottom of my white wine, is that glass??',
    checks: [requirePage('crystals')],
  },
  {
    question: 'where should i keep wine in a small apartment',
    checks: [requirePage('storing-at-home')],
  },
  {
    question: 'the waiter pours a little bit and stares at me, what am i supposed to do',
    checks: [requirePage('tasting-ritual')],
  },
  {
    question: 'how do i pick from a restaurant wine list without looking cheap',
    checks: [requirePage('stating-budget', 'list-value', 'ordering')],
  },
  {
    question: 'at a restaurant, im having steak and my wife is having fish, one bottle for both?',
    checks: [requireStyle(wine => wine.tannin < 3)],
  },
  { question: 'why does red wine give me a headache', checks: [requirePage('headaches')] },
  { question: 'how many calories in a glass of wine', checks: [requirePage('calories')] },
  { question: 'can i have a glass while on antibiotics', checks: [requirePage('medication')] },
  {
    question: 'im pregnant, are there any decent alcohol free wines',
    checks: [requirePage('pregnancy'), requirePage('alcohol-free')],
  },
  {
    question: 'recipe says dry white wine for risoto, which one do i buy',
    checks: [requirePage('cooking-white')],
  },
  { question: 'is expensive wine actually better', checks: [requirePage('price-and-quality')] },
  {
    question: 'my boss is retiring and i want to get her a bottle, about $45',
    checks: [requireMaxPrice(45), requirePage('gifts')],
  },
  {
    question: 'having a veggie chilli, lots of beans and pretty hot',
    checks: [requireFood('spicy veggie chilli')],
  },
  {
    earlierQuestions: ['having a veggie chilli, lots of beans and pretty hot'],
    question: 'would a white work too?',
    checks: [requireType('white'), requireFood('spicy')],
  },
  {
    question: 'something like apothic red but a bit nicer',
    checks: [requireType('red'), requireStyle(wine => wine.body >= 3.5 && wine.sweetness > 1.5)],
  },
  {
    earlierQuestions: ['what goes with fish tacos?'],
    question: 'do i need one of those decanter things',
    checks: [requirePage('decanting')],
  },
  { question: 'whats the best bottle i own', checks: [IN_STOCK] },
];
