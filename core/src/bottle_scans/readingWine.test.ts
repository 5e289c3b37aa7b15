import { buildReading } from '../../../test/support/labelReadings';
import { privateWineFieldsSchema } from '../privateWine';
import { estimateReadingFields, findReadingWine, findSimilarlyNamedWine } from './readingWine';

const savedWine = estimateReadingFields(buildReading(), 'red');

function findWine(overrides, wines = [savedWine]) {
  const reading = buildReading(overrides);
  return findReadingWine(wines, reading, reading.type);
}

test('the chosen type decides the taste', () => {
  expect(estimateReadingFields(buildReading({ type: null }), 'rose').tannin).toBeLessThan(
    savedWine.tannin - 1,
  );
});

test('an overlong name still gives a valid private wine', () => {
  const fields = estimateReadingFields(buildReading({ name: 'Bergerac '.repeat(40) }), 'red');
  expect(privateWineFieldsSchema.safeParse(fields).error).toBeUndefined();
});

test.each([
  ['another vintage', { vintage: 2019 }],
  ['a misread letter', { wineryName: 'Chateau Belingaro' }],
  ['a split and misread winery', { wineryName: 'Belin Garo', text: '' }],
  ['no estate prefix', { wineryName: 'Belingard' }],
  ['an unsettled type', { type: null }],
  [
    'the appellation only in its text',
    { name: 'Belingard', text: 'BELINGARD\nAPPELLATIONBERGERAC' },
  ],
])('a reading with %s is the saved wine', (_title, overrides) => {
  expect(findWine(overrides)).toBe(savedWine);
});

test.each([
  ['another type', { type: 'rose' }],
  ['another winery', { wineryName: 'Château Monplaisir' }],
  ['a further cuvée', { name: 'Bergerac Réserve' }],
  ['no winery', { wineryName: '' }],
  ['no name', { wineryName: '', name: '' }],
])('a reading with %s is not the saved wine', (_title, overrides) => {
  expect(findWine(overrides)).toBeUndefined();
});

test('an unsettled type does not choose between two saved colors', () => {
  expect(findWine({ type: null }, [savedWine, { ...savedWine, type: 'rose' }])).toBeUndefined();
});

test('a badly misread winery is similarly named', () => {
  const fields = { ...savedWine, wineryName: 'Relingaro', name: 'Dtan Bergerac' };
  expect(findSimilarlyNamedWine([savedWine], fields)).toBe(savedWine);
});

test.each([{ wineryName: 'Château Monplaisir' }, { wineryName: '' }, { type: 'rose' }])(
  'a wine with %j is not similarly named',
  overrides => {
    expect(findSimilarlyNamedWine([savedWine], { ...savedWine, ...overrides })).toBeUndefined();
  },
);

test('a winery’s wine of another grape is not offered', () => {
  const merlot = { ...savedWine, grapes: ['Merlot'] };
  expect(findSimilarlyNamedWine([merlot], { ...savedWine, grapes: ['Malbec'] })).toBeUndefined();
});
