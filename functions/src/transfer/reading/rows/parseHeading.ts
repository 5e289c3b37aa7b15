import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { normalizeText, tokenizeText } from '@corklight/core/text';
import { WINE_TYPE_LABELS } from '@corklight/core/wine';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';
import type { Field } from '../columns/columnNames';
import { parseSizeMl } from '../values/parseValues';
import { isCategoryText, parseCountry, parseWineType } from '../values/parseWineFacts';
import { isStoragePlace, parseHeadingStatus } from '../values/stockWords';

/** What a heading states about each row below it. */
export type HeadingCells = Partial<Record<Field, string>>;

/** Matches the count of "Rioja (12 bottles)", and the decoration of "--- REDS ---" and "Reds:". */
const DECORATION_PATTERN = /\(\d[^)]*\)|^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu;
const LIST_TITLE_PATTERN =
  /^((my|our|\w+ s|ma|notre|mein\w*|unser\w*|mijn|onze|mi|min\w*) )?((wine|wijn|wein|vin) ?)?(wines|list[ae]?|lijst|cellar|inventory|collection|cave|kel[dl]er|k(ae|je|a)l[dl](er|are))( \d+)*$/;

export function cleanHeading(text: string): string {
  return text.replace(DECORATION_PATTERN, '').trim();
}

/** "Whites and rosés" does not say which of the two a row is. */
function getOnlyValue(values: string[]): string | undefined {
  return uniq(values).length === 1 ? values[0] : undefined;
}

function parseCategories(text: string): HeadingCells {
  const { types, countries, regions, grapes } = findFieldTerms(text);
  const termTokens = [...types, ...regions, ...grapes].flatMap(term => term.tokens);
  const otherTokens = tokenizeText(text).filter(token => !termTokens.includes(token));
  const namedTypes = [
    ...types.map(term => term.type),
    ...otherTokens.flatMap(token => (token.length > 2 && parseWineType(token)) || []),
  ];
  return pickBy({
    type: getOnlyValue(namedTypes.map(type => WINE_TYPE_LABELS[type])),
    country: parseCountry(text) ?? getOnlyValue(countries.map(term => term.name)),
    region: getOnlyValue(regions.map(term => term.name)),
    grapes: getOnlyValue(grapes.map(term => term.label)),
  });
}

/** Returns null unless `heading` is a status, a storage place, a size, a title or categories. */
export function parseHeading(heading: string): HeadingCells | null {
  const text = cleanHeading(heading);
  if (parseHeadingStatus(text)) {
    return { status: text };
  }
  if (isStoragePlace(text)) {
    return { location: text };
  }
  if (/\p{L}/u.test(text) && tokenizeText(text).length <= 2 && parseSizeMl(text)) {
    return { size: text };
  }
  if (LIST_TITLE_PATTERN.test(normalizeText(text))) {
    return {};
  }
  return isCategoryText(text) ? parseCategories(text) : null;
}
