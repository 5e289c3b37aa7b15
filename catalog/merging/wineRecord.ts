import { writePairings, writeTastingNotes } from '@corklight/core/knowledge/describeWine';
import { estimateWine } from '@corklight/core/knowledge/estimateWine';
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

/** A wine that was read from catalog files carries the `record` that it was built from. */
export type ImportedWine = Wine & { record?: IdentifiedRecord };

/** A range further than this from the estimate is an error in the source, such as a dry Sauternes. */
const MAX_RANGE_CORRECTION = 2.5;

export function createWineRecord(
  fields: Pick<WineRecord, 'wineryName' | 'name' | 'type' | 'sources'> & Partial<WineRecord>,
): WineRecord {
  return {
    country: '',
    region: '',
    grapes: [],
    abv: null,
    vintage: null,
    isNonVintage: false,
    barcodes: [],
    imageUrl: null,
    curatedTier: null,
    rowKeys: [],
    knownTaste: {},
    knownNotes: '',
    knownPriceUsd: null,
    labeledTaste: {},
    labeledNotes: '',
    labeledPriceUsd: null,
    tasteRanges: {},
    ...fields,
  };
}

/** Fills in the tastes, notes, pairings, region and grapes that the sources lack. */
export function completeWine(record: IdentifiedRecord): Wine {
  const { id, wineryId, wineryName, name, type, abv, barcodes, knownTaste, knownNotes } = record;
  const style = estimateWine(record);
  const taste = createTaste(axis => {
    const estimate = record.labeledTaste[axis] ?? style.taste[axis];
    const [minimum, maximum] = record.tasteRanges[axis] ?? [1, 5];
    const bounded = clamp(estimate, minimum, maximum);
    return knownTaste[axis] ?? (estimate - bounded > MAX_RANGE_CORRECTION ? estimate : bounded);
  });
  const describedWine = {
    name,
    wineryName,
    type,
    country: record.country || style.country,
    region: record.region || style.region,
    grapes: record.grapes.length > 0 ? record.grapes : style.grapes,
    ...taste,
  };
  return {
    ...describedWine,
    id,
    wineryId,
    styleId: estimateWine({ ...record, knownTaste: taste }).styleId,
    abv,
    vintage: record.vintage,
    isNonVintage: record.isNonVintage,
    barcode: barcodes[0] ?? null,
    barcodes,
    typicalPriceUsd: record.knownPriceUsd ?? record.labeledPriceUsd,
    isPriceEstimated: record.knownPriceUsd === null,
    imageUrl: record.imageUrl,
    isTasteEstimated: TASTE_AXES.some(axis => knownTaste[axis] === undefined),
    tastingNotes: knownNotes || record.labeledNotes || writeTastingNotes(describedWine),
    areNotesEstimated: !knownNotes,
    pairings: writePairings(describedWine),
    curatedTier: record.curatedTier,
    sources: record.sources,
    ...EMPTY_RATINGS,
  };
}
