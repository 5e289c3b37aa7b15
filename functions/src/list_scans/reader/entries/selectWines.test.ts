import { createTextBoxes } from '../../../../../test/support/textBoxes';
import { parsePage } from '../parsePage';

function readNames(page) {
  return parsePage(createTextBoxes(page)).map(({ name }) => name);
}

it('finds no wine on a food menu that mentions wines', () => {
  expect(
    readNames(`
    Beef braised in Barolo     28
    Mussels in white wine      19
    Burrata                    14
  `),
  ).toEqual([]);
});

it('finds no wine among cocktails that contain one', () => {
  expect(
    readNames(`
    #Cocktails
    *Sunset                       14
    ~gin, lemon, prosecco
    *Champagne Cocktail           16
    ~champagne, cognac, sugar
  `),
  ).toEqual([]);
});

it('drops a beer section between two wine sections', () => {
  expect(
    readNames(`
    #Whites
    Altamira      30

    #Beers
    Peroni        6

    #Reds
    Belmondo      32
  `),
  ).toEqual(['Altamira', 'Belmondo']);
});

it('keeps a Champagne that is listed with aperitifs', () => {
  expect(
    readNames(`
    #Aperitifs
    Pastis                 5
    Coupe de Champagne     12
    Kir royal              13
  `),
  ).toEqual(['Coupe de Champagne']);
});

it('keeps a wine whose name has a word for food', () => {
  expect(readNames('Lobster Reef Sauvignon Blanc 2022     34')).toHaveLength(1);
});

it('drops a fee under the last wine', () => {
  expect(readNames('#Reds\nMuga Rioja      30\nCorkage         15')).toEqual(['Muga Rioja']);
});

it.each([
  ['Dessert Cocktails', 'Pink Squirrel', 'Grasshopper'],
  ['Cognac & Armagnac', 'Frapin Grande Champagne', 'Sigognac 1985'],
  ['Single Malt', 'Dalmore Sauternes Cask', 'Arran Port Wood'],
  ['Something Cold', 'Allagash White', 'Topo Chico'],
  ['Dessert', 'Poached Pear', 'Lemon Posset'],
])('drops what stands under "%s"', (heading, ...names) => {
  const rows = names.map(name => `${name.padEnd(30)}9`);
  const wines = ['#Reds', `${'Muga Rioja'.padEnd(30)}30`, `${'Banfi Chianti'.padEnd(30)}32`];
  expect(readNames([...wines, `#${heading}`, ...rows].join('\n'))).toEqual([
    'Muga Rioja',
    'Banfi Chianti',
  ]);
});

it('keeps only the wines of a section that has spirits too', () => {
  expect(readNames('#Port & Brandy\nGraham’s Tawny Port    8\nHine Antique           9')).toEqual([
    'Graham’s Tawny Port',
  ]);
});

it('keeps a wine whose producer is named like a cocktail', () => {
  expect(readNames('#Reds\nLouis Martini Cabernet Sauvignon     48')).toHaveLength(1);
});

describe('a name with a word for another drink, under a wine heading', () => {
  const readLastName = (name, price) =>
    readNames(`
      #Reds
      Muga Rioja                    9 / 36
      Catena Malbec                 11 / 44
      ${name.padEnd(30)}${price}
    `).at(-1);

  it.each(['Kir Yianni Naoussa', 'Bellini Chianti', 'Bourbon Barrel Zinfandel'])(
    'keeps "%s" at the price of a bottle',
    name => {
      expect(readLastName(name, '12 / 48')).toBe(name);
    },
  );

  it('keeps a hyphenated producer at the price of a glass', () => {
    expect(readLastName('Kir-Yianni Xinomavro', '12')).toBe('Kir-Yianni Xinomavro');
  });

  it.each(['Kir au Bourgogne', 'Merlot-Schorle'])('drops "%s" at the price of a glass', name => {
    expect(readLastName(name, '12')).toBe('Catena Malbec');
  });
});

it.each(['Alcohol Free', 'Zero Proof', 'Non-Alcoholic Wines', 'Alkoholfreie Weine'])(
  'keeps only the wine under "%s", as an alcohol-free one',
  heading => {
    const page = `
      #Reds
      Muga Rioja           9 / 36
      Catena Malbec        11 / 44

      #${heading}
      Leitz Riesling       7 / 28
      Virgin Mojito        7
    `;
    expect(parsePage(createTextBoxes(page)).slice(2)).toMatchObject([
      { name: 'Leitz Riesling', styleText: expect.stringContaining('Alcohol-Free') },
    ]);
  },
);

it('drops a costly grappa among the dessert wines', () => {
  const page = '#Dessert Wines\nGuiraud Sauternes    22\nGrappa di Barolo     38';
  expect(readNames(page)).toEqual(['Guiraud Sauternes']);
});

it('keeps the brands of a sparkling section that is half cocktails', () => {
  expect(
    readNames(`
    #Sparkling
    Korbel Brut       9
    Mimosa            9
    Aperol Spritz     12
    Moet Imperial     110
  `),
  ).toEqual(['Korbel Brut', 'Moet Imperial']);
});
