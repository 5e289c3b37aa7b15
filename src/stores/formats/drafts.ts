import { z } from 'zod';
import { storedWineSummarySchema } from './wine';

const draftSchema = z.object({
  kind: z.enum(['tasting', 'review']),
  wineId: z.string(),
  /** The record that is being edited. Absent for a new one. */
  recordId: z.string().optional(),
  /** Lets a list show the draft without a connection. */
  wine: storedWineSummarySchema.optional(),
  /** The form validates these when it restores them. */
  values: z.unknown(),
});
export type Draft = z.infer<typeof draftSchema>;

export const draftsFormat = { name: 'drafts', schema: z.object({ drafts: z.array(draftSchema) }) };
