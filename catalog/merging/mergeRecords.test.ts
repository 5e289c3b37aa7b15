import { mergeRecords } from './mergeRecords';
import { createWineRecord } from './wineRecord';

const FACTS = { region: 'Languedoc', grapes: ['Syrah'] };

function buildRecord(source, facts = {}) {
  const fields = { wineryName: 'Heron', name: 'Brut', type: 'sparkling', sources: [source] };
  return { ...createWineRecord({ ...fields, ...facts }), id: 'wine', wineryId: 'winery' };
}

test('a bulk source adds no region or grapes to a starter wine', () => {
  expect(mergeRecords(buildRecord('starter'), buildRecord('xwines', FACTS))).toMatchObject({
    region: '',
    grapes: [],
  });
});

test.each([
  ['starter', 'csv'],
  ['csv', 'starter'],
  ['csv', 'xwines'],
  ['xwines', 'lwin'],
])('a %s wine takes the region and grapes that it lacks from %s', (source, otherSource) => {
  expect(mergeRecords(buildRecord(source), buildRecord(otherSource, FACTS))).toMatchObject(FACTS);
});
