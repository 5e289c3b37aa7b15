import { z } from 'zod';
import { defineContract } from './callable';
import { idSchema, timestampSchema } from './primitives';
import { createTextSchema } from './text';
import { tierSchema } from './tiers';

export const REVIEW_PAGE_SIZE = 20;
const MIN_REVIEW_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 1000;

const STARS_MESSAGE = 'Choose from 1 to 5 stars.';

export const reviewInputSchema = z.object({
  stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
  text: createTextSchema(MIN_REVIEW_LENGTH, MAX_REVIEW_LENGTH),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

/** A `reviews/{id}` document. */
export const reviewSchema = z.object({
  id: idSchema,
  /** Null once the author's account is deleted. */
  userId: idSchema.nullable(),
  wineId: idSchema,
  /** The author's tier when the review was posted. */
  authorTier: tierSchema,
  stars: z.int(),
  text: z.string(),
  hidden: z.boolean(),
  /** Whether the author had reviewed this wine before. A repost earns no tokens. */
  isRepost: z.boolean().default(false),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable().default(null),
});
export type Review = z.infer<typeof reviewSchema>;

/** A review as clients receive it, without the author's id. */
export const publicReviewSchema = reviewSchema
  .omit({ userId: true, isRepost: true })
  .extend({ authorName: z.string().nullable(), isOwn: z.boolean() });
export type PublicReview = z.infer<typeof publicReviewSchema>;

export const reviewCursorSchema = z.object({
  createdAt: z.int().min(0).max(Date.UTC(9999, 0)),
  id: idSchema,
});
export type ReviewCursor = z.infer<typeof reviewCursorSchema>;

/** Visible reviews, newest first, without those of the authors that the caller blocked. */
export const listReviewsContract = defineContract(
  'listReviews',
  z.object({ wineId: idSchema, tier: tierSchema.nullish(), cursor: reviewCursorSchema.nullish() }),
  z.object({ items: z.array(publicReviewSchema), nextCursor: reviewCursorSchema.nullable() }),
);

export const getOwnReviewContract = defineContract(
  'getOwnReview',
  z.object({ wineId: idSchema }),
  z.object({ review: reviewSchema.nullable(), canEarnTokens: z.boolean() }),
);
export type OwnReviewState = z.infer<typeof getOwnReviewContract.response>;

/** Fails with `already-exists` for a second review of a wine. An identical retry succeeds. */
export const postReviewContract = defineContract(
  'postReview',
  reviewInputSchema.extend({ wineId: idSchema }),
  z.object({ review: reviewSchema }),
);

export const editReviewContract = defineContract(
  'editReview',
  reviewInputSchema.extend({ reviewId: idSchema }),
  z.object({ review: reviewSchema }),
);

export const deleteReviewContract = defineContract(
  'deleteReview',
  z.object({ reviewId: idSchema }),
  z.object({}),
);

export const blockAuthorContract = defineContract(
  'blockAuthor',
  z.object({ reviewId: idSchema }),
  z.object({}),
);

export const unblockAuthorContract = defineContract(
  'unblockAuthor',
  z.object({ blockId: idSchema }),
  z.object({}),
);

const blockedAuthorSchema = z.object({ id: idSchema, authorName: z.string() });
export type BlockedAuthor = z.infer<typeof blockedAuthorSchema>;

/** Each `id` identifies the block, not the author. */
export const listBlockedAuthorsContract = defineContract(
  'listBlockedAuthors',
  z.object({}),
  z.object({ blocks: z.array(blockedAuthorSchema) }),
);
