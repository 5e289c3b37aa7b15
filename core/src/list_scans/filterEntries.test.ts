import { buildListEntry, buildPrice } from '../../../test/support/listEntries';
import {
  budgetTextSchema,
  listBudgetBands,
  NO_LIST_FILTERS,
  passesListFilters,
  selectPrice,
} from './filterEntries';

const glassAndBottle = [buildPrice(9, 'glass'), 55];
const pours = [buildPrice(48, 'glass', 3), buildPrice(80, 'glass', 5)];

test.each([
  ['a price of 12,50 is over a budget of 12', [12.5], { budget: 12 }, false],
  ['a price equal to the budget passes', [12], { budget: 12 }, true],
  ['a bottle budget ignores the glass of a dearer bottle', glassAndBottle, { budget: 50 }, false],
  ['a bottle budget of 50 excludes pours at 48 and 80', pours, { budget: 50 }, false],
  ['a bottle budget admits five glasses within it', [buildPrice(8, 'glass')], { budget: 50 }, true],
  ['a magnum counts at its full price', [buildPrice(90, 'magnum')], { budget: 50 }, false],
  ['an entry with no price passes a bottle budget', [], { budget: 50 }, true],
  ['a glass budget applies to the glass', glassAndBottle, { budget: 12, isByTheGlass: true }, true],
  ['by the glass excludes a bottle-only entry', [40], { isByTheGlass: true }, false],
  ['the type of an unmatched entry is its estimate', [40], { type: 'red' }, true],
  ['another type is excluded', [40], { type: 'white' }, false],
])('%s', (_title, prices, filters, expected) => {
  const entry = buildListEntry('merlot', prices);
  expect(passesListFilters(entry, { ...NO_LIST_FILTERS, ...filters })).toBe(expected);
});

test('the half bottle is selected when the bottle is over budget', () => {
  const entry = buildListEntry('merlot', [60, buildPrice(32, 'half')]);
  expect(selectPrice(entry, { ...NO_LIST_FILTERS, budget: 50 }).amount).toBe(32);
});

test('the standard pour is selected over a taste', () => {
  expect(selectPrice(buildListEntry('merlot', pours), NO_LIST_FILTERS).volumeText).toBe('5 oz');
});

test.each([
  [
    [28, 34, 42, 68, 220],
    [35, 45, 70],
  ],
  [
    [350, 420, 560, 890, 2400],
    [450, 600, 900],
  ],
])('the bottle prices %j give the budget bands %j', (amounts, expected) => {
  const entries = amounts.map(amount => buildListEntry('merlot', [amount]));
  expect(listBudgetBands(entries, false)).toEqual(expected);
});

test('a typed budget may have a decimal comma', () => {
  expect(budgetTextSchema.parse('12,50')).toBe(12.5);
});
