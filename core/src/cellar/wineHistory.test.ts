import { buildBottle, buildTasting } from '../../../test/support/cellarRecords';
import { createRatingLookup, listDrinkEvents } from './wineHistory';

const toTable = records => new Map(records.map(record => [record.id, record]));

test('bottles drunk from an emptied entry of the wine are listed too, newest first', () => {
  const bottles = toTable([
    buildBottle({
      vintage: 2015,
      quantity: 0,
      isDeleted: true,
      drunkOn: ['2025-12-24', '2025-12-24'],
    }),
    buildBottle({ vintage: 2018, drunkOn: ['2026-03-01'] }),
    buildBottle({ wineId: 'other', drunkOn: ['2026-01-01'] }),
  ]);
  expect(listDrinkEvents(bottles, 'wine')).toMatchObject([
    { date: '2026-03-01', vintage: '2018', bottleCount: 1 },
    { date: '2025-12-24', vintage: '2015', bottleCount: 2 },
  ]);
});

test('the note of a finished, imported entry is listed without a date', () => {
  const bottle = buildBottle({ quantity: 0, isDeleted: true, importId: 'import', note: 'Corked' });
  expect(listDrinkEvents(toTable([bottle]), 'wine')).toMatchObject([
    { date: '', notes: ['Corked'] },
  ]);
});

describe('the stars of a bottle', () => {
  const findRating = createRatingLookup(
    toTable([
      buildTasting({ vintage: 2018, rating: 5, tastedOn: '2026-03-01' }),
      buildTasting({ vintage: 2015, rating: 2, tastedOn: '2025-03-01' }),
    ]),
  );

  test('are those of its vintage', () => {
    expect(findRating(buildBottle({ vintage: 2015 }))).toBe(2);
  });

  test('are the wine’s latest if its vintage was not tasted', () => {
    expect(findRating(buildBottle({ vintage: 2020 }))).toBe(5);
  });
});
