import times from 'lodash/times';
import { parseBackup, splitBackup } from './backup';
import { mergePreviews } from './mergePreviews';

const serializeBackup = (collections: object, version = 1) =>
  JSON.stringify({ format: 'corklight', version, exportedAt: '2026-03-01', collections });

describe('splitBackup', () => {
  const privateWines = [{ id: 'private-1' }];
  const tastings = times(20, index => ({ id: String(index), wineId: 'private-1' }));
  const backup = parseBackup(serializeBackup({ privateWines, tastings, tokenEvents: [{}] }));
  const parts = splitBackup(backup, 100).map(part => JSON.parse(part).collections);

  test('puts each record into one part', () => {
    expect(parts.flatMap(part => part.tastings)).toEqual(tastings);
  });

  test('repeats a private wine in a later part that uses it', () => {
    expect(parts[2].privateWines).toEqual(privateWines);
  });

  test('leaves out what is never restored', () => {
    expect(parts[0]).not.toHaveProperty('tokenEvents');
  });
});

test.each([
  ['cut short', serializeBackup({}).slice(0, -5)],
  ['a newer version', serializeBackup({}, 2)],
])('parseBackup refuses a file with "%s"', (cause, text) => {
  expect(() => parseBackup(text)).toThrow(cause);
});

test('mergePreviews adds up the parts, and keeps a question that only one raises', () => {
  const additions = { bottleCount: 2, collectionCount: 1 };
  const previews = [
    { additions, rows: [1], choices: { deletedEntries: 'restore' }, ambiguousDate: null },
    { additions, rows: [2], choices: { deletedEntries: null }, ambiguousDate: null },
  ];
  expect(mergePreviews(previews)).toEqual({
    ...previews[0],
    additions: { bottleCount: 4, collectionCount: 1 },
    rows: [1, 2],
  });
});
