import { buildWine } from '../../../../test/support/catalog';
import {
  buildCellar,
  buildHistory,
  buildMemberContext,
  buildMemberModel,
  CATALOG,
  WINES,
} from '../../../../test/support/sommelier';
import { createCatalogIndex } from '../../catalog/catalogIndex';
import { EMPTY_PLAN, FALLBACK_PLAN } from '../plan/plan';
import { runPlan } from './runPlan';

const buildKind = (name, ...traits) => ({ name, traits });

function runFields(planFields, memberFields = {}) {
  return runPlan(
    { ...EMPTY_PLAN, source: 'catalog', ...planFields },
    buildMemberContext(memberFields),
    CATALOG,
  );
}

function listNames({ candidates }, source = 'suggestion') {
  return candidates.filter(candidate => candidate.source === source).map(({ wine }) => wine.name);
}

test.each([
  ['a trait', { styles: [buildKind('', 'crisp', 'white')] }, ['Albariño']],
  ['a misspelled name', { styles: [buildKind('chardonay')] }, ['Chardonnay']],
  ['a name above the usual budget', { styles: [buildKind('Pinot Noir')] }, ['Pinot Noir']],
  ['a dish', { dishes: ['oysters'] }, ['Albariño']],
  ['a price', { maxPriceUsd: 10 }, ['Merlot']],
  ['low alcohol', { alcohol: 'low' }, ['Riesling']],
  ['no alcohol, which the catalog lacks', { alcohol: 'free' }, []],
  [
    'a wine to resemble, of which no cheaper kind exists',
    { resembles: 'Cinderpeak', isCheaper: true },
    [],
  ],
  ['a style to resemble', { resembles: 'Muscadet' }, ['Albariño']],
  [
    'exclusions',
    {
      styles: [buildKind('', 'red')],
      exclusions: ['Merlot', 'Cabernet', 'Larkspur'].map(name => buildKind(name)),
    },
    ['Syrah'],
  ],
])('a plan with %s gets the wines that meet it', (_name, planFields, expectedNames) => {
  expect(listNames(runFields(planFields))).toEqual(expectedNames);
});

test('a cellar order outranks the palate', () => {
  const cellar = buildCellar(
    { wine: WINES.cabernet, vintage: 2024 },
    { wine: WINES.riesling, vintage: 2019 },
  );
  const plan = { ...EMPTY_PLAN, source: 'cellar', cellarOrder: 'oldest' } as const;
  const { candidates } = runPlan(plan, buildMemberContext({ cellar }), CATALOG);
  expect(candidates[0].wine).toBe(WINES.riesling);
});

test('an empty exclusion rules out nothing', () => {
  expect(listNames(runFields({ exclusions: [buildKind('')] }))[0]).toBe('Cabernet Sauvignon');
});

test('a condition that no wine meets is reported', () => {
  const { unmetConditions } = runFields({ styles: [buildKind('Pinot Noir')], maxPriceUsd: 10 });
  expect(unmetConditions.catalog).toEqual(['price']);
});

test('a name with a type gets that type, not the name’s usual one', () => {
  const buildRioja = (name, type) =>
    buildWine({ name, type, grapes: [], styleId: null, country: 'Spain', region: 'Rioja' });
  const catalog = createCatalogIndex([buildRioja('Crianza', 'red'), buildRioja('Blanco', 'white')]);
  const plan = { ...FALLBACK_PLAN, styles: [buildKind('Rioja', 'white')] };
  expect(listNames(runPlan(plan, buildMemberContext(), catalog))).toEqual(['Blanco']);
});

test('a name with a type that the catalog lacks gets other wines of that type', () => {
  const { candidates } = runFields({ styles: [buildKind('Albariño', 'red')] });
  expect(new Set(candidates.map(({ wine }) => wine.type))).toEqual(new Set(['red']));
});

test('a bottle past its best is offered although the member prefers every other', () => {
  const { riesling, ...otherWines } = WINES;
  const cellar = buildCellar(
    { wine: riesling, drinkBy: 2020 },
    ...Object.values(otherWines).map(wine => ({ wine })),
  );
  expect(listNames(runFields({ source: 'cellar' }, { cellar }), 'cellar')).toContain('Riesling');
});

