import { buildWine } from '../../../test/support/catalog';
import { writeEntryHint, writeEntryReason } from './describeEntry';
import { budgetTextSchema, NO_LIST_FILTERS, passesListFilters } from './filterEntries';
import { rankEntries } from './rankEntries';

const palate = { sweetness: 1, acidity: 3, tannin: 4, body: 4.5 };
const boldRed = { type: 'red', grapes: [], ...palate };
const crispWhite = { type: 'white', grapes: [], sweetness: 1, acidity: 4.5, tannin: 1, body: 2 };

function buildEntry(fields) {
  return {
    wine: null,
    estimatedStyle: null,
    pairingFit: null,
    glassPrice: null,
    bottlePrice: null,
    ...fields,
  };
}

function getRankedNames(entries, meal = null) {
  return rankEntries({ meal, entries: entries.map(buildEntry) }, palate).map(entry => entry.name);
}

describe('rankEntries', () => {
  test('an unmatched entry sorts after a matched one that fits worse', () => {
    const entries = [
      { name: 'unmatched', estimatedStyle: boldRed },
      { name: 'matched', wine: buildWine(crispWhite) },
    ];
    expect(getRankedNames(entries)).toEqual(['matched', 'unmatched']);
  });

  test('an unmatched entry has no score', () => {
    const entries = [buildEntry({ estimatedStyle: boldRed })];
    expect(rankEntries({ meal: null, entries }, palate)[0].score).toBeNull();
  });

  test('unmatched entries are ordered by estimated fit', () => {
    const entries = [
      { name: 'unknown' },
      { name: 'white', estimatedStyle: crispWhite },
      { name: 'red', estimatedStyle: boldRed },
    ];
    expect(getRankedNames(entries)).toEqual(['red', 'white', 'unknown']);
  });

  test('a meal weighs 30% of the score', () => {
    const entries = [buildEntry({ wine: buildWine(boldRed), pairingFit: 50 })];
    expect(rankEntries({ meal: 'fish', entries }, palate)[0].score).toBe(85);
  });

  test('a meal is ignored when one entry lacks its pairing fit', () => {
    const entries = [
      buildEntry({ wine: buildWine(boldRed), pairingFit: 50 }),
      buildEntry({ wine: buildWine(crispWhite) }),
    ];
    expect(rankEntries({ meal: 'fish', entries }, palate)[0].score).toBe(100);
  });

  test('a tie breaks by count-weighted rating', () => {
    const entries = [
      { name: 'one review', wine: buildWine({ id: 'a', ratingAvg: 5, ratingCount: 1 }) },
      { name: 'many reviews', wine: buildWine({ id: 'b', ratingAvg: 4.5, ratingCount: 40 }) },
    ];
    expect(getRankedNames(entries)).toEqual(['many reviews', 'one review']);
  });
});

describe('passesListFilters', () => {
  test.each([
    ['a price of 12,50 is over a budget of 12', { bottlePrice: 12.5 }, { budget: 12 }, false],
    ['a price equal to the budget passes', { bottlePrice: 12 }, { budget: 12 }, true],
    ['the budget applies to the bottle', { glassPrice: 9, bottlePrice: 40 }, { budget: 12 }, false],
    [
      'by the glass, the budget applies to the glass',
      { glassPrice: 9, bottlePrice: 40 },
      { budget: 12, isByTheGlass: true },
      true,
    ],
    [
      'by the glass excludes a bottle-only entry',
      { bottlePrice: 40 },
      { isByTheGlass: true },
      false,
    ],
    [
      'the type of an unmatched entry is its estimate',
      { estimatedStyle: boldRed },
      { type: 'red' },
      true,
    ],
  ])('%s', (_title, fields, filters, expected) => {
    expect(passesListFilters(buildEntry(fields), { ...NO_LIST_FILTERS, ...filters })).toBe(
      expected,
    );
  });

  test('a typed budget may have a decimal comma', () => {
    expect(budgetTextSchema.parse('12,50')).toBe(12.5);
  });
});

test('the hint of an unmatched entry names its likely style', () => {
  expect(writeEntryHint(buildEntry({ estimatedStyle: boldRed }), palate)).toBe(
    'Likely your style: a full-bodied, dry red.',
  );
});

test('two wines with equal tastes and different grapes get different reasons', () => {
  const [first, second] = ['Malbec', 'Nebbiolo'].map(grape =>
    writeEntryReason(
      buildWine({ ...boldRed, name: grape, region: '', grapes: [grape] }),
      palate,
      null,
    ),
  );
  expect(first).not.toBe(second);
});
