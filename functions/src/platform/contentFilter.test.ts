import { listStyles } from '@corklight/core/knowledge/styles';
import uniq from 'lodash/uniq';
import { readDescribedStarterWines } from '../../../test/support/starterWines';
import { findObjectionableWord } from './contentFilter';

test.each([
  ['This is fucking awful', 'fucking'],
  ['Tastes like sh1t.', 'sh1t'],
  ['Total BULLSHIT wine', 'BULLSHIT'],
  ['Shitty and thin', 'Shitty'],
  ['The winemaker is an asshole', 'asshole'],
  ['Made by a dickhead', 'dickhead'],
  ['Only for retards', 'retards'],
  ['Only faggots drink it', 'faggots'],
  ['What a fuuuuck up', 'fuuuuck'],
  ['For bitches only', 'bitches'],
  ['Sold by wankers', 'wankers'],
])('finds the word in %j', (text, expectedWord) => {
  expect(findObjectionableWord(text)).toBe(expectedWord);
});

test.each([
  'Pouilly-Fuissé and Pouilly-Fumé',
  'Cockburn’s Special Reserve, in a cocktail',
  'Sexy tannins and a thick, creamy finish',
  'Gato Negro, Negroamaro, Tinta Negra and Bastardo',
  'Assyrtiko, Assmannshausen and an assemblage with cassis',
  'Classic cat’s piss on the nose',
  'A Brouilly from Pisse-Vieille, with no pisse de chat',
  'Good with shitake, cumin, rapeseed oil or pasta e fagioli',
  'A Fat Bastard Chardonnay with kick-ass oak',
  'Le P’tit Paysan, Titus, Analemma and Arsène',
  'Paid $455 for 717 ml',
  'Rapel Valley, Cune, Cuckoo Hill, Pissarro and Scunthorpe',
])('accepts %j', text => {
  expect(findObjectionableWord(text)).toBeNull();
});

test('accepts a word of the wine’s own name', () => {
  expect(findObjectionableWord('Bitch is jammy and fun', 'R Wines Bitch Grenache')).toBeNull();
});

test('accepts every text of the starter catalog and the styles', async () => {
  const records = [...readDescribedStarterWines(), ...listStyles()];
  const texts = uniq(JSON.stringify(records).match(/"(?:[^"\\]|\\.)*"/g));
  expect(texts.length).toBeGreaterThan(5000);
  expect(texts.filter(text => findObjectionableWord(text))).toEqual([]);
});
