import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import orderBy from 'lodash/orderBy';
import type { Palate } from '../palate';
import { compareByRating } from '../ratings';
import { calculateMatchScore, type Taste } from '../taste';
import { describeLargestGap } from '../verdict';
import { formatWineTitle, type WineSummary } from '../wine';
import { calculateTasteDistance } from './adviceWine';
import { isAlcoholFree } from './alcoholPreference';
import { listAffordableWines } from './candidates';
import type { LoveRail, Recommendations } from './contracts';
import { judgeWine, MIN_EXPECTED_RATINGS } from './judgeWine';
import { listSeparateLoves } from './loves';
import type { MemberModel } from './memberModel';
import { MIN_LIKED_RATING, type Opinion } from './opinions';
import { hasSignatureGrape, matchesQuizType } from './priorRating';
import { scoreWine } from './rankWines';
import { selectVariedWines } from './selectVariedWines';
import { areSimilar, calculateSimilarity } from './similarWines';
import { collectTriedStyleIds } from './styleJourney';
import { interleaveLists, sortByScore } from './wineLists';
import { getStyleNoun, getWineTraits } from './wineTraits';

const PICK_LIMITS = { count: 12, maxPerStyle: 2, maxPerGrape: 4, maxPerCountry: 5 };
const RAIL_LIMITS = { count: 5, maxPerStyle: 1, maxPerGrape: 3 };
const STRETCH_LIMITS = { count: 1, maxPerStyle: 1, maxPerGrape: 1 };
const MAX_RAIL_COUNT = 2;
const MAX_LOVES_IN_PICKS = 4;
/** A wine near a love is offered only if it is expected to please too. */
const MIN_NEAR_LOVE_RATING = 3.6;
/** More than a screen shows, because some are skipped for their winery, grape or country. */
const CANDIDATE_STYLE_COUNTS = { love: 10, quiz: 30 };
const MAX_CANDIDATES_PER_STYLE = 4;

function listEligibleWines(model: MemberModel, wines: readonly WineSummary[]): WineSummary[] {
  return listAffordableWines(model, wines).filter(wine => !model.findOpinion(wine));
}

/** The best few wines of the best styles, best first. Each style is screened by one of its wines. */
function rankCandidates(
  wines: WineSummary[],
  { targetTaste, styleCount }: { targetTaste: Taste; styleCount: number },
  getScore: (wine: WineSummary) => number,
): WineSummary[] {
  const groups = map(
    groupBy(wines, wine => getWineTraits(wine).style.id),
    (styleWines, id) => ({
      id,
      styleWines,
      closestWine:
        minBy(styleWines, wine => calculateTasteDistance(targetTaste, wine)) ?? styleWines[0],
    }),
  );
  const getCachedScore = memoize(getScore);
  const candidates = sortByScore(groups, group => getCachedScore(group.closestWine))
    .slice(0, styleCount)
    .flatMap(group =>
      sortByScore(group.styleWines, getCachedScore).slice(0, MAX_CANDIDATES_PER_STYLE),
    );
  return sortByScore(candidates, getCachedScore);
}

function sortByMatch(palate: Palate, wines: WineSummary[]): WineSummary[] {
  return [...wines].sort(
    (first, second) =>
      calculateMatchScore(palate, second) - calculateMatchScore(palate, first) ||
      compareByRating(first, second),
  );
}

function rankNearLove(model: MemberModel, love: Opinion, wines: WineSummary[]): WineSummary[] {
  return rankCandidates(
    wines.filter(wine => areSimilar(love.wine, wine)),
    { targetTaste: love.wine, styleCount: CANDIDATE_STYLE_COUNTS.love },
    wine => scoreWine(model, wine) + calculateSimilarity(love.wine, wine),
  ).filter(wine => model.predictRating(wine) >= MIN_NEAR_LOVE_RATING);
}

/** Leaves out the styles that surprise people, unless their grape is what the quiz asked for. */
function rankForQuiz(model: MemberModel, palate: Palate, wines: WineSummary[]): WineSummary[] {
  const isSafeChoice = (wine: WineSummary) =>
    getWineTraits(wine).style.warning === null ||
    isAlcoholFree(wine) ||
    hasSignatureGrape(palate, wine);
  return rankCandidates(
    wines.filter(wine => matchesQuizType(palate, wine) && isSafeChoice(wine)),
    { targetTaste: palate.quizTaste ?? palate, styleCount: CANDIDATE_STYLE_COUNTS.quiz },
    wine => scoreWine(model, wine),
  );
}

function createRailTitle({ wine, rating }: Opinion): string {
  return `Because you ${rating > MIN_LIKED_RATING ? 'loved' : 'liked'} ${formatWineTitle(wine)}`;
}

