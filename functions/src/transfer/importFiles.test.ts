/**
 * `expected.json` keys rows by their line in the file. `match` is "private" or "winery | name" in the
 * starter catalog. `nameHas` is part of the saved name. `distinctFrom` lists rows of other wines.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readStarterWines } from '../../../test/support/starterWines';
import { createCatalogIndex } from '../catalog/catalogIndex';
import { NO_RECORDS } from './planning/memberRecords';
import { planImport } from './planning/planImport';
import { readCsvFile } from './reading/readImportFile';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/imports');
const readFixture = (fileName: string) => readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
const expectedByFile = JSON.parse(readFixture('expected.json').toString());

const catalog = createCatalogIndex(readStarterWines());

function importFile(fileName: string) {
  const file = readCsvFile(readFixture(fileName));
  const options = { userId: 'owner', today: '2026-03-01', records: NO_RECORDS, catalog };
  const { preview, changes } = planImport(file, options);

  function describeRow(rowNumber: number) {
    const { id } = preview.rows.find(({ row }) => row === rowNumber).wine;
    const { bottle, tasting } = file.rows.find(row => row.rowNumber === rowNumber);
    const privateWine = changes.privateWines.find(change => change.id === id)?.fields;
    const { wineryName, name, type } = privateWine ?? catalog.getWine(id);
    return {
      ...bottle,
      ...tasting,
      type,
      winery: wineryName,
      name,
      match: privateWine ? 'private' : `${wineryName} | ${name}`,
      distinctFrom: preview.rows.filter(({ wine }) => wine.id !== id).map(({ row }) => row),
    };
  }

  return { preview, describeRow };
}

describe.each(Object.entries(expectedByFile))('%s', (fileName, { bottles, tastings, rows }) => {
  test(`gives ${bottles} bottles and ${tastings} tastings`, () => {
    expect(importFile(fileName).preview).toMatchObject({
      bottleCount: bottles,
      tastingCount: tastings,
    });
  });

  for (const [rowNumber, { nameHas = '', distinctFrom = [], ...values }] of Object.entries(rows)) {
    test(`reads row ${rowNumber}`, () => {
      expect(importFile(fileName).describeRow(Number(rowNumber))).toMatchObject({
        ...values,
        name: expect.stringContaining(nameHas),
        distinctFrom: expect.arrayContaining(distinctFrom),
      });
    });
  }
});
