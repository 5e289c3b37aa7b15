import { buildModel, buildPalate, buildStyleWine, rateStyles } from '../../../test/support/advice';
import { requireStyle } from '../knowledge/styles';
import { createStyleWine } from './adviceWine';
import { judgeWine } from './judgeWine';
import { getStyleNoun } from './wineTraits';

const lightRed = buildPalate('light_red');
const boldRed = buildPalate('bold_red');
const judgeStyle = (taste, styleId) =>
  judgeWine(buildModel(taste), createStyleWine(requireStyle(styleId)));

test('a wine that the member gave 1 star is graded low, though it matches their palate', () => {
  const wine = buildStyleWine('chianti', lightRed);
  const model = buildModel({
    palate: lightRed,
    ratings: [{ wine, rating: 1, dislikeReason: 'sour' }],
  });
  expect(judgeWine(model, wine)).toMatchObject({
    grade: 'low',
    reason: 'You gave it 1 star and found it too sour.',
  });
});

test.each([
  [
    rateStyles(5, 'rioja-crianza', 'rioja'),
    'rioja-reserva',
    'high',
    'More mouth-drying than your usual, but you gave two other Riojas 5 stars.',
  ],
  [rateStyles(1, 'chianti'), 'chianti', 'low', 'You gave another Chianti 1 star.'],
  [
    rateStyles(5, 'chablis', 'chablis'),
    'chablis',
    'high',
    'You gave two other Chablis wines 5 stars.',
  ],
  [
    [...rateStyles(5, 'red-burgundy'), ...rateStyles(4, 'red-burgundy')],
    'red-burgundy',
    'high',
    'You gave two other red Burgundies 4.5 stars on average.',
  ],
])(
  'ratings of a style give the grade and the reason (case %#)',
  (ratings, styleId, grade, reason) => {
    expect(judgeStyle({ palate: lightRed, ratings }, styleId)).toMatchObject({ grade, reason });
  },
);

test('a dislike reason overrides the quiz', () => {
  const ratings = [{ wine: buildStyleWine('moscato'), rating: 1, dislikeReason: 'sweet' }];
  expect(judgeStyle({ palate: buildPalate('sweet'), ratings }, 'brachetto-d-acqui')).toMatchObject({
    grade: 'low',
    reason: 'Close to your taste, but it may be too sweet for you, like a wine you disliked.',
  });
});

test('without other evidence, the reason is the resemblance to a liked wine', () => {
  expect(
    judgeStyle({ ratings: rateStyles(5, 'california-red-blend') }, 'australian-shiraz').reason,
  ).toBe('Close in taste to a wine you liked.');
});

test('a rating of light Valpolicella is not the reason for an Amarone', () => {
  const { reason } = judgeStyle({ ratings: rateStyles(5, 'valpolicella') }, 'amarone');
  expect(reason).not.toContain('Valpolicella');
});

test('a favorite counts as a love without being quoted as stars', () => {
  expect(judgeStyle({ favorites: [buildStyleWine('sancerre')] }, 'sancerre')).toMatchObject({
    grade: 'high',
    reason: 'Your favorites include another Sancerre.',
  });
});

test('two separate loves do not favor the wine halfway between them', () => {
  const ratings = [
    ...rateStyles(5, 'sauvignon-blanc', 'sauvignon-blanc', 'sauvignon-blanc'),
    ...rateStyles(5, 'malbec', 'malbec', 'malbec'),
  ];
  const grades = ['sauvignon-blanc', 'pinot-noir', 'malbec'].map(
    id => judgeStyle({ ratings }, id).grade,
  );
  expect(grades).toEqual(['high', 'medium', 'high']);
});

test('ratings overrule the quiz', () => {
  const ratings = rateStyles(5, 'sauvignon-blanc', 'sauvignon-blanc');
  expect(judgeStyle({ palate: boldRed }, 'sauvignon-blanc').grade).toBe('low');
  expect(judgeStyle({ palate: boldRed, ratings }, 'sauvignon-blanc').grade).toBe('high');
});

