import { readFile } from 'node:fs/promises';
import { budgetUsdSchema } from '@corklight/core/advice/budget';
import { listBuyableWines } from '@corklight/core/advice/candidates';
import { dislikeReasonSchema } from '@corklight/core/advice/dislikeReasons';
import { judgeWine } from '@corklight/core/advice/judgeWine';
import { createMemberModel, type MemberModel } from '@corklight/core/advice/memberModel';
import { listOpinions, type MemberRating } from '@corklight/core/advice/opinions';
import { recommendWines } from '@corklight/core/advice/recommendWines';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import {
  calculateDrift,
  MIN_DRIFT_RATING,
  PALATE_TYPES,
  palateSchema,
} from '@corklight/core/palate';
import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import { calculateMatchScore, pickTaste } from '@corklight/core/taste';
import type { WineSummary } from '@corklight/core/wine';
import round from 'lodash/round';
import { z } from 'zod';
import { createWineFinder } from './adviceWineFinder';
import type { CreateInspector } from './inspector';
import { toInspectResult } from './toInspectResult';

const SCREENFUL_WINE_COUNT = 20;
const WARM_UP_RATING_COUNT = 500;

const wineNameSchema = z.object({ winery: z.string(), name: z.string() });
const memberFileSchema = z.object({
  palate: palateSchema.nullable().default(null),
  budgetUsd: budgetUsdSchema.default(null),
  tastings: z
    .array(
      wineNameSchema.extend({
        rating: z.number().min(1).max(5),
        dislikeReason: dislikeReasonSchema.nullish(),
      }),
    )
    .default([]),
  wines: z.array(wineNameSchema).default([]),
});
type MemberFile = z.infer<typeof memberFileSchema>;

async function readMemberFile(filePath: string): Promise<MemberFile> {
  const { data, error } = memberFileSchema.safeParse(
    JSON.parse(new TextDecoder().decode(await readFile(filePath))),
  );
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  return data;
}

/** `ratings` are ordered oldest first. They drift the quiz result, as the server would. */
function buildModel(
  { palate, budgetUsd }: Pick<MemberFile, 'palate' | 'budgetUsd'>,
  ratings: MemberRating[],
): MemberModel {
  const likedWines = ratings
    .filter(({ rating }) => rating >= MIN_DRIFT_RATING)
    .map(({ wine }) => wine);
  return createMemberModel({
    palate: palate && {
      ...palate,
      ...calculateDrift(palate, likedWines),
      quizTaste: pickTaste(palate),
    },
    budgetUsd,
    opinions: listOpinions(ratings.toReversed()),
  });
}

function describeWine(model: MemberModel, wine: WineSummary) {
  const { name, type } = getWineStyle(wine);
  const matchScore = model.palate && calculateMatchScore(model.palate, wine);
  return { ...toInspectResult(wine), style: { name, type }, matchScore, ...judgeWine(model, wine) };
}

function measureMs<Result>(action: () => Result): [result: Result, durationMs: number] {
  const startTime = performance.now();
  const result = action();
  return [result, round(performance.now() - startTime, 1)];
}

/** Fills the caches and compiles the code, as earlier requests have on a running instance. */
function warmUp(catalogWines: readonly WineSummary[]): void {
  for (const wineType of PALATE_TYPES) {
    const wines = listBuyableWines(catalogWines);
    const palate = { wineType, ...PALATE_STYLES[wineType].typicalTaste };
    const ratings = wines
      .slice(0, WARM_UP_RATING_COUNT)
      .map((wine, index) => ({ wine, rating: 1 + (index % 5) }));
    const model = buildModel({ palate, budgetUsd: null }, ratings);
    wines.forEach(wine => judgeWine(model, wine));
    recommendWines(model, wines);
  }
}

export const createInspector: CreateInspector = async (loadWines, listRowNames) => {
  const catalogWines = await loadWines();
  const findWine = createWineFinder(catalogWines, listRowNames());
  warmUp(catalogWines);

  return async filePath => {
    const member = await readMemberFile(filePath);
    const ratings = member.tastings.flatMap(tasting => {
      const wine = findWine(tasting);
      return wine ? [{ ...tasting, wine }] : [];
    });
    const screenWines = catalogWines.slice(-SCREENFUL_WINE_COUNT);
    // The device builds its model once after each change, and the first prediction fits it.
    const [model, modelMs] = measureMs(() => {
      const deviceModel = buildModel(member, ratings);
      deviceModel.predictRating(catalogWines[0]);
      return deviceModel;
    });
    const [, verdictsMs] = measureMs(() => screenWines.map(wine => judgeWine(model, { ...wine })));
    // The server builds a model for each request.
    const [{ picks, loveRails, stretch }, picksMs] = measureMs(() =>
      recommendWines(buildModel(member, ratings), listBuyableWines(catalogWines)),
    );
    const sections = [
      { title: 'Picks for you', wines: picks },
      ...loveRails,
      { title: 'A stretch to try next', wines: stretch ? [stretch.wine] : [] },
    ];
    return [
      {
        picksMs,
        verdictsMs,
        modelMs,
        palate: model.palate,
        skippedTastingCount: member.tastings.length - ratings.length,
        picks: sections.flatMap(({ title, wines }) =>
          wines.map(wine => ({ ...describeWine(model, wine), section: title })),
        ),
        wines: member.wines.map(findWine).map(wine => wine && describeWine(model, wine)),
      },
    ];
  };
};
