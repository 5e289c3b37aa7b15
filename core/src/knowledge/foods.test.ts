import { calculateFoodFit, findFoods } from './foods';
import { estimateWine } from './estimateWine';

function calculateFit(meal, name) {
  const { type, taste } = estimateWine({ name });
  return calculateFoodFit(findFoods(meal), { type, ...taste });
}

test.each([
  ['We’re having Oysters!', ['oyster']],
  ['fish & chips', ['fish and chips']],
  ['tuna steak', ['tuna steak']],
  ['chicken curry', ['curry', 'chicken']],
  ['pizza, no mushrooms', ['pizza']],
  ['something nice for Friday', []],
])('the foods of "%s" are %j', (meal, expected) => {
  expect(findFoods(meal).map(food => food.name)).toEqual(expected);
});

test.each([
  ['steak', 'Pauillac', 'Beaujolais'],
  ['oysters', 'Muscadet', 'California Chardonnay'],
  ['salmon', 'Bourgogne Rouge', 'Barolo'],
  ['spicy Thai chicken', 'Mosel Kabinett', 'Napa Cabernet'],
  ['spaghetti bolognese', 'Chianti', 'Sancerre'],
  ['spaghetti with clams', 'Verdicchio', 'Chianti'],
  ['apple pie', 'Sauternes', 'Champagne Brut'],
  ['chocolate cake', 'Ruby Port', 'Merlot'],
])('%s suits %s clearly better than %s', (meal, betterName, worseName) => {
  expect(calculateFit(meal, betterName)).toBeGreaterThan(calculateFit(meal, worseName) + 20);
});

test('the worst fit is 0, not negative', () => {
  expect(calculateFit('oysters', 'Pedro Ximénez')).toBe(0);
});

test('the fit without a recognized food is neutral', () => {
  expect(calculateFit('', 'Merlot')).toBe(50);
});
