import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { FUNCTION_WORDS } from '@corklight/core/names/genericWords';
import { normalizeText, tokenizeText } from '@corklight/core/text';
import type { WineType } from '@corklight/core/wine';
import once from 'lodash/once';
import { FILE_LOCALES } from './fileLocales';

/** "White - Sparkling" is sparkling, and "Red - Fortified" is fortified. */
const TYPE_PRECEDENCE: WineType[] = ['fortified', 'sparkling', 'dessert', 'rose', 'white', 'red'];
/** Words that name a type in a type column, but not on a label. They match normalized text. */
const TYPE_COLUMN_PATTERNS: Record<WineType, RegExp> = {
  fortified:
    /\b(spirits?|distilled|liqueur|vermouth|vdn|mute|versterkte?|portvin|portwein|hedvin|hetvin|sterkvin|starkvin|porto|madeira|tawny|jerez)\b/,
  sparkling:
    /\b(mo?usser[ae]nde?|bobler|bubbels?|bubbel|schuimwijn|escumos|kuohuviini|freydivin|spark(ler)?|spk|champ|bulle|eff|schaum|pet nat)\b/,
  dessert:
    /\b(moelleux|liquoreux|passito|dessertvin|jalkiruokaviini|sticky|ice ?wine|late harvest)\b|^(sweet|suss|sod|doux|dolce|dulce|doce|zoet|sott)$/,
  rose: /\b(rosevin|rosewijn|roseeviini|roseviini)\b|^(ro|rs|rse|rosa)$/,
  white:
    /\b(orange|amber|skin contact|witte|wit|hvid|hvidvine?|vita|hvit|hvitvin|vitt?|vittvin|valkoviini|valko)\b|^(w|wh|wht|ww|b|bl|blc|bco)$/,
  red: /\b(rode|rod|rodt|rodvine?|roda|rott|punaviini|puna|raudvin)\b|^(r|rw|rg|rge|t|tto)$/,
};

/** Words of a heading such as "Other Italian reds" that name no category. */
const HEADING_FILLER_PATTERN =
  /^(wines?|vins?|weine?|vin[io]s?|vinhos?|wijn(en)?|vine|viner|others?|misc|autres?|divers|sonstige|altri|otros|overige|my|mes|og|och|(north|south)(ern)?|nord|sud|blends?|dry|trocken|secs?)$/;
const MAX_CATEGORY_LENGTH = 60;
const CLASSIFICATION_GROUPS = ['aging', 'ripeness', 'rank'];

export function parseWineType(text: string): WineType | null {
  if (text === '') {
    return null;
  }
  const namedTypes = findFieldTerms(text).types.map(term => term.type);
  const normalizedText = normalizeText(text);
  const isNamed = (type: WineType) =>
    namedTypes.includes(type) || TYPE_COLUMN_PATTERNS[type].test(normalizedText);
  return TYPE_PRECEDENCE.find(isNamed) ?? null;
}

/** Returns the words, such as Gran Reserva or Spätlese, that rank a wine among its siblings. */
export function findClassification(text: string): string {
  const terms = findFieldTerms(text).styleTerms.filter(({ group }) =>
    CLASSIFICATION_GROUPS.includes(group),
  );
  const tokens = terms.flatMap(term => term.tokens);
  return text
    .split(/[^\p{L}\d]+/u)
    .filter(word => tokens.includes(normalizeText(word)))
    .join(' ');
}

/** "Grenache Blend" gives Grenache, and "Red Bordeaux Blend" gives no grape. */
export function parseGrapes(text: string): string[] {
  return text
    .split(/[|;/&+\n]|,(?!\d)/)
    .map(grape => grape.trim())
    .flatMap(grape =>
      /\bblend\b/i.test(grape) ? findFieldTerms(grape).grapes.map(({ label }) => label) : grape,
    )
    .filter(Boolean);
}

/** The English name of each wine country, by its ISO code and its names in FILE_LOCALES. */
const getCountryNames = once(() => {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const translators = FILE_LOCALES.map(locale => new Intl.DisplayNames(locale, { type: 'region' }));
  const names = new Map<string, string>();
  for (const code of letters.flatMap(first => letters.map(second => first + second))) {
    const [country] = findFieldTerms(translators[0].of(code) ?? '').countries;
    if (country) {
      const aliases = [code, ...translators.map(translator => translator.of(code) ?? code)];
      aliases.forEach(alias => names.set(normalizeText(alias), country.name));
    }
  }
  return names;
});

/** "Frankrijk" and "FR" give France. */
export function parseCountry(text: string): string | null {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return null;
  }
  const term = findFieldTerms(text).countries.find(
    ({ tokens }) => tokens.join(' ') === normalizedText,
  );
  return term?.name ?? getCountryNames().get(normalizedText) ?? null;
}

/** True for text of only types, places and grapes, such as "France - Reds". */
export function isCategoryText(text: string): boolean {
  if (text.length > MAX_CATEGORY_LENGTH) {
    return false;
  }
  const { types, countries, regions, grapes } = findFieldTerms(text);
  const termTokens = [...types, ...countries, ...regions, ...grapes].flatMap(term => term.tokens);
  const isCategoryToken = (token: string) =>
    termTokens.includes(token) ||
    (token.length > 2 && (parseWineType(token) ?? parseCountry(token)) !== null);
  const tokens = tokenizeText(text).filter(
    token => !FUNCTION_WORDS.has(token) && !HEADING_FILLER_PATTERN.test(token),
  );
  return tokens.length > 0 && (tokens.every(isCategoryToken) || parseCountry(text) !== null);
}
