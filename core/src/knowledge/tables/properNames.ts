import { parseListCell } from './rows';

function createTokenSet(...cells: string[]): Set<string> {
  return new Set(cells.flatMap(cell => parseListCell(cell)));
}

/** A one-word label term directly after one of these is part of a name: "Cheval Blanc". */
export const PROPER_NAME_PREFIXES = createTokenSet(
  'chateau|domaine|clos|mas|bodega|bodegas|cantina|weingut|castel|poggio|cheval|baton|cordon',
  'mont|monte|moulin|cerro|rio|cabo|sasso|san|santa|saint|des',
);

/** A one-word label term directly before one of these is part of a name: "Dry River". */
export const PROPER_NAME_SUFFIXES = createTokenSet(
  'creek|river|hill|hills|mountain|rock|rocks|ridge|road|lane|bay|cliff|cliffs|earth|stone|stones',
  'barn|gate|door|bridge|tree|label|car|truck|horse|rooster|tail|knot|cheeks|bones',
);

/** Names and idioms that contain a term and do not mean it. */
// prettier-ignore
export const PROPER_NAMES = [
  'Concha y Toro', 'Sangre de Toro', 'Toro Albalá', 'Toro Bravo', 'Toro Loco', 'Toro de Piedra',
  'Porto Carras', 'Porto Palo', 'Martini & Rossi', 'Carlo Rossi', 'Valentin Bianchi', 'Elsa Bianchi', 'Giovanni Rosso', 'Gambero Rosso',
  'Vidal-Fleury', 'Cuvée Bacchus', 'Giuseppe Cortese', 'Dolce Vita', 'Vinho Fino', 'Vino Fino',
  'La Rose', 'di Rose', 'delle Rose', 'Peyre Rose', 'Coupe-Roses', 'Raventós i Blanc',
  'Vega Sicilia', 'Enrique Mendoza', 'Abel Mendoza', 'Ribeiro Real', 'Ribeiro Santo', 'Cascina Francia', 'Lingua Franca', 'New England',
];

/** Single tokens that are also ordinary words or names. They count only in a field of their kind. */
export const AMBIGUOUS_TOKENS = {
  grape: createTokenSet(
    'melon|norton|isabel|isabella|monica|regent|pais|ortega|solaris|niagara|ives|favorita|lucido',
    'jaen|siria|calabrese|duras|rolle|carinena|cot|periquita|paien|prosecco',
  ),
  region: createTokenSet(
    'orange|victoria|nelson|kent|darling|wellington|robertson|rutherford|noto|emilia|virginia',
    'geneva|campanha|aragon|castilla|alicante|madrid|marken|erden|ermitage|sussex|crete',
  ),
};
