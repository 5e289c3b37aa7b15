import {
  forbidWines,
  IN_STOCK,
  isSweet,
  requireFood,
  requireMaxPrice,
  requirePage,
  requireStyle,
  requireType,
  type EvaluationCase,
} from './checks';

export const BEGINNER_CASES: EvaluationCase[] = [
  {
    question: 'I’m making spaghetti and meatballs tonight, what should we drink?',
    checks: [requireFood('spaghetti and meatballs')],
  },
  {
    question: 'What’s an easy red for someone who usually drinks white?',
    checks: [requireType('red'), forbidWines(wine => wine.tannin >= 3)],
  },
  { question: 'Is pinot noir dry?', checks: [requirePage('pinot-noir')] },
  {
    question: 'My friend brought over a Riesling. Do I put it in the fridge?',
    checks: [requirePage('riesling', 'temperature')],
  },
  {
    question: 'We opened a bottle on Friday and it’s Tuesday. Is it still okay?',
    checks: [requirePage('open-bottle')],
  },
  {
    question: 'What should I get my father-in-law for his birthday? Under $40',
    checks: [requireMaxPrice(40)],
  },
  { question: 'Why does my mouth feel fuzzy after red wine?', checks: [requirePage('tannin')] },
  { question: 'I need a cheap bubbly for brunch mimosas', checks: [requirePage('spritzers')] },
  {
    question: 'What’s the difference between merlot and cabernet?',
    checks: [requirePage('merlot')],
  },
  { question: 'There’s gritty stuff at the bottom of my glass', checks: [requirePage('sediment')] },
  {
    question: 'What do I do when the waiter hands me the cork?',
    checks: [requirePage('presented-cork')],
  },
  { question: 'I like Moscato. What else might I like?', checks: [requireStyle(isSweet)] },
  { question: 'What goes with fried chicken?', checks: [requireFood('fried chicken')] },
  {
    question: 'How many bottles should I buy for 16 guests?',
    checks: [requirePage('party-amounts')],
  },
  { question: 'Is boxed wine terrible?', checks: [requirePage('boxed-wine')] },
  {
    question: 'Which of my bottles would go with shrimp tacos?',
    checks: [IN_STOCK, requireFood('shrimp tacos')],
  },
  {
    question: 'I want a red that won’t dry my mouth out',
    checks: [requireType('red'), forbidWines(wine => wine.tannin >= 3)],
  },
  { question: 'What does “reserve” mean on a bottle?', checks: [requirePage('reserve')] },
  { question: 'Can I use any red wine in beef stew?', checks: [requirePage('cooking-red')] },
  { question: 'I only have $10. What’s good?', checks: [requireMaxPrice(10)] },
  { question: 'Is it bad to drink red wine cold?', checks: [requirePage('chilling-red')] },
  {
    question: 'What’s a good wine for a hot day?',
    checks: [forbidWines(wine => wine.type === 'red' && wine.body > 3)],
  },
  { question: 'I don’t have a corkscrew', checks: [requirePage('no-corkscrew')] },
  { question: 'Does wine have a lot of sugar?', checks: [requirePage('sugar')] },
  { question: 'What does Chianti taste like?', checks: [requirePage('chianti')] },
  {
    question: 'Is Kim Crawford a good wine?',
    checks: [requireStyle(wine => wine.wineryName === 'Kim Crawford')],
  },
  {
    question: 'Something like Veuve Clicquot for less money',
    checks: [requireType('sparkling'), requireMaxPrice(50)],
  },
  {
    question: 'I can’t stand sweet wine. Pick me a white',
    checks: [requireType('white'), forbidWines(isSweet)],
  },
  { question: 'What snacks go with Sauvignon Blanc?', checks: [requirePage('sauvignon-blanc')] },
  {
    question: 'How do I say Gewürztraminer?',
    checks: [requirePage('gewurztraminer', 'pronunciation')],
  },
  { question: 'Does older wine always taste better?', checks: [requirePage('aging')] },
  { question: 'My wine tastes like vinegar', checks: [requirePage('vinegar')] },
  {
    question: 'What wine should I order with a cheeseburger?',
    checks: [requireFood('cheeseburger')],
  },
  {
    question: 'Are there wines with less alcohol that still taste good?',
    checks: [requirePage('low-alcohol')],
  },
  { question: 'What is a dry wine vs a sweet wine?', checks: [requirePage('dry')] },
  {
    question: 'My sister just got engaged, what should we open?',
    checks: [IN_STOCK, requireType('sparkling')],
  },
  {
    question: 'Is it okay to have a glass if I’m on antibiotics?',
    checks: [requirePage('medication')],
  },
  {
    question: 'How should I store a few bottles in my apartment?',
    checks: [requirePage('storing-at-home')],
  },
  { question: 'Why do people swirl their glass?', checks: [requirePage('swirling')] },
  { question: 'What’s a good wine for mac and cheese?', checks: [requireFood('mac and cheese')] },
  {
    question: 'Is white zinfandel the same as zinfandel?',
    checks: [requirePage('white-zinfandel', 'rose')],
  },
  {
    question: 'What temperature should champagne be?',
    checks: [requirePage('champagne', 'temperature')],
  },
  { question: 'Help me pick something for a girls’ night', checks: [requireMaxPrice(25)] },
  {
    question: 'I’m vegetarian, what goes with mushroom risotto?',
    checks: [requireFood('mushroom risotto')],
  },
  { question: 'Which is sweeter, Riesling or Chardonnay?', checks: [requirePage('riesling')] },
  { question: 'How much is a normal glass of wine?', checks: [requirePage('pouring')] },
  { question: 'What wine is good with sushi that isn’t sake?', checks: [requireFood('sushi')] },
  { question: 'Why is some wine so expensive?', checks: [requirePage('price-and-quality')] },
  {
    question: 'I bought a bottle and hated it. What can I do with it?',
    checks: [requirePage('disliked-bottle', 'cooking-wine')],
  },
  {
    question: 'How can I tell if I’ll like a wine before I buy it?',
    checks: [requirePage('choosing-in-a-shop', 'finding-your-taste')],
  },
];
