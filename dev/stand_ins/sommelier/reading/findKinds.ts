import { createPhraseIndex, findPhrases } from '@corklight/core/knowledge/phraseIndex';
import { isEverydayWord } from '@corklight/core/names/everydayWords';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { toTitleCase } from '@corklight/core/toTitleCase';
import { WINE_TYPES } from '@corklight/core/wine';
import once from 'lodash/once';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { TRAITS_BY_PHRASE } from '../../../../functions/src/catalog/search/traits';
import { listTerms } from '../../../../functions/src/matching/wineTokens';
import {
  PLAN_TRAITS,
  type PlanTrait,
  type WineKind,
} from '../../../../functions/src/sommelier/plan/plan';

const MAX_TASTE_TRAIT_COUNT = 3;

/** Words of conversation that the catalog search lacks. */
const EXTRA_TRAIT_WORDS: Partial<Record<PlanTrait, string>> = {
  dessert: 'dessertwine',
  rose: 'pink blush',
  dry: 'drier dryer driest',
  sweet: 'sugary sweetest',
  'off dry': 'sweetish',
  light: 'delicate lightest',
  bold: 'boldest heaviest bolder fuller heavier richer bigger hearty robust strong stronger',
  crisp: 'crisper fresh fresher acidic acid sour tart sharp',
  smooth: 'smoothest smoother softer silky velvety gentle mild',
  tannic: 'tannin tannins bitter harsh grippy',
  fruity: 'fruitier jammy',
  oaky: 'oak oaked woody',
  floral: 'fragrant flowery',
  smoky: 'smokey',
};

const getTraitIndex = once(() =>
  createPhraseIndex(
    PLAN_TRAITS.flatMap(trait => {
      const searchPhrases = [...TRAITS_BY_PHRASE]
        .filter(([, { isTrueOf }]) => isTrueOf === TRAITS_BY_PHRASE.get(trait)?.isTrueOf)
        .map(([phrase]) => phrase);
      const phrases = [...searchPhrases, ...(EXTRA_TRAIT_WORDS[trait]?.split(' ') ?? [])];
      return phrases.map(phrase => ({ trait, tokens: phrase.split(' ') }));
    }),
  ),
);

export function findTraits(tokens: string[]): PlanTrait[] {
  return uniq(findPhrases(getTraitIndex(), tokens).map(({ entries }) => entries[0].trait));
}

export function isTypeTrait(trait: string): boolean {
  return WINE_TYPES.some(type => type === trait);
}

/** False for a kind that is only a taste, such as "smooth". */
export function namesTypeOrStyle({ name, traits }: WineKind): boolean {
  return name !== '' || traits.some(isTypeTrait);
}

/** True for a country or a region that makes several types of wine. */
export function isPlace(name: string): boolean {
  return name !== '' && !resolveStyle({ name })?.parentId;
}

/** The tokens of the grapes, places and styles in `tokens`. */
export function listNameTokens(tokens: string[]): string[] {
  const isPlainWord = (token: string) => isEverydayWord(token) || findTraits([token]).length > 0;
  // `listTerms` omits the second of two synonyms, such as Syrah and Shiraz.
  const firstTerms = listTerms(tokens);
  const terms = [
    ...firstTerms,
    ...listTerms(tokens.slice(tokens.indexOf(firstTerms[0]?.tokens.at(-1) ?? '') + 1)),
  ].filter(term => !term.tokens.every(isPlainWord) && !TRAITS_BY_PHRASE.has(term.tokens.join(' ')));
  return [...terms.flatMap(term => term.tokens), ...tokens.filter(token => token === 'pinot')];
}

/** Joins adjacent terms into one name, as in "Rioja Reserva" and "Malbec from Argentina". */
export function findNames(tokens: string[]): string[] {
  const nameTokens = listNameTokens(tokens);
  const namesWine = (name: string) =>
    resolveStyle({ name }) !== null ||
    listTerms(name.split(' ')).some(({ kind }) => kind === 'country' || kind === 'region');
  const names = tokens
    .filter(token => token !== 'from')
    .map(token => (nameTokens.includes(token) ? token : ','))
    .join(' ')
    .split(',')
    .map(name => name.trim().replace(/\bpinot$/, 'pinot noir'))
    .filter(name => name !== '' && namesWine(name))
    .map(name => toTitleCase(name));
  return uniq(names);
}

/** A country narrows the other names instead of being an alternative to them. */
function applyCountry(names: string[]): string[] {
  const [countries, otherNames] = partition(names, name =>
    listTerms(tokenizeName(name)).every(({ kind }) => kind === 'country'),
  );
  return countries.length === 1 && otherNames.length > 0
    ? otherNames.map(name => `${countries[0]} ${name}`)
    : names;
}

/** The alternatives that `tokens` describe. A taste applies to each name and type. */
export function findKinds(tokens: string[]): WineKind[] {
  const nameTokens = listNameTokens(tokens);
  const traits = findTraits(tokens.filter(token => !nameTokens.includes(token)));
  const names = applyCountry(findNames(tokens));
  // The traits red and sparkling are both types, so no wine has the two.
  if (traits.includes('red') && traits.includes('sparkling') && !tokens.includes('or')) {
    return [
      {
        name: 'Lambrusco',
        traits: traits.filter(trait => !isTypeTrait(trait)).slice(0, MAX_TASTE_TRAIT_COUNT),
      },
    ];
  }
  if (names.length + traits.length === 0) {
    return [];
  }
  const [types, tastes] = partition(traits, isTypeTrait);
  const typeOptions =
    types.includes('sparkling') || types.length === 0
      ? [(['rose', 'sparkling'] as const).filter(type => types.includes(type))]
      : types.map(type => [type]);
  return (names.length > 0 ? names : ['']).flatMap(name =>
    typeOptions.map(typeTraits => ({
      name,
      traits: [...tastes.slice(0, MAX_TASTE_TRAIT_COUNT), ...typeTraits],
    })),
  );
}

/** The `tokens` that `findKinds` turns into a name or a trait. */
export function listKindTokens(tokens: string[]): string[] {
  return [
    ...findNames(tokens).flatMap(name => name.toLowerCase().split(' ')),
    ...findPhrases(getTraitIndex(), tokens).flatMap(({ entries }) => entries[0].tokens),
  ];
}
