import { buildWine } from '../../../test/support/catalog';
import { recognizeLines } from '../../../test/support/labelPasses';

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

async function matchLines(lines, options = {}) {
  const { candidates, isConfident } = await recognizeLines(lines, { wines: WINES, ...options });
  return { firstId: candidates[0]?.id, isConfident };
}

// prettier-ignore
test.each([
  ['dropped spaces', ['CHATEAUGREYSAC', 'APPELLATIONMEDOCCONTROLEE'], 'Château Greysac / Médoc'],
  ['doubtful letters in short words', ['La [CT]our de [PB]y', 'MEDOC'], 'Château La Tour de By / Médoc'],
  ['a missed initial', ['Le Pas du', 'EMPLIER', 'MINERVOIS'], 'Le Pas du Templier / Minervois'],
  ['the grape of one sibling', ['Naturae', 'SYRAH', 'GERARD BERTRAND'], 'Gérard Bertrand / Naturae Syrah'],
  ['a winery named after its appellation', ['CHATEAU MARGAUX', 'MARGAUX'], 'Château Margaux / Margaux'],
  ['a grape synonym', ['Naturae', 'SHIRAZ', 'GERARD BERTRAND'], 'Gérard Bertrand / Naturae Syrah'],
])('is sure of a label with %s', async (_description, lines, firstId) => {
  expect(await matchLines(lines)).toEqual({ firstId, isConfident: true });
});

test.each([
  ['another grape', ['Naturae', 'CHARDONNAY', 'GERARD BERTRAND']],
  ['another appellation', ['GERARD BERTRAND', 'FITOU']],
  ['another sweetness', ['DOMAINE HUET', 'VOUVRAY', 'DEMI-SEC']],
  ['an appellation that is also a winery', ['MARGAUX', 'MIS EN BOUTEILLE AU CHATEAU']],
  ['only the appellation in common', ['CHATEAU BELORME', 'MEDOC']],
  ['a winery as the start of a longer name', ['CHATEAU GREYSAC DE BY', 'MEDOC']],
  ['a winery as part of a longer name', ['CHATEAU BELLEVUE GREYSAC', 'MEDOC']],
])('offers no candidate for a label with %s', async (_description, lines) => {
  expect((await matchLines(lines)).firstId).toBeUndefined();
});

test.each([
  ['another cuvée', ['GERARD BERTRAND', 'Villemajou', 'CORBIERES']],
  ['no word for its color', ['MOUTON CADET', 'BORDEAUX']],
])('only guesses at a label with %s', async (_description, lines) => {
  expect(await matchLines(lines)).toEqual({ firstId: expect.any(String), isConfident: false });
});

test('is not sure of the plain varietal when a range is named as large as the grape', async () => {
  const wines = [{ ...WINES[0], wineryName: 'Valdorna', name: 'Merlot' }];
  const lines = ['VALDORNA', ...['PERFILES', 'MERLOT'].map(text => ({ text, prominence: 0.4 }))];
  expect((await matchLines(lines, { wines })).isConfident).toBe(false);
});

test('is not sure of a cuvée that has another name in small type below it', async () => {
  const lines = ['Naturae', { text: 'INDIGO', prominence: 0.35 }, 'SYRAH', 'GERARD BERTRAND'];
  expect(await matchLines(lines)).toEqual({
    firstId: 'Gérard Bertrand / Naturae Syrah',
    isConfident: false,
  });
});

describe('with a sibling that only adds an aging term', () => {
  const wines = ['Solana Rioja', 'Solana Rioja Reserva'].map(name => ({
    ...WINES[0],
    id: name,
    wineryName: 'Valdorna',
    name,
    country: 'Spain',
  }));

  test('offers both wines if the label lacks the term', async () => {
    expect(await recognizeLines(['VALDORNA', 'SOLANA', 'RIOJA'], { wines })).toMatchObject({
      candidates: wines,
      isConfident: false,
    });
  });

  test('is sure of the sibling if the label has the term', async () => {
    expect(await matchLines(['VALDORNA', 'SOLANA', 'RIOJA', 'RESERVA'], { wines })).toEqual({
      firstId: 'Solana Rioja Reserva',
      isConfident: true,
    });
  });
});

