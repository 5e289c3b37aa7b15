import { recognizeLines } from '../../../../test/support/labelPasses';

async function readLabel(lines, glassTone = 'hidden') {
  return (await recognizeLines(['BELORME', ...lines], { glassTone })).reading;
}

test.each([
  [['CHABLIS'], 'hidden', 'white'],
  [['BAROLO'], 'yellow', 'red'],
  [['SAINT-EMILION'], 'yellow', 'red'],
  [['SYRAH ROSE'], 'hidden', 'rose'],
  [['WHITE ZINFANDEL'], 'hidden', 'rose'],
  [['WHITE OAK', 'MERLOT'], 'hidden', 'red'],
  [['CHARDONNAY'], 'dark', 'white'],
  [['BRUT ROSE'], 'hidden', 'sparkling'],
  [['MOELLEUX', 'COTES DE BERGERAC'], 'hidden', 'white'],
  [['BERGERAC SEC'], 'dark', 'white'],
  [['ILE DE BEAUTE'], 'pink', 'rose'],
  [['BORDEAUX'], 'dark', 'red'],
  [['BEAUJOLAIS'], 'dark', 'red'],
])('%j in %s glass is %s', async (lines, glassTone, type) => {
  expect(await readLabel(lines, glassTone)).toMatchObject({ type, typeOptions: [] });
});

test.each([
  [['BORDEAUX'], 'hidden', ['red', 'white', 'rose']],
  [['BORDEAUX'], 'yellow', ['white', 'red', 'rose']],
  [['SANCERRE'], 'dark', ['white', 'red', 'rose']],
  [['CHASSAGNE-MONTRACHET'], 'dark', ['white', 'red']],
  [['LANGUEDOC'], 'amber', ['rose', 'white', 'red']],
  [['BAROLO'], 'pink', ['red', 'rose']],
  [['PINOT GRIGIO'], 'pink', ['white', 'rose']],
  [['GRENACHE'], 'pink', ['rose', 'red']],
  [['MERCUREY'], 'dark', ['red', 'white']],
  [['MERCUREY'], 'tinted', ['white', 'red']],
  [['WASHINGTON STATE'], 'dark', ['red', 'white', 'rose']],
  [[], 'pink', ['rose', 'white', 'red', 'sparkling']],
  [[], 'hidden', ['red', 'white', 'rose', 'sparkling']],
])('%j in %s glass asks about %j', async (lines, glassTone, types) => {
  expect(await readLabel(lines, glassTone)).toMatchObject({
    type: null,
    typeOptions: types,
  });
});

test('resolves the most specific style', async () => {
  expect((await readLabel(['RIOJA', 'RESERVA'], 'dark')).styleId).toBe('rioja-reserva');
});

test('takes a Fino made of Pedro Ximénez as dry', async () => {
  expect((await readLabel(['FINO', 'PEDRO XIMENEZ'])).styleId).toBe('fino-sherry');
});

test('has no style when nothing hints at a type', async () => {
  expect((await readLabel([])).styleId).toBeNull();
});
