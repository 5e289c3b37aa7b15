import { selectDinnerWines } from '@corklight/core/advice/dinner';
import { recommendWines } from '@corklight/core/advice/recommendWines';
import { isAlcoholFree } from '@corklight/core/advice/alcoholPreference';
import { findSimilarWines } from '@corklight/core/advice/similarWines';
import { findFoods } from '@corklight/core/knowledge/foods';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import { QUIZ_QUESTIONS } from '@corklight/core/quiz/questions';
import { scoreQuiz } from '@corklight/core/quiz/scoreQuiz';
import { calculateMatchScore } from '@corklight/core/taste';
import { formatWineTitle } from '@corklight/core/wine';
import fc from 'fast-check';
import countBy from 'lodash/countBy';
import map from 'lodash/map';
import { buildModel, buildPalate } from '../test/support/advice';
import { readDescribedStarterWines } from '../test/support/starterWines';

const wines = readDescribedStarterWines();

const findWine = title => wines.find(wine => formatWineTitle(wine) === title);
const rateWines = (rating, ...titles) => titles.map(title => ({ wine: findWine(title), rating }));
const recommend = taste => recommendWines(buildModel(taste), wines);
const listShownWines = ({ picks, loveRails, stretch }) => [
  ...picks,
  ...loveRails.flatMap(rail => rail.wines),
  ...(stretch ? [stretch.wine] : []),
];

test('every starter wine has its own estimated price', () => {
  expect(wines.filter(wine => !wine.typicalPriceUsd || !wine.isPriceEstimated)).toEqual([]);
});

describe('for random quiz answers', () => {
  const answerArbitrary = fc.tuple(
    ...QUIZ_QUESTIONS.map(({ options }) => fc.constantFrom(...options)),
  );
  let results;

  beforeAll(() => {
    results = fc
      .sample(answerArbitrary, { seed: 1, numRuns: 30 })
      .map(scoreQuiz)
      .map(palate => ({ palate, ...recommend({ palate }) }));
  });

  test('every wine has the type that the quiz gave', () => {
    const hasType = ({ wineType }, wine) =>
      wineType === 'sweet' ? wine.sweetness > 2.5 : wine.type === PALATE_STYLES[wineType].type;
    expect(
      results.flatMap(result =>
        listShownWines(result).filter(wine => !hasType(result.palate, wine)),
      ),
    ).toEqual([]);
  });

  test('no wine costs a beginner more than $25', () => {
    expect(results.flatMap(listShownWines).filter(wine => wine.typicalPriceUsd > 25)).toEqual([]);
  });

  test('there are 12 picks, in order of match score', () => {
    for (const { palate, picks } of results) {
      const scores = picks.map(wine => calculateMatchScore(palate, wine));
      expect(scores).toHaveLength(12);
      expect(scores).toEqual([...scores].sort((first, second) => second - first));
    }
  });
});

test('after five hated light Italian reds, no light Italian red is recommended', () => {
  const ratings = rateWines(
    1,
    'Melini Chianti',
    'Bolla Bardolino',
    'Bolla Valpolicella Classico',
    'Tommasi Valpolicella',
    'Cavit Pinot Noir',
  );
  const shownWines = listShownWines(recommend({ palate: buildPalate('light_red'), ratings }));
  expect(shownWines.length).toBeGreaterThan(5);
  expect(shownWines.filter(wine => wine.country === 'Italy' && wine.body < 3)).toEqual([]);
});

describe('for a lover of Sauvignon Blanc and of big reds', () => {
  let result;

  beforeAll(() => {
    const ratings = rateWines(
      5,
      'Kim Crawford Sauvignon Blanc',
      'Catena Malbec',
      'Cloudy Bay Sauvignon Blanc',
      'Penfolds Bin 28 Shiraz',
      'Matua Sauvignon Blanc',
      'Montes Alpha Cabernet Sauvignon',
    );
    result = recommend({ palate: buildPalate('light_red'), budgetUsd: 15, ratings });
  });

  test('each love has its own rail', () => {
    expect(map(result.loveRails, 'title')).toEqual([
      'Because you loved Kim Crawford Sauvignon Blanc',
      'Because you loved Catena Malbec',
    ]);
  });

  test('the picks hold both loves', () => {
    expect(result.picks.some(wine => wine.grapes[0] === 'Sauvignon Blanc')).toBe(true);
    expect(result.picks.some(wine => wine.type === 'red' && wine.body >= 3.8)).toBe(true);
  });

  test('no style is shown more than twice', () => {
    expect(
      Math.max(...Object.values(countBy(listShownWines(result), 'styleId'))),
    ).toBeLessThanOrEqual(2);
  });

  test('every wine is within the budget', () => {
    expect(listShownWines(result).filter(wine => wine.typicalPriceUsd > 15)).toEqual([]);
  });
});

test('like Dom Pérignon for less is sparkling wine under $100', () => {
  const { cheaper } = findSimilarWines(findWine('Dom Pérignon Vintage Brut'), wines);
  expect(
    cheaper.filter(wine => wine.type === 'sparkling' && wine.typicalPriceUsd < 100),
  ).toHaveLength(3);
});

test('the wines similar to an alcohol-free one are alcohol-free', () => {
  const { similar } = findSimilarWines(findWine('Fre Alcohol-Removed Merlot'), wines);
  expect(new Set(similar.map(wine => getWineStyle(wine).id))).toEqual(
    new Set(['alcohol-free-red']),
  );
});

test('steak on a budget gets five reds within it', () => {
  const dinnerWines = selectDinnerWines(buildModel({ budgetUsd: 15 }), findFoods('steak'), wines);
  expect(
    dinnerWines.filter(wine => wine.type === 'red' && wine.typicalPriceUsd <= 15),
  ).toHaveLength(5);
});

test('a member who rates only alcohol-free wines is recommended only those', () => {
  const ratings = ['alcohol-free-red', 'alcohol-free-white'].map(styleId => ({
    wine: wines.find(wine => wine.styleId === styleId),
    rating: 5,
  }));
  const result = recommend({ palate: buildPalate('light_red'), ratings });
  expect(result.picks).not.toEqual([]);
  expect(listShownWines(result).filter(wine => !isAlcoholFree(wine))).toEqual([]);
});
