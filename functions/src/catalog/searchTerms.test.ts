import { buildWine } from '../../../test/support/catalog';
import { createCatalogIndex } from './catalogIndex';

const ROWS = [
  ['Alder', 'Velvet', 'red', 'United States', 'California', 3.6, 2],
  ['Birch', 'Old Block', 'red', 'France', 'Pauillac', 1, 4.5],
  ['Cedar', 'Sauvignon Blanc', 'white', 'New Zealand', 'Marlborough', 1.2, 2],
  ['Taylor Fladgate', 'Dry White Port', 'fortified', 'Portugal', 'Porto', 2.7, 4],
  ['Elm', 'Fino', 'fortified', 'Spain', 'Jerez', 1, 2],
  ['Fir', 'Brut', 'sparkling', 'France', 'Champagne', 1.5, 2],
];
const index = createCatalogIndex(
  ROWS.map(([wineryName, name, type, country, region, sweetness, body]) =>
    buildWine({ wineryName, name, type, country, region, sweetness, body }),
  ),
);

test.each([
  ['sweet red', 'Velvet'],
  ['full-bodied reds', 'Old Block'],
  ['dry white', 'Sauvignon Blanc'],
  ['dry white port', 'Dry White Port'],
  ['french red', 'Old Block'],
  ['claret', 'Old Block'],
  ['sherry', 'Fino'],
  ['fizz', 'Brut'],
  ['champaign', 'Brut'],
  ['nz sav blanc', 'Sauvignon Blanc'],
  ["Taylor's", 'Dry White Port'],
  ['bottle of birch 750ml', 'Old Block'],
])('the first result of "%s" is %s', (text, expected) => {
  expect(index.searchCatalog({ text }).wines[0]?.name).toBe(expected);
});
