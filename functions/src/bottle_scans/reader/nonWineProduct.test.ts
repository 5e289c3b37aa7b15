import { buildWine } from '../../../../test/support/catalog';
import { recognizeLines } from '../../../../test/support/labelPasses';

test.each([
  [['GRAPPA DI BAROLO'], 'pomaceBrandy'],
  [['MARCDEBOURGOGNE'], 'pomaceBrandy'],
  [['au-de-[YV]ie de Poire'], 'brandy'],
  [['COGNAC', 'FINE CHAMPAGNE', 'V.S.O.P.'], 'brandy'],
  [['BRANDY DE JEREZ', 'SOLERA GRAN RESERVA'], 'brandy'],
  [['SINGLE MALT', 'OLOROSO SHERRY CASK'], 'spirit'],
  [['RESERVA', '40% VOL'], 'spirit'],
  [['LIMONCELLO'], 'liqueur'],
  [['INDIA PALE ALE', '6.5% ALC'], 'beer'],
  [['CIDRE BOUCHE', 'BRUT'], 'cider'],
  [['JUNMAI GINJO'], 'sake'],
  [['OLIO EXTRA VERGINE DI OLIVA', 'CHIANTI CLASSICO'], 'oliveOil'],
  [['APPLE CIDER VINEGAR'], 'vinegar'],
  [['SUCO DE UVA', 'TINTO INTEGRAL'], 'softDrink'],
])('%j is %s', async (lines, expected) => {
  const { nonWineProduct, reading } = await recognizeLines(['BELORME', ...lines]);
  expect([nonWineProduct, reading.styleId]).toEqual([expected, null]);
});

test.each([
  ['a name', ['BRANDY CREEK', 'SHIRAZ']],
  ['a person', ['MARC DE GRAZIA']],
  ['a longer name', ['CHATEAU DE VIEUX MOULIN']],
  ['a similar phrase', ['BELORME', 'VIN DE BOURGOGNE']],
  ['a town', ['BELORME', 'BASSANO DEL GRAPPA']],
  ['a cask', ['BELORME', 'AGED IN SCOTCH WHISKY', 'BARRELS']],
  ['a cask with a long name', ['BELORME', 'STRAIGHT BOURBON WHISKEY BARRELS']],
  ['a cask statement that is cut off', ['BELORME', 'RED BLEND', 'AGED IN IRISH WHISKEY BA']],
  ['a varietal’s range', ['BELORME', 'RYE WHISKEY EDITION', 'ZINFANDEL']],
  ['a fortification statement', ['BELORME', 'FORTIFIED WITH', 'GRAPE BRANDY']],
  ['a list of ingredients', ['BELORME', 'INGREDIENTES: UVAS, AGUARDENTE']],
  ['the name of a fortified wine', ['BELORME', 'LIQUEUR TAWNY']],
  ['the start of a longer word', ['CHATEAU VIEUX MARCHAND']],
  ['a bottler’s name', ['BELORME', 'MIS EN BOUTEILLE PAR', 'MARC DE BOURGOGNE']],
  ['personal names', ['OLIVE PORTER']],
  ['garbled text', ['BELORME', { text: 'GIN', confidence: 0.65 }]],
  ['a tasting note', ['BELORME', 'Enjoy it with warm bread and a little olive oil or cheese']],
  ['a label with a wine’s strength', ['COGNAC BELORME', '17% VOL']],
])('the wording of another product in %s leaves the bottle a wine', async (_context, lines) => {
  expect((await recognizeLines(lines)).nonWineProduct).toBeNull();
});

test('a beer that stands close beside a wine leaves the bottle a wine', async () => {
  const lines = ['BELORME', 'RIOJA', { text: 'PALE ALE', x: 450 }];
  expect((await recognizeLines(lines)).nonWineProduct).toBeNull();
});

test.each([
  ['does not offer the wine that a grappa is made from', 'Sperss Barolo', 0],
  ['offers the catalog’s listing of the grappa itself', 'Sperss Grappa di Barolo', 1],
])('%s', async (_title, name, expectedCount) => {
  const wines = [
    buildWine({ wineryName: 'Belorme', name, region: 'Barolo', country: 'Italy', grapes: [] }),
  ];
  const { candidates } = await recognizeLines(['BELORME', 'SPERSS', 'GRAPPA DI BAROLO'], { wines });
  expect(candidates).toHaveLength(expectedCount);
});
