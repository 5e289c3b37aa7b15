import { parseBackup, splitBackup } from '@corklight/core/transfer/backup';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';
import releasedBackup from '../../../test/releases/1.0.0/account-export.json';
import { buildWine } from '../../../test/support/catalog';
import { createCatalogIndex } from '../catalog/catalogIndex';
import { NO_RECORDS } from './planning/memberRecords';
import { planImport } from './planning/planImport';
import { readBackup } from './reading/readBackup';

const { cellarBottles, tastings, favorites } = releasedBackup.collections;
const WINE = buildWine({ id: 'solstice', wineryName: 'Heron Ridge', name: 'Solstice' });
const BOTTLE = { ...cellarBottles[0], wineId: WINE.id };

function planRestore(collections, { catalogWines = [], records = NO_RECORDS } = {}) {
  const catalog = createCatalogIndex(catalogWines);
  const [part] = splitBackup(parseBackup(JSON.stringify({ ...releasedBackup, collections })));
  const file = readBackup(parseBackup(part), catalog);
  return planImport(file, { userId: 'owner', today: '2026-03-01', records, catalog }).changes;
}

describe('a wine that the catalog lacks', () => {
  const collections = { wines: [WINE], cellarBottles: [BOTTLE] };

  test('becomes the private wine of its bottle', () => {
    const changes = planRestore(collections);
    expect(changes.privateWines).toMatchObject([
      { id: changes.cellarBottles[0].fields.wineId, fields: { name: 'Solstice', body: WINE.body } },
    ]);
  });

  test('is created for a favorite alone', () => {
    const changes = planRestore({
      wines: [WINE],
      favorites: [{ ...favorites[0], wineId: WINE.id }],
    });
    expect(changes.privateWines).toMatchObject([{ id: changes.favorites[0].fields.wineId }]);
  });

  test('links to the same wine under another id', () => {
    const changes = planRestore(collections, { catalogWines: [{ ...WINE, id: 'other' }] });
    expect(changes.cellarBottles).toMatchObject([{ fields: { wineId: 'other' } }]);
  });

  test('is not restored twice', () => {
    const records = mapValues(planRestore(collections), changes =>
      changes.map(change => ({ ...change, isDeleted: false, isEdited: false, updatedAt: 0 })),
    );
    expect(planRestore(collections, { records })).toMatchObject({
      privateWines: [],
      cellarBottles: [],
    });
  });
});

describe('a backup that names no catalog wine, in an empty catalog', () => {
  const changes = planRestore(releasedBackup.collections);
  const restoredWineIds = [...changes.cellarBottles, ...changes.tastings, ...changes.favorites].map(
    change => change.fields.wineId,
  );
  const expectedWineIds = [...cellarBottles, ...tastings, ...favorites].map(
    record => record.wineId,
  );

  test('restores every record', () => {
    expect(restoredWineIds).toHaveLength(expectedWineIds.length);
  });

  test('keeps the wines distinct', () => {
    expect(uniq(restoredWineIds)).toHaveLength(uniq(expectedWineIds).length);
  });
});