/** Each of `rankings` takes turns, so that one love does not crowd out another. */
function selectPicks(
  model: MemberModel,
  palate: Palate,
  rankings: WineSummary[][],
  shownWines: WineSummary[],
): WineSummary[] {
  const isLikelyLoved = (wine: WineSummary) =>
    model.predictRating(wine) >= MIN_EXPECTED_RATINGS.high;
  const rankedWines = orderBy(interleaveLists(rankings), isLikelyLoved, 'desc');
  return sortByMatch(palate, selectVariedWines(model, rankedWines, { ...PICK_LIMITS, shownWines }));
}

/** An untried style that follows from a recommended one, of a new grape if there is one. */
function selectStretch(
  model: MemberModel,
  rankedWines: WineSummary[],
  shownWines: WineSummary[],
): Recommendations['stretch'] {
  const knownWines = [...shownWines, ...model.opinions.map(({ wine }) => wine)];
  const knownGrapes = new Set(knownWines.map(wine => getWineTraits(wine).mainGrape));
  const shownStyles = new Set(shownWines.map(wine => getWineTraits(wine).style));
  const triedStyleIds = collectTriedStyleIds(model);
  const originsByStyleId = new Map(
    shownWines.flatMap(origin =>
      getWineTraits(origin).style.nextStyleIds.map(id => [id, origin] as const),
    ),
  );
  const steps = rankedWines.flatMap(wine => {
    const { style, mainGrape } = getWineTraits(wine);
    const origin = originsByStyleId.get(style.id);
    return origin && !shownStyles.has(style) && !triedStyleIds.has(style.id)
      ? [
          {
            wine,
            origin,
            gap: describeLargestGap(origin, wine),
            isKnownGrape: knownGrapes.has(mainGrape),
          },
        ]
      : [];
  });
  const candidates = orderBy(steps, ['isKnownGrape', ({ gap }) => gap === null]).map(
    ({ wine }) => wine,
  );
  const [selectedWine] = selectVariedWines(model, candidates, { ...STRETCH_LIMITS, shownWines });
  const step = steps.find(({ wine }) => wine === selectedWine);
  if (!step) {
    return null;
  }
  const { wine, origin, gap } = step;
  const comparison = gap ? `${gap} than` : 'a close neighbor of';
  const [style, originStyle] = [wine, origin].map(item => getWineTraits(item).style);
  return {
    wine,
    reason: `A stretch: ${getStyleNoun(style)} is new to you. It’s ${comparison} ${getStyleNoun(originStyle)}.`,
  };
}

/** Every personal recommendation on Discover. No wine repeats, and no style shows more than twice. */
export function recommendWines(
  model: MemberModel,
  buyableWines: readonly WineSummary[],
): Recommendations {
  const { palate } = model;
  const wines = listEligibleWines(model, buyableWines);
  const loves = listSeparateLoves(model).slice(0, MAX_LOVES_IN_PICKS);
  const loveRankings = loves.map(love => rankNearLove(model, love, wines));

  const shownWines: WineSummary[] = [];
  const loveRails: LoveRail[] = [];
  for (const [index, love] of loves.slice(0, MAX_RAIL_COUNT).entries()) {
    const railWines = selectVariedWines(model, loveRankings[index], { ...RAIL_LIMITS, shownWines });
    if (railWines.length > 0) {
      loveRails.push({ title: createRailTitle(love), wines: railWines });
      shownWines.push(...railWines);
    }
  }
  if (!palate) {
    return { picks: [], loveRails, stretch: null };
  }

  const rankings = [...loveRankings, rankForQuiz(model, palate, wines)];
  const picks = selectPicks(model, palate, rankings, shownWines);
  const stretch = selectStretch(model, interleaveLists(rankings), [...shownWines, ...picks]);
  return { picks, loveRails, stretch };
}

/** Keeps those of an earlier taste's recommendations that `model` would still make. */
export function pruneRecommendations(
  model: MemberModel,
  { picks, loveRails }: Recommendations,
): Recommendations {
  const filterSuitable = (wines: WineSummary[]) =>
    listEligibleWines(model, wines).filter(wine => judgeWine(model, wine).grade === 'high');
  return {
    picks: model.palate ? sortByMatch(model.palate, filterSuitable(picks)) : [],
    loveRails: loveRails
      .map(rail => ({ ...rail, wines: filterSuitable(rail.wines) }))
      .filter(rail => rail.wines.length > 0),
    stretch: null,
  };
}

/** The server receives only the latest opinions, so its stretch can be a style tried long ago. */
export function omitTriedStretch(
  model: MemberModel,
  stretch: Recommendations['stretch'],
): Recommendations['stretch'] {
  const isTried = stretch && collectTriedStyleIds(model).has(getWineTraits(stretch.wine).style.id);
  return isTried ? null : stretch;
}
