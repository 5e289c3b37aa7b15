import {
  areRegionsCompatible,
  findTermsInTokens,
  findWineTerms,
} from '@corklight/core/knowledge/findWineTerms';
import type { Region } from '@corklight/core/knowledge/regions';
import { FUNCTION_WORDS, TRADE_WORDS } from '@corklight/core/names/genericWords';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { normalizeText } from '@corklight/core/text';
import type { CatalogSource } from '@corklight/core/wine';
import intersection from 'lodash/intersection';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import { memoizeByKey } from '../../server_core/memoizeByKey';
import type { WineRecord } from './wineRecord';

/** Wording that one source prints and another omits for the same wine. */
const OPTIONAL_WORDING =
  /\b((premier|deuxieme) )?grand cru classe( de graves)?\b|(?<=emilion) grand cru\b(?! classe)|\b(grand vin|vin de france|aoc|docg?|igt|vqa|vegan|sustainable|monopole)\b/g;
/** Beside a cuvée's name, these do not tell two wines apart: "Cristal Brut" is "Cristal". */
const IMPLIED_TOKENS = ['d', 'l', 'cuvee', 'brut'];
/** In Burgundy the vineyard determines the rank. */
const BURGUNDY_RANK_TOKENS = ['premier', 'grand', 'cru'];

/** A record's name, analyzed for comparison with the other wines of its winery. */
export interface WineSignature {
  record: WineRecord;
  /** The tokens of the name, sorted. */
  nameKey: string;
  /** `nameKey` without grapes, places and the wine's own type. */
  cuveeKey: string;
  namedGrapes: string[];
  namedRegions: Region[];
  /** The named grapes, or else those of the `grapes` field. */
  grapes: string[];
  /** The smallest named region, or else that of the `region` field. */
  region: Region | undefined;
}

function joinKey(tokens: string[]): string {
  return uniq(tokens).sort().join(' ');
}

/** Omits "and" and "et", which other sources write as "&". */
function tokenizeIdentity(name: string): string[] {
  return tokenizeName(name).filter(token => token !== 'and' && token !== 'et');
}

/** A name may repeat "Bodega Numanthia" in full or as "Numanthia". */
const listWineryForms = memoizeByKey((wineryName: string) => {
  const tokens = tokenizeIdentity(wineryName);
  return [tokens, tokens.filter(token => !TRADE_WORDS.has(token))];
});
const findFieldTerms = memoizeByKey(findWineTerms);

/**
 * The name of `record` without a leading winery, in its own spelling or as `shownWineryName`, with
 * its `nameKey`. It costs less than a signature.
 */
export function parseWineName({ name, wineryName }: WineRecord, shownWineryName = wineryName) {
  const ownForms = listWineryForms(wineryName);
  const wineryForms =
    shownWineryName === wineryName ? ownForms : [...ownForms, ...listWineryForms(shownWineryName)];
  const allTokens = tokenizeIdentity(name);
  const prefix = wineryForms.find(form => form.every((token, index) => token === allTokens[index]));
  const tokens = prefix ? allTokens.slice(prefix.length) : allTokens;
  return { tokens, wineryTokens: wineryForms[0], key: joinKey(tokens) };
}

function removeOptionalWording(tokens: string[]): string[] {
  const text = tokens.join(' ');
  const remainder = text.replace(OPTIONAL_WORDING, '');
  return remainder === text ? tokens : remainder.split(' ').filter(Boolean);
}

function filterByCountry<Place extends Region>(regions: Place[], country: string): Place[] {
  return regions.filter(region => !country || region.country === country);
}

