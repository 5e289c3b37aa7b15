import { z } from 'zod';
import { defineContract } from '../callable';
import { AppError } from '../errors';
import { calendarDateSchema, idSchema, timestampSchema } from '../primitives';
import { tierSchema } from '../tiers';
import { wineTypeSchema } from '../wine';
import { columnMeaningSchema } from './columnMeanings';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    const message = 'This file is larger than 10 MB. Split it into smaller files.';
    throw new AppError('invalid-argument', message);
  }
}

const importSourceSchema = z.enum([
  'cellartracker',
  'vivino',
  'corklight',
  'backup',
  'spreadsheet',
]);
export type ImportSource = z.infer<typeof importSourceSchema>;

const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** A `cellar` file gives bottles. A `journal` file gives only tastings. */
const fileKindSchema = z.enum(['cellar', 'journal']);
export type FileKind = z.infer<typeof fileKindSchema>;

/** The two-way questions of a preview. Each has a default answer. */
const importChoicesSchema = z.object({
  fileKind: fileKindSchema.nullish(),
  /** Who gave the scores of a stock list. Only the member's own become tastings. */
  scoreAuthor: z.enum(['member', 'other']).nullish(),
  /** Whether a quantity beside a count of drunk bottles includes them. */
  quantityMeaning: z.enum(['purchased', 'remaining']).nullish(),
  /** What a quantity beside a case size counts. */
  quantityUnit: z.enum(['bottles', 'cases']).nullish(),
  /** How many bottles a row with an empty quantity has. */
  emptyQuantity: z.enum(['one', 'none']).nullish(),
  /** How many bottles remain where only the purchased ones are counted. */
  emptyRemainder: z.enum(['all', 'none']).nullish(),
  /** What an empty producer, place or color below a stated one means. */
  emptyGroupCells: z.enum(['repeat', 'unknown']).nullish(),
  hiddenRows: z.enum(['include', 'skip']).nullish(),
  /** What bottles are that differ from stored ones only in their location. */
  relocatedBottles: z.enum(['moved', 'new']).nullish(),
  /** What the rows of an edited file are that name stored entries differently. */
  renamedWines: z.enum(['same', 'new']).nullish(),
  /** What happens to the entries of a Corklight export that the member has deleted since. */
  deletedEntries: z.enum(['restore', 'skip']).nullish(),
  palateSource: z.enum(['backup', 'account']).nullish(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

/** The member's answers to what the file leaves ambiguous, and their corrections. */
const importAnswersSchema = importChoicesSchema.extend({
  dateOrder: dateOrderSchema.nullish(),
  sheetNames: z.array(z.string().max(255)).min(1).max(255).nullish(),
  /** By column index. */
  columnMeanings: z.record(z.string().regex(/^\d{1,5}$/), columnMeaningSchema).nullish(),
  /** A wine id for each `wineKey` of the preview. Null keeps the wine as the file states it. */
  wineChoices: z.record(idSchema, idSchema.nullable()).nullish(),
});
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

const importRequestSchema = importAnswersSchema.extend({
  fileName: z.string().min(1).max(255),
  content: z.string(),
  /** How `content` encodes the file's bytes. The default is base64. */
  encoding: z.enum(['base64', 'utf8']).nullish(),
  /** The member's current date, for tastings that have none. */
  today: calendarDateSchema,
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

/** A date cell of the file, and its value in each order. */
const ambiguousDateSchema = z.object({
  text: z.string(),
  dayFirst: calendarDateSchema,
  monthFirst: calendarDateSchema,
});
export type AmbiguousDate = z.infer<typeof ambiguousDateSchema>;

const importCountsSchema = z.object({ bottleCount: z.int(), tastingCount: z.int() });
export type ImportCounts = z.infer<typeof importCountsSchema>;

/** What the account gains. */
const additionsSchema = importCountsSchema.extend({
  /** Entries with no bottle left, which hold a note or the dates on which bottles were drunk. */
  pastWineCount: z.int(),
  collectionCount: z.int(),
  privateWineCount: z.int(),
  favoriteCount: z.int(),
  photoCount: z.int(),
  hasPalate: z.boolean(),
  hasBudget: z.boolean(),
  /** A backup's tier, if it is above the account's. */
  tier: tierSchema.nullish(),
});
export type ImportAdditions = z.infer<typeof additionsSchema>;

const previewColumnSchema = z.object({
  header: z.string(),
  samples: z.array(z.string()),
  /** Null for a column with a special use, such as CellarTracker's BottleState. */
  meaning: columnMeaningSchema.nullable(),
  /** True if the header is unknown, so that the meaning comes from the cells. */
  isInferred: z.boolean(),
  /** True for the column from which the bottles are counted. */
  isCounted: z.boolean(),
  /** True if no header settles which column counts the bottles, and this one could. */
  isCountCandidate: z.boolean(),
});
export type PreviewColumn = z.infer<typeof previewColumnSchema>;

const rowPositionSchema = z.object({
  row: z.int(),
  /** Empty unless the file has several sheets. */
  sheetName: z.string(),
  /** The wine as the file names it. */
  title: z.string(),
});
export type RowPosition = z.infer<typeof rowPositionSchema>;

const previewRowSchema = rowPositionSchema.extend({
  ...importCountsSchema.shape,
  vintageText: z.string(),
  sizeMl: z.number().nullable(),
  location: z.string(),
  /** Equal for the rows that state the same wine. */
  wineKey: idSchema,
  wine: z.object({ id: idSchema, title: z.string(), type: wineTypeSchema }),
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

/** What an import does to a stored entry, in the member's words. */
const entryChangeSchema = z.object({ title: z.string(), details: z.array(z.string()) });
export type EntryChange = z.infer<typeof entryChangeSchema>;

const relocationSchema = z.object({
  title: z.string(),
  storedLocation: z.string(),
  fileLocation: z.string(),
});
export type Relocation = z.infer<typeof relocationSchema>;

/** The top-level counts include the file's bottles and tastings that the account already has. */
const importPreviewSchema = importCountsSchema.extend({
  source: importSourceSchema,
  /** The current answer to each question that this file raises. */
  choices: importChoicesSchema,
  ambiguousDate: ambiguousDateSchema.nullable(),
  relocationExample: relocationSchema.nullable(),
  sheets: z.array(z.object({ name: z.string(), rowCount: z.int(), isSelected: z.boolean() })),
  columns: z.array(previewColumnSchema),
  additions: additionsSchema,
  /** Bottle and tasting records, by what the import does to them. */
  recordCounts: z.object({
    created: z.int(),
    updated: z.int(),
    removed: z.int(),
    unchanged: z.int(),
  }),
  /** The bottles of earlier imports that no row lists, and that the file's new entries may repeat. */
  possibleDuplicateCount: z.int().default(0),
  rows: z.array(previewRowSchema),
  entryChanges: z.array(entryChangeSchema),
  skippedRows: z.array(rowPositionSchema.extend({ reason: z.string() })),
  /** Values that were assumed, converted or shortened. */
  warnings: z.array(z.object({ message: z.string(), rows: z.array(z.int()) })),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

/** An `imports/{id}` document. Its counts are of what the import has added so far. */
export const importRecordSchema = importCountsSchema.extend({
  id: idSchema,
  userId: idSchema,
  fileName: z.string(),
  fileHash: z.string(),
  /** The stored entries that it has updated or removed. */
  changedCount: z.int().default(0),
  status: z.enum(['running', 'paused', 'done', 'undoing']),
  createdAt: timestampSchema,
});
export type ImportRecord = z.infer<typeof importRecordSchema>;

/** The stream chunk of `commitImport` and `undoImport`: the records left to write. */
export const importProgressSchema = z.object({ remainingCount: z.int() });
export type ImportProgress = z.infer<typeof importProgressSchema>;

export const previewImportContract = defineContract(
  'previewImport',
  importRequestSchema,
  importPreviewSchema,
);

/** Repeat the call until `remainingCount` is 0. `importId` is null if the file changes nothing. */
export const commitImportContract = defineContract(
  'commitImport',
  importRequestSchema,
  importProgressSchema.extend({ importId: idSchema.nullable() }),
);

/** Stops a running `commitImport` before its next batch. A disconnect may not reach the function. */
export const pauseImportContract = defineContract('pauseImport', z.object({}), z.object({}));

/** Repeat the call until `remainingCount` is 0. `keptCount` counts the edited records of one call. */
export const undoImportContract = defineContract(
  'undoImport',
  z.object({ importId: idSchema }),
  importProgressSchema.extend({ keptCount: z.int() }),
);

/** Newest first. */
export const listImportsContract = defineContract(
  'listImports',
  z.object({}),
  z.object({ imports: z.array(importRecordSchema) }),
);
