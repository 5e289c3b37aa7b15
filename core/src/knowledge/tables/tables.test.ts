import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { getGrapesBySpelling } from '../grapes';
import { getRegionsByName, REGION_ROWS } from '../regions';
import { getTermPhrases } from '../termPhrases';
import { FOOD_ROWS } from './foodGroups';
import { parseListCell, parseNamesCell } from './rows';
import { SYNONYM_TASTES } from './synonymTastes';

const grapeNames = uniq([...getGrapesBySpelling().values()].map(grape => grape.name));

function listRegionTypes(name: string) {
  return uniq(
    getRegionsByName()
      .get(name)
      ?.styles.map(style => style.type),
  );
}

test('there are at least 200 grapes', () => {
  expect(grapeNames.length).toBeGreaterThanOrEqual(200);
});

test('there are at least 500 regions', () => {
  expect(getRegionsByName().size).toBeGreaterThanOrEqual(500);
});

test('every bare type in a region row is a style of an ancestor', () => {
  const unresolvedRows = REGION_ROWS.filter(([names, , , ...cells]) => {
    const types = listRegionTypes(parseNamesCell(names).name);
    return cells.some(cell => typeof cell === 'string' && !types.includes(cell));
  });
  expect(unresolvedRows).toEqual([]);
});

test.each([
  ['Corton', ['red', 'white']],
  ['Clos de Vougeot', ['red']],
  ['Fitou', ['red']],
  ['Quincy', ['white']],
  ['Mâcon-Villages', ['white']],
  ['Côtes du Rhône', ['red', 'white', 'rose']],
  ['Lanzarote', ['white', 'red', 'rose']],
  ['Napa Valley', ['red', 'white']],
])('the types of %s are %j', (name, expected) => {
  expect(listRegionTypes(name)).toEqual(expected);
});

test('no phrase denotes two records of one kind', () => {
  const terms = getTermPhrases().flatMap(phrase => phrase.term ?? []);
  const termsByPhrase = groupBy(terms, term => `${term.kind}: ${term.tokens.join(' ')}`);
  const ambiguousPhrases = Object.keys(termsByPhrase).filter(
    phrase => uniq(termsByPhrase[phrase].map(term => term.name)).length > 1,
  );
  expect(ambiguousPhrases).toEqual([]);
});

test('every synonym with its own taste is a known spelling', () => {
  expect(Object.keys(SYNONYM_TASTES).filter(name => !getGrapesBySpelling().has(name))).toEqual([]);
});

test('no food is in two groups', () => {
  const names = FOOD_ROWS.flatMap(([cell]) => parseListCell(cell));
  expect(names).toEqual(uniq(names));
});
