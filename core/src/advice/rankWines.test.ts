import { buildModel, buildPalate, buildStyleWine } from '../../../test/support/advice';
import { EMPTY_TABLES } from '../cellar/tables';
import { getRecordWine } from '../cellar/wineLookup';
import { findFoods } from '../knowledge/foods';
import { selectDinnerBottles } from './dinner';
import { rankWines } from './rankWines';

const boldRedModel = buildModel({ palate: buildPalate('bold_red') });
const buildOptions = (...styleIds) => styleIds.map(styleId => ({ wine: buildStyleWine(styleId) }));
const listStyleIds = ranking => ranking.map(({ option }) => option.wine.styleId);

test.each([
  ['steak', 'brunello-di-montalcino'],
  ['oysters', 'muscadet'],
])('a bold-red drinker eating %s is given %s', (meal, expected) => {
  const options = buildOptions('pinot-noir', 'muscadet', 'brunello-di-montalcino');
  expect(listStyleIds(rankWines(boldRedModel, options, { foods: findFoods(meal) }))[0]).toBe(
    expected,
  );
});

test('the best of several poor fits is not suitable', () => {
  expect(rankWines(boldRedModel, buildOptions('moscato', 'muscadet'))[0].isSuitable).toBe(false);
});

test('a wine over the budget loses to a similar one within it', () => {
  const ranking = rankWines(boldRedModel, buildOptions('pauillac', 'malbec'), { budgetUsd: 25 });
  expect(listStyleIds(ranking)).toEqual(['malbec', 'pauillac']);
});

test('dinner from the cellar omits a bottle on hold and one that clashes', () => {
  const items = [
    { wine: buildStyleWine('pauillac'), window: { status: 'hold' } },
    { wine: buildStyleWine('moscato'), window: { status: 'ready' } },
    { wine: buildStyleWine('malbec'), window: { status: 'ready' } },
  ];
  expect(listStyleIds(selectDinnerBottles(boldRedModel, findFoods('steak'), items))).toEqual([
    'malbec',
  ]);
});

test('dinner from the cellar omits a bottle whose wine is unavailable', () => {
  const wine = getRecordWine({ tables: EMPTY_TABLES, wines: new Map() }, 'not-downloaded');
  const items = [
    { wine: { ...buildStyleWine('malbec'), name: wine.name }, window: { status: 'ready' } },
  ];
  expect(selectDinnerBottles(boldRedModel, findFoods('steak'), items)).toEqual([]);
});
