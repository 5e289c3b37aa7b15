import {
  buildHistory,
  buildMemberContext,
  buildStockedWine,
  CATALOG,
  WINES,
} from '../../../../test/support/sommelier';
import { groundQuestion } from './groundQuestion';

function listNames(source, question, member = {}) {
  return groundQuestion(question, buildMemberContext(member), CATALOG)
    .candidates.filter(candidate => candidate.source === source)
    .map(({ wine }) => wine.name);
}

test('suggestions have the requested type and are ranked by palate', () => {
  expect(listNames('suggestion', 'a red')).toEqual([
    'Cabernet Sauvignon',
    'Syrah',
    'Merlot',
    'Pinot Noir',
  ]);
});

test('the meal outweighs the palate', () => {
  expect(listNames('suggestion', 'We’re having oysters')[0]).toBe('Albariño');
});

test('a remembered like leads the suggestions', () => {
  expect(listNames('suggestion', 'Pick a wine', { facts: ['Loves smoky reds'] })[0]).toBe('Syrah');
});

test('a remembered like does not override the meal', () => {
  expect(listNames('suggestion', 'Wine for oysters', { facts: ['Loves smoky reds'] })[0]).toBe(
    'Albariño',
  );
});

test('a remembered dislike is not suggested', () => {
  expect(listNames('suggestion', 'a white', { facts: ['Dislikes oak'] })).toEqual([
    'Albariño',
    'Riesling',
  ]);
});

test('an explicit request overrides a remembered dislike', () => {
  expect(listNames('suggestion', 'a Merlot', { facts: ['Dislikes Merlot'] })).toEqual(['Merlot']);
});

test('of two dislikes that rule out every wine, the newer holds', () => {
  expect(
    listNames('suggestion', 'Pick a wine', { facts: ['Dislikes sweet wine', 'Dislikes dry wine'] }),
  ).toEqual(['Riesling']);
});

test('a wine that the member rated poorly is not suggested', () => {
  expect(
    listNames('suggestion', 'a red', { tastings: [{ wine: WINES.cabernet, stars: 1 }] })[0],
  ).toBe('Syrah');
});

test('an impossible request keeps the grape and reports the unmet style', () => {
  expect(groundQuestion('a sweet Merlot', buildMemberContext(), CATALOG)).toMatchObject({
    unmetTraits: [{ name: 'sweet' }],
    candidates: [{ wine: WINES.merlot }],
  });
});

test('a follow-up keeps the request and skips the wines already shown', () => {
  const history = buildHistory('a white', [WINES.chardonnay]);
  expect(listNames('suggestion', 'something else', { history })).toEqual(['Albariño', 'Riesling']);
});

test('a follow-up resumes the request after a question about a wine', () => {
  const history = [...buildHistory('a white', [WINES.chardonnay]), ...buildHistory('is it sweet?')];
  expect(listNames('suggestion', 'another one', { history })).toEqual(['Albariño', 'Riesling']);
});

test('a new question inherits nothing', () => {
  expect(listNames('suggestion', 'Pick a wine', { history: buildHistory('a white') })[0]).toBe(
    'Cabernet Sauvignon',
  );
});

test('similar wines are ranked by the named wine, within its type', () => {
  expect(listNames('suggestion', 'something like Tidewater')).toEqual(['Riesling', 'Chardonnay']);
});

test.each([
  ['Tell me about Otter Bank Merlot 2020', ['Merlot']],
  ['is otterbank any good', ['Merlot']],
  ['larkspurr or cinderpeak?', ['Pinot Noir', 'Syrah']],
  ['Tell me about Otter Bank Riesling', []],
  ['Tell me about Merlot', []],
])('"%s" names %j', (question, names) => {
  expect(listNames('asked', question)).toEqual(names);
});

test('"What should I open tonight?" offers only bottles in stock', () => {
  const member = buildMemberContext({
    bottles: [buildStockedWine(WINES.riesling)],
    favorites: [{ wine: WINES.syrah }],
  });
  expect(groundQuestion('What should I open tonight?', member, CATALOG).candidates).toMatchObject([
    { wine: WINES.riesling },
  ]);
});

test('a cellar of only disliked wines still answers "What should I open?"', () => {
  const member = { bottles: [buildStockedWine(WINES.riesling)], facts: ['Dislikes Riesling'] };
  expect(listNames('cellar', 'What should I open?', member)).toEqual([WINES.riesling.name]);
});

test('a bottle that is due precedes one that is too young', () => {
  const bottles = [
    buildStockedWine(WINES.cabernet, { drinkFrom: 2200 }),
    buildStockedWine(WINES.pinotNoir, { drinkBy: 2000 }),
  ];
  expect(listNames('cellar', 'What should I open?', { bottles })).toEqual([
    'Pinot Noir',
    'Cabernet Sauvignon',
  ]);
});
