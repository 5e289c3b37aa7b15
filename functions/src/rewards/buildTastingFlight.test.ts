import { buildModel, buildPalate, buildStyleWine, rateStyles } from '../../../test/support/advice';
import { buildWine } from '../../../test/support/catalog';
import { buildTastingFlight } from './buildTastingFlight';
import { FLIGHT_GUIDANCE } from './flightGuidance';

const TASTE = { sweetness: 1.2, acidity: 3, tannin: 3, body: 3, typicalPriceUsd: 12 };
const WINES = [1, 2, 3, 4, 5].map(body => buildWine({ ...TASTE, id: `body-${body}`, body }));

function selectWineIds(wines, body, memberOptions = {}) {
  const flight = buildTastingFlight(wines, buildModel(memberOptions), { ...TASTE, body }, 'body');
  return flight.wines.map(wine => wine.id);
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

test('omits a fortified wine', () => {
  const port = buildWine({ ...TASTE, id: 'a-port', body: 2, type: 'fortified' });
  expect(selectWineIds([port, ...WINES], 2)).not.toContain(port.id);
});

test('omits a wine above the budget', () => {
  const wines = [buildWine({ ...TASTE, id: 'a-costly', typicalPriceUsd: 22 }), ...WINES];
  expect(selectWineIds(wines, 2, { budgetUsd: 25 })).toContain('a-costly');
  expect(selectWineIds(wines, 2, { budgetUsd: 15 })).not.toContain('a-costly');
});

test('omits a style that the member dislikes', () => {
  const wines = [buildStyleWine('chianti-classico', { ...TASTE, id: 'a-chianti' }), ...WINES];
  const ratings = rateStyles(1, 'chianti-classico');
  expect(selectWineIds(wines, 2)).toContain('a-chianti');
  expect(selectWineIds(wines, 2, { ratings })).not.toContain('a-chianti');
});

test('omits a wine whose verdict is "Not your style"', () => {
  const wines = [
    buildStyleWine('barolo', { ...TASTE, id: 'a-barolo', tannin: 5, body: 5 }),
    ...WINES.slice(1, 3),
  ];
  const palate = buildPalate('crisp_white');
  expect(selectWineIds(wines, 2)).toContain('a-barolo');
  expect(selectWineIds(wines, 2, { palate })).not.toContain('a-barolo');
});

test('moves down for a member who finds fuller wines too heavy', () => {
  const wine = buildStyleWine('chianti-classico', { body: 3.5 });
  const ratings = [{ wine, rating: 1, dislikeReason: 'heavy' }];
  expect(selectWineIds(WINES, 3, { ratings })).toEqual(['body-3', 'body-2', 'body-1']);
});

test('returns no wines if no three differ enough', () => {
  expect(selectWineIds(WINES.slice(0, 2), 2)).toEqual([]);
});

test('the guidance assigns no taste to a region of the tongue', () => {
  expect(JSON.stringify(FLIGHT_GUIDANCE)).not.toMatch(/(tip|sides|back) of your tongue/);
});
