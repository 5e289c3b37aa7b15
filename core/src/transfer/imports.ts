import { z } from 'zod';
import { defineContract } from '../callable';
import { AppError } from '../errors';
import { calendarDateSchema, idSchema, timestampSchema } from '../primitives';
import { wineTypeSchema } from '../wine';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    const message = 'This file is larger than 10 MB. Split it into smaller files.';
    throw new AppError('invalid-argument', message);
  }
}

const importSourceSchema = z.enum(['cellartracker', 'vivino', 'corklight', 'spreadsheet']);
export type ImportSource = z.infer<typeof importSourceSchema>;

const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** A `cellar` file gives bottles, and tastings for its rated rows. A `journal` file gives no bottles. */
const fileKindSchema = z.enum(['cellar', 'journal']);
export type FileKind = z.infer<typeof fileKindSchema>;

/** The member's answers to what the file leaves ambiguous. */
const importAnswersSchema = z.object({
  dateOrder: dateOrderSchema.nullish(),
  fileKind: fileKindSchema.nullish(),
});
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

const importRequestSchema = importAnswersSchema.extend({
  fileName: z.string().min(1).max(255),
  content: z.base64('That file couldn’t be read.'),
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

const previewWineSchema = importCountsSchema.extend({
  id: idSchema,
  title: z.string(),
  type: wineTypeSchema,
});
export type PreviewWine = z.infer<typeof previewWineSchema>;

const skippedRowSchema = z.object({ row: z.int(), title: z.string(), reason: z.string() });
export type SkippedRow = z.infer<typeof skippedRowSchema>;

const importPreviewSchema = importCountsSchema.extend({
  source: importSourceSchema,
  fileKind: fileKindSchema,
  isFileKindAmbiguous: z.boolean(),
  ambiguousDate: ambiguousDateSchema.nullable(),
  /** Bottle and tasting records, by what the import does to them. */
  recordCounts: z.object({
    created: z.int(),
    updated: z.int(),
    removed: z.int(),
    unchanged: z.int(),
  }),
  matchedWines: z.array(previewWineSchema),
  privateWines: z.array(previewWineSchema),
  skippedRows: z.array(skippedRowSchema),
  /** Values that were assumed, converted or shortened. */
  warnings: z.array(z.object({ message: z.string(), rows: z.array(z.int()) })),
  ignoredColumns: z.array(z.string()),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

/** An `imports/{id}` document. */
export const importRecordSchema = importCountsSchema.extend({
  id: idSchema,
  userId: idSchema,
  fileName: z.string(),
  fileHash: z.string(),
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
