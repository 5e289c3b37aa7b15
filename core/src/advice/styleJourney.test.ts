import { buildModel, buildPalate, buildStyleWine, rateStyles } from '../../../test/support/advice';
import { getGrapesBySpelling } from '../knowledge/grapes';
import { getStyle } from '../knowledge/styles';
import { PALATE_STYLES } from '../quiz/palateStyles';
import { judgeWine } from './judgeWine';
import { writeLesson } from './lesson';
import { MAX_LEARNED_OPINIONS } from './memberModel';
import { omitTriedStretch } from './recommendWines';
import { listTriedStyles, suggestNextStyles } from './styleJourney';
import { STYLE_RATING_OFFSETS } from './styleRatings';

test('tried styles are listed once each, liked ones first', () => {
  const ratings = [...rateStyles(2, 'chianti'), ...rateStyles(4, 'malbec', 'malbec')];
  expect(listTriedStyles(buildModel({ ratings }))).toMatchObject([
    { style: { id: 'malbec' }, isLiked: true },
    { style: { id: 'chianti' }, isLiked: false },
  ]);
});

test('each love leads to a next style', () => {
  const model = buildModel({ ratings: rateStyles(5, 'malbec', 'sauvignon-blanc') });
  expect(suggestNextStyles(model, 2).map(({ fromStyle }) => fromStyle.id)).toEqual([
    'malbec',
    'sauvignon-blanc',
  ]);
});

test('a tried style is not suggested', () => {
  const suggestStyleIds = ratings =>
    suggestNextStyles(buildModel({ palate: buildPalate('bold_red'), ratings }), 3).map(
      ({ style }) => style.id,
    );
  expect(suggestStyleIds([])).toContain('malbec');
  expect(suggestStyleIds(rateStyles(3, 'mendoza-malbec'))).not.toContain('malbec');
});

test('a second tasting of a style teaches something new', () => {
  const [{ wine }] = rateStyles(4, 'sancerre');
  expect(writeLesson(wine, 1).text).not.toBe(writeLesson(wine, 0).text);
});

test('every style that the advice tables name exists', () => {
  const styleIds = [
    ...Object.keys(STYLE_RATING_OFFSETS),
    ...Object.values(PALATE_STYLES).flatMap(style => style.styleIds),
  ];
  expect(styleIds.filter(styleId => !getStyle(styleId))).toEqual([]);
});

test('every signature grape has its canonical name', () => {
  const names = Object.values(PALATE_STYLES).flatMap(style => style.signatureGrapes);
  expect(names.map(name => getGrapesBySpelling().get(name)?.name)).toEqual(names);
});

describe('a rating that is older than those that the model learns from', () => {
  const [oldRating] = rateStyles(2, 'mendoza-malbec');
  const newRatings = rateStyles(3, ...Array(MAX_LEARNED_OPINIONS).fill('sancerre'));
  const model = buildModel({
    palate: buildPalate('bold_red'),
    ratings: [...newRatings, oldRating],
  });

  test('is the verdict on its wine', () => {
    expect(judgeWine(model, oldRating.wine).reason).toBe('You gave it 2 stars.');
  });

  test('counts its style as tried', () => {
    expect(listTriedStyles(model).map(({ style }) => style.id)).toContain('mendoza-malbec');
  });

  test('keeps its parent style from being a stretch', () => {
    expect(omitTriedStretch(model, { wine: buildStyleWine('malbec'), reason: '' })).toBeNull();
  });
});
