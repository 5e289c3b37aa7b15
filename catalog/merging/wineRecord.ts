import { writePairings, writeTastingNotes } from '@corklight/core/knowledge/describeWine';
import { estimateWineFacts } from '@corklight/core/knowledge/estimateWine';
import { EMPTY_RATINGS } from '@corklight/core/ratings';
import { createTaste, TASTE_AXES, tasteSchema } from '@corklight/core/taste';
import { wineSchema, type Wine } from '@corklight/core/wine';
import clamp from 'lodash/clamp';
import { z } from 'zod';

/** What the sources state about one wine. Estimates are derived from it and never stored in it. */
const wineRecordSchema = wineSchema
  .pick({
    wineryName: true,
    name: true,
    type: true,
    country: true,
    region: true,
    grapes: true,
    abv: true,
    vintage: true,
    isNonVintage: true,
    barcodes: true,
    imageUrl: true,
    curatedTier: true,
    sources: true,
  })
  .extend({
    /** Stable identifiers of the source rows, such as `bc:111302`. They keep a wine's id on a rerun. */
    rowKeys: z.array(z.string()),
    isFlagship: z.boolean().optional(),
    knownTaste: tasteSchema.partial(),
    knownNotes: z.string(),
    knownPriceUsd: z.number().nullable().default(null),
    /** The starter catalog's model-labelled values. They rank between known values and estimates. */
    labeledTaste: tasteSchema.partial(),
    labeledNotes: z.string(),
    labeledPriceUsd: z.number().nullable().default(null),
    /** Bounds from coarse source values, such as a sweetness code. */
    tasteRanges: z.partialRecord(z.enum(TASTE_AXES), z.tuple([z.number(), z.number()])),
  });
export type WineRecord = z.infer<typeof wineRecordSchema>;

export const identifiedRecordSchema = wineRecordSchema.extend(
  wineSchema.pick({ id: true, wineryId: true }).shape,
);
export type IdentifiedRecord = z.infer<typeof identifiedRecordSchema>;

/** A wine without the texts that only its own page shows, with the `record` that it was built from. */
export type UndescribedWine = Omit<Wine, 'tastingNotes' | 'pairings'> & {
  isFlagship: boolean;
  record: IdentifiedRecord;
};

/** A range further than this from the estimate is an error in the source, such as a dry Sauternes. */
const MAX_RANGE_CORRECTION = 2.5;

/** Records are never changed in place, so hundreds of thousands of them can share these. */
const EMPTY_LIST: never[] = [];
const EMPTY_OBJECT = {};

/** Lists every field, because V8 copies a spread several times more slowly. */
export function createWineRecord(
  fields: Pick<WineRecord, 'wineryName' | 'name' | 'type' | 'sources'> & Partial<WineRecord>,
): WineRecord {
  return {
    wineryName: fields.wineryName,
    name: fields.name,
    type: fields.type,
    sources: fields.sources,
    country: fields.country ?? '',
    region: fields.region ?? '',
    grapes: fields.grapes ?? EMPTY_LIST,
    abv: fields.abv ?? null,
    vintage: fields.vintage ?? null,
    isNonVintage: fields.isNonVintage ?? false,
    barcodes: fields.barcodes ?? EMPTY_LIST,
    imageUrl: fields.imageUrl ?? null,
    curatedTier: fields.curatedTier ?? null,
    rowKeys: fields.rowKeys ?? EMPTY_LIST,
    isFlagship: fields.isFlagship,
    knownTaste: fields.knownTaste ?? EMPTY_OBJECT,
    knownNotes: fields.knownNotes ?? '',
    knownPriceUsd: fields.knownPriceUsd ?? null,
    labeledTaste: fields.labeledTaste ?? EMPTY_OBJECT,
    labeledNotes: fields.labeledNotes ?? '',
    labeledPriceUsd: fields.labeledPriceUsd ?? null,
    tasteRanges: fields.tasteRanges ?? EMPTY_OBJECT,
  };
}

/** Fills in the taste, style, region and grapes that the sources lack. */
export function estimateMissingFacts(record: IdentifiedRecord): UndescribedWine {
  const { barcodes, knownTaste } = record;
  const estimate = estimateWineFacts(record).facts;
  const taste = createTaste(axis => {
    const value = record.labeledTaste[axis] ?? estimate.taste[axis];
    // A sweetness code is measured, whereas a body class only describes the style.
    const isBounded = axis === 'sweetness' || record.labeledTaste[axis] === undefined;
    const [minimum, maximum] = (isBounded && record.tasteRanges[axis]) || [1, 5];
    const bounded = clamp(value, minimum, maximum);
    return knownTaste[axis] ?? (value - bounded > MAX_RANGE_CORRECTION ? value : bounded);
  });
  // Sweetness is the only taste that a style depends on.
  const { styleId } =
    taste.sweetness === estimate.taste.sweetness
      ? estimate
      : estimateWineFacts({ ...record, knownTaste: taste }).facts;
  return {
    id: record.id,
    wineryId: record.wineryId,
    name: record.name,
    wineryName: record.wineryName,
    type: record.type,
    country: record.country || estimate.country,
    region: record.region || estimate.region,
    grapes: record.grapes.length > 0 ? record.grapes : estimate.grapes,
    styleId,
    abv: record.abv,
    vintage: record.vintage,
    isNonVintage: record.isNonVintage,
    barcode: barcodes[0] ?? null,
    barcodes,
    typicalPriceUsd: record.knownPriceUsd ?? record.labeledPriceUsd,
    isPriceEstimated: record.knownPriceUsd === null,
    imageUrl: record.imageUrl,
    isTasteEstimated: TASTE_AXES.some(axis => knownTaste[axis] === undefined),
    areNotesEstimated: !record.knownNotes,
    curatedTier: record.curatedTier,
    isFlagship: record.isFlagship ?? false,
    sources: record.sources,
    record,
    sweetness: taste.sweetness,
    acidity: taste.acidity,
    tannin: taste.tannin,
    body: taste.body,
    ratingAvg: EMPTY_RATINGS.ratingAvg,
    ratingCount: EMPTY_RATINGS.ratingCount,
    ratingByTier: EMPTY_RATINGS.ratingByTier,
  };
}

export function addDescriptions(wine: UndescribedWine): UndescribedWine & Wine {
  const { knownNotes, labeledNotes } = wine.record;
  return {
    tastingNotes: knownNotes || labeledNotes || writeTastingNotes(wine),
    pairings: writePairings(wine),
    ...wine,
  };
}
