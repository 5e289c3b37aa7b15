import { readCsvFile } from '../readImportFile';

test.each([
  ['Grape', 'Merlot', 'Malbec', ['Reserve Merlot', 'Reserve Malbec']],
  ['Type', 'Chianti', 'Brunello', ['Reserve Chianti', 'Reserve Brunello']],
  ['color_id', '1', '2', ['Reserve (color_id: 1)', 'Reserve (color_id: 2)']],
  ['Couleur', 'rouge', 'blanc', ['Reserve Rouge', 'Reserve Blanc']],
  ['Type', 'White wine', 'Sparkling wine', ['Reserve White', 'Reserve Sparkling']],
  ['Type', 'Red', 'Red wine', ['Reserve', 'Reserve']],
  ['Grapes', 'Merlot/Malbec', 'Merlot/Syrah', ['Reserve', 'Reserve']],
])('wines whose %s is %s and %s are named %j', (header, first, second, expected) => {
  const text = `Winery,Wine,${header}\nAlder,Reserve,${first}\nAlder,Reserve,${second}\n`;
  expect(readCsvFile(Buffer.from(text)).rows.map(row => row.wine.name)).toEqual(expected);
});

test.each([
  ['Terroir', ['Riesling Brand', 'Riesling Rangen']],
  ['Gift from', ['Riesling', 'Riesling']],
])('rows that differ only in the unknown column "%s" are named %j', (header, expected) => {
  const text = `Wine,Year,Qty,${header}\nRiesling,2017,1,Brand\nRiesling,2017,2,Rangen\n`;
  expect(readCsvFile(Buffer.from(text)).rows.map(row => row.wine.name)).toEqual(expected);
});

test.each([
  ['Qty,Dosage', ['Noon Brut', 'Noon Demi-sec']],
  ['Qty,Profile', ['Noon Brut', 'Noon Demi-sec']],
  ['My rating,Profile', ['Noon', 'Noon']],
])('vintages that differ in sweetness under "%s" are named %j', (headers, expected) => {
  const text = `Wine,Year,${headers}\nNoon,2017,4,Brut\nNoon,2018,3,Demi-sec\n`;
  expect(readCsvFile(Buffer.from(text)).rows.map(row => row.wine.name)).toEqual(expected);
});