test('one hated Chianti leaves another light red graded high', () => {
  expect(
    judgeStyle({ palate: lightRed, ratings: rateStyles(1, 'chianti') }, 'pinot-noir').grade,
  ).toBe('high');
});

test.each([
  ['moscato', 'high'],
  ['pauillac', 'low'],
  ['prestige-champagne', 'low'],
])('for a beginner with a sweet palate, %s is graded %s', (styleId, grade) => {
  expect(judgeStyle({ palate: buildPalate('sweet') }, styleId).grade).toBe(grade);
});

test('prestige alone does not earn the high grade', () => {
  expect(judgeStyle({ ratings: rateStyles(5, 'prosecco', 'cava') }, 'pauillac')).toMatchObject({
    grade: 'medium',
    reason: 'You haven’t rated anything like it yet.',
  });
});

describe('a dislike reason', () => {
  const predictAfter = (dislikedStyleId, dislikeReason, styleId) =>
    judgeStyle(
      { ratings: [{ wine: buildStyleWine(dislikedStyleId), rating: 2, dislikeReason }] },
      styleId,
    ).expectedRating;

  test('lowers an unrelated wine with the same fault', () => {
    expect(predictAfter('barolo', 'drying', 'madiran')).toBeLessThan(
      predictAfter('barolo', null, 'madiran') - 0.25,
    );
  });

  test('about a thin red does not lower a light white', () => {
    expect(predictAfter('bardolino', 'thin', 'muscadet')).toBeGreaterThanOrEqual(
      predictAfter('bardolino', null, 'muscadet'),
    );
  });
});

test('many reviews move the expected rating more than one does', () => {
  const predict = ratingCount =>
    buildModel().predictRating(buildStyleWine('merlot', { ratingAvg: 2, ratingCount }));
  expect(predict(1)).toBeGreaterThan(3);
  expect(predict(100)).toBeCloseTo(2, 0);
});

describe('the reason agrees with the grade', () => {
  function judgeMerlot(ratings, expectedRating) {
    const model = { ...buildModel({ ratings }), predictRating: () => expectedRating };
    return judgeWine(model, buildStyleWine('merlot'));
  }

  test('if a low expected rating has only neutral evidence', () => {
    expect(judgeMerlot(rateStyles(3, 'merlot'), 2.9)).toMatchObject({
      title: 'Worth a try',
      reason: 'You gave another Merlot 3 stars.',
    });
  });

  test('if a high expected rating has only negative evidence', () => {
    expect(judgeMerlot(rateStyles(2, 'merlot'), 4)).toMatchObject({
      title: 'Worth a try',
      reason: 'You gave another Merlot 2 stars, but this one could surprise you.',
    });
  });
});

test('a reason gives the United States its article', () => {
  const origin = { country: 'United States', region: '', body: 5 };
  const model = buildModel({ ratings: [{ wine: buildStyleWine('zinfandel', origin), rating: 5 }] });
  expect(judgeWine(model, buildStyleWine('merlot', origin)).reason).toContain(
    'You gave another full-bodied red from the United States 5 stars',
  );
});

test.each([
  ['Late Bottled Vintage Port', 'Late Bottled Vintage Port'],
  ['White Zinfandel', 'White Zinfandel'],
  ['Late harvest', 'late harvest wine'],
  ['Banyuls and Maury', 'Banyuls or Maury'],
])('a sentence names the style %s as "%s"', (name, expectedNoun) => {
  expect(getStyleNoun({ name })).toBe(expectedNoun);
});

test.each([
  [
    'a "too sweet" reason',
    [{ wine: buildStyleWine('moscato', { sweetness: 3 }), rating: 1, dislikeReason: 'sweet' }],
  ],
  ['five stars for the style', rateStyles(5, 'malbec')],
])('after %s, a sweet quiz result no longer calls a dry wine too dry', (_cause, ratings) => {
  expect(judgeStyle({ palate: buildPalate('sweet'), ratings }, 'malbec').reason).not.toMatch(
    /drier/i,
  );
});
