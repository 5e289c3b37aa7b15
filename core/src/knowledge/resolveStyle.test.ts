import { getWineStyle, resolveStyle } from './resolveStyle';

test.each([
  ['House Merlot', 'merlot'],
  ['Merlot, Central Valley, Chile', 'chilean-merlot'],
  ['Merlot, Pays d’Oc', 'merlot'],
  ['Pays d’Oc rouge', 'southern-french-red'],
  ['Sauvignon Blanc, Sancerre, Loire', 'sancerre'],
  ['Sancerre Rosé', 'sancerre-rose'],
  ['Sancerre Rouge', 'red-sancerre'],
  ['Bourgogne Aligoté', 'aligote'],
  ['Tar & Roses Pinot Grigio', 'pinot-grigio'],
  ['Bianchi Malbec', 'malbec'],
  ['Margaret River SSB', 'sauvignon-semillon'],
  ['Sem Sauv Blanc', 'sauvignon-semillon'],
  ['Pinot Noir, TAS', 'australian-pinot-noir'],
  ['Taglio bordolese', 'bordeaux-style-blend'],
  ['La Tâche', 'grand-cru-red-burgundy'],
  ['Chablis 1er Cru', 'chablis-premier-cru'],
  ['Bordeaux Moelleux', 'french-moelleux'],
  ['Jurançon', 'jurancon'],
  ['Jurançon Sec', 'jurancon-sec'],
  ['Rioja Reserva 2016', 'rioja-reserva'],
  ['Barbera, Barolo', 'barbera'],
  ['Shiraz', 'shiraz'],
  ['Syrah', 'syrah'],
  ['Cabernet-Merlot', 'bordeaux-style-blend'],
  ['Mosel Riesling Kabinett', 'riesling-kabinett'],
  ['Mosel Riesling Kabinett trocken', 'dry-german-riesling'],
  ['Champagne Brut Rosé', 'rose-champagne'],
  ['White Zinfandel', 'white-zinfandel'],
  ['Alsace Riesling, skin contact', 'orange-wine'],
  ['Orange Muscat', 'moscato'],
  ['Vouvray Pét-Nat', 'pet-nat'],
  ['Alcohol-Free Marlborough Sauvignon Blanc', 'alcohol-free-white'],
  ['20 Year Tawny Port', 'aged-tawny-port'],
  ['Veuve Clicquot Yellow Label', 'champagne'],
  ['Château d’Yquem', 'sauternes'],
  ['Marqués de Riscal Verdejo', 'verdejo'],
  ['Cuvée Brut', 'brut-sparkling'],
  ['Cava Brut', 'cava'],
  ['Cinsault Rosé', 'grenache-and-syrah-rose'],
  ['House red', 'red-wine'],
  ['Montlouis-sur-Loire', 'montlouis'],
  ['Vouvray Moelleux', 'sweet-loire-chenin-blanc'],
  ['Vouvray Pétillant Brut', 'loire-sparkling'],
  ['Pouilly-Vinzelles', 'macon'],
  ['Saumur Rouge', 'loire-red'],
  ['Maury Sec', 'roussillon-red'],
  ['Rasteau Vin Doux Naturel', 'french-fortified-red'],
  ['Barolo Chinato', 'sweet-vermouth'],
  ['Red Blend, Napa Valley', 'napa-red-blend'],
  ['Gallo Hearty Burgundy', 'red-wine'],
  ['Moët Nectar Impérial', 'demi-sec-champagne'],
  ['Taylor Fladgate 20 Year', 'aged-tawny-port'],
  ['Cloudy Bay', 'marlborough-sauvignon-blanc'],
  ['Bergerac Sec', 'bergerac-sec'],
  ['Denbies Pinot Noir, England', 'pinot-noir'],
  ['Chardonnay, Pinot Noir, England', 'english-sparkling'],
  ['Blanc de Noirs trocken, Pfalz', 'german-white'],
  ['Touraine Côt', 'malbec'],
  ['País, Itata', 'pais'],
  ['Garnacha, Cariñena', 'spanish-garnacha'],
  ['Château de Meursault, Savigny-lès-Beaune', 'cote-de-beaune-red'],
  ['Château de Pommard, Bourgogne', 'pommard'],
  ['Quinta do Vesuvio, Douro', 'douro-red'],
  ['Kelly Washington Sauvignon Blanc, Marlborough', 'marlborough-sauvignon-blanc'],
  ['Château Franc La Rose, Saint-Émilion', 'saint-emilion'],
  ['Château Talbot, Bordeaux', 'saint-julien'],
  ['Haut-Médoc de Giscours', 'haut-medoc'],
  ['Langhe Nebbiolo, La Morra', 'langhe-nebbiolo'],
  ['Bordeaux AOC trocken', 'red-bordeaux'],
  ['Côtes de Provence, dry', 'provence-rose'],
  ['Y d’Yquem, Bordeaux blanc', 'white-bordeaux'],
  ['Vega Sicilia Único', 'ribera-del-duero-reserva'],
  ['Paul Bara Grand Rosé, Bouzy', 'rose-champagne'],
  ['Trittenheimer Apotheke', 'mosel-riesling'],
  ['St. Magdalener', 'schiava'],
  ['Verdeca', 'southern-italian-white'],
  ['Espumante Brut, Mendoza', 'south-american-sparkling'],
])('"%s" resolves to %s', (name, expected) => {
  expect(resolveStyle({ name }).id).toBe(expected);
});

test.each([
  ['Valpolicella', ['Corvina', 'Rondinella', 'Molinara'], 'valpolicella'],
  ['Sicily', ['Nero d’Avola', 'Merlot', 'Syrah'], 'sicilian-red'],
  ['Sicily', ['Nero d’Avola 85%', 'Merlot 10%', 'Syrah 5%'], 'nero-d-avola'],
  ['Pomerol', ['Merlot'], 'pomerol'],
])('a red from %s of %j is %s', (region, grapes, expected) => {
  expect(resolveStyle({ name: 'Cuvée', type: 'red', region, grapes }).id).toBe(expected);
});

test('text that does not settle the type has no style', () => {
  expect(resolveStyle({ name: 'Les Trois Amis 2021' })).toBeNull();
});

test('a stored style id takes precedence over the name', () => {
  expect(getWineStyle({ name: 'Merlot', type: 'red', styleId: 'pomerol' }).id).toBe('pomerol');
});

test.each([null, 'from-a-newer-release'])('a wine with style id %j is resolved', styleId => {
  expect(getWineStyle({ name: 'Chianti', type: 'red', styleId }).id).toBe('chianti');
});

test('an edited wine gets a new style', () => {
  const wine = { name: 'Sancerre', type: 'white' };
  getWineStyle(wine);
  expect(getWineStyle({ ...wine, type: 'rose' }).id).toBe('sancerre-rose');
});

test('a source’s grape that is the appellation’s town does not change the style', () => {
  const wine = { name: 'Vino Nobile di Montepulciano', grapes: ['Montepulciano'] };
  expect(resolveStyle(wine).name).toBe('Vino Nobile di Montepulciano');
});
