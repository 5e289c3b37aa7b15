import { buildModel, buildPalate, buildStyleWine } from '../../../test/support/advice';
import { findFoods } from '../knowledge/foods';
import { compareBottles } from './compareBottles';

const malbec = { wine: buildStyleWine('malbec', { wineryName: 'Alto' }) };
const muscadet = { wine: buildStyleWine('muscadet', { wineryName: 'Bonnet', name: 'Muscadet' }) };
const boldRedModel = buildModel({ palate: buildPalate('bold_red') });

test('the palate decides when there is no meal', () => {
  expect(compareBottles(boldRedModel, [muscadet, malbec], [])).toMatchObject({
    winner: { option: malbec, isSuitable: true },
    advantage: 'You’re likely to enjoy it more than Bonnet Muscadet.',
  });
});

test('the meal decides when there is no palate', () => {
  expect(compareBottles(buildModel(), [malbec, muscadet], findFoods('oysters'))).toMatchObject({
    winner: { option: muscadet },
    advantage: 'It suits the meal better than Alto Malbec.',
  });
});

test('two alike bottles are a close call', () => {
  const otherMalbec = { wine: buildStyleWine('malbec') };
  expect(compareBottles(boldRedModel, [malbec, otherMalbec], []).advantage).toMatch(/close call/);
});

test('the winner is unsuitable if every bottle clashes with the meal', () => {
  const barolo = { wine: buildStyleWine('barolo') };
  const { winner } = compareBottles(boldRedModel, [malbec, barolo], findFoods('oysters'));
  expect(winner.isSuitable).toBe(false);
});

test('a bottle that suits only the meal is nearer than one that suits only the palate', () => {
  const { winner } = compareBottles(boldRedModel, [malbec, muscadet], findFoods('sea bass'));
  expect(winner).toMatchObject({ option: muscadet, isSuitable: false });
});

test('there is no winner with neither a palate nor a meal', () => {
  expect(compareBottles(buildModel(), [malbec, muscadet], [])).toBeNull();
});

test('a single bottle is no winner', () => {
  expect(compareBottles(boldRedModel, [malbec], [])).toBeNull();
});
