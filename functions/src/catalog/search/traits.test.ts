import { buildWine } from '../../../../test/support/catalog';
import { TRAITS_BY_PHRASE } from './traits';

test.each([
  ['Ardèche', 3.5, true],
  ['Chablis', 2.2, false],
])('a Chardonnay from %s with a body of %d has isOaky %s', (region, body, isOaky) => {
  const wine = buildWine({
    name: 'Chardonnay',
    type: 'white',
    grapes: ['Chardonnay'],
    country: 'France',
    region,
    body,
  });
  expect(TRAITS_BY_PHRASE.get('oaky').isTrueOf(wine)).toBe(isOaky);
});
