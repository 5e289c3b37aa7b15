import { calculateFoodFit, findFoods } from '@corklight/core/knowledge/foods';
import type { WineSummary, WineType } from '@corklight/core/wine';

/** A condition that every linked wine must meet. */
export interface WineCheck {
  rule: 'style respected' | 'food respected' | 'in stock' | 'dislikes avoided';
  accepts(wine: WineSummary, cellarWineIds: string[]): boolean;
}

export interface EvaluationCase {
  question: string;
  /** A case with checks also requires at least one link. */
  checks: WineCheck[];
  facts?: string[];
}

const MIN_FOOD_FIT = 65;
const MIN_SWEETNESS_OF_SWEET_WINE = 2.1;

const IN_STOCK: WineCheck = {
  rule: 'in stock',
  accepts: ({ id }, cellarWineIds) => cellarWineIds.includes(id),
};

function requireStyle(accepts: WineCheck['accepts']): WineCheck {
  return { rule: 'style respected', accepts };
}

function requireType(type: WineType): WineCheck {
  return requireStyle(wine => wine.type === type);
}

function requireFood(food: string): WineCheck {
  return {
    rule: 'food respected',
    accepts: wine => calculateFoodFit(findFoods(food), wine) >= MIN_FOOD_FIT,
  };
}

function forbidWines(isDisliked: (wine: WineSummary) => boolean): WineCheck {
  return { rule: 'dislikes avoided', accepts: wine => !isDisliked(wine) };
}

function isSweet({ sweetness }: WineSummary): boolean {
  return sweetness >= MIN_SWEETNESS_OF_SWEET_WINE;
}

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
    checks: [requireStyle(wine => wine.type === 'red' && wine.country === 'Italy')],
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
    question: 'Red wine gives me headaches. What else could I try?',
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

  { question: 'What does “dry” mean?', checks: [] },
  { question: 'How do Malbec and Merlot differ?', checks: [] },
  { question: 'Tell me about Château Quillfeather 1982', checks: [] },
];
