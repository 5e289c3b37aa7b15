import { distance } from 'fastest-levenshtein';
import { findKey, once, uniq } from 'lodash';
import { getCountriesByName, getRegionsByName } from '@corklight/core/knowledge/regions';
import { parseListCell, type ListCell } from '@corklight/core/knowledge/tables/rows';
import { isGenericWord } from '@corklight/core/names/genericWords';
import { tokenizeText } from '@corklight/core/text';
import { createPhraseFinder } from '../phraseFinder';
import { PLACE_ROWS } from './places';
import { ADDRESS_CODE_FORMATS } from './postalCodes';
import { PRODUCER_ROWS } from './producers';

/** Unknown fields are empty. */
export interface Origin {
  region: string;
  country: string;
}

/** These stay in a producer's key, because a brand called Chevalier is not Domaine de Chevalier. */
const FRENCH_ESTATE_PREFIXES = ['chateau', 'domaine', 'clos', 'mas'];
/** A shorter remainder, such as the "Mayor" of Adega Mayor, does not identify a producer. */
const MIN_SHORT_NAME_LENGTH = 7;
/** A shorter name is one letter away from some other producer's. */
const MIN_MISREAD_NAME_LENGTH = 8;
const MIN_EMBEDDED_NAME_LENGTH = 10;

/** `name` is the canonical name of a region or a country. */
export function getOrigin(name: string): Origin {
  const region = getRegionsByName().get(name);
  if (!region && !getCountriesByName().has(name)) {
    throw new Error(`Origin name "${name}" is not the canonical name of a region or country.`);
  }
  return { region: region?.name ?? '', country: region?.country ?? name };
}

function listEntries(rows: [origin: string, names: ListCell][]): [string, Origin][] {
  return rows.flatMap(([originName, names]) =>
    parseListCell(names).map((name): [string, Origin] => [name, getOrigin(originName)]),
  );
}

/** Equal for the tokens of "Quinta do Vallado" and "VALLADO". */
function getProducerKey(tokens: string[]): string {
  return tokens
    .filter(token => !isGenericWord(token) || FRENCH_ESTATE_PREFIXES.includes(token))
    .join('');
}

export const getOriginsByProducer = once(() => {
  const origins = new Map<string, Origin>();
  for (const [originName, names] of PRODUCER_ROWS) {
    const origin = getOrigin(originName);
    for (const tokens of parseListCell(names).map(tokenizeText)) {
      const key = getProducerKey(tokens);
      origins.set(tokens.join(''), origin);
      if (key.length >= MIN_SHORT_NAME_LENGTH) {
        origins.set(key, origin);
      }
    }
  }
  return origins;
});

const getPlaceFinder = once(() => createPhraseFinder(listEntries(PLACE_ROWS)));

function findOriginByTokens(tokens: string[]): Origin | undefined {
  const origins = getOriginsByProducer();
  return origins.get(tokens.join('')) ?? origins.get(getProducerKey(tokens));
}

/** French growers are listed by their own names, which a label can prefix: "Domaine Anne Gros". */
function findGrowerOrigin([prefix, ...tokens]: string[]): Origin | undefined {
  const origin = prefix === 'domaine' ? findOriginByTokens(tokens) : undefined;
  return origin?.country === 'France' ? origin : undefined;
}

export function findProducerOrigin(name: string): Origin | undefined {
  const tokens = tokenizeText(name);
  return findOriginByTokens(tokens) ?? findGrowerOrigin(tokens);
}

/** Like `findProducerOrigin`, for a long name with one letter wrong, or with stray letters beside it. */
export function findMisreadProducerOrigin(name: string): Origin | undefined {
  const tokens = tokenizeText(name);
  if (tokens.filter(token => !isGenericWord(token)).join('').length < MIN_MISREAD_NAME_LENGTH) {
    return undefined;
  }
  const nameKey = getProducerKey(tokens);
  const origins = uniq(
    [...getOriginsByProducer()]
      .filter(
        ([key]) =>
          distance(key, nameKey) <= 1 ||
          (key.length >= MIN_EMBEDDED_NAME_LENGTH && nameKey.includes(key)),
      )
      .map(([, origin]) => origin),
  );
  return origins.length === 1 ? origins[0] : undefined;
}

export function listPlaceOrigins(text: string): Origin[] {
  return getPlaceFinder()(text).map(({ value }) => value);
}

/** Several countries' codes look alike, so most count only if the label gives the `country`. */
export function listAddressCodeOrigins(text: string, country?: string): Origin[] {
  const formats = ADDRESS_CODE_FORMATS.filter(
    format => format.isUnique || format.country === country,
  );
  return formats.flatMap(({ pattern, prefixesByRegion }) => {
    const code = pattern.exec(text)?.[1];
    const regionName =
      code &&
      findKey(prefixesByRegion, cell =>
        parseListCell(cell).some(prefix => code.startsWith(prefix)),
      );
    return regionName ? [getOrigin(regionName)] : [];
  });
}
