import { buildWine } from '../../../../test/support/catalog';
import { createCatalogIndex } from '../../catalog/catalogIndex';
import { readCsvFile } from '../reading/readImportFile';
import { matchCatalogWines } from './matchCatalogWine';

function listMatchedNames(catalogWine: object, ...names: string[]): string[] {
  const wine = buildWine({ wineryName: 'Heron Ridge', grapes: ['Merlot'], ...catalogWine });
  const text = ['Winery,Wine', ...names.map(name => `Heron Ridge,${name}`), ''].join('\n');
  const fileWines = readCsvFile(Buffer.from(text)).rows.map(row => row.wine);
  const matches = matchCatalogWines(fileWines, createCatalogIndex([wine]).entries);
  return matches.map(match => match.fileWine.name);
}

test('a red grape does not match the producer’s rosé of it', () => {
  expect(listMatchedNames({ name: 'Merlot Rosé', type: 'rose' }, 'Merlot')).toEqual([]);
});

test('two cuvées never share a catalog wine', () => {
  expect(listMatchedNames({ name: 'Merlot' }, 'Cave Merlot', 'Merlot')).toEqual(['Merlot']);
});

test('names that differ only by the wine’s grape share it', () => {
  expect(listMatchedNames({ name: 'Solstice' }, 'Solstice Merlot', 'Solstice')).toHaveLength(2);
});

test('a misspelled name still matches', () => {
  expect(listMatchedNames({ name: 'Solstice' }, 'Solstise')).toEqual(['Solstise']);
});
