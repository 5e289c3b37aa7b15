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
  { region: 'Bergerac', grapes: ['Merlot'] },
])('%j is the same wine', fields => {
  expect(findWine(fields)).toBe(savedWine);
});

test.each([{ type: 'white' }, { name: 'Bergerac Réserve' }, { wineryName: 'Château Bel Orme' }])(
  '%j is another wine',
  fields => {
    expect(findWine(fields)).toBeUndefined();
  },
);

test.each([
  [{ region: 'Volnay' }, { region: 'Pommard' }],
  [{ country: 'Spain' }, { country: 'Chile' }],
  [{ grapes: ['Merlot'] }, { grapes: ['Malbec'] }],
])('wines of one name and no producer, with %j and %j, stay apart', (savedFields, fields) => {
  const wine = { ...savedWine, wineryName: '', ...savedFields };
  expect(findWine({ wineryName: '', ...fields }, wine)).toBeUndefined();
});

test('the region decides between a producer’s two wines of one name', () => {
  const wines = new Map(['Volnay', 'Pommard'].map(region => [region, { ...savedWine, region }]));
  expect(findSamePrivateWine(wines, { ...savedWine, region: 'Pommard' }).region).toBe('Pommard');
});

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
