import { buildWine } from '../../../test/support/catalog';
import { findNamedWines } from './findNamedWines';

const WINES = [
  ['Château Margaux', 'Margaux', 'Margaux'],
  ['Château de Beaucastel', 'Châteauneuf-du-Pape', 'Châteauneuf-du-Pape'],
  ['Caymus Vineyards', 'Napa Valley Cabernet Sauvignon'],
  ['Caymus Vineyards', 'Zinfandel'],
  ['Robert Mondavi', 'Merlot'],
  ['Veuve Clicquot', 'Yellow Label'],
  ['Antinori', 'Tignanello'],
  ['Camel Valley', 'Bacchus'],
  ['Ridge', 'Monte Bello'],
  ['Mud House', 'Pinot Noir'],
  ['Oyster Bay', 'Sauvignon Blanc'],
  ['Bread & Butter', 'Chardonnay'],
  ['Robertson Winery', 'Natural Sweet Red'],
  ['Cloudy Bay', 'Te Koko'],
  ['Château Clinet', 'Pomerol'],
].map(([wineryName, name, region = '']) => buildWine({ wineryName, name, region }));

const findNames = (sentence, preferredWines?) =>
  findNamedWines(sentence, WINES, preferredWines).map(({ wine }) => wine.name);

test.each([
  ['Cht Margaux or Beaucastel CdP?', ['Margaux', 'Châteauneuf-du-Pape']],
  ['is caymas any good', ['Napa Valley Cabernet Sauvignon']],
  ['I love voov clicko', ['Yellow Label']],
  ['Compare Mondavi, Caymus zin and tignanello', ['Merlot', 'Zinfandel', 'Tignanello']],
  ['is oyster bay sweet', ['Sauvignon Blanc']],
  ['is bread & butter chardonnay buttery', ['Chardonnay']],
  ['the difference between tignanello and oyster bay', ['Tignanello', 'Sauvignon Blanc']],
  ['is mud house any good', ['Pinot Noir']],
])('"%s" names %j', (sentence, expected) => {
  expect(findNames(sentence)).toEqual(expected);
});

test.each([
  'What goes with a Margaux?',
  'Is Caymus Merlot good?',
  'What should I bring to a house party?',
  'I’m making bread and butter pudding',
  'My friend Robert Smith likes pinot noir',
  'I hate bitter wine',
  'I like reds from Napa Valley',
  'How long does it last in the fridge?',
  'My brother Robert loves it',
  'Is the house wine a bad choice?',
  'Natural wine, is it good?',
  'why is my wine cloudy',
  'a present for my boss or client',
  '',
])('"%s" names no wine', sentence => {
  expect(findNames(sentence)).toEqual([]);
});

test('a winery alone is not an exact name', () => {
  expect(findNamedWines('I like Caymus', WINES)).toMatchObject([
    { tokens: ['caymus'], isExact: false },
  ]);
});

test('a preferred wine wins when the words fit both', () => {
  const ownWine = buildWine({ wineryName: 'Caymus', name: 'Conundrum' });
  expect(findNames('Should I open my Caymus?', [ownWine])).toEqual(['Conundrum']);
});

test('a preferred wine loses to a longer name', () => {
  const ownWine = buildWine({ wineryName: 'Antinori', name: 'Solaia' });
  expect(findNames('Tell me about Antinori Tignanello', [ownWine])).toEqual(['Tignanello']);
});
