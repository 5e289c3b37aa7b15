import { normalizeText, tokenizeText } from '@corklight/core/text';
import uniq from 'lodash/uniq';
import { hashText } from '../../server_core/hashText';
import { memoizeByKey } from '../../server_core/memoizeByKey';
import type { WineRecord } from './wineRecord';

// Exports and links hold these ids, and the same row and winery must give the same id in every
// project and release. This module is therefore frozen, and independent of core/src/names.

// prettier-ignore
const IGNORED_WINERY_TOKENS = new Set([
  'a', 'al', 'd', 'da', 'das', 'de', 'degli', 'dei', 'del', 'dell', 'della', 'delle', 'der', 'des', 'di', 'do', 'dos',
  'du', 'e', 'el', 'en', 'il', 'l', 'la', 'las', 'le', 'les', 'los', 'of', 'the', 'und', 'von', 'y',
  'agricola', 'azienda', 'bodega', 'bodegas', 'cantina', 'cantine', 'cellar', 'cellars', 'champagne', 'co', 'company',
  'domaine', 'domaines', 'estate', 'estates', 'familia', 'famille', 'family', 'fattoria', 'fils', 'maison', 'marchesi',
  'pere', 'tenuta', 'tenute', 'vina', 'vineyard', 'vineyards', 'vinhos', 'vinicola', 'vintners', 'weingut', 'wine',
  'winery', 'wines',
]);
const REPLACED_TOKENS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['years', 'year'],
]);

function listIdTokens(name: string): string[] {
  const text = name
    .replace(/['’`´]s\b/gi, 's')
    .replace(/\b1er\b/gi, 'premier')
    .replace(/ (and|et) /gi, ' ');
  return tokenizeText(text).map(token => REPLACED_TOKENS.get(token) ?? token);
}

const listWineryTokens = memoizeByKey(listIdTokens);
const normalizeFact = memoizeByKey(normalizeText);

/** The id of the winery that `record` is the first wine of. */
export function deriveWineryId({ wineryName, country }: WineRecord): string {
  const tokens = listWineryTokens(wineryName);
  const key =
    tokens.filter(token => !IGNORED_WINERY_TOKENS.has(token)).join('') ||
    tokens.join('') ||
    wineryName;
  return hashText(`${key}|${normalizeText(wineryName)}|${country}`);
}

/** The id of the wine that `record` is the first row of. */
export function deriveWineId(record: WineRecord, wineryId: string): string {
  const nameTokens = listIdTokens(record.name);
  const wineryTokens = listWineryTokens(record.wineryName);
  const startsWithWinery = wineryTokens.every((token, index) => token === nameTokens[index]);
  const nameKey = uniq(nameTokens.slice(startsWithWinery ? wineryTokens.length : 0))
    .sort()
    .join(' ');
  const facts = [record.type, record.country, record.region, ...record.grapes]
    .map(normalizeFact)
    .filter(Boolean)
    .join(' ');
  return hashText(`${wineryId}|${nameKey}|${facts}`);
}
