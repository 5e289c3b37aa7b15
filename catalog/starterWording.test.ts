import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import { describeTasteLevel } from '@corklight/core/tasteVocabulary';
import { formatWineTitle } from '@corklight/core/wine';
import countBy from 'lodash/countBy';
import { readDescribedStarterWines } from '../test/support/starterWines';

const wines = readDescribedStarterWines();

function listTitlesWhere(predicate) {
  return wines.filter(predicate).map(formatWineTitle);
}

test('a winery has at most one flagship', () => {
  const flagshipCounts = countBy(
    wines.filter(wine => wine.isFlagship),
    'wineryName',
  );
  expect(Object.entries(flagshipCounts).filter(([, count]) => count > 1)).toEqual([]);
});

test.each([
  [/(?<!off-)\bdry\b/i, 'sweetness', /^Dry$/],
  [
    /(slightly|medium|very|barely) sweet|off-dry|of sweetness|, sweet (red|white)\b/i,
    'sweetness',
    /sweet/i,
  ],
  [/light-bodied|^A (very )?light, (dry|sweet)/i, 'body', /light/i],
  [/medium-bodied/i, 'body', /medium/i],
  [/full-bodied/i, 'body', /full/i],
  [/firm tannins/i, 'tannin', /firm/i],
  [/tannins are smooth|barely feel the tannins/i, 'tannin', /smooth/i],
])('notes that match %s have a %s bar that matches %s', (notesPattern, axis, barPattern) => {
  const barLabels = wines
    .filter(wine => notesPattern.test(wine.tastingNotes))
    .map(wine => ({ notes: wine.tastingNotes, label: describeTasteLevel(axis, wine[axis]) }));
  expect(barLabels).not.toEqual([]);
  expect(barLabels.filter(({ label }) => !barPattern.test(label))).toEqual([]);
});

test('no red is called crisp', () => {
  const crispReds = listTitlesWhere(
    ({ type, tastingNotes, acidity }) =>
      type === 'red' && /crisp/i.test(tastingNotes + describeTasteLevel('acidity', acidity)),
  );
  expect(crispReds).toEqual([]);
});

test('every Brut with alcohol is dry', () => {
  const sweetBruts = listTitlesWhere(
    ({ name, abv, sweetness }) =>
      /\bBrut\b/.test(name) && abv > 1 && describeTasteLevel('sweetness', sweetness) !== 'Dry',
  );
  expect(sweetBruts).toEqual([]);
});

test('99% of wines have a style narrower than their type', () => {
  const broadWines = listTitlesWhere(wine => getWineStyle(wine).parentId === null);
  expect(broadWines.length / wines.length).toBeLessThan(0.01);
});

test('every wine has the pairings of its style', () => {
  const mismatches = listTitlesWhere(wine =>
    wine.pairings.some(({ tier, text }) => text !== getWineStyle(wine).pairings[tier]),
  );
  expect(mismatches).toEqual([]);
});
