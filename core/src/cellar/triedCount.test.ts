import { calculatePeakTriedCount, listTriedWineIds } from './triedCount';

const buildLifetime = (wineId, createdAt, deletedAt) => ({
  wineId,
  createdAt,
  updatedAt: deletedAt ?? createdAt,
  isDeleted: deletedAt !== undefined,
});

test('tried wines are the distinct wines of live tastings', () => {
  const tastings = [buildLifetime('a', 1), buildLifetime('a', 2), buildLifetime('b', 3, 4)];
  expect(listTriedWineIds(tastings)).toEqual(['a']);
});

test('a wine that was logged and then deleted counts toward the peak', () => {
  expect(calculatePeakTriedCount([buildLifetime('a', 1), buildLifetime('b', 2, 3)])).toBe(2);
});

test('a wine that was deleted before the next was logged does not', () => {
  expect(calculatePeakTriedCount([buildLifetime('a', 1, 2), buildLifetime('b', 3)])).toBe(1);
});
