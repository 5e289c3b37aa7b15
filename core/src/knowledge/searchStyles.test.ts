import { searchStyles } from './searchStyles';

test.each([
  ['chianti', 'chianti'],
  ['Pinot Noir', 'pinot-noir'],
  ['sanc', 'sancerre'],
  ['cotes du rhone', 'cotes-du-rhone'],
  ['cab sav', 'cabernet-sauvignon'],
  ['chardonay', 'chardonnay'],
  ['Mercurey', 'cote-chalonnaise-red'],
  ['oysters', 'muscadet'],
  ['port', 'port'],
  ['orange wine', 'orange-wine'],
  ['non-alcoholic', 'alcohol-free-red'],
])('the first style for "%s" is %s', (text, expected) => {
  expect(searchStyles(text)[0]?.id).toBe(expected);
});

test('a region finds the styles inside it', () => {
  expect(searchStyles('Tuscany').map(style => style.id)).toContain('brunello-di-montalcino');
});

test.each(['', ' ?! ', 'zzqx'])('"%s" finds nothing', text => {
  expect(searchStyles(text)).toEqual([]);
});
