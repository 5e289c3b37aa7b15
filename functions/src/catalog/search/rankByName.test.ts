import { formatWineTitle } from '@corklight/core/wine';
import times from 'lodash/times';
import { buildWine } from '../../../../test/support/catalog';
import { createCatalogIndex } from '../catalogIndex';

const createIndex = wines => createCatalogIndex(wines.map(buildWine));
const searchTitles = (text, wines) =>
  createIndex(wines).searchCatalog({ text }).wines.map(formatWineTitle);
const searchWineryNames = (text, wines) =>
  createIndex(wines)
    .searchWineries({ text })
    .wineries.map(winery => winery.name);

describe('the flagship', () => {
  const wines = [
    { name: 'Rosé', typicalPriceUsd: 10, curatedTier: 'beginner' },
    { name: 'Old Block Rosé', typicalPriceUsd: 40, isFlagship: true },
  ];

  test.each(['heron ridge', 'heron', 'hero', 'herron ridge', 'heron ridge 2019'])(
    'is first for "%s"',
    text => {
      expect(searchTitles(text, wines)[0]).toBe('Heron Ridge Old Block Rosé');
    },
  );

  test('precedes a sibling that fits the query equally', () => {
    const sibling = { name: 'New Block Rosé', ratingAvg: 4.5, ratingCount: 2 };
    expect(searchTitles('heron ridge rose', [sibling, wines[1]])[0]).toBe(
      'Heron Ridge Old Block Rosé',
    );
  });

  test('follows a sibling that the query names', () => {
    expect(searchTitles('heron ridge rose', wines)[0]).toBe('Heron Ridge Rosé');
  });
});

test('without a flagship, a château’s grand vin precedes its second wine', () => {
  const estate = { wineryName: 'Château Héron', region: 'Pauillac' };
  const wines = [
    { ...estate, name: 'Plume', typicalPriceUsd: 40 },
    { ...estate, name: 'Pauillac (Grand Cru Classé)', typicalPriceUsd: 200 },
  ];
  expect(searchTitles('heron', wines)[0]).toBe('Château Héron Pauillac (Grand Cru Classé)');
});

describe('with bulk sources alone', () => {
  test('a château that is named after its appellation gives its grand vin', () => {
    const neighbors = times(80, index => ({ wineryName: `Château Clos${index}`, name: 'Margaux' }));
    const wines = [
      ...neighbors,
      { wineryName: 'Château Margaux', name: 'Margaux du Château Margaux' },
      { wineryName: 'Château Margaux', name: 'Château Margaux (Premier Grand Cru Classé)' },
    ].map(wine => ({ ...wine, region: 'Margaux', sources: ['xwines'] }));
    expect(searchTitles('chateau margaux', wines)[0]).toBe(
      'Château Margaux (Premier Grand Cru Classé)',
    );
  });

  test('a winery that sounds like a food is read as a name', () => {
    const wines = [
      { name: 'Merlot', sources: ['xwines'] },
      { wineryName: 'Moët & Chandon', name: 'Brut', type: 'sparkling', sources: ['xwines'] },
    ];
    expect(searchTitles('moet', wines)).toEqual(['Moët & Chandon Brut']);
  });

  test('a winery gives its first listed wine', () => {
    const wines = [
      { name: 'Old Block Merlot', sources: ['xwines'] },
      { name: 'Gamay', sources: ['xwines', 'lwin'] },
    ];
    expect(searchTitles('heron ridge', wines)[0]).toBe('Heron Ridge Old Block Merlot');
  });
});

test('a whole cuvée precedes a part of a winery’s name', () => {
  const wines = [{ wineryName: 'Plume Valley' }, { name: 'Plume' }];
  expect(searchTitles('plume', wines)[0]).toBe('Heron Ridge Plume');
});

test('a word in two wineries’ names means the one with more well-known wines', () => {
  const wines = [
    { wineryName: 'Veuve Aigrette', name: 'Brut' },
    { wineryName: 'Veuve Héron', name: 'Brut' },
    { wineryName: 'Veuve Héron', name: 'Rosé' },
  ];
  expect(searchTitles('veuve', wines)[0]).toBe('Veuve Héron Brut');
});

test('a customary short name means its winery', () => {
  const wines = [
    { wineryName: 'Mouton Cadet', name: 'Rouge', curatedTier: 'beginner' },
    { wineryName: 'Château Mouton Rothschild', name: 'Pauillac' },
  ];
  expect(searchTitles('mouton', wines)[0]).toBe('Château Mouton Rothschild Pauillac');
});

test.each([
  ['Château de Héron', 'Château Ormes de Héron', 'Château de Héron'],
  ['Château Héron', 'Château Héron Rothschild', 'Château Héron Rothschild'],
  ['Domaine Héron', 'Héron', 'Héron'],
])('the bulk winery name "%s", beside the well-known %s, gives %s', (text, otherName, expected) => {
  const index = createIndex([{ wineryName: text, sources: ['lwin'] }, { wineryName: otherName }]);
  expect(index.searchCatalog({ text }).wines[0].wineryName).toBe(expected);
});

describe('winery search', () => {
  test('a name as typed precedes a well-known name that sounds like it', () => {
    const wines = [
      { wineryName: 'Château Héron' },
      { wineryName: 'Château Herron', sources: ['lwin'] },
    ];
    expect(searchWineryNames('chateau herron', wines)).toEqual(['Château Herron', 'Château Héron']);
  });

  test('a whole name precedes a longer one with more wines', () => {
    const wines = [{}, { name: 'Rosé' }, { wineryName: 'Château Héron' }];
    expect(searchWineryNames('heron', wines)).toEqual(['Château Héron', 'Heron Ridge']);
  });
});
