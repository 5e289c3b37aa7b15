import { buildWine } from '../../../test/support/catalog';
import { summarizeHistory } from './memberHistory';

const wine = buildWine();
const findWine = wineId => (wineId === wine.id ? wine : undefined);
const buildTasting = (rating, tastedOn, loggedOn = tastedOn) => ({
  wineId: wine.id,
  rating,
  tastedOn,
  createdAt: Date.parse(loggedOn),
});
const summarize = history =>
  summarizeHistory({ tastings: [], reviews: [], favorites: [], ...history }, findWine);

test('a later review replaces the rating of a tasting', () => {
  const reviews = [{ wine, stars: 2, writtenAt: Date.parse('2026-03-02') }];
  expect(summarize({ tastings: [buildTasting(5, '2026-03-01')], reviews })).toMatchObject([
    { rating: 2 },
  ]);
});

test('an old tasting that is imported later does not replace a newer one', () => {
  const tastings = [buildTasting(1, '2019-05-01', '2026-06-01'), buildTasting(4, '2026-03-01')];
  expect(summarize({ tastings })).toMatchObject([{ rating: 4 }]);
});

test('stars outweigh a favorite', () => {
  expect(summarize({ tastings: [buildTasting(3, '2026-03-01')], favorites: [wine] })).toMatchObject(
    [{ rating: 3 }],
  );
});

test('a tasting of an unknown wine is omitted', () => {
  expect(
    summarize({ tastings: [{ ...buildTasting(3, '2026-03-01'), wineId: 'missing' }] }),
  ).toEqual([]);
});

test('yesterday’s tasting does not replace today’s when it is logged later', () => {
  const tastings = [
    buildTasting(5, '2026-03-02', '2026-03-02T18:00Z'),
    buildTasting(2, '2026-03-01', '2026-03-02T19:00Z'),
  ];
  expect(summarize({ tastings })).toMatchObject([{ rating: 5 }]);
});