export function createSignature(record: WineRecord, name = parseWineName(record)): WineSignature {
  const tokens = removeOptionalWording(name.tokens);
  const terms = findTermsInTokens(tokens);
  const namedRegions = filterByCountry(terms.regions, record.country);
  const regions =
    namedRegions.length > 0
      ? namedRegions
      : filterByCountry(findFieldTerms(record.region).regions, record.country);
  const namedGrapes = terms.grapes.map(grape => grape.name);
  const ownTypes = terms.types.filter(term => term.type === record.type);
  const descriptiveTerms = [...terms.grapes, ...namedRegions, ...ownTypes];
  const cuveeTokens = tokens.filter(
    token =>
      (token.length === 1 || !FUNCTION_WORDS.has(token)) &&
      !descriptiveTerms.some(term => term.tokens.includes(token)),
  );
  const region = maxBy(regions, ({ path }) => path.length);
  const hasBurgundyRank = tokens.includes('cru') && region?.path.includes('Burgundy');
  // "Pavillon Rouge du Château Margaux" is "Pavillon Rouge", but "Pauillac de Latour" is not "Pauillac".
  const ownTokens = cuveeTokens.filter(
    token =>
      !name.wineryTokens.includes(token) &&
      !IMPLIED_TOKENS.includes(token) &&
      !(hasBurgundyRank && BURGUNDY_RANK_TOKENS.includes(token)),
  );
  return {
    record,
    nameKey: name.key,
    cuveeKey: joinKey(ownTokens.length > 0 ? ownTokens : cuveeTokens),
    namedGrapes,
    namedRegions,
    grapes:
      namedGrapes.length > 0
        ? namedGrapes
        : record.grapes.map(grape => findFieldTerms(grape).grapes[0]?.name ?? grape),
    region,
  };
}

function areEqualOrUnknown(first: string, second: string): boolean {
  return !first || !second || first === second || normalizeText(first) === normalizeText(second);
}

/** The BC list spells one wine in several ways. Every other source spells it in one. */
export function hasConsistentSource({ sources }: WineRecord, source: CatalogSource): boolean {
  return source !== 'bc' && sources.includes(source);
}

function shareConsistentSource(first: WineRecord, second: WineRecord): boolean {
  return first.sources.some(source => hasConsistentSource(second, source));
}

function areNamedRegionsSupported(named: WineSignature, other: WineSignature): boolean {
  const { region } = other;
  if (named.namedRegions.length === 0) {
    return true;
  }
  if (!region) {
    // A bare grape name could be the winery's wine from any region.
    return other.cuveeKey !== '' || other.namedGrapes.length === 0;
  }
  // A cuvée's name identifies the wine even under the name of a larger region.
  const supportedNames =
    other.cuveeKey !== '' && other.namedRegions.length === 0 ? region.path : [region.name];
  return (
    supportedNames.includes(named.region?.name ?? '') &&
    named.namedRegions.every(namedRegion => areRegionsCompatible(namedRegion, region))
  );
}

/** True if each grape and place in the name of `named` is also a fact about `other`. */
function isNameSupported(named: WineSignature, other: WineSignature): boolean {
  const areGrapesSupported =
    named.namedGrapes.length === 0 || xor(named.namedGrapes, other.grapes).length === 0;
  return areGrapesSupported && areNamedRegionsSupported(named, other);
}

/** Compares two wines of one winery. */
export function isSameWine(first: WineSignature, second: WineSignature): boolean {
  if (
    first.record.type !== second.record.type ||
    !areEqualOrUnknown(first.record.country, second.record.country)
  ) {
    return false;
  }
  if (shareConsistentSource(first.record, second.record)) {
    const haveDisjointGrapes =
      first.grapes.length > 0 &&
      second.grapes.length > 0 &&
      intersection(first.grapes, second.grapes).length === 0;
    return (
      first.nameKey === second.nameKey &&
      areEqualOrUnknown(first.record.region, second.record.region) &&
      !haveDisjointGrapes
    );
  }
  if (first.nameKey === second.nameKey) {
    // A name that is only a grape does not tell a winery's wines from two regions apart.
    return (
      first.cuveeKey !== '' ||
      !first.region ||
      !second.region ||
      areRegionsCompatible(first.region, second.region)
    );
  }
  return (
    first.cuveeKey === second.cuveeKey &&
    isNameSupported(first, second) &&
    isNameSupported(second, first)
  );
}
