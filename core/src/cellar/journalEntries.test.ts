import { buildWine } from '../../../test/support/catalog';
import { buildTasting } from '../../../test/support/cellarRecords';
import { filterJournalEntries, listJournalEntries, sortJournalEntries } from './journalEntries';
import { EMPTY_TABLES, mergeBatches } from './tables';

const records = [
  buildTasting({ id: 'backdated', tastedOn: '2025-12-31', createdAt: 3 }),
  buildTasting({ id: 'lunch', tastedOn: '2026-01-02', createdAt: 1 }),
  buildTasting({ id: 'dinner', tastedOn: '2026-01-02', createdAt: 2, wineId: 'second' }),
  buildTasting({ id: 'deleted', isDeleted: true, wineId: 'third' }),
];
const tables = mergeBatches(EMPTY_TABLES, [{ table: 'tastings', records }]);

test('the journal lists the newest day first, then the latest entry', () => {
  const entries = listJournalEntries({ tables, wines: new Map() });
  expect(entries.map(entry => entry.id)).toEqual(['dinner', 'lunch', 'backdated']);
});

test('a tasting of an unavailable wine passes no type filter', () => {
  const entries = listJournalEntries({ tables, wines: new Map() });
  expect(filterJournalEntries(entries, '', 'red')).toEqual([]);
});

describe('a journal of three tastings', () => {
  const entries = [
    { id: 'newest', tasting: buildTasting({ rating: 3 }), wine: buildWine({ type: 'white' }) },
    { id: 'middle', tasting: buildTasting({ rating: 5, flavors: ['smoke'] }), wine: buildWine() },
    { id: 'oldest', tasting: buildTasting({ rating: 3 }), wine: buildWine() },
  ];
  const listIds = items => items.map(({ id }) => id);

  test('sorts by stars, then newest first', () => {
    expect(listIds(sortJournalEntries(entries, 'mostStars'))).toEqual([
      'middle',
      'newest',
      'oldest',
    ]);
  });

  test('filters by type', () => {
    expect(listIds(filterJournalEntries(entries, '', 'white'))).toEqual(['newest']);
  });

  test('is searched by flavor', () => {
    expect(listIds(filterJournalEntries(entries, 'smoke'))).toEqual(['middle']);
  });
});
