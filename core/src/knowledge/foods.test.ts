import { findWineTerms } from './findWineTerms';
import { MIN_PAIRING_FITS } from '../advice/rankWines';
import { calculateFoodFit, findFoods } from './foods';
import { estimateWine } from './estimateWine';
import { suggestStyles } from './stylesForFoods';

function calculateFit(meal, name) {
  const { type, styleId, taste } = estimateWine({ name });
  return calculateFoodFit(findFoods(meal), { type, styleId, ...taste });
}

test.each([
  ['We’re having Oysters!', ['oyster']],
  ['fish & chips', ['fish and chips']],
  ['tuna steak', ['tuna steak']],
  ['chicken curry', ['curry', 'chicken']],
  ['pizza, no mushrooms', ['pizza']],
  ['an Italian red for Greek food', ['greek']],
  ['a blue cheese burger', ['burger']],
  ['a bowl of chili', ['chili']],
  ['turkey chilli', ['chilli', 'turkey']],
  ['chili with cheese', ['chili', 'cheese']],
  ['chili garlic prawns', ['chili pepper', 'prawn']],
  ['chilli noodles', ['chili pepper', 'noodle']],
  ['pasta with chili', ['chili pepper', 'pasta']],
  ['chilli and garlic prawns', ['chilli and garlic', 'prawn']],
  ['chillies', ['chillies']],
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

test.each([
  ['oysters', 'Muscadet', 'Côtes de Gascogne'],
  ['penne with tomato sauce', 'Chianti', 'Pommard'],
  ['goat cheese', 'Sancerre', 'Chablis'],
])('%s prefers the classic %s to %s, which tastes similar', (meal, classicName, otherName) => {
  expect(calculateFit(meal, classicName)).toBeGreaterThan(calculateFit(meal, otherName));
});

test('a sweet Champagne does not inherit the oysters of Champagne', () => {
  expect(calculateFit('oysters', 'Champagne Demi-Sec')).toBeLessThan(50);
});

test.each(['Chilean sea bass', 'New York strip', 'chicken Marsala', 'red snapper'])(
  'the dish "%s" names no place or type of wine',
  dish => {
    expect(findWineTerms(dish)).toMatchObject({ countries: [], regions: [], types: [] });
  },
);

test('the first suggestion for tomato pasta is Chianti', () => {
  expect(suggestStyles(findFoods('spaghetti pomodoro'), 3)[0].id).toBe('chianti');
});

test('suggested styles have different main grapes', () => {
  const mainGrapes = suggestStyles(findFoods('steak'), 5).map(style => style.grapes[0]);
  expect(new Set(mainGrapes).size).toBe(5);
});

test.each([
  ['apple tart', { type: 'white', sweetness: 3.7, acidity: 3, tannin: 1, body: 2 }, 50],
  ['steak', { type: 'red', sweetness: 1.9, acidity: 2.8, tannin: 3, body: 4 }, 60],
])('%s has a fit with %j of at least %d', (dish, wine, minFit) => {
  expect(calculateFoodFit(findFoods(dish), wine)).toBeGreaterThanOrEqual(minFit);
});

test.each([
  ['roast chicken', 'Malbec'],
  ['roast chicken', 'Barossa Shiraz'],
  ['roast chicken', 'Prosecco'],
  ['pizza', 'Prosecco'],
  ['pork chop', 'Mosel Kabinett'],
  ['sea bass', 'California Chardonnay'],
  ['paella', 'Rioja'],
  ['tacos', 'Malbec'],
  ['chili', 'Malbec'],
])('%s accepts %s', (meal, name) => {
  expect(calculateFit(meal, name)).toBeGreaterThanOrEqual(MIN_PAIRING_FITS.medium);
});

test.each([
  ['roast chicken', 'Tawny Port'],
  ['salmon', 'Napa Cabernet'],
  ['salmon', 'Saint-Joseph'],
  ['bouillabaisse', 'Merlot'],
  ['steak', 'Pinot Grigio'],
  ['vindaloo', 'Barolo'],
])('%s rejects %s', (meal, name) => {
  expect(calculateFit(meal, name)).toBeLessThan(MIN_PAIRING_FITS.medium);
});

test.each(['pumpkin pie', 'tiramisu'])('%s suits a tawny Port better than a ruby', meal => {
  expect(calculateFit(meal, 'Tawny Port')).toBeGreaterThan(calculateFit(meal, 'Ruby Port'));
});
