import type { ListCell } from './rows';

/**
 * Producers and cuvées that wine lists print with no region, because everyone is assumed to know it.
 * A name belongs here only if nearly all that is sold under it comes from that region.
 */
// prettier-ignore
export const FAMOUS_NAME_ROWS: [region: string, names: ListCell][] = [
  ['Champagne', 'Moët|Dom Pérignon|Veuve Clicquot|Krug|Bollinger|Taittinger|Ruinart|Louis Roederer|Roederer Cristal|Laurent-Perrier|Perrier-Jouët|Pol Roger|Billecart-Salmon|Heidsieck|Pommery|Lanson|Nicolas Feuillatte|Cordon Rouge|Gosset|Drappier|Armand de Brignac|Canard-Duchêne|Duval-Leroy|Philipponnat|Jacquesson|Deutz|Henriot|Delamotte|Egly-Ouriet|Pierre Péters|Jacques Selosse|G.H. Mumm|Bruno Paillard|Joseph Perrier|Besserat de Bellefon|Jacquart'],
  ['Cava', 'Freixenet Cordon Negro|Codorníu|Juvé y Camps|Juvé & Camps|Segura Viudas'],
  ['Corpinnat', 'Gramona|Recaredo'],
  ['Franciacorta', 'Ca’ del Bosco|Berlucchi'],
  ['Prosecco', 'La Marca|Mionetto|Zardetto'],
  ['England', 'Nyetimber|Gusbourne|Ridgeview|Chapel Down'],
  ['Pauillac', 'Château Lafite|Mouton Rothschild|Château Latour|Lynch-Bages|Pichon Baron|Pichon Longueville|Pichon Lalande|Pontet-Canet|Grand-Puy-Lacoste|Duhart-Milon|Clerc Milon|Batailley|Armailhac|Carruades|Forts de Latour|Pédesclaux|Haut-Bages'],
  ['Margaux', 'Château Palmer|Rauzan-Ségla|Brane-Cantenac|Giscours|Lascombes|Château d’Issan|Château Kirwan|Cantenac Brown|Prieuré-Lichine|Malescot|Durfort-Vivens|Labégorce|Marquis de Terme'],
  ['Haut-Médoc', 'Sociando-Mallet|Cantemerle|Château La Lagune|La Tour Carnet|Chasse-Spleen|Poujeaux|Lanessan|Château Citran|Maucaillou'],
  ['Saint-Julien', 'Léoville|Ducru-Beaucaillou|Gruaud Larose|Beychevelle|Château Talbot|Branaire-Ducru|Langoa Barton|Clos du Marquis|Château Gloria'],
  ['Saint-Estèphe', 'Cos d’Estournel|Château Montrose|Calon-Ségur|Phélan Ségur|Lafon-Rochet|Ormes de Pez|Haut-Marbuzet|Meyney|Cos Labory'],
  ['Pessac-Léognan', 'Haut-Brion|Smith Haut Lafitte|Pape Clément|Haut-Bailly|Domaine de Chevalier|Carbonnieux|Château Latour-Martillac|Malartic|Fieuzal|La Louvière'],
  ['Saint-Émilion', 'Château Cheval Blanc|Ausone|Château Angélus|Château Pavie|Figeac|Troplong Mondot|Clos Fourtet|Gaffelière|Valandraud|Pavie Macquin|Larcis Ducasse'],
  ['Pomerol', 'Pétrus|Vieux Château Certan|La Conseillante|Trotanoy|Château Lafleur|Château Clinet|Église-Clinet|Château Gazin|Château Nénin|Château L’Évangile'],
  ['Sauternes', 'Yquem|Suduiraut|Rieussec|Climens|Château Guiraud|Doisy-Daëne|Doisy-Védrines|Lafaurie-Peyraguey|Rayne Vigneau'],
  ['Bordeaux', 'Mouton Cadet'],
  ['Châteauneuf-du-Pape', 'Château de Beaucastel|Vieux Télégraphe|Clos des Papes|Château La Nerthe'],
  ['Côtes de Provence', 'Whispering Angel|Rock Angel|Miraval|Minuty|Domaines Ott'],
  ['Bolgheri', 'Sassicaia|Ornellaia|Guado al Tasso|Il Bruciato|Masseto'],
  ['Tuscany', 'Tignanello|Solaia|Flaccianello|Cepparello|Pergole Torte|Super Tuscan'],
  ['Rioja', 'Muga|Marqués de Riscal|Marqués de Cáceres|Marqués de Murrieta|Campo Viejo|Viña Tondonia|López de Heredia|Viña Ardanza|Viña Alberdi|CVNE|Cune|Viña Real|Faustino|Ramón Bilbao|Beronia|El Coto|Luis Cañas|Viña Pomal|Remelluri|Azpilicueta|Marqués de Vargas|Sierra Cantabria|Viña Arana|Baigorri|Glorioso|Montecillo|Martínez Lacuesta|Remírez de Ganuza'],
  ['Ribera del Duero', 'Vega Sicilia|Pingus|Pesquera|Protos|Emilio Moro|Pago de Carraovejas|Matarromera|Arzuaga|Pago de los Capellanes|Carmelo Rodero|Hacienda Monasterio|Condado de Haza|Viña Pedrosa|Viña Sastre|Tomás Postigo|Dehesa de los Canónigos|Pruno'],
  ['Toro', 'Numanthia|Termanthia'],
  ['Rías Baixas', 'Martín Códax|Terras Gauda|Pazo de Señorans|Mar de Frades|Paco & Lola'],
  ['Rueda', 'José Pariente'],
  ['Vinho Verde', 'Casal Garcia|Gazela|Soalheiro|Muralhas de Monção|Palácio da Brejoeira|Quinta da Aveleda'],
  ['Douro', 'Barca Velha|Papa Figos|Quinta do Crasto|Vale Meão|Chryseia|Duas Quintas|Vinha Grande'],
  ['Porto', 'Taylor Fladgate|Graham’s|Dow’s|Warre’s|Cockburn’s'],
  ['Madeira', 'Blandy’s|Henriques & Henriques|Barbeito'],
  ['Jerez', 'Tío Pepe|Lustau|Valdespino'],
  ['Alentejo', 'Esporão|Monte Velho|Cartuxa|Pêra-Manca|Mouchão|Herdade dos Grous|Tapada do Chaves|Cortes de Cima'],
  ['Napa Valley', 'Opus One|Screaming Eagle|Harlan Estate|Dominus|Quintessa'],
  ['Maipo Valley', 'Almaviva|Don Melchor|Viñedo Chadwick'],
  ['Marlborough', 'Cloudy Bay|Kim Crawford|Dog Point|Greywacke|Whitehaven'],
  ['Mosel', 'Dr. Loosen|Joh. Jos. Prüm|J.J. Prüm|Egon Müller|Selbach-Oster'],
  ['Bekaa Valley', 'Musar|Ksara'],
];
