import { createLabelPass } from '../../../test/support/labelPasses';
import { getWineMatcher } from './wineMatcher';

const WINES = [
  ['Château La Tour de By', 'Médoc', 'red'],
  ['Château Greysac', 'Médoc', 'red'],
  ['Château Margaux', 'Margaux', 'red'],
  ['Le Pas du Templier', 'Minervois', 'red'],
  ['Gérard Bertrand', 'Naturae Merlot', 'red'],
  ['Gérard Bertrand', 'Naturae Syrah', 'red'],
  ['Gérard Bertrand', 'Corbières', 'red'],
  ['Mouton Cadet', 'Bordeaux', 'red'],
  ['Mouton Cadet', 'Bordeaux Blanc', 'white'],
  ['Domaine Huet', 'Vouvray Moelleux', 'white'],
].map(([wineryName, name, type]) => ({
  id: `${wineryName} / ${name}`,
  wineryName,
  name,
  type,
  country: 'France',
  region: '',
  grapes: [],
}));

function matchLines(lineTexts, { excludedTypes = [], wines = WINES } = {}) {
  const matcher = getWineMatcher(wines);
  const lines = createLabelPass(lineTexts).lines.map(line => ({
    ...line,
    ...matcher.decodeLine(line.frames),
  }));
  const { candidates, isConfident } = matcher.matchLabel({ lines, excludedTypes });
  return { firstId: candidates[0]?.id, isConfident };
}

// prettier-ignore
test.each([
  ['dropped spaces', ['CHATEAUGREYSAC', 'APPELLATIONMEDOCCONTROLEE'], 'Château Greysac / Médoc'],
  ['doubtful letters in short words', ['La [CT]our de [PB]y', 'MEDOC'], 'Château La Tour de By / Médoc'],
  ['a missed initial', ['Le Pas du', 'EMPLIER', 'MINERVOIS'], 'Le Pas du Templier / Minervois'],
  ['the grape of one sibling', ['Naturae', 'SYRAH', 'GERARD BERTRAND'], 'Gérard Bertrand / Naturae Syrah'],
  ['a grape synonym', ['Naturae', 'SHIRAZ', 'GERARD BERTRAND'], 'Gérard Bertrand / Naturae Syrah'],
])('is sure of a label with %s', (_description, lines, firstId) => {
  expect(matchLines(lines)).toEqual({ firstId, isConfident: true });
});

test.each([
  ['another grape', ['Naturae', 'CHARDONNAY', 'GERARD BERTRAND']],
  ['another appellation', ['GERARD BERTRAND', 'FITOU']],
  ['another sweetness', ['DOMAINE HUET', 'VOUVRAY', 'DEMI-SEC']],
  ['another cuvée', ['GERARD BERTRAND', 'Villemajou', 'CORBIERES']],
  ['an appellation that is also a winery', ['MARGAUX', 'MIS EN BOUTEILLE AU CHATEAU']],
  ['no word for its color', ['MOUTON CADET', 'BORDEAUX']],
])('only guesses at a label with %s', (_description, lines) => {
  expect(matchLines(lines)).toEqual({ firstId: expect.any(String), isConfident: false });
});

test('prefers the photographed bottle to a neighbor with a longer name', () => {
  const neighborLines = ['GERARD BERTRAND', 'Naturae', 'MERLOT'].map(text => ({
    text,
    isOnBottle: false,
  }));
  expect(matchLines(['CHATEAU GREYSAC', 'MEDOC', ...neighborLines]).firstId).toBe(
    'Château Greysac / Médoc',
  );
});

test('prefers the white wine when the bottle is pale', () => {
  expect(matchLines(['MOUTON CADET', 'BORDEAUX'], { excludedTypes: ['red'] }).firstId).toBe(
    'Mouton Cadet / Bordeaux Blanc',
  );
});

test('stays sure when the catalog lists the wine twice', () => {
  const wines = [...WINES, { ...WINES[1], id: 'duplicate', name: 'Médoc Rouge' }];
  expect(matchLines(['CHATEAU GREYSAC', 'MEDOC'], { wines }).isConfident).toBe(true);
});

test('offers no candidate for text that is not a wine label', () => {
  expect(matchLines(['KETCHUP', 'Shake well']).firstId).toBeUndefined();
});
