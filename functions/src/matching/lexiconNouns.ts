import { createWordSet } from '@corklight/core/names/genericWords';

/** Ordinary words in the names of many estates. Restoring one names no particular maker. */
export const ESTATE_NOUNS = createWordSet(`
  abbaye baron bois chapelle chemin comte croix fleur fontaine grand grande haut haute jardin marquis
  moulin petit petite pierre prieure roche terre terres tour vieux vigne vignes
  borgo casa colle conte corte monte poggio rocca terra torre villa
  alto campo castillo conde marques pago serra sierra tierra vale
  creek hill house lake mountain ranch ridge river road rock stone
`);

export const FAMILY_WORDS = createWordSet('famiglia familia familie famille');

/** Words for a business or a family, beyond those that matching ignores in a winery's name. */
export const PRODUCER_WORDS = createWordSet(`
  agricola bros brothers cellers cie co company cooperativa crama famiglia familia familie famille
  filhos fratelli gebruder hacienda hermanos hijos kellerei ktima marchesi masseria pinceszet
  produttori schlosskellerei sektkellerei vignaioli vignerons vinarija vinarstvi viticoltori
  viticultores weinbau weinhaus weinkellerei winzer winzergenossenschaft winzerhof
`);

/** Words that tell of a producer's history or methods, and so name no wine. */
export const STATEMENT_WORDS = createWordSet(`
  established estd founded since depuis fonde fondee fondata fondato desde fundada fundado gegrundet
  seit biodynamic cellared certified grapes grown handcrafted organically origin proprietor
  sustainable sustainably vinted biologico ecologico annata jahrgang vendimia
  annee anno monopole landwein sulfite solfiti sulfitos unfiltered filtre unfiltriert elabore elaborado
  vinifie abgefullt abfullung protected designation medal winner trophy award awards
`);

/** Small print often loses its spaces. Without these, the "of" of "WINEOFCHILE" would hide the country. */
export const LEGAL_PHRASES = [
  'product of|produce of|wine of|wine of origin|bottled by|produced by|imported by',
  'produit de|vin de|grand vin de|appellation d origine|mis en bouteille|mis en bouteille par',
  'prodotto in|denominazione di origine|imbottigliato da',
  'producto de|vino de|vino de la tierra de|denominacion de origen|embotellado por|elaborado por',
  'produto de|denominacao de origem|engarrafado por',
].flatMap(row => row.split('|').map(phrase => phrase.split(' ')));
