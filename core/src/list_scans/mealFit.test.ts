import { listDishes } from './mealFit';

test.each([
  ['Steak', 'steak'],
  ['Thai green curry', 'Thai green curry'],
  ['Moroccan lamb', 'Moroccan lamb'],
  ['BBQ ribs', 'BBQ ribs'],
])('the meal "%s" is named "%s" inside a sentence', (meal, expectedName) => {
  expect(listDishes(meal).map(dish => dish.name)).toEqual([expectedName]);
});
