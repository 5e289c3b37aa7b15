import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { createSpeller } from '../names/speller';
import { tokenizeName } from '../names/tokenizeName';
import { findFoods } from './findFoods';
import { listStyleTerms } from './labelTerms';
import { getCountriesByName, getRegionsByName } from './regions';
import { resolveStyle } from './resolveStyle';
import { getStyleRow } from './styleRules';
import { listStyles, type WineStyle } from './styles';
import { suggestStyles } from './stylesForFoods';

interface IndexedStyle {
  style: WineStyle;
  nameTokens: string[];
  /** `nameTokens`, and those of the style's type, origin, main grape and label term. */
  allTokens: string[];
}

const FOOD_SUGGESTION_COUNT = 6;

const getStyleTermsByName = once(() => keyBy(listStyleTerms(), term => term.name));

/** Other label words for the style: "non alcoholic" for "Alcohol-free red". */
function listTermAliases(style: WineStyle): string[] {
  const termName = getStyleRow(style.id).rules[0]?.terms;
  const term = termName ? getStyleTermsByName()[termName] : undefined;
  return term ? [term.name, ...term.aliases] : [];
}

function indexStyle(style: WineStyle): IndexedStyle {
  const countryAdjective = getCountriesByName().get(style.country)?.aliases[0];
  const regionPath = getRegionsByName().get(style.region)?.path ?? [];
  const facts = [
    style.type,
    style.country,
    countryAdjective,
    ...regionPath,
    style.grapes[0],
    ...listTermAliases(style),
  ];
  const nameTokens = tokenizeName(style.name);
  return { style, nameTokens, allTokens: [...nameTokens, ...tokenizeName(facts.join(' '))] };
}

const getStyleIndex = once(() => listStyles().map(indexStyle));
const getSpeller = once(() =>
  createSpeller({ words: getStyleIndex().flatMap(entry => entry.nameTokens) }),
);

/** The last token may be a prefix, because it is still being typed. */
function containsQuery(tokens: string[], queryTokens: string[]): boolean {
  return queryTokens.every((queryToken, index) =>
    index === queryTokens.length - 1
      ? tokens.some(token => token.startsWith(queryToken))
      : tokens.includes(queryToken),
  );
}

/** Matches in the name come first, and broad styles before narrow ones. */
function findIndexedStyles(queryTokens: string[]): WineStyle[] {
  const matches = getStyleIndex().filter(entry => containsQuery(entry.allTokens, queryTokens));
  return sortBy(
    matches,
    ({ nameTokens }) => !queryTokens.every(token => nameTokens.includes(token)),
    ({ nameTokens }) => !containsQuery(nameTokens, queryTokens),
    ({ nameTokens }) => nameTokens.length > queryTokens.length,
    ({ style }) => style.path.length,
  ).map(entry => entry.style);
}

/** The resolver also knows the synonyms and villages that no style is named after. */
function findStyles(queryTokens: string[]): WineStyle[] {
  const resolvedStyle = resolveStyle({ name: queryTokens.join(' ') });
  return uniq(
    compact([...findIndexedStyles(queryTokens), resolvedStyle?.parentId && resolvedStyle]),
  );
}

/** Finds styles by name, grape, origin or dish, best first. It tolerates typos and needs no network. */
export function searchStyles(text: string): WineStyle[] {
  const queryTokens = tokenizeName(text);
  if (queryTokens.length === 0) {
    return [];
  }
  const searches = [
    () => findStyles(queryTokens),
    () => suggestStyles(findFoods(text), FOOD_SUGGESTION_COUNT),
    () => findStyles(getSpeller().correctTokens(queryTokens)),
  ];
  for (const search of searches) {
    const styles = search();
    if (styles.length > 0) {
      return styles;
    }
  }
  return [];
}
