import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';
import { z } from 'zod';
import { defineStoredSchema } from './storedFormat';
import {
  storedPrivateWineFieldsSchema,
  storedVintageSchema,
  storedWineSummarySchema,
  storedWineTypeSchema,
} from './wine';

const readingSchema = defineStoredSchema<LabelReading>()(
  storedVintageSchema.extend({
    text: z.string(),
    wineryName: z.string(),
    name: z.string(),
    abv: z.number().nullable(),
    region: z.string(),
    country: z.string(),
    grapes: z.array(z.string()),
    type: storedWineTypeSchema.nullable(),
    typeOptions: z.array(storedWineTypeSchema),
    styleId: z.string().nullable(),
  }),
);

export const recentScanSchema = z.object({
  /** Also the id of its photo. */
  id: z.string(),
  /** Null for a scan of version 1. */
  scannedAt: z.number().nullable().default(null),
  hasPhoto: z.boolean().default(false),
  /** The server's single-use id for `awardTokens`. */
  ticketId: z.string().nullable().default(null),
  candidates: z.array(storedWineSummarySchema).default([]),
  isConfident: z.boolean().default(false),
  /** Null for a barcode. */
  reading: readingSchema.nullable().default(null),
  /** The unknown barcode after which this label was scanned. */
  missedBarcode: z.string().nullable().default(null),
  /** The answer to the color question. */
  chosenType: storedWineTypeSchema.nullable().default(null),
  editedFields: storedPrivateWineFieldsSchema.nullable().default(null),
  /** Null until the scan is confirmed. */
  wineId: z.string().nullable().default(null),
  /** When it was put in the comparison tray. */
  comparedAt: z.number().nullable().default(null),
});
export type RecentScan = z.infer<typeof recentScanSchema>;

function convertWineIds(content: unknown) {
  const { wineIds } = z.object({ wineIds: z.array(z.string()) }).parse(content);
  return { scans: wineIds.map(wineId => ({ id: wineId, wineId })) };
}

export const recentScansFormat = {
  name: 'recentScans',
  schema: z.object({ scans: z.array(recentScanSchema), comparisonMeal: z.string().default('') }),
  migrations: [convertWineIds],
};
