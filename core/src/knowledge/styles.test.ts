import uniq from 'lodash/uniq';
import { describeKeeping } from './describeKeeping';
import { splitMeal } from './dishes';
import { getGrapesBySpelling } from './grapes';
import { listStyleTerms } from './labelTerms';
import { ROOT_STYLE_IDS } from './matchStyle';
import { getCountriesByName, getRegionsByName } from './regions';
import { resolveStyle } from './resolveStyle';
import { getStyleRow, parseStyleRule } from './styleRules';
import { getStyle, listStyles, requireStyle } from './styles';
import { FAMOUS_NAME_ROWS } from './tables/famousNames';
import { FOOD_ROWS } from './tables/foodGroups';
import { parseListCell } from './tables/rows';
import { STYLE_ROWS } from './tables/styleRows';
import { VILLAGE_ROWS } from './tables/villages';
import { TASTE_THRESHOLDS } from './tasteThresholds';

const rules = STYLE_ROWS.flatMap(row => row.rules.map(cell => parseStyleRule(row.id, cell)));

function listIdsWhere(predicate) {
  return listStyles()
    .filter(predicate)
    .map(style => style.id);
}

function describeFirstRule(style) {
  const rule = parseStyleRule(style.id, getStyleRow(style.id).rules[0] ?? {});
  const blendGrapes = style.type === 'red' ? 'Tannat Malbec Gamay' : 'Viognier Riesling Verdejo';
  const grapes = rule.grapes[0] ?? (rule.isBlend ? blendGrapes : '');
  const dryTerm = rule.sweetness === 'dry' ? 'dry' : '';
  return {
    name: [grapes, rule.blendedWith[0], rule.terms[0], rule.words[0], rule.color, dryTerm].join(
      ' cuvée ',
    ),
    type: style.type,
    grapes: [...rule.grapes.slice(0, 1), ...rule.blendedWith.slice(0, 1)],
    region: rule.regions[0] ?? rule.areas[0],
    country: rule.countries[0],
    knownTaste: style.taste,
  };
}

test('there are at least 500 styles', () => {
  expect(listStyles().length).toBeGreaterThanOrEqual(500);
});

test.each(['id', 'name', 'description', 'pairings'])('no two styles share their %s', field => {
  const values = listStyles().map(style => JSON.stringify(style[field]));
  expect(values).toEqual(uniq(values));
});

test('the only styles without a parent are the six types', () => {
  expect(listIdsWhere(style => style.parentId === null)).toEqual(Object.values(ROOT_STYLE_IDS));
});

test('every rule names known places, grapes and terms', () => {
  const termNames = listStyleTerms().map(term => term.name);
  const unknownNames = rules.flatMap(rule => [
    ...[...rule.regions, ...rule.areas].filter(name => !getRegionsByName().has(name)),
    ...rule.countries.filter(name => !getCountriesByName().has(name)),
    ...[...rule.grapes, ...rule.blendedWith].filter(name => !getGrapesBySpelling().has(name)),
    ...rule.terms.filter(name => !termNames.includes(name)),
  ]);
  expect(unknownNames).toEqual([]);
});

test('the typical wine of every style resolves to it or to one of its descendants', () => {
  const unreachableIds = listIdsWhere(
    style => !resolveStyle(describeFirstRule(style)).path.includes(style.id),
  );
  expect(unreachableIds).toEqual([]);
});

test('every style leads to other known styles', () => {
  const invalidIds = listIdsWhere(
    ({ id, nextStyleIds }) =>
      nextStyleIds.length < 2 || nextStyleIds.some(nextId => nextId === id || !getStyle(nextId)),
  );
  expect(invalidIds).toEqual([]);
});

test('every description has two or three sentences', () => {
  const invalidIds = listIdsWhere(
    ({ description }) => ![2, 3].includes(description.split(/(?<!St)\. /).length),
  );
  expect(invalidIds).toEqual([]);
});

test('every beginner pairing names a dish that food fit knows', () => {
  expect(listIdsWhere(style => splitMeal(style.pairings.beginner).length === 0)).toEqual([]);
});

test('every style is ready before it is past its best', () => {
  expect(listIdsWhere(({ keepingYears }) => keepingYears.readyFrom >= keepingYears.bestBy)).toEqual(
    [],
  );
});

test('every sweet style that is listed among dry wines has a warning', () => {
  const unwarnedIds = listIdsWhere(
    ({ type, taste, warning }) =>
      !['dessert', 'fortified'].includes(type) &&
      taste.sweetness >= TASTE_THRESHOLDS.sweetness.mediumSweet &&
      warning === null,
  );
  expect(unwarnedIds).toEqual([]);
});

test('every fortified style has a warning', () => {
  expect(listIdsWhere(({ type, warning }) => type === 'fortified' && !warning)).toEqual([]);
});

test('an alcohol-free style leads only to alcohol-free styles', () => {
  const isAlcoholFree = styleId => styleId.startsWith('alcohol-free');
  expect(
    listIdsWhere(({ id, nextStyleIds }) => isAlcoholFree(id) && !nextStyleIds.every(isAlcoholFree)),
  ).toEqual([]);
});

test('every classic style of a food is known', () => {
  const styleIds = FOOD_ROWS.flatMap(row => parseListCell(row.at(-1)));
  expect(styleIds.filter(styleId => !getStyle(styleId))).toEqual([]);
});

test('every famous name and village belongs to a known region', () => {
  const rows = [...FAMOUS_NAME_ROWS, ...VILLAGE_ROWS];
  expect(rows.filter(([region]) => !getRegionsByName().has(region))).toEqual([]);
});

test('a style takes its taste and flavors from its region row', () => {
  const [{ taste, flavors }] = getRegionsByName().get('Barolo').styles;
  expect(requireStyle('barolo')).toMatchObject({ taste, flavors });
});

test.each([null, '', 'constructor', 'no-such-style'])('the id %j has no style', styleId => {
  expect(getStyle(styleId)).toBeNull();
});

test.each([
  ['barolo', 'At its best 7 to 25 years after the year on the label.'],
  ['prosecco', 'Ready to drink now, and best within 2 years of buying it.'],
])('the keeping advice for %s is "%s"', (styleId, expected) => {
  expect(describeKeeping(requireStyle(styleId))).toBe(expected);
});
