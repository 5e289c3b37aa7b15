import { createStyleWine } from '@corklight/core/advice/adviceWine';
import type { PickRequest } from '@corklight/core/advice/judgePick';
import { ARTICLES, type Article } from '@corklight/core/guide/guide';
import { searchGuide } from '@corklight/core/guide/searchGuide';
import { interleaveLists } from '@corklight/core/advice/wineLists';
import { splitMeal, type Dish } from '@corklight/core/knowledge/dishes';
import { findGlossaryEntries, type GlossaryEntry } from '@corklight/core/knowledge/glossary';
import { searchStyles } from '@corklight/core/knowledge/searchStyles';
import type { WineStyle } from '@corklight/core/knowledge/styles';
import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import {
  listLastReplyWines,
  NEUTRAL_MODEL,
  type MemberContext,
  type StockedWine,
} from '../memberContext';
import { searchesCellar, type Plan } from '../plan/plan';
import type { Condition } from './criteria';
import { createWineFinder } from './createWineFinder';
import { selectBottles, selectSuggestions, type Selection } from './selectWines';

/** The limit for asked wines, articles and terms. */
const MAX_LOOKUP_COUNT = 3;
const MAX_LAST_REPLY_WINE_COUNT = 5;
const MIN_ARTICLE_RELEVANCE = 0.25;

/** A wine that the model may cite. */
export interface Candidate {
  source: 'asked' | 'cellar' | 'suggestion' | 'lastReply';
  wine: WineSummary;
  /** True if the member named only the maker, and this is its best-known wine. */
  isGuess?: boolean;
  /** The remembered like that the wine satisfies. */
  suitsLike?: string;
  stock?: StockedWine;
  /** What the wine is picked for, or was in the last reply. */
  request?: PickRequest;
}

/** What the server found for a plan. */
export interface Grounding {
  plan: Plan;
  dishes: Dish[];
  /** Most relevant first. A wine can occur once for each source. */
  candidates: Candidate[];
  /** The conditions that no wine of the cellar, or of the catalog, meets together with the others. */
  unmetConditions: { cellar: Condition[]; catalog: Condition[] };
  /** The name of what the suggestions resemble. Null if the plan names nothing that is known. */
  referenceName: string | null;
  styles: (WineStyle & { medianAbv: number | null })[];
  articles: Article[];
  terms: GlossaryEntry[];
}

function findReference(name: string, findWines: ReturnType<typeof createWineFinder>) {
  const wine = findWines(name).at(0)?.wine;
  if (wine) {
    return { wine, name: formatWineTitle(wine) };
  }
  const style = searchStyles(name).at(0);
  return style && { wine: createStyleWine(style), name: style.name };
}

/** A topic that is an article's title finds that article alone. */
function findTopicArticles(topic: string): Article[] {
  const titledArticles = ARTICLES.filter(({ title }) => title === topic);
  return titledArticles.length > 0
    ? titledArticles
    : searchGuide(topic)
        .filter(({ relevance }) => relevance >= MIN_ARTICLE_RELEVANCE)
        .map(({ article }) => article);
}

function findStyles(names: string[], catalog: CatalogIndex): Grounding['styles'] {
  return uniq(names.flatMap(name => searchStyles(name).slice(0, 1))).map(style => {
    const { wines } = catalog.searchCatalog({ text: '', filters: { styleId: style.id } });
    const strengths = sortBy(compact(wines.map(({ abv }) => abv)));
    return { ...style, medianAbv: strengths.at(strengths.length / 2) ?? null };
  });
}

function toPickRequest(plan: Plan, unmetConditions: Condition[]): PickRequest {
  return {
    isForMember: plan.recipient === 'member',
    isMet: unmetConditions.length === 0,
    priceRange: { minUsd: plan.minPriceUsd, maxUsd: plan.maxPriceUsd },
  };
}

/** Looks up what `plan` asks for. It reads the plan's fields, never the member's question. */
export function runPlan(plan: Plan, member: MemberContext, catalog: CatalogIndex): Grounding {
  const dishes = plan.dishes.flatMap(splitMeal).slice(0, MAX_LOOKUP_COUNT);
  const model = plan.recipient === 'member' ? member.model : NEUTRAL_MODEL;
  const prefersAlcoholFree = plan.alcohol === 'any' && model.alcoholPreference === 'alcoholFree';
  const selection: Selection = {
    plan: prefersAlcoholFree ? { ...plan, alcohol: 'free' } : plan,
    dishes,
    member,
    model,
    catalog,
  };
  const findWines = createWineFinder(member, catalog);
  const reference = plan.resembles ? findReference(plan.resembles, findWines) : undefined;

  const cellar = searchesCellar(plan) ? selectBottles(selection) : null;
  const isCellarEnough =
    plan.source === 'cellar' && cellar?.bottles.length && cellar.unmetConditions.length === 0;
  const shop =
    plan.source === 'none' || isCellarEnough ? null : selectSuggestions(selection, reference?.wine);

  const askedWines = uniqBy(plan.askedWines.flatMap(findWines), ({ wine }) => wine.id);
  const topicWines = member.topicWine ? [{ wine: member.topicWine, isExact: true }] : [];
  const lastReplyWines = listLastReplyWines(member);
  function findRequest(wineId: string): PickRequest | undefined {
    const isSameWine = ({ wine }: { wine: WineSummary }) => wine.id === wineId;
    if (shop?.suggestions.some(isSameWine)) {
      return toPickRequest(plan, shop.unmetConditions);
    }
    return cellar?.bottles.some(isSameWine)
      ? toPickRequest(plan, cellar.unmetConditions)
      : lastReplyWines.find(({ id }) => id === wineId)?.request;
  }
  function toCandidates(source: Candidate['source'], entries: Omit<Candidate, 'source'>[] = []) {
    return uniqBy(entries, ({ wine }) => wine.id).map(entry => ({
      source,
      stock: member.cellar?.bottles.find(({ wine }) => wine.id === entry.wine.id),
      request: findRequest(entry.wine.id),
      ...entry,
    }));
  }
  return {
    plan,
    dishes,
    candidates: [
      ...toCandidates(
        'asked',
        [...topicWines, ...askedWines].map(({ wine, isExact }) => ({
          wine,
          isGuess: !isExact || undefined,
        })),
      ).slice(0, MAX_LOOKUP_COUNT),
      ...toCandidates(
        'cellar',
        cellar?.bottles.map(stock => ({ wine: stock.wine, stock })),
      ),
      ...toCandidates('suggestion', shop?.suggestions),
      ...toCandidates(
        'lastReply',
        lastReplyWines.map(wine => ({ wine })),
      ).slice(0, MAX_LAST_REPLY_WINE_COUNT),
    ],
    unmetConditions: {
      cellar: cellar?.unmetConditions ?? [],
      catalog: shop?.unmetConditions ?? [],
    },
    referenceName: reference?.name ?? null,
    styles: findStyles(plan.askedStyles, catalog),
    articles: uniq(interleaveLists(plan.guideTopics.map(findTopicArticles))).slice(
      0,
      MAX_LOOKUP_COUNT,
    ),
    terms: uniq(plan.guideTopics.flatMap(findGlossaryEntries)).slice(0, MAX_LOOKUP_COUNT),
  };
}
