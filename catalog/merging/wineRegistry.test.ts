import { createWineRecord } from './wineRecord';
import { WineRegistry } from './wineRegistry';

function buildRecord(source, wineryName) {
  const fields = { wineryName, name: 'Piuma', type: 'red', country: 'Italy' };
  const record = createWineRecord({ ...fields, sources: [source], rowKeys: [`${source}:1`] });
  return { ...record, id: source, wineryId: wineryName };
}

describe('a published wine that moves to a winery which lists it already', () => {
  const registry = new WineRegistry([
    buildRecord('xwines', 'Nibbio'),
    buildRecord('lwin', 'Airone'),
  ]);
  registry.addRecords([buildRecord('xwines', 'Airone')]);

  test('succeeds the less trusted listing', () => {
    expect([...registry.successorIds]).toEqual([['lwin', 'xwines']]);
  });

  test('takes its rows', () => {
    expect(registry.listRecords().map(record => record.rowKeys)).toEqual([
      ['xwines:1', 'lwin:1'],
      [],
    ]);
  });
});

test('one import renames a winery that its more trusted wine leaves', () => {
  const registry = new WineRegistry([
    buildRecord('xwines', 'Nibbio'),
    buildRecord('lwin', 'Nibbio'),
  ]);
  registry.addRecords([buildRecord('xwines', 'Airone'), buildRecord('lwin', 'Tenuta Nibbio')]);
  expect(registry.listRecords().map(record => record.wineryName)).toEqual([
    'Airone',
    'Tenuta Nibbio',
  ]);
});

test('one shared wine joins a winery name that adds its owner in parentheses', () => {
  const registry = new WineRegistry();
  registry.addRecords([
    { ...buildRecord('xwines', 'Nibbio'), name: 'Barbera' },
    { ...buildRecord('lwin', 'Nibbio (Airone)'), name: 'Barbera' },
  ]);
  expect(registry.listRecords()).toMatchObject([{ wineryName: 'Nibbio' }]);
});
