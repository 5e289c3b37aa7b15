import { buildModel, buildPalate, buildStyleWine, rateStyles } from '../../../test/support/advice';
import { findFoods } from '../knowledge/foods';
import { ALCOHOL_FREE_STYLE_IDS } from './alcoholPreference';
import { selectDinnerStyles, selectDinnerWines } from './dinner';
import { judgeWine } from './judgeWine';
import { suggestNextStyles } from './styleJourney';

const palate = buildPalate('light_red');

test.each([
  [[], 'withAlcohol'],
  [rateStyles(2, 'alcohol-free-red'), 'withAlcohol'],
  [rateStyles(5, 'alcohol-free-red'), 'either'],
  [rateStyles(5, 'alcohol-free-red', 'alcohol-free-white', 'malbec'), 'either'],
  [rateStyles(3, 'alcohol-free-red', 'alcohol-free-white'), 'alcoholFree'],
])('ratings give the alcohol preference (case %#)', (ratings, expected) => {
  expect(buildModel({ ratings }).alcoholPreference).toBe(expected);
});

describe('a member who rates only alcohol-free wines', () => {
  const ratings = rateStyles(4, 'alcohol-free-white', 'alcohol-free-sparkling');
  const model = buildModel({ palate, ratings });

  test('gets an alcohol-free style for dinner', () => {
    expect(selectDinnerStyles(model, findFoods('steak'))).toMatchObject([
      { id: 'alcohol-free-red' },
    ]);
  });

  test('gets only alcohol-free bottles for dinner', () => {
    const wines = ['malbec', 'alcohol-free-red'].map(styleId => buildStyleWine(styleId));
    expect(selectDinnerWines(model, findFoods('steak'), wines)).toEqual([wines[1]]);
  });

  test('gets only alcohol-free styles to try', () => {
    const styleIds = suggestNextStyles(model, 6).map(({ style }) => style.id);
    expect(styleIds).not.toEqual([]);
    expect(ALCOHOL_FREE_STYLE_IDS).toEqual(expect.arrayContaining(styleIds));
  });

  test('is told that a wine has alcohol', () => {
    expect(judgeWine(model, buildStyleWine('malbec'))).toMatchObject({
      grade: 'low',
      reason: 'It has alcohol, unlike the wines you’ve rated.',
    });
  });
});