test('a remembered like comes first', () => {
  expect(runFields({ likes: [buildKind('Merlot')] }).candidates[0]).toMatchObject({
    wine: { name: 'Merlot' },
    suitsLike: 'Merlot',
  });
});

test.each([
  ['member', false],
  ['other', true],
])('for the recipient %s, a wine that the member hated is offered: %p', (recipient, isOffered) => {
  const model = buildMemberModel({ opinions: [{ wine: WINES.merlot, rating: 1 }] });
  expect(
    listNames(runFields({ recipient, styles: [buildKind('', 'red')] }, { model })).includes(
      'Merlot',
    ),
  ).toBe(isOffered);
});

describe('for a member who rates only alcohol-free wines', () => {
  const alcoholFreeWines = ['Dry Creek Zero', 'Clearwater'].map(wineryName =>
    buildWine({
      wineryName,
      name: 'Alcohol-Free Red',
      type: 'red',
      styleId: 'alcohol-free-red',
      abv: 0.5,
      typicalPriceUsd: 12,
    }),
  );
  const catalog = createCatalogIndex([...Object.values(WINES), ...alcoholFreeWines]);
  const member = buildMemberContext({
    model: buildMemberModel({ opinions: alcoholFreeWines.map(wine => ({ wine, rating: 4 })) }),
  });

  function listSuggestedAbvs(planFields) {
    const { candidates } = runPlan(
      { ...EMPTY_PLAN, source: 'catalog', ...planFields },
      member,
      catalog,
    );
    return candidates.map(({ wine }) => wine.abv);
  }

  test('a plan with no alcohol condition gets only alcohol-free wines', () => {
    expect(listSuggestedAbvs({})).toEqual([0.5, 0.5]);
  });

  test('a plan for low alcohol overrides the default', () => {
    expect(listSuggestedAbvs({ alcohol: 'low' })).toEqual([WINES.riesling.abv]);
  });

  test('a plan for another recipient gets wines with alcohol', () => {
    expect(listSuggestedAbvs({ recipient: 'other', styles: [buildKind('Merlot')] })).toEqual([
      13.5,
    ]);
  });
});

test('a request for other wines skips those already named', () => {
  const history = buildHistory('A red', [WINES.cabernet]);
  expect(listNames(runFields({ skipsEarlierWines: true }, { history }))).not.toContain(
    'Cabernet Sauvignon',
  );
});

test('a cellar plan offers no wine to buy, and a due bottle before one to hold', () => {
  const cellar = buildCellar(
    { wine: WINES.cabernet, drinkFrom: 2200 },
    { wine: WINES.merlot, drinkBy: new Date().getFullYear() },
  );
  const grounding = runFields({ source: 'cellar' }, { cellar });
  expect([listNames(grounding, 'cellar'), listNames(grounding)]).toEqual([
    ['Merlot', 'Cabernet Sauvignon'],
    [],
  ]);
});

test('a cellar with nothing for the dish is reported, with wines to buy', () => {
  const grounding = runFields(
    { source: 'cellar', dishes: ['oysters'] },
    { cellar: buildCellar({ wine: WINES.cabernet }) },
  );
  expect([grounding.unmetConditions.cellar, listNames(grounding)]).toEqual([
    ['dishes'],
    ['Albariño'],
  ]);
});

test('the fallback plan offers the member’s picks and cellar', () => {
  const grounding = runFields(FALLBACK_PLAN, { cellar: buildCellar({ wine: WINES.merlot }) });
  expect([listNames(grounding, 'cellar'), listNames(grounding)[0]]).toEqual([
    ['Merlot'],
    'Cabernet Sauvignon',
  ]);
});

test('asked wines, styles and guide topics are looked up', () => {
  const grounding = runFields({
    source: 'none',
    askedWines: ['otter bank merlot'],
    askedStyles: ['Malbec'],
    guideTopics: ['corked wine'],
  });
  expect([listNames(grounding, 'asked'), grounding.styles[0].id, grounding.articles[0].id]).toEqual(
    [['Merlot'], 'malbec', 'corked'],
  );
});
