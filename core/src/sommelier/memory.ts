import { z } from 'zod';
import { defineContract } from '../callable';
import { idSchema } from '../primitives';

export const MAX_FACT_COUNT = 30;

/** Oldest first. */
const factsSchema = z.object({ facts: z.array(z.string()).max(MAX_FACT_COUNT) });

/** A `memories/{userId}` document. */
export const memorySchema = factsSchema.extend({
  userId: idSchema,
  /** Removed facts, which the model is told to ignore in earlier messages. Oldest first. */
  withdrawnFacts: z.array(z.object({ text: z.string(), withdrawnAt: z.number() })).default([]),
});
export type Memory = Omit<z.infer<typeof memorySchema>, 'userId'>;

/** Withdraws the given facts and returns those that remain. */
export const forgetFactsContract = defineContract('forgetFacts', factsSchema, factsSchema);
