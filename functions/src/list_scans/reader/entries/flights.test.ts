import { parseTextPage } from '../../../../../test/support/textBoxes';

const REDS = `#Reds
*Muga Rioja                     9 / 36
~Spain

*Catena Malbec                  11 / 44
~Argentina
`;

/** Returns the names of the entries that `lines` add to two reds. */
function readAddedNames(...lines) {
  return parseTextPage([REDS, ...lines].join('\n'))
    .slice(2)
    .map(({ name }) => name);
}

const formatTitle = (name, price) => `*${name.padEnd(31)}${price}`;

it.each([
  'Pinot Noir Flight',
  'Sommelier’s Flight',
  'Tasting Flight',
  'Trio of Rosés',
  'Wine Pairing',
  'Weinprobe Riesling',
])('drops "%s" by its name', name => {
  expect(readAddedNames(formatTitle(name, 18), '~France')).toEqual([]);
});

it.each([
  'Three 2 oz pours of Chianti, Barbera and Barolo',
  'A flight of Chianti, Barbera and Barolo',
  '3 x 50ml Chianti, Barbera, Barolo',
])('drops an item that is described as "%s"', description => {
  expect(readAddedNames(formatTitle('Tour of Italy', 18), `~${description}`)).toEqual([]);
});

it('drops the items under a flights heading, up to the next heading', () => {
  const flights = ['#Wine Flights', formatTitle('Big Reds', 22), '~Malbec, Cabernet, Zinfandel'];
  const whites = ['#Whites', formatTitle('Trimbach Riesling', 12), '~France'];
  expect(readAddedNames(...flights, '', ...whites)).toEqual(['Trimbach Riesling']);
});

it('keeps a wine of a flight that is also sold by the glass and the bottle', () => {
  expect(
    readAddedNames('#Italian Flight', formatTitle('Banfi Chianti', '10 / 40'), '~Italy'),
  ).toEqual(['Banfi Chianti']);
});

it.each(['Night Flight Shiraz', 'Flight Song Pinot Noir'])('keeps the wine "%s"', name => {
  expect(readAddedNames(formatTitle(name, 12), '~Australia')).toEqual([name]);
});
