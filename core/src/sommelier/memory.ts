import { z } from 'zod';
import { defineContract } from '../callable';
import { idSchema } from '../primitives';

export const MAX_FACT_COUNT = 30;

/** Oldest first. */
const factsSchema = z.object({ facts: z.array(z.string()).max(MAX_FACT_COUNT) });

/** A `memories/{userId}` document. */
export const memorySchema = factsSchema.extend({ userId: idSchema });

/** Deletes the given facts and returns those that remain. */
export const forgetFactsContract = defineContract('forgetFacts', factsSchema, factsSchema);
