import { calculateFoodFit } from '@corklight/core/knowledge/foods';
import type { WineSummary } from '@corklight/core/wine';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { findNamedWines } from './findNamedWines';
import type { MemberContext, Stock } from './memberContext';
import { parseIntent, type Intent } from './parseIntent';
import { parsePreferences } from './parsePreferences';
import {
  createScorer,
  createSelector,
  scoreDrinkWindow,
  type WineScorer,
  type WineSelector,
} from './ranking';
import { createTraitFilter, getTraitKey, type Trait, type WinePredicate } from './traits';

const SUGGESTION_COUNT = 6;
const CELLAR_COUNT = 4;
/** The limit for each other source. */
const CONTEXT_COUNT = 3;
const MAX_LIKED_FACT_COUNT = 5;
const MAX_DISLIKED_STARS = 2;
const MIN_GOOD_FOOD_FIT = 75;
const KINDS_BY_PRIORITY: Trait['kind'][] = ['type', 'grape', 'origin', 'style'];

/** A wine that the model may cite. */
export interface Candidate {
  source: 'asked' | 'suggestion' | 'cellar' | 'lastReply' | 'favorite' | 'tasting';
  wine: WineSummary;
  /** The remembered preference that the wine satisfies. */
  suitsFact?: string;
  stock?: Stock;
  stars?: number;
}

export interface Grounding {
  /** `avoided` includes the remembered dislikes. */
  intent: Intent;
  /** The requested traits that no wine has together with the others. */
  unmetTraits: Trait[];
  /** The wine that the suggestions resemble, if the member asked for a similar one. */
  referenceWine: WineSummary | undefined;
  /** Most relevant first. */
  candidates: Candidate[];
}

/** Adds the remembered dislikes, except those that the question explicitly asks for. */
function addDislikes(intent: Intent, facts: string[]): Intent {
  const requestedNames = intent.requested.map(trait => trait.name);
  const avoided = [
    ...intent.avoided,
    ...facts.toReversed().flatMap(fact => parsePreferences(fact).avoided),
  ].filter(traits => !traits.every(trait => requestedNames.includes(trait.name)));
  // Every wine is sweet or dry, so only the newer of those two dislikes can hold.
  return {
    ...intent,
    avoided: uniqBy(avoided, traits => getTraitKey(traits).replace('dry', 'sweet')),
  };
}

function createIntentFilter({ requested, avoided }: Intent): WinePredicate {
  const isRequested = createTraitFilter(requested);
  const avoidedFilters = avoided.map(createTraitFilter);
  return wine => isRequested(wine) && !avoidedFilters.some(isAvoided => isAvoided(wine));
}

/** Drops the least essential requested trait until some wine qualifies. Dislikes always hold. */
function selectClosest(selectWines: WineSelector, intent: Intent) {
  const traits = sortBy(intent.requested, trait => KINDS_BY_PRIORITY.indexOf(trait.kind));
  for (let traitCount = traits.length; traitCount >= 0; traitCount--) {
    const filter = createIntentFilter({ ...intent, requested: traits.slice(0, traitCount) });
    const wines = selectWines(filter, SUGGESTION_COUNT);
    if (wines.length > 0) {
      return { wines, unmetTraits: traits.slice(traitCount) };
    }
  }
  return { wines: [], unmetTraits: traits };
}

/** Selects one wine for each recent preference in `facts` that is compatible with `intent`. */
function selectLiked(selectWines: WineSelector, intent: Intent, facts: string[]) {
  const fitsIntent = createIntentFilter(intent);
  const fitsMeal: WinePredicate = wine =>
    intent.foods.length === 0 || calculateFoodFit(intent.foods, wine) >= MIN_GOOD_FOOD_FIT;
  return facts
    .map(fact => ({ fact, traits: parsePreferences(fact).requested }))
    .filter(({ traits }) => traits.length > 0)
    .slice(-MAX_LIKED_FACT_COUNT)
    .reverse()
    .flatMap(({ fact, traits }) => {
      const isLiked = createTraitFilter(traits);
      const wines = selectWines(wine => isLiked(wine) && fitsIntent(wine) && fitsMeal(wine), 1);
      return wines.map(wine => ({ wine, suitsFact: fact }));
    })
    .slice(0, SUGGESTION_COUNT / 2);
}

