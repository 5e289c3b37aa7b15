import { parseTextPage } from '../../../../../test/support/textBoxes';

function isListed(name, { heading = '#Wines', price = '12' } = {}) {
  const entries = parseTextPage(`
    ${heading}
    Muga Rioja                              9 / 36
    Catena Malbec                           11 / 44
    ${name.padEnd(40)}${price}
  `);
  return entries.length === 3;
}

describe.each(['#Wines', ''])('at the price of a glass, under the heading "%s"', heading => {
  it.each([
    'Sunday Hill Pinot Noir',
    'Two Mule Red Blend',
    'Golden Hour Rosé',
    'Hampton Water Rosé',
    'Brandy Creek Brut',
    'Layer Cake Red Blend',
    'Shiraz, Water Wheel',
  ])('keeps "%s"', name => {
    expect(isListed(name, { heading })).toBe(true);
  });

  it.each([
    'Prosecco Mule',
    'Red Stripe Lager',
    'Homemade Sangria Rosé',
    'Don Julio Tequila Blanco',
    'Lagunitas IPA, California',
    'Highland Spring Water Sparkling',
    'Happy Hour Wine',
  ])('drops "%s"', name => {
    expect(isListed(name, { heading })).toBe(false);
  });
});

it('keeps such a name with only an appellation under a wine heading', () => {
  expect(isListed('Fratelli Martini Barolo')).toBe(true);
});

it.each(['Sunday Hill', 'Two Mule'])('keeps "%s" under a grape heading', name => {
  expect(isListed(name, { heading: '#Pinot Noir' })).toBe(true);
});

it('keeps a name with a word of notices that is sold by the glass and the bottle', () => {
  expect(isListed('Sunday Hill', { price: '12 / 48' })).toBe(true);
});

it('keeps the wines under the heading of a winery that is named like a drink', () => {
  expect(isListed('Estate Merlot', { heading: '#Two Mule Vineyards' })).toBe(true);
});
