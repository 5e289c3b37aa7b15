import { recognizeLines } from '../../../../test/support/labelPasses';

async function readLabel(lines, glassColors = []) {
  return (await recognizeLines(['BELORME', ...lines], { glassColors })).reading;
}

test.each([
  [['CHABLIS'], [], 'white'],
  [['BAROLO'], ['white'], 'red'],
  [['SYRAH ROSE'], [], 'rose'],
  [['WHITE ZINFANDEL'], [], 'rose'],
  [['WHITE OAK', 'MERLOT'], [], 'red'],
  [['CHARDONNAY'], ['red'], 'white'],
  [['BRUT ROSE'], [], 'sparkling'],
  [['MOELLEUX', 'COTES DE BERGERAC'], [], 'white'],
  [['ILE DE BEAUTE'], ['rose'], 'rose'],
  [['BORDEAUX'], ['white'], 'white'],
  [['BORDEAUX'], ['red'], 'red'],
  [['BEAUJOLAIS'], ['red'], 'red'],
])('%j in glass that fits %j is %s', async (lines, glassColors, type) => {
  expect(await readLabel(lines, glassColors)).toMatchObject({ type, typeOptions: [] });
});

test.each([
  [['BORDEAUX'], [], ['red', 'white', 'rose']],
  [['SANCERRE'], ['red'], ['red', 'white', 'rose']],
  [['LANGUEDOC'], ['rose', 'white'], ['rose', 'white']],
  [['RASTEAU'], ['white'], ['white', 'red']],
  [['BAROLO'], ['rose'], ['red', 'rose']],
  [['GRENACHE'], ['rose'], ['rose', 'red']],
  [['MERCUREY'], ['red'], ['red', 'white']],
  [['MERCUREY'], ['white', 'red'], ['white', 'red']],
  [[], ['rose'], ['rose', 'red', 'white', 'sparkling']],
  [[], [], ['red', 'white', 'rose', 'sparkling']],
])('%j in glass that fits %j asks about %j', async (lines, glassColors, types) => {
  expect(await readLabel(lines, glassColors)).toMatchObject({
    type: null,
    typeOptions: types,
  });
});

test('resolves the most specific style', async () => {
  expect((await readLabel(['RIOJA', 'RESERVA'], ['red'])).styleId).toBe('rioja-reserva');
});

test('takes a Fino made of Pedro Ximénez as dry', async () => {
  expect((await readLabel(['FINO', 'PEDRO XIMENEZ'])).styleId).toBe('fino-sherry');
});

test('has no style when nothing hints at a type', async () => {
  expect((await readLabel([])).styleId).toBeNull();
});
