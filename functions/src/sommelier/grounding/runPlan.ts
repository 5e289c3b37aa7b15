import { createStyleWine } from '@corklight/core/advice/adviceWine';
import type { Article } from '@corklight/core/guide/guide';
import { searchGuide } from '@corklight/core/guide/searchGuide';
import { interleaveLists } from '@corklight/core/advice/wineLists';
import { splitMeal, type Dish } from '@corklight/core/knowledge/dishes';
import { findGlossaryEntries, type GlossaryEntry } from '@corklight/core/knowledge/glossary';
import { searchStyles } from '@corklight/core/knowledge/searchStyles';
import type { WineStyle } from '@corklight/core/knowledge/styles';
import { formatWineTitle, wineSummarySchema, type WineSummary } from '@corklight/core/wine';
import compact from 'lodash/compact';
import once from 'lodash/once';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { findNamedWines } from '../../matching/findNamedWines';
import {
  listLastReplyWines,
  NEUTRAL_MODEL,
  type MemberContext,
  type StockedWine,
} from '../memberContext';
import type { Plan } from '../plan/plan';
import type { Condition } from './criteria';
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
  styles: WineStyle[];
  articles: Article[];
  terms: GlossaryEntry[];
}

/** Returns a function that finds the wines in a name, preferring those that the member knows. */
function createWineFinder(
  { topicWine, history, cellar, model }: MemberContext,
  catalog: CatalogIndex,
) {
  const listKnownWines = once(() =>
    uniqBy(
      compact([
        topicWine,
        ...history.flatMap(({ wines }) => wines),
        ...(cellar?.bottles ?? []).map(({ wine }) => wine),
        ...model.opinions.map(({ wine }) => wineSummarySchema.safeParse(wine).data),
      ]),
      'id',
    ),
  );
  return (name: string): { wine: WineSummary; isExact: boolean }[] => {
    const wine = listKnownWines().find(knownWine => formatWineTitle(knownWine) === name);
    return wine
      ? [{ wine, isExact: true }]
      : findNamedWines(name, catalog.entries, listKnownWines());
  };
}

function findReference(name: string, findWines: ReturnType<typeof createWineFinder>) {
  const wine = findWines(name).at(0)?.wine;
  if (wine) {
    return { wine, name: formatWineTitle(wine) };
  }
  const style = searchStyles(name).at(0);
  return style && { wine: createStyleWine(style), name: style.name };
}

function findArticles(topics: string[]): Article[] {
  const matches = interleaveLists(topics.map(searchGuide)).filter(
    ({ relevance }) => relevance >= MIN_ARTICLE_RELEVANCE,
  );
  return uniq(matches.map(({ article }) => article)).slice(0, MAX_LOOKUP_COUNT);
}

/** Looks up what `plan` asks for. It reads the plan's fields, never the member's question. */
export function runPlan(plan: Plan, member: MemberContext, catalog: CatalogIndex): Grounding {
  const dishes = plan.dishes.flatMap(splitMeal).slice(0, MAX_LOOKUP_COUNT);
  const model = plan.recipient === 'member' ? member.model : NEUTRAL_MODEL;
  const selection: Selection = { plan, dishes, member, model, catalog };
  const findWines = createWineFinder(member, catalog);
  const reference = plan.resembles ? findReference(plan.resembles, findWines) : undefined;

  const cellar =
    plan.source === 'cellar' || plan.source === 'both' ? selectBottles(selection) : null;
  const isCellarEnough =
    plan.source === 'cellar' && cellar?.bottles.length && cellar.unmetConditions.length === 0;
  const shop =
    plan.source === 'none' || isCellarEnough ? null : selectSuggestions(selection, reference?.wine);

  const askedWines = uniqBy(plan.askedWines.flatMap(findWines), ({ wine }) => wine.id);
  const topicWines = member.topicWine ? [{ wine: member.topicWine, isExact: true }] : [];
  function toCandidates(source: Candidate['source'], entries: Omit<Candidate, 'source'>[] = []) {
    return uniqBy(entries, ({ wine }) => wine.id).map(entry => ({
      source,
      stock: member.cellar?.bottles.find(({ wine }) => wine.id === entry.wine.id),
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
        listLastReplyWines(member).map(wine => ({ wine })),
      ).slice(0, MAX_LAST_REPLY_WINE_COUNT),
    ],
    unmetConditions: {
      cellar: cellar?.unmetConditions ?? [],
      catalog: shop?.unmetConditions ?? [],
    },
    referenceName: reference?.name ?? null,
    styles: uniq(plan.askedStyles.flatMap(name => searchStyles(name).slice(0, 1))),
    articles: findArticles(plan.guideTopics),
    terms: uniq(plan.guideTopics.flatMap(findGlossaryEntries)).slice(0, MAX_LOOKUP_COUNT),
  };
}
