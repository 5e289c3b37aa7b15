import { tokenizeName } from '@corklight/core/names/tokenizeName';

// prettier-ignore
export const PARTICLES = new Set([
  'a', 'al', 'd', 'da', 'das', 'de', 'degli', 'dei', 'del', 'dell', 'della', 'delle', 'der', 'des', 'di', 'do', 'dos',
  'du', 'e', 'el', 'en', 'il', 'l', 'la', 'las', 'le', 'les', 'los', 'of', 'the', 'und', 'von', 'y',
]);

/** Words that sources add to or omit from a winery's name. "Château" is part of the name. */
// prettier-ignore
export const GENERIC_WINERY_WORDS = new Set([
  'agricola', 'azienda', 'bodega', 'bodegas', 'cantina', 'cantine', 'cellar', 'cellars', 'champagne', 'co', 'company',
  'domaine', 'domaines', 'estate', 'estates', 'familia', 'famille', 'family', 'fattoria', 'fils', 'maison', 'marchesi',
  'pere', 'tenuta', 'tenute', 'vina', 'vineyard', 'vineyards', 'vinhos', 'vinicola', 'vintners', 'weingut', 'wine',
  'winery', 'wines',
]);

const EXPANSIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['years', 'year'],
]);

export function tokenizeIdentity(name: string): string[] {
  return tokenizeName(name).map(token => EXPANSIONS.get(token) ?? token);
}

export function isDistinctiveToken(token: string): boolean {
  return !PARTICLES.has(token) && !GENERIC_WINERY_WORDS.has(token);
}

/** Equal for spellings of one winery, such as "Bodegas Muga" and "MUGA". */
export function getWineryKey(wineryName: string): string {
  const tokens = tokenizeIdentity(wineryName);
  return tokens.filter(isDistinctiveToken).join('') || tokens.join('') || wineryName;
}
