import { parseTextPage } from '../../../../../test/support/textBoxes';

/** Each line that is no heading gets a price. */
function readTypes(...lines) {
  const page = lines.map(line => (/^(#|$)/.test(line) ? line : `${line.padEnd(40)}30`)).join('\n');
  return parseTextPage(page).map(({ type }) => type);
}

it('gives a Cabernet in an untitled box below the whites its own color', () => {
  expect(
    readTypes('#Whites', 'Hugel Riesling', 'Altamira', '', '', 'Belmondo Cabernet Sauvignon'),
  ).toEqual(['white', 'white', 'red']);
});

it('ends the rosés at a gap before reds of which only one names its grape', () => {
  expect(
    readTypes(
      '#Rosés',
      'Muga Rosado',
      'Minuty Rosé',
      '',
      '',
      'Altamira',
      'Belmondo',
      'Simi Merlot',
    ),
  ).toEqual(['rose', 'rose', null, null, 'red']);
});

it('ends the reds at a gap before whites that include a sparkling wine', () => {
  expect(
    readTypes(
      '#Reds',
      'Simi Merlot',
      'Catena Malbec',
      '',
      '',
      'Hugel Riesling',
      'Zonin Prosecco',
      'Simi Chardonnay',
    ),
  ).toEqual(['red', 'red', 'white', 'sparkling', 'white']);
});

it('ends the orange wines at a gap before reds', () => {
  expect(
    readTypes(
      '#Orange / Skin Contact',
      'Altamira',
      'Belmondo',
      '',
      '',
      'Catena Malbec',
      'Simi Merlot',
      'Vajra Barolo',
    ),
  ).toEqual(['white', 'white', 'red', 'red', 'red']);
});

it('trusts the heading over one grape in the middle of its section', () => {
  expect(readTypes('#Whites', 'Hugel Riesling', 'Altamira Garnacha', 'Simi Chardonnay')).toEqual([
    'white',
    'white',
    'white',
  ]);
});

it.each([
  ['Rosés', 'Altamira Pinot Noir', 'rose'],
  ['Champagne', 'Altamira Pinot Noir', 'sparkling'],
  ['White & Rosé', 'Altamira Grenache', 'rose'],
  ['Orange / Skin Contact', 'Altamira', 'white'],
  ['Whites', 'Altamira Prosecco', 'sparkling'],
  ['Whites', 'Altamira Moscato d’Asti', 'sparkling'],
  ['Dessert wines', 'Campbells Muscat, Rutherglen', 'fortified'],
  ['Sparkling', 'Kopke Tawny Port', 'fortified'],
  ['RE D', 'Altamira', 'red'],
  ['WeiBweine', 'Altamira', 'white'],
])('under "%s", reads "%s" as %s', (heading, name, type) => {
  expect(readTypes(`#${heading}`, name)).toEqual([type]);
});

it('takes an open color from the neighbors on a page without headings', () => {
  expect(readTypes('Hugel Riesling', 'Muga Rioja', 'Simi Chardonnay')).toEqual([
    'white',
    'white',
    'white',
  ]);
});

it('ends the rosés at a gap where the heading of the reds was not read', () => {
  const entries = parseTextPage(`
    #Rosé
    Miraval Provence         30
    Muga Rosado              24


    Muga Rioja               32
    Guigal Côtes du Rhône    28
    Drouhin Beaune           48
    Vietti Barolo            70
  `);
  expect(entries.map(({ type }) => type)).toEqual(['rose', 'rose', 'red', 'red', 'red', 'red']);
});

describe('reds after rosés that do not name their color', () => {
  const ROSES = ['#Rosé', 'Tempier Bandol', 'Turkey Flat Grenache'];
  const RED_GRAPE_WINES = ['Foillard Morgon', 'Vajra Dolcetto', 'Balthazar Cornas'];

  it('ends the rosés at a gap if the page has no heading for reds', () => {
    expect(readTypes(...ROSES, '', '', ...RED_GRAPE_WINES).at(-1)).toBe('red');
  });

  it('keeps the rosés across a gap if the reds have their own heading', () => {
    const types = readTypes(...ROSES, '', '', ...RED_GRAPE_WINES, '#Reds', 'Simi Merlot');
    expect(types.at(-2)).toBe('rose');
  });
});

describe('a list arranged by place, with colors as plain subheadings', () => {
  const page = `
    #Bordeaux

    Blanc
    Bonnet Entre-Deux-Mers    22
    Carbonnieux Graves        48
    Rouge
    Chantegrive Graves        39

    #Alsace
    Trimbach Riesling         34
    Wolfberger Pinot Noir     27
  `;

  it('reads a color between two wines as a heading', () => {
    expect(parseTextPage(page)[2].type).toBe('red');
  });

  it('ends the color at the next place', () => {
    expect(parseTextPage(page)[3].type).toBe('white');
  });
});

it.each([
  ['Reds', 'White Oak Reserve', 'red'],
  ['Rosés', 'Bertrand Gris Blanc', 'rose'],
])('keeps the type of "%s" for the color word in "%s"', (heading, name, expectedType) => {
  const entries = parseTextPage(`#${heading}\n${'Altamira'.padEnd(30)}30\n${name.padEnd(30)}34`);
  expect(entries.map(({ type }) => type)).toEqual([expectedType, expectedType]);
});

it('ends the rosés at a heading that was misread as small print', () => {
  const entries = parseTextPage(`
    #Vini rosati
    Bulgarini Chiaretto           28
    De Vigili Rosato              25


    ~vinl rossl qxz wkuter
    Oddo Merlot                   24
    Casetta Barbaresco            49
    Hofstatter Cabernet           39
  `);
  expect(entries.map(({ type }) => type)).toEqual(['rose', 'rose', 'red', 'red', 'red']);
});

it('keeps a White Zinfandel under "Sweet Wines" a rosé', () => {
  expect(parseTextPage('#Sweet Wines\nBeringer White Zinfandel    26')[0].type).toBe('rose');
});
