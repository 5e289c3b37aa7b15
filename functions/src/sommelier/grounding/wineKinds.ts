import { getWineStyle, resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { requireStyle } from '@corklight/core/knowledge/styles';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import { isEverydayWord } from '@corklight/core/names/everydayWords';
import { isTermToken } from '@corklight/core/names/speller';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { formatWineTitle, WINE_TYPES, type WineSummary } from '@corklight/core/wine';
import intersection from 'lodash/intersection';
import memoize from 'lodash/memoize';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { createContextTokenizer } from '../../catalog/search/contextTokens';
import { TRAITS_BY_PHRASE } from '../../catalog/search/traits';
import { getWineIndex } from '../../matching/wineIndex';
import type { PlanTrait, WineKind } from '../plan/plan';

export type WinePredicate = (wine: WineSummary) => boolean;

const tokenizeContext = createContextTokenizer();

/** The words for which the catalog search finds `wine`, also without its minor grapes and its maker. */
const getWineTokens = memoize((wine: WineSummary) => {
  const styleNames = getWineStyle(wine).path.map(styleId => requireStyle(styleId).name);
  const listTokens = (name: string, grapes: string[]) =>
    new Set([
      ...tokenizeName([name, ...styleNames].join(' ')),
      ...tokenizeContext({ ...wine, grapes }),
    ]);
  const mainGrapes = wine.grapes.slice(0, 1);
  return {
    all: listTokens(formatWineTitle(wine), wine.grapes),
    main: listTokens(formatWineTitle(wine), mainGrapes),
    withoutMaker: listTokens(wine.name, mainGrapes),
  };
});
getWineTokens.cache = new WeakMap();

export function hasTrait(wine: WineSummary, phrase: string): boolean {
  return TRAITS_BY_PHRASE.get(phrase)?.isTrueOf(wine) ?? false;
}

function tokenizeKindName(name: string, catalog: CatalogIndex): string[] {
  const tokens = tokenizeName(name).filter(token => !isEverydayWord(token));
  return tokens.length > 0 ? getWineIndex(catalog.entries).getSpeller().correctTokens(tokens) : [];
}

function hasTraits(wine: WineSummary, { traits }: WineKind): boolean {
  // A sparkling rosé has the type sparkling and the color pink.
  const isSparkling = traits.includes('sparkling');
  return traits.every(trait => hasTrait(wine, isSparkling && trait === 'rose' ? 'pink' : trait));
}

/** Accepts the typical wines of `kind`: for Pinot Noir, neither a Champagne nor a blend with a little of it. */
export function createRequestFilter(kind: WineKind, catalog: CatalogIndex): WinePredicate {
  const tokens = tokenizeKindName(kind.name, catalog);
  const namesType = intersection(kind.traits, WINE_TYPES).length > 0;
  const usualType = namesType ? undefined : resolveStyle({ name: tokens.join(' ') })?.type;
  // A Barbera by Marchesi di Barolo is no Barolo.
  const tokenSetName = tokens.every(isTermToken) ? 'withoutMaker' : 'main';
  return wine =>
    (!usualType || wine.type === usualType) &&
    hasTraits(wine, kind) &&
    tokens.every(token => getWineTokens(wine)[tokenSetName].has(token));
}

/** Errs toward yes, because someone who avoids a trait also minds a little of it. */
function mayHaveTrait(wine: WineSummary, trait: PlanTrait): boolean {
  if (trait === 'sweet') {
    return !hasTrait(wine, 'dry');
  }
  if (trait === 'crisp') {
    return wine.acidity >= TASTE_THRESHOLDS.acidity.high;
  }
  if (trait === 'tannic') {
    return !hasTrait(wine, 'low tannin');
  }
  if (trait === 'red') {
    // Lambrusco has the type sparkling.
    return getWineStyle(wine).color === 'red';
  }
  // The catalog does not record oak. Most bold or tannic wines have it, and many medium whites.
  if (wine.type === 'white' && (trait === 'oaky' || trait === 'buttery')) {
    return !hasTrait(wine, 'light') || hasTrait(wine, 'oaky') || hasTrait(wine, 'buttery');
  }
  const phrases = trait === 'oaky' ? ['oaky', 'buttery', 'bold', 'tannic'] : [trait];
  return phrases.some(phrase => hasTrait(wine, phrase));
}

/** Matches every wine of `kind`, also a blend with a little of its grape. An empty kind matches none. */
export function createExclusionFilter(kind: WineKind, catalog: CatalogIndex): WinePredicate {
  const tokens = tokenizeKindName(kind.name, catalog);
  return wine =>
    tokens.length + kind.traits.length > 0 &&
    kind.traits.every(trait => mayHaveTrait(wine, trait)) &&
    tokens.every(token => getWineTokens(wine).all.has(token));
}
