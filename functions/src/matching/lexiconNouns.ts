import { createWordSet } from '@corklight/core/names/genericWords';

/** Ordinary words in the names of many estates. Restoring one names no particular maker. */
export const ESTATE_NOUNS = createWordSet(`
  abbaye baron bois chapelle chemin comte croix fleur fontaine grand grande haut haute jardin marquis
  moulin petit petite pierre prieure roche terre terres tour vieux vigne vignes
  borgo casa colle conte corte monte poggio rocca terra torre villa
  alto campo castillo conde marques pago serra sierra tierra vale
  creek hill house lake mountain ranch ridge river road rock stone
`);