test('prefers the photographed bottle to a neighbor with a longer name', async () => {
  const neighborLines = ['GERARD BERTRAND', 'Naturae', 'MERLOT'].map(text => ({
    text,
    isOnBottle: false,
  }));
  expect((await matchLines(['CHATEAU GREYSAC', 'MEDOC', ...neighborLines])).firstId).toBe(
    'Château Greysac / Médoc',
  );
});

test('prefers the white wine when the bottle is pale', async () => {
  expect((await matchLines(['MOUTON CADET', 'BORDEAUX'], { glassTone: 'yellow' })).firstId).toBe(
    'Mouton Cadet / Bordeaux Blanc',
  );
});

test('does not offer Château Latour for a Médoc whose "La Tour" lost its space', async () => {
  const wines = [{ ...WINES[0], wineryName: 'Château Latour', name: 'Pauillac' }];
  expect(
    (await matchLines(['CHATEAU', 'Latour de By', 'MEDOC'], { wines })).firstId,
  ).toBeUndefined();
});

test('stays sure when the catalog lists the wine twice', async () => {
  const wines = [...WINES, { ...WINES[1], id: 'duplicate', name: 'Médoc Rouge' }];
  expect((await matchLines(['CHATEAU GREYSAC', 'MEDOC'], { wines })).isConfident).toBe(true);
});

test('stays sure when the catalog lists the wine with and without its region', async () => {
  const fields = {
    wineryName: 'Valdorna',
    region: 'Douro',
    country: 'Portugal',
    type: 'red',
    grapes: [],
  };
  const wines = ['Douro Tinto', 'Tinto'].map(name => buildWine({ ...fields, name }));
  expect((await matchLines(['VALDORNA', 'DOURO', 'TINTO'], { wines })).isConfident).toBe(true);
});

test('offers no candidate for text that is not a wine label', async () => {
  expect((await matchLines(['KETCHUP', 'Shake well'])).firstId).toBeUndefined();
});

describe('among the wines of bulk sources', () => {
  const buildSourceWine = ([source, wineryName, name, region]) =>
    buildWine({
      sources: [source],
      wineryName,
      name,
      region,
      country: '',
      grapes: [],
      type: 'red',
    });

  test.each([
    {
      rule: 'a region counts whether or not the title has it',
      lines: ['LANCASTER', 'CABERNET SAUVIGNON', 'ALEXANDER VALLEY'],
      expected: ['xwines', 'Lancaster', 'Cabernet Sauvignon', 'Alexander Valley'],
      other: [
        'lwin',
        'Lancaster',
        'Reserve Cabernet Sauvignon Alexander Valley',
        'Alexander Valley',
      ],
    },
    {
      rule: 'a village is not the grand cru that it is named after',
      lines: ['ALBERT BICHOT', 'GEVREY CHAMBERTIN'],
      expected: ['lwin', 'Albert Bichot', 'Gevrey-Chambertin', 'Gevrey-Chambertin'],
      other: ['lwin', 'Albert Bichot', 'Chambertin', 'Chambertin'],
    },
    {
      rule: 'a name without its space is found although another wine has that word',
      lines: ['SANSILVESTRO', 'BAROLO'],
      expected: ['lwin', 'San Silvestro', 'Barolo', 'Barolo'],
      other: ['lwin', 'Marchetti', 'Sansilvestro', 'Marche'],
    },
    {
      rule: 'a well-known brand precedes its listing under the owner',
      lines: ['MOUTON CADET', 'BARON PHILIPPE DE ROTHSCHILD', 'BORDEAUX'],
      expected: ['starter', 'Mouton Cadet', 'Bordeaux', 'Bordeaux'],
      other: ['lwin', 'Château Mouton Rothschild', 'Mouton Cadet', 'Bordeaux'],
    },
  ])('$rule', async ({ lines, expected, other }) => {
    const wines = [other, expected].map(buildSourceWine);
    expect((await matchLines(lines, { wines })).firstId).toBe(wines[1].id);
  });
});

