import type { WineType } from '../../wine';
import type { ListCell } from './rows';

/** Counted from the vintage. */
export type KeepingYears = [readyFrom: number, bestBy: number];

/** Styles that are usually non-vintage. A bottle with a vintage is aged longer and keeps longer. */
// prettier-ignore
export const VINTAGE_BOTTLING_ROWS: [years: KeepingYears, styleIds: ListCell][] = [
  [[4, 20], 'champagne|blanc-de-blancs-champagne|blanc-de-noirs-champagne|rose-champagne|brut-nature-champagne'],
  [[2, 12], 'franciacorta|trentodoc|english-sparkling|tasmanian-sparkling'],
  [[4, 50], 'port'],
  [[0, 80], 'tawny-port|aged-tawny-port|pedro-ximenez|rivesaltes'],
  [[0, 150], 'madeira|sercial-madeira|verdelho-madeira|bual-madeira|malmsey-madeira'],
];

/** Producers and cuvées whose wines of one type far outlast the usual bottle of their style. */
// prettier-ignore
export const LONG_LIVED_WINE_ROWS: [type: WineType, years: KeepingYears, names: ListCell][] = [
  ['red', [10, 45], 'Penfolds Grange|Bin 95 Grange|Vega Sicilia Único|Castillo Ygay|Monfortino|Pétrus'],
  ['red', [7, 35], 'Tondonia|Hill of Grace|Ridge Monte Bello|Ridge Vineyards Monte Bello|Martha’s Vineyard|Barca Velha|Sassicaia|Masseto|Bin 707|Wendouree|Emidio Pepe'],
  ['red', [4, 25], 'Bosconia|Clos Rougeard|Bin 389|Penfolds St Henri|Mount Edelstone|Trévallon|Daumas Gassac|Grange des Pères|Nicolás Catena Zapata|Adrianna Vineyard'],
  ['red', [3, 18], 'López de Heredia'],
  ['white', [8, 35], 'Tondonia|Castillo Ygay|Clos Sainte Hune|Haut-Brion Blanc|Chave Hermitage'],
  ['white', [4, 22], 'Gravonia|López de Heredia|Coulée de Serrant|Frédéric Émile|Huet|Clos Naudin|Valentini Trebbiano|Emidio Pepe|Raveneau|Vincent Dauvissat|Coche-Dury|Château-Grillet|Musar White|Musar Blanc|Vat 1'],
  ['rose', [4, 22], 'Tondonia|López de Heredia'],
  ['rose', [1, 10], 'Château Simone|Musar Rosé|Valentini Cerasuolo'],
  ['sparkling', [10, 35], 'Salon Le Mesnil|Champagne Salon|Salon Blanc de Blancs|Clos du Mesnil|Clos des Goisses'],
  ['sparkling', [6, 22], 'Giulio Ferrari|Annamaria Clementi|Turó d’en Mota|Celler Batlle'],
  ['dessert', [6, 70], 'Yquem'],
  ['dessert', [4, 40], 'Vin de Constance'],
];
