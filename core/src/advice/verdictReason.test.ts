import { buildModel, buildPalate, buildStyleWine, rateStyles } from '../../../test/support/advice';
import { judgeWine } from './judgeWine';

function judgeStyle(palateType, styleId, ratings = []) {
  const model = buildModel({ palate: buildPalate(palateType), ratings });
  return judgeWine(model, buildStyleWine(styleId));
}

describe('a close match that is only worth a try', () => {
  test('is explained by its type', () => {
    expect(judgeStyle('crisp_white', 'cava')).toMatchObject({
      grade: 'medium',
      reason: 'Close to your taste, but it’s a sparkling wine, unlike the crisp whites you prefer.',
    });
  });

  test('is explained by a middling rating of its style', () => {
    expect(judgeStyle('bold_red', 'malbec', rateStyles(3, 'malbec'))).toMatchObject({
      grade: 'medium',
      reason: 'Close to your taste, but you gave another Malbec 3 stars.',
    });
  });
});

describe('a distant match that is great', () => {
  test('is explained by the member’s ratings', () => {
    expect(judgeStyle('light_red', 'toro', rateStyles(5, 'toro', 'toro'))).toMatchObject({
      grade: 'high',
      reason: expect.stringMatching(/than your usual, but you gave two other Toros 5 stars\.$/),
    });
  });

  test('is explained by the quiz type', () => {
    expect(judgeStyle('sweet', 'sauternes')).toMatchObject({
      grade: 'high',
      reason: expect.stringMatching(/fuller than your usual, but you like sweet wines\.$/i),
    });
  });
});
