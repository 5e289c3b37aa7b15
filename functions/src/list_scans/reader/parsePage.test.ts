import fc from 'fast-check';
import { createTextBoxes, parseTextPage } from '../../../../test/support/textBoxes';
import { parsePage } from './parsePage';

function readNamesAndPrices(page) {
  return parseTextPage(page).map(({ name, amounts }) => [name, ...amounts]);
}

describe('columns', () => {
  it('keeps a table whole although some of its names end in a number', () => {
    const entries = parseTextPage(`
      Tyrrell's Vat 1      Semillon      Hunter Valley     155
      Pikes                Riesling      Clare Valley      66
      Vasse Felix          Chardonnay    Margaret River    75
      Penfolds Bin 28      Shiraz        Barossa           90
      Giant Steps          Pinot Noir    Yarra Valley      88
      Wynns                Cabernet      Coonawarra        95
    `);
    expect(entries.map(({ amounts }) => amounts)).toEqual([[155], [66], [75], [90], [88], [95]]);
  });

  it('reads the headings in the margin of a table', () => {
    const entries = parseTextPage(`
      #Brancos     Planalto       Douro       16
                   Monte Velho    Alentejo    14
                   Cabriz         Dão         13
      #Tintos      Papa Figos     Douro       18
                   Cartuxa        Alentejo    35
    `);
    expect(entries.map(({ type }) => type)).toEqual(['white', 'white', 'white', 'red', 'red']);
  });

  it('reads a short year that lost its apostrophe and stands apart from the name', () => {
    const entries = parseTextPage(`
      pepiere muscadet '22        52
      foradori teroldego '21      76
      breton bourgueil  22        60
    `);
    expect(entries.at(-1)).toMatchObject({ vintage: 2022, amounts: [60] });
  });

  it('reads the left column to its end before the right one', () => {
    expect(
      readNamesAndPrices(`
      Muga Rioja        30     Zenato Lugana     26
      Banfi Chianti     32     Hugel Riesling    28
    `),
    ).toEqual([
      ['Muga Rioja', 30],
      ['Banfi Chianti', 32],
      ['Zenato Lugana', 26],
      ['Hugel Riesling', 28],
    ]);
  });

  it('leaves the bin numbers of the right column out of the prices of the left one', () => {
    expect(
      readNamesAndPrices(`
      101  Muga Rioja        30       201  Zenato Lugana     26
      102  Banfi Chianti     32       202  Hugel Riesling    28
    `),
    ).toEqual([
      ['Muga Rioja', 30],
      ['Banfi Chianti', 32],
      ['Zenato Lugana', 26],
      ['Hugel Riesling', 28],
    ]);
  });

  it('keeps the cells of a table row together', () => {
    expect(
      readNamesAndPrices(`
      11   Muga     Rioja      2019   Tempranillo    30
      12   Banfi    Chianti    2020   Sangiovese     32
    `),
    ).toEqual([
      ['Muga Rioja Tempranillo', 30],
      ['Banfi Chianti Sangiovese', 32],
    ]);
  });

  it('reads a full-width section under two columns', () => {
    expect(
      readNamesAndPrices(`
      Muga Rioja        30     Zenato Lugana     26
      Banfi Chianti     32     Hugel Riesling    28

      Bisol Prosecco                             24
      Gramona Cava                               27
    `).slice(4),
    ).toEqual([
      ['Bisol Prosecco', 24],
      ['Gramona Cava', 27],
    ]);
  });
});

describe('entries over several lines', () => {
  it('leaves a tasting note out of the name', () => {
    expect(
      readNamesAndPrices(`
      *Muga Rioja                          30
      ~Ripe cherries with a long finish
      *Hugel Riesling                      28
      ~Lime and green apple, bone dry
    `),
    ).toEqual([
      ['Muga Rioja', 30],
      ['Hugel Riesling', 28],
    ]);
  });

  it('adds a producer from the line under the name', () => {
    expect(
      readNamesAndPrices(`
      *Rioja Reserva       30
      Bodegas Muga

      *Lugana              26
      Zenato
    `),
    ).toEqual([
      ['Rioja Reserva, Bodegas Muga', 30],
      ['Lugana, Zenato', 26],
    ]);
  });

  it('gives a price on its own line to the wine above it', () => {
    expect(
      readNamesAndPrices(`
         *Chianti Classico
         ~Tuscany, Italy
             9 / 34

         *Sancerre
         ~Loire, France
             11 / 42
    `).map(([name, ...prices]) => [name.split(/\W/)[0], ...prices]),
    ).toEqual([
      ['Chianti', 9, 34],
      ['Sancerre', 11, 42],
    ]);
  });

  it('joins a name that wraps before its price', () => {
    expect(
      readNamesAndPrices(`
      Muga Rioja                   30
      Banfi Chianti                32
      Biondi Santi Brunello di
      Montalcino                   190
    `).at(-1),
    ).toEqual(['Biondi Santi Brunello di Montalcino', 190]);
  });

  it('collects the prices of servings that are printed one under the other', () => {
    expect(
      readNamesAndPrices(`
      *Riesling trocken      0,2 l     7,50
      Weingut Leitz          0,75 l    26,00
    `),
    ).toEqual([['Riesling trocken, Weingut Leitz', 7.5, 26]]);
  });

  it('repeats the name for a vintage on its own line', () => {
    expect(
      parseTextPage(`
      Vajra Barolo      2016     90
                        2013     120
    `),
    ).toMatchObject([
      { name: 'Vajra Barolo', vintage: 2016, amounts: [90] },
      { name: 'Vajra Barolo', vintage: 2013, amounts: [120], rawText: 'Vajra Barolo 2013 120' },
    ]);
  });
});