test('offers no candidate for a label that shares only a number with a wine', async () => {
  const wines = [buildWine({ wineryName: 'J Vineyards', name: 'Cuvée 20 Brut' })];
  expect((await matchLines(['20'], { wines })).firstId).toBeUndefined();
});

test('also offers the shorter title of a wine that a bulk source lists with its vineyard', async () => {
  const fields = { wineryName: 'Belorme', region: '', country: '', grapes: [] };
  const wines = [
    buildWine({ ...fields, name: 'Lost Canyon Zinfandel Lodi', sources: ['lwin'] }),
    buildWine({ ...fields, name: 'Zinfandel', sources: ['xwines'] }),
  ];
  const lines = ['BELORME', 'ZINFANDEL', { text: 'LOST CANYON', prominence: 0.3 }, 'LODI'];
  expect((await recognizeLines(lines, { wines })).candidates).toEqual(wines);
});

describe('with one catalog wine', () => {
  function matchWine([wineryName, name, region], lines, glassTone = 'hidden') {
    const wines = [buildWine({ wineryName, name, region, type: 'red', country: '', grapes: [] })];
    return matchLines(lines, { wines, glassTone });
  }

  // prettier-ignore
  test.each([
    ['a founding statement', ['Belorme', 'Merlot', ''], ['BELORME', 'FOUNDED 1790', 'MERLOT']],
    ['a word for a winery', ['Belorme', 'Merlot', ''], ['BELORME', 'KELLEREI', 'MERLOT']],
    ['a misread region', ['Belorme', 'Merlot', ''], ['BELORME', { text: '[OU]DTIROL', confidence: 0.85 }, 'MERLOT']],
    ['an unread ordinary word of the winery', ['Belorme Hill', 'Sweet Merlot', ''], ['BELORME', 'SWEET MERLOT']],
    ['"Single Vineyard" beside the vineyard', ['Belorme', 'Solana Syrah', ''], ['BELORME', 'SINGLE VINEYARD', 'SOLANA', 'SYRAH']],
    ['a vineyard whose rank is unread', ['Belorme', 'Volnay 1er Cru Les Solanes', 'Volnay'], ['VOLNAY', 'LES SOLANES', 'DOMAINE BELORME']],
    ['a misread superscript', ['Belorme', 'Volnay 1er Cru', 'Volnay'], ['BELORME', 'VOLNAY PCRU']],
    ['a cuvée of two words and no producer', ['Belorme', 'Solana Primata', ''], ['SOLANA PRIMATA']],
    ['a cuvée as its only name', ['Belorme', 'Solana', ''], ['SOLANA']],
    ['a cuvée whose grape is not printed', ['Belorme', 'Solana Merlot', ''], ['BELORME', 'SOLANA']],
    ['a cuvée that runs around the bottle', ['Belorme', 'Solana Primaverata', ''], ['BELORME', 'SOLANA PRIMA']],
    ['legal text that runs around the bottle', ['Belorme', 'Merlot', ''], ['BELORME', 'DENOM', 'ROLLATA', 'MERLOT']],
    ['a founding year without its space', ['Belorme', 'Merlot', ''], ['BELORME', 'DESDE1870', 'MERLOT']],
    ['a garbled legal formula', ['Belorme', 'Merlot', ''], ['BELORME', 'NEDIORIGINECONTR', 'MERLOT']],
    ['a name with a wrong letter and no spaces', ['Clos du Marquis', 'Saint-Julien', 'Saint-Julien'], ['CLOSDUMAR[OQ]UIS', 'SAINT-JULIEN']],
    ['a date in other words', ['Belorme', 'Merlot', ''], ['BELORME', 'GRANTED 1689', 'MERLOT']],
    ['its owner’s name', ['Belorme', 'Merlot', ''], ['BELORME', 'MERLOT', 'Famille Sichel']],
    ['a statement on sulfites', ['Belorme', 'Merlot', ''], ['BELORME', 'MERLOT', 'sans sulfite ajoute']],
    ['a grape that implies the title’s color', ['Belorme', 'Merlot Rosso', ''], ['BELORME', 'MERLOT']],
  ])('is sure of a label with %s', async (_description, wine, lines) => {
    expect((await matchWine(wine, lines)).isConfident).toBe(true);
  });

  // prettier-ignore
  test.each([
    ['a numbered cuvée', ['Belorme', 'Margaux', 'Margaux'], ['BELORME', 'CUVEE 1762', 'MARGAUX']],
    ['a clear name that resembles a region', ['Belorme', 'Margaux', 'Margaux'], ['LES GRI[FS]FONS', 'BELORME', 'MARGAUX']],
    ['one of its two grapes', ['Belorme', 'Solana Syrah Merlot', ''], ['BELORME', 'SOLANA', 'SYRAH']],
    ['a New World range and no grape', ['Belorme', 'Solana Merlot', 'Maipo Valley'], ['BELORME', 'SOLANA']],
    ['only the range of a longer cuvée', ['Belorme', 'Solana Primata Indigo Verano', ''], ['BELORME', 'SOLANA PRIMATA']],
    ['a cuvée in small type and no producer', ['Belorme', 'Solana Primata', ''], [{ text: 'SOLANA PRIMATA', prominence: 0.6 }]],
    ['an illegible name in its largest type', ['Belorme', 'Merlot', ''], [{ text: 'Ptikolor', confidence: 0.65 }, 'BELORME', 'MERLOT']],
  ])('only guesses at a label with %s', async (_description, wine, lines) => {
    expect(await matchWine(wine, lines)).toEqual({ firstId: expect.any(String), isConfident: false });
  });

  test('an appellation of red wine outweighs the pale glass of an emptied bottle', async () => {
    const match = await matchWine(['Belorme', 'Barolo', 'Barolo'], ['BELORME', 'BAROLO'], 'yellow');
    expect(match.isConfident).toBe(true);
  });

  test.each([
    ['dark', true],
    ['hidden', false],
    ['tinted', false],
  ])(
    'with %s glass and no color on the label, a Rosso has isConfident %s',
    async (glassTone, expected) => {
      const match = await matchWine(
        ['Belorme', 'Solana Rosso', ''],
        ['BELORME', 'SOLANA'],
        glassTone,
      );
      expect(match).toEqual({ firstId: expect.any(String), isConfident: expected });
    },
  );

  test('is not sure of a winery with a word of which the label has no trace', async () => {
    const match = await matchWine(
      ['Château Valdorna Belorme', 'Pomerol', ''],
      ['CHATEAU BELORME', 'POMEROL'],
    );
    expect(match.isConfident).toBe(false);
  });

  test('does not offer a winery that an unknown name only resembles', async () => {
    expect((await matchWine(['Belorme', 'Merlot', ''], ['DELORME'])).firstId).toBeUndefined();
  });

  test('offers a wine whose appellation stands beside a part of its winery', async () => {
    const match = await matchWine(
      ['Château Valdorna Belorme Solana', 'Pomerol', 'Pomerol'],
      ['POMEROL', 'BELORME'],
    );
    expect(match).toEqual({ firstId: expect.any(String), isConfident: false });
  });

  test('does not offer a winery whose only trace is the appellation', async () => {
    expect(
      (await matchWine(['Belorme del Barolo', 'Barolo', 'Barolo'], ['BAROLO'])).firstId,
    ).toBeUndefined();
  });

  test('does not offer the wine of the village in the bottler’s address', async () => {
    const address = { text: 'VITICULTEUR A POMMARD', prominence: 0.3 };
    expect(
      (await matchWine(['Belorme', 'Pommard', 'Pommard'], ['BELORME', 'VOLNAY', address])).firstId,
    ).toBeUndefined();
  });

  test('does not offer a varietal for a blend', async () => {
    const match = await matchWine(['Belorme', 'Merlot', ''], ['BELORME', 'RED BLEND']);
    expect(match.firstId).toBeUndefined();
  });
});