function rankBottles({ bottles }: MemberContext, intent: Intent, scoreWine: WineScorer) {
  const fitsIntent = createIntentFilter(intent);
  const year = new Date().getFullYear();
  return sortBy(
    bottles.filter(({ wine }) => fitsIntent(wine)),
    ({ wine }) => intent.shownWineIds.includes(wine.id),
    ({ wine, stock }) => -(scoreWine(wine) + scoreDrinkWindow(stock, year)),
  );
}

function toCandidates(
  source: Candidate['source'],
  entries: Omit<Candidate, 'source'>[],
  limit = CONTEXT_COUNT,
): Candidate[] {
  return uniqBy(entries, entry => entry.wine.id)
    .slice(0, limit)
    .map(entry => ({ ...entry, source }));
}

function findAskedWines(question: string, member: MemberContext, catalog: CatalogIndex) {
  const { topicWine, bottles, favorites, tastings } = member;
  const memberWines = [...bottles, ...favorites, ...tastings].map(({ wine }) => wine);
  const wines = [
    ...(topicWine ? [topicWine] : []),
    ...findNamedWines(question, memberWines, catalog),
  ];
  return wines.map(wine => ({
    wine,
    stock: bottles.find(bottle => bottle.wine.id === wine.id)?.stock,
  }));
}

/** Picks the real wines from which the model answers `question`. */
export function groundQuestion(
  question: string,
  member: MemberContext,
  catalog: CatalogIndex,
): Grounding {
  const statedIntent = parseIntent(question, member.history);
  const intent = addDislikes(statedIntent, member.facts);
  const asked = findAskedWines(question, member, catalog);
  const lastReply = (member.history.at(-1)?.wines ?? []).map(wine => ({ wine }));
  const references = /\bfavou?rites?\b/i.test(question)
    ? member.favorites
    : [...asked, ...lastReply];
  const referenceWine = intent.asksForSimilar ? references.at(0)?.wine : undefined;

  const dislikedTastings = uniqBy(member.tastings, 'wine.id').filter(
    ({ stars }) => stars <= MAX_DISLIKED_STARS,
  );
  const excludedIds = new Set([
    referenceWine?.id,
    ...intent.shownWineIds,
    ...[...asked, ...dislikedTastings].map(({ wine }) => wine.id),
  ]);
  const requiredType = intent.requested.some(({ kind }) => kind === 'type')
    ? undefined
    : referenceWine?.type;
  const entries = requiredType
    ? catalog.entries.filter(({ type }) => type === requiredType)
    : catalog.entries;
  const scoreWine = createScorer(referenceWine ?? member.palate, intent);
  const selectEntries = createSelector(entries, scoreWine, member.tier);
  const selectWines: WineSelector = (filter, limit) =>
    selectEntries(wine => filter(wine) && !excludedIds.has(wine.id), limit);

  const { wines, unmetTraits } = selectClosest(selectWines, intent);
  const liked = referenceWine ? [] : selectLiked(selectWines, intent, member.facts);
  const likedBottles = rankBottles(member, intent, scoreWine);
  // A cellar question is answered from the cellar, even if it holds only disliked wines.
  const bottles =
    likedBottles.length === 0 && intent.isAboutCellar
      ? rankBottles(member, statedIntent, scoreWine)
      : likedBottles;
  const candidates = [
    ...toCandidates('asked', asked),
    ...toCandidates('suggestion', [...liked, ...wines.map(wine => ({ wine }))], SUGGESTION_COUNT),
    ...toCandidates('cellar', bottles, CELLAR_COUNT),
    ...toCandidates('lastReply', lastReply),
    ...toCandidates('favorite', member.favorites),
    ...toCandidates('tasting', member.tastings),
  ];
  // A model that is offered only bottles in stock cannot tell the member to open another.
  const isCellarOnly = intent.isAboutCellar && bottles.length > 0;
  return {
    intent,
    unmetTraits: isCellarOnly ? [] : unmetTraits,
    referenceWine,
    candidates: candidates.filter(
      ({ source }) => !isCellarOnly || source === 'cellar' || source === 'asked',
    ),
  };
}
