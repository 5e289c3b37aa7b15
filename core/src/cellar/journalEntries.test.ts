import { buildTasting } from '../../../test/support/cellarRecords';
import { listJournalEntries } from './journalEntries';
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