describe('missing prices', () => {
  it('reads a list with no prices', () => {
    expect(
      readNamesAndPrices(`
      #Red wines
      Muga Rioja
      ~Ripe cherries with a long finish
      Banfi Chianti
      ~Savoury and bright, good with pizza
    `),
    ).toEqual([['Muga Rioja'], ['Banfi Chianti']]);
  });

  it('keeps an unpriced wine apart from its priced neighbors', () => {
    expect(
      readNamesAndPrices(`
      Muga Rioja         30
      Vajra Barolo
      Banfi Chianti      32
    `),
    ).toEqual([['Muga Rioja', 30], ['Vajra Barolo'], ['Banfi Chianti', 32]]);
  });

  it('keeps a wine whose price was not read, though it is alone under its heading', () => {
    expect(
      readNamesAndPrices(`
      #Whites
      Zenato Lugana 2022             26
      Hugel Riesling 2021            28

      #Rosé
      Tempier Bandol 2023

      #Reds
      Muga Rioja 2019                30
      Banfi Chianti 2020
    `),
    ).toEqual([
      ['Zenato Lugana', 26],
      ['Hugel Riesling', 28],
      ['Tempier Bandol'],
      ['Muga Rioja', 30],
      ['Banfi Chianti'],
    ]);
  });

  it('does not take a page number for a price', () => {
    expect(readNamesAndPrices(`Muga Rioja      30\n\n\n\n\n        7`)).toEqual([
      ['Muga Rioja', 30],
    ]);
  });
});

it('gives named entries with finite prices for any arrangement of boxes', () => {
  const texts = [
    'Muga Rioja',
    'Reds',
    'Glass',
    '2019',
    '12,50 €',
    '9 / 34',
    '75cl',
    '0',
    "'",
    '1/0',
  ];
  const boxArbitrary = fc
    .record({
      text: fc.oneof(fc.constantFrom(...texts), fc.string()),
      left: fc.nat(1500),
      centerY: fc.nat(600),
      height: fc.integer({ min: 1, max: 60 }),
      strokeWidth: fc.nat(6),
    })
    .map(box => ({ ...box, right: box.left + 14 * box.text.length, confidence: 1 }));
  fc.assert(
    fc.property(fc.array(boxArbitrary, { maxLength: 40, size: 'max' }), boxes =>
      parsePage(boxes).every(
        ({ name, prices }) => name !== '' && prices.every(({ amount }) => Number.isFinite(amount)),
      ),
    ),
    { seed: 1, numRuns: 60 },
  );
});

it('ignores a digit that was read a second time as a fragment', () => {
  const boxes = createTextBoxes('Muga Rioja    2019    30');
  const fragment = { ...boxes[1], text: '2', right: boxes[1].left + 14 };
  expect(parsePage([...boxes, fragment])).toMatchObject([{ prices: [{ amount: 30 }] }]);
});

it('finds no list on the label of a bottle', () => {
  expect(readNamesAndPrices('#Château Belmont\nAppellation Bordeaux Contrôlée\n2019')).toEqual([]);
});

it('keeps Martini’s sparkling wine and drops the cocktail', () => {
  expect(
    readNamesAndPrices(`
    #Sparkling
    Asti Martini        21
    Zonin Prosecco      24
    Pornstar Martini    12
  `),
  ).toEqual([
    ['Asti Martini', 21],
    ['Zonin Prosecco', 24],
  ]);
});

it.each(['White flowers and almond', 'Italy. The famous slightly sparkling favourite'])(
  'reads "%s" under a name as its description',
  note => {
    const [entry] = parseTextPage(`*La Meirana Gavi      39\n~${note}\n\n*Zenato Lugana        30`);
    expect(entry).toMatchObject({ name: 'La Meirana Gavi', description: note });
  },
);

it('keeps the house wines of an Italian list', () => {
  const entries = parseTextPage(`
    #Vino della casa
    Rosso della casa       4,00
    Bianco della casa      4,00
    #Vini in bottiglia
    Greco di Tufo DOCG     22,00
    Chianti DOCG           18,00
  `);
  expect(entries.map(({ type }) => type)).toEqual(['red', 'white', 'white', 'red']);
});

it('leaves "per glass" and "per bottle" out of the name', () => {
  expect(readNamesAndPrices('Catena Malbec $9 per glass, $34 per bottle')).toEqual([
    ['Catena Malbec', 9, 34],
  ]);
});

it('reads a large "ROSE" with a vintage and a price as a wine', () => {
  const entries = parseTextPage(`
    2021 Altamira Chardonnay     40
    2022 Belmondo Riesling       42
    #2020 ROSE                   75
    2019 Orvane Merlot           44
  `);
  expect(entries.map(({ amounts }) => amounts)).toEqual([[40], [42], [75], [44]]);
});
