import { z } from 'zod';
import { defineContract } from './callable';
import { idSchema } from './primitives';

/** Deletes the caller's account. A repeated call resumes the deletion, or does nothing. */
export const deleteAccountContract = defineContract(
  'deleteAccount',
  z.object({
    /** Deletes the member's reviews instead of anonymising them. A resumed deletion keeps it. */
    deletesReviews: z.boolean().nullish(),
  }),
  z.object({}),
);
export type DeletionOptions = z.infer<typeof deleteAccountContract.request>;

/** Public, because a device of a deleted account can no longer authenticate. */
export const getDeletionStatusContract = defineContract(
  'getDeletionStatus',
  z.object({ userId: idSchema }),
  z.object({ isDeleted: z.boolean() }),
);
