import { buildPrivateWine } from '../../../test/support/cellarRecords';
import { findSamePrivateWine, mergePrivateWineFields } from './privateWineIdentity';

const savedWine = buildPrivateWine({
  wineryName: 'Château Bel Air',
  name: 'Bergerac',
  vintage: 2020,
});
const findWine = (fields, wine = savedWine) =>
  findSamePrivateWine(new Map([[wine.id, wine]]), { ...savedWine, ...fields });

test.each([
  { wineryName: 'CH. BEL-AIR' },
  { wineryName: '', name: 'Chateau Bel Air Bergerac' },
  { vintage: 2022 },
])('%j is the same wine', fields => {
  expect(findWine(fields)).toBe(savedWine);
});

test.each([{ type: 'white' }, { name: 'Bergerac Réserve' }, { wineryName: 'Château Bel Orme' }])(
  '%j is another wine',
  fields => {
    expect(findWine(fields)).toBeUndefined();
  },
);

test('a deleted wine is not reused', () => {
  expect(findWine({}, { ...savedWine, isDeleted: true })).toBeUndefined();
});

test('a new reading adds facts and keeps the taste that the member set', () => {
  const adjustedWine = { ...savedWine, body: 5, isTasteEstimated: false };
  expect(mergePrivateWineFields(adjustedWine, { ...savedWine, abv: 13 })).toMatchObject({
    abv: 13,
    body: 5,
  });
});
