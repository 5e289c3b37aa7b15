import { calculateDrift } from '@corklight/core/palate';
import map from 'lodash/map';
import times from 'lodash/times';
import { buildWine } from '../../../test/support/catalog';
import { buildPalateReport } from './buildPalateReport';

const PROFILE = { quizTaste: { sweetness: 2, acidity: 2, tannin: 2, body: 2 }, quizTakenAt: 100 };

function buildTasting(rating, wineFields = {}, createdAt = 200) {
  return { rating, createdAt, wine: buildWine(wineFields) };
}

test.each([
  ['rated below 4', buildTasting(3)],
  ['logged before the quiz', buildTasting(5, {}, 99)],
])('a tasting %s does not move the history', (_name, tasting) => {
  expect(buildPalateReport(PROFILE, [tasting]).history).toEqual([PROFILE.quizTaste]);
});

test('a long history is downsampled and ends at the current palate', () => {
  const tastings = times(1000, index => buildTasting(5, { body: 1 + (index % 5) }, 200 + index));
  const { history } = buildPalateReport(PROFILE, tastings);
  expect(history.length).toBeLessThanOrEqual(31);
  expect(history.at(-1)).toEqual(calculateDrift(PROFILE.quizTaste, map(tastings, 'wine')));
});

test('many good ratings outrank one perfect rating', () => {
  const syrahTastings = times(6, () => buildTasting(4, { grapes: ['Syrah'] }));
  const { grapes } = buildPalateReport(PROFILE, [
    buildTasting(5, { grapes: ['Gamay'] }),
    ...syrahTastings,
  ]);
  expect(map(grapes, 'name')).toEqual(['Syrah', 'Gamay']);
});

test('disliked and unknown regions are omitted', () => {
  const tastings = [buildTasting(2, { region: 'Rioja' }), buildTasting(5, { region: '' })];
  expect(buildPalateReport(PROFILE, tastings).regions).toEqual([]);
});
