import { getTypicalWine } from '../advice/styleJourney';
import { requireStyle } from '../knowledge/styles';
import { describeDishFit } from './describeEntry';
import { assessDishFit, createDishFit, listDishes } from './mealFit';

test.each([
  ['muscadet', 'oysters', 'A classic with oysters'],
  ['malbec', 'roast chicken', 'Fine with roast chicken'],
  ['pinot-noir', 'sea bass', 'A little heavy for sea bass'],
  ['barolo', 'sea bass', 'Too heavy for sea bass'],
  ['pinot-grigio', 'steak', 'Too light for steak'],
  ['sauternes', 'oysters', 'Too sweet for oysters'],
  ['merlot', 'apple tart', 'Too dry for apple tart'],
])('%s with %s is "%s"', (styleId, meal, expected) => {
  const [dish] = listDishes(meal);
  expect(describeDishFit(assessDishFit(dish, getTypicalWine(requireStyle(styleId))))).toBe(
    expected,
  );
});

test('a low fit from the model names no cause', () => {
  expect(describeDishFit(createDishFit('your meal', 20))).toBe('Not a natural match for your meal');
});
