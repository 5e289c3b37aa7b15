import { buildWine } from '../../../test/support/catalog';
import { buildTastingFlight } from './buildTastingFlight';

const TASTE = { sweetness: 1.2, acidity: 3, tannin: 3, body: 3 };
const WINES = [1, 2, 3, 4, 5].map(body => buildWine({ ...TASTE, id: `body-${body}`, body }));

function selectWineIds(wines, body, ratedWineIds = []) {
  const { steps } = buildTastingFlight(wines, { ...TASTE, body }, 'body', new Set(ratedWineIds));
  return steps.map(step => step.wine.id);
}

test('moves up from a low palate value', () => {
  expect(selectWineIds(WINES, 2)).toEqual(['body-2', 'body-3', 'body-4']);
});

test('moves down from a high palate value', () => {
  expect(selectWineIds(WINES, 4.8)).toEqual(['body-5', 'body-4', 'body-3']);
});

test('keeps the other tastes close to the palate', () => {
  const sweetWine = buildWine({ ...TASTE, id: 'a-sweet', sweetness: 5 });
  expect(selectWineIds([sweetWine, ...WINES], 2)).not.toContain(sweetWine.id);
});

test('prefers a wine that the member has not rated', () => {
  const unratedWine = buildWine({ ...TASTE, id: 'unrated', body: 3.1 });
  expect(selectWineIds([...WINES, unratedWine], 2, ['body-3'])).toContain(unratedWine.id);
});

test('returns no steps if no three wines differ enough', () => {
  expect(selectWineIds(WINES.slice(0, 3), 2)).toEqual([]);
});
