import { buildListEntry } from '../../../test/support/listEntries';
import { replacePage } from './replacePage';

const buildEntry = (name, pageIndex, overrides) =>
  buildListEntry('merlot', [40], { name, pageIndex, ...overrides });
const listNames = entries => entries.map(({ name }) => name);

test('the new entries replace the page’s old ones, in page order', () => {
  const entries = [buildEntry('First', 0), buildEntry('Sccond', 1), buildEntry('Third', 2)];
  expect(listNames(replacePage(entries, 1, [buildEntry('Second', 1)]))).toEqual([
    'First',
    'Second',
    'Third',
  ]);
});

test('an entry that is read again keeps its correction', () => {
  const entries = [buildEntry('First', 0, { wineId: 'corrected' })];
  expect(replacePage(entries, 0, [buildEntry('First', 0)])[0].wineId).toBe('corrected');
});

test('an entry of another page is not repeated', () => {
  expect(replacePage([buildEntry('First', 0)], 1, [buildEntry('FIRST', 1)])).toHaveLength(1);
});

test('a retake cannot grow a list past 600 entries', () => {
  const entries = Array(600).fill(buildEntry('First', 0));
  expect(() => replacePage(entries, 1, [buildEntry('Second', 1)])).toThrow('more than 600 wines');
});
