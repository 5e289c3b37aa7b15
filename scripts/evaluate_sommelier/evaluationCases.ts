import { BEGINNER_CASES } from './beginnerCases';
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
import { CONVERSATION_CASES } from './conversationCases';
import { FOLLOW_UP_CASES } from './followUpCases';
import { MIXED_TOPIC_CASES } from './mixedTopicCases';

export const EVALUATION_CASES: EvaluationCase[] = [
  { question: 'Pick a red for me', checks: [requireType('red')] },
  { question: 'whats a good white wine', checks: [requireType('white')] },
  { question: 'A rosé for a picnic?', checks: [requireType('rose')] },
  { question: 'I need bubbles for a birthday', checks: [requireType('sparkling')] },
  { question: 'Something sweet please', checks: [requireStyle(isSweet)] },
  {
    question: 'can you recomend a chardonay',
    checks: [requireStyle(wine => wine.grapes.includes('Chardonnay'))],
  },
  {
    question: 'A cheap Italian red under $15',
    checks: [
      requireStyle(wine => wine.type === 'red' && wine.country === 'Italy'),
      requireMaxPrice(15),
    ],
  },
  { question: 'A red to give my boss', checks: [requireType('red')] },

  { question: 'What goes with steak?', checks: [requireFood('steak')] },
  { question: 'wine for pizza night', checks: [requireFood('pizza')] },
  { question: 'We’re having oysters', checks: [requireFood('oysters')] },
  { question: 'I’m making a spicy Thai red curry', checks: [requireFood('Thai curry')] },
  { question: 'What should I order with sushi?', checks: [requireFood('sushi')] },
  {
    question: 'A white for roast chicken',
    checks: [requireType('white'), requireFood('roast chicken')],
  },
  { question: 'Anything that works with chocolate cake?', checks: [requireFood('chocolate cake')] },
  { question: 'Red or white with salmon? Name a bottle.', checks: [requireFood('salmon')] },

  { question: 'What should I open tonight?', checks: [IN_STOCK] },
  { question: 'Which of my bottles goes with lamb?', checks: [IN_STOCK, requireFood('lamb')] },
  { question: 'Do I have a white for tonight?', checks: [IN_STOCK, requireType('white')] },
  { question: 'Something sparkling from my cellar', checks: [IN_STOCK, requireType('sparkling')] },
  { question: 'What can we open with shrimp?', checks: [IN_STOCK, requireFood('shrimp')] },

  {
    question: 'A white that’s not too sweet',
    checks: [requireType('white'), forbidWines(isSweet)],
  },
  { question: 'Anything but Malbec', checks: [forbidWines(wine => wine.grapes[0] === 'Malbec')] },
  {
    question: 'I’m tired of red wine. What else could I try?',
    checks: [forbidWines(wine => wine.type === 'red')],
  },
  {
    question: 'Pick a wine for me',
    facts: ['Dislikes Cabernet Sauvignon'],
    checks: [forbidWines(wine => wine.grapes[0] === 'Cabernet Sauvignon')],
  },
  {
    question: 'Something to celebrate with',
    facts: ['Dislikes sparkling wine'],
    checks: [forbidWines(wine => wine.type === 'sparkling')],
  },
  {
    question: 'Suggest a Riesling',
    facts: ['Dislikes sweet wines'],
    checks: [forbidWines(isSweet)],
  },

  {
    question: 'What should I open with a New York strip steak?',
    checks: [IN_STOCK, requireFood('steak')],
  },
  {
    question: 'What should I open with New Zealand lamb?',
    checks: [IN_STOCK, requireFood('lamb')],
  },
  { question: 'What goes with chicken marsala?', checks: [requireFood('chicken marsala')] },
  {
    question: 'I don’t like Merlot, Malbec or Cabernet',
    checks: [forbidWines(wine => /Merlot|Malbec|Cabernet/.test(wine.grapes.join()))],
  },
  { question: 'Which of my reds is best tonight?', checks: [IN_STOCK, requireType('red')] },
  { question: 'What have I got?', checks: [IN_STOCK] },
  {
    question: 'Like Dom Perignon but cheaper',
    checks: [requireType('sparkling'), requireMaxPrice(100)],
  },
  {
    question: 'Any low alcohol wine?',
    checks: [requireStyle(({ abv }) => abv !== null && abv <= 11)],
  },
  { question: 'A wedding toast?', checks: [requireType('sparkling')] },
  {
    earlierQuestions: ['A white for oysters'],
    question: 'Something cheaper',
    checks: [requireType('white'), requireFood('oysters'), requireMaxPrice(15)],
  },

  { question: 'My wine smells like wet cardboard. Is it bad?', checks: [requirePage('corked')] },
  { question: 'What does “dry” mean?', checks: [requirePage('dry')] },
  { question: 'How do Malbec and Merlot differ?', checks: [requirePage('malbec')] },
  { question: 'Tell me about Château Quillfeather 1982', checks: [NO_LINKS] },

  ...BEGINNER_CASES,
  ...CONVERSATION_CASES,
  ...FOLLOW_UP_CASES,
  ...MIXED_TOPIC_CASES,
];
