import { createWordSet } from '@corklight/core/names/genericWords';

/** Ordinary words in the names of many estates. Restoring one names no particular maker. */
export const ESTATE_NOUNS = createWordSet(`
  abbaye baron bois chapelle chemin comte croix fleur fontaine grand grande haut haute jardin marquis
  moulin petit petite pierre prieure roche terre terres tour vieux vigne vignes
  borgo casa colle conte corte monte poggio rocca terra torre villa
  alto campo castillo conde marques pago serra sierra tierra vale
  creek hill house lake mountain ranch ridge river road rock stone
`);

/** Small print often loses its spaces. Without these, the "of" of "WINEOFCHILE" would hide the country. */
export const LEGAL_PHRASES = [
  'product of|produce of|wine of|wine of origin|bottled by|produced by|imported by',
  'produit de|vin de|grand vin de|appellation d origine|mis en bouteille|mis en bouteille par',
  'prodotto in|denominazione di origine|imbottigliato da',
  'producto de|vino de|vino de la tierra de|denominacion de origen|embotellado por|elaborado por',
  'produto de|denominacao de origem|engarrafado por',
].flatMap(row => row.split('|').map(phrase => phrase.split(' ')));
